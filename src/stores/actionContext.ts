import { createStore } from 'zustand/vanilla';

import { EMPTY_RECORDS, RECORD_NAMES, type RecordName, type Records } from 'src/domain/records';
import { createRecordStorage, StorageLimitError } from 'src/services/recordStorage';
import type { Services } from 'src/services/types';
import { createWriteQueue } from 'src/services/writeQueue';

import { readClockState } from './clockState';
import type { ActionContext, StoreState } from './types';

/** Rejects when a read rejects, so no action exists that could write over an unread key. */
export async function loadActionContext(services: Services): Promise<ActionContext> {
  const recordStorage = createRecordStorage(services.storage);
  const { records, corruptRecordNames } = await recordStorage.loadRecords();
  const store = createStore<StoreState>(() => ({
    ...records,
    ...readClockState(services.clock),
    corruptRecordNames,
    saveError: null,
  }));
  // A write takes its value from memory when it runs, so it cannot restore a purged record.
  const queue = createWriteQueue(name => recordStorage.writeRecord(name, store.getState()[name]));

  function setRecords(changes: Partial<Records>, repairedNames: RecordName[]): void {
    store.setState(state => ({
      ...changes,
      corruptRecordNames: state.corruptRecordNames.filter(name => !repairedNames.includes(name)),
    }));
  }

  async function saveRecords(changes: Partial<Records>): Promise<void> {
    const changedNames = RECORD_NAMES.filter(name => name in changes);
    // A running session hides the list that reports invalid sessions, so that report outlasts Finish.
    const repairedNames = changedNames.filter(name => name !== 'kickSessions');
    setRecords(changes, repairedNames);
    try {
      await queue.flushRecords(changedNames);
      store.setState({ saveError: null });
    } catch (error) {
      services.logError(error);
      store.setState({
        saveError: error instanceof StorageLimitError ? 'overStorageLimit' : 'writeFailed',
      });
    }
  }

  function purgeRecords(names: RecordName[]): Promise<void> {
    return queue.enqueueTask(async () => {
      for (const name of names) {
        await recordStorage.purgeRecord(name);
        queue.cancelWrite(name);
        setRecords({ [name]: EMPTY_RECORDS[name] }, [name]);
      }
    });
  }

  return { store, services, saveRecords, purgeRecords };
}
