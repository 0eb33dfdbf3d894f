import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { advanceTime, pressButton, selectTab } from './userActions';

export async function openKicks(records = {}, options = {}) {
  const services = await renderApp({ records, ...options });
  await selectTab('Kicks');
  return services;
}

/** records must hold a running session. */
export async function openSummary(records) {
  const services = await openKicks(records);
  await pressButton('Finish');
  return services;
}

export async function openSettings(records = {}, options = {}) {
  const services = await renderApp({ records, ...options });
  await pressButton('Settings');
  return services;
}

export async function openWhenToCall(records = {}) {
  const services = await renderApp({ records });
  // After a birth, Home has a second button with this name.
  const [headerButton] = screen.getAllByRole('button', { name: 'When to call' });
  await fireEventAsync.press(headerButton);
  await advanceTime(0);
  return services;
}

export async function openContractionTimer(records = {}) {
  const services = await openWhenToCall(records);
  await pressButton(/^Contraction timer/);
  return services;
}

/** Taps Kick once a second. */
export async function recordKicks(kickCount) {
  for (let index = 0; index < kickCount; index += 1) {
    await advanceTime(1000);
    await pressButton('Kick');
  }
}

/** Moves the clock forward by durationMs, running the timers of the last second only. */
export async function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs - 1000);
  await advanceTime(1000);
}

/** Reanimated cannot measure under Jest, so this fires the event that ends a full swipe. */
export async function swipeRow(label) {
  await fireEventAsync(screen.getByLabelText(label), 'swipeableWillOpen', 'left');
  await advanceTime(0);
}

export function isKeepAwakeActive({ setKeepAwake }) {
  const isActiveByTag = new Map(setKeepAwake.mock.calls);
  return [...isActiveByTag.values()].includes(true);
}
