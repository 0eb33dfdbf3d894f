import { Alert } from 'react-native';

import type { Dialogs } from 'src/services/types';

export const nativeDialogs: Dialogs = {
  confirmAction: ({ title, message, confirmLabel, confirmStyle = 'destructive' }) =>
    new Promise(resolve => {
      Alert.alert(
        title,
        message,
        [
          { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: confirmStyle, onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  showMessage: ({ title, message }) => Alert.alert(title, message),
};
