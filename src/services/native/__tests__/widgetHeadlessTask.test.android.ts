import AsyncStorage from '@react-native-async-storage/async-storage';

import { createRecordStorage, getStorageKey } from 'src/services/recordStorage';
import { readWidget, runHeadlessTask } from 'test/widget/host.android';
import { TRACKED_PREGNANCY } from 'test/widget/sources';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-05-01T12:00Z') });
  await createRecordStorage(AsyncStorage).writeRecord('pregnancy', TRACKED_PREGNANCY);
});

afterEach(() => jest.useRealTimers());

test('draws a new widget from storage', async () => {
  await runHeadlessTask('small', { widgetAction: 'WIDGET_ADDED' });

  expect(readWidget('small').texts).toContain('17w 1d');
});

test('draws the medium layout when a small widget is widened', async () => {
  await runHeadlessTask('small', { widgetAction: 'WIDGET_RESIZED', width: 276 });

  expect(readWidget('small').texts).toContain('43%');
});

test('treats a corrupt pregnancy as absent', async () => {
  await AsyncStorage.setItem(getStorageKey('pregnancy'), '{"version":1,"da');

  await runHeadlessTask('small', { widgetAction: 'WIDGET_UPDATE' });

  expect(readWidget('small').texts).toEqual(['Set your dates']);
});

test('writes nothing to storage', async () => {
  jest.mocked(AsyncStorage.setItem).mockClear();

  await runHeadlessTask('small', { widgetAction: 'WIDGET_UPDATE' });

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

describe('when a read rejects', () => {
  const readError = new Error('database is locked');

  beforeEach(async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(readError);
    jest.mocked(console.warn).mockImplementationOnce(() => {});
    await runHeadlessTask('small', { widgetAction: 'WIDGET_UPDATE' });
  });

  test('asks to open the app, not to set dates', () => {
    expect(readWidget('small').texts).toEqual(['Open Tenmoon']);
  });

  test('logs the error', () => {
    expect(console.warn).toHaveBeenLastCalledWith(readError);
  });

  test('shows the age again at the next update', async () => {
    await runHeadlessTask('small', { widgetAction: 'WIDGET_UPDATE' });

    expect(readWidget('small').texts).toContain('17w 1d');
  });
});
