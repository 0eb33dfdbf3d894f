import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from 'src/components/ui/Button';
import { Card } from 'src/components/ui/Card';
import { PageIntro } from 'src/components/ui/PageIntro';
import { TextField } from 'src/components/ui/TextField';
import { contactSchema, type Contact } from 'src/domain/contact';
import { useActions, useServices, useStoreState } from 'src/hooks/useAppStore';
import { CorruptRecordNotice } from 'src/screens/shared/CorruptRecordNotice';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { StackHeader } from 'src/screens/shared/StackHeader';
import { SPACING } from 'src/theme/metrics';

import { useDiscardGuard } from './useDiscardGuard';

function getFieldError(fieldName: keyof Contact, text: string): string | undefined {
  return contactSchema.shape[fieldName].safeParse(text).error?.issues[0]?.message;
}

export function ContactScreen(): ReactNode {
  const contact = useStoreState(state => state.contact);
  const { setContact } = useActions();
  const { dialogs } = useServices();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: contact ?? { name: '', phoneNumber: '' },
  });
  const { field: nameField } = useController({
    control,
    name: 'name',
    rules: { validate: text => getFieldError('name', text) },
  });
  const { field: numberField } = useController({
    control,
    name: 'phoneNumber',
    rules: { validate: text => getFieldError('phoneNumber', text) },
  });
  const closeScreen = useDiscardGuard(formState.isDirty);

  function saveContact(nextContact: Contact | null): void {
    setContact(nextContact);
    closeScreen();
  }

  const handleSave = handleSubmit(values => saveContact(contactSchema.parse(values)));

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Remove this number?',
      message: 'Call prompts will no longer open your dialer.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) saveContact(null);
  }

  return (
    <Screen header={<StackHeader title="Who to call" />}>
      <ScrollContent footer={<Button label="Save" onPress={handleSave} />}>
        <PageIntro
          title="One tap away"
          text="Save the number your midwife or doctor asked you to use day and night."
        />
        <CorruptRecordNotice name="contact" />
        <Card style={styles.fields}>
          <TextField
            label="Phone number"
            keyboardType="phone-pad"
            autoComplete="off"
            value={numberField.value}
            onChangeText={numberField.onChange}
            error={formState.errors.phoneNumber?.message}
          />
          <TextField
            label="Name"
            detail="Optional"
            placeholder="Such as “Maternity unit”"
            autoComplete="off"
            value={nameField.value}
            onChangeText={nameField.onChange}
            error={formState.errors.name?.message}
          />
        </Card>
        {contact && (
          <Button label="Remove number" variant="destructive" isCompact onPress={confirmRemoval} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
});
