import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackgroundFade } from 'src/components/ui/BackgroundFade';
import { GradientFill } from 'src/components/ui/GradientFill';
import { Icon } from 'src/components/ui/Icon';
import { PressableScale } from 'src/components/ui/PressableScale';
import { TAB_ROLE } from 'src/components/ui/tabRole';
import { Text } from 'src/components/ui/Text';
import { RADIUS, SPACING } from 'src/theme/metrics';
import { createStyleHook } from 'src/theme/useTheme';

import type { TabParamList } from './types';

const TABS: { name: keyof TabParamList; icon: LucideIcon }[] = [
  { name: 'Home', icon: House },
  { name: 'Journey', icon: Route },
  { name: 'Kicks', icon: Footprints },
];

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const setTabBarHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={event => setTabBarHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      <BackgroundFade opaqueFrom={0.5} style={StyleSheet.absoluteFill} />
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          return (
            <PressableScale
              key={name}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name, undefined, { merge: true })}
              style={styles.tab}>
              <View style={styles.indicator}>
                {isSelected && <GradientFill borderRadius={RADIUS.tile} />}
                <Icon icon={icon} color={isSelected ? 'onGradient' : 'secondaryText'} />
              </View>
              <Text variant="compact" color={isSelected ? 'primary' : 'secondaryText'}>
                {name}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: SPACING.lg },
  bar: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: { width: 52, height: 32, alignItems: 'center', justifyContent: 'center' },
}));
