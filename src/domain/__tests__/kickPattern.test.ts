import { hasLowKickCount } from 'src/domain/kickPattern';
import { buildYesterdaySession } from 'test/recordBuilders';

describe('hasLowKickCount', () => {
  it.each([
    [false, 9, 119.99],
    [true, 9, 120],
    [true, 0, 120],
    [false, 10, 120],
    [true, 10, 120.01],
  ])('is %s for %i kicks in %d minutes', (expected, kickCount, durationMinutes) => {
    expect(hasLowKickCount(buildYesterdaySession(kickCount, durationMinutes))).toBe(expected);
  });

  it('is false for ten early kicks in a session that was finished hours later', () => {
    const session = buildYesterdaySession(10, 20, { endedAt: '2026-04-30T23:30:00.000Z' });
    expect(hasLowKickCount(session)).toBe(false);
  });
});
