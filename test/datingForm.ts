import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from './renderApp';
import { enterText, pressButton } from './userActions';

const DATE_LABELS = {
  'Last period': 'First day of last period',
  'Due date': 'Due date you were given',
  Ultrasound: 'Scan date',
  Conception: 'Conception date',
  'IVF day 3': 'Transfer date',
  'IVF day 5': 'Transfer date',
};

/** Emits the event that the native wheel or dropdown emits for the item itemLabel. */
export async function selectPickerItem(label, itemLabel) {
  const picker = screen.getByLabelText(label);
  const { items } = picker.props;
  const index = items.findIndex(item => item.label === itemLabel);
  const [eventName, nativeEvent] = Platform.select({
    ios: ['change', { newIndex: index, newValue: items[index].value }],
    android: ['select', { position: index }],
  });
  await fireEventAsync(picker, eventName, { nativeEvent });
}

export function getSelectedPickerItem(label) {
  const { items, selectedIndex, selected } = screen.getByLabelText(label).props;
  return items[Platform.select({ ios: selectedIndex, android: selected })].label;
}

/** Renders the app with no dates and opens the form of the method card titled method. */
export async function renderDatingForm(method, options) {
  const services = await renderApp({ records: {}, ...options });
  await pressButton('Set your dates');
  await pressButton(method);
  return services;
}

/** pickerItems maps the label of each picker to the item to select. */
export async function fillDatingForm({ method, date, pickerItems = {} }) {
  await enterText(DATE_LABELS[method], date);
  for (const [label, itemLabel] of Object.entries(pickerItems)) {
    await selectPickerItem(label, itemLabel);
  }
}

/** Renders the app with no dates and saves input through Dating Setup, which ends on Home. */
export async function renderSavedDates(input, options) {
  const services = await renderDatingForm(input.method, options);
  await fillDatingForm(input);
  await pressButton('Save');
  return services;
}

export function buildLmpInput(date, cycleLength = '28 days') {
  return { method: 'Last period', date, pickerItems: { 'Cycle length': cycleLength } };
}

export function buildScanInput(date, weeks, days) {
  return {
    method: 'Ultrasound',
    date,
    pickerItems: { 'Weeks at the scan': weeks, 'Days at the scan': days },
  };
}
