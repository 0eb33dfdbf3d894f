import { screen } from '@testing-library/react-native';

import { getWidgetSnapshot } from 'src/widget/snapshot';
import { createMemoryStorage } from 'test/createTestServices';
import storedEntries from 'test/fixtures/storage-v1.json';
import { renderApp, restartApp } from 'test/renderApp';
import { delayWrites } from 'test/storageFaults';
import { advanceTime, pressButton, selectOption, selectTab } from 'test/userActions';

const WRITE_DELAY_MS = 10;
const DELETION_TIMEOUT_MS = 1000;

const queryWelcome = () => screen.queryByRole('button', { name: 'I understand' });

/** Opens Settings over every record type and two quarantined values. */
async function renderPopulatedSettings() {
  const storage = createMemoryStorage({
    ...storedEntries,
    'tenmoon.pregnancy.quarantine.0': '{',
    'tenmoon.settings.quarantine.0': '{',
  });
  const services = await renderApp({ now: '2026-06-14T19:30:00Z', storage });
  await pressButton('Settings');
  return services;
}

describe('Delete all data', () => {
  it('removes nothing when the user cancels', async () => {
    const { dialogs, storage } = await renderPopulatedSettings();
    dialogs.confirmAction.mockResolvedValue(false);
    await pressButton('Delete all data');
    expect(storage.removeItem).not.toHaveBeenCalled();
  });

  it('returns to Welcome', async () => {
    await renderPopulatedSettings();
    await pressButton('Delete all data');
    expect(queryWelcome()).toBeOnTheScreen();
  });

  it('removes every key, the quarantine keys included', async () => {
    const { storage } = await renderPopulatedSettings();
    await pressButton('Delete all data');
    expect([...storage.entries.keys()]).toEqual([]);
  });

  it('removes Settings last', async () => {
    const { storage } = await renderPopulatedSettings();
    await pressButton('Delete all data');
    expect(storage.removeItem).toHaveBeenLastCalledWith('tenmoon.settings');
  });

  it('deletes exported temporary files', async () => {
    const { files } = await renderPopulatedSettings();
    files.deleteTemporaryFiles.mockClear();
    await pressButton('Delete all data');
    expect(files.deleteTemporaryFiles).toHaveBeenCalled();
  });

  it('resets the widget to "Set your dates"', async () => {
    const { widget } = await renderPopulatedSettings();
    await pressButton('Delete all data');
    expect(getWidgetSnapshot(...widget.update.mock.lastCall).title).toBe('Set your dates');
  });

  it('empties the session list', async () => {
    await renderPopulatedSettings();
    await pressButton('Delete all data');
    await pressButton('I understand');
    await pressButton('Back');
    await selectTab('Kicks');
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });
});

describe('Delete all data with a pending write', () => {
  it('removes a record whose write was in progress', async () => {
    const { storage } = await renderPopulatedSettings();
    delayWrites(storage, WRITE_DELAY_MS);
    await selectOption('Dark');
    await pressButton('Delete all data');
    await advanceTime(DELETION_TIMEOUT_MS);
    expect([...storage.entries.keys()]).toEqual([]);
  });

  it('removes a record that is saved during the deletion', async () => {
    const { storage } = await renderPopulatedSettings();
    delayWrites(storage, WRITE_DELAY_MS);
    await pressButton('Delete all data');
    await pressButton('Edit dates');
    await pressButton('Save');
    await advanceTime(DELETION_TIMEOUT_MS);
    expect([...storage.entries.keys()]).toEqual([]);
  });

  describe('that has failed', () => {
    let storage;

    beforeEach(async () => {
      ({ storage } = await renderPopulatedSettings());
      storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
      await pressButton('Edit dates');
      await pressButton('Save');
      await pressButton('Settings');
      await pressButton('Delete all data');
    });

    it('clears the save error', () => {
      expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });

    it('does not write that record with the next save', async () => {
      await pressButton('I understand');
      expect([...storage.entries.keys()]).toEqual(['tenmoon.settings']);
    });
  });
});

describe.each([
  ['storage', 'removeItem'],
  ['files', 'deleteTemporaryFiles'],
  ['widget', 'update'],
])('Delete all data when %s.%s rejects', (serviceName, methodName) => {
  let services;
  let restoreMethod;

  beforeEach(async () => {
    services = await renderPopulatedSettings();
    const method = services[serviceName][methodName];
    const implementation = method.getMockImplementation();
    restoreMethod = () => method.mockImplementation(implementation);
    method.mockRejectedValue(new Error('I/O error'));
    await pressButton('Delete all data');
  });

  it('says that the deletion failed', () => {
    expect(services.dialogs.showMessage).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Not everything was deleted' }),
    );
  });

  it('does not show Welcome, before or after a restart', async () => {
    expect(queryWelcome()).not.toBeOnTheScreen();
    await restartApp(services);
    expect(queryWelcome()).not.toBeOnTheScreen();
  });

  it('completes on the next attempt', async () => {
    restoreMethod();
    await pressButton('Delete all data');
    expect([...services.storage.entries.keys()]).toEqual([]);
  });
});
