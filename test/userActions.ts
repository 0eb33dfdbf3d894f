import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { TAB_ROLE } from 'src/components/ui/tabRole';

/** Runs the timers and promises that fall due within durationMs. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressControl(role, name) {
  await fireEventAsync.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export const pressButton = name => pressControl('button', name);
export const selectTab = name => pressControl(TAB_ROLE, name);
export const selectOption = name => pressControl('radio', name);

/** Also sets a date, as YYYY-MM-DD, in the test date picker. */
export async function enterText(label, text) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export async function changeAppState(status) {
  await act(async () => DeviceEventEmitter.emit('AppState.change', status));
}

/** Backgrounds the app, moves the clock to now without running timers, then foregrounds it. */
export async function resumeAppAt(now) {
  await changeAppState('background');
  jest.setSystemTime(new Date(now));
  await changeAppState('active');
}

export async function openLink(url) {
  await act(async () => DeviceEventEmitter.emit('Linking.url', { url }));
}
