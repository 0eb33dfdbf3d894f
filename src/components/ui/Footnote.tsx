import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from 'src/theme/metrics';

import { Text } from './Text';

interface FootnoteProps {
  children: string;
}

export function Footnote({ children }: FootnoteProps): ReactNode {
  return (
    <Text variant="caption" color="secondaryText" align="center" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
