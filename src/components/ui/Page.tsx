import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, useTheme } from 'src/theme/useTheme';

/** The page background with its glow. children start below the status bar. */
export function Page({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <LinearGradient colors={[colors.backgroundGlow, colors.background]} style={styles.glow} />
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 200, opacity: 0.85 },
}));
