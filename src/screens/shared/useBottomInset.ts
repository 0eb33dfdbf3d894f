import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from 'src/theme/metrics';

/** The padding that clears the floating tab bar, or the home indicator outside the tabs. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return (use(BottomTabBarHeightContext) ?? insets.bottom) + SPACING.md;
}
