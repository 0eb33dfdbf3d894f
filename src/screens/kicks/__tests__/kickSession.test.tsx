import { screen } from '@testing-library/react-native';

import { loadStoredRecords } from 'test/openStore';
import { buildRunningRecords, buildYesterdaySession } from 'test/recordBuilders';
import { restartApp } from 'test/renderApp';
import { openKicks, openSummary } from 'test/timerScreens';
import { advanceTime, changeAppState, enterText, pressButton, selectTab } from 'test/userActions';

async function openPastSession(overrides) {
  const services = await openKicks({ kickSessions: [buildYesterdaySession(2, 5, overrides)] });
  await pressButton(/^Yesterday/);
  return services;
}

async function loadStoredNote(storage) {
  await advanceTime(0);
  return (await loadStoredRecords(storage)).kickSessions[0].note;
}

describe('the summary after Finish', () => {
  it('shows the count, the duration and the time to the tenth kick', async () => {
    await openSummary(buildRunningRecords(12));
    expect(screen.getByText('12 kicks')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration: 30 minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time to 10 kicks: 10 minutes')).toBeOnTheScreen();
  });

  it('loses nothing when the app closes on it', async () => {
    await restartApp(await openSummary(buildRunningRecords(3)));
    await selectTab('Kicks');
    expect(screen.getByLabelText(/^Today.*3 kicks in 30 minutes/)).toBeOnTheScreen();
  });
});

describe('a past session', () => {
  it('shows its kicks on a timeline', async () => {
    await openPastSession();
    expect(
      screen.getByLabelText('Timeline of kicks, at 2 minutes, 30 seconds; 5 minutes'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['says that it finished automatically when it did', true, 1],
    ['does not say so when the user finished it', false, 0],
  ])('%s', async (_, isAutoFinished, expectedCount) => {
    await openPastSession({ isAutoFinished });
    expect(screen.queryAllByText('Finished automatically')).toHaveLength(expectedCount);
  });
});

describe('the note', () => {
  it('appears in the list after Done', async () => {
    await openSummary(buildRunningRecords(3));
    await enterText('Note', 'On the sofa');
    await pressButton('Done');
    expect(screen.getByLabelText(/^Today/)).toHaveTextContent(/On the sofa/);
  });

  it('opens with its saved text', async () => {
    await openPastSession({ note: 'After dinner' });
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('After dinner');
  });

  it.each([
    ['the user goes back', () => pressButton('Back')],
    ['typing pauses', () => advanceTime(1000)],
    ['the app moves to the background', () => changeAppState('background')],
  ])('is stored when %s', async (_, endEditing) => {
    const { storage } = await openPastSession({ note: 'After dinner' });
    await enterText('Note', 'After lunch');
    await endEditing();
    expect(await loadStoredNote(storage)).toBe('After lunch');
  });

  it.each([
    ['null when only spaces remain', '  ', null],
    ['200 emoji when 201 are pasted', '🙂'.repeat(201), '🙂'.repeat(200)],
  ])('is stored as %s', async (_, text, expectedNote) => {
    const { storage } = await openPastSession({ note: 'After dinner' });
    await enterText('Note', text);
    await pressButton('Done');
    expect(await loadStoredNote(storage)).toBe(expectedNote);
  });

  it.each([
    ['stops at 200 characters', 'a'.repeat(201), 200],
    ['drops the whole of an emoji that crosses the limit', `${'a'.repeat(198)}👩‍👩‍👧`, 198],
  ])('%s', async (_, text, expectedLength) => {
    await openPastSession();
    await enterText('Note', text);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(expectedLength));
    expect(screen.getByText(`${expectedLength} of 200`)).toBeOnTheScreen();
  });

  it('keeps its end when text is inserted past the limit', async () => {
    const fullNote = `${'a'.repeat(199)}z`;
    await openPastSession({ note: fullNote });
    await enterText('Note', `b${fullNote}`);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(fullNote);
  });
});
