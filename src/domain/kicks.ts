import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod/v3';

import { createInstant, getElapsedMs, instantSchema, type Instant } from './instant';
import { createTextSchema } from './text';

export const MAX_NOTE_CODE_POINTS = 200;
const MAX_SESSION_DURATION_MS = 12 * millisecondsInHour;

export const kickSchema = z.object({
  id: z.string().min(1),
  sessionId: z.string().min(1),
  at: instantSchema,
});

const runningSessionSchema = z.object({
  id: z.string().min(1),
  state: z.literal('running'),
  startedAt: instantSchema,
  endedAt: z.null(),
  /** Stays 0 until the session finishes: the running count derives from the Kick records. */
  kickCount: z.number().int().nonnegative(),
  note: createTextSchema(MAX_NOTE_CODE_POINTS).nullable(),
});

const finishedSessionSchema = runningSessionSchema.extend({
  state: z.literal('finished'),
  endedAt: instantSchema,
  kickOffsetsMs: z.array(z.number().int().nonnegative()),
  isAutoFinished: z.boolean(),
});

export const kickSessionSchema = z
  .discriminatedUnion('state', [runningSessionSchema, finishedSessionSchema])
  .refine(
    session => session.state === 'running' || session.kickCount === session.kickOffsetsMs.length,
    'kickCount must equal the length of kickOffsetsMs',
  );

export type Kick = z.infer<typeof kickSchema>;
export type KickSession = z.infer<typeof kickSessionSchema>;
export type RunningKickSession = z.infer<typeof runningSessionSchema>;
export type FinishedKickSession = z.infer<typeof finishedSessionSchema>;

export function createKickSession(id: string, startedAt: Instant): RunningKickSession {
  return { id, state: 'running', startedAt, endedAt: null, kickCount: 0, note: null };
}

/** Sessions are ordered newest first, so a running one is found at index 0 at any history size. */
export function findRunningSession(sessions: KickSession[]): RunningKickSession | undefined {
  return sessions.find(session => session.state === 'running');
}

export function getFinishedSessions(sessions: KickSession[]): FinishedKickSession[] {
  return sessions.filter(session => session.state === 'finished');
}

export function getSessionDurationMs(session: FinishedKickSession): number {
  return getElapsedMs(session.startedAt, session.endedAt);
}

export function isSessionExpired(session: RunningKickSession, now: Instant): boolean {
  return getElapsedMs(session.startedAt, now) > MAX_SESSION_DURATION_MS;
}

/** Folds kicks into session, which ends at endedAt or at its last kick, whichever is later. */
export function finishSession(
  session: RunningKickSession,
  kicks: Kick[],
  endedAt: Instant,
): FinishedKickSession {
  const kickOffsetsMs = kicks.map(kick => getElapsedMs(session.startedAt, kick.at));
  const durationMs = Math.max(getElapsedMs(session.startedAt, endedAt), ...kickOffsetsMs);
  return {
    ...session,
    state: 'finished',
    endedAt: createInstant(Date.parse(session.startedAt) + durationMs),
    kickCount: kicks.length,
    kickOffsetsMs,
    isAutoFinished: false,
  };
}

/** Ends session at its last kick, or at startedAt when it has none. */
export function autoFinishSession(session: RunningKickSession, kicks: Kick[]): FinishedKickSession {
  return { ...finishSession(session, kicks, session.startedAt), isAutoFinished: true };
}
