import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildRunningRecords } from 'test/recordBuilders';
import { renderApp, restartApp } from 'test/renderApp';
import { isKeepAwakeActive, openKicks, recordKicks, skipTime } from 'test/timerScreens';
import { advanceTime, pressButton, resumeAppAt, selectTab } from 'test/userActions';

const AUTO_FINISHED_ROW = /3 kicks in 3 minutes\. Finished automatically/;

describe('counting kicks', () => {
  it('saves 4 kicks and the duration after five taps, Undo and Finish', async () => {
    await openKicks();
    await pressButton('Start');
    await recordKicks(5);
    await pressButton('Undo last');
    await skipTime(120_000);
    await pressButton('Finish');
    await pressButton('Done');
    expect(screen.getByText('4 kicks')).toBeOnTheScreen();
    expect(screen.getByText('2 min 5 s')).toBeOnTheScreen();
  });

  it('disables Undo at zero kicks', async () => {
    await openKicks(buildRunningRecords(1));
    await pressButton('Undo last');
    expect(screen.getByLabelText('0 kicks')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo last' })).toBeDisabled();
  });

  it('advances the elapsed time each second', async () => {
    await openKicks(buildRunningRecords(0, 5));
    await advanceTime(1000);
    expect(screen.getByRole('timer')).toHaveTextContent('5:01');
  });

  it('keeps the count and the elapsed time when the app is killed and reopened', async () => {
    const services = await openKicks();
    await pressButton('Start');
    await recordKicks(2);
    await restartApp(services, 25 * 60_000);
    await selectTab('Kicks');
    expect(screen.getByLabelText('2 kicks')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('25:02');
  });

  it('measures 20 minutes from 01:50 BST to 01:10 GMT', async () => {
    await openKicks({}, { now: '2026-10-25T01:50:00+01:00', timeZone: 'Europe/London' });
    await pressButton('Start');
    await resumeAppAt('2026-10-25T01:10:00+00:00');
    await pressButton('Finish');
    expect(screen.getByLabelText('Duration: 20 minutes')).toBeOnTheScreen();
  });
});

describe('feedback for a kick', () => {
  it('plays one haptic for a double tap that counts once', async () => {
    const { playHaptic } = await openKicks(buildRunningRecords(0));
    await pressButton('Kick');
    await pressButton('Kick');
    expect(screen.getByLabelText('1 kick')).toBeOnTheScreen();
    expect(playHaptic).toHaveBeenCalledTimes(1);
  });

  it('counts the kick on a device without haptics', async () => {
    const { playHaptic } = await openKicks(buildRunningRecords(0));
    playHaptic.mockRejectedValue(new Error('Haptics are unavailable.'));
    await pressButton('Kick');
    expect(screen.getByLabelText('1 kick')).toBeOnTheScreen();
  });

  it('announces each count to a screen reader', async () => {
    await openKicks(buildRunningRecords(0));
    const { announceForAccessibilityWithOptions } = AccessibilityInfo;
    announceForAccessibilityWithOptions.mockClear();
    await recordKicks(2);
    await pressButton('Undo last');
    expect(announceForAccessibilityWithOptions.mock.calls.map(([message]) => message)).toEqual([
      '1 kick',
      '2 kicks',
      '1 kick',
    ]);
  });
});

describe('the display', () => {
  it('stays awake from Start', async () => {
    const services = await openKicks();
    expect(isKeepAwakeActive(services)).toBe(false);
    await pressButton('Start');
    expect(isKeepAwakeActive(services)).toBe(true);
  });

  it.each([
    ['after Finish', () => pressButton('Finish')],
    ['on another tab', () => selectTab('Home')],
  ])('may sleep %s', async (_, leaveCounter) => {
    const services = await openKicks(buildRunningRecords(1));
    await leaveCounter();
    expect(isKeepAwakeActive(services)).toBe(false);
  });
});

describe('the running session row on Home', () => {
  it('opens the counter', async () => {
    await renderApp({ records: buildRunningRecords(3) });
    await pressButton('Kick session running, Started at 11:30 AM');
    expect(screen.getByLabelText('3 kicks')).toBeOnTheScreen();
  });

  it('is absent after Finish', async () => {
    await openKicks(buildRunningRecords(3));
    await pressButton('Finish');
    await pressButton('Done');
    await selectTab('Home');
    expect(screen.queryByText('Kick session running')).toBeNull();
  });
});

describe('a session that passes 12 hours', () => {
  it('finishes at its last kick when the app returns to the foreground', async () => {
    await openKicks(buildRunningRecords(3));
    await resumeAppAt('2026-05-02T08:00:00Z');
    await advanceTime(0);
    expect(screen.getByLabelText(AUTO_FINISHED_ROW)).toBeOnTheScreen();
  });

  it('finishes at its last kick while the app is open', async () => {
    await openKicks(buildRunningRecords(3, 12 * 60));
    await advanceTime(60_000);
    expect(screen.getByLabelText(AUTO_FINISHED_ROW)).toBeOnTheScreen();
  });
});
