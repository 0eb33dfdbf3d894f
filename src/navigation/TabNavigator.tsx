import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { HomeScreen } from 'src/screens/home/HomeScreen';
import { JourneyScreen } from 'src/screens/journey/JourneyScreen';
import { KicksScreen } from 'src/screens/kicks/KicksScreen';

import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={props => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Journey" component={JourneyScreen} initialParams={{ view: 'weeks' }} />
      <Tab.Screen name="Kicks" component={KicksScreen} />
    </Tab.Navigator>
  );
}
