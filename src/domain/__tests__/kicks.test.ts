import { kickSessionSchema } from 'src/domain/kicks';
import { buildYesterdaySession } from 'test/recordBuilders';

function isSessionValid(overrides) {
  return kickSessionSchema.safeParse(buildYesterdaySession(2, 10, overrides)).success;
}

describe('kickSessionSchema', () => {
  it.each(['a', '🙂'])('accepts a note of 200 times "%s"', character => {
    expect(isSessionValid({ note: character.repeat(200) })).toBe(true);
  });

  it.each([
    ['a note of 201 code points', { note: 'a'.repeat(201) }],
    ['a count that differs from its kick times', { kickCount: 3 }],
    ['a negative kick time', { kickOffsetsMs: [-1, 1000] }],
    ['no end', { endedAt: null }],
    ['a start that is not an instant', { startedAt: 'yesterday' }],
  ])('rejects a finished session with %s', (_, overrides) => {
    expect(isSessionValid(overrides)).toBe(false);
  });
});
