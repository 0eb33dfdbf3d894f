import { screen } from '@testing-library/react-native';

import { HOME_NOTES } from 'src/content/homeNotes';
import { getWeekContent } from 'src/content/weeks';
import { pressSizeCard } from 'test/navigation';
import { renderApp } from 'test/renderApp';
import { renderPregnancy } from 'test/renderPregnancy';
import { pressButton, resumeAppAt } from 'test/userActions';

const CONTACT_ADVICE = /still pregnant, contact your midwife or doctor today/;

describe('Home', () => {
  it('links to Dating Setup when no dates are set', async () => {
    await renderApp({ records: {} });
    await pressButton('Set your dates');
    expect(screen.getByText('What do you know so far?')).toBeOnTheScreen();
  });

  it.each([
    [0, ['0w 0d', 'First trimester', '280 days to go', '0%']],
    [161, ['23w 0d', 'Second trimester', '119 days to go', '58%']],
    [279, ['39w 6d', 'Third trimester', '1 day to go']],
    [280, ['40w 0d', 'Due today', '100%']],
    [281, ['40w 1d', 'Due date passed · 1 day over', '100%']],
    [307, ['43w 6d', 'Due date passed · 27 days over', '100%']],
  ])('shows day %i as %j', async (ageDays, expectedTexts) => {
    await renderPregnancy({ ageDays });
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('gives a screen reader the age in words', async () => {
    await renderPregnancy({ ageDays: 165 });
    expect(screen.getByLabelText(/^23 weeks, 4 days\..*115 days to go/)).toBeOnTheScreen();
  });

  it('shows one tip of the current week', async () => {
    await renderPregnancy();
    expect(getWeekContent(17).tips.filter(tip => screen.queryByText(tip))).toHaveLength(1);
  });

  it.each([0, 41, 42])('has a text of its own in week %i', async week => {
    await renderPregnancy({ ageDays: week * 7 });
    expect(screen.getByText(HOME_NOTES[week].text)).toBeOnTheScreen();
  });
});

describe('the size card', () => {
  it('shows the comparison with the approximate length and weight', async () => {
    await renderPregnancy({ ageDays: 165 });
    for (const text of ['About as heavy as a', 'Large mango', '≈ 31 cm', '≈ 570 g']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows no comparison or figure in week 3', async () => {
    await renderPregnancy({ ageDays: 27 });
    expect(screen.getByLabelText(/^Week 3\./)).not.toHaveTextContent(/About as|≈|under/);
  });

  it.each([
    [6, 1],
    [120, 17],
    [287, 40],
    [294, 40],
  ])('opens Week Detail on day %i at week %i', async (ageDays, expectedWeek) => {
    await renderPregnancy({ ageDays });
    await pressSizeCard();
    expect(screen.getByRole('heading', { name: `Week ${expectedWeek}` })).toBeOnTheScreen();
  });
});

describe('Home around 42 weeks', () => {
  it('gives no advice to call today at 41w 6d', async () => {
    await renderPregnancy({ ageDays: 293 });
    expect(screen.queryByText(CONTACT_ADVICE)).not.toBeOnTheScreen();
  });

  it.each([294, 295, 424])('says to contact the midwife or doctor on day %i', async ageDays => {
    await renderPregnancy({ ageDays });
    expect(screen.getByText(CONTACT_ADVICE)).toBeOnTheScreen();
  });

  it('does not suggest updating the dates at 42w 0d', async () => {
    await renderPregnancy({ ageDays: 294 });
    expect(screen.queryByText('Update dates')).not.toBeOnTheScreen();
  });

  it('offers to update the dates at 42w 1d', async () => {
    await renderPregnancy({ ageDays: 295 });
    await pressButton('Update dates');
    expect(screen.getByDisplayValue('2026-01-01')).toBeOnTheScreen();
  });

  it.each([308, 424])('shows the due date and no age on day %i', async ageDays => {
    await renderPregnancy({ ageDays });
    expect(screen.getByText('Oct 8, 2026')).toBeOnTheScreen();
    expect(screen.queryByText(/\d+w \dd/)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText(/\d+ weeks, \d day/)).not.toBeOnTheScreen();
  });
});

describe('Home when the clock is before the pregnancy', () => {
  it('shows 0w 0d and asks to check the date', async () => {
    await renderPregnancy({ ageDays: -10 });
    expect(screen.getByText('0w 0d')).toBeOnTheScreen();
    expect(screen.getByText('Check your phone’s date')).toBeOnTheScreen();
  });

  it('shows the true age once the clock is corrected', async () => {
    await renderPregnancy({ ageDays: -10 });
    await resumeAppAt('2026-05-01T12:00:00Z');
    expect(screen.getByText('17w 1d')).toBeOnTheScreen();
  });

  it('does not ask on day 0', async () => {
    await renderPregnancy({ ageDays: 0 });
    expect(screen.queryByText('Check your phone’s date')).not.toBeOnTheScreen();
  });
});
