import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { CalendarDate } from 'src/domain/calendarDate';
import type { Contraction } from 'src/domain/contractions';
import { createInstant, type Instant } from 'src/domain/instant';
import {
  createKickSession,
  finishSession,
  type FinishedKickSession,
  type Kick,
  type RunningKickSession,
} from 'src/domain/kicks';
import { createPregnancy, type Pregnancy } from 'src/domain/pregnancy';
import {
  EMPTY_RECORDS,
  isRecordEmpty,
  RECORD_NAMES,
  serializeRecord,
  type Records,
} from 'src/domain/records';
import { DEFAULT_SETTINGS, type Settings } from 'src/domain/settings';
import { getStorageKey } from 'src/services/recordStorage';

const CREATED_AT = '2026-01-01T12:00:00.000Z';

export const ACCEPTED_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  disclaimerAcceptedAt: CREATED_AT,
};

let idCount = 0;

/** Unique, and as long as a real UUID, so that stored sizes are realistic. */
export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return createInstant(Date.parse(instant) + Math.round(minutes * millisecondsInMinute));
}

export function buildPregnancy(
  lmpDate: CalendarDate,
  overrides: Partial<Pregnancy> = {},
): Pregnancy {
  const input = {
    method: 'lmp',
    inputDate: lmpDate,
    cycleLengthDays: 28,
    scanWeeks: null,
    scanDays: null,
  } as const;
  return { ...createPregnancy(input, createSequentialId(), CREATED_AT), ...overrides };
}

/** kickCount kicks at equal intervals, the last of them durationMinutes after the start. */
export function buildKicks(
  session: RunningKickSession,
  kickCount: number,
  durationMinutes: number,
): Kick[] {
  return Array.from({ length: kickCount }, (_, index) => ({
    id: createSequentialId(),
    sessionId: session.id,
    at: addMinutes(session.startedAt, (durationMinutes * (index + 1)) / kickCount),
  }));
}

export function buildRunningSession(startedAt: Instant): RunningKickSession {
  return createKickSession(createSequentialId(), startedAt);
}

export function buildFinishedSession(
  startedAt: Instant,
  kickCount = 10,
  durationMinutes = 20,
): FinishedKickSession {
  const session = buildRunningSession(startedAt);
  return finishSession(
    session,
    buildKicks(session, kickCount, durationMinutes),
    addMinutes(startedAt, durationMinutes),
  );
}

/** Ten-kick sessions before now, newest first, intervalHours apart. Every fourth has a note. */
export function buildSessionHistory(
  now: Instant,
  sessionCount: number,
  intervalHours = 6,
): FinishedKickSession[] {
  return Array.from({ length: sessionCount }, (_, index) => {
    const startedAt = createInstant(
      Date.parse(now) - (index + 0.55) * intervalHours * millisecondsInHour,
    );
    const durationMinutes = 15 + ((index * 6.7 + 5.1) % 10);
    return {
      ...buildFinishedSession(startedAt, 10, durationMinutes),
      note: index % 4 === 1 ? 'After dinner' : null,
    };
  });
}

/** One contraction for each of minutesAgo, which is in ascending order. */
export function buildContractions(
  now: Instant,
  minutesAgo: number[],
  durationSeconds = 50,
): Contraction[] {
  return minutesAgo.map(minutes => {
    const startedAt = addMinutes(now, -minutes);
    return {
      id: createSequentialId(),
      startedAt,
      endedAt: addMinutes(startedAt, durationSeconds / 60),
    };
  });
}

/** Storage entries for records. The disclaimer is accepted unless records has its own settings. */
export function serializeRecords(records: Partial<Records>): Record<string, string> {
  const allRecords = { ...EMPTY_RECORDS, settings: ACCEPTED_SETTINGS, ...records };
  const storedNames = RECORD_NAMES.filter(name => !isRecordEmpty(allRecords[name]));
  return Object.fromEntries(
    storedNames.map(name => [getStorageKey(name), serializeRecord(allRecords[name])]),
  );
}
