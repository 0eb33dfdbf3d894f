import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from 'src/components/ui/Text';
import { formatDuration, formatSpokenDuration } from 'src/domain/duration';
import { SPACING } from 'src/theme/metrics';

interface Statistic {
  label: string;
  value: string;
  spokenValue?: string;
}

interface StatisticsProps {
  statistics: Statistic[];
}

export function createDurationStatistic(label: string, durationMs: number | null): Statistic {
  return durationMs === null
    ? { label, value: '–', spokenValue: 'none' }
    : { label, value: formatDuration(durationMs), spokenValue: formatSpokenDuration(durationMs) };
}

export function Statistics({ statistics }: StatisticsProps): ReactNode {
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, spokenValue = value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${spokenValue}`}
          style={styles.statistic}>
          <Text variant="bodyStrong">{value}</Text>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  statistic: { flexGrow: 1, maxWidth: '100%' },
});
