import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BulletList } from 'src/components/ui/BulletList';
import { Footnote } from 'src/components/ui/Footnote';
import { Text } from 'src/components/ui/Text';
import type { WeekContent } from 'src/content/types';
import { PAGE_MARGIN, SPACING } from 'src/theme/metrics';

import { SizePanel } from './SizePanel';

interface WeekPageProps {
  content: WeekContent;
}

/** Breaks text at the first sentence end after 130 characters, which is about three lines. */
function addParagraphBreak(text: string): string {
  return text.replace(/^(.{130,}?\.) (?=[A-Z])/, '$1\n\n');
}

export const WeekPage = memo(function WeekPage({ content }: WeekPageProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);

  // FlashList recycles this component for another week and keeps its scroll offset.
  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [content.week]);

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      <SizePanel content={content} />
      <View style={styles.section}>
        <Text role="heading" variant="heading">
          Baby this week
        </Text>
        <Text variant="body">{addParagraphBreak(content.babyText)}</Text>
      </View>
      <View style={styles.section}>
        <Text role="heading" variant="heading">
          Tips for you
        </Text>
        <BulletList items={content.tips} />
      </View>
      <Footnote>
        General education, not medical advice. Sizes are approximate averages. Take any worry to
        your midwife or doctor.
      </Footnote>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: PAGE_MARGIN, paddingTop: SPACING.xs },
  section: { gap: SPACING.sm },
});
