import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReserveToastClearance } from '../context/ToastClearanceContext';

/**
 * Returns the `onLayout` handler of a footer whose height includes the bottom inset. Toasts stay
 * above that footer while its screen is focused.
 */
export default function useFooterClearance() {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useReserveToastClearance(height - bottom, useIsFocused());
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
