import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from 'src/components/ui/Icon';
import { PressableScale } from 'src/components/ui/PressableScale';
import { Text } from 'src/components/ui/Text';
import type { WeekContent } from 'src/content/types';
import { WeekThumbnail } from 'src/screens/shared/WeekThumbnail';
import { RADIUS, SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';
import { createStyleHook } from 'src/theme/useTheme';

export type WeekStatus = 'past' | 'current' | 'nearest' | 'upcoming';

interface WeekRowProps {
  content: WeekContent;
  status: WeekStatus;
}

const LABEL_SUFFIXES: Record<WeekStatus, string> = {
  past: '',
  current: ' · This week',
  nearest: ' · Closest week',
  upcoming: '',
};

export const WeekRow = memo(function WeekRow({ content, status }: WeekRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isNarrow, hasLargeText } = useScreenSize();
  const { week, imageKey, sizeObject, summary } = content;
  const label = `Week ${week}${LABEL_SUFFIXES[status]}`;
  const isPast = status === 'past';
  const isHighlighted = status === 'current' || status === 'nearest';
  return (
    <PressableScale
      aria-label={`${label}${isPast ? ', past' : ''}, ${sizeObject}, ${summary}`}
      onPress={() => navigation.navigate('WeekDetail', { week })}
      style={[styles.row, isHighlighted ? styles.highlighted : styles[status]]}>
      <View style={isPast && styles.dimmed}>
        <WeekThumbnail
          imageKey={imageKey}
          size={60}
          background={isHighlighted ? 'surface' : undefined}
        />
      </View>
      <View style={styles.texts}>
        <Text variant="label" color={isHighlighted ? 'primary' : 'secondaryText'}>
          {label}
        </Text>
        <Text variant="bodyStrong" color={isPast ? 'secondaryText' : 'text'}>
          {sizeObject}
        </Text>
        <Text variant="caption" color="secondaryText">
          {summary}
        </Text>
      </View>
      {!isNarrow && !hasLargeText && (
        <Icon icon={isPast ? Check : ChevronRight} color="secondaryText" />
      )}
    </PressableScale>
  );
});

const useStyles = createStyleHook(({ colors, shadows }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 9,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  past: { borderColor: colors.border },
  highlighted: {
    padding: 8,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  upcoming: {
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  dimmed: { opacity: 0.6 },
  texts: { flex: 1 },
}));
