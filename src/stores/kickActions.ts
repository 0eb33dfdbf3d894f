import type { Instant } from 'src/domain/instant';
import {
  autoFinishSession,
  createKickSession,
  findRunningSession,
  finishSession,
  isSessionExpired,
  type FinishedKickSession,
  type RunningKickSession,
} from 'src/domain/kicks';
import type { Records } from 'src/domain/records';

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

function getFinishChanges(records: Records, session: FinishedKickSession): Partial<Records> {
  return { kickSessions: replaceEntry(records.kickSessions, session), kicks: [] };
}

/** Null unless records holds a running session that is past the 12-hour limit at now. */
export function getAutoFinishChanges(records: Records, now: Instant): Partial<Records> | null {
  const session = findRunningSession(records.kickSessions);
  if (!session || !isSessionExpired(session, now)) return null;
  return getFinishChanges(records, autoFinishSession(session, records.kicks));
}

export function createKickActions({ store, services, saveRecords }: ActionContext): KickActions {
  const { getState } = store;
  const { clock } = services;
  const acceptTap = createTapDebouncer(clock);

  function finishExpiredKickSession(): void {
    const changes = getAutoFinishChanges(getState(), clock.getNow());
    if (changes) void saveRecords(changes);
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
      if (!session) return;
      const finishedSession = finishSession(session, getState().kicks, clock.getNow());
      void saveRecords(getFinishChanges(getState(), finishedSession));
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
