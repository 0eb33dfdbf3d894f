import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod/v3';

/** A Gregorian day as YYYY-MM-DD, with no time or zone. Values sort and compare as strings. */
export type CalendarDate = string;

export const calendarDateSchema = z.string().date();

/** UTC has no daylight saving, so every day is 24 hours long in calendar arithmetic. */
export function convertToUtcDate(date: CalendarDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

export function convertFromUtcDate(utcDate: Date): CalendarDate {
  const year = String(utcDate.getUTCFullYear()).padStart(4, '0');
  const month = String(utcDate.getUTCMonth() + 1).padStart(2, '0');
  const day = String(utcDate.getUTCDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  const timeMs = convertToUtcDate(date).getTime() + dayCount * millisecondsInDay;
  return convertFromUtcDate(new Date(timeMs));
}

/** Negative when endDate precedes startDate. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  const differenceMs = convertToUtcDate(endDate).getTime() - convertToUtcDate(startDate).getTime();
  return differenceMs / millisecondsInDay;
}
