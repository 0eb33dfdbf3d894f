import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from 'src/hooks/useAppStore';

/** Asks before a screen with unsaved changes closes. Returns a function that closes it unasked. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isClosing, async ({ data }) => {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Discard your changes?',
      message: 'What you typed hasn’t been saved.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Runs after the render that lifts the guard.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
