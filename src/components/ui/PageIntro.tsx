import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';

import { Text } from './Text';

interface PageIntroProps {
  title: string;
  text: string;
}

export function PageIntro({ title, text }: PageIntroProps): ReactNode {
  const { isNarrow } = useScreenSize();
  return (
    <View style={styles.intro}>
      <Text role="heading" variant={isNarrow ? 'titleSmall' : 'title'}>
        {title}
      </Text>
      <Text color="secondaryText">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
