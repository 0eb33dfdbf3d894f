import { addCalendarDays } from 'src/domain/calendarDate';
import { getPregnancyProgress, getWeekDateRange } from 'src/domain/progress';

describe('getPregnancyProgress', () => {
  it.each([
    [-30, { age: { weeks: 0, days: 0 }, percent: 0, trimester: 1 }],
    [-1, { age: { weeks: 0, days: 0 }, percent: 0 }],
    [6, { age: { weeks: 0, days: 6 }, guideWeek: 1 }],
    [13, { guideWeek: 1 }],
    [14, { guideWeek: 2 }],
    [97, { trimester: 1 }],
    [98, { trimester: 2 }],
    [161, { percent: 58 }],
    [165, { age: { weeks: 23, days: 4 }, daysToGo: 115 }],
    [195, { trimester: 2 }],
    [196, { trimester: 3 }],
    [294, { age: { weeks: 42, days: 0 }, guideWeek: 40, percent: 100, daysToGo: -14 }],
    [307, { age: { weeks: 43, days: 6 } }],
    [308, { age: null, guideWeek: null }],
  ])('on day %i returns %j', (ageDays, expectedProgress) => {
    const date = addCalendarDays('2026-01-01', ageDays);
    expect(getPregnancyProgress('2026-10-08', date)).toMatchObject(expectedProgress);
  });
});

describe('getWeekDateRange for an LMP of 2026-01-01', () => {
  it.each([
    [1, ['2026-01-08', '2026-01-14']],
    [17, ['2026-04-30', '2026-05-06']],
    [40, ['2026-10-08', '2026-10-14']],
  ])('returns week %i as %j', (week, expectedRange) => {
    expect(getWeekDateRange('2026-01-01', week)).toEqual(expectedRange);
  });
});
