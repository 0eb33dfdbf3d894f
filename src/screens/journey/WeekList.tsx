import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from 'src/components/ui/SectionLabel';
import { WEEKS } from 'src/content/weeks';
import { clampGuideWeek } from 'src/domain/progress';
import { TRIMESTER_NAMES } from 'src/domain/progressText';
import { useBottomInset } from 'src/screens/shared/useBottomInset';
import { WeekRow, type WeekStatus } from 'src/screens/shared/WeekRow';
import { PAGE_MARGIN, SPACING } from 'src/theme/metrics';

interface WeekListProps {
  /** Completed weeks, which may fall outside the guide's 1 to 40. */
  currentWeek: number | null;
}

const HEADINGS_BY_FIRST_WEEK: Partial<Record<number, { label: string; detail: string }>> = {
  1: { label: TRIMESTER_NAMES[1], detail: 'Weeks 1–13' },
  14: { label: TRIMESTER_NAMES[2], detail: 'Weeks 14–27' },
  28: { label: TRIMESTER_NAMES[3], detail: 'Weeks 28–40' },
};

function getWeekStatus(week: number, currentWeek: number | null): WeekStatus {
  if (currentWeek === null) return 'upcoming';
  if (week === currentWeek) return 'current';
  if (week === clampGuideWeek(currentWeek)) return 'nearest';
  return week < currentWeek ? 'past' : 'upcoming';
}

export function WeekList({ currentWeek }: WeekListProps): ReactNode {
  const paddingBottom = useBottomInset();
  // A new current week remounts the list to scroll to it, once the list is on screen and can scroll.
  const [scrolledWeek, setScrolledWeek] = useState(currentWeek);
  const isFocused = useIsFocused();
  if (isFocused && scrolledWeek !== currentWeek) setScrolledWeek(currentWeek);
  const firstVisibleWeek = clampGuideWeek((scrolledWeek ?? 0) - 1);

  return (
    <FlashList
      key={scrolledWeek}
      data={WEEKS}
      keyExtractor={content => String(content.week)}
      initialScrollIndex={firstVisibleWeek - 1}
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item: content }) => {
        const heading = HEADINGS_BY_FIRST_WEEK[content.week];
        return (
          <View style={styles.cell}>
            {heading && (
              <View style={styles.heading}>
                <SectionLabel {...heading} />
              </View>
            )}
            <WeekRow content={content} status={getWeekStatus(content.week, currentWeek)} />
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.xs },
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
