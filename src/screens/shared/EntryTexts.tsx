import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from 'src/components/ui/Text';
import { SPACING } from 'src/theme/metrics';

interface EntryTextsProps {
  title: string;
  value: string;
  subtitle: string;
  detail: string;
  remark?: string;
}

export function EntryTexts({
  title,
  value,
  subtitle,
  detail,
  remark = '',
}: EntryTextsProps): ReactNode {
  return (
    <View style={styles.texts}>
      <View style={styles.line}>
        <Text variant="rowStrong">{title}</Text>
        <Text variant="rowStrong">{value}</Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      </View>
      {remark !== '' && (
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {remark}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2, paddingVertical: SPACING.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
