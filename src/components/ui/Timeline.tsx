import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from 'src/theme/metrics';
import { createStyleHook } from 'src/theme/useTheme';

import { Text } from './Text';

interface TimelineMark {
  offsetMs: number;
  durationMs: number;
}

interface TimelineProps {
  marks: TimelineMark[];
  durationMs: number;
  startLabel: string;
  endLabel: string;
  /** The text alternative. */
  description: string;
}

const MIN_MARK_WIDTH = 4;

export function Timeline({
  marks,
  durationMs,
  startLabel,
  endLabel,
  description,
}: TimelineProps): ReactNode {
  const styles = useStyles();
  const getPercentage = (timeMs: number): `${number}%` =>
    `${(100 * timeMs) / Math.max(1, durationMs)}%`;
  return (
    <View accessible role="img" aria-label={description} style={styles.timeline}>
      <View style={styles.frame}>
        <View style={styles.track}>
          <View style={styles.axis} />
          {marks.map((mark, index) => (
            <View
              key={index}
              style={[
                styles.mark,
                { left: getPercentage(mark.offsetMs), width: getPercentage(mark.durationMs) },
              ]}
            />
          ))}
        </View>
      </View>
      <View style={styles.labels}>
        <Text variant="compact" color="secondaryText">
          {startLabel}
        </Text>
        <Text variant="compact" color="secondaryText">
          {endLabel}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  timeline: { gap: SPACING.xs },
  frame: {
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  track: { height: 28, justifyContent: 'center', marginRight: MIN_MARK_WIDTH },
  axis: { height: 1, opacity: 0.35, backgroundColor: colors.primary },
  mark: {
    position: 'absolute',
    height: '100%',
    minWidth: MIN_MARK_WIDTH,
    borderRadius: MIN_MARK_WIDTH / 2,
    backgroundColor: colors.primary,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
