import { addMinutes, buildContractions } from 'dev/samples/sampleRecords';
import { getContractionAlert } from 'src/domain/contractionAlert';
import { addIntervals } from 'src/domain/contractions';
import { NOW } from 'test/recordBuilders';

const TERM_AGE_DAYS = 37 * 7;
const ONE_SECOND_IN_MINUTES = 1 / 60;
const PRETERM_AGES = [
  ['at 36w 6d', TERM_AGE_DAYS - 1],
  ['with no dates', null],
];

function getAlert(ageDays, minutesAgo, durationSeconds) {
  const contractions = buildContractions(NOW, minutesAgo, durationSeconds);
  return getContractionAlert(addIntervals(contractions), ageDays, NOW);
}

describe('the contraction interval at 37w 0d', () => {
  it.each([
    ['4:59', 'fiveMinutesApart', 5 - ONE_SECOND_IN_MINUTES],
    ['5:00', 'fiveMinutesApart', 5],
    ['5:01', 'sevenMinutesApart', 5 + ONE_SECOND_IN_MINUTES],
    ['7:00', 'sevenMinutesApart', 7],
    ['7:01', null, 7 + ONE_SECOND_IN_MINUTES],
  ])('of %s from start to start gives %s', (_, expected, intervalMinutes) => {
    expect(getAlert(TERM_AGE_DAYS, [1, 1 + intervalMinutes])).toBe(expected);
  });

  it('keeps the five-minute alert after one longer interval', () => {
    expect(getAlert(TERM_AGE_DAYS, [1, 13, 18, 23])).toBe('fiveMinutesApart');
  });

  it('gives no alert for a series that ended over an hour ago', () => {
    expect(getAlert(TERM_AGE_DAYS, [62, 66, 70])).toBeNull();
  });
});

describe.each(PRETERM_AGES)('repeated contractions %s', (_, ageDays) => {
  it.each([4, 6, 20, 45, 180])('give the preterm alert at %i minutes apart', intervalMinutes => {
    expect(getAlert(ageDays, [1, 1 + intervalMinutes])).toBe('repeatedBeforeTerm');
  });

  it.each([
    ['repeatedBeforeTerm', 12 * 60],
    [null, 12 * 60 + 1],
  ])('give %s when the previous one started %i minutes ago', (expected, minutesAgo) => {
    expect(getAlert(ageDays, [1, minutesAgo])).toBe(expected);
  });
});

describe.each([...PRETERM_AGES, ['at 37w 0d', TERM_AGE_DAYS]])('the alert %s', (_, ageDays) => {
  it('is absent with nothing timed', () => {
    expect(getAlert(ageDays, [])).toBeNull();
  });

  it.each([
    [null, 120],
    ['overTwoMinutes', 121],
  ])('is %s for one contraction of %i seconds', (expected, durationSeconds) => {
    expect(getAlert(ageDays, [5], durationSeconds)).toBe(expected);
  });

  it('reports a contraction over two minutes while it is still running', () => {
    const contractions = [{ id: 'running', startedAt: addMinutes(NOW, -2.1), endedAt: null }];
    expect(getContractionAlert(addIntervals(contractions), ageDays, NOW)).toBe('overTwoMinutes');
  });

  it('reports six contractions that start within exactly ten minutes', () => {
    expect(getAlert(ageDays, [1, 3, 5, 7, 9, 11])).toBe('sixInTenMinutes');
  });

  it.each([
    ['five in ten minutes', [1, 3, 5, 7, 9]],
    ['six in ten minutes and a second', [1, 3, 5, 7, 9, 11 + ONE_SECOND_IN_MINUTES]],
  ])('does not report %s as six in ten minutes', (__, minutesAgo) => {
    expect(getAlert(ageDays, minutesAgo)).toMatch(/^(fiveMinutesApart|repeatedBeforeTerm)$/);
  });
});
