import { daysInWeek } from 'date-fns/constants';

import { addCalendarDays, countDaysBetween, type CalendarDate } from './calendarDate';
import { PREGNANCY_LENGTH_DAYS } from './dating';

export const FIRST_GUIDE_WEEK = 1;
export const LAST_GUIDE_WEEK = 40;

/** From 44w 0d the dates are out of date, so no age is displayed. */
const AGE_DISPLAY_LIMIT_DAYS = 308;

export type Trimester = 1 | 2 | 3;

export interface GestationalAge {
  weeks: number;
  days: number;
}

export interface PregnancyProgress {
  dueDate: CalendarDate;
  /** Negative when the device clock is set before the pregnancy. */
  gestationalAgeDays: number;
  /** 0w 0d when gestationalAgeDays is negative; null from 44w 0d. */
  age: GestationalAge | null;
  trimester: Trimester;
  percent: number;
  /** Negative after the due date. */
  daysToGo: number;
  /** The guide week nearest to age; null when age is null. */
  guideWeek: number | null;
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function clampGuideWeek(week: number): number {
  return clampNumber(week, FIRST_GUIDE_WEEK, LAST_GUIDE_WEEK);
}

/** Null outside the displayable range, 0w 0d to 43w 6d. */
export function getGestationalAge(gestationalAgeDays: number): GestationalAge | null {
  if (gestationalAgeDays < 0 || gestationalAgeDays >= AGE_DISPLAY_LIMIT_DAYS) return null;
  return {
    weeks: Math.floor(gestationalAgeDays / daysInWeek),
    days: gestationalAgeDays % daysInWeek,
  };
}

function getTrimester(gestationalAgeDays: number): Trimester {
  if (gestationalAgeDays < 98) return 1;
  return gestationalAgeDays < 196 ? 2 : 3;
}

export function getPregnancyProgress(dueDate: CalendarDate, date: CalendarDate): PregnancyProgress {
  const daysToGo = countDaysBetween(date, dueDate);
  const gestationalAgeDays = PREGNANCY_LENGTH_DAYS - daysToGo;
  const age = getGestationalAge(Math.max(0, gestationalAgeDays));
  // Dividing first makes day 161 equal 57.49999…%, which rounds down.
  const percent = Math.round((gestationalAgeDays * 100) / PREGNANCY_LENGTH_DAYS);
  return {
    dueDate,
    gestationalAgeDays,
    age,
    trimester: getTrimester(gestationalAgeDays),
    percent: clampNumber(percent, 0, 100),
    daysToGo,
    guideWeek: age && clampGuideWeek(age.weeks),
  };
}

/** The first and last day of week, which runs from Nw 0d to Nw 6d. */
export function getWeekDateRange(
  lmpEquivalent: CalendarDate,
  week: number,
): [startDate: CalendarDate, endDate: CalendarDate] {
  const startDate = addCalendarDays(lmpEquivalent, week * daysInWeek);
  return [startDate, addCalendarDays(startDate, daysInWeek - 1)];
}
