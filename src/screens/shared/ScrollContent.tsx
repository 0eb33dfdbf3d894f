import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BackgroundFade } from 'src/components/ui/BackgroundFade';
import { PAGE_MARGIN, SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';

import { useBottomInset } from './useBottomInset';

interface ScrollContentProps {
  /** Pinned to the bottom, except at large text sizes, where it would cover the content. */
  footer?: ReactNode;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

export function ScrollContent({ footer, children, ref }: ScrollContentProps): ReactNode {
  const bottomPadding = { paddingBottom: useBottomInset() };
  const { hasLargeText } = useScreenSize();
  const isFooterPinned = Boolean(footer) && !hasLargeText;
  return (
    <>
      <ScrollView
        ref={ref}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !isFooterPinned && bottomPadding]}>
        {children}
        {!isFooterPinned && footer}
      </ScrollView>
      {isFooterPinned && (
        <View style={[styles.footer, bottomPadding]}>
          <BackgroundFade style={styles.fade} />
          {footer}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  footer: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.xs },
  fade: { top: -SPACING.xl, height: SPACING.xl },
});
