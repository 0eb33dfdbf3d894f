import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createOpenHomeAction } from 'src/hooks/useOpenHome';
import { BackupScreen } from 'src/screens/backup/BackupScreen';
import { ContractionsScreen } from 'src/screens/contractions/ContractionsScreen';
import { DatingExplanationScreen } from 'src/screens/dating/DatingExplanationScreen';
import { DatingFormScreen } from 'src/screens/dating/DatingFormScreen';
import { DatingMethodScreen } from 'src/screens/dating/DatingMethodScreen';
import { KickSessionScreen } from 'src/screens/kicks/KickSessionScreen';
import { DateLookupScreen } from 'src/screens/lookup/DateLookupScreen';
import { BirthScreen } from 'src/screens/outcome/BirthScreen';
import { StopTrackingScreen } from 'src/screens/outcome/StopTrackingScreen';
import { ContactScreen } from 'src/screens/safety/ContactScreen';
import { WhenToCallScreen } from 'src/screens/safety/WhenToCallScreen';
import { AboutGuideScreen } from 'src/screens/settings/AboutGuideScreen';
import { SettingsScreen } from 'src/screens/settings/SettingsScreen';
import { WidgetHelpScreen } from 'src/screens/settings/WidgetHelpScreen';
import { WeekDetailScreen } from 'src/screens/week/WeekDetailScreen';
import { useTheme } from 'src/theme/useTheme';

import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';
import { useInitialState } from './useInitialState';

interface RootNavigatorProps {
  /** True when the user arrives from Welcome. */
  isFirstSetup: boolean;
}

const Stack = createNativeStackNavigator<StackParamList>();

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );
}

export function RootNavigator({ isFirstSetup }: RootNavigatorProps): ReactNode {
  const navigationRef = useNavigationContainerRef();
  const initialState = useInitialState(isFirstSetup);
  const theme = useNavigationTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';

  // The widget's link is the only one that the app receives. A cold start opens Home by itself.
  useEffect(() => {
    const subscription = Linking.addEventListener('url', () =>
      navigationRef.dispatch(createOpenHomeAction()),
    );
    return () => subscription.remove();
  }, [navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} initialState={initialState}>
      {/* Back swipes start at the edge only: iOS 26's full-screen one competes with horizontal swipes. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="DatingMethod" component={DatingMethodScreen} />
        <Stack.Screen name="DatingForm" component={DatingFormScreen} />
        <Stack.Screen name="DatingExplanation" component={DatingExplanationScreen} />
        <Stack.Screen name="WeekDetail" component={WeekDetailScreen} />
        <Stack.Screen name="DateLookup" component={DateLookupScreen} />
        <Stack.Screen name="KickSession" component={KickSessionScreen} />
        <Stack.Screen name="Contractions" component={ContractionsScreen} />
        <Stack.Screen name="WhenToCall" component={WhenToCallScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Contact" component={ContactScreen} />
        <Stack.Screen name="Birth" component={BirthScreen} />
        <Stack.Screen name="StopTracking" component={StopTrackingScreen} />
        <Stack.Screen name="WidgetHelp" component={WidgetHelpScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="AboutGuide" component={AboutGuideScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
