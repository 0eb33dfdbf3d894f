import { addCalendarDays, type CalendarDate } from 'src/domain/calendarDate';
import type { Instant } from 'src/domain/instant';
import type { Pregnancy } from 'src/domain/pregnancy';
import type { Records } from 'src/domain/records';
import { getStorageKey } from 'src/services/recordStorage';
import { systemClock } from 'src/services/systemClock';
import type { KeyValueStorage, Services } from 'src/services/types';
import { readClockState } from 'src/stores/clockState';

import {
  ACCEPTED_SETTINGS,
  addMinutes,
  buildContractions,
  buildFinishedSession,
  buildKicks,
  buildPregnancy,
  buildRunningSession,
  buildSessionHistory,
  createSequentialId,
} from './sampleRecords';

interface Sample extends Partial<Records> {
  rawEntries?: Record<string, string>;
  storageOverrides?: Partial<KeyValueStorage>;
  serviceOverrides?: Partial<Services>;
}

const contact = { name: 'Maternity unit', phoneNumber: '(202) 555-0199' };
const { getNow } = systemClock;

function getMinutesAgo(minutes: number): Instant {
  return addMinutes(getNow(), -minutes);
}

function getDaysAgo(dayCount: number): CalendarDate {
  return addCalendarDays(readClockState(systemClock).currentDate, -dayCount);
}

function createAgeSample(weeks: number, days: number, overrides?: Partial<Pregnancy>): Sample {
  return { pregnancy: buildPregnancy(getDaysAgo(weeks * 7 + days), overrides) };
}

function createHistorySample(): Sample {
  const kickSessions = buildSessionHistory(getNow(), 12, 24.2).map((session, index) =>
    index === 3
      ? { ...buildFinishedSession(session.startedAt, 6, 11.4), note: 'Interrupted' }
      : session,
  );
  return { ...createAgeSample(30, 4), kickSessions, contact };
}

function createCountingSample(kickCount: number, elapsedMinutes: number): Sample {
  const session = buildRunningSession(getMinutesAgo(elapsedMinutes));
  return {
    ...createAgeSample(30, 4),
    kickSessions: [session],
    kicks: buildKicks(session, kickCount, 12),
  };
}

function createContractionSample(weeks: number, minutesAgo: number[]): Sample {
  return {
    ...createAgeSample(weeks, 2),
    contact,
    contractions: buildContractions(getNow(), minutesAgo),
  };
}

function throwSampleError(): never {
  throw new Error('Simulated failure from the selected sample.');
}

/** Selected with ?sample=name. Dates are relative to the current time. */
export const SAMPLES: Partial<Record<string, () => Sample>> = {
  'no-dates': () => ({}),
  'week-0': () => createAgeSample(0, 3),
  'week-2': () => createAgeSample(2, 5),
  'week-5': () => createAgeSample(5, 1),
  'week-23': () => createAgeSample(23, 4),
  'week-30': createHistorySample,
  imperial: () => ({
    ...createAgeSample(39, 6),
    settings: { ...ACCEPTED_SETTINGS, units: 'imperial' },
  }),
  'due-today': () => createAgeSample(40, 0),
  overdue: () => createAgeSample(41, 2),
  'past-42-weeks': () => createAgeSample(42, 3),
  'past-44-weeks': () => createAgeSample(60, 4),
  'clock-behind': () => createAgeSample(-2, 0),
  born: () =>
    createAgeSample(40, 3, {
      outcome: { type: 'birth', birthDate: getDaysAgo(6), recordedAt: getNow() },
    }),
  stopped: () => createAgeSample(14, 0, { outcome: { type: 'stopped', recordedAt: getNow() } }),
  counting: () => createCountingSample(7, 12.8),
  'counting-two-hours': () => ({ ...createCountingSample(6, 124), contact }),
  'auto-finished': () => createCountingSample(10, 800),
  'long-history': () => ({
    ...createAgeSample(39, 0),
    kickSessions: buildSessionHistory(getNow(), 3360),
  }),
  contractions: () => createContractionSample(39, [4, 15.5, 27, 41, 54.2, 190]),
  'contractions-close': () => createContractionSample(39, [2, 6.6, 11.5, 17, 23, 30, 38, 47]),
  'contractions-seven-minutes': () => createContractionSample(39, [2, 8.5, 16, 25]),
  'contractions-preterm': () => createContractionSample(33, [5, 21]),
  'contraction-running': () => ({
    ...createAgeSample(39, 2),
    contractions: [
      { id: createSequentialId(), startedAt: getMinutesAgo(0.5), endedAt: null },
      ...buildContractions(getNow(), [12, 25]),
    ],
  }),
  'corrupt-dates': () => ({ rawEntries: { [getStorageKey('pregnancy')]: '{"version":1,"da' } }),
  'corrupt-session': () => ({
    ...createAgeSample(30, 4),
    rawEntries: {
      [getStorageKey('kickSessions')]: JSON.stringify({
        version: 1,
        data: [{ id: 'incomplete' }, ...buildSessionHistory(getNow(), 2, 24)],
      }),
    },
  }),
  'read-failure': () => ({ storageOverrides: { getItem: async () => throwSampleError() } }),
  'write-failure': () => ({
    ...createAgeSample(23, 4),
    storageOverrides: {
      setItem: async () => throwSampleError(),
      removeItem: async () => throwSampleError(),
    },
  }),
  'render-failure': () => ({ serviceOverrides: { DatePicker: throwSampleError } }),
};
