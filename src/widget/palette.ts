import type { ThemePreference } from 'src/domain/settings';
import { COLORS, resolveColorScheme, type Colors, type ColorScheme } from 'src/theme/colors';

/** Only the tokens that widgets use, because every iOS timeline entry stores a copy. */
export type WidgetPalette = Pick<
  Colors,
  'background' | 'border' | 'primary' | 'primaryContainer' | 'secondaryText' | 'text'
>;

/** Indexed by the system's color scheme, which can change while the app is closed. */
export type WidgetPalettes = Record<ColorScheme, WidgetPalette>;

/** The iOS lock screen and tinted home screens discard hue, so these colors differ in opacity. */
export const MONOCHROME_PALETTE: WidgetPalette = {
  background: `${COLORS.dark.background}00`,
  border: COLORS.dark.gradientTrack,
  primary: COLORS.dark.onGradient,
  primaryContainer: COLORS.dark.gradientTrack,
  secondaryText: COLORS.dark.onGradient,
  text: COLORS.dark.onGradient,
};

function getWidgetPalette(theme: ThemePreference, systemScheme: ColorScheme): WidgetPalette {
  const { background, border, primary, primaryContainer, secondaryText, text } =
    COLORS[resolveColorScheme(theme, systemScheme)];
  return { background, border, primary, primaryContainer, secondaryText, text };
}

export function getWidgetPalettes(theme: ThemePreference): WidgetPalettes {
  return { light: getWidgetPalette(theme, 'light'), dark: getWidgetPalette(theme, 'dark') };
}
