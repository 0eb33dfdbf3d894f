import { screen } from '@testing-library/react-native';

import {
  buildContractions,
  buildSessionHistory,
  serializeRecords,
} from 'dev/samples/sampleRecords';
import { createMemoryStorage } from 'test/createTestServices';
import { loadStoredRecords } from 'test/openStore';
import { buildRunningRecords, buildYesterdaySession, NOW } from 'test/recordBuilders';
import { renderApp } from 'test/renderApp';
import { failWrites, logWrites } from 'test/storageFaults';
import { openContractionTimer, openKicks, openSummary } from 'test/timerScreens';
import { pressButton, selectTab } from 'test/userActions';

const INVALID_ROW = { id: 'invalid' };
const SESSIONS_NOTICE = /Some sessions couldn’t be read/;

function addInvalidRow(records, name) {
  return { ...records, [name]: [...records[name], INVALID_ROW] };
}

describe('a failed write', () => {
  it('keeps the kick on screen and shows an inline error', async () => {
    const { storage } = await openKicks(buildRunningRecords(2));
    failWrites(storage);
    await pressButton('Kick');
    expect(screen.getByLabelText('3 kicks')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });

  it.each([
    ['Finish', openKicks, { kickSessions: [{ state: 'finished', kickCount: 2 }] }],
    ['Start contraction', openContractionTimer, { contractions: [{ startedAt: NOW }] }],
  ])('of %s is stored by Retry', async (buttonName, openScreen, expectedRecords) => {
    const { storage } = await openScreen(buildRunningRecords(2));
    const repairStorage = failWrites(storage);
    await pressButton(buttonName);
    repairStorage();
    await pressButton('Retry');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(await loadStoredRecords(storage)).toMatchObject(expectedRecords);
  });

  it('says what to delete when the history is past the storage limit', async () => {
    await openKicks({ kickSessions: buildSessionHistory(NOW, 7000) });
    await pressButton('Start');
    expect(screen.getByRole('alert')).toHaveTextContent(/too large to save\. Delete some older/);
  });
});

describe('a rejected read of the sessions', () => {
  it('overwrites nothing, and Retry opens them', async () => {
    const entries = serializeRecords({ kickSessions: [buildYesterdaySession()] });
    const storage = createMemoryStorage(entries);
    storage.getItem.mockRejectedValueOnce(new Error('The database is locked.'));
    const writeLog = logWrites(storage);
    await renderApp({ storage });
    await pressButton('Retry');
    await selectTab('Kicks');
    expect(screen.getByText('10 kicks')).toBeOnTheScreen();
    expect(writeLog).toEqual([]);
  });
});

describe('an invalid row', () => {
  it.each([
    ['kickSessions', openKicks, { kickSessions: [buildYesterdaySession()] }, /^Yesterday/],
    ['kicks', openKicks, buildRunningRecords(2), '2 kicks'],
    ['contractions', openContractionTimer, { contractions: buildContractions(NOW, [5]) }, /^Today/],
  ])('in %s is reported beside the valid rows', async (name, openScreen, records, validLabel) => {
    await openScreen(addInvalidRow(records, name));
    expect(screen.getByRole('alert')).toHaveTextContent(/Some \w+ couldn’t be read/);
    expect(screen.getByLabelText(validLabel)).toBeOnTheScreen();
  });

  it('is reported in the list that a running session hid at launch', async () => {
    await openSummary(addInvalidRow(buildRunningRecords(2), 'kickSessions'));
    await pressButton('Done');
    expect(screen.getByRole('alert')).toHaveTextContent(SESSIONS_NOTICE);
  });

  it('is reported when a session finishes automatically at launch', async () => {
    await openKicks(addInvalidRow(buildRunningRecords(2, 13 * 60), 'kickSessions'));
    expect(screen.getByRole('alert')).toHaveTextContent(SESSIONS_NOTICE);
  });
});
