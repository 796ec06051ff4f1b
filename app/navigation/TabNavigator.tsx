import Ionicons from '@expo/vector-icons/Ionicons';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AccountScreen } from '@/app/main/AccountScreen';
import { AuthorizationsScreen } from '@/app/main/AuthorizationsScreen';
import { MyCardScreen } from '@/app/main/MyCardScreen';
import { VerifyScreen } from '@/app/main/VerifyScreen';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useOfflineSync } from '@/hooks/card/useOfflineSync';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_OPTIONS = {
  Verify: { title: 'Verify', icon: 'scan' },
  MyCard: { title: 'My Card', icon: 'qr-code' },
  // This title is wider than a quarter of a small screen.
  Authorizations: { title: 'Authorizations', icon: 'id-card', tabBarItemStyle: { minWidth: 96 } },
  Account: { title: 'Account', icon: 'person-circle' },
} as const;

function getTabOptions(routeName: keyof TabParamList): BottomTabNavigationOptions {
  const { icon, ...options } = TAB_OPTIONS[routeName];
  return {
    ...options,
    headerShown: false,
    tabBarIcon: ({ focused, color, size }) => (
      <Ionicons name={focused ? icon : `${icon}-outline`} color={color} size={size} aria-hidden />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const user = useCurrentUser();
  useOfflineSync();

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => getTabOptions(route.name)}
    >
      <Tab.Screen name="Verify" component={VerifyScreen} />
      {user && (
        <>
          <Tab.Screen name="MyCard" component={MyCardScreen} />
          <Tab.Screen name="Authorizations" component={AuthorizationsScreen} />
        </>
      )}
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
