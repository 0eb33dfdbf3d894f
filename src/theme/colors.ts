import type { ThemePreference } from 'src/domain/settings';

export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FFF8F0',
  backgroundGlow: '#FFDDE3',
  surface: '#FFFFFF',
  /** The selected segment, on a track of the border color. */
  raisedSurface: '#FFFFFF',
  border: '#F2E1DE',
  /** Outlines of inputs, at 3:1 against the surface. */
  outline: '#A88791',
  text: '#2D1B26',
  secondaryText: '#7A5361',
  primary: '#B82D5E',
  primaryContainer: '#FFE8EF',
  gradientStart: '#CE3B6A',
  gradientEnd: '#8F2457',
  onGradient: '#FFFFFF',
  gradientTrack: '#FFFFFF3D',
  gradientHighlight: '#FFFFFF12',
  gradientShade: '#2D1B2633',
  secondary: '#5F3A96',
  secondaryContainer: '#F0E6FA',
  tertiary: '#1F6B4A',
  tertiaryContainer: '#DFF3E7',
  warning: '#8A4514',
  warningContainer: '#FFE9D6',
  error: '#B3261E',
  errorContainer: '#FFE4E0',
  onError: '#FFFFFF',
  illustrationDisc: '#FFFFFF8C',
  shadow: '#8F245712',
  primaryShadow: '#B82D5E42',
} as const;

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, `#${string}`>;

const darkColors: Colors = {
  background: '#1B141B',
  backgroundGlow: '#381B2B',
  surface: '#291F29',
  raisedSurface: '#5A4557',
  border: '#3C2E3B',
  outline: '#8C7482',
  text: '#FBF1F4',
  secondaryText: '#C4ABB6',
  primary: '#FFA3BC',
  primaryContainer: '#43222F',
  gradientStart: '#A02F5B',
  gradientEnd: '#571D47',
  onGradient: '#FFFFFF',
  gradientTrack: '#FFFFFF3D',
  gradientHighlight: '#FFFFFF0F',
  gradientShade: '#1B141B40',
  secondary: '#D3BCF7',
  secondaryContainer: '#322745',
  tertiary: '#9ADDB9',
  tertiaryContainer: '#1D352B',
  warning: '#F7C59B',
  warningContainer: '#3D2A1F',
  error: '#FF9C94',
  errorContainer: '#481F1F',
  onError: '#2D0F0D',
  illustrationDisc: '#FFFFFF12',
  shadow: '#00000033',
  primaryShadow: '#A02F5B33',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export function resolveColorScheme(theme: ThemePreference, systemScheme: ColorScheme): ColorScheme {
  return theme === 'system' ? systemScheme : theme;
}

/** A foreground token that has a matching `${Tone}Container` background. */
export type Tone = 'primary' | 'secondary' | 'tertiary' | 'warning' | 'error';
