import { serializeRecords } from 'dev/samples/sampleRecords';
import { RECORD_NAMES } from 'src/domain/records';
import { loadAppStore } from 'src/stores/appStore';

import { createMemoryStorage, createTestServices } from './createTestServices';
import { NOW } from './recordBuilders';

function loadStoreFromEntries(entries) {
  return loadAppStore(createTestServices({ storage: createMemoryStorage(entries) }));
}

/** Completes every queued write, including delayed ones. */
export async function flushWrites() {
  await jest.runAllTimersAsync();
}

/** Loads the store without rendering. entries holds raw storage values, which override records. */
export async function openStore({ records = {}, entries = {}, now = NOW } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const appStore = await loadStoreFromEntries({ ...serializeRecords(records), ...entries });
  await flushWrites();
  return { ...appStore, storage: appStore.services.storage };
}

export function getRecords(store) {
  return Object.fromEntries(RECORD_NAMES.map(name => [name, store.getState()[name]]));
}

/** The records that a launch over the current contents of storage would load. */
export async function loadStoredRecords(storage) {
  const { store } = await loadStoreFromEntries(Object.fromEntries(storage.entries));
  return getRecords(store);
}
