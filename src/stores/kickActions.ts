import {
  autoFinishSession,
  createKickSession,
  findRunningSession,
  finishSession,
  isSessionExpired,
  type FinishedKickSession,
  type RunningKickSession,
} from 'src/domain/kicks';

import { removeEntry, replaceEntry } from './entries';
import { createTapDebouncer } from './tapDebouncer';
import type { ActionContext } from './types';

export interface KickActions {
  startKickSession(): void;
  /** Returns whether the tap was counted. */
  recordKick(): boolean;
  undoKick(): void;
  finishKickSession(): void;
  finishExpiredKickSession(): void;
  setKickSessionNote(sessionId: string, text: string): void;
  deleteKickSession(sessionId: string): void;
}

export function createKickActions({ store, services, saveRecords }: ActionContext): KickActions {
  const { getState } = store;
  const { clock } = services;
  const acceptTap = createTapDebouncer(clock);

  function saveFinishedSession(session: FinishedKickSession): void {
    void saveRecords({ kickSessions: replaceEntry(getState().kickSessions, session), kicks: [] });
  }

  function finishExpiredKickSession(): void {
    const session = findRunningSession(getState().kickSessions);
    if (session && isSessionExpired(session, clock.getNow())) {
      saveFinishedSession(autoFinishSession(session, getState().kicks));
    }
  }

  /** Applies the 12-hour limit, then returns the session if it is still running. */
  function refreshRunningSession(): RunningKickSession | undefined {
    finishExpiredKickSession();
    return findRunningSession(getState().kickSessions);
  }

  return {
    finishExpiredKickSession,

    startKickSession() {
      if (refreshRunningSession()) return;
      const session = createKickSession(services.createId(), clock.getNow());
      void saveRecords({ kickSessions: [session, ...getState().kickSessions], kicks: [] });
    },

    recordKick() {
      const session = refreshRunningSession();
      if (!session || !acceptTap()) return false;
      const kick = { id: services.createId(), sessionId: session.id, at: clock.getNow() };
      void saveRecords({ kicks: [...getState().kicks, kick] });
      return true;
    },

    undoKick() {
      if (refreshRunningSession()) void saveRecords({ kicks: getState().kicks.slice(0, -1) });
    },

    finishKickSession() {
      const session = refreshRunningSession();
      if (session) saveFinishedSession(finishSession(session, getState().kicks, clock.getNow()));
    },

    setKickSessionNote(sessionId, text) {
      const { kickSessions } = getState();
      const session = kickSessions.find(({ id }) => id === sessionId);
      const note = text.trim() || null;
      if (!session || session.note === note) return;
      void saveRecords({ kickSessions: replaceEntry(kickSessions, { ...session, note }) });
    },

    deleteKickSession(sessionId) {
      void saveRecords({ kickSessions: removeEntry(getState().kickSessions, sessionId) });
    },
  };
}
