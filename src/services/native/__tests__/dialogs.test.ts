import { Alert } from 'react-native';

import { nativeDialogs } from 'src/services/native/dialogs';

const CONFIRMATION = { title: 'Delete?', message: 'This is final.', confirmLabel: 'Delete' };

const showAlert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

beforeEach(() => showAlert.mockClear());

describe('confirmAction', () => {
  it('shows a dismissible alert with Cancel and a destructive action', () => {
    nativeDialogs.confirmAction(CONFIRMATION);
    expect(showAlert.mock.lastCall).toMatchObject([
      'Delete?',
      'This is final.',
      [
        { text: 'Cancel', style: 'cancel' },
        { text: 'Delete', style: 'destructive' },
      ],
      { cancelable: true },
    ]);
  });

  it.each([
    [true, 'Delete'],
    [false, 'Cancel'],
  ])('resolves to %s when the user presses %s', async (expectedResult, buttonText) => {
    const result = nativeDialogs.confirmAction(CONFIRMATION);
    const [, , buttons] = showAlert.mock.lastCall;
    buttons.find(({ text }) => text === buttonText).onPress();
    await expect(result).resolves.toBe(expectedResult);
  });

  it('resolves to false when the alert is dismissed without a button', async () => {
    const result = nativeDialogs.confirmAction(CONFIRMATION);
    const [, , , options] = showAlert.mock.lastCall;
    options.onDismiss();
    await expect(result).resolves.toBe(false);
  });
});

describe('showMessage', () => {
  it('shows an alert with the title and the message', () => {
    nativeDialogs.showMessage({ title: 'Not saved', message: 'Try again.' });
    expect(showAlert).toHaveBeenCalledWith('Not saved', 'Try again.');
  });
});
