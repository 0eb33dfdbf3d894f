import { fireEvent, screen } from '@testing-library/react-native';

import { buildPregnancy, buildSessionHistory } from 'dev/samples/sampleRecords';
import { createBackupText, createPickedFile } from 'test/backupFiles';
import backupFixture from 'test/fixtures/backup-v1.json';
import { loadStoredRecords } from 'test/openStore';
import { buildYesterdaySession } from 'test/recordBuilders';
import { renderApp } from 'test/renderApp';
import { delayWrites, failWrites, logWrites } from 'test/storageFaults';
import { openSettings } from 'test/timerScreens';
import { advanceTime, pressButton } from 'test/userActions';

const { exportedAt: now, records: backupRecords } = backupFixture;
const CURRENT_RECORDS = {
  pregnancy: buildPregnancy('2026-01-01'),
  kickSessions: [buildYesterdaySession()],
};
const JPEG_HEADER = Buffer.from('ffd8ffe000104a46494600010100', 'hex');

async function openBackupScreen(records = CURRENT_RECORDS) {
  const services = await openSettings(records, { now });
  await pressButton(/^Back up or restore/);
  return { ...services, writeLog: logWrites(services.storage) };
}

async function chooseFile({ files }, content) {
  files.pickFile.mockResolvedValue(createPickedFile(content));
  await pressButton('Choose a backup file');
}

async function openFile(content = createBackupText()) {
  const services = await openBackupScreen();
  await chooseFile(services, content);
  return services;
}

describe('backing up', () => {
  it('warns that anyone who has the file can read it', async () => {
    await openBackupScreen();
    expect(screen.getByText('Anyone who has the file can read it.')).toBeOnTheScreen();
  });

  it('shares one versioned JSON file with every record', async () => {
    const { files } = await openBackupScreen(backupRecords);
    await pressButton('Save a backup');
    const sharedFiles = files.shareJson.mock.calls.map(([name, json]) => [name, JSON.parse(json)]);
    expect(sharedFiles).toEqual([['tenmoon-backup-2026-06-14.json', backupFixture]]);
  });

  it('says so when the file cannot be written', async () => {
    const { files, dialogs } = await openBackupScreen();
    files.shareJson.mockRejectedValue(new Error('The disk is full.'));
    await pressButton('Save a backup');
    expect(dialogs.showMessage.mock.lastCall[0].title).toBe('The backup couldn’t be made');
  });
});

describe('restoring', () => {
  it('is offered during first set-up and leads to Home', async () => {
    const services = await renderApp({ now });
    await pressButton('I understand');
    await pressButton('Restore from a backup');
    await chooseFile(services, createBackupText());
    await pressButton('Restore this backup');
    await pressButton('Done');
    expect(screen.getByText('31w 6d')).toBeOnTheScreen();
  });

  it('shows what the file holds before it writes anything', async () => {
    const { writeLog } = await openFile();
    for (const text of ['Due Aug 10, 2026', '4 sessions', '2 contractions', /7946 0000/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(writeLog).toEqual([]);
  });

  it('replaces every record after confirmation', async () => {
    const { dialogs, storage } = await openFile();
    await pressButton('Restore this backup');
    expect(dialogs.confirmAction.mock.calls).toMatchObject([[{ title: 'Replace your data?' }]]);
    expect(await loadStoredRecords(storage)).toEqual(backupRecords);
  });

  it('updates the widget with the restored dates', async () => {
    const { widget } = await openFile();
    await pressButton('Restore this backup');
    expect(widget.update.mock.lastCall[0].pregnancy.dueDate).toBe('2026-08-10');
  });

  it('shows success only after the sixth and last write', async () => {
    const { storage } = await openFile();
    delayWrites(storage, 100);
    // pressButton awaits the handler, which cannot resolve until the timers advance.
    fireEvent.press(screen.getByRole('button', { name: 'Restore this backup' }));
    await advanceTime(599);
    expect(screen.queryByText('Backup restored')).toBeNull();
    await advanceTime(1);
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  it.each([
    ['first', 0],
    ['last', 5],
  ])('shows success only after Retry when the %s write fails', async (_, writeIndex) => {
    const { storage } = await openFile();
    const repairStorage = failWrites(storage, writeIndex);
    await pressButton('Restore this backup');
    expect(screen.queryByText('Backup restored')).toBeNull();
    repairStorage();
    await pressButton('Retry');
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });
});

describe('cancelling a restore', () => {
  it('in the file picker is not an error', async () => {
    const { dialogs } = await openBackupScreen();
    await pressButton('Choose a backup file');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(dialogs.showMessage).not.toHaveBeenCalled();
  });

  it.each([
    ['on the preview', 'Cancel', 'Choose a backup file'],
    ['at the confirmation', 'Restore this backup', 'Restore this backup'],
  ])('%s changes nothing', async (_, buttonName, nextButtonName) => {
    const { dialogs, writeLog } = await openFile();
    dialogs.confirmAction.mockResolvedValue(false);
    await pressButton(buttonName);
    expect(screen.getByRole('button', { name: nextButtonName })).toBeEnabled();
    expect(writeLog).toEqual([]);
  });
});

describe('a file that cannot be restored', () => {
  it.each([
    ['other JSON', /isn’t a Tenmoon backup/, '{"hello":1}'],
    ['an empty file', /is empty/, ''],
    ['a cut-off file', /is cut off/, createBackupText().slice(0, 900)],
    ['a photo', /may be a photo/, JPEG_HEADER],
    ['a newer format', /newer Tenmoon/, JSON.stringify({ ...backupFixture, version: 2 })],
    ['an invalid row', /entries .* are damaged/, createBackupText({ contractions: [{}] })],
    [
      'data past the storage limit',
      /more than Tenmoon can store/,
      createBackupText({ kickSessions: buildSessionHistory(now, 7000) }),
    ],
    ['a file over 5 MB', /over the 5 MB limit/, Buffer.alloc(5_000_001)],
  ])('names the cause for %s and changes nothing', async (_, expectedMessage, content) => {
    const { writeLog } = await openFile(content);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(writeLog).toEqual([]);
  });

  it('is reported when the system cannot open it', async () => {
    const { files, dialogs } = await openBackupScreen();
    files.pickFile.mockRejectedValue(new Error('The document is not downloaded.'));
    await pressButton('Choose a backup file');
    expect(dialogs.showMessage.mock.lastCall[0].title).toBe('That file couldn’t be opened');
  });

  it('does not prevent choosing another file', async () => {
    await chooseFile(await openFile(''), createBackupText());
    expect(screen.getByText('In this backup')).toBeOnTheScreen();
  });
});
