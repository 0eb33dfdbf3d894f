import { millisecondsInDay } from 'date-fns/constants';

import { convertFromUtcDate, convertToUtcDate, type CalendarDate } from './calendarDate';
import { createInstant, type Instant } from './instant';

// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/**
 * Returns a Date whose UTC fields equal the wall clock in timeZone. Hermes caches the zone behind
 * the local Date getters, so they are wrong after travel until the app restarts.
 */
function getWallClock(instant: Instant, timeZone: string): Date {
  const parts = getWallClockFormat(timeZone).formatToParts(new Date(instant));
  const getField = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find(part => part.type === type)?.value);
  return new Date(
    Date.UTC(
      getField('year'),
      getField('month') - 1,
      getField('day'),
      getField('hour'),
      getField('minute'),
    ),
  );
}

export function getLocalDate(instant: Instant, timeZone: string): CalendarDate {
  return convertFromUtcDate(getWallClock(instant, timeZone));
}

export function getLocalHour(instant: Instant, timeZone: string): number {
  return getWallClock(instant, timeZone).getUTCHours();
}

function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  return getWallClock(createInstant(timeMs), timeZone).getTime() - timeMs;
}

/** The first instant of date in timeZone: midnight, or 01:00 where daylight saving skips it. */
export function getStartOfLocalDay(date: CalendarDate, timeZone: string): Instant {
  const utcMidnightMs = convertToUtcDate(date).getTime();
  // Near a transition, the offset of either the previous or the next day applies.
  const candidatesMs = [utcMidnightMs - millisecondsInDay, utcMidnightMs + millisecondsInDay]
    .map(timeMs => utcMidnightMs - getUtcOffsetMs(timeMs, timeZone))
    .filter(timeMs => getLocalDate(createInstant(timeMs), timeZone) >= date);
  return createInstant(Math.min(...candidatesMs));
}
