import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { systemClock } from 'src/services/systemClock';
import { buildLmpInput, buildScanInput, renderSavedDates } from 'test/datingForm';
import { pressSettingsRow } from 'test/navigation';
import { renderPregnancy } from 'test/renderPregnancy';
import { advanceTime, resumeAppAt } from 'test/userActions';

/** Keeps the app in the foreground until now. Only the last minute's timers run. */
async function advanceClockTo(now) {
  jest.setSystemTime(Date.parse(now) - millisecondsInMinute);
  await advanceTime(millisecondsInMinute);
}

describe('time zones', () => {
  it.each([
    ['America/New_York', '2026-05-01T00:30:00-04:00'],
    ['America/Los_Angeles', '2026-05-01T20:00:00-07:00'],
    ['Pacific/Auckland', '2026-05-01T08:00:00+12:00'],
    ['Pacific/Auckland', '2026-05-01T20:00:00+12:00'],
  ])('an LMP of 2026-01-01 is 17w 1d in %s at %s', async (timeZone, now) => {
    await renderSavedDates(buildLmpInput('2026-01-01'), { timeZone, now });
    expect(screen.getByText('17w 1d')).toBeOnTheScreen();
  });

  it('a scan of 10w 3d on 2026-04-01 is 14w 5d in Auckland on 2026-05-01', async () => {
    await renderSavedDates(buildScanInput('2026-04-01', '10 weeks', '3 days'), {
      timeZone: 'Pacific/Auckland',
      now: '2026-05-01T20:00:00+12:00',
    });
    expect(screen.getByText('14w 5d')).toBeOnTheScreen();
  });
});

describe('a day-5 transfer on 2026-02-01, saved in the evening in Los Angeles', () => {
  beforeEach(async () => {
    await renderSavedDates(
      { method: 'IVF day 5', date: '2026-02-01' },
      { timeZone: 'America/Los_Angeles', now: '2026-05-01T20:00:00-07:00' },
    );
  });

  it('is due on 2026-10-20', () => {
    expect(screen.getByText('Oct 20, 2026')).toBeOnTheScreen();
  });

  it('reopens on February 1', async () => {
    await pressSettingsRow('Edit dates');
    expect(screen.getByLabelText('Transfer date')).toHaveDisplayValue('2026-02-01');
  });
});

describe('midnight', () => {
  it.each([
    ['America/New_York', '2026-05-01T23:59:30-04:00'],
    ['Asia/Kathmandu', '2026-05-01T23:59:30+05:45'],
  ])('changes the age at local midnight in %s, and no earlier', async (timeZone, now) => {
    await renderPregnancy({ timeZone, now });
    await advanceTime(29_999);
    expect(screen.getByText('17w 1d')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText('17w 2d')).toBeOnTheScreen();
  });

  it('changes the age once in the 25 hours of 2026-11-01 in New York', async () => {
    await renderPregnancy({ timeZone: 'America/New_York', now: '2026-11-01T00:00:00-04:00' });
    for (const [now, expectedAge] of [
      ['2026-11-01T01:00:00-05:00', '43w 3d'],
      ['2026-11-01T23:00:00-05:00', '43w 3d'],
      ['2026-11-01T23:59:00-05:00', '43w 3d'],
      ['2026-11-02T00:00:00-05:00', '43w 4d'],
      ['2026-11-02T01:00:00-05:00', '43w 4d'],
    ]) {
      await advanceClockTo(now);
      expect(screen.getByText(expectedAge)).toBeOnTheScreen();
    }
  });
});

describe('foreground', () => {
  it('recomputes Home after days in the background', async () => {
    await renderPregnancy();
    await resumeAppAt('2026-05-08T09:00:00Z');
    expect(screen.getByText('18w 1d')).toBeOnTheScreen();
    expect(screen.getByText('153 days to go')).toBeOnTheScreen();
  });

  it('still changes the age at the next midnight', async () => {
    await renderPregnancy();
    await resumeAppAt('2026-05-08T23:59:59Z');
    await advanceTime(1000);
    expect(screen.getByText('18w 2d')).toBeOnTheScreen();
  });
});

describe('travel from Auckland to Los Angeles without a restart', () => {
  it.each([
    ['on foreground', () => resumeAppAt(Date.now())],
    ['within a minute while the app is open', () => advanceTime(millisecondsInMinute)],
  ])('moves the age back a day %s, with the same due date', async (_trigger, triggerRefresh) => {
    await renderPregnancy({ timeZone: 'Pacific/Auckland', now: '2026-05-02T08:00:00+12:00' });
    expect(screen.getByText('17w 2d')).toBeOnTheScreen();
    globalThis.setProcessTimeZone('America/Los_Angeles');
    await triggerRefresh();
    expect(screen.getByText('17w 1d')).toBeOnTheScreen();
    expect(screen.getByText('Oct 8, 2026')).toBeOnTheScreen();
  });
});

describe.each([
  ['en-GB', '8 Oct 2026'],
  ['th-TH-u-ca-buddhist', '8 Oct 2026'],
  ['ja-JP-u-ca-japanese', '2026 Oct 8'],
])('the device locale %s', (locale, expectedDueDate) => {
  const clock = { ...systemClock, getLocale: () => locale };

  it(`shows the same age, due ${expectedDueDate}`, async () => {
    await renderPregnancy({ clock });
    expect(screen.getByText('17w 1d')).toBeOnTheScreen();
    expect(screen.getByText(expectedDueDate)).toBeOnTheScreen();
  });

  it('stores Gregorian dates', async () => {
    const { storage } = await renderSavedDates(buildLmpInput('2026-01-01'), { clock });
    expect(JSON.parse(storage.entries.get('tenmoon.pregnancy')).data).toMatchObject({
      lmpEquivalent: '2026-01-01',
      dueDate: '2026-10-08',
    });
  });
});
