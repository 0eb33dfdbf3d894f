import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { getWeekContent } from 'src/content/weeks';
import { pressSizeCard } from 'test/navigation';
import { renderApp } from 'test/renderApp';
import { renderPregnancy } from 'test/renderPregnancy';
import { LIST_ITEM_SIZE, scrollList } from 'test/scrolling';
import { advanceTime, pressButton, selectTab } from 'test/userActions';

// React Native's Jest preset shares this mock function between all scroll views.
const { scrollTo } = ScrollView.prototype;

const getPageOffset = week => (week - 1) * LIST_ITEM_SIZE.width;
const getScrollView = page => page.findByType(ScrollView).instance;

async function renderWeekDetail(week, settings) {
  await renderPregnancy({ ageDays: week * 7 + 1, settings });
  await pressSizeCard();
  await advanceTime(500);
}

function swipeToWeek(week) {
  return scrollList(screen.getByTestId('week-pager'), { x: getPageOffset(week) });
}

function expectVisibleWeek(week) {
  expect(screen.getByRole('heading', { name: `Week ${week}` })).toBeOnTheScreen();
  expect(screen.getByText(getWeekContent(week).babyText)).toBeOnTheScreen();
}

describe('a Week Detail page', () => {
  it.each([
    ['the date range', 'Apr 30 – May 6'],
    ['the size object', 'Small apple'],
    ['that it is education', /education, not medical advice/],
  ])('shows %s', async (_description, expectedText) => {
    await renderWeekDetail(17);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lists every tip', async () => {
    await renderWeekDetail(17);
    expect(getWeekContent(17).tips.filter(tip => !screen.queryByText(tip))).toEqual([]);
  });

  it.each([
    [4, 'metric', 'Head to bottom: about 0.1 cm', 'Weight: under 1 g'],
    [4, 'imperial', 'Head to bottom: under 0.1 in', 'Weight: under 0.1 oz'],
    [20, 'metric', 'Head to heel: about 26 cm', 'Weight: about 330 g'],
    [40, 'imperial', 'Head to heel: about 20 in', 'Weight: about 8 lb'],
  ])('measures week %i in %s units', async (week, units, expectedLength, expectedWeight) => {
    await renderWeekDetail(week, { units });
    expect(screen.getByLabelText(expectedLength)).toBeOnTheScreen();
    expect(screen.getByLabelText(expectedWeight)).toBeOnTheScreen();
  });

  it('shows no comparison or figure in week 2', async () => {
    await renderWeekDetail(2);
    expect(screen.getByTestId('week-page')).not.toHaveTextContent(/About as|≈|under \d/);
  });
});

describe('swiping', () => {
  it.each([
    [17, 18],
    [17, 16],
    [1, 40],
  ])('moves from week %i to week %i', async (startWeek, endWeek) => {
    await renderWeekDetail(startWeek);
    await swipeToWeek(endWeek);
    expectVisibleWeek(endWeek);
  });

  it.each([
    [1, 0],
    [40, 41],
  ])('stays at week %i on an overscroll towards week %i', async (week, overscrollWeek) => {
    await renderWeekDetail(week);
    await swipeToWeek(overscrollWeek);
    expectVisibleWeek(week);
  });

  it('updates the date range', async () => {
    await renderWeekDetail(17);
    await swipeToWeek(18);
    expect(screen.getByText('May 7 – May 13')).toBeOnTheScreen();
  });

  it('moves the selection in the week strip', async () => {
    await renderWeekDetail(17);
    await swipeToWeek(30);
    expect(screen.getByLabelText('Week 30')).toBeSelected();
  });

  it.each([16, 18])('renders week %i beside week 17, hidden from screen readers', async week => {
    await renderWeekDetail(17);
    const { babyText } = getWeekContent(week);
    expect(screen.getByText(babyText, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByText(babyText)).not.toBeOnTheScreen();
  });

  it('scrolls a recycled page to its top', async () => {
    await renderWeekDetail(17);
    const initialPages = screen.getAllByTestId('week-page', { includeHiddenElements: true });
    const initialScrollViews = new Set(initialPages.map(getScrollView));
    scrollTo.mockClear();
    await swipeToWeek(30);
    const scrollView = getScrollView(screen.getByTestId('week-page'));
    const callIndex = scrollTo.mock.contexts.indexOf(scrollView);
    expect(initialScrollViews.has(scrollView)).toBe(true);
    expect(scrollTo.mock.calls[callIndex]).toEqual([{ y: 0, animated: false }]);
  });
});

describe('the week controls', () => {
  it.each([
    ['Previous week', 16],
    ['Next week', 18],
  ])('"%s" moves from week 17 to week %i', async (name, expectedWeek) => {
    await renderWeekDetail(17);
    await pressButton(name);
    expectVisibleWeek(expectedWeek);
  });

  it.each([
    ['Previous week', 1],
    ['Next week', 40],
  ])('"%s" is disabled at week %i', async (name, week) => {
    await renderWeekDetail(week);
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('the week strip scrolls the pager to the chosen week', async () => {
    await renderWeekDetail(17);
    scrollTo.mockClear();
    await selectTab('Week 19');
    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ x: getPageOffset(19) }));
    expectVisibleWeek(19);
  });

  it('"Back to this week" returns to the current week', async () => {
    await renderWeekDetail(17);
    await swipeToWeek(40);
    await pressButton('Back to this week');
    expectVisibleWeek(17);
  });

  it('"Back to this week" is absent on the current week', async () => {
    await renderWeekDetail(17);
    expect(screen.queryByText('Back to this week')).not.toBeOnTheScreen();
  });
});

describe('Week Detail with no dates', () => {
  it('pages without a date range or a current week', async () => {
    await renderApp({ records: {} });
    await selectTab('Journey');
    await pressButton(/^Week 5,/);
    await swipeToWeek(6);
    expectVisibleWeek(6);
    expect(screen.queryByText(/^(\w+ \d+ – \w+ \d+|(Back to )?this week)$/i)).not.toBeOnTheScreen();
  });
});
