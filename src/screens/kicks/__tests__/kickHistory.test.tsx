import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildFinishedSession } from 'dev/samples/sampleRecords';
import { loadStoredRecords } from 'test/openStore';
import {
  buildPregnancyAtAge,
  buildRunningRecords,
  buildYesterdaySession,
} from 'test/recordBuilders';
import { logWrites } from 'test/storageFaults';
import { openKicks, openSettings, swipeRow } from 'test/timerScreens';
import { advanceTime, enterText, pressButton, selectTab } from 'test/userActions';

const NEWER_SESSION = buildYesterdaySession(12, 25, { note: 'After dinner' });
const OLDER_SESSION = buildFinishedSession('2026-04-27T09:15:00.000Z', 4, 9);
const RECORDS = {
  pregnancy: buildPregnancyAtAge(30, 5),
  kickSessions: [NEWER_SESSION, OLDER_SESSION],
};
const NEWER_ROW = /^Yesterday/;

async function performDeleteAction() {
  await fireEventAsync(screen.getByLabelText(NEWER_ROW), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime(0);
}

async function deleteFromSessionScreen() {
  await pressButton(NEWER_ROW);
  await pressButton('Delete session');
}

describe('past sessions', () => {
  it('read "No sessions yet" when there are none', async () => {
    await openKicks();
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  it('show the date, start time, gestational age, count, duration and note', async () => {
    await openKicks(RECORDS);
    for (const text of ['Yesterday', '8:00 PM', '30w 4d', '12 kicks', '25 min', 'After dinner']) {
      expect(screen.getByLabelText(NEWER_ROW)).toHaveTextContent(text, { exact: false });
    }
  });

  it('show the date, time and age in the current time zone', async () => {
    await openKicks(RECORDS, { timeZone: 'Asia/Tokyo' });
    expect(screen.getByLabelText(/^Today/)).toHaveTextContent(/5:00 AM · 30w 5d/);
  });

  it('list a newly finished session first', async () => {
    await openKicks(RECORDS);
    await pressButton('Start');
    await pressButton('Finish');
    await pressButton('Done');
    const counts = screen.getAllByText(/^\d+ kicks$/).map(text => text.props.children);
    expect(counts).toEqual(['0 kicks', '12 kicks', '4 kicks']);
  });

  it('offer a Delete action to screen readers', async () => {
    await openKicks(RECORDS);
    expect(screen.getByLabelText(NEWER_ROW)).toHaveProp('accessibilityActions', [
      { name: 'delete', label: 'Delete' },
    ]);
  });
});

describe.each([
  ['a swipe', () => swipeRow(NEWER_ROW)],
  ['the accessibility action', performDeleteAction],
  ['the button on its screen', deleteFromSessionScreen],
])('deleting a session with %s', (_, requestDeletion) => {
  it('removes only that session after confirmation', async () => {
    const { storage } = await openKicks(RECORDS);
    await requestDeletion();
    expect(screen.queryByText('12 kicks')).toBeNull();
    expect(screen.getByText('4 kicks')).toBeOnTheScreen();
    expect((await loadStoredRecords(storage)).kickSessions).toEqual([OLDER_SESSION]);
  });

  it('keeps the session when the confirmation is cancelled', async () => {
    const { dialogs } = await openKicks(RECORDS);
    dialogs.confirmAction.mockResolvedValue(false);
    await requestDeletion();
    expect(dialogs.confirmAction.mock.calls).toMatchObject([[{ title: 'Delete this session?' }]]);
    expect(screen.getByText('12 kicks')).toBeOnTheScreen();
  });
});

describe('past and running sessions', () => {
  const { kickSessions, kicks } = buildRunningRecords(2);
  const records = { ...RECORDS, kickSessions: [...kickSessions, ...RECORDS.kickSessions], kicks };

  it('are not rewritten when the dates are edited', async () => {
    const { storage } = await openSettings(records);
    const writeLog = logWrites(storage);
    await pressButton(/^Edit dates/);
    await enterText('First day of last period', '2025-10-10');
    await pressButton('Save');
    await selectTab('Kicks');
    expect(writeLog).toEqual(['set tenmoon.pregnancy']);
    expect(screen.getByLabelText('2 kicks')).toBeOnTheScreen();
  });

  it('are removed by Delete all data', async () => {
    await openSettings(records);
    await pressButton(/^Delete all data/);
    await pressButton('I understand');
    await pressButton('Back');
    await selectTab('Kicks');
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });
});
