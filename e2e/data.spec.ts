import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import {
  chooseBackupFile,
  enterText,
  openPreview,
  pressButton,
  selectOption,
} from './support/preview';

test('dates entered on a fresh install survive a reload', async ({ page }) => {
  await openPreview(page, null, '2026-05-01T00:30:00-04:00');
  await pressButton(page, 'I understand');
  await pressButton(page, 'Last period');
  await enterText(page, 'First day of last period', '2026-01-01');
  await pressButton(page, 'Save');
  await page.reload();
  await expect(page.getByText('17w 1d')).toBeVisible();
});

test('the Dark theme recolors the screens', async ({ page }) => {
  await openPreview(page, 'week-23');
  await pressButton(page, 'Settings');
  await selectOption(page, 'Dark');
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(251, 241, 244)',
  );
});

test('a downloaded backup restores during first set-up', async ({ page }) => {
  await openPreview(page, 'week-30');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Back up or restore');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save a backup');
  const backupBytes = readFileSync(await (await download).path());

  await openPreview(page, null);
  await pressButton(page, 'I understand');
  await pressButton(page, 'Restore from a backup');
  await chooseBackupFile(page, backupBytes);
  await pressButton(page, 'Restore this backup');
  await pressButton(page, 'Done');
  await expect(page.getByText('30w 4d')).toBeVisible();
});

test('markup typed into a note is text in the report', async ({ page }) => {
  const note = '<b>&" 🙂';
  await openPreview(page, 'counting');
  await pressButton(page, 'Kick session running');
  await pressButton(page, 'Finish');
  await enterText(page, 'Note', note);
  await pressButton(page, 'Done');
  const popup = page.waitForEvent('popup');
  await pressButton(page, 'Share a report');
  await expect((await popup).getByText(note)).toBeVisible();
});
