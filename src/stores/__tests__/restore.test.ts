import { EMPTY_RECORDS } from 'src/domain/records';
import { createBackupText, createPickedFile } from 'test/backupFiles';
import backupFixture from 'test/fixtures/backup-v1.json';
import { flushWrites, loadStoredRecords, openStore } from 'test/openStore';
import { buildYesterdaySession } from 'test/recordBuilders';
import { failWrites, logWrites } from 'test/storageFaults';

const { exportedAt: now, records: backupRecords } = backupFixture;
const RESTORE_WRITES = [
  'set tenmoon.kickSessions',
  'set tenmoon.kicks',
  'set tenmoon.contractions',
  'set tenmoon.contact',
  'set tenmoon.pregnancy',
  'set tenmoon.settings',
];

describe('picking a backup', () => {
  it.each([
    ['reads a file of exactly 5 MB', 5_000_000, { backup: backupFixture }, 1],
    ['refuses a larger file without reading it', 5_000_001, { error: 'fileTooLarge' }, 0],
  ])('%s', async (_, sizeBytes, expectedResult, expectedReadCount) => {
    const { actions, services } = await openStore();
    const file = { ...createPickedFile(createBackupText()), sizeBytes };
    services.files.pickFile.mockResolvedValue(file);
    expect(await actions.pickBackup()).toEqual(expectedResult);
    expect(file.readText).toHaveBeenCalledTimes(expectedReadCount);
  });
});

describe('restoring a backup', () => {
  it('writes the lists first and Settings last', async () => {
    const { actions, storage } = await openStore({ now });
    const writeLog = logWrites(storage);
    await actions.restoreBackup(backupFixture);
    expect(writeLog).toEqual(RESTORE_WRITES);
  });

  it.each(RESTORE_WRITES)('reports a failure to %s, and completes on Retry', async write => {
    const records = { kickSessions: [buildYesterdaySession()] };
    const { store, actions, storage } = await openStore({ records, now });
    const repairStorage = failWrites(storage, RESTORE_WRITES.indexOf(write));
    await actions.restoreBackup(backupFixture);
    expect(store.getState().saveError).toBe('writeFailed');

    repairStorage();
    actions.retrySave();
    await flushWrites();
    expect(await loadStoredRecords(storage)).toEqual(backupRecords);
  });

  it('removes the records that the backup lacks', async () => {
    const { actions, storage } = await openStore({ records: backupRecords, now });
    await actions.restoreBackup({ ...backupFixture, records: EMPTY_RECORDS });
    expect([...storage.entries.keys()]).toEqual(['tenmoon.settings']);
  });

  it('keeps the disclaimer accepted when the backup has no acceptance', async () => {
    const { store, actions } = await openStore();
    await actions.restoreBackup({ ...backupFixture, records: EMPTY_RECORDS });
    expect(store.getState().settings.disclaimerAcceptedAt).toEqual(expect.any(String));
  });

  it('finishes a session in it that has been running for over 12 hours', async () => {
    const { store, actions } = await openStore({ now: '2026-06-20T12:00:00.000Z' });
    await actions.restoreBackup(backupFixture);
    expect(store.getState().kickSessions[0]).toMatchObject({
      isAutoFinished: true,
      kickCount: 3,
      endedAt: '2026-06-14T19:27:00.000Z',
    });
  });
});
