import { parseStoredRecords, type StoredRecords } from 'src/domain/parseStoredRecords';
import {
  exceedsStorageLimit,
  isRecordEmpty,
  RECORD_NAMES,
  serializeRecord,
  type RecordName,
  type Records,
} from 'src/domain/records';

import type { KeyValueStorage } from './types';

export interface RecordStorage {
  /** Rejects when any read rejects. Records outside names are returned empty. */
  loadRecords(names?: RecordName[]): Promise<StoredRecords>;
  /** Removes the key when record is null or an empty list. */
  writeRecord(name: RecordName, record: Records[RecordName]): Promise<void>;
  /** Removes the record and its quarantined copies. */
  purgeRecord(name: RecordName): Promise<void>;
}

export class StorageLimitError extends Error {}

export function getStorageKey(name: RecordName): string {
  return `tenmoon.${name}`;
}

function getQuarantineKey(name: RecordName, index: number): string {
  return `${getStorageKey(name)}.quarantine.${index}`;
}

export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  /** Raw values that failed validation and are not yet quarantined. */
  let corruptTexts = new Map<RecordName, string>();

  async function countQuarantinedCopies(name: RecordName): Promise<number> {
    let copyCount = 0;
    while ((await storage.getItem(getQuarantineKey(name, copyCount))) !== null) copyCount += 1;
    return copyCount;
  }

  async function quarantineCorruptText(name: RecordName): Promise<void> {
    const text = corruptTexts.get(name);
    if (text === undefined) return;
    await storage.setItem(getQuarantineKey(name, await countQuarantinedCopies(name)), text);
    corruptTexts.delete(name);
  }

  return {
    async loadRecords(names = RECORD_NAMES) {
      const storedTexts = new Map<RecordName, string>();
      await Promise.all(
        names.map(async name => {
          const text = await storage.getItem(getStorageKey(name));
          if (text !== null) storedTexts.set(name, text);
        }),
      );
      const stored = parseStoredRecords(storedTexts);
      corruptTexts = new Map(
        [...storedTexts].filter(([name]) => stored.corruptRecordNames.includes(name)),
      );
      return stored;
    },

    async writeRecord(name, record) {
      await quarantineCorruptText(name);
      if (isRecordEmpty(record)) return storage.removeItem(getStorageKey(name));
      const text = serializeRecord(record);
      if (exceedsStorageLimit(text)) {
        throw new StorageLimitError(
          `Record "${name}" of ${text.length} characters exceeds the storage limit.`,
        );
      }
      return storage.setItem(getStorageKey(name), text);
    },

    async purgeRecord(name) {
      // Descending order leaves no gap in the indexes if a removal fails.
      for (let index = (await countQuarantinedCopies(name)) - 1; index >= 0; index -= 1) {
        await storage.removeItem(getQuarantineKey(name, index));
      }
      await storage.removeItem(getStorageKey(name));
      corruptTexts.delete(name);
    },
  };
}
