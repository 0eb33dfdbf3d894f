import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from 'src/components/ui/Button';
import { Card } from 'src/components/ui/Card';
import { Columns } from 'src/components/ui/Columns';
import { Text } from 'src/components/ui/Text';
import { useAnnouncement } from 'src/components/ui/useAnnouncement';
import { KICK_ADVICE } from 'src/content/kickAdvice';
import { hasLowKickCount, isBeforeCountingAge } from 'src/domain/kickPattern';
import { finishSession, type RunningKickSession } from 'src/domain/kicks';
import { formatCount } from 'src/domain/text';
import { useActions, useStoreState } from 'src/hooks/useAppStore';
import { useClockValue } from 'src/hooks/useClockValue';
import { useDateFormatter } from 'src/hooks/useDateFormatter';
import { useKeepAwake } from 'src/hooks/useKeepAwake';
import { useGestationalAgeDays } from 'src/hooks/usePregnancy';
import { CallNotice } from 'src/screens/shared/CallNotice';
import { CorruptRecordNotice } from 'src/screens/shared/CorruptRecordNotice';
import { ElapsedTime } from 'src/screens/shared/ElapsedTime';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { TabHeader } from 'src/screens/shared/TabHeader';
import { SPACING } from 'src/theme/metrics';
import { createStyleHook } from 'src/theme/useTheme';

import { EarlyCountingNotice } from './EarlyCountingNotice';
import { KickButton } from './KickButton';

interface KickCounterProps {
  session: RunningKickSession;
}

export function KickCounter({ session }: KickCounterProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { undoKick, finishKickSession } = useActions();
  const { formatTime } = useDateFormatter();
  const kicks = useStoreState(state => state.kicks);
  const isEarly = isBeforeCountingAge(useGestationalAgeDays());
  const isUrgent = useClockValue(
    now => !isEarly && hasLowKickCount(finishSession(session, kicks, now)),
  );
  useKeepAwake();
  useAnnouncement(formatCount(kicks.length, 'kick'));

  function handleFinish(): void {
    finishKickSession();
    navigation.navigate('KickSession', { sessionId: session.id, isSummary: true });
  }

  return (
    <Screen
      header={
        <TabHeader
          overline={`Started at ${formatTime(session.startedAt)}`}
          title="Counting kicks"
        />
      }>
      {/* The key resets the scroll offset, so the urgent prompt appears in view. */}
      <ScrollContent key={String(isUrgent)}>
        {isUrgent && <CallNotice {...KICK_ADVICE.lowCount} />}
        <CorruptRecordNotice name="kicks" />
        <Card style={styles.totals}>
          <View
            accessible
            role="group"
            aria-label={formatCount(kicks.length, 'kick')}
            style={styles.count}>
            <Text variant="timer">{kicks.length}</Text>
            <Text variant="label" color="secondaryText">
              Kicks
            </Text>
          </View>
          <View style={styles.divider} />
          <View accessible style={styles.timer}>
            <ElapsedTime startedAt={session.startedAt} />
            <Text variant="label" color="secondaryText">
              Elapsed
            </Text>
          </View>
        </Card>
        <KickButton isCompact={isUrgent} />
        <Columns>
          <Button
            label="Undo last"
            icon={Undo2}
            variant="outline"
            disabled={kicks.length === 0}
            onPress={undoKick}
          />
          <Button label="Finish" icon={CircleStop} variant="tonal" onPress={handleFinish} />
        </Columns>
        {!isUrgent && <CallNotice {...KICK_ADVICE.general} />}
        <EarlyCountingNotice />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  totals: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.md },
  // The columns are equal until the timer needs more than half of the width.
  count: { flex: 1, alignItems: 'center' },
  timer: { minWidth: '50%', paddingHorizontal: SPACING.md, alignItems: 'center' },
  divider: { width: 1, marginVertical: SPACING.xs, backgroundColor: colors.border },
}));
