import { addCalendarDays, calendarDateSchema, countDaysBetween } from 'src/domain/calendarDate';

describe.each([
  ['UTC', '2026-12-31', 1, '2027-01-01'],
  ['UTC', '2028-03-01', -1, '2028-02-29'],
  ['America/New_York', '2026-03-08', 1, '2026-03-09'],
  ['America/New_York', '2026-11-01', 1, '2026-11-02'],
  ['Pacific/Auckland', '2026-04-01', 30, '2026-05-01'],
])('in %s, %s plus %i days is %s', (timeZone, startDate, dayCount, endDate) => {
  beforeEach(() => globalThis.setProcessTimeZone(timeZone));

  it('addCalendarDays returns the end date', () => {
    expect(addCalendarDays(startDate, dayCount)).toBe(endDate);
  });

  it('countDaysBetween returns the day count', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

describe('calendarDateSchema', () => {
  it.each(['2026-02-29', '2026-13-01', '2026-1-1', '2026-01-01T00:00:00Z'])('rejects %s', text => {
    expect(calendarDateSchema.safeParse(text).success).toBe(false);
  });
});
