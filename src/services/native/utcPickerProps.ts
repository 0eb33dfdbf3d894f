import { convertFromUtcDate, type CalendarDate } from 'src/domain/calendarDate';

interface UtcPickerProps {
  mode: 'date';
  timeZoneName: 'UTC';
  value: Date;
  onValueChange: (event: unknown, pickedDate: Date) => void;
}

/** The picker works in UTC, because after travel Hermes and the system disagree on the local zone. */
export function getUtcPickerProps(
  date: CalendarDate,
  onChange: (date: CalendarDate) => void,
): UtcPickerProps {
  return {
    mode: 'date',
    timeZoneName: 'UTC',
    value: new Date(`${date}T12:00:00Z`),
    onValueChange: (_event, pickedDate) => onChange(convertFromUtcDate(pickedDate)),
  };
}
