import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from 'src/components/ui/Card';
import { Icon } from 'src/components/ui/Icon';
import type { IconTileProps } from 'src/components/ui/IconTile';
import { Text } from 'src/components/ui/Text';
import { SPACING } from 'src/theme/metrics';

interface TileProps extends IconTileProps {
  label: string;
  title: string;
  detail: string;
  onPress: () => void;
}

export function Tile({ icon, tone, label, title, detail, onPress }: TileProps): ReactNode {
  return (
    <Card
      tone={tone}
      aria-label={`${label}, ${title}, ${detail}`}
      onPress={onPress}
      style={styles.tile}>
      <View style={styles.top}>
        <Text variant="label" color={tone}>
          {label}
        </Text>
        <Icon icon={icon} color={tone} size={18} />
      </View>
      <View>
        <Text variant="rowStrong">{title}</Text>
        <Text variant="caption" color={tone}>
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingRight: SPACING.md },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
