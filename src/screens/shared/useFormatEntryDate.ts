import { countDaysBetween } from 'src/domain/calendarDate';
import { PREGNANCY_LENGTH_DAYS } from 'src/domain/dating';
import type { Instant } from 'src/domain/instant';
import { getLocalDate } from 'src/domain/localTime';
import { useStoreState } from 'src/hooks/useAppStore';
import { useDateFormatter } from 'src/hooks/useDateFormatter';

/** "Today", "Yesterday", "Sat, Aug 1", or with the year for an entry older than a pregnancy. */
export function useFormatEntryDate(): (instant: Instant) => string {
  const currentDate = useStoreState(state => state.currentDate);
  const timeZone = useStoreState(state => state.timeZone);
  const { formatDate, formatShortWeekdayDate } = useDateFormatter();

  return instant => {
    const date = getLocalDate(instant, timeZone);
    const elapsedDays = countDaysBetween(date, currentDate);
    if (elapsedDays === 0) return 'Today';
    if (elapsedDays === 1) return 'Yesterday';
    return elapsedDays > PREGNANCY_LENGTH_DAYS ? formatDate(date) : formatShortWeekdayDate(date);
  };
}
