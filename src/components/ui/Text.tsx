import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from 'src/theme/colors';
import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from 'src/theme/typography';
import { useTheme } from 'src/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'row',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[styles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
