import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { CoveredContext } from '../context/CoveredContext';

/**
 * Takes Android's back button while mounted, except behind the lock. BackHandler asks its newest
 * listener first, so this subscribes once and a later render cannot overtake a newer caller.
 */
export default function useBackButton(onBack) {
  const isCovered = use(CoveredContext);
  const handleBackPress = useEffectEvent(() => {
    if (isCovered) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
