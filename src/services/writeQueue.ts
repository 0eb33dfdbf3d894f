import { RECORD_NAMES, type RecordName } from 'src/domain/records';

export interface WriteQueue {
  /**
   * Marks names dirty, then writes every dirty record in RECORD_NAMES order. Rejects at the first
   * failure, and the unwritten records stay dirty for the next call.
   */
  flushRecords(names: RecordName[]): Promise<void>;
  /** Runs task after the queued writes and before any later one. */
  enqueueTask(task: () => Promise<void>): Promise<void>;
  cancelWrite(name: RecordName): void;
}

export function createWriteQueue(writeRecord: (name: RecordName) => Promise<void>): WriteQueue {
  const dirtyNames = new Set<RecordName>();
  let lastTask: Promise<void> = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  // Searches from the start after each write, because an earlier record may have changed meanwhile.
  async function writeDirtyRecords(): Promise<void> {
    const name = RECORD_NAMES.find(recordName => dirtyNames.has(recordName));
    if (!name) return;
    dirtyNames.delete(name);
    try {
      await writeRecord(name);
    } catch (error) {
      dirtyNames.add(name);
      throw error;
    }
    await writeDirtyRecords();
  }

  return {
    enqueueTask,
    cancelWrite: name => void dirtyNames.delete(name),
    flushRecords(names) {
      names.forEach(name => dirtyNames.add(name));
      return enqueueTask(writeDirtyRecords);
    },
  };
}
