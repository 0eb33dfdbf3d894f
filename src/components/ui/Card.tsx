import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Tone } from 'src/theme/colors';
import { RADIUS, SPACING } from 'src/theme/metrics';
import { createStyleHook, useTheme } from 'src/theme/useTheme';

import { PressableScale } from './PressableScale';

interface CardProps extends ViewProps {
  /** A pastel background in place of the raised surface. */
  tone?: Tone;
  onPress?: () => void;
}

export function Card({ tone, onPress, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const background = tone ? { backgroundColor: colors[`${tone}Container`] } : styles.surface;
  const cardStyle = [styles.card, background, style];
  return onPress ? (
    <PressableScale onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: { padding: SPACING.lg, gap: SPACING.sm, borderRadius: RADIUS.card },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
