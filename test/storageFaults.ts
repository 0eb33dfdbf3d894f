/**
 * Awaits beforeWrite(writeIndex, description) ahead of each later setItem and removeItem.
 * Returns a function that ends the interception.
 */
export function interceptWrites(storage, beforeWrite) {
  const { setItem, removeItem } = storage;
  let writeIndex = 0;
  storage.setItem = async (key, value) => {
    await beforeWrite(writeIndex++, `set ${key}`);
    await setItem(key, value);
  };
  storage.removeItem = async key => {
    await beforeWrite(writeIndex++, `remove ${key}`);
    await removeItem(key);
  };
  return () => Object.assign(storage, { setItem, removeItem });
}

/** Returns an array that receives "set <key>" or "remove <key>" for each later write. */
export function logWrites(storage) {
  const writeLog = [];
  interceptWrites(storage, (_, description) => writeLog.push(description));
  return writeLog;
}

/** Rejects every write after the first successCount. Returns a function that repairs storage. */
export function failWrites(storage, successCount = 0) {
  return interceptWrites(storage, (writeIndex, description) => {
    if (writeIndex >= successCount) throw new Error(`Cannot ${description}: the disk is full.`);
  });
}

/** Leaves every write after the first successCount pending, as when the process is killed. */
export function suspendWrites(storage, successCount = 0) {
  interceptWrites(storage, writeIndex => writeIndex >= successCount && new Promise(() => {}));
}

export function delayWrites(storage, delayMs) {
  interceptWrites(storage, () => new Promise(resolve => setTimeout(resolve, delayMs)));
}
