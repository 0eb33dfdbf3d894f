import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from 'test/createTestServices';
import { buildLmpInput, fillDatingForm, renderDatingForm } from 'test/datingForm';
import { renderApp, restartApp } from 'test/renderApp';
import { pressButton, resumeAppAt, selectOption } from 'test/userActions';

const PREGNANCY_KEY = 'tenmoon.pregnancy';
const SETTINGS_KEY = 'tenmoon.settings';

// These records omit every optional field: outcome, previousPregnancyEndedAt and careSchedule.
const MINIMAL_ENTRIES = {
  [PREGNANCY_KEY]: JSON.stringify({
    version: 1,
    data: {
      id: 'pregnancy-1',
      method: 'lmp',
      inputDate: '2026-01-01',
      cycleLengthDays: 28,
      scanWeeks: null,
      scanDays: null,
      lmpEquivalent: '2026-01-01',
      dueDate: '2026-10-08',
      createdAt: '2026-02-01T09:00:00Z',
      updatedAt: '2026-02-01T09:00:00Z',
    },
  }),
  [SETTINGS_KEY]: JSON.stringify({
    version: 1,
    data: { theme: 'dark', units: 'imperial', disclaimerAcceptedAt: '2026-02-01T09:00:00Z' },
  }),
};
const CORRUPT_TEXT = '{"version":1,"data":{"id"';

function renderStoredEntries(entries) {
  return renderApp({ storage: createMemoryStorage({ ...MINIMAL_ENTRIES, ...entries }) });
}

async function saveLmp() {
  await fillDatingForm(buildLmpInput('2026-01-01'));
  await pressButton('Save');
}

describe('records without the optional fields', () => {
  it('open with their dates and settings', async () => {
    const { setSystemTheme } = await renderStoredEntries();
    expect(screen.getByText('17w 1d')).toBeOnTheScreen();
    expect(screen.getByText('≈ 5 oz')).toBeOnTheScreen();
    expect(setSystemTheme).toHaveBeenLastCalledWith('dark');
  });
});

describe.each([PREGNANCY_KEY, SETTINGS_KEY])('a rejected read of %s', rejectedKey => {
  let storage;
  let readItem;

  beforeEach(async () => {
    storage = createMemoryStorage(MINIMAL_ENTRIES);
    readItem = storage.getItem.getMockImplementation();
    storage.getItem.mockImplementation(key =>
      key === rejectedKey ? Promise.reject(new Error('I/O error')) : readItem(key),
    );
    await renderApp({ storage });
  });

  it('offers Retry as the only action', () => {
    expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
  });

  it('changes nothing stored while reads keep failing', async () => {
    await pressButton('Retry');
    await resumeAppAt('2026-05-02T12:00:00Z');
    expect(Object.fromEntries(storage.entries)).toEqual(MINIMAL_ENTRIES);
  });

  it('opens the stored pregnancy when Retry succeeds', async () => {
    storage.getItem.mockImplementation(readItem);
    await pressButton('Retry');
    expect(screen.getByText('17w 1d')).toBeOnTheScreen();
  });
});

describe('a corrupt Pregnancy', () => {
  let services;

  beforeEach(async () => {
    services = await renderStoredEntries({ [PREGNANCY_KEY]: CORRUPT_TEXT });
  });

  it('routes to Dating Setup, which says why', () => {
    expect(screen.getByText('What do you know so far?')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/saved dates couldn’t be read/);
  });

  it('is absent on Home', async () => {
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Set your dates' })).toBeOnTheScreen();
  });

  it('is quarantined when new dates replace it', async () => {
    await pressButton('Last period');
    await saveLmp();
    expect(services.storage.entries.get(`${PREGNANCY_KEY}.quarantine.0`)).toBe(CORRUPT_TEXT);
  });

  it('is not overwritten when the quarantine write fails', async () => {
    services.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await pressButton('Last period');
    await saveLmp();
    expect(services.storage.entries.get(PREGNANCY_KEY)).toBe(CORRUPT_TEXT);
  });
});

describe('corrupt Settings', () => {
  it('lead to Welcome, then to a prefilled Dating Setup', async () => {
    await renderStoredEntries({ [SETTINGS_KEY]: CORRUPT_TEXT });
    await pressButton('I understand');
    expect(screen.getByLabelText('First day of last period')).toHaveDisplayValue('2026-01-01');
  });

  it('are quarantined beside an earlier copy before they are overwritten', async () => {
    const { storage } = await renderStoredEntries({
      [SETTINGS_KEY]: CORRUPT_TEXT,
      [`${SETTINGS_KEY}.quarantine.0`]: 'earlier copy',
    });
    await pressButton('I understand');
    expect(storage.setItem.mock.calls).toEqual([
      [`${SETTINGS_KEY}.quarantine.1`, CORRUPT_TEXT],
      [SETTINGS_KEY, expect.any(String)],
    ]);
  });
});

describe('a failed write of the Pregnancy', () => {
  let services;

  beforeEach(async () => {
    services = await renderDatingForm('Last period');
    services.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await saveLmp();
  });

  it('keeps the dates on Home, with an inline error', () => {
    expect(screen.getByText('160 days to go')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });

  it('clears the error when Retry succeeds', async () => {
    await pressButton('Retry');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('is stored by Retry', async () => {
    await pressButton('Retry');
    await restartApp(services);
    expect(screen.getByText('17w 1d')).toBeOnTheScreen();
  });

  it('stops the queue before a later Settings write while it keeps failing', async () => {
    services.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await pressButton('Settings');
    await selectOption('Dark');
    expect(services.storage.setItem).not.toHaveBeenCalledWith(SETTINGS_KEY, expect.anything());
  });
});

describe('a failed write of Settings', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderStoredEntries());
    storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await pressButton('Settings');
    await selectOption('Metric');
  });

  it('keeps the choice on screen', () => {
    expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
  });

  it('is stored by a second Retry after the first one fails', async () => {
    storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await pressButton('Retry');
    await pressButton('Retry');
    expect(JSON.parse(storage.entries.get(SETTINGS_KEY)).data.units).toBe('metric');
  });
});
