import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { MapScreen } from '@/screens/Map/MapScreen';
import { MenuScreen } from '@/screens/Menu/MenuScreen';
import { RegistrationsScreen } from '@/screens/Registrations/RegistrationsScreen';
import { SpeciesScreen } from '@/screens/Species/SpeciesScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';
import { useResumeDraftPrompt } from './useResumeDraftPrompt';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useResumeDraftPrompt();

  return (
    // A detached Google map redraws stale polygons on Android when it is attached again.
    <Tab.Navigator
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Registrations" component={RegistrationsScreen} />
      <Tab.Screen name="Species" component={SpeciesScreen} />
      <Tab.Screen name="Menu" component={MenuScreen} />
    </Tab.Navigator>
  );
}
