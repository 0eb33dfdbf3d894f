import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from 'src/components/ui/Text';
import { useScreenSize } from 'src/theme/useScreenSize';

import { headerStyles } from './headerStyles';

interface TabHeaderProps {
  overline: string;
  title: string;
  /** Icon buttons. */
  children?: ReactNode;
}

export function TabHeader({ overline, title, children }: TabHeaderProps): ReactNode {
  const { isNarrow, hasLargeText } = useScreenSize();
  return (
    <View style={headerStyles.header}>
      <View style={headerStyles.titles}>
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
