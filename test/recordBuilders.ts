import {
  addMinutes,
  buildFinishedSession,
  buildKicks,
  buildPregnancy,
  buildRunningSession,
} from 'dev/samples/sampleRecords';
import { addCalendarDays } from 'src/domain/calendarDate';

const CURRENT_DATE = '2026-05-01';

/** The instant at which renderApp and openStore start by default. */
export const NOW = `${CURRENT_DATE}T12:00:00.000Z`;

export const CONTACT = { name: 'Maternity unit', phoneNumber: '+44 (0)20 7946 0000' };
export const BIRTH_OUTCOME = { type: 'birth', birthDate: CURRENT_DATE, recordedAt: NOW };
export const STOPPED_OUTCOME = { type: 'stopped', recordedAt: NOW };

/** A pregnancy whose gestational age at NOW is weeks and days. */
export function buildPregnancyAtAge(weeks, days, overrides) {
  return buildPregnancy(addCalendarDays(CURRENT_DATE, -(weeks * 7 + days)), overrides);
}

/** A session that started at 8 PM UTC on the day before NOW. */
export function buildYesterdaySession(kickCount = 10, durationMinutes = 20, overrides = {}) {
  const session = buildFinishedSession('2026-04-30T20:00:00.000Z', kickCount, durationMinutes);
  return { ...session, ...overrides };
}

/** A session that has run for elapsedMinutes at NOW, with one kick a minute up to kickCount. */
export function buildRunningRecords(kickCount, elapsedMinutes = 30) {
  const session = buildRunningSession(addMinutes(NOW, -elapsedMinutes));
  return { kickSessions: [session], kicks: buildKicks(session, kickCount, kickCount) };
}
