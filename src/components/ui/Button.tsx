import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorToken } from 'src/theme/colors';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';
import { createStyleHook } from 'src/theme/useTheme';

import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'destructive' | 'urgent';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  disabled?: boolean;
}

const CONTENT_COLORS: Record<ButtonVariant | 'disabled', ColorToken> = {
  primary: 'onGradient',
  tonal: 'primary',
  outline: 'text',
  destructive: 'error',
  urgent: 'onError',
  disabled: 'secondaryText',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  disabled = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useScreenSize();
  const appearance = disabled ? 'disabled' : variant;
  const color = CONTENT_COLORS[appearance];
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, styles[appearance]]}>
      {appearance === 'primary' && <GradientFill borderRadius={RADIUS.button} />}
      {icon && !hasLargeText && <Icon icon={icon} color={color} size={18} />}
      <Text
        variant={isCompact ? 'rowStrong' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
  primary: { boxShadow: shadows.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  destructive: { backgroundColor: colors.errorContainer },
  urgent: { backgroundColor: colors.error },
  disabled: { backgroundColor: colors.border },
}));
