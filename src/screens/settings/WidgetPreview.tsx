import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Card } from 'src/components/ui/Card';
import { IconTile } from 'src/components/ui/IconTile';
import { ProgressRing } from 'src/components/ui/ProgressRing';
import { Text } from 'src/components/ui/Text';
import { useStoreState } from 'src/hooks/useAppStore';
import { selectWidgetSource } from 'src/stores/widgetSource';
import { RADIUS, SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';
import { createStyleHook } from 'src/theme/useTheme';
import {
  getWidgetSnapshot,
  type MessageSnapshot,
  type ProgressSnapshot,
} from 'src/widget/snapshot';

function ProgressContent(snapshot: ProgressSnapshot): ReactNode {
  const styles = useStyles();
  const { isNarrow, hasLargeText } = useScreenSize();
  return (
    <View style={styles.progress}>
      <View style={styles.texts}>
        <Text variant="label" color="primary">
          {snapshot.trimesterText}
        </Text>
        <Text variant={isNarrow ? 'title' : 'displaySmall'}>{snapshot.ageText}</Text>
        <Text variant="captionStrong">{snapshot.countdownText}</Text>
        <Text variant="caption" color="secondaryText">
          {snapshot.dueDateText}
        </Text>
      </View>
      {!hasLargeText && (
        <ProgressRing
          percent={snapshot.percent}
          size={isNarrow ? 80 : 104}
          color="primary"
          trackColor="border"
        />
      )}
    </View>
  );
}

function MessageContent({ icon, title, detail }: MessageSnapshot): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <IconTile icon={icon === 'moon' ? Moon : CalendarHeart} tone="primary" />
      <Text variant="bodyStrong">{title}</Text>
      {detail !== undefined && (
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      )}
    </View>
  );
}

export function WidgetPreview(): ReactNode {
  const styles = useStyles();
  const snapshot = getWidgetSnapshot(useStoreState(useShallow(selectWidgetSource)));
  return (
    <Card
      tone="secondary"
      accessible
      role="img"
      aria-label={`Widget preview: ${snapshot.spokenLabel}`}
      style={styles.backdrop}>
      <View style={styles.widget}>
        {snapshot.type === 'progress' ? (
          <ProgressContent {...snapshot} />
        ) : (
          <MessageContent {...snapshot} />
        )}
      </View>
      <Text variant="captionMedium" color="secondary" align="center">
        How yours looks today
      </Text>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  backdrop: { gap: SPACING.md, borderRadius: RADIUS.hero },
  widget: {
    minHeight: 148,
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
    boxShadow: shadows.card,
  },
  progress: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  message: { alignItems: 'center', gap: SPACING.xs },
}));
