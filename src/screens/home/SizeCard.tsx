import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from 'src/components/ui/Card';
import { Icon } from 'src/components/ui/Icon';
import { Text } from 'src/components/ui/Text';
import { formatComparison, getMeasurements } from 'src/content/sizeText';
import { getWeekContent } from 'src/content/weeks';
import { useStoreState } from 'src/hooks/useAppStore';
import { Statistics } from 'src/screens/shared/Statistics';
import { WeekThumbnail } from 'src/screens/shared/WeekThumbnail';
import { SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';

interface SizeCardProps {
  week: number;
  /** False in weeks 0 and 41 to 43, when the card shows the nearest guide week. */
  isCurrentWeek: boolean;
}

export function SizeCard({ week, isCurrentWeek }: SizeCardProps): ReactNode {
  const navigation = useNavigation();
  const { isNarrow, hasLargeText } = useScreenSize();
  const units = useStoreState(state => state.settings.units);
  const content = getWeekContent(week);
  const measurements = content.size && getMeasurements(content.size, units);
  const spokenDetail =
    measurements?.map(({ label, spokenValue }) => `${label} ${spokenValue}`).join(', ') ??
    content.summary;

  return (
    <Card
      aria-label={`Week ${week}. ${formatComparison(content)} ${content.sizeObject}. ${spokenDetail}`}
      onPress={() => navigation.navigate('WeekDetail', { week })}
      style={!hasLargeText && styles.row}>
      <WeekThumbnail imageKey={content.imageKey} size={isNarrow ? 80 : 116} />
      <View style={styles.texts}>
        {!isCurrentWeek && <Text variant="label" color="primary">{`Week ${week}`}</Text>}
        <Text variant="label" color="secondaryText">
          {formatComparison(content)}
        </Text>
        <View style={styles.title}>
          <Text variant="heading" style={styles.objectName}>
            {content.sizeObject}
          </Text>
          <Icon icon={ChevronRight} color="secondaryText" />
        </View>
        {measurements ? (
          <Statistics statistics={measurements} />
        ) : (
          <Text variant="caption" color="secondaryText">
            {content.summary}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: SPACING.md },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.xs },
  objectName: { flex: 1 },
});
