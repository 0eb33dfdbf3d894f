import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';
import { createStyleHook } from 'src/theme/useTheme';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const TRACK_INSET = 3;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useScreenSize();
  const columnCount = hasLargeText && options.length > 2 ? 1 : options.length;
  // Segments are equal until a label needs more width; then they wrap.
  const minWidth = `${Math.floor(99 / columnCount)}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }]}>
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="rowStrong"
                color={isSelected ? 'text' : 'secondaryText'}
                align="center">
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.border,
  },
  segment: { flexGrow: 1, padding: TRACK_INSET },
  thumb: {
    minHeight: MIN_TARGET_SIZE - 2 * TRACK_INSET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.tile - TRACK_INSET,
  },
  selectedThumb: { backgroundColor: colors.raisedSurface },
}));
