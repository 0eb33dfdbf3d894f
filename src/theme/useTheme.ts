import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from './colors';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  shadows: { card: string; primary: string };
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = COLORS[scheme];
  const shadows = {
    card: `0 4px 16px ${colors.shadow}`,
    primary: `0 8px 20px ${colors.primaryShadow}`,
  };
  return { scheme, colors, shadows };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return THEMES[use(ColorSchemeContext)];
}

/** Builds a style sheet once for each theme and returns a hook that selects the active one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(THEMES.light)),
    dark: StyleSheet.create(createStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
