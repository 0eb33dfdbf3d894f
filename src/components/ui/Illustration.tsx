import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface IllustrationProps {
  source: number;
  size: number;
}

/** Decorative: the adjacent text names what it shows. */
export function Illustration({ source, size }: IllustrationProps): ReactNode {
  return (
    <View aria-hidden>
      <Image
        source={source}
        recyclingKey={String(source)}
        cachePolicy="memory"
        contentFit="contain"
        style={{ width: size, height: size }}
      />
    </View>
  );
}
