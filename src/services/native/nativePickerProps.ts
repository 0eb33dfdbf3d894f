import { addHours } from 'date-fns/addHours';

import { getLocalDate, getStartOfLocalDay } from 'src/domain/localTime';
import type { DatePickerProps } from 'src/services/types';

interface NativePickerProps {
  mode: 'date';
  timeZoneName: string;
  value: Date;
  onValueChange: (event: unknown, pickedDate: Date) => void;
}

/** Both conversions name timeZone, because after travel Hermes and the system disagree on the local one. */
export function getNativePickerProps({
  value,
  currentDate,
  timeZone,
  onChange,
}: DatePickerProps): NativePickerProps {
  return {
    mode: 'date',
    timeZoneName: timeZone,
    // The picker keeps the time of day, and noon exists on every date.
    value: addHours(getStartOfLocalDay(value ?? currentDate, timeZone), 12),
    onValueChange: (_event, pickedDate) =>
      onChange(getLocalDate(pickedDate.toISOString(), timeZone)),
  };
}
