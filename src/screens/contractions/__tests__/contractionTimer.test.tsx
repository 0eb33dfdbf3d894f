import { screen } from '@testing-library/react-native';

import { buildContractions } from 'dev/samples/sampleRecords';
import { loadStoredRecords } from 'test/openStore';
import { buildPregnancyAtAge, CONTACT, NOW } from 'test/recordBuilders';
import { renderApp, restartApp } from 'test/renderApp';
import {
  isKeepAwakeActive,
  openContractionTimer,
  openSettings,
  skipTime,
  swipeRow,
} from 'test/timerScreens';
import { advanceTime, pressButton } from 'test/userActions';

const PREGNANCIES = {
  'with no dates': null,
  'at 36w 6d': buildPregnancyAtAge(36, 6),
  'at 37w 0d': buildPregnancyAtAge(37, 0),
};

async function timeContraction(durationMs) {
  await pressButton('Start contraction');
  await skipTime(durationMs);
  await pressButton('Stop contraction');
}

describe('the contraction timer', () => {
  it('opens from Home at 28w 0d', async () => {
    await renderApp({ records: { pregnancy: buildPregnancyAtAge(28, 0) } });
    await pressButton(/^Contraction timer/);
    expect(screen.getByText('Nothing timed yet')).toBeOnTheScreen();
  });

  it('is absent from Home at 27w 6d', async () => {
    await renderApp({ records: { pregnancy: buildPregnancyAtAge(27, 6) } });
    expect(screen.queryByText('Contraction timer')).toBeNull();
  });

  it('lists each length and start-to-start interval', async () => {
    await openContractionTimer();
    await timeContraction(45_000);
    await skipTime(435_000);
    await timeContraction(62_000);
    expect(screen.getByLabelText(/^Today, 12:00/)).toHaveTextContent(
      /45 s long.*First of a series/,
    );
    expect(screen.getByLabelText(/^Today, 12:08/)).toHaveTextContent(/1 min 2 s long.*8 min apart/);
  });

  it('summarizes the last hour without the pause between two series', async () => {
    await openContractionTimer({ contractions: buildContractions(NOW, [2, 10, 45, 55, 120]) });
    expect(screen.getByLabelText('Count: 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average length: 50 seconds')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average apart: 9 minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Timeline of 4 contractions in the last hour')).toBeOnTheScreen();
  });

  it('treats a double tap as one start, with one haptic', async () => {
    const { playHaptic } = await openContractionTimer();
    await pressButton('Start contraction');
    await pressButton('Stop contraction');
    expect(screen.getByText('Timing now')).toBeOnTheScreen();
    expect(playHaptic).toHaveBeenCalledTimes(1);
  });

  it('keeps timing a contraction across a restart', async () => {
    const services = await openContractionTimer();
    await pressButton('Start contraction');
    await restartApp(services, 40_000);
    await pressButton(/^Timing a contraction/);
    await pressButton('Stop contraction');
    expect(screen.getByText('40 s long')).toBeOnTheScreen();
  });

  it('keeps the display awake only while it is open', async () => {
    const services = await openContractionTimer();
    expect(isKeepAwakeActive(services)).toBe(true);
    await pressButton('Back');
    expect(isKeepAwakeActive(services)).toBe(false);
  });
});

describe('removing contractions', () => {
  const contractions = buildContractions(NOW, [5, 7, 15]);

  it.each([
    ['its button', () => pressButton('Remove the contraction at 11:53 AM')],
    ['a swipe', () => swipeRow(/^Today, 11:53/)],
  ])('recomputes the interval after %s removes a mistaken entry', async (_, removeEntry) => {
    const { storage } = await openContractionTimer({ contractions });
    await removeEntry();
    expect(screen.getByLabelText(/^Today, 11:55/)).toHaveTextContent(/10 min apart/);
    expect((await loadStoredRecords(storage)).contractions).toHaveLength(2);
  });

  it('keeps the entry when the confirmation is cancelled', async () => {
    const { dialogs } = await openContractionTimer({ contractions });
    dialogs.confirmAction.mockResolvedValue(false);
    await pressButton('Remove the contraction at 11:53 AM');
    expect(screen.getByLabelText(/^Today, 11:53/)).toBeOnTheScreen();
  });

  it('resets the button and the prompt when a forgotten running entry is removed', async () => {
    await openContractionTimer();
    await pressButton('Start contraction');
    await skipTime(90 * 60_000);
    await pressButton('Remove the contraction at 12:00 PM');
    expect(screen.getByRole('button', { name: 'Start contraction' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('removes all of them and the saved number on Delete all data', async () => {
    const { storage } = await openSettings({ contractions, contact: CONTACT });
    await pressButton(/^Delete all data/);
    expect([...storage.entries.keys()]).toEqual([]);
  });
});

describe('advice on the contraction timer', () => {
  it.each([
    ['with no dates', 'Before 37 weeks and think it may be labor?', /doctor now/],
    ['at 36w 6d', 'Before 37 weeks and think it may be labor?', /doctor now/],
    ['at 37w 0d', 'Think it may be labor?', /^Call your midwife or doctor/],
  ])('says up front, %s, to call for suspected labor', async (age, title, advice) => {
    await openContractionTimer({ pregnancy: PREGNANCIES[age] });
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(advice)).toBeOnTheScreen();
  });

  describe.each([
    ['one contraction', 'at 36w 6d', [1], []],
    ['two contractions', 'at 36w 6d', [1, 21], [/doctor now.*Before 37 weeks/]],
    ['two contractions', 'with no dates', [1, 21], [/doctor now.*Before 37 weeks/]],
    ['eight minutes apart', 'at 37w 0d', [1, 9], []],
    ['seven minutes apart', 'at 37w 0d', [1, 8], [/^Given birth before\? Call now/]],
    ['five minutes apart', 'at 37w 0d', [1, 6], [/doctor now.*5 minutes apart/]],
    ['six in ten minutes', 'at 37w 0d', [1, 3, 5, 7, 9, 11], [/doctor now.*6 or more/]],
  ])('for %s %s', (_, age, minutesAgo, expectedPrompts) => {
    beforeEach(() =>
      openContractionTimer({
        pregnancy: PREGNANCIES[age],
        contractions: buildContractions(NOW, minutesAgo),
      }),
    );

    it(expectedPrompts.length > 0 ? 'prompts a call' : 'has no urgent prompt', () => {
      const alerts = screen.queryAllByRole('alert');
      expect(alerts).toHaveLength(expectedPrompts.length);
      alerts.forEach((alert, index) => expect(alert).toHaveTextContent(expectedPrompts[index]));
    });

    it('lists the signs that always need a call, with no verdict or advice to wait', () => {
      expect(screen.getAllByText(/water breaks|any bleeding|moves less/)).toHaveLength(3);
      expect(screen.queryByText(/\bwait|stay home|(in|not|false|true) labor|5-1-1/i)).toBeNull();
    });
  });

  it('prompts a call as soon as a running contraction passes two minutes', async () => {
    await openContractionTimer({ pregnancy: PREGNANCIES['at 37w 0d'] });
    await pressButton('Start contraction');
    await skipTime(120_000);
    expect(screen.queryByRole('alert')).toBeNull();
    await advanceTime(1000);
    expect(screen.getByRole('alert')).toHaveTextContent(/doctor now.*more than 2 minutes/);
  });
});
