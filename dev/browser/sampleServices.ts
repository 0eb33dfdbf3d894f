import { serializeRecords } from 'dev/samples/sampleRecords';
import { SAMPLES } from 'dev/samples/samples';
import type { KeyValueStorage, Services } from 'src/services/types';

/** A sample lives in sessionStorage: it survives a reload and leaves the preview's own data alone. */
function createSampleStorage(
  sampleName: string,
  initialEntries: Record<string, string>,
): KeyValueStorage {
  const prefixKey = (key: string): string => `${sampleName}/${key}`;
  if (sessionStorage.getItem(sampleName) === null) {
    sessionStorage.setItem(sampleName, 'initialized');
    for (const [key, value] of Object.entries(initialEntries))
      sessionStorage.setItem(prefixKey(key), value);
  }
  return {
    getItem: async key => sessionStorage.getItem(prefixKey(key)),
    setItem: async (key, value) => sessionStorage.setItem(prefixKey(key), value),
    removeItem: async key => sessionStorage.removeItem(prefixKey(key)),
  };
}

export function createSampleServices(sampleName: string): Partial<Services> {
  const createSample = SAMPLES[sampleName];
  if (!createSample) {
    throw new Error(
      `Unknown sample "${sampleName}". Expected one of: ${Object.keys(SAMPLES).join(', ')}.`,
    );
  }
  const { rawEntries, storageOverrides, serviceOverrides, ...records } = createSample();
  const storage = createSampleStorage(sampleName, { ...serializeRecords(records), ...rawEntries });
  return { storage: { ...storage, ...storageOverrides }, ...serviceOverrides };
}
