import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from 'src/components/ui/IconButton';
import { SwipeToDelete } from 'src/components/ui/SwipeToDelete';
import type { ContractionWithInterval } from 'src/domain/contractions';
import { formatDuration, formatSpokenDuration } from 'src/domain/duration';
import { getElapsedMs } from 'src/domain/instant';
import { useActions, useServices } from 'src/hooks/useAppStore';
import { useDateFormatter } from 'src/hooks/useDateFormatter';
import { EntryTexts } from 'src/screens/shared/EntryTexts';
import { useFormatEntryDate } from 'src/screens/shared/useFormatEntryDate';
import { SPACING } from 'src/theme/metrics';

function describeTiming(
  { startedAt, endedAt, intervalMs }: ContractionWithInterval,
  formatMs: (durationMs: number) => string,
): [length: string, interval: string] {
  return [
    endedAt === null ? 'Timing now' : `${formatMs(getElapsedMs(startedAt, endedAt))} long`,
    intervalMs === null ? 'First of a series' : `${formatMs(intervalMs)} apart`,
  ];
}

/** The props are primitives, so rows skip rendering when the intervals are recomputed. */
export const ContractionRow = memo(function ContractionRow(
  contraction: ContractionWithInterval,
): ReactNode {
  const { dialogs } = useServices();
  const { deleteContraction } = useActions();
  const formatEntryDate = useFormatEntryDate();
  const timeText = useDateFormatter().formatTime(contraction.startedAt);
  const dateText = formatEntryDate(contraction.startedAt);
  const [lengthText, intervalText] = describeTiming(contraction, formatDuration);
  const spokenTiming = describeTiming(contraction, formatSpokenDuration).join('. ');

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Remove this contraction?',
      message: `The one that started at ${timeText} will be removed.`,
      confirmLabel: 'Remove',
    });
    if (isConfirmed) deleteContraction(contraction.id);
  }

  return (
    <SwipeToDelete onDelete={confirmRemoval}>
      <View style={styles.row}>
        <View
          accessible
          role="group"
          aria-label={`${dateText}, ${timeText}. ${spokenTiming}`}
          style={styles.texts}>
          <EntryTexts
            title={timeText}
            value={lengthText}
            subtitle={dateText}
            detail={intervalText}
          />
        </View>
        <IconButton
          label={`Remove the contraction at ${timeText}`}
          icon={Trash}
          variant="plain"
          onPress={confirmRemoval}
        />
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  texts: { flex: 1 },
});
