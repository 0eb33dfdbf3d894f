import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { MIN_TARGET_SIZE, RADIUS } from 'src/theme/metrics';
import { createStyleHook } from 'src/theme/useTheme';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: 'surface' | 'tonal' | 'plain';
  disabled?: boolean;
}

const ICON_COLORS = {
  surface: 'text',
  tonal: 'primary',
  plain: 'secondaryText',
  disabled: 'outline',
} as const;

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'surface',
  disabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const appearance = disabled ? 'disabled' : variant;
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[appearance]]}>
      <Icon icon={icon} color={ICON_COLORS[appearance]} />
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  tonal: { backgroundColor: colors.primaryContainer },
  plain: {},
  disabled: { borderWidth: 1, borderColor: colors.border },
}));
