import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemePreference } from 'src/domain/settings';
import { resolveColorScheme } from 'src/theme/colors';
import { ColorSchemeContext } from 'src/theme/useTheme';

interface ThemeProviderProps {
  theme: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ theme, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = resolveColorScheme(theme, systemScheme);
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      {children}
    </ColorSchemeContext>
  );
}
