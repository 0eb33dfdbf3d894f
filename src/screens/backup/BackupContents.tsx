import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Footprints from 'lucide-react-native/icons/footprints';
import Phone from 'lucide-react-native/icons/phone';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { ListGroup } from 'src/components/ui/ListGroup';
import { ListRow } from 'src/components/ui/ListRow';
import { PageIntro } from 'src/components/ui/PageIntro';
import type { Backup } from 'src/domain/backup';
import type { DateFormatter } from 'src/domain/dateFormatter';
import { getLocalDate } from 'src/domain/localTime';
import type { Pregnancy } from 'src/domain/pregnancy';
import { formatCount } from 'src/domain/text';
import { useStoreState } from 'src/hooks/useAppStore';
import { useDateFormatter } from 'src/hooks/useDateFormatter';

interface BackupContentsProps {
  backup: Backup;
}

function describePregnancy(pregnancy: Pregnancy | null, { formatDate }: DateFormatter): string {
  if (!pregnancy) return 'None';
  if (!pregnancy.outcome) return `Due ${formatDate(pregnancy.dueDate)}`;
  return pregnancy.outcome.type === 'birth'
    ? `Born ${formatDate(pregnancy.outcome.birthDate)}`
    : 'Saved, with tracking off';
}

export function BackupContents({
  backup: { exportedAt, records },
}: BackupContentsProps): ReactNode {
  const formatter = useDateFormatter();
  const timeZone = useStoreState(state => state.timeZone);
  const exportDateText = formatter.formatDate(getLocalDate(exportedAt, timeZone));
  return (
    <>
      <PageIntro
        title="In this backup"
        text={`Made on ${exportDateText} at ${formatter.formatTime(exportedAt)}, with your settings.`}
      />
      <ListGroup>
        <ListRow
          icon={CalendarHeart}
          tone="primary"
          title="Dates"
          subtitle={describePregnancy(records.pregnancy, formatter)}
        />
        <ListRow
          icon={Footprints}
          tone="secondary"
          title="Kick sessions"
          subtitle={formatCount(records.kickSessions.length, 'session')}
        />
        <ListRow
          icon={Timer}
          tone="tertiary"
          title="Contractions"
          subtitle={formatCount(records.contractions.length, 'contraction')}
        />
        <ListRow
          icon={Phone}
          tone="warning"
          title="Who to call"
          subtitle={records.contact?.phoneNumber ?? 'No number'}
        />
      </ListGroup>
    </>
  );
}
