import { daysInWeek } from 'date-fns/constants';
import { z } from 'zod/v3';

import {
  addCalendarDays,
  calendarDateSchema,
  countDaysBetween,
  type CalendarDate,
} from './calendarDate';

export const PREGNANCY_LENGTH_DAYS = 280;
export const POST_TERM_AGE_DAYS = 294;
export const DEFAULT_CYCLE_LENGTH_DAYS = 28;

export interface IntegerRange {
  min: number;
  max: number;
}

export const CYCLE_LENGTH_RANGE: IntegerRange = { min: 21, max: 35 };
export const WEEKS_RANGE: IntegerRange = { min: 0, max: 42 };
export const DAYS_RANGE: IntegerRange = { min: 0, max: 6 };

function createIntegerSchema({ min, max }: IntegerRange): z.ZodNumber {
  return z.number().int().min(min).max(max);
}

export const datingInputSchema = z.object({
  method: z.enum(['lmp', 'dueDate', 'ultrasound', 'conception', 'ivf3', 'ivf5']),
  inputDate: calendarDateSchema,
  cycleLengthDays: createIntegerSchema(CYCLE_LENGTH_RANGE).nullable(),
  scanWeeks: createIntegerSchema(WEEKS_RANGE).nullable(),
  scanDays: createIntegerSchema(DAYS_RANGE).nullable(),
});

export type DatingInput = z.infer<typeof datingInputSchema>;
export type DatingMethod = DatingInput['method'];

export function isDatingInputComplete(input: DatingInput): boolean {
  return input.method !== 'ultrasound' || (input.scanWeeks !== null && input.scanDays !== null);
}

/** Every method states the gestational age on inputDate; all dating follows from that number. */
function getAgeDaysOnInputDate(input: DatingInput): number {
  switch (input.method) {
    case 'lmp':
      return DEFAULT_CYCLE_LENGTH_DAYS - (input.cycleLengthDays ?? DEFAULT_CYCLE_LENGTH_DAYS);
    case 'conception':
      return 14;
    case 'ivf3':
      return 17;
    case 'ivf5':
      return 19;
    case 'ultrasound':
      return (input.scanWeeks ?? 0) * daysInWeek + (input.scanDays ?? 0);
    case 'dueDate':
      return PREGNANCY_LENGTH_DAYS;
  }
}

interface PregnancyDates {
  lmpEquivalent: CalendarDate;
  dueDate: CalendarDate;
}

export function getPregnancyDates(input: DatingInput): PregnancyDates {
  const lmpEquivalent = addCalendarDays(input.inputDate, -getAgeDaysOnInputDate(input));
  return { lmpEquivalent, dueDate: addCalendarDays(lmpEquivalent, PREGNANCY_LENGTH_DAYS) };
}

export function getFutureDateError(date: CalendarDate, currentDate: CalendarDate): string | null {
  return date > currentDate ? 'This date is in the future. Choose today or an earlier day.' : null;
}

/** Validates form input. A stored pregnancy is not checked again, because it ages past the range. */
export function getDatingError(input: DatingInput, currentDate: CalendarDate): string | null {
  const futureDateError = getFutureDateError(input.inputDate, currentDate);
  if (futureDateError && input.method !== 'dueDate') return futureDateError;
  const gestationalAgeDays = countDaysBetween(getPregnancyDates(input).lmpEquivalent, currentDate);
  const isInRange = gestationalAgeDays >= 0 && gestationalAgeDays <= POST_TERM_AGE_DAYS;
  return isInRange ? null : 'These dates give a pregnancy length outside 0–42 weeks.';
}
