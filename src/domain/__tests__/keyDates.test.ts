import { findNextKeyDate, scheduleKeyDate } from 'src/domain/keyDates';

describe('scheduleKeyDate for a September to January vaccine', () => {
  const vaccine = { startDay: 224, endDay: 258, seasonMonths: [9, 10, 11, 12, 1] };

  it.each([
    ['2026-01-01', { startDate: '2026-09-01', endDate: '2026-09-16', status: 'coming' }],
    ['2026-05-01', { startDate: '2026-12-11', endDate: '2027-01-14' }],
    ['2026-06-01', { startDate: '2027-01-11', endDate: '2027-01-31' }],
    ['2026-08-01', { status: 'outOfSeason' }],
  ])('limits the window for an LMP of %s to %j', (lmpDate, expectedKeyDate) => {
    expect(scheduleKeyDate(vaccine, lmpDate, '2026-08-20')).toMatchObject(expectedKeyDate);
  });
});

describe('findNextKeyDate', () => {
  const keyDates = [
    { title: 'Deadline', startDay: 0, endDay: 20, bound: 'by' },
    { title: 'Out of season', startDay: 5, endDay: 8, seasonMonths: [9] },
    { title: 'Window', startDay: 10, endDay: 30 },
  ];

  it.each([
    ['skips an item that is out of season', '2026-01-01', 'Window'],
    ['includes a window that opens today', '2026-01-11', 'Window'],
    ['orders a deadline by its last day', '2026-01-12', 'Deadline'],
    ['returns undefined when nothing is ahead', '2026-01-22', undefined],
  ])('%s', (_behavior, currentDate, expectedTitle) => {
    const schedule = keyDates.map(keyDate => scheduleKeyDate(keyDate, '2026-01-01', currentDate));
    expect(findNextKeyDate(schedule, currentDate)?.title).toBe(expectedTitle);
  });
});
