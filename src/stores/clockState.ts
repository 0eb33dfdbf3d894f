import { getLocalDate, getLocalHour } from 'src/domain/localTime';
import type { Clock } from 'src/services/types';

import type { ClockState } from './types';

export function readClockState(clock: Clock): ClockState {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  return {
    currentDate: getLocalDate(now, timeZone),
    currentHour: getLocalHour(now, timeZone),
    timeZone,
    locale: clock.getLocale(),
  };
}
