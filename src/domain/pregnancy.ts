import { z } from 'zod/v3';

import { calendarDateSchema, countDaysBetween, type CalendarDate } from './calendarDate';
import {
  datingInputSchema,
  getFutureDateError,
  getPregnancyDates,
  isDatingInputComplete,
  type DatingInput,
} from './dating';
import { instantSchema, type Instant } from './instant';
import { getLocalDate } from './localTime';
import { getGestationalAge, type GestationalAge } from './progress';

const outcomeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('birth'), birthDate: calendarDateSchema, recordedAt: instantSchema }),
  z.object({ type: z.literal('stopped'), recordedAt: instantSchema }),
]);

export const pregnancySchema = datingInputSchema
  .extend({
    id: z.string().min(1),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    /** Null while the pregnancy is tracked. */
    outcome: outcomeSchema.nullable().default(null),
    /** Entries from before this instant belong to an earlier pregnancy. */
    previousPregnancyEndedAt: instantSchema.nullable().default(null),
  })
  .refine(isDatingInputComplete, 'method "ultrasound" requires scanWeeks and scanDays')
  .transform(pregnancy => ({ ...pregnancy, ...getPregnancyDates(pregnancy) }));

export type Pregnancy = z.infer<typeof pregnancySchema>;

export function createPregnancy(input: DatingInput, id: string, now: Instant): Pregnancy {
  return {
    id,
    ...input,
    ...getPregnancyDates(input),
    createdAt: now,
    updatedAt: now,
    outcome: null,
    previousPregnancyEndedAt: null,
  };
}

/** Null when no dates are set, after a birth, and while tracking is stopped. */
export function getTrackedPregnancy(pregnancy: Pregnancy | null): Pregnancy | null {
  return pregnancy?.outcome ? null : pregnancy;
}

export function getAgeOnDate(pregnancy: Pregnancy, date: CalendarDate): GestationalAge | null {
  return getGestationalAge(countDaysBetween(pregnancy.lmpEquivalent, date));
}

/** Whether instant precedes the latest recorded birth or stop, this pregnancy's or an earlier one's. */
export function isInEndedPregnancy(pregnancy: Pregnancy, instant: Instant): boolean {
  const endedAt = pregnancy.outcome?.recordedAt ?? pregnancy.previousPregnancyEndedAt;
  return endedAt !== null && Date.parse(instant) < Date.parse(endedAt);
}

function isBeforePregnancy(pregnancy: Pregnancy, instant: Instant, timeZone: string): boolean {
  const { previousPregnancyEndedAt, lmpEquivalent } = pregnancy;
  if (previousPregnancyEndedAt && Date.parse(instant) < Date.parse(previousPregnancyEndedAt)) {
    return true;
  }
  return getLocalDate(instant, timeZone) < lmpEquivalent;
}

/** Keeps every entry when no dates are set. Makes one Intl call per entry. */
export function excludeEarlierPregnancies<Entry extends { startedAt: Instant }>(
  entries: Entry[],
  pregnancy: Pregnancy | null,
  timeZone: string,
): Entry[] {
  if (!pregnancy) return entries;
  return entries.filter(entry => !isBeforePregnancy(pregnancy, entry.startedAt, timeZone));
}

/** The age at instant; null unless instant falls in a tracked pregnancy. */
export function getAgeAtInstant(
  pregnancy: Pregnancy | null,
  instant: Instant,
  timeZone: string,
): GestationalAge | null {
  const trackedPregnancy = getTrackedPregnancy(pregnancy);
  if (!trackedPregnancy || isBeforePregnancy(trackedPregnancy, instant, timeZone)) return null;
  return getAgeOnDate(trackedPregnancy, getLocalDate(instant, timeZone));
}

export function getBirthDateError(
  pregnancy: Pregnancy,
  birthDate: CalendarDate,
  currentDate: CalendarDate,
): string | null {
  if (birthDate < pregnancy.lmpEquivalent) return 'This date is before this pregnancy began.';
  return getFutureDateError(birthDate, currentDate);
}
