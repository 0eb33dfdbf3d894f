import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from 'src/theme/colors';
import { RADIUS } from 'src/theme/metrics';
import { useTheme } from 'src/theme/useTheme';

import { Icon } from './Icon';

export interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
}

export function IconTile({ icon, tone }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
