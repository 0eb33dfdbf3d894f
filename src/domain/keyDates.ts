import { addCalendarDays, convertToUtcDate, type CalendarDate } from './calendarDate';
import type { DateFormatter } from './dateFormatter';

export interface KeyDate {
  title: string;
  category: 'milestone' | 'visit' | 'test' | 'vaccine' | 'treatment' | 'travel';
  /** Inclusive gestational days. */
  startDay: number;
  endDay: number;
  /** Set when guidance gives only the start ('from') or only the end ('by') of the window. */
  bound?: 'from' | 'by';
  description: string;
  /** Offered only to some, depending on blood type, risk or an earlier result. */
  isConditional?: boolean;
  /** The months, 1 to 12, in which a seasonal vaccine is offered. */
  seasonMonths?: number[];
}

export type KeyDateStatus = 'past' | 'open' | 'coming' | 'outOfSeason';

export interface ScheduledKeyDate extends KeyDate {
  startDate: CalendarDate;
  endDate: CalendarDate;
  status: KeyDateStatus;
}

interface DateWindow {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** The part of dateWindow that falls in seasonMonths; null when no day does. */
function clipToSeason(dateWindow: DateWindow, seasonMonths: number[]): DateWindow | null {
  const seasonDates: CalendarDate[] = [];
  for (
    let date = dateWindow.startDate;
    date <= dateWindow.endDate;
    date = addCalendarDays(date, 1)
  ) {
    if (seasonMonths.includes(convertToUtcDate(date).getUTCMonth() + 1)) seasonDates.push(date);
  }
  const startDate = seasonDates[0];
  const endDate = seasonDates.at(-1);
  return startDate && endDate ? { startDate, endDate } : null;
}

function getWindowStatus(
  { startDate, endDate }: DateWindow,
  currentDate: CalendarDate,
): KeyDateStatus {
  if (currentDate < startDate) return 'coming';
  return currentDate <= endDate ? 'open' : 'past';
}

export function scheduleKeyDate(
  keyDate: KeyDate,
  lmpEquivalent: CalendarDate,
  currentDate: CalendarDate,
): ScheduledKeyDate {
  const fullWindow = {
    startDate: addCalendarDays(lmpEquivalent, keyDate.startDay),
    endDate: addCalendarDays(lmpEquivalent, keyDate.endDay),
  };
  const offeredWindow = keyDate.seasonMonths
    ? clipToSeason(fullWindow, keyDate.seasonMonths)
    : fullWindow;
  return offeredWindow
    ? { ...keyDate, ...offeredWindow, status: getWindowStatus(offeredWindow, currentDate) }
    : { ...keyDate, ...fullWindow, status: 'outOfSeason' };
}

function getFirstDisplayedDate(keyDate: ScheduledKeyDate): CalendarDate {
  return keyDate.bound === 'by' ? keyDate.endDate : keyDate.startDate;
}

/** The key date whose opening or deadline comes next, currentDate included. */
export function findNextKeyDate(
  keyDates: ScheduledKeyDate[],
  currentDate: CalendarDate,
): ScheduledKeyDate | undefined {
  return keyDates
    .filter(
      keyDate => keyDate.status !== 'outOfSeason' && getFirstDisplayedDate(keyDate) >= currentDate,
    )
    .sort((left, right) =>
      getFirstDisplayedDate(left).localeCompare(getFirstDisplayedDate(right)),
    )[0];
}

export function formatKeyDateWindow(
  { bound, startDate, endDate }: ScheduledKeyDate,
  formatter: DateFormatter,
): string {
  if (bound === 'from') return `From ${formatter.formatMonthDay(startDate)}`;
  if (bound === 'by') return `By ${formatter.formatMonthDay(endDate)}`;
  return startDate === endDate
    ? formatter.formatMonthDay(startDate)
    : formatter.formatDateRange(startDate, endDate);
}
