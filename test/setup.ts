import { format } from 'node:util';

import { AppState, DeviceEventEmitter, Linking, NativeModules } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Jest has no layout engine. The list is as wide as the mocked window.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 750, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 750, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 750, height: 90 }),
}));

// The preset's mocks never emit. test/userActions.ts emits these events.
AppState.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(`AppState.${type}`, listener),
);
Linking.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(`Linking.${type}`, listener),
);

// On Android, importing the date picker library requires its four native modules.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}

// React reads the clock for every component, and the preset's mock function retains each call.
performance.now = Date.now;

let consoleMessages = [];

beforeEach(() => {
  globalThis.setProcessTimeZone('UTC');
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

// A warning or an error on the console fails the test that caused it.
afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
