import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';

interface ColumnsProps {
  gap?: number;
  /** Also stacks the columns on a narrow screen. */
  stacksWhenNarrow?: boolean;
  children: ReactNode;
}

/** Equal columns that stack at large text sizes. */
export function Columns({
  gap = SPACING.md,
  stacksWhenNarrow = false,
  children,
}: ColumnsProps): ReactNode {
  const { hasLargeText, isNarrow } = useScreenSize();
  if (hasLargeText || (stacksWhenNarrow && isNarrow))
    return <View style={{ gap }}>{children}</View>;
  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(children, child => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
