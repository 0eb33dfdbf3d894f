import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Page } from 'src/components/ui/Page';
import { PAGE_MARGIN, SPACING } from 'src/theme/metrics';

import { SaveErrorBanner } from './SaveErrorBanner';

interface ScreenProps {
  header?: ReactNode;
  /** A control pinned below the header. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. children provide their own scrolling. */
export function Screen({ header, toolbar, children }: ScreenProps): ReactNode {
  return (
    <Page>
      {header}
      <SaveErrorBanner />
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {/* Android is edge to edge, so it needs the padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  content: { flex: 1 },
});
