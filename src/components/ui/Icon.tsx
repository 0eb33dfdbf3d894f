import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from 'src/theme/colors';
import { useTheme } from 'src/theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  color: ColorToken;
  size?: number;
}

export function Icon({ icon: Glyph, color, size = 20 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={size > 32 ? 1.4 : 1.9} />
    </View>
  );
}
