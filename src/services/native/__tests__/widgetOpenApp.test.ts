import { screen } from '@testing-library/react-native';

import { COLORS } from 'src/theme/colors';
import { renderApp } from 'test/renderApp';
import {
  advanceTime,
  enterText,
  openLink,
  pressButton,
  resumeAppAt,
  selectOption,
} from 'test/userActions';
import { nativeWidget, readWidget } from 'test/widget/host';
import { TRACKED_PREGNANCY } from 'test/widget/sources';

function launchApp(options = {}) {
  return renderApp({ records: { pregnancy: TRACKED_PREGNANCY }, widget: nativeWidget, ...options });
}

async function openSettings(options = {}) {
  await launchApp(options);
  await pressButton('Settings');
}

test('a fresh install shows "Set your dates"', async () => {
  await renderApp({ widget: nativeWidget });

  expect(readWidget('small').texts).toEqual(['Set your dates']);
});

test('launch shows the stored pregnancy', async () => {
  await launchApp();

  expect(readWidget('small').texts).toEqual(['TRIMESTER 2', '17w 1d', '160 days to go']);
});

test('the day advances at local midnight', async () => {
  await launchApp({ now: '2026-05-01T23:59:30-04:00', timeZone: 'America/New_York' });
  expect(readWidget('small').texts).toContain('17w 1d');

  await advanceTime(30_000);

  expect(readWidget('small').texts).toContain('17w 2d');
});

test('foregrounding after three months shows the current age', async () => {
  await launchApp();

  await resumeAppAt('2026-08-15T12:00:00Z');

  expect(readWidget('small').texts).toContain('32w 2d');
});

test('foregrounding after travel shows the day of the new time zone', async () => {
  const now = '2026-05-02T08:00:00+12:00';
  await launchApp({ now, timeZone: 'Pacific/Auckland' });
  expect(readWidget('small').texts).toContain('17w 2d');

  globalThis.setProcessTimeZone('America/Los_Angeles');
  await resumeAppAt(now);

  expect(readWidget('small').texts).toContain('17w 1d');
});

test('editing the dates shows the new age', async () => {
  await openSettings();

  await pressButton(/Edit dates/);
  await enterText('First day of last period', '2026-01-08');
  await pressButton('Save');

  expect(readWidget('small').texts).toEqual(['TRIMESTER 2', '16w 1d', '167 days to go']);
});

test('choosing Dark applies the dark palette on a light system', async () => {
  await openSettings();

  await selectOption('Dark');

  expect(readWidget('small', 'light')).toMatchObject({
    backgroundColor: COLORS.dark.background,
    textColors: [COLORS.dark.primary, COLORS.dark.text, COLORS.dark.secondaryText],
  });
});

test('Delete all data shows "Set your dates"', async () => {
  await openSettings();

  await pressButton(/Delete all data/);

  expect(readWidget('small').texts).toEqual(['Set your dates']);
});

test('Baby is here shows only the birth date', async () => {
  await openSettings({ now: '2026-10-03T12:00:00Z' });

  await pressButton(/Baby is here/);
  await enterText('Birth date', '2026-10-02');
  await pressButton('Save');

  expect(readWidget('medium').texts).toEqual(['Born', 'Oct 2, 2026']);
});

test('Stop tracking shows only the name of the app', async () => {
  await openSettings();

  await pressButton(/Stop tracking/);
  await pressButton('Stop and keep my data');

  expect(readWidget('medium').texts).toEqual(['Tenmoon']);
});

test('a tap opens Home from another screen', async () => {
  await openSettings();

  await openLink(readWidget('small').url);

  expect(screen.getByLabelText('Home')).toBeSelected();
});

test('a tap does not skip the disclaimer', async () => {
  await renderApp({ widget: nativeWidget });

  await openLink(readWidget('small').url);

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});
