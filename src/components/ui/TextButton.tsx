import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from 'src/theme/colors';
import { MIN_TARGET_SIZE, SPACING } from 'src/theme/metrics';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  tone?: Tone;
}

export function TextButton({ label, icon, onPress, tone = 'primary' }: TextButtonProps): ReactNode {
  return (
    <PressableScale aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} color={tone} size={16} />
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
