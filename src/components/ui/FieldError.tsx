import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from 'src/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon icon={CircleAlert} color="error" size={18} />
      <Text variant="captionMedium" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
});
