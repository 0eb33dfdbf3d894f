import * as fc from 'fast-check';

import { getDatingError, getPregnancyDates } from 'src/domain/dating';

const CURRENT_DATE = '2026-05-01';
const RANGE_ERROR = 'These dates give a pregnancy length outside 0–42 weeks.';

function buildInput(method, inputDate, fields) {
  return { method, inputDate, cycleLengthDays: null, scanWeeks: null, scanDays: null, ...fields };
}

/** Independent of the calendar arithmetic under test. Day 0 is 2020-01-01. */
function getDateOfDay(dayIndex) {
  return new Date(Date.UTC(2020, 0, 1 + dayIndex)).toISOString().slice(0, 10);
}

describe('getPregnancyDates', () => {
  it('gives the same dates for one pregnancy by all six methods, in any time zone', () => {
    const pregnancies = fc.record({
      lmpDay: fc.integer({ min: 0, max: 7300 }),
      cycleLengthDays: fc.integer({ min: 21, max: 35 }),
      scanWeeks: fc.integer({ min: 0, max: 42 }),
      scanDays: fc.integer({ min: 0, max: 6 }),
      timeZone: fc.constantFrom('UTC', 'America/New_York', 'America/Santiago', 'Pacific/Auckland'),
    });
    const property = fc.property(pregnancies, pregnancy => {
      const { lmpDay, cycleLengthDays, scanWeeks, scanDays, timeZone } = pregnancy;
      const getDateAtAge = ageDays => getDateOfDay(lmpDay + ageDays);
      globalThis.setProcessTimeZone(timeZone);
      const inputs = [
        buildInput('lmp', getDateAtAge(28 - cycleLengthDays), { cycleLengthDays }),
        buildInput('conception', getDateAtAge(14)),
        buildInput('ivf3', getDateAtAge(17)),
        buildInput('ivf5', getDateAtAge(19)),
        buildInput('ultrasound', getDateAtAge(scanWeeks * 7 + scanDays), { scanWeeks, scanDays }),
        buildInput('dueDate', getDateAtAge(280)),
      ];
      const expectedDates = { lmpEquivalent: getDateAtAge(0), dueDate: getDateAtAge(280) };
      expect(inputs.map(getPregnancyDates)).toEqual(Array(6).fill(expectedDates));
    });
    fc.assert(property, { seed: 20260101, numRuns: 500 });
  });

  it('assumes a 28-day cycle when cycleLengthDays is null', () => {
    expect(getPregnancyDates(buildInput('lmp', '2026-01-01')).dueDate).toBe('2026-10-08');
  });

  it('counts February 29 in a leap year', () => {
    expect(getPregnancyDates(buildInput('lmp', '2028-01-01')).dueDate).toBe('2028-10-07');
  });
});

describe('getDatingError on 2026-05-01', () => {
  it.each([
    ['an LMP today', buildInput('lmp', '2026-05-01')],
    ['an LMP 294 days ago', buildInput('lmp', '2025-07-11')],
    ['a cycle shift to today', buildInput('lmp', '2026-04-24', { cycleLengthDays: 35 })],
    ['a due date 280 days ahead', buildInput('dueDate', '2027-02-05')],
    ['a due date 14 days ago', buildInput('dueDate', '2026-04-17')],
    ['a scan at 42w 0d', buildInput('ultrasound', '2026-05-01', { scanWeeks: 42, scanDays: 0 })],
  ])('accepts %s', (_description, input) => {
    expect(getDatingError(input, CURRENT_DATE)).toBeNull();
  });

  it.each([
    ['an LMP 295 days ago', buildInput('lmp', '2025-07-10')],
    ['a cycle shift to tomorrow', buildInput('lmp', '2026-04-25', { cycleLengthDays: 35 })],
    ['a cycle shift to day 295', buildInput('lmp', '2025-07-11', { cycleLengthDays: 27 })],
    ['a due date 281 days ahead', buildInput('dueDate', '2027-02-06')],
    ['a due date 294 days ahead', buildInput('dueDate', '2027-02-19')],
    ['a due date 295 days ahead', buildInput('dueDate', '2027-02-20')],
    ['a due date 15 days ago', buildInput('dueDate', '2026-04-16')],
  ])('returns the range error for %s', (_description, input) => {
    expect(getDatingError(input, CURRENT_DATE)).toBe(RANGE_ERROR);
  });

  it.each(['lmp', 'conception', 'ivf3', 'ivf5', 'ultrasound'])(
    'reports a future %s date before the range error',
    method => {
      expect(getDatingError(buildInput(method, '2027-05-01'), CURRENT_DATE)).toMatch(/future/);
    },
  );
});
