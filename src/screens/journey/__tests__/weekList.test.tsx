import { screen, within } from '@testing-library/react-native';

import { getWeekContent, WEEKS } from 'src/content/weeks';
import { COLORS } from 'src/theme/colors';
import { renderApp } from 'test/renderApp';
import { renderPregnancy } from 'test/renderPregnancy';
import { LIST_ITEM_SIZE, scrollList } from 'test/scrolling';
import { pressButton, resumeAppAt, selectTab } from 'test/userActions';

const createRowPattern = week => new RegExp(`^Week ${week}\\b`);
const getRow = week => screen.getByLabelText(createRowPattern(week));

async function scrollToWeek(week) {
  // The scroll event bubbles from any row to the list.
  const [row] = screen.getAllByLabelText(/^Week \d+/);
  await scrollList(row, { y: (week - 1) * LIST_ITEM_SIZE.height });
}

describe('Journey at 17w 1d', () => {
  beforeEach(async () => {
    await renderPregnancy();
    await selectTab('Journey');
  });

  it('marks week 17 alone as this week', () => {
    expect(screen.getByText(/This week/)).toHaveTextContent(/^Week 17\b/);
  });

  it('shows the size object and the summary in a row', () => {
    const row = within(getRow(17));
    expect(row.getByText('Small apple')).toBeOnTheScreen();
    expect(row.getByText(getWeekContent(17).summary)).toBeOnTheScreen();
  });

  it.each([
    [16, 'secondaryText'],
    [18, 'text'],
  ])('draws the object of week %i in the %s color', (week, colorToken) => {
    expect(screen.getByText(getWeekContent(week).sizeObject)).toHaveStyle({
      color: COLORS.light[colorToken],
    });
  });

  it('scrolls to the new current week when the app resumes 20 weeks later', async () => {
    await resumeAppAt('2026-09-18T12:00:00Z');
    expect(getRow(37)).toHaveTextContent(/This week/);
  });
});

describe('Journey at other ages', () => {
  it('opens scrolled to a late current week', async () => {
    await renderPregnancy({ ageDays: 252 });
    await selectTab('Journey');
    expect(getRow(36)).toBeOnTheScreen();
    expect(screen.queryByLabelText(createRowPattern(1))).not.toBeOnTheScreen();
  });

  it.each([
    [3, 1],
    [290, 40],
  ])('opens on day %i at week %i without calling it this week', async (ageDays, week) => {
    await renderPregnancy({ ageDays });
    await selectTab('Journey');
    expect(getRow(week)).not.toHaveTextContent(/This week/);
  });
});

describe('Journey with no dates', () => {
  beforeEach(async () => {
    await renderApp({ records: {} });
    await selectTab('Journey');
  });

  it('starts at week 1 with no current week', () => {
    expect(getRow(1)).toBeOnTheScreen();
    expect(screen.queryByText(/This week/)).not.toBeOnTheScreen();
  });

  it.each([
    ['First trimester', 1],
    ['Second trimester', 14],
    ['Third trimester', 28],
  ])('puts the heading "%s" directly above week %i', async (heading, week) => {
    await scrollToWeek(week);
    const texts = screen.getAllByText(/^(\w+ trimester|Week \d+)$/);
    const headingIndex = texts.indexOf(screen.getByRole('heading', { name: heading }));
    expect(texts[headingIndex + 1]).toHaveTextContent(`Week ${week}`);
  });

  it.each(WEEKS)('opens week $week from its row', async ({ week, babyText }) => {
    await scrollToWeek(week);
    await pressButton(createRowPattern(week));
    expect(screen.getByRole('heading', { name: `Week ${week}` })).toBeOnTheScreen();
    expect(screen.getByText(babyText)).toBeOnTheScreen();
  });
});
