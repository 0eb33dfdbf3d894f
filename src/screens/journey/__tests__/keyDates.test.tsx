import { screen } from '@testing-library/react-native';

import { buildPregnancy } from 'dev/samples/sampleRecords';
import { systemClock } from 'src/services/systemClock';
import { openKeyDates } from 'test/navigation';
import { renderApp, restartApp } from 'test/renderApp';
import { renderPregnancy } from 'test/renderPregnancy';
import { pressButton, selectOption, selectTab } from 'test/userActions';

const MISSED_ADVICE = /If you missed this, ask/;

const getKeyDate = title => screen.getByLabelText(new RegExp(`^${title},`));
const getComingUpTile = () => screen.getByLabelText(/^Coming up/);

async function renderKeyDates(options) {
  const services = await renderPregnancy(options);
  await openKeyDates();
  return services;
}

describe('Key dates for an LMP of 2026-01-01', () => {
  it.each([
    [
      'Typical US',
      {
        'First visit': 'By Mar 12',
        'Dating scan': 'By Apr 8',
        'Nuchal screening': 'Mar 12 – Apr 8',
        'Cell-free DNA test': 'From Mar 12',
        'Second trimester': 'Apr 9',
        'Quad blood test': 'Apr 16 – Jun 10',
        'Anatomy scan': 'May 7 – Jun 10',
        'Glucose test': 'Jun 18 – Jul 22',
        'Whooping cough vaccine': 'Jul 9 – Sep 16',
        'Third trimester': 'Jul 16',
        'Anti-D injection': 'Jul 16 – Jul 22',
        'RSV vaccine': 'Sep 1 – Sep 16',
        'Last flights': 'By Sep 10',
        'Group B strep test': 'Sep 10 – Sep 23',
        'Early term': 'Sep 17',
        'Full term': 'Oct 1',
        'Due date': 'Oct 8',
      },
    ],
    [
      'Typical UK',
      {
        'First visit': 'Feb 26 – Apr 1',
        'Dating scan': 'Mar 5 – Apr 15',
        'Nuchal screening': 'Mar 21 – Apr 10',
        'Quad blood test': 'Apr 11 – May 20',
        'Whooping cough vaccine': 'Apr 23 – Aug 12',
        'Anatomy scan': 'May 7 – May 27',
        'Anti-D injection': 'Jul 16 – Aug 5',
        'RSV vaccine': 'From Jul 16',
        'Last flights': 'By Sep 16',
        'Group B strep test': 'Sep 3 – Sep 23',
        'Full term': 'Sep 17 – Oct 22',
      },
    ],
  ])('lists the calendar dates of the schedule "%s"', async (schedule, expectedWindows) => {
    await renderKeyDates();
    await selectOption(schedule);
    for (const [title, expectedWindow] of Object.entries(expectedWindows)) {
      expect(getKeyDate(title)).toHaveAccessibleName(new RegExp(`, ${expectedWindow},`));
    }
  });

  it.each([
    [167, /Coming/],
    [168, /Open now/],
    [202, /Open now/],
    [203, /Past/],
  ])('shows the glucose test on day %i as %s', async (ageDays, expectedStatus) => {
    await renderKeyDates({ ageDays });
    expect(getKeyDate('Glucose test')).toHaveTextContent(expectedStatus);
  });

  it.each(['Glucose test', 'Whooping cough vaccine'])(
    'says to ask about a past %s',
    async title => {
      await renderKeyDates({ ageDays: 260 });
      expect(getKeyDate(title)).toHaveTextContent(MISSED_ADVICE);
    },
  );

  it.each([
    ['a past milestone', 'Third trimester'],
    ['an open test', 'Group B strep test'],
  ])('does not call %s missed', async (_description, title) => {
    await renderKeyDates({ ageDays: 260 });
    expect(getKeyDate(title)).not.toHaveTextContent(MISSED_ADVICE);
  });
});

describe('Key dates', () => {
  it('marks the US RSV vaccine as out of season for a birth in July', async () => {
    await renderKeyDates({ records: { pregnancy: buildPregnancy('2025-10-15') } });
    expect(getKeyDate('RSV vaccine')).toHaveTextContent(/Out of season/);
  });

  it('keeps the chosen schedule across a restart', async () => {
    const services = await renderKeyDates();
    await selectOption('Typical UK');
    await restartApp(services);
    await openKeyDates();
    expect(screen.getByRole('radio', { name: 'Typical UK' })).toBeChecked();
  });

  it.each([
    ['en-US', 'Typical US'],
    ['en-GB', 'Typical UK'],
  ])('defaults in %s to "%s"', async (locale, name) => {
    await renderKeyDates({ clock: { ...systemClock, getLocale: () => locale } });
    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('asks for dates when none are set', async () => {
    await renderApp({ records: {} });
    await openKeyDates();
    expect(screen.getByRole('button', { name: 'Set your dates' })).toBeOnTheScreen();
  });
});

describe('the Coming up tile on Home', () => {
  it.each([
    [120, 'us', /Anatomy scan, May 7 – Jun 10/],
    [165, 'us', /Glucose test, Jun 18 – Jul 22/],
    [110, 'uk', /Whooping cough vaccine, Apr 23/],
    [274, 'us', /Due date, Oct 8/],
  ])('on day %i of the %s schedule shows %s', async (ageDays, careSchedule, expectedName) => {
    await renderPregnancy({ ageDays, settings: { careSchedule } });
    expect(getComingUpTile()).toHaveAccessibleName(expectedName);
  });

  it('is absent after the due date', async () => {
    await renderPregnancy({ ageDays: 281 });
    expect(screen.queryByText('Coming up')).not.toBeOnTheScreen();
  });

  it('opens Key dates, also when Journey was last on Weeks', async () => {
    await renderPregnancy();
    await pressButton('Coming up');
    await selectOption('Weeks');
    await selectTab('Home');
    await pressButton('Coming up');
    expect(screen.getByRole('radio', { name: 'Key dates' })).toBeChecked();
  });
});
