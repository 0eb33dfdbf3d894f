import type { KickChartBar } from 'src/domain/kickPattern';

import { layOutKickChart, PLOT_AREA } from '../kickChartLayout';

const START_DATE = '2026-08-02';

function createBar(overrides: Partial<KickChartBar> = {}): KickChartBar {
  return {
    sessionId: 'session',
    date: '2026-08-15',
    kickCount: 10,
    hasTenKicks: true,
    minutes: 20,
    ...overrides,
  };
}

test('centers the only session of a day on that day', () => {
  const { bars, days } = layOutKickChart([createBar({ date: '2026-08-05' })], START_DATE);
  expect(bars[0].centerX).toBe(days[3].centerX);
});

test('rounds the axis up to cover the longest bar', () => {
  const { ticks } = layOutKickChart([createBar({ minutes: 41 })], START_DATE);
  expect(ticks.map(tick => tick.minutes)).toEqual([0, 15, 30, 45, 60]);
});

test('makes bar height proportional to minutes', () => {
  const { bars } = layOutKickChart(
    [createBar({ minutes: 10 }), createBar({ minutes: 30 })],
    START_DATE,
  );
  const [shortHeight, longHeight] = bars.map(bar => PLOT_AREA.bottom - bar.top);
  expect(longHeight).toBeCloseTo(3 * shortHeight);
});

test.each([
  [120, false],
  [121, true],
])('a bar of %i minutes ends at the top of the axis with isClipped %s', (minutes, isClipped) => {
  const { bars } = layOutKickChart([createBar({ minutes })], START_DATE);
  expect(bars[0]).toMatchObject({ top: PLOT_AREA.top, isClipped });
});

test.each([1, 5, 300])('keeps %i bars of one day inside the plot without overlap', barCount => {
  const { bars } = layOutKickChart(Array(barCount).fill(createBar()), START_DATE);
  const barEdges = bars.flatMap(bar => [bar.centerX - bar.width / 2, bar.centerX + bar.width / 2]);
  const edges = [PLOT_AREA.left, ...barEdges, PLOT_AREA.right];
  expect(bars).toHaveLength(barCount);
  expect(edges).toEqual([...edges].sort((first, second) => first - second));
});
