import { expect } from '@playwright/test';

// 23w 4d on this day is an LMP of 2026-01-01.
const DEFAULT_NOW = '2026-06-15T09:41:00-04:00';

/** Opens the preview on a sample, or as a fresh install without one. */
export async function openPreview(page, sample, now = DEFAULT_NOW) {
  await page.clock.setSystemTime(new Date(now));
  await page.goto(sample ? `/?sample=${sample}` : '/');
  await expect(page.getByRole('button').first()).toBeVisible();
}

export const pressButton = (page, name) => page.getByRole('button', { name }).first().click();
export const selectTab = (page, name) => page.getByRole('tab', { name }).click();
export const selectOption = (page, name) => page.getByRole('radio', { name }).click();
export const enterText = (page, label, text) => page.getByLabel(label, { exact: true }).fill(text);
export const selectNumber = (page, label, value) =>
  page.getByRole('combobox', { name: label }).selectOption(String(value));

export async function chooseBackupFile(page, contents) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a backup file');
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(contents) });
}
