import { useMemo } from 'react';

import { KEY_DATES } from 'src/content/keyDates';
import type { CalendarDate } from 'src/domain/calendarDate';
import { scheduleKeyDate, type ScheduledKeyDate } from 'src/domain/keyDates';
import { getCareSchedule, type CareSchedule } from 'src/domain/settings';

import { useStoreState } from './useAppStore';

export function useCareSchedule(): CareSchedule {
  return useStoreState(state => getCareSchedule(state.settings, state.locale));
}

export function useKeyDates(lmpEquivalent: CalendarDate): ScheduledKeyDate[] {
  const careSchedule = useCareSchedule();
  const currentDate = useStoreState(state => state.currentDate);
  return useMemo(
    () =>
      KEY_DATES[careSchedule].map(keyDate => scheduleKeyDate(keyDate, lmpEquivalent, currentDate)),
    [careSchedule, lmpEquivalent, currentDate],
  );
}
