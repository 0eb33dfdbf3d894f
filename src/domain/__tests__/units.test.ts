import * as fc from 'fast-check';

import { WEEKS } from 'src/content/weeks';
import { formatLength, formatWeight } from 'src/domain/units';

const ZERO_QUANTITY = /(^| )0 /;

describe('formatWeight', () => {
  it.each([
    [0, 'metric', 'under 1 g'],
    [0.9, 'metric', 'under 1 g'],
    [1, 'metric', '≈ 1 g'],
    [43, 'metric', '≈ 43 g'],
    [568, 'metric', '≈ 570 g'],
    [999, 'metric', '≈ 1,000 g'],
    [3619, 'metric', '≈ 3,600 g'],
    [0, 'imperial', 'under 0.1 oz'],
    [2, 'imperial', 'under 0.1 oz'],
    [3, 'imperial', '≈ 0.1 oz'],
    [43, 'imperial', '≈ 1.5 oz'],
    [439, 'imperial', '≈ 15 oz'],
    [450, 'imperial', '≈ 1 lb'],
    [480, 'imperial', '≈ 1 lb 1 oz'],
    [900, 'imperial', '≈ 2 lb'],
  ])('formats %d g in %s units as "%s"', (weightG, units, expectedText) => {
    expect(formatWeight(weightG, units)).toBe(expectedText);
  });

  it.each(['metric', 'imperial'])('never displays a zero or 16 oz in %s units', units => {
    const property = fc.property(fc.integer({ min: 0, max: 5000 }), weightG => {
      expect(formatWeight(weightG, units)).not.toMatch(ZERO_QUANTITY);
      expect(formatWeight(weightG, units)).not.toContain('16 oz');
    });
    fc.assert(property, { seed: 450, numRuns: 1000 });
  });
});

describe('formatLength', () => {
  it.each([
    [0.1, 'metric', '≈ 0.1 cm'],
    [0.3, 'metric', '≈ 0.3 cm'],
    [9.96, 'metric', '≈ 10 cm'],
    [51.2, 'metric', '≈ 51 cm'],
    [0.2, 'imperial', 'under 0.1 in'],
    [0.3, 'imperial', '≈ 0.1 in'],
    [2.54, 'imperial', '≈ 1 in'],
    [51.2, 'imperial', '≈ 20 in'],
  ])('formats %d cm in %s units as "%s"', (lengthCm, units, expectedText) => {
    expect(formatLength(lengthCm, units)).toBe(expectedText);
  });

  it.each(['metric', 'imperial'])('displays no guide week as zero in %s units', units => {
    const lengths = WEEKS.flatMap(({ size }) => (size ? formatLength(size.lengthCm, units) : []));
    expect(lengths).not.toContainEqual(expect.stringMatching(ZERO_QUANTITY));
  });
});
