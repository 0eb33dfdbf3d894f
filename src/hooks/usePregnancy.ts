import { useMemo } from 'react';

import { getTrackedPregnancy, type Pregnancy } from 'src/domain/pregnancy';
import { getPregnancyProgress, type PregnancyProgress } from 'src/domain/progress';

import { useStoreState } from './useAppStore';

export function useTrackedPregnancy(): Pregnancy | null {
  return useStoreState(state => getTrackedPregnancy(state.pregnancy));
}

/** Null when no pregnancy is tracked. */
export function useProgress(): PregnancyProgress | null {
  const pregnancy = useTrackedPregnancy();
  const currentDate = useStoreState(state => state.currentDate);
  return useMemo(
    () => pregnancy && getPregnancyProgress(pregnancy.dueDate, currentDate),
    [pregnancy, currentDate],
  );
}

/** Null when no pregnancy is tracked, or when its dates or the device's date cannot be right. */
export function useGestationalAgeDays(): number | null {
  const progress = useProgress();
  return progress?.age && progress.gestationalAgeDays >= 0 ? progress.gestationalAgeDays : null;
}

export function useHasPregnancyEnded(): boolean {
  return useStoreState(state => Boolean(state.pregnancy?.outcome));
}
