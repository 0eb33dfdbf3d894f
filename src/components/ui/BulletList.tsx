import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from 'src/theme/colors';
import { SPACING } from 'src/theme/metrics';

import { Text } from './Text';

interface BulletListProps {
  items: string[];
  tone?: Tone;
  isNumbered?: boolean;
}

export function BulletList({
  items,
  tone = 'primary',
  isNumbered = false,
}: BulletListProps): ReactNode {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={item} role="listitem" style={styles.item}>
          <Text aria-hidden variant="body" color={tone} style={styles.marker}>
            {isNumbered ? `${index + 1}.` : '•'}
          </Text>
          <Text variant="body" style={styles.text}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  item: { flexDirection: 'row', gap: SPACING.md },
  marker: { fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
});
