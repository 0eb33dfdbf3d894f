import { expect, test } from '@playwright/test';

import { WEEKS } from 'src/content/weeks';

import { enterText, openPreview, pressButton, selectTab } from './support/preview';
import { swipeLeft, swipeRight } from './support/touch';

async function openJourney(page, sample) {
  await openPreview(page, sample);
  await selectTab(page, 'Journey');
}

async function openFirstWeek(page) {
  await openJourney(page, 'no-dates');
  await pressButton(page, 'Week 1,');
  await expectWeek(page, 1);
}

async function expectWeek(page, week) {
  const weekPage = page.getByTestId('week-page').filter({ hasText: WEEKS[week - 1].babyText });
  await expect(page.getByRole('heading', { name: `Week ${week}`, exact: true })).toBeVisible();
  await expect(weekPage).toBeInViewport({ ratio: 0.995 });
  await expect(weekPage.locator('img')).toBeInViewport({ ratio: 1 });
}

test('a swipe right at week 1 stays at week 1', async ({ page }) => {
  await openFirstWeek(page);
  await swipeRight(page);
  await expectWeek(page, 1);
});

test('each swipe left advances one week, onto a page that is already rendered', async ({
  page,
}) => {
  test.slow();
  await openFirstWeek(page);
  for (const { week, babyText } of WEEKS.slice(1)) {
    expect(await page.getByText(babyText).count()).toBe(1);
    await swipeLeft(page);
    await expectWeek(page, week);
  }
});

test('a swipe left at week 40 stays at week 40', async ({ page }) => {
  await openPreview(page, 'due-today');
  await pressButton(page, 'Week 40.');
  await expectWeek(page, 40);
  await swipeLeft(page);
  await expectWeek(page, 40);
});

test('"Back to this week" returns to the current week', async ({ page }) => {
  await openPreview(page, 'week-23');
  await pressButton(page, 'Week 23.');
  await expectWeek(page, 23);
  await swipeRight(page);
  await expectWeek(page, 22);
  await pressButton(page, 'Back to this week');
  await expectWeek(page, 23);
});

test('each of the 40 Journey rows opens its own week', async ({ page }) => {
  test.slow();
  await openJourney(page, 'no-dates');
  for (const { week } of WEEKS) {
    await pressButton(page, `Week ${week},`);
    await expectWeek(page, week);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

for (const sample of ['week-2', 'week-23', 'week-30', 'due-today']) {
  test(`Journey scrolls the current week into view in ${sample}`, async ({ page }) => {
    await openJourney(page, sample);
    await expect(page.getByRole('button', { name: 'This week' })).toBeInViewport({ ratio: 1 });
  });
}

test('Journey scrolls to the new current week after a dates edit', async ({ page }) => {
  await openJourney(page, 'week-5');
  await selectTab(page, 'Home');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Edit dates');
  await enterText(page, 'First day of last period', '2026-01-01');
  await pressButton(page, 'Save');
  await selectTab(page, 'Journey');
  await expect(page.getByRole('button', { name: 'Week 23 · This week' })).toBeInViewport({
    ratio: 1,
  });
});

test('every summary fits one line at 390 points', async ({ page }) => {
  await openJourney(page, 'no-dates');
  for (const { summary } of WEEKS) {
    const text = page.getByText(summary, { exact: true });
    await text.scrollIntoViewIfNeeded();
    await expect(text).toHaveCSS('height', '18px');
  }
});
