import { screen } from '@testing-library/react-native';

import { buildFinishedSession } from 'dev/samples/sampleRecords';
import { buildLmpInput, fillDatingForm } from 'test/datingForm';
import { pressSettingsRow } from 'test/navigation';
import { STOPPED_OUTCOME } from 'test/recordBuilders';
import { restartApp } from 'test/renderApp';
import { renderPregnancy } from 'test/renderPregnancy';
import { enterText, pressButton, selectTab } from 'test/userActions';

const BIRTH_OUTCOME = {
  type: 'birth',
  birthDate: '2026-10-03',
  recordedAt: '2026-10-04T09:00:00.000Z',
};
const KICK_RECORDS = { kickSessions: [buildFinishedSession('2026-04-30T18:00:00.000Z', 7)] };
const TRACKING_TEXT =
  /\d+w \dd|\d+ weeks?, \d day|week \d|trimester|About as|to go\b|days? over|Oct 8|Set your dates/i;

async function enterBirthDate(birthDate) {
  await pressSettingsRow('Baby is here');
  await enterText('Birth date', birthDate);
}

describe('Baby is here', () => {
  it('is not on Home before the due date', async () => {
    await renderPregnancy({ ageDays: 279 });
    expect(screen.queryByText('Baby is here')).not.toBeOnTheScreen();
  });

  it('opens from Home on the due date, with Save disabled', async () => {
    await renderPregnancy({ ageDays: 280 });
    await pressButton('Baby is here');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it.each([
    ['2026-10-09', /in the future/],
    ['2025-12-31', /before this pregnancy/],
  ])('rejects a birth date of %s on 2026-10-08', async (birthDate, expectedError) => {
    await renderPregnancy({ ageDays: 280 });
    await enterBirthDate(birthDate);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the birth date and the age at birth on Home', async () => {
    const services = await renderPregnancy({ ageDays: 280 });
    await enterBirthDate('2026-10-03');
    await pressButton('Save');
    await restartApp(services);
    expect(screen.getByText('Oct 3, 2026')).toBeOnTheScreen();
    expect(screen.getByText('39w 2d')).toBeOnTheScreen();
  });

  it('stops the size, the countdown and the 42-week advice', async () => {
    await renderPregnancy({ ageDays: 300, outcome: BIRTH_OUTCOME });
    expect(screen.queryByText(/About as|days over|still pregnant/)).not.toBeOnTheScreen();
  });

  it('lets the user correct the birth date', async () => {
    await renderPregnancy({ ageDays: 280, outcome: BIRTH_OUTCOME });
    await pressSettingsRow('Edit birth date');
    await enterText('Birth date', '2026-10-08');
    await pressButton('Save');
    expect(screen.getByLabelText('Born at: 40 weeks, 0 days')).toBeOnTheScreen();
  });
});

describe('Stop tracking', () => {
  let services;

  beforeEach(async () => {
    services = await renderPregnancy({ records: KICK_RECORDS });
    await pressSettingsRow('Stop tracking');
  });

  it('turns tracking off in one step, and it stays off after a restart', async () => {
    await pressButton('Stop and keep my data');
    await restartApp(services);
    expect(screen.getByText('Tracking is off')).toBeOnTheScreen();
  });

  it('leads to a Home with no congratulation and no assumption', async () => {
    await pressButton('Stop and keep my data');
    expect(screen.getByText('Tracking is off')).toBeOnTheScreen();
    expect(screen.queryByText(/congratulat|baby|birth|loss|sorry|good/i)).not.toBeOnTheScreen();
  });

  it('deletes as Delete all data does', async () => {
    await pressButton('Stop and delete all data');
    expect(services.storage.entries.size).toBe(0);
    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('goes on tracking when the deletion is cancelled', async () => {
    services.dialogs.confirmAction.mockResolvedValue(false);
    await pressButton('Stop and delete all data');
    await restartApp(services);
    expect(screen.getByText('17w 1d')).toBeOnTheScreen();
  });
});

describe('while tracking is off', () => {
  it.each([
    ['Home', () => selectTab('Home')],
    ['Journey', () => selectTab('Journey')],
    ['Kicks', () => selectTab('Kicks')],
    ['When to call', () => pressButton('When to call')],
    ['Settings', () => pressButton('Settings')],
    ['Add the widget', () => pressSettingsRow('Add the widget')],
    ['Back up or restore', () => pressSettingsRow('Back up or restore')],
  ])('%s shows no week, size, countdown or "Set your dates"', async (_name, openScreen) => {
    await renderPregnancy({ outcome: STOPPED_OUTCOME, records: KICK_RECORDS });
    await openScreen();
    expect(screen.queryByText(TRACKING_TEXT)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText(TRACKING_TEXT)).not.toBeOnTheScreen();
  });
});

describe.each([
  ['a birth', BIRTH_OUTCOME, 'Undo “Baby is here”'],
  ['Stop tracking', STOPPED_OUTCOME, 'Resume tracking'],
])('on 2026-10-08, after %s', (_name, outcome, undoLabel) => {
  let services;

  beforeEach(async () => {
    services = await renderPregnancy({ ageDays: 280, outcome, records: KICK_RECORDS });
  });

  it('undo restores the saved dates', async () => {
    await pressSettingsRow(undoLabel);
    await restartApp(services);
    expect(screen.getByText('Due today')).toBeOnTheScreen();
  });

  it('a cancelled undo changes nothing', async () => {
    services.dialogs.confirmAction.mockResolvedValue(false);
    await pressSettingsRow(undoLabel);
    expect(services.storage.setItem).not.toHaveBeenCalled();
  });

  describe('a new pregnancy', () => {
    beforeEach(async () => {
      await pressSettingsRow('Start a new pregnancy');
      await pressButton('Last period');
      await fillDatingForm(buildLmpInput('2026-10-06'));
    });

    it('is not compared with the earlier due date', () => {
      expect(screen.queryByText(/than before/)).not.toBeOnTheScreen();
    });

    it('is tracked on Home', async () => {
      await pressButton('Save');
      expect(screen.getByText('278 days to go')).toBeOnTheScreen();
    });

    it('keeps the earlier kick sessions', async () => {
      await pressButton('Save');
      await selectTab('Kicks');
      expect(screen.getByRole('button', { name: /7 kicks/ })).toBeOnTheScreen();
    });
  });
});
