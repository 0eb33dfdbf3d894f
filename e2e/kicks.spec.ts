import { expect, test } from '@playwright/test';

import { openPreview, pressButton, selectTab } from './support/preview';
import { swipeLeft } from './support/touch';

async function swipeNewestSession(page) {
  await openPreview(page, 'week-30');
  await selectTab(page, 'Kicks');
  const row = page.getByRole('button', { name: 'Yesterday' });
  await row.hover();
  const { y, height } = await row.boundingBox();
  await swipeLeft(page, y + height / 2);
  return row;
}

test('a swiped session is deleted after confirmation', async ({ page }) => {
  const row = await swipeNewestSession(page);
  await pressButton(page, 'Delete');
  await expect(row).toHaveCount(0);
});

test('a swiped session stays when the confirmation is cancelled', async ({ page }) => {
  const row = await swipeNewestSession(page);
  await pressButton(page, 'Cancel');
  await expect(row).toBeInViewport({ ratio: 0.99 });
});

test('a running session survives a reload', async ({ page }) => {
  await openPreview(page, 'week-30');
  await selectTab(page, 'Kicks');
  await pressButton(page, 'Start');
  await pressButton(page, /^Kick$/);
  await page.reload();
  await pressButton(page, 'Kick session running');
  await expect(page.getByRole('group', { name: '1 kick' })).toBeVisible();
});
