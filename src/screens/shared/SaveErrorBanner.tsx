import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from 'src/components/ui/Button';
import { Card } from 'src/components/ui/Card';
import { FieldError } from 'src/components/ui/FieldError';
import { useActions, useStoreState } from 'src/hooks/useAppStore';
import type { SaveError } from 'src/stores/types';
import { PAGE_MARGIN, SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';

const MESSAGES: Record<SaveError, string> = {
  writeFailed: 'Your latest changes couldn’t be saved.',
  overStorageLimit:
    'Your history is too large to save. Delete some older kick sessions or contractions.',
};

export function SaveErrorBanner(): ReactNode {
  const saveError = useStoreState(state => state.saveError);
  const { retrySave } = useActions();
  const { hasLargeText } = useScreenSize();
  if (!saveError) return null;
  return (
    <Card tone="error" style={[styles.banner, !hasLargeText && styles.row]}>
      <View style={styles.message}>
        <FieldError message={MESSAGES[saveError]} />
      </View>
      <Button label="Retry" variant="urgent" isCompact onPress={retrySave} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  banner: {
    marginHorizontal: PAGE_MARGIN,
    marginVertical: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  message: { flexGrow: 1, flexShrink: 1 },
});
