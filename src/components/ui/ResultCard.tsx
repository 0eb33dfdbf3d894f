import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';

import { Card } from './Card';
import { Text } from './Text';

export interface Result {
  label: string;
  value: string;
  spokenValue?: string;
}

interface ResultCardProps {
  /** Null entries are skipped. */
  results?: (Result | null)[];
  caption?: string;
}

export function ResultCard({ results, caption }: ResultCardProps): ReactNode {
  const { isNarrow } = useScreenSize();
  return (
    <Card tone="secondary" style={styles.card}>
      {results && (
        <View style={styles.results}>
          {results
            .filter(result => result !== null)
            .map(({ label, value, spokenValue = value }) => (
              <View
                key={label}
                accessible
                role="group"
                aria-label={`${label}: ${spokenValue}`}
                style={styles.result}>
                <Text variant="label" color="secondary">
                  {label}
                </Text>
                <Text variant={isNarrow ? 'heading' : 'titleSmall'}>{value}</Text>
              </View>
            ))}
        </View>
      )}
      {caption !== undefined && (
        <Text variant="captionMedium" color="secondary">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  results: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  result: { flexGrow: 1, maxWidth: '100%' },
});
