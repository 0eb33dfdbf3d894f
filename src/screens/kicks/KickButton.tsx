import Footprints from 'lucide-react-native/icons/footprints';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientFill } from 'src/components/ui/GradientFill';
import { Icon } from 'src/components/ui/Icon';
import { PressableScale } from 'src/components/ui/PressableScale';
import { Text } from 'src/components/ui/Text';
import { useActions, useServices } from 'src/hooks/useAppStore';
import { RADIUS, SPACING } from 'src/theme/metrics';
import { createStyleHook } from 'src/theme/useTheme';

interface KickButtonProps {
  /** Leaves room for an urgent prompt. */
  isCompact: boolean;
}

const MIN_DIAMETER = 134;
const MAX_DIAMETER = 280;
/** The height that the rest of the counter screen takes, safe areas aside. */
const RESERVED_HEIGHT = 512;

export const KickButton = memo(function KickButton({ isCompact }: KickButtonProps): ReactNode {
  const styles = useStyles();
  const { recordKick } = useActions();
  const { playHaptic, logError } = useServices();
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const diameter = isCompact ? MIN_DIAMETER : clamp(freeHeight, MIN_DIAMETER, MAX_DIAMETER);

  const rippleProgress = useSharedValue(1);
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 0.4 * (1 - rippleProgress.get()),
    transform: [{ scale: 0.86 + 0.34 * rippleProgress.get() }],
  }));

  function handlePress(): void {
    if (!recordKick()) return;
    playHaptic().catch(logError);
    rippleProgress.set(0);
    rippleProgress.set(withTiming(1, { duration: 600 }));
  }

  return (
    <View style={styles.container}>
      <PressableScale
        aria-label="Kick"
        accessibilityHint="Counts one movement"
        onPress={handlePress}
        style={styles.outerCircle}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.ripple, rippleStyle]} />
        <View style={[styles.innerCircle, { width: diameter, height: diameter }]}>
          <GradientFill borderRadius={diameter / 2} />
          <Icon icon={Footprints} color="onGradient" size={diameter / 4} />
          <Text variant={diameter < 160 ? 'titleSmall' : 'displaySmall'} color="onGradient">
            Kick
          </Text>
        </View>
      </PressableScale>
      <Text variant="caption" color="secondaryText" align="center">
        Count kicks, rolls and flutters, not hiccups
      </Text>
    </View>
  );
});

const useStyles = createStyleHook(({ colors, shadows }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  outerCircle: {
    padding: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  innerCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: shadows.primary,
  },
  ripple: { pointerEvents: 'none', borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
