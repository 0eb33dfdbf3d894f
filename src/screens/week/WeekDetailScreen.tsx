import type { StaticScreenProps } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from 'src/components/ui/Button';
import { IconButton } from 'src/components/ui/IconButton';
import { Text } from 'src/components/ui/Text';
import type { WeekContent } from 'src/content/types';
import { FIRST_GUIDE_WEEK, getWeekDateRange, LAST_GUIDE_WEEK } from 'src/domain/progress';
import { useDateFormatter } from 'src/hooks/useDateFormatter';
import { useProgress, useTrackedPregnancy } from 'src/hooks/usePregnancy';
import { BottomBar } from 'src/screens/shared/BottomBar';
import { Screen } from 'src/screens/shared/Screen';
import { StackHeader } from 'src/screens/shared/StackHeader';
import { useScreenSize } from 'src/theme/useScreenSize';

import { WeekPager } from './WeekPager';
import { WeekStrip } from './WeekStrip';

type WeekDetailScreenProps = StaticScreenProps<{ week: number }>;

export function WeekDetailScreen({ route }: WeekDetailScreenProps): ReactNode {
  const [week, setWeek] = useState(route.params.week);
  const pagerRef = useRef<FlashListRef<WeekContent>>(null);
  const { formatDateRange } = useDateFormatter();
  const { isNarrow } = useScreenSize();
  const pregnancy = useTrackedPregnancy();
  const progress = useProgress();
  const guideWeek = progress?.guideWeek ?? null;
  const currentWeek = progress?.age?.weeks;
  const dateRange = pregnancy
    ? formatDateRange(...getWeekDateRange(pregnancy.lmpEquivalent, week))
    : undefined;

  // Not animated: the pager would report each week that it passes as the visible one.
  function selectWeek(nextWeek: number): void {
    setWeek(nextWeek);
    void pagerRef.current?.scrollToIndex({ index: nextWeek - 1, animated: false });
    AccessibilityInfo.announceForAccessibility(`Week ${nextWeek}`);
  }

  return (
    <Screen header={<StackHeader title={`Week ${week}`} subtitle={dateRange} />}>
      <WeekStrip selectedWeek={week} currentWeek={currentWeek} onSelect={selectWeek} />
      <WeekPager ref={pagerRef} visibleWeek={week} onVisibleWeekChange={setWeek} />
      <BottomBar>
        <IconButton
          label="Previous week"
          icon={ChevronLeft}
          variant="tonal"
          disabled={week === FIRST_GUIDE_WEEK}
          onPress={() => selectWeek(week - 1)}
        />
        <View style={styles.center}>
          {guideWeek !== null && guideWeek !== week ? (
            <Button
              label="Back to this week"
              icon={isNarrow ? undefined : Undo2}
              isCompact
              onPress={() => selectWeek(guideWeek)}
            />
          ) : (
            <Text variant="barSubtitle" color="secondaryText">
              {week === currentWeek ? 'This week' : `${week} of ${LAST_GUIDE_WEEK}`}
            </Text>
          )}
        </View>
        <IconButton
          label="Next week"
          icon={ChevronRight}
          variant="tonal"
          disabled={week === LAST_GUIDE_WEEK}
          onPress={() => selectWeek(week + 1)}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center' },
});
