import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from './Illustration';

interface FillerIllustrationProps {
  source: number;
}

const SIZE = 168;

/** Takes the height that a form leaves free, and draws source only when it fits there. */
export function FillerIllustration({ source }: FillerIllustrationProps): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.filler} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {height >= SIZE && (
        <View style={styles.illustration}>
          <Illustration source={source} size={SIZE} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filler: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  illustration: { position: 'absolute' },
});
