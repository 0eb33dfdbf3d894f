import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, PAGE_MARGIN, SPACING } from 'src/theme/metrics';

export const headerStyles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  action: { width: MIN_TARGET_SIZE },
});
