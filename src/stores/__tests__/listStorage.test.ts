import { buildContractions, buildSessionHistory } from 'dev/samples/sampleRecords';
import backupFixture from 'test/fixtures/backup-v1.json';
import storageFixture from 'test/fixtures/storage-v1.json';
import { flushWrites, getRecords, loadStoredRecords, openStore } from 'test/openStore';
import { buildRunningRecords, buildYesterdaySession, CONTACT, NOW } from 'test/recordBuilders';
import { failWrites, logWrites } from 'test/storageFaults';

function getQuarantinedTexts(storage) {
  return [...storage.entries].filter(([key]) => key.includes('quarantine')).map(([, text]) => text);
}

describe('version 1 storage', () => {
  it('opens whole', async () => {
    const { store } = await openStore({ entries: storageFixture, now: backupFixture.exportedAt });
    expect(getRecords(store)).toEqual(backupFixture.records);
    expect(store.getState().corruptRecordNames).toEqual([]);
  });
});

describe('the Kick key', () => {
  it.each([
    ['is the only key that a tap writes', 'recordKick', ['set tenmoon.kicks']],
    [
      'is removed after Finish has stored the session',
      'finishKickSession',
      ['set tenmoon.kickSessions', 'remove tenmoon.kicks'],
    ],
  ])('%s', async (_, actionName, expectedWrites) => {
    const { actions, storage } = await openStore({ records: buildRunningRecords(2) });
    const writeLog = logWrites(storage);
    actions[actionName]();
    await flushWrites();
    expect(writeLog).toEqual(expectedWrites);
  });

  it('is folded into the versioned session as kickOffsetsMs', async () => {
    const { actions, storage } = await openStore({ records: buildRunningRecords(2) });
    actions.finishKickSession();
    await flushWrites();
    expect(JSON.parse(storage.entries.get('tenmoon.kickSessions'))).toMatchObject({
      version: 1,
      data: [{ state: 'finished', endedAt: NOW, kickCount: 2, kickOffsetsMs: [60_000, 120_000] }],
    });
  });

  it('determines the count, whatever kickCount the running session holds', async () => {
    const records = buildRunningRecords(2);
    records.kickSessions[0].kickCount = 7;
    const { store, actions } = await openStore({ records });
    actions.finishKickSession();
    expect(store.getState().kickSessions[0].kickCount).toBe(2);
  });

  it('loads without the kicks of another session', async () => {
    const { kickSessions, kicks } = buildRunningRecords(2);
    const records = { kickSessions, kicks: [...buildRunningRecords(3).kicks, ...kicks] };
    const { store } = await openStore({ records });
    expect(store.getState().kicks).toEqual(kicks);
  });
});

describe('the write queue', () => {
  it('attempts no later record while an earlier one fails', async () => {
    const { actions, storage } = await openStore({ records: buildRunningRecords(2) });
    failWrites(storage);
    const writeLog = logWrites(storage);
    actions.finishKickSession();
    actions.setContact(CONTACT);
    await flushWrites();
    expect([...new Set(writeLog)]).toEqual(['set tenmoon.kickSessions']);
  });

  it('stores a failed change along with the next change', async () => {
    const { actions, storage } = await openStore({ records: buildRunningRecords(2) });
    storage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));
    actions.recordKick();
    await flushWrites();
    actions.setContact(CONTACT);
    await flushWrites();
    expect((await loadStoredRecords(storage)).kicks).toHaveLength(3);
  });

  it('stores a session on top of 5,000 usual ones', async () => {
    const records = { kickSessions: buildSessionHistory(NOW, 5000) };
    const { actions, storage } = await openStore({ records });
    actions.startKickSession();
    await flushWrites();
    expect((await loadStoredRecords(storage)).kickSessions).toHaveLength(5001);
  });
});

describe('a list with an invalid row', () => {
  const { kickSessions, kicks } = buildRunningRecords(2);
  const validRecords = {
    kickSessions: [...kickSessions, buildYesterdaySession()],
    kicks,
    contractions: buildContractions(NOW, [5, 15]),
  };

  describe.each([
    ['kickSessions', 'finishKickSession'],
    ['kicks', 'recordKick'],
    ['contractions', 'toggleContraction'],
  ])('in %s', (name, actionName) => {
    const [firstRow, lastRow] = validRecords[name];
    const rawText = JSON.stringify({ version: 1, data: [firstRow, { id: 7 }, null, lastRow] });
    const options = { records: validRecords, entries: { [`tenmoon.${name}`]: rawText } };

    it('keeps the valid rows', async () => {
      const { store } = await openStore(options);
      expect(store.getState()).toMatchObject({ ...validRecords, corruptRecordNames: [name] });
    });

    it(`is quarantined as raw text when ${actionName} overwrites it`, async () => {
      const { actions, storage } = await openStore(options);
      actions[actionName]();
      await flushWrites();
      expect(getQuarantinedTexts(storage)).toEqual([rawText]);
    });
  });
});

describe('an unreadable list', () => {
  const entries = { 'tenmoon.kickSessions': 'unreadable' };

  it.each([
    ['is cut off', '{"version":1,"data":[{"id"'],
    ['has no version', JSON.stringify([buildYesterdaySession()])],
    ['has an unknown version', JSON.stringify({ version: 2, data: [buildYesterdaySession()] })],
    ['is not an array', '{"version":1,"data":{}}'],
  ])('loads as empty and corrupt when it %s', async (_, text) => {
    const { store } = await openStore({ entries: { 'tenmoon.kickSessions': text } });
    expect(store.getState()).toMatchObject({
      kickSessions: [],
      corruptRecordNames: ['kickSessions'],
    });
  });

  it('is not overwritten when the quarantine write fails', async () => {
    const { actions, storage } = await openStore({ entries });
    storage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));
    actions.startKickSession();
    await flushWrites();
    expect(storage.entries.get('tenmoon.kickSessions')).toBe('unreadable');
  });

  it('is quarantined before its key is removed', async () => {
    const { actions, storage } = await openStore({ entries: { 'tenmoon.kicks': 'unreadable' } });
    actions.startKickSession();
    await flushWrites();
    expect(getQuarantinedTexts(storage)).toEqual(['unreadable']);
  });

  it('is quarantined once, beside the copy from an earlier launch', async () => {
    const { actions, storage } = await openStore({
      entries: { ...entries, 'tenmoon.kickSessions.quarantine.0': 'earlier copy' },
    });
    actions.startKickSession();
    await flushWrites();
    actions.finishKickSession();
    await flushWrites();
    expect(getQuarantinedTexts(storage)).toEqual(['earlier copy', 'unreadable']);
  });

  it.each([
    ['Delete all data', actions => actions.deleteAllData()],
    ['a restore', actions => actions.restoreBackup(backupFixture)],
  ])('is no longer reported after %s', async (_, replaceRecords) => {
    const { store, actions } = await openStore({ entries });
    await replaceRecords(actions);
    expect(store.getState().corruptRecordNames).toEqual([]);
  });
});
