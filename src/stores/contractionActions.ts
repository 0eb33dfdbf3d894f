import { findRunningContraction } from 'src/domain/contractions';

import { removeEntry, replaceEntry } from './entries';
import { createTapDebouncer } from './tapDebouncer';
import type { ActionContext } from './types';

export interface ContractionActions {
  /** Stops the running contraction or starts one. Returns whether the tap was accepted. */
  toggleContraction(): boolean;
  deleteContraction(contractionId: string): void;
}

export function createContractionActions({
  store,
  services,
  saveRecords,
}: ActionContext): ContractionActions {
  const acceptTap = createTapDebouncer(services.clock);

  return {
    toggleContraction() {
      if (!acceptTap()) return false;
      const { contractions } = store.getState();
      const running = findRunningContraction(contractions);
      const now = services.clock.getNow();
      void saveRecords({
        contractions: running
          ? replaceEntry(contractions, { ...running, endedAt: now })
          : [{ id: services.createId(), startedAt: now, endedAt: null }, ...contractions],
      });
      return true;
    },

    deleteContraction(contractionId) {
      void saveRecords({ contractions: removeEntry(store.getState().contractions, contractionId) });
    },
  };
}
