import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { SPACING } from 'src/theme/metrics';

interface FadeUpProps {
  delayMs?: number;
  children: ReactNode;
}

/** Animates once, on mount. Reanimated skips the animation under reduced motion. */
export function FadeUp({ delayMs = 0, children }: FadeUpProps): ReactNode {
  return (
    <Animated.View entering={FadeInDown.duration(360).delay(delayMs)} style={styles.group}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
});
