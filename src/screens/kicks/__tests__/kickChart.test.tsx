import { screen } from '@testing-library/react-native';

import {
  buildFinishedSession,
  buildPregnancy,
  buildSessionHistory,
} from 'dev/samples/sampleRecords';
import { buildYesterdaySession, NOW } from 'test/recordBuilders';
import { renderApp } from 'test/renderApp';
import { openKicks } from 'test/timerScreens';
import { enterText, pressButton, selectTab } from 'test/userActions';

const CHART_TITLE = 'Minutes to 10 kicks';

/** The chart's text alternative, one sentence for each bar. */
function getBarDescriptions() {
  const chart = screen.getByRole('img', { name: /kicks? in/ });
  return chart.props['aria-label'].split(/(?<=\.) /);
}

describe('the chart', () => {
  it('is absent without sessions', async () => {
    await openKicks();
    expect(screen.queryByText(CHART_TITLE)).toBeNull();
  });

  it('gives the minutes to the tenth kick of each session, oldest first', async () => {
    const olderSession = buildFinishedSession('2026-04-29T20:00:00.000Z', 10, 35);
    await openKicks({ kickSessions: [buildYesterdaySession(20, 36), olderSession] });
    expect(screen.getByText(CHART_TITLE)).toBeOnTheScreen();
    expect(getBarDescriptions()).toEqual([
      'Wednesday, April 29: 10 kicks in 35 minutes.',
      'Thursday, April 30: 10 kicks in 18 minutes.',
    ]);
  });

  it('is not distorted by a late Finish', async () => {
    const session = buildYesterdaySession(10, 20, { endedAt: '2026-04-30T23:30:00.000Z' });
    await openKicks({ kickSessions: [session] });
    expect(getBarDescriptions()).toEqual(['Thursday, April 30: 10 kicks in 20 minutes.']);
  });

  it.each([0, 9])('includes a session that ended at %i kicks', async kickCount => {
    await openKicks({ kickSessions: [buildYesterdaySession(kickCount, 45)] });
    expect(getBarDescriptions()).toEqual([
      `Thursday, April 30: ended at ${kickCount} kicks in 45 minutes.`,
    ]);
  });

  it('covers the seven most recent sessions', async () => {
    await openKicks({ kickSessions: buildSessionHistory(NOW, 9, 24) });
    const days = getBarDescriptions().map(text => text.match(/April (\d+)/)[1]);
    expect(days).toEqual(['24', '25', '26', '27', '28', '29', '30']);
  });
});

describe.each([
  ['a birth', { type: 'birth', birthDate: '2026-02-01' }, '2026-03-20'],
  ['tracking stopped, with dates that overlap the session', { type: 'stopped' }, '2026-01-10'],
])('a new pregnancy after %s', (_, outcome, lmpDate) => {
  beforeEach(async () => {
    const pregnancy = buildPregnancy('2025-05-01', {
      outcome: { ...outcome, recordedAt: '2026-02-01T12:00:00.000Z' },
    });
    const kickSessions = [buildFinishedSession('2026-01-20T20:00:00.000Z')];
    await renderApp({ records: { pregnancy, kickSessions } });
    await pressButton('Settings');
    await pressButton(/^Start a new pregnancy/);
    await pressButton('Last period');
    await enterText('First day of last period', lmpDate);
    await pressButton('Save');
    await selectTab('Kicks');
  });

  it('lists the earlier session without a gestational age', () => {
    expect(screen.getByLabelText(/^Tue, Jan 20/)).not.toHaveTextContent(/\dw \dd/);
  });

  it('charts only its own sessions', async () => {
    await pressButton('Start');
    await pressButton('Finish');
    await pressButton('Done');
    expect(getBarDescriptions()).toEqual([expect.stringContaining('Friday, May 1')]);
  });
});
