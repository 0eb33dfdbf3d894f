import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from 'src/components/ui/Illustration';
import type { WeekImageKey } from 'src/content/types';
import { WEEK_IMAGES } from 'src/content/weekImages';
import type { ColorToken } from 'src/theme/colors';
import { RADIUS } from 'src/theme/metrics';
import { useTheme } from 'src/theme/useTheme';

interface WeekThumbnailProps {
  imageKey: WeekImageKey;
  size: number;
  /** Defaults to the image's own tone. */
  background?: ColorToken;
}

export function WeekThumbnail({ imageKey, size, background }: WeekThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const { source, tone } = WEEK_IMAGES[imageKey];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background ?? `${tone}Container`] }]}>
      <Illustration source={source} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', padding: 3, borderRadius: RADIUS.tile },
});
