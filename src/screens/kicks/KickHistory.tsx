import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactNode } from 'react';

import socksImage from 'assets/illustrations/socks.webp';
import stopwatchImage from 'assets/illustrations/stopwatch.webp';
import { Button } from 'src/components/ui/Button';
import { EmptyState } from 'src/components/ui/EmptyState';
import { KICK_ADVICE } from 'src/content/kickAdvice';
import { getFinishedSessions } from 'src/domain/kicks';
import { useActions, useStoreState } from 'src/hooks/useAppStore';
import { useHasPregnancyEnded } from 'src/hooks/usePregnancy';
import { CallNotice } from 'src/screens/shared/CallNotice';
import { CorruptRecordNotice } from 'src/screens/shared/CorruptRecordNotice';
import { EntryList } from 'src/screens/shared/EntryList';
import { Screen } from 'src/screens/shared/Screen';
import { ShareReportButton } from 'src/screens/shared/ShareReportButton';
import { TabHeader } from 'src/screens/shared/TabHeader';

import { EarlyCountingNotice } from './EarlyCountingNotice';
import { KickChart } from './KickChart';
import { KickSessionRow } from './KickSessionRow';

export function KickHistory(): ReactNode {
  const { startKickSession } = useActions();
  const kickSessions = useStoreState(state => state.kickSessions);
  const sessions = useMemo(() => getFinishedSessions(kickSessions), [kickSessions]);
  // After a birth or a loss, the wording and the drawing do not refer to a baby.
  const hasEnded = useHasPregnancyEnded();

  const header = (
    <TabHeader
      overline={hasEnded ? 'Your saved sessions' : 'Get to know your baby’s pattern'}
      title="Kick counter">
      <ShareReportButton />
    </TabHeader>
  );
  const emptyState = hasEnded ? (
    <EmptyState
      isCompact
      image={stopwatchImage}
      title="No sessions yet"
      text="Any that you record are kept here."
    />
  ) : (
    <EmptyState
      isCompact
      image={socksImage}
      title="No sessions yet"
      text="Tap Start, then tap once for each movement you feel."
    />
  );

  return (
    <Screen header={header}>
      <EntryList
        label="Past sessions"
        entries={sessions}
        renderEntry={session => <KickSessionRow session={session} />}
        emptyState={emptyState}>
        <Button
          label="Start"
          icon={Play}
          variant={hasEnded ? 'outline' : 'primary'}
          onPress={startKickSession}
        />
        <CorruptRecordNotice name="kickSessions" />
        <CallNotice {...KICK_ADVICE[hasEnded ? 'endedPregnancy' : 'general']} />
        <EarlyCountingNotice />
        {!hasEnded && <KickChart sessions={sessions} />}
      </EntryList>
    </Screen>
  );
}
