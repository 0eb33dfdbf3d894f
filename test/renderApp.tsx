import { renderAsync, screen } from '@testing-library/react-native';

import { serializeRecords } from 'dev/samples/sampleRecords';
import { App } from 'src/app/App';

import { createMemoryStorage, createTestServices } from './createTestServices';
import { advanceTime } from './userActions';

async function launchApp(services) {
  await renderAsync(<App services={services} />);
  await advanceTime(0);
}

/**
 * Renders the whole app and returns its services. Without records it is a fresh install; with
 * them the disclaimer is accepted. Any other option replaces the service of that name.
 */
export async function renderApp({
  now = '2026-05-01T12:00:00Z',
  timeZone = 'UTC',
  records,
  ...serviceOverrides
} = {}) {
  globalThis.setProcessTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date(now) });
  const storage = createMemoryStorage(records && serializeRecords(records));
  const services = createTestServices({ storage, ...serviceOverrides });
  await launchApp(services);
  return services;
}

/** Closes the app and opens it over the same storage, elapsedMs later. */
export async function restartApp(services, elapsedMs = 0) {
  await screen.unmountAsync();
  jest.setSystemTime(Date.now() + elapsedMs);
  await launchApp(services);
}
