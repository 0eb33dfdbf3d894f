import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS } from 'src/domain/settings';
import { createRecordStorage } from 'src/services/recordStorage';
import { COLORS } from 'src/theme/colors';
import { nativeWidget, readWidget, runSystemUpdate } from 'test/widget/host';
import { createSource, STOPPED_PREGNANCY } from 'test/widget/sources';

/** Leaves the records and the widget as the app does when it is last open. */
async function closeApp(overrides) {
  const source = createSource(overrides);
  const storage = createRecordStorage(AsyncStorage);
  globalThis.setProcessTimeZone(source.timeZone);
  await storage.writeRecord('pregnancy', source.pregnancy);
  await storage.writeRecord('settings', { ...DEFAULT_SETTINGS, theme: source.theme });
  await nativeWidget.update(source);
}

async function readWidgetAt(instant) {
  jest.useFakeTimers({ now: new Date(instant) });
  await runSystemUpdate();
  return readWidget('small');
}

afterEach(() => jest.useRealTimers());

test.each([
  ['UTC', '2026-05-01', '2026-05-02T00:00Z', '17w 2d', 159],
  ['UTC', '2026-05-01', '2026-05-08T12:00Z', '18w 1d', 153],
  // Daylight saving starts on March 8, a 23-hour day.
  ['America/New_York', '2026-03-01', '2026-03-08T23:59-04:00', '9w 3d', 214],
  ['America/New_York', '2026-03-01', '2026-03-09T00:00-04:00', '9w 4d', 213],
  // Daylight saving ends on April 5, a 25-hour day.
  ['Pacific/Auckland', '2026-04-01', '2026-04-05T23:59+12:00', '13w 3d', 186],
  ['Pacific/Auckland', '2026-04-01', '2026-04-06T00:00+12:00', '13w 4d', 185],
  // Daylight saving skips midnight on September 6.
  ['America/Santiago', '2026-09-01', '2026-09-05T23:59-04:00', '35w 2d', 33],
  ['America/Santiago', '2026-09-01', '2026-09-06T01:00-03:00', '35w 3d', 32],
])(
  'in %s, closed since %s, the widget at %s shows %s',
  async (timeZone, currentDate, instant, age, daysToGo) => {
    await closeApp({ timeZone, currentDate });

    const { texts } = await readWidgetAt(instant);

    expect(texts).toEqual(expect.arrayContaining([age, `${daysToGo} days to go`]));
  },
);

test('the age disappears at 44w 0d', async () => {
  await closeApp({ currentDate: '2026-10-01' });

  expect((await readWidgetAt('2026-11-05T00:00Z')).texts).toEqual(['Due date', 'Oct 8, 2026']);
});

test('the chosen theme persists', async () => {
  await closeApp({ theme: 'dark' });

  expect((await readWidgetAt('2026-05-08T12:00Z')).backgroundColor).toBe(COLORS.dark.background);
});

test.each([
  ['deletion', null, 'Set your dates'],
  ['tracking stops', STOPPED_PREGNANCY, 'Tenmoon'],
])('no age returns after %s', async (_, pregnancy, expectedText) => {
  await closeApp({});
  await closeApp({ pregnancy });

  expect((await readWidgetAt('2026-05-08T12:00Z')).texts).toEqual([expectedText]);
});
