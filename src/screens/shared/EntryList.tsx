import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { SectionLabel } from 'src/components/ui/SectionLabel';
import { PAGE_MARGIN, RADIUS, SPACING } from 'src/theme/metrics';
import { createStyleHook } from 'src/theme/useTheme';

import { useBottomInset } from './useBottomInset';

interface EntryListProps<Entry> {
  label: string;
  entries: Entry[];
  renderEntry: (entry: Entry) => ReactNode;
  emptyState: ReactElement;
  /** Scrolls with the list, above it. */
  children: ReactNode;
  ref?: Ref<FlashListRef<Entry>>;
}

/** The history list of the kick counter and the contraction timer. */
export function EntryList<Entry extends { id: string }>({
  label,
  entries,
  renderEntry,
  emptyState,
  children,
  ref,
}: EntryListProps<Entry>): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <FlashList
      ref={ref}
      data={entries}
      keyExtractor={entry => entry.id}
      // By default, an entry added at the top scrolls the header out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom }}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {entries.length > 0 && <SectionLabel label={label} />}
        </View>
      }
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === entries.length - 1 && styles.lastCell,
          ]}>
          {index > 0 && <View style={styles.divider} />}
          {renderEntry(item)}
        </View>
      )}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
}));
