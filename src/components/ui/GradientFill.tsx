import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from 'src/theme/useTheme';

interface GradientFillProps {
  borderRadius: number;
}

/** Fills its parent with the brand gradient. Render it as the first child. */
export function GradientFill({ borderRadius }: GradientFillProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={[0, 0]}
      end={[1, 1]}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
