import { formatDuration, formatSpokenDuration, formatTimer } from 'src/domain/duration';

describe.each([
  [0, '0:00', '0 s', '0 seconds'],
  [59_999, '0:59', '59 s', '59 seconds'],
  [60_000, '1:00', '1 min', '1 minute'],
  [3_599_000, '59:59', '59 min 59 s', '59 minutes, 59 seconds'],
  [3_600_000, '1:00:00', '1 h', '1 hour'],
  [7_321_000, '2:02:01', '2 h 2 min', '2 hours, 2 minutes, 1 second'],
])('a duration of %i ms', (durationMs, timerText, listText, spokenText) => {
  it(`is "${timerText}" on a timer`, () => {
    expect(formatTimer(durationMs)).toBe(timerText);
  });

  it(`is "${listText}" in a list`, () => {
    expect(formatDuration(durationMs)).toBe(listText);
  });

  it(`is "${spokenText}" to a screen reader`, () => {
    expect(formatSpokenDuration(durationMs)).toBe(spokenText);
  });
});
