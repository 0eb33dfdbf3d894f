import { convertToUtcDate, type CalendarDate } from './calendarDate';
import type { Instant } from './instant';

export interface DateFormatter {
  /** "Oct 8, 2026" */
  formatDate(date: CalendarDate): string;
  /** "Oct 8" */
  formatMonthDay(date: CalendarDate): string;
  /** "Thu" */
  formatWeekday(date: CalendarDate): string;
  /** "Thu, Oct 8" */
  formatShortWeekdayDate(date: CalendarDate): string;
  /** "Thursday, October 8" */
  formatLongWeekdayDate(date: CalendarDate): string;
  /** "Jun 18 – Jul 22" */
  formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string;
  /** "8:12 PM" or "20:12" */
  formatTime(instant: Instant): string;
}

type FormatCalendarDate = (date: CalendarDate) => string;

function createEnglishFormat(options: Intl.DateTimeFormatOptions): FormatCalendarDate {
  const format = new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });
  return date => format.format(convertToUtcDate(date));
}

const formatShortMonth = createEnglishFormat({ month: 'short' });
const formatLongMonth = createEnglishFormat({ month: 'long' });
const formatShortWeekday = createEnglishFormat({ weekday: 'short' });
const formatLongWeekday = createEnglishFormat({ weekday: 'long' });

function getFirstDateField(locale: string): string | undefined {
  return new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'long', day: 'numeric' })
    .formatToParts(new Date(0))
    .find(part => ['year', 'month', 'day'].includes(part.type))?.type;
}

/**
 * The locale decides only the field order and the clock format. Formatting whole dates in it would
 * print a Buddhist year in th-TH and a numeric month in cs-CZ.
 */
function createDateFormatter(locale: string, timeZone: string): DateFormatter {
  const firstField = getFirstDateField(locale);
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });

  function joinMonthAndDay(date: CalendarDate, formatMonth: FormatCalendarDate): string {
    const day = convertToUtcDate(date).getUTCDate();
    return firstField === 'day' ? `${day} ${formatMonth(date)}` : `${formatMonth(date)} ${day}`;
  }

  function formatMonthDay(date: CalendarDate): string {
    return joinMonthAndDay(date, formatShortMonth);
  }

  function formatDate(date: CalendarDate): string {
    const year = convertToUtcDate(date).getUTCFullYear();
    if (firstField === 'year') return `${year} ${formatMonthDay(date)}`;
    if (firstField === 'day') return `${formatMonthDay(date)} ${year}`;
    return `${formatMonthDay(date)}, ${year}`;
  }

  return {
    formatDate,
    formatMonthDay,
    formatWeekday: formatShortWeekday,
    formatShortWeekdayDate: date => `${formatShortWeekday(date)}, ${formatMonthDay(date)}`,
    formatLongWeekdayDate: date =>
      `${formatLongWeekday(date)}, ${joinMonthAndDay(date, formatLongMonth)}`,
    formatDateRange: (startDate, endDate) =>
      `${formatMonthDay(startDate)} – ${formatMonthDay(endDate)}`,
    formatTime: instant => timeFormat.format(new Date(instant)),
  };
}

// Shared, so that a list row or a widget entry constructs no Intl.DateTimeFormat of its own.
const formattersByKey = new Map<string, DateFormatter>();

export function getDateFormatter(locale: string, timeZone: string): DateFormatter {
  const key = `${locale} ${timeZone}`;
  const formatter = formattersByKey.get(key) ?? createDateFormatter(locale, timeZone);
  formattersByKey.set(key, formatter);
  return formatter;
}
