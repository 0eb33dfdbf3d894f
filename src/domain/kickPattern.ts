import { daysInWeek, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { CalendarDate } from './calendarDate';
import { getSessionDurationMs, type FinishedKickSession } from './kicks';
import { getLocalDate } from './localTime';
import { getAgeAtInstant, isInEndedPregnancy, type Pregnancy } from './pregnancy';

const TIMED_KICK_COUNT = 10;
const COUNTING_WINDOW_MS = 2 * millisecondsInHour;
const COUNTING_START_AGE_DAYS = 196;

export type KickAdviceType =
  'general' | 'underTen' | 'lowCount' | 'autoFinishedUnderTen' | 'endedPregnancy';

export interface KickChartBar {
  sessionId: string;
  date: CalendarDate;
  kickCount: number;
  hasTenKicks: boolean;
  /** Minutes to the tenth kick, or the whole session when hasTenKicks is false. At least 1. */
  minutes: number;
}

export function getTimeToTenKicksMs(session: FinishedKickSession): number | null {
  return session.kickOffsetsMs[TIMED_KICK_COUNT - 1] ?? null;
}

/** gestationalAgeDays is null when no pregnancy is tracked. */
export function isBeforeCountingAge(gestationalAgeDays: number | null): boolean {
  return gestationalAgeDays !== null && gestationalAgeDays < COUNTING_START_AGE_DAYS;
}

/** Whether two hours passed with fewer than ten kicks. A later tenth kick does not reset it. */
export function hasLowKickCount(session: FinishedKickSession): boolean {
  const timeToTenKicksMs = getTimeToTenKicksMs(session);
  return timeToTenKicksMs === null
    ? getSessionDurationMs(session) >= COUNTING_WINDOW_MS
    : timeToTenKicksMs > COUNTING_WINDOW_MS;
}

export function getSessionAdviceType(
  session: FinishedKickSession,
  pregnancy: Pregnancy | null,
  timeZone: string,
): KickAdviceType {
  if (pregnancy && isInEndedPregnancy(pregnancy, session.startedAt)) return 'endedPregnancy';
  const age = getAgeAtInstant(pregnancy, session.startedAt, timeZone);
  const isUnderTen = session.kickCount < TIMED_KICK_COUNT;
  if (!isBeforeCountingAge(age && age.weeks * daysInWeek + age.days)) {
    if (hasLowKickCount(session)) return 'lowCount';
    // Auto-finishing shortens the session to its last kick, which must not withdraw the prompt.
    if (isUnderTen && session.isAutoFinished) return 'autoFinishedUnderTen';
  }
  return isUnderTen ? 'underTen' : 'general';
}

/** Takes sessions newest first and returns bars oldest first. */
export function getKickChartBars(
  sessions: FinishedKickSession[],
  timeZone: string,
): KickChartBar[] {
  return sessions
    .map(session => {
      const timeToTenKicksMs = getTimeToTenKicksMs(session);
      const durationMs = timeToTenKicksMs ?? getSessionDurationMs(session);
      return {
        sessionId: session.id,
        date: getLocalDate(session.startedAt, timeZone),
        kickCount: session.kickCount,
        hasTenKicks: timeToTenKicksMs !== null,
        minutes: Math.max(1, Math.round(durationMs / millisecondsInMinute)),
      };
    })
    .reverse();
}
