import type { FlexWidgetStyle, TextWidgetStyle } from 'react-native-android-widget';

import type { WidgetPalette } from '../palette';

// The names of the font files that app.config.ts copies into the Android project.
const DISPLAY_FONT = 'PlayfairDisplay_700Bold';
const MEDIUM_FONT = 'Inter_500Medium';
const SEMIBOLD_FONT = 'Inter_600SemiBold';

const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;
const CENTER_CHILDREN = { alignItems: 'center', justifyContent: 'center' } as const;

type TextStyles = Record<
  'trimester' | 'smallAge' | 'mediumAge' | 'percent' | 'title' | 'detail',
  TextWidgetStyle
>;

type BoxStyles = Record<
  'card' | 'column' | 'row' | 'centered' | 'track' | 'bar' | 'ring' | 'iconTile' | 'icon',
  FlexWidgetStyle
>;

export type WidgetStyles = TextStyles & BoxStyles;

function createTextStyles(palette: WidgetPalette, scale: number): TextStyles {
  const display = { fontFamily: DISPLAY_FONT, color: palette.text };
  return {
    trimester: {
      fontFamily: SEMIBOLD_FONT,
      fontSize: 10.5 * scale,
      letterSpacing: 0.8 * scale,
      color: palette.primary,
    },
    smallAge: { ...display, fontSize: 30 * scale },
    mediumAge: { ...display, fontSize: 36 * scale },
    percent: { ...display, fontSize: 22 * scale },
    title: { fontFamily: SEMIBOLD_FONT, fontSize: 14 * scale, color: palette.text },
    detail: { fontFamily: MEDIUM_FONT, fontSize: 13 * scale, color: palette.secondaryText },
  };
}

function createBoxStyles(palette: WidgetPalette, scale: number): BoxStyles {
  const capsule = { height: 7 * scale, borderRadius: 3.5 * scale };
  return {
    card: {
      ...FILL_PARENT,
      padding: 14 * scale,
      borderRadius: 24,
      backgroundColor: palette.background,
    },
    column: { ...FILL_PARENT, justifyContent: 'space-between' },
    row: {
      ...FILL_PARENT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: 4 * scale,
    },
    centered: { ...FILL_PARENT, ...CENTER_CHILDREN },
    track: {
      ...capsule,
      width: 'match_parent',
      flexDirection: 'row',
      overflow: 'hidden',
      backgroundColor: palette.border,
    },
    bar: { ...capsule, backgroundColor: palette.primary },
    ring: { width: 98 * scale, height: 98 * scale },
    iconTile: {
      ...CENTER_CHILDREN,
      width: 42 * scale,
      height: 42 * scale,
      marginBottom: 10 * scale,
      borderRadius: 14 * scale,
      backgroundColor: palette.primaryContainer,
    },
    icon: { width: 21 * scale, height: 21 * scale },
  };
}

export function createWidgetStyles(palette: WidgetPalette, scale: number): WidgetStyles {
  return { ...createTextStyles(palette, scale), ...createBoxStyles(palette, scale) };
}
