import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** The bottom padding that keeps content clear of the home bar and, in a tab, of the tab bar. */
export default function useBottomClearance() {
  const { bottom } = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return bottom + spacing.lg + (isInTab ? sizes.tabBar + spacing.xxl : 0);
}
