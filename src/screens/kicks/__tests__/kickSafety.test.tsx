import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildPregnancyAtAge,
  buildRunningRecords,
  buildYesterdaySession,
  STOPPED_OUTCOME,
} from 'test/recordBuilders';
import { openKicks, openSummary, skipTime } from 'test/timerScreens';
import { advanceTime, pressButton } from 'test/userActions';

const MOVEMENT_ADVICE = /Moving less, or differently\?|movements slow or change/;
const LOW_COUNT_PROMPT = /Call your midwife or doctor now.*fewer than 10 movements in 2 hours/;
const UNDER_TEN_ADVICE = /call if you feel fewer than 10 in 2 hours/;
const EARLY_COUNTING_TITLE = 'Counting usually starts at 28 weeks';
const REASSURANCE = /normal|healthy|goal|great|well done|good|congrat|success|✓|✅/i;

describe('every state of the kick counter', () => {
  const stoppedPregnancy = buildPregnancyAtAge(30, 0, { outcome: STOPPED_OUTCOME });

  it.each([
    ['idle with no sessions', openKicks, {}],
    ['idle with a ten-kick session', openKicks, { kickSessions: [buildYesterdaySession()] }],
    ['idle with tracking stopped', openKicks, { pregnancy: stoppedPregnancy }],
    ['running with no kicks', openKicks, buildRunningRecords(0)],
    ['running with ten kicks', openKicks, buildRunningRecords(10)],
    ['running for over two hours', openKicks, buildRunningRecords(3, 130)],
    ['finished with three kicks', openSummary, buildRunningRecords(3)],
    ['finished with ten kicks', openSummary, buildRunningRecords(10)],
  ])(
    'advises a call for changed movements, without reassurance: %s',
    async (_, openScreen, records) => {
      await openScreen(records);
      expect(screen.getByText(MOVEMENT_ADVICE)).toBeOnTheScreen();
      expect(screen.getByText(/Call your midwife or doctor (now|at once)/)).toBeOnTheScreen();
      expect(screen.queryByText(REASSURANCE)).toBeNull();
    },
  );
});

describe.each([
  ['at 28w 0d', buildPregnancyAtAge(28, 0)],
  ['with no dates', null],
])('nine kicks %s', (_, pregnancy) => {
  it('prompt a call at two hours and not a second earlier', async () => {
    await openKicks({ pregnancy, ...buildRunningRecords(9, 119) });
    await skipTime(59_000);
    expect(screen.queryByRole('alert')).toBeNull();
    await advanceTime(1000);
    expect(screen.getByRole('alert')).toHaveTextContent(LOW_COUNT_PROMPT);
  });

  it('prompt a call on the summary of a two-hour session', async () => {
    await openSummary({ pregnancy, ...buildRunningRecords(9, 120) });
    expect(screen.getByRole('alert')).toHaveTextContent(LOW_COUNT_PROMPT);
  });
});

describe('the two-hour prompt', () => {
  it.each([
    ['ten kicks at 28w 0d', 10, buildPregnancyAtAge(28, 0)],
    ['nine kicks at 27w 6d', 9, buildPregnancyAtAge(27, 6)],
  ])('is absent from the counter and the summary for %s', async (_, kickCount, pregnancy) => {
    await openKicks({ pregnancy, ...buildRunningRecords(kickCount, 150) });
    expect(screen.queryByRole('alert')).toBeNull();
    await pressButton('Finish');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['stays after a late tenth kick', 9, 'Kick'],
    ['appears when the tenth kick is undone', 10, 'Undo last'],
  ])('%s', async (_, kickCount, buttonName) => {
    await openKicks(buildRunningRecords(kickCount, 130));
    await pressButton(buttonName);
    expect(screen.getByRole('alert')).toHaveTextContent(LOW_COUNT_PROMPT);
  });

  it('is announced to a screen reader', async () => {
    await openKicks(buildRunningRecords(9, 119));
    await skipTime(60_000);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      expect.stringMatching(LOW_COUNT_PROMPT),
      { queue: true },
    );
  });
});

describe('a summary under ten kicks', () => {
  it.each([
    [9, 30],
    [0, 30],
    [9, 22],
  ])('repeats when to call for %i kicks at %i weeks', async (kickCount, weeks) => {
    const pregnancy = buildPregnancyAtAge(weeks, 0);
    await openSummary({ pregnancy, ...buildRunningRecords(kickCount) });
    expect(screen.getByText(UNDER_TEN_ADVICE)).toBeOnTheScreen();
  });

  it('does not apply to exactly ten kicks', async () => {
    await openSummary(buildRunningRecords(10));
    expect(screen.queryByText(UNDER_TEN_ADVICE)).toBeNull();
  });
});

describe('the advice for before 28 weeks', () => {
  it.each([
    ['idle', openKicks, {}],
    ['running', openKicks, buildRunningRecords(1)],
    ['finished', openSummary, buildRunningRecords(1)],
  ])('is shown at 27w 6d when %s', async (_, openScreen, records) => {
    await openScreen({ ...records, pregnancy: buildPregnancyAtAge(27, 6) });
    expect(screen.getByText(EARLY_COUNTING_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/Call .* if you have felt none by 24 weeks/)).toBeOnTheScreen();
  });

  it('is absent at 28w 0d', async () => {
    await openKicks({ pregnancy: buildPregnancyAtAge(28, 0) });
    expect(screen.queryByText(EARLY_COUNTING_TITLE)).toBeNull();
  });
});

describe('a past session under ten kicks', () => {
  it('prompts a call when it was left running until it finished by itself', async () => {
    await openKicks({
      kickSessions: [buildYesterdaySession(3, 20, { isAutoFinished: true })],
    });
    await pressButton(/^Yesterday/);
    expect(screen.getByRole('alert')).toHaveTextContent(/call your midwife or doctor now/);
  });

  it('shows no urgent prompt after its pregnancy has ended', async () => {
    await openKicks({
      pregnancy: buildPregnancyAtAge(30, 0, { outcome: STOPPED_OUTCOME }),
      kickSessions: [buildYesterdaySession(3, 130)],
    });
    await pressButton(/^Yesterday/);
    expect(screen.getByText('If you are pregnant')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
