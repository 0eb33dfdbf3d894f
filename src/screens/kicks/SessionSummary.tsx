import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from 'src/components/ui/Card';
import { Notice } from 'src/components/ui/Notice';
import { Text } from 'src/components/ui/Text';
import { Timeline } from 'src/components/ui/Timeline';
import { KICK_ADVICE } from 'src/content/kickAdvice';
import { formatSpokenDuration } from 'src/domain/duration';
import { getSessionAdviceType, getTimeToTenKicksMs } from 'src/domain/kickPattern';
import { getSessionDurationMs, type FinishedKickSession } from 'src/domain/kicks';
import { formatCount } from 'src/domain/text';
import { useStoreState } from 'src/hooks/useAppStore';
import { useDateFormatter } from 'src/hooks/useDateFormatter';
import { CallNotice } from 'src/screens/shared/CallNotice';
import { createDurationStatistic, Statistics } from 'src/screens/shared/Statistics';
import { SPACING } from 'src/theme/metrics';

import { EarlyCountingNotice } from './EarlyCountingNotice';
import { useSessionStart } from './useSessionStart';

interface SessionSummaryProps {
  session: FinishedKickSession;
}

function describeKickTimes(kickOffsetsMs: number[]): string {
  if (kickOffsetsMs.length === 0) return 'Timeline with no kicks';
  return `Timeline of kicks, at ${kickOffsetsMs.map(formatSpokenDuration).join('; ')}`;
}

export function SessionSummary({ session }: SessionSummaryProps): ReactNode {
  const { formatTime } = useDateFormatter();
  const { dateText, timeText, spokenTimeText } = useSessionStart(session.startedAt);
  const advice = useStoreState(
    ({ pregnancy, timeZone }) => KICK_ADVICE[getSessionAdviceType(session, pregnancy, timeZone)],
  );
  const durationMs = getSessionDurationMs(session);
  return (
    <>
      {advice.isUrgent && <CallNotice {...advice} />}
      <Card style={styles.card}>
        <View>
          <Text
            aria-label={`${dateText}, ${spokenTimeText}`}
            variant="captionMedium"
            color="secondaryText">{`${dateText} · ${timeText}`}</Text>
          <Text variant="displaySmall">{formatCount(session.kickCount, 'kick')}</Text>
        </View>
        <Statistics
          statistics={[
            createDurationStatistic('Duration', durationMs),
            createDurationStatistic('Time to 10 kicks', getTimeToTenKicksMs(session)),
          ]}
        />
        <Timeline
          marks={session.kickOffsetsMs.map(offsetMs => ({ offsetMs, durationMs: 0 }))}
          durationMs={durationMs}
          startLabel={formatTime(session.startedAt)}
          endLabel={formatTime(session.endedAt)}
          description={describeKickTimes(session.kickOffsetsMs)}
        />
      </Card>
      {!advice.isUrgent && <CallNotice {...advice} />}
      {session.isAutoFinished && (
        <Notice
          tone="secondary"
          title="Finished automatically"
          text="This session was left running for more than 12 hours, so it ends at your last tap."
        />
      )}
      <EarlyCountingNotice />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
