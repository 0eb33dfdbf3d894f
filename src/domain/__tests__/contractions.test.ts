import { buildContractions } from 'dev/samples/sampleRecords';
import {
  addIntervals,
  getContractionDurationMs,
  getLastHourContractions,
  summarizeContractions,
} from 'src/domain/contractions';
import { NOW } from 'test/recordBuilders';

function summarizeLastHour(contractions) {
  return summarizeContractions(getLastHourContractions(addIntervals(contractions), NOW));
}

describe('contraction intervals', () => {
  it.each([
    ['run from start to start', [1, 7, 15], [360_000, 480_000, null]],
    ['continue a series after 30 minutes', [1, 31], [1_800_000, null]],
    ['start a new series after 31 minutes', [1, 32, 37], [null, 300_000, null]],
  ])('%s', (_, minutesAgo, expectedIntervalsMs) => {
    const contractions = addIntervals(buildContractions(NOW, minutesAgo));
    expect(contractions.map(({ intervalMs }) => intervalMs)).toEqual(expectedIntervalsMs);
  });
});

describe('the duration of a contraction', () => {
  it('is zero when the clock moved back before it stopped', () => {
    const [contraction] = buildContractions(NOW, [1], -30);
    expect(getContractionDurationMs(contraction, NOW)).toBe(0);
  });
});

describe('the summary of the last hour', () => {
  it('averages durations and intervals', () => {
    const contractions = [
      ...buildContractions(NOW, [2], 70),
      ...buildContractions(NOW, [8, 18], 40),
    ];
    expect(summarizeLastHour(contractions)).toEqual({
      count: 3,
      averageDurationMs: 50_000,
      averageIntervalMs: 480_000,
    });
  });

  it.each([
    [1, 60],
    [0, 61],
  ])('counts %i for a contraction that started %i minutes ago', (expected, minutesAgo) => {
    expect(summarizeLastHour(buildContractions(NOW, [minutesAgo])).count).toBe(expected);
  });

  it('excludes the pause between two series from the average interval', () => {
    const contractions = buildContractions(NOW, [1, 7, 47, 53]);
    expect(summarizeLastHour(contractions).averageIntervalMs).toBe(360_000);
  });

  it('counts a running contraction without averaging its duration', () => {
    const running = { id: 'running', startedAt: NOW, endedAt: null };
    expect(summarizeLastHour([running, ...buildContractions(NOW, [6], 50)])).toMatchObject({
      count: 2,
      averageDurationMs: 50_000,
    });
  });

  it('has no averages when nothing was timed', () => {
    expect(summarizeLastHour([])).toEqual({
      count: 0,
      averageDurationMs: null,
      averageIntervalMs: null,
    });
  });
});
