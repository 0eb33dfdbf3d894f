import type { CalendarDate } from 'src/domain/calendarDate';
import { getPregnancyDates, type DatingInput } from 'src/domain/dating';
import { createPregnancy, getTrackedPregnancy, type Pregnancy } from 'src/domain/pregnancy';

import type { ActionContext } from './types';

export interface PregnancyActions {
  /** Edits the tracked pregnancy, or starts a new one when none is tracked. */
  saveDates(input: DatingInput): void;
  recordBirth(birthDate: CalendarDate): void;
  stopTracking(): void;
  resumeTracking(): void;
}

export function createPregnancyActions({
  store,
  services,
  saveRecords,
}: ActionContext): PregnancyActions {
  const { clock } = services;

  function updatePregnancy(changes: Partial<Pregnancy>): void {
    const { pregnancy } = store.getState();
    if (!pregnancy) return;
    void saveRecords({ pregnancy: { ...pregnancy, ...changes, updatedAt: clock.getNow() } });
  }

  function startPregnancy(input: DatingInput): void {
    const previousPregnancyEndedAt = store.getState().pregnancy?.outcome?.recordedAt ?? null;
    const pregnancy = createPregnancy(input, services.createId(), clock.getNow());
    void saveRecords({ pregnancy: { ...pregnancy, previousPregnancyEndedAt } });
  }

  return {
    saveDates(input) {
      if (getTrackedPregnancy(store.getState().pregnancy)) {
        updatePregnancy({ ...input, ...getPregnancyDates(input) });
      } else {
        startPregnancy(input);
      }
    },
    recordBirth: birthDate =>
      updatePregnancy({ outcome: { type: 'birth', birthDate, recordedAt: clock.getNow() } }),
    stopTracking: () =>
      updatePregnancy({ outcome: { type: 'stopped', recordedAt: clock.getNow() } }),
    resumeTracking: () => updatePregnancy({ outcome: null }),
  };
}
