import { screen } from '@testing-library/react-native';

import { selectPickerItem } from 'test/datingForm';
import { renderPregnancy } from 'test/renderPregnancy';
import { enterText, pressButton, selectOption } from 'test/userActions';

describe('Look up a date for an LMP of 2026-01-01', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderPregnancy());
    await pressButton('Look up a date');
  });

  it.each([
    ['2026-01-01', '0w 0d'],
    ['2026-08-15', '32w 2d'],
    ['2026-10-08', '40w 0d'],
    ['2026-10-22', '42w 0d'],
  ])('shows %s as %s', async (date, expectedAge) => {
    await enterText('Day to look up', date);
    expect(screen.getByText(expectedAge)).toBeOnTheScreen();
  });

  it.each([
    ['2025-12-31', /before this pregnancy began/],
    ['2027-01-15', /99 days after your due date/],
  ])('answers %s in words, with no age', async (date, expectedAnswer) => {
    await enterText('Day to look up', date);
    expect(screen.getByText(expectedAnswer)).toBeOnTheScreen();
    expect(screen.queryByText(/\d+w \dd/)).not.toBeOnTheScreen();
  });

  it.each([
    ['Week 0', 'Jan 1, 2026'],
    ['Week 28', 'Jul 16, 2026'],
    ['Week 42', 'Oct 22, 2026'],
  ])('shows that %s starts on %s', async (week, expectedDate) => {
    await selectOption('By week');
    await selectPickerItem('Week to look up', week);
    expect(screen.getByLabelText(`${week} starts on: ${expectedDate}`)).toBeOnTheScreen();
  });

  it('starts the week lookup at the current week', async () => {
    await selectOption('By week');
    expect(screen.getByLabelText('Week 17 starts on: Apr 30, 2026')).toBeOnTheScreen();
  });

  it('changes nothing stored', async () => {
    const initialEntries = new Map(storage.entries);
    await enterText('Day to look up', '2026-08-15');
    await selectOption('By week');
    await selectPickerItem('Week to look up', 'Week 28');
    await pressButton('Back');
    expect(storage.entries).toEqual(initialEntries);
  });
});
