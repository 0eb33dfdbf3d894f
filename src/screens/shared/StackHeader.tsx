import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from 'src/components/ui/IconButton';
import { Text } from 'src/components/ui/Text';

import { headerStyles } from './headerStyles';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function StackHeader({ title, subtitle, action }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={headerStyles.header}>
      <IconButton label="Back" icon={ChevronLeft} onPress={navigation.goBack} />
      <View style={headerStyles.titles}>
        <Text role="heading" variant="barTitle" align="center">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="barSubtitle" color="secondaryText" align="center">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={headerStyles.action}>{action}</View>
    </View>
  );
}
