import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { ColorToken } from 'src/theme/colors';
import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from 'src/theme/typography';
import { useTheme } from 'src/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center';
}

/**
 * Follows the system text size up to the variant's limit. The scale is applied here because
 * Android limits fontSize by maxFontSizeMultiplier but scales lineHeight without a limit.
 */
export function Text({
  variant = 'row',
  color = 'text',
  align,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? getMaxFontScale(variant));
  const computedStyle = {
    color: colors[color],
    textAlign: align,
    fontSize: TYPOGRAPHY[variant].fontSize * scale,
    lineHeight: TYPOGRAPHY[variant].lineHeight * scale,
  };
  return (
    <NativeText
      allowFontScaling={false}
      style={[styles[variant], computedStyle, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
