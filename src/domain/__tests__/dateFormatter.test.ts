import { getDateFormatter } from 'src/domain/dateFormatter';

describe('getDateFormatter', () => {
  it.each([
    ['en-US', 'Oct 8, 2026'],
    ['en-GB', '8 Oct 2026'],
    ['cs-CZ', '8 Oct 2026'],
    ['th-TH', '8 Oct 2026'],
    ['fa-IR', '8 Oct 2026'],
    ['ar-SA-u-ca-islamic', '8 Oct 2026'],
    ['en-US-u-ca-japanese', 'Oct 8, 2026'],
    ['zh-CN', '2026 Oct 8'],
  ])('formats a Gregorian date with a month name in %s as "%s"', (locale, expectedText) => {
    expect(getDateFormatter(locale, 'UTC').formatDate('2026-10-08')).toBe(expectedText);
  });

  it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('keeps the calendar day in %s', timeZone => {
    globalThis.setProcessTimeZone(timeZone);
    const { formatLongWeekdayDate } = getDateFormatter('en-US', timeZone);
    expect(formatLongWeekdayDate('2026-02-01')).toBe('Sunday, February 1');
  });

  it('orders both ends of a range by the locale', () => {
    const { formatDateRange } = getDateFormatter('en-GB', 'UTC');
    expect(formatDateRange('2026-04-30', '2026-05-06')).toBe('30 Apr – 6 May');
  });

  it('formats an instant in the given time zone', () => {
    const { formatTime } = getDateFormatter('en-GB', 'Europe/London');
    expect(formatTime('2026-05-01T19:12:00Z')).toBe('20:12');
  });
});
