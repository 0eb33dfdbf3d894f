import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from 'src/components/ui/Text';
import { PAGE_MARGIN, SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';

interface TabHeaderProps {
  overline: string;
  title: string;
  /** Icon buttons. */
  children?: ReactNode;
}

export function TabHeader({ overline, title, children }: TabHeaderProps): ReactNode {
  const { isNarrow, hasLargeText } = useScreenSize();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="barSubtitle" color="secondaryText">
          {overline}
        </Text>
        <Text
          role="heading"
          variant={isNarrow || hasLargeText ? 'titleSmall' : 'title'}
          maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
});
