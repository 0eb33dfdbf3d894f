import backupFixture from 'test/fixtures/backup-v1.json';
import storageFixture from 'test/fixtures/storage-v1.json';
import { flushWrites, openStore } from 'test/openStore';
import { delayWrites, failWrites } from 'test/storageFaults';

const ENTRIES = {
  ...storageFixture,
  'tenmoon.kickSessions.quarantine.0': 'first copy',
  'tenmoon.kickSessions.quarantine.1': 'second copy',
};
const REMOVAL_INDEXES = Object.keys(ENTRIES).map((_, index) => index);

describe('deleting all data with a session running', () => {
  let actions, services, storage;

  beforeEach(async () => {
    ({ actions, services, storage } = await openStore({
      entries: ENTRIES,
      now: backupFixture.exportedAt,
    }));
  });

  async function getRemainingKeys() {
    await flushWrites();
    return [...storage.entries.keys()];
  }

  it('leaves no key when earlier writes are still in flight', async () => {
    delayWrites(storage, 1000);
    actions.recordKick();
    await jest.advanceTimersByTimeAsync(500);
    actions.finishKickSession();
    void actions.deleteAllData();
    expect(await getRemainingKeys()).toEqual([]);
  });

  it('leaves no key when a kick is recorded during the first removal', async () => {
    delayWrites(storage, 1000);
    void actions.deleteAllData();
    await jest.advanceTimersByTimeAsync(500);
    actions.recordKick();
    expect(await getRemainingKeys()).toEqual([]);
  });

  it('leaves no key when a session starts while temporary files are being deleted', async () => {
    services.files.deleteTemporaryFiles.mockImplementation(async () => actions.startKickSession());
    await actions.deleteAllData();
    expect(await getRemainingKeys()).toEqual([]);
  });

  it('discards a failed write, so Retry brings nothing back', async () => {
    const repairStorage = failWrites(storage);
    actions.finishKickSession();
    await flushWrites();
    repairStorage();
    await actions.deleteAllData();
    actions.retrySave();
    expect(await getRemainingKeys()).toEqual([]);
  });

  it.each(REMOVAL_INDEXES)(
    'keeps Settings when removal %i fails, and completes on a second attempt',
    async removalIndex => {
      const repairStorage = failWrites(storage, removalIndex);
      await expect(actions.deleteAllData()).rejects.toThrow('the disk is full');
      expect(await getRemainingKeys()).toContain('tenmoon.settings');

      repairStorage();
      await actions.deleteAllData();
      expect(await getRemainingKeys()).toEqual([]);
    },
  );
});
