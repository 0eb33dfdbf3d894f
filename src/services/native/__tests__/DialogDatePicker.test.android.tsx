import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { DialogDatePicker } from 'src/services/native/DialogDatePicker';
import { renderDatingForm } from 'test/datingForm';
import { getDisplayedDate, getPickedTimestamp, LOCAL_TIMES_ON_MAY_1 } from 'test/nativeDatePicker';
import { pressSettingsRow } from 'test/navigation';
import { pressButton } from 'test/userActions';

const FIELD_NAME = /^Transfer date/;

const openDialog = NativeModules.RNCDatePicker.open;

async function pickDate(date) {
  openDialog.mockImplementationOnce(async ({ value, timeZoneName }) => ({
    action: 'dateSetAction',
    timestamp: getPickedTimestamp(date, value, timeZoneName),
  }));
  await pressButton(FIELD_NAME);
}

async function cancelDialog() {
  openDialog.mockResolvedValueOnce({ action: 'dismissedAction' });
  await pressButton(FIELD_NAME);
}

function getInitialDialogDate() {
  const [{ value, timeZoneName }] = openDialog.mock.lastCall;
  return getDisplayedDate(value, timeZoneName);
}

describe.each(LOCAL_TIMES_ON_MAY_1)('DialogDatePicker in $timeZone', localTime => {
  beforeEach(async () => {
    openDialog.mockReset();
    await renderDatingForm('IVF day 5', { ...localTime, DatePicker: DialogDatePicker });
  });

  it('opens on the local date', async () => {
    await cancelDialog();
    expect(getInitialDialogDate()).toBe('2026-05-01');
  });

  it('passes the picked day to the form', async () => {
    await pickDate('2026-02-01');
    expect(screen.getByText('Oct 20, 2026')).toBeOnTheScreen();
  });

  it('chooses no date when the dialog is cancelled', async () => {
    await cancelDialog();
    expect(screen.getByLabelText(FIELD_NAME)).toHaveTextContent('Choose a date');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the chosen date when the dialog is cancelled', async () => {
    await pickDate('2026-02-01');
    await cancelDialog();
    expect(screen.getByRole('button', { name: 'Transfer date, Feb 1, 2026' })).toBeOnTheScreen();
  });

  it('reopens on the saved date', async () => {
    await pickDate('2026-02-01');
    await pressButton('Save');
    await pressSettingsRow('Edit dates');
    await cancelDialog();
    expect(getInitialDialogDate()).toBe('2026-02-01');
  });
});
