import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PressableScale } from 'src/components/ui/PressableScale';
import { SwipeToDelete } from 'src/components/ui/SwipeToDelete';
import { formatDuration, formatSpokenDuration } from 'src/domain/duration';
import { getSessionDurationMs, type FinishedKickSession } from 'src/domain/kicks';
import { formatCount } from 'src/domain/text';
import { EntryTexts } from 'src/screens/shared/EntryTexts';
import { SPACING } from 'src/theme/metrics';

import { useDeleteSession } from './useDeleteSession';
import { useSessionStart } from './useSessionStart';

interface KickSessionRowProps {
  session: FinishedKickSession;
}

export const KickSessionRow = memo(function KickSessionRow({
  session,
}: KickSessionRowProps): ReactNode {
  const navigation = useNavigation();
  const deleteSession = useDeleteSession(session.id);
  const { dateText, timeText, spokenTimeText } = useSessionStart(session.startedAt);
  const countText = formatCount(session.kickCount, 'kick');
  const durationMs = getSessionDurationMs(session);
  const remark = [session.isAutoFinished && 'Finished automatically', session.note]
    .filter(Boolean)
    .join(' · ');
  return (
    <SwipeToDelete onDelete={deleteSession}>
      <PressableScale
        aria-label={`${dateText}, ${spokenTimeText}. ${countText} in ${formatSpokenDuration(durationMs)}. ${remark}`}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={deleteSession}
        onPress={() =>
          navigation.navigate('KickSession', { sessionId: session.id, isSummary: false })
        }
        style={styles.row}>
        <EntryTexts
          title={dateText}
          value={countText}
          subtitle={timeText}
          detail={formatDuration(durationMs)}
          remark={remark}
        />
      </PressableScale>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
});
