import type { CalendarDate } from 'src/domain/calendarDate';
import {
  datingInputSchema,
  DEFAULT_CYCLE_LENGTH_DAYS,
  isDatingInputComplete,
  type DatingInput,
  type DatingMethod,
} from 'src/domain/dating';
import type { Pregnancy } from 'src/domain/pregnancy';

export interface DatingFormValues extends Omit<DatingInput, 'inputDate'> {
  inputDate: CalendarDate | null;
}

/** No date and no scan age is chosen for the user. */
export function getDefaultValues(
  method: DatingMethod,
  pregnancy: Pregnancy | null,
): DatingFormValues {
  if (pregnancy?.method === method) return datingInputSchema.parse(pregnancy);
  return {
    method,
    inputDate: null,
    cycleLengthDays: method === 'lmp' ? DEFAULT_CYCLE_LENGTH_DAYS : null,
    scanWeeks: null,
    scanDays: method === 'ultrasound' ? 0 : null,
  };
}

/** Null until every field of the method has a value. */
export function getCompleteInput(values: Partial<DatingFormValues>): DatingInput | null {
  const { data: input } = datingInputSchema.safeParse(values);
  return input && isDatingInputComplete(input) ? input : null;
}
