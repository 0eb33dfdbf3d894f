import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientFill } from 'src/components/ui/GradientFill';
import { Icon } from 'src/components/ui/Icon';
import { PressableScale } from 'src/components/ui/PressableScale';
import { Text } from 'src/components/ui/Text';
import type { Contraction } from 'src/domain/contractions';
import { useActions, useServices } from 'src/hooks/useAppStore';
import { ElapsedTime } from 'src/screens/shared/ElapsedTime';
import { RADIUS, SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';
import { createStyleHook } from 'src/theme/useTheme';

interface ContractionButtonProps {
  runningContraction?: Contraction;
}

const START_APPEARANCE = {
  label: 'Start',
  hint: 'When a contraction begins',
  icon: CirclePlay,
  color: 'onGradient',
} as const;
const STOP_APPEARANCE = {
  label: 'Stop',
  hint: 'When it ends',
  icon: CircleStop,
  color: 'primary',
} as const;

export function ContractionButton({ runningContraction }: ContractionButtonProps): ReactNode {
  const styles = useStyles();
  const { toggleContraction } = useActions();
  const { playHaptic, logError } = useServices();
  const { isShort, hasLargeText } = useScreenSize();
  const { label, hint, icon, color } = runningContraction ? STOP_APPEARANCE : START_APPEARANCE;

  function handlePress(): void {
    if (toggleContraction()) playHaptic().catch(logError);
  }

  return (
    <PressableScale
      aria-label={`${label} contraction`}
      onPress={handlePress}
      style={[
        styles.button,
        { minHeight: isShort ? 76 : 100 },
        runningContraction && styles.running,
      ]}>
      {!runningContraction && <GradientFill borderRadius={RADIUS.hero} />}
      {!hasLargeText && <Icon icon={icon} color={color} size={44} />}
      <View style={styles.texts}>
        <Text variant="title" color={color}>
          {label}
        </Text>
        <Text variant="barSubtitle" color={color}>
          {hint}
        </Text>
      </View>
      {runningContraction && <ElapsedTime startedAt={runningContraction.startedAt} color={color} />}
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.hero,
  },
  running: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
}));
