import { formatCountdown, formatOrdinal, formatSpokenAge } from 'src/domain/progressText';

describe('formatCountdown', () => {
  it.each([
    [2, '2 days to go'],
    [1, '1 day to go'],
    [0, 'Due today'],
    [-1, 'Due date passed · 1 day over'],
    [-2, 'Due date passed · 2 days over'],
  ])('formats %i as "%s"', (daysToGo, expectedText) => {
    expect(formatCountdown(daysToGo)).toBe(expectedText);
  });
});

describe('formatSpokenAge', () => {
  it('uses the singular for one week and one day', () => {
    expect(formatSpokenAge({ weeks: 1, days: 1 })).toBe('1 week, 1 day');
  });
});

describe('formatOrdinal', () => {
  it.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '13th', '20th', '21st', '42nd', '43rd'])(
    'returns %s',
    expectedText => {
      expect(formatOrdinal(parseInt(expectedText, 10))).toBe(expectedText);
    },
  );
});
