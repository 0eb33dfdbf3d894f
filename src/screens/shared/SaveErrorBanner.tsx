import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from 'src/components/ui/Button';
import { Card } from 'src/components/ui/Card';
import { FieldError } from 'src/components/ui/FieldError';
import { useActions, useStoreState } from 'src/hooks/useAppStore';
import type { SaveError } from 'src/stores/types';
import { PAGE_MARGIN, SPACING } from 'src/theme/metrics';

const MESSAGES: Record<SaveError, string> = {
  writeFailed: 'Your latest changes couldn’t be saved.',
  overStorageLimit:
    'Your history is too large to save. Delete some older kick sessions or contractions.',
};

export function SaveErrorBanner(): ReactNode {
  const saveError = useStoreState(state => state.saveError);
  const { retrySave } = useActions();
  if (!saveError) return null;
  return (
    <Card tone="error" style={styles.banner}>
      <View style={styles.message}>
        <FieldError message={MESSAGES[saveError]} />
      </View>
      <Button label="Retry" variant="urgent" isCompact onPress={retrySave} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: PAGE_MARGIN,
    marginVertical: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  message: { flex: 1 },
});
