import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { PAGE_MARGIN, SPACING } from 'src/theme/metrics';
import { createStyleHook } from 'src/theme/useTheme';

import { useBottomInset } from './useBottomInset';

export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={[styles.bar, { paddingBottom: useBottomInset() }]}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
