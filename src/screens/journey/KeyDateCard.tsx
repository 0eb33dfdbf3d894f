import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from 'src/components/ui/Text';
import {
  formatKeyDateWindow,
  type KeyDateStatus,
  type ScheduledKeyDate,
} from 'src/domain/keyDates';
import { useDateFormatter } from 'src/hooks/useDateFormatter';
import type { ColorToken } from 'src/theme/colors';
import { RADIUS, SPACING } from 'src/theme/metrics';
import { createStyleHook } from 'src/theme/useTheme';

interface KeyDateCardProps {
  keyDate: ScheduledKeyDate;
}

const STATUSES: Record<KeyDateStatus, { label: string; color: ColorToken }> = {
  past: { label: 'Past', color: 'secondaryText' },
  open: { label: 'Open now', color: 'primary' },
  coming: { label: 'Coming', color: 'secondary' },
  outOfSeason: { label: 'Out of season', color: 'secondaryText' },
};

function getStatusText({ status, category, startDate, endDate }: ScheduledKeyDate): string {
  if (status !== 'open' || category !== 'milestone') return STATUSES[status].label;
  return startDate === endDate ? 'Today' : 'Now';
}

function getAdvice({ status, category }: ScheduledKeyDate): string | null {
  if (status === 'outOfSeason')
    return 'Your dates fall outside its season. Ask your midwife or doctor what they advise.';
  const isCare = category !== 'milestone' && category !== 'travel';
  return status === 'past' && isCare ? 'If you missed this, ask your midwife or doctor.' : null;
}

export function KeyDateCard({ keyDate }: KeyDateCardProps): ReactNode {
  const styles = useStyles();
  const windowText = formatKeyDateWindow(keyDate, useDateFormatter());
  const { title, description, status } = keyDate;
  const { color } = STATUSES[status];
  const statusText = getStatusText(keyDate);
  const advice = getAdvice(keyDate);
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}, ${windowText}, ${statusText}. ${description} ${advice ?? ''}`}
      style={[styles.card, styles[status]]}>
      <View style={styles.top}>
        <Text variant="captionStrong" color={color}>
          {windowText}
        </Text>
        <Text variant="label" color={color}>
          {statusText}
        </Text>
      </View>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="secondaryText">
        {description}
      </Text>
      {advice !== null && <Text variant="captionMedium">{advice}</Text>}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: { flex: 1, gap: SPACING.xs, padding: 14, borderWidth: 1, borderRadius: RADIUS.card },
  past: { borderColor: colors.border },
  outOfSeason: { borderColor: colors.border },
  open: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  coming: { borderColor: colors.surface, backgroundColor: colors.surface, boxShadow: shadows.card },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
