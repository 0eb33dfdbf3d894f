import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { WeekContent } from 'src/content/types';
import { WEEKS } from 'src/content/weeks';
import { clampGuideWeek } from 'src/domain/progress';

import { WeekPage } from './WeekPage';

interface PageSize {
  width: number;
  height: number;
}

interface WeekPagerProps {
  visibleWeek: number;
  onVisibleWeekChange: (week: number) => void;
  ref: Ref<FlashListRef<WeekContent>>;
}

function PagedList({
  visibleWeek,
  onVisibleWeekChange,
  width,
  height,
  ref,
}: WeekPagerProps & PageSize): ReactNode {
  const [initialIndex] = useState(visibleWeek - 1);
  return (
    <FlashList
      ref={ref}
      testID="week-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={WEEKS}
      keyExtractor={content => String(content.week)}
      initialScrollIndex={initialIndex}
      // Neighboring pages are rendered in advance, so a fast swipe never reveals a blank one.
      drawDistance={2 * width}
      onScroll={event =>
        onVisibleWeekChange(
          clampGuideWeek(Math.round(event.nativeEvent.contentOffset.x / width) + 1),
        )
      }
      renderItem={({ item: content }) => (
        <View
          testID="week-page"
          aria-hidden={content.week !== visibleWeek}
          style={{ width, height }}>
          <WeekPage content={content} />
        </View>
      )}
    />
  );
}

export function WeekPager(props: WeekPagerProps): ReactNode {
  const [{ width, height }, setPageSize] = useState<PageSize>(useWindowDimensions());
  // Page offsets depend on width, so the key remounts the list when a split screen changes it.
  return (
    <View style={styles.container} onLayout={event => setPageSize(event.nativeEvent.layout)}>
      <PagedList key={Math.round(width)} width={width} height={height} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
