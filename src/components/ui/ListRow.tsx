import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';
import { useTheme } from 'src/theme/useTheme';

import { Icon } from './Icon';
import { IconTile, type IconTileProps } from './IconTile';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ListRowProps extends IconTileProps {
  title: string;
  subtitle: string;
  onPress?: () => void;
  isPending?: boolean;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  onPress,
  isPending = false,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const { hasLargeText } = useScreenSize();
  const content = (
    <>
      {!hasLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="rowStrong">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
      </View>
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <PressableScale
      aria-label={`${title}, ${subtitle}`}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
      {isPending ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon icon={ChevronRight} color="secondaryText" />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  texts: { flex: 1 },
});
