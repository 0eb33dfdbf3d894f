import type { TextStyle } from 'react-native';

import type { FontFamily } from './fonts';

// Each weight is its own family. With fontWeight, Android falls back to the system font.
type FontStyle = TextStyle & { fontFamily: FontFamily };

const serif: FontStyle = { fontFamily: 'PlayfairDisplay_700Bold', fontVariant: ['lining-nums'] };
const regular: FontStyle = { fontFamily: 'Inter_400Regular' };
const medium: FontStyle = { fontFamily: 'Inter_500Medium' };
const semibold: FontStyle = { fontFamily: 'Inter_600SemiBold' };

export const TYPOGRAPHY = {
  display: { ...serif, fontSize: 48, lineHeight: 58 },
  displaySmall: { ...serif, fontSize: 38, lineHeight: 48 },
  title: { ...serif, fontSize: 30, lineHeight: 38 },
  titleSmall: { ...serif, fontSize: 24, lineHeight: 30 },
  heading: { ...serif, fontSize: 21, lineHeight: 28 },
  timer: { ...semibold, fontSize: 32, lineHeight: 40, fontVariant: ['tabular-nums'] },
  body: { ...regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { ...semibold, fontSize: 16, lineHeight: 22 },
  row: { ...regular, fontSize: 15, lineHeight: 22 },
  rowStrong: { ...semibold, fontSize: 15, lineHeight: 22 },
  caption: { ...regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { ...medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { ...semibold, fontSize: 13, lineHeight: 18 },
  label: {
    ...semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  /** For headers and toolbars, which do not scroll. */
  barTitle: { ...semibold, fontSize: 16, lineHeight: 22 },
  barSubtitle: { ...medium, fontSize: 13, lineHeight: 18 },
  /** For text in cells of fixed width: tabs and chart axes. */
  compact: { ...medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, FontStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

// Large type scales less than reading text, as the system's own text styles do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  displaySmall: 1.25,
  title: 1.4,
  titleSmall: 1.6,
  heading: 1.7,
  timer: 1.4,
  barTitle: 1.3,
  barSubtitle: 1.3,
  compact: 1.3,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? 2;
}
