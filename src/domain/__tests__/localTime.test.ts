import { getLocalDate, getLocalHour, getStartOfLocalDay } from 'src/domain/localTime';

describe('getLocalDate', () => {
  it.each([
    ['Pacific/Pago_Pago', '2026-04-30'],
    ['Europe/London', '2026-05-01'],
    ['Pacific/Kiritimati', '2026-05-02'],
  ])('converts 2026-05-01 10:30 UTC in %s to %s', (timeZone, expectedDate) => {
    expect(getLocalDate('2026-05-01T10:30:00Z', timeZone)).toBe(expectedDate);
  });
});

describe('getLocalHour', () => {
  it('returns 0, not 24, in the first hour of the day', () => {
    expect(getLocalHour('2026-05-01T04:30:00Z', 'America/New_York')).toBe(0);
  });
});

describe('getStartOfLocalDay', () => {
  it.each([
    ['a 45-minute offset', 'Asia/Kathmandu', '2026-05-01', '2026-04-30T18:15:00.000Z'],
    ['a 25-hour day', 'America/New_York', '2026-11-01', '2026-11-01T04:00:00.000Z'],
    ['the day after a 25-hour day', 'America/New_York', '2026-11-02', '2026-11-02T05:00:00.000Z'],
    ['a skipped midnight', 'America/Santiago', '2026-09-06', '2026-09-06T04:00:00.000Z'],
    ['a repeated midnight', 'America/Havana', '2026-11-01', '2026-11-01T04:00:00.000Z'],
  ])('handles %s in %s', (_description, timeZone, date, expectedInstant) => {
    expect(getStartOfLocalDay(date, timeZone)).toBe(expectedInstant);
  });
});
