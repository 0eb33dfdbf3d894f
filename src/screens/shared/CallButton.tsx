import { useNavigation } from '@react-navigation/native';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from 'src/components/ui/Button';
import { TextButton } from 'src/components/ui/TextButton';
import { getDialableNumber, type Contact } from 'src/domain/contact';
import { useServices, useStoreState } from 'src/hooks/useAppStore';

interface CallButtonProps {
  tone: 'warning' | 'error';
  isProminent: boolean;
}

/** Opens the dialer with the saved number, or links to the form that adds one. */
export function CallButton({ tone, isProminent }: CallButtonProps): ReactNode {
  const navigation = useNavigation();
  const contact = useStoreState(state => state.contact);
  const { openUrl, dialogs } = useServices();

  function dialContact({ phoneNumber }: Contact): void {
    openUrl(`tel:${getDialableNumber(phoneNumber)}`).catch(() =>
      dialogs.showMessage({
        title: phoneNumber,
        message: 'No call was placed. You can dial this number from any phone.',
      }),
    );
  }

  if (!contact) {
    return (
      <TextButton
        label="Add a number"
        icon={Plus}
        tone={tone}
        onPress={() => navigation.navigate('Contact')}
      />
    );
  }
  const buttonProps = {
    label: `Call ${contact.name || contact.phoneNumber}`,
    icon: PhoneCall,
    onPress: () => dialContact(contact),
  };
  return isProminent ? (
    <Button {...buttonProps} variant={tone === 'error' ? 'urgent' : 'primary'} />
  ) : (
    <TextButton {...buttonProps} tone={tone} />
  );
}
