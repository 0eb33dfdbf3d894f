import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientFill } from 'src/components/ui/GradientFill';
import { PressableScale } from 'src/components/ui/PressableScale';
import { TAB_ROLE } from 'src/components/ui/tabRole';
import { Text } from 'src/components/ui/Text';
import { clampGuideWeek, LAST_GUIDE_WEEK } from 'src/domain/progress';
import { MIN_TARGET_SIZE, PAGE_MARGIN, RADIUS, SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';
import { createStyleHook } from 'src/theme/useTheme';

interface WeekStripProps {
  selectedWeek: number;
  currentWeek?: number;
  onSelect: (week: number) => void;
}

function getSurroundingWeeks(centerWeek: number, weekCount: number): number[] {
  const firstWeek = Math.min(
    clampGuideWeek(centerWeek - Math.floor(weekCount / 2)),
    LAST_GUIDE_WEEK - weekCount + 1,
  );
  return Array.from({ length: weekCount }, (_, index) => firstWeek + index);
}

export function WeekStrip({ selectedWeek, currentWeek, onSelect }: WeekStripProps): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useScreenSize();
  return (
    <View role="tablist" style={styles.strip}>
      {getSurroundingWeeks(selectedWeek, isNarrow ? 5 : 7).map(week => {
        const isSelected = week === selectedWeek;
        const isCurrent = week === currentWeek;
        const unselectedColor = isCurrent ? 'primary' : 'secondaryText';
        return (
          <PressableScale
            key={week}
            role={TAB_ROLE}
            aria-label={`Week ${week}${isCurrent ? ', this week' : ''}`}
            aria-selected={isSelected}
            onPress={() => onSelect(week)}
            style={[styles.cell, isCurrent && styles.currentCell]}>
            {isSelected && <GradientFill borderRadius={RADIUS.tile} />}
            <Text variant="barTitle" color={isSelected ? 'onGradient' : unselectedColor}>
              {week}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACING.sm,
  },
  cell: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  currentCell: {
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
    backgroundColor: colors.primaryContainer,
  },
}));
