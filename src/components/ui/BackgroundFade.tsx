import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from 'src/theme/useTheme';

interface BackgroundFadeProps {
  /** The fraction of the height from which the fade is opaque. */
  opaqueFrom?: number;
  style: StyleProp<ViewStyle>;
}

/** Fades scrolling content into the page background where a pinned control covers it. */
export function BackgroundFade({ opaqueFrom = 1, style }: BackgroundFadeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[`${colors.background}00`, colors.background]}
      locations={[0, opaqueFrom]}
      style={[styles.fade, style]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
