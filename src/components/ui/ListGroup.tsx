import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from 'src/theme/metrics';
import { createStyleHook } from 'src/theme/useTheme';

import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

interface ListGroupProps {
  label?: string;
  children: ReactNode;
}

export function ListGroup({ label, children }: ListGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={label !== undefined && styles.labeledGroup}>
      {label !== undefined && <SectionLabel label={label} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  labeledGroup: { gap: SPACING.sm, marginTop: SPACING.xs },
  card: { paddingVertical: SPACING.xs, gap: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
