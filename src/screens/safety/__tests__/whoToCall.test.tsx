import { screen } from '@testing-library/react-native';

import { loadStoredRecords } from 'test/openStore';
import { CONTACT } from 'test/recordBuilders';
import { openKicks, openSettings, openWhenToCall } from 'test/timerScreens';
import { enterText, pressButton } from 'test/userActions';

const EMPTY_ROW_LABEL = 'Who to call, Add your midwife or doctor';

async function openContactForm(contact = null) {
  const services = await openSettings({ contact });
  await pressButton(/^Who to call/);
  return services;
}

async function saveNumber(text) {
  await enterText('Phone number', text);
  await pressButton('Save');
}

describe('Who to call', () => {
  it('stores the name and the number as typed, and shows them in Settings', async () => {
    const { storage } = await openContactForm();
    await enterText('Name', CONTACT.name);
    await saveNumber(CONTACT.phoneNumber);
    expect(screen.getByText('Maternity unit · +44 (0)20 7946 0000')).toBeOnTheScreen();
    expect((await loadStoredRecords(storage)).contact).toEqual(CONTACT);
  });

  it('opens with the saved name and number', async () => {
    await openContactForm(CONTACT);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(CONTACT.name);
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(CONTACT.phoneNumber);
  });

  it.each(['', 'ask at the desk', '020 7946 0000/0001'])(
    'shows an error for "%s" and keeps the saved number',
    async text => {
      const { storage } = await openContactForm(CONTACT);
      await saveNumber(text);
      expect(screen.getByRole('alert')).toHaveTextContent(/Enter one phone number/);
      expect((await loadStoredRecords(storage)).contact).toEqual(CONTACT);
    },
  );

  it('clears the error when the number is corrected', async () => {
    await openContactForm();
    await saveNumber('55');
    await enterText('Phone number', '555 010 0199');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows an error for a name that is too long', async () => {
    await openContactForm(CONTACT);
    await enterText('Name', 'a'.repeat(61));
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Use 60 characters or fewer.');
  });

  it.each([
    ['removes the number after confirmation', true, null],
    ['keeps the number when its removal is cancelled', false, CONTACT],
  ])('%s', async (_, isConfirmed, expectedContact) => {
    const { dialogs, storage } = await openContactForm(CONTACT);
    dialogs.confirmAction.mockResolvedValue(isConfirmed);
    await pressButton('Remove number');
    expect((await loadStoredRecords(storage)).contact).toEqual(expectedContact);
  });
});

describe('leaving the form', () => {
  it('asks before it discards typed text', async () => {
    const { dialogs } = await openContactForm();
    await enterText('Phone number', '555 010');
    await pressButton('Back');
    expect(dialogs.confirmAction.mock.calls).toMatchObject([[{ title: 'Discard your changes?' }]]);
    expect(screen.getByLabelText(EMPTY_ROW_LABEL)).toBeOnTheScreen();
  });

  it('keeps typed text when the user declines to discard it', async () => {
    const { dialogs } = await openContactForm();
    dialogs.confirmAction.mockResolvedValue(false);
    await enterText('Name', 'Ana');
    await pressButton('Back');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
  });

  it.each([
    ['when nothing changed', () => pressButton('Back')],
    ['after Save', () => saveNumber('555 010 0199')],
  ])('asks nothing %s', async (_, leaveForm) => {
    const { dialogs } = await openContactForm(CONTACT);
    await leaveForm();
    expect(dialogs.confirmAction).not.toHaveBeenCalled();
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('a call prompt', () => {
  it.each([
    ['+44 (0)20 7946 0000', 'tel:+442079460000'],
    ['555.010.0199', 'tel:5550100199'],
    ['(555) 010-0199 ext. 12', 'tel:5550100199,12'],
  ])('dials %s, added through its link, as %s', async (text, expectedUrl) => {
    const { openUrl } = await openKicks();
    await pressButton('Add a number');
    await saveNumber(text);
    await pressButton(`Call ${text}`);
    expect(openUrl.mock.calls).toEqual([[expectedUrl]]);
  });

  it('shows the number on a device that cannot dial', async () => {
    const { openUrl, dialogs } = await openWhenToCall({ contact: CONTACT });
    openUrl.mockRejectedValue(new Error('No app handles tel: URLs.'));
    await pressButton('Call Maternity unit');
    expect(dialogs.showMessage.mock.calls).toMatchObject([[{ title: CONTACT.phoneNumber }]]);
  });
});
