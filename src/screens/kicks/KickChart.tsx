import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from 'src/components/ui/Card';
import { GradientFill } from 'src/components/ui/GradientFill';
import { Icon } from 'src/components/ui/Icon';
import { SectionLabel } from 'src/components/ui/SectionLabel';
import { Text } from 'src/components/ui/Text';
import type { DateFormatter } from 'src/domain/dateFormatter';
import { getKickChartBars, type KickChartBar } from 'src/domain/kickPattern';
import type { FinishedKickSession } from 'src/domain/kicks';
import { excludeEarlierPregnancies } from 'src/domain/pregnancy';
import { formatCount } from 'src/domain/text';
import { useStoreState } from 'src/hooks/useAppStore';
import { useDateFormatter } from 'src/hooks/useDateFormatter';
import { SPACING } from 'src/theme/metrics';
import { createStyleHook } from 'src/theme/useTheme';

interface KickChartProps {
  /** Newest first. */
  sessions: FinishedKickSession[];
}

interface BarProps {
  bar: KickChartBar;
  maxMinutes: number;
}

const MAX_BAR_COUNT = 7;
const MAX_BAR_HEIGHT = 72;
const BAR_RADIUS = 9;

function describeBar(
  { date, hasTenKicks, kickCount, minutes }: KickChartBar,
  formatter: DateFormatter,
): string {
  const countText = hasTenKicks ? '10 kicks' : `ended at ${formatCount(kickCount, 'kick')}`;
  return `${formatter.formatLongWeekdayDate(date)}: ${countText} in ${formatCount(minutes, 'minute')}.`;
}

function Bar({ bar, maxMinutes }: BarProps): ReactNode {
  const styles = useStyles();
  // A short bar would read as a fast session, so one under ten kicks is drawn at full height.
  if (!bar.hasTenKicks) {
    return (
      <View style={[styles.bar, styles.incompleteBar]}>
        <Text variant="compact" color="secondaryText">
          {bar.kickCount}
        </Text>
        <Icon icon={Footprints} color="secondaryText" size={14} />
      </View>
    );
  }
  return (
    <>
      <Text variant="compact">{bar.minutes}</Text>
      <View style={[styles.bar, { height: (MAX_BAR_HEIGHT * bar.minutes) / maxMinutes }]}>
        <GradientFill borderRadius={BAR_RADIUS} />
      </View>
    </>
  );
}

export function KickChart({ sessions }: KickChartProps): ReactNode {
  const styles = useStyles();
  const formatter = useDateFormatter();
  const pregnancy = useStoreState(state => state.pregnancy);
  const timeZone = useStoreState(state => state.timeZone);
  const recentSessions = excludeEarlierPregnancies(
    sessions.slice(0, MAX_BAR_COUNT),
    pregnancy,
    timeZone,
  );
  const bars = getKickChartBars(recentSessions, timeZone);
  if (bars.length === 0) return null;

  const completeBars = bars.filter(bar => bar.hasTenKicks);
  const maxMinutes = Math.max(...completeBars.map(bar => bar.minutes));
  return (
    <Card>
      <SectionLabel
        label="Minutes to 10 kicks"
        detail={bars.length === 1 ? 'Last session' : `Last ${bars.length} sessions`}
      />
      <View
        accessible
        role="img"
        aria-label={bars.map(bar => describeBar(bar, formatter)).join(' ')}
        style={styles.plot}>
        {bars.map(bar => (
          <View key={bar.sessionId} style={styles.column}>
            <Bar bar={bar} maxMinutes={maxMinutes} />
            <Text variant="compact" color="secondaryText">
              {formatter.formatWeekday(bar.date)}
            </Text>
          </View>
        ))}
      </View>
      {completeBars.length < bars.length && (
        <Text variant="caption" color="secondaryText">
          Dashed: ended before 10, at the kicks shown.
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginHorizontal: -SPACING.xs,
  },
  column: { width: `${100 / MAX_BAR_COUNT}%`, alignItems: 'center', gap: SPACING.xs },
  bar: { width: '72%', minHeight: 4 },
  incompleteBar: {
    height: MAX_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: BAR_RADIUS,
  },
}));
