import type { Contraction } from 'src/domain/contractions';
import type { DatingInput } from 'src/domain/dating';
import { createInstant, type Instant } from 'src/domain/instant';
import { createKickSession, type FinishedKickSession } from 'src/domain/kicks';
import { createPregnancy, type Pregnancy } from 'src/domain/pregnancy';
import { EMPTY_RECORDS, type Records } from 'src/domain/records';

import { renderReport, type ReportSource } from '../renderReport';

const NOW = '2026-08-15T20:00:00.000Z';
const MINUTE_MS = 60_000;
const LMP_INPUT: DatingInput = {
  method: 'lmp',
  inputDate: '2026-01-01',
  cycleLengthDays: 28,
  scanWeeks: null,
  scanDays: null,
};
const PREGNANCY = createPregnancy(LMP_INPUT, 'pregnancy', NOW);

/** A 45-minute session with a kick every two minutes. */
function createSession({
  startedAt = '2026-08-15T09:00:00Z',
  kickCount = 10,
  ...overrides
}: Partial<FinishedKickSession> = {}): FinishedKickSession {
  return {
    id: startedAt,
    state: 'finished',
    startedAt,
    endedAt: createInstant(Date.parse(startedAt) + 45 * MINUTE_MS),
    kickCount,
    kickOffsetsMs: Array.from({ length: kickCount }, (_, index) => (index + 1) * 2 * MINUTE_MS),
    note: null,
    isAutoFinished: false,
    ...overrides,
  };
}

function createContraction(startedAt: Instant, durationMs = MINUTE_MS): Contraction {
  return { id: startedAt, startedAt, endedAt: createInstant(Date.parse(startedAt) + durationMs) };
}

function renderRecords(records: Partial<Records> = {}, source: Partial<ReportSource> = {}): string {
  return renderReport({
    records: { ...EMPTY_RECORDS, pregnancy: PREGNANCY, ...records },
    now: NOW,
    timeZone: 'UTC',
    locale: 'en-US',
    ...source,
  });
}

function getText(markup: string): string {
  return markup
    .replace(/<style>.*<\/style>|<[^>]*>/gs, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

function findElements(markup: string, tagName: string): string[] {
  return markup.match(new RegExp(`<${tagName}\\b.*?</${tagName}>`, 'gs')) ?? [];
}

function getTableRows(report: string): string[][] {
  return findElements(report, 'tbody').map(row => findElements(row, 'td').map(getText));
}

function countChartElements(report: string, className: string): number {
  const [chart] = findElements(report, 'svg');
  return chart.split(`class="${className}"`).length - 1;
}

function countIntlCalls(records: Partial<Records>): number {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
  renderRecords(records);
  const callCount = formatToParts.mock.calls.length;
  formatToParts.mockRestore();
  return callCount;
}

describe('document', () => {
  const records = {
    kickSessions: [createSession(), createSession({ kickCount: 3, isAutoFinished: true })],
    contractions: [createContraction('2026-08-15T19:50:00Z')],
  };

  test('says that the user recorded it and that it is no assessment', () => {
    expect(getText(renderRecords())).toContain(
      'The user recorded this information in the Tenmoon app. It is not a medical assessment.',
    );
  });

  test('states its creation time in the given zone and locale', () => {
    const report = renderRecords({}, { timeZone: 'America/New_York', locale: 'en-GB' });
    expect(getText(report)).toContain('Created 15 Aug 2026 at 16:00 Time zone: America/New York');
  });

  test('has no script and no external resource', () => {
    expect(renderRecords(records)).not.toMatch(/<script|src=|href=|url\(|@import/);
  });

  test('uses no reassuring word', () => {
    expect(getText(renderRecords(records))).not.toMatch(
      /\b(normal|healthy|good|well|fine|goal)\b/i,
    );
  });

  test.each([
    'No dates recorded',
    'No finished kick sessions were recorded in these 14 days.',
    'No contractions were recorded in these 14 days.',
  ])('with nothing recorded, says "%s"', expectedText => {
    expect(getText(renderRecords(EMPTY_RECORDS))).toContain(expectedText);
  });

  test('with nothing recorded, has no chart and no table', () => {
    expect(renderRecords(EMPTY_RECORDS)).not.toMatch(/<svg|<table/);
  });
});

describe('pregnancy', () => {
  test('shows the current age and the due date', () => {
    expect(getText(renderRecords())).toContain(
      'Gestational age 32w 2d Third trimester Estimated due date Oct 8, 2026',
    );
  });

  test.each<[Partial<DatingInput>, string]>([
    [
      { method: 'lmp', cycleLengthDays: 35 },
      'Last period First day of last period: Jan 1, 2026 Cycle length: 35 days',
    ],
    [
      { method: 'ultrasound', scanWeeks: 10, scanDays: 3 },
      'Ultrasound Scan date: Jan 1, 2026 Age at scan: 10w 3d',
    ],
    [
      { method: 'dueDate', inputDate: '2026-10-08' },
      'Due date Due date you were given: Oct 8, 2026',
    ],
    [{ method: 'conception' }, 'Conception Conception date: Jan 1, 2026'],
    [{ method: 'ivf3' }, 'IVF day 3 Transfer date: Jan 1, 2026'],
    [{ method: 'ivf5' }, 'IVF day 5 Transfer date: Jan 1, 2026'],
  ])('shows the dating method and inputs of %j', (input, expectedText) => {
    const pregnancy = createPregnancy({ ...LMP_INPUT, ...input }, 'pregnancy', NOW);
    expect(getText(renderRecords({ pregnancy }))).toContain(
      `Dating method ${expectedText} Kick sessions`,
    );
  });

  test.each([
    ['2026-11-04', '43w 6d'],
    ['2026-11-05', 'Not shown The dates may need updating.'],
    ['2025-12-31', '0w 0d Check the phone’s date.'],
  ])('on %s, the age reads "%s"', (date, expectedText) => {
    const report = renderRecords({}, { now: `${date}T12:00:00Z` });
    expect(getText(report)).toContain(`Gestational age ${expectedText}`);
  });

  test('shows no age anywhere while tracking is stopped', () => {
    const pregnancy: Pregnancy = { ...PREGNANCY, outcome: { type: 'stopped', recordedAt: NOW } };
    const text = getText(renderRecords({ pregnancy, kickSessions: [createSession()] }));
    expect(text).toContain('Tracking Stopped');
    expect(text).not.toMatch(/\dw \dd|Gestational age/);
  });

  test('after a birth, replaces the current age with the birth date and the age at birth', () => {
    const pregnancy: Pregnancy = {
      ...PREGNANCY,
      outcome: { type: 'birth', birthDate: '2026-10-05', recordedAt: '2026-10-06T12:00:00Z' },
    };
    const text = getText(renderRecords({ pregnancy }, { now: '2026-10-08T12:00:00Z' }));
    expect(text).toContain('Birth date Oct 5, 2026 Gestational age at birth: 39w 4d');
    expect(text).not.toContain('40w 0d');
  });
});

describe('kick sessions', () => {
  test('lists the time to the tenth kick separately from the session length', () => {
    const report = renderRecords({ kickSessions: [createSession({ kickCount: 12 })] });
    expect(getTableRows(report)).toEqual([
      ['Sat, Aug 15', '9:00 AM', '32w 2d', '12', '20 min', '45 min'],
    ]);
  });

  test('lists sessions without an age when no dates are set', () => {
    const report = renderRecords({ pregnancy: null, kickSessions: [createSession()] });
    expect(getTableRows(report)).toEqual([['Sat, Aug 15', '9:00 AM', '10', '20 min', '45 min']]);
  });

  test('marks a session of nine kicks in the table', () => {
    const report = renderRecords({ kickSessions: [createSession({ kickCount: 9 })] });
    expect(getTableRows(report)[0]).toContain('× Not reached');
  });

  test('counts the sessions under ten kicks in the heading', () => {
    const report = renderRecords({
      kickSessions: [createSession(), createSession({ kickCount: 9 })],
    });
    expect(getText(report)).toContain('Aug 2 – Aug 15 · 2 sessions, 1 with fewer than ten kicks');
  });

  test.each([0, 9])('charts a session of %i kicks as a hollow bar with a marker', kickCount => {
    const report = renderRecords({ kickSessions: [createSession(), createSession({ kickCount })] });
    expect(countChartElements(report, 'hollow-bar')).toBe(1);
    expect(countChartElements(report, 'under-ten-marker')).toBe(1);
  });

  test('labels a bar under ten kicks with its count', () => {
    const [chart] = findElements(
      renderRecords({ kickSessions: [createSession({ kickCount: 6 })] }),
      'svg',
    );
    expect(getText(chart)).toContain('6 kicks');
  });

  test('omits bar labels that would overlap', () => {
    const report = renderRecords({ kickSessions: Array(4).fill(createSession()) });
    expect(countChartElements(report, 'bar-label')).toBe(0);
  });

  test('marks a bar that exceeds the axis', () => {
    const session = createSession({ kickCount: 4, endedAt: '2026-08-15T15:00:00Z' });
    expect(countChartElements(renderRecords({ kickSessions: [session] }), 'clipped-marker')).toBe(
      1,
    );
  });

  test.each([1, 60, 400])('has a bar and a row for each of %i sessions', sessionCount => {
    const report = renderRecords({ kickSessions: Array(sessionCount).fill(createSession()) });
    expect(countChartElements(report, 'solid-bar')).toBe(sessionCount);
    expect(getTableRows(report)).toHaveLength(sessionCount);
  });

  test('repeats the table header every seven rows', () => {
    const report = renderRecords({ kickSessions: Array(15).fill(createSession()) });
    expect(findElements(report, 'thead')).toHaveLength(3);
  });

  test('marks an auto-finished session', () => {
    const report = renderRecords({ kickSessions: [createSession({ isAutoFinished: true })] });
    expect(getTableRows(report)[0]).toContain('45 min Auto-finished');
  });

  test('mentions a running session without listing it', () => {
    const report = renderRecords({
      kickSessions: [createKickSession('running', '2026-08-15T19:30:00Z')],
      kicks: [{ id: 'kick', sessionId: 'running', at: NOW }],
    });
    expect(getText(report)).toContain('Aug 15 at 7:30 PM was still running, with 1 kick so far.');
    expect(getTableRows(report)).toEqual([]);
  });

  test('escapes markup in a note', () => {
    const report = renderRecords({ kickSessions: [createSession({ note: '<b>&"' })] });
    expect(findElements(report, 'bdi')).toEqual(['<bdi>&#60;b&#62;&#38;&#34;</bdi>']);
  });

  test('keeps emoji in a note', () => {
    const note = 'Hiccups 👶🏽 👩‍👩‍👧';
    expect(renderRecords({ kickSessions: [createSession({ note })] })).toContain(note);
  });
});

describe('contractions', () => {
  const contractions = [
    createContraction('2026-08-15T19:56:00Z', 70_000),
    createContraction('2026-08-15T19:50:00Z', 40_000),
    createContraction('2026-08-15T15:00:00Z', 20_000),
  ];

  test('lists the length, start-to-start interval and series of each', () => {
    expect(getTableRows(renderRecords({ contractions }))).toEqual([
      ['Sat, Aug 15', '7:56 PM', '1 min 10 s', '6 min', '2'],
      ['Sat, Aug 15', '7:50 PM', '40 s', 'First of series', '2'],
      ['Sat, Aug 15', '3:00 PM', '20 s', 'First of series', '1'],
    ]);
  });

  test.each(['Last hour 2 contractions', 'Average length 55 s', 'Average interval 6 min'])(
    'summarizes only the last hour: %s',
    expectedText => {
      expect(getText(renderRecords({ contractions }))).toContain(expectedText);
    },
  );

  test('says when the last hour has none', () => {
    const report = renderRecords({ contractions }, { now: '2026-08-15T22:00:00Z' });
    expect(getText(report)).toContain('None were recorded in the last hour.');
  });

  test('gives no length for a running contraction', () => {
    const report = renderRecords({
      contractions: [{ id: 'running', startedAt: NOW, endedAt: null }],
    });
    expect(getTableRows(report)[0]).toContain('Still being timed');
  });

  test('keeps the interval of a series that began before the date range', () => {
    const report = renderRecords({
      contractions: [
        createContraction('2026-08-02T00:03:00Z'),
        createContraction('2026-08-01T23:55:00Z'),
      ],
    });
    expect(getTableRows(report)).toEqual([['Sun, Aug 2', '12:03 AM', '1 min', '8 min', '1']]);
  });
});

describe.each([
  ['kickSessions', (startedAt: Instant) => createSession({ startedAt })],
  ['contractions', createContraction],
])('selection of %s', (recordName, createEntry) => {
  // October 25 to November 7 in New York, where daylight saving ends on November 1.
  const source = { now: '2026-11-08T04:59:59.999Z', timeZone: 'America/New_York' };

  test.each([
    ['2026-10-25T03:59:59.999Z', 0],
    ['2026-10-25T04:00:00.000Z', 1],
    ['2026-11-08T04:59:59.999Z', 1],
    ['2026-11-08T05:00:00.000Z', 0],
  ])('covers 14 local calendar days: a start at %s gives %i rows', (startedAt, rowCount) => {
    const report = renderRecords({ [recordName]: [createEntry(startedAt)] }, source);
    expect(getTableRows(report)).toHaveLength(rowCount);
  });

  test('omits the entries of an earlier pregnancy', () => {
    const report = renderRecords({
      pregnancy: { ...PREGNANCY, previousPregnancyEndedAt: '2026-08-10T12:00:00Z' },
      [recordName]: [createEntry('2026-08-11T09:00:00Z'), createEntry('2026-08-10T09:00:00Z')],
    });
    expect(getTableRows(report).map(([date]) => date)).toEqual(['Tue, Aug 11']);
  });

  test('makes no Intl call for entries outside the date range', () => {
    const entries = Array(100).fill(createEntry('2026-07-01T09:00:00Z'));
    expect(countIntlCalls({ [recordName]: entries })).toBe(countIntlCalls({}));
  });
});
