import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from 'src/theme/metrics';

import { Text } from './Text';

interface SectionLabelProps {
  label: string;
  detail?: string;
}

export function SectionLabel({ label, detail }: SectionLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="label" color="secondaryText" style={styles.text}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
