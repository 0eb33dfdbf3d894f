import type { Instant } from 'src/domain/instant';
import { getAgeAtInstant } from 'src/domain/pregnancy';
import { formatAge, formatSpokenAge } from 'src/domain/progressText';
import { useStoreState } from 'src/hooks/useAppStore';
import { useDateFormatter } from 'src/hooks/useDateFormatter';
import { useFormatEntryDate } from 'src/screens/shared/useFormatEntryDate';

interface SessionStart {
  /** "Yesterday" */
  dateText: string;
  /** "8:12 PM · 30w 4d" */
  timeText: string;
  spokenTimeText: string;
}

export function useSessionStart(startedAt: Instant): SessionStart {
  const pregnancy = useStoreState(state => state.pregnancy);
  const timeZone = useStoreState(state => state.timeZone);
  const formatEntryDate = useFormatEntryDate();
  const time = useDateFormatter().formatTime(startedAt);
  const age = getAgeAtInstant(pregnancy, startedAt, timeZone);
  return {
    dateText: formatEntryDate(startedAt),
    timeText: age ? `${time} · ${formatAge(age)}` : time,
    spokenTimeText: age ? `${time}, at ${formatSpokenAge(age)}` : time,
  };
}
