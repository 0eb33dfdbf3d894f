import { addCalendarDays, type CalendarDate } from 'src/domain/calendarDate';
import { getDateFormatter, type DateFormatter } from 'src/domain/dateFormatter';
import type { Instant } from 'src/domain/instant';
import { getLocalDate, getStartOfLocalDay } from 'src/domain/localTime';
import { excludeEarlierPregnancies } from 'src/domain/pregnancy';
import type { Records } from 'src/domain/records';

export const REPORT_DAY_COUNT = 14;

export interface ReportSource {
  records: Records;
  now: Instant;
  timeZone: string;
  locale: string;
}

export interface ReportContext extends ReportSource {
  /** The report covers startDate to currentDate, both included. */
  startDate: CalendarDate;
  currentDate: CalendarDate;
  formatter: DateFormatter;
}

export function createReportContext(source: ReportSource): ReportContext {
  const currentDate = getLocalDate(source.now, source.timeZone);
  return {
    ...source,
    startDate: addCalendarDays(currentDate, 1 - REPORT_DAY_COUNT),
    currentDate,
    formatter: getDateFormatter(source.locale, source.timeZone),
  };
}

/** Keeps the entries that started in the report's date range and not in an earlier pregnancy. */
export function selectReportEntries<Entry extends { startedAt: Instant }>(
  entries: Entry[],
  { records: { pregnancy }, startDate, currentDate, timeZone }: ReportContext,
): Entry[] {
  const startMs = Date.parse(getStartOfLocalDay(startDate, timeZone));
  const endMs = Date.parse(getStartOfLocalDay(addCalendarDays(currentDate, 1), timeZone));
  // Filtering by timestamp comes first, so that entries outside the range cause no Intl call.
  const entriesInRange = entries.filter(({ startedAt }) => {
    const startedAtMs = Date.parse(startedAt);
    return startedAtMs >= startMs && startedAtMs < endMs;
  });
  return excludeEarlierPregnancies(entriesInRange, pregnancy, timeZone);
}
