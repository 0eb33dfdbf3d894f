import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from 'src/components/ui/IconButton';
import { Text } from 'src/components/ui/Text';
import { MIN_TARGET_SIZE, PAGE_MARGIN, SPACING } from 'src/theme/metrics';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function StackHeader({ title, subtitle, action }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton label="Back" icon={ChevronLeft} onPress={navigation.goBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="barTitle" align="center">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="barSubtitle" color="secondaryText" align="center">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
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
  action: { width: MIN_TARGET_SIZE },
});
