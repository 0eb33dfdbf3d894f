import { pressButton, selectOption, selectTab } from './userActions';

// Each function starts from Home.

export async function pressSettingsRow(title) {
  await pressButton('Settings');
  await pressButton(title);
}

export async function openKeyDates() {
  await selectTab('Journey');
  await selectOption('Key dates');
}

export const pressSizeCard = () => pressButton(/^Week \d+\./);
export const pressHero = () => pressButton(/of 40 weeks/);
