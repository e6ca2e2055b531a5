import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import HomeScreen from '../screens/home/HomeScreen';
import { colors } from '../theme';
import type { TabRoutes } from './routes';
import { laterTabLayout, screenLayout } from './screenLayout';
import { SCREENS } from './screens';

const Tab = createBottomTabNavigator<TabRoutes>();

const screenOptions: BottomTabNavigationOptions = {
  headerShown: false,
  tabBarActiveTintColor: colors.gold,
  tabBarInactiveTintColor: colors.muted,
  // The bar cannot grow, so larger labels would be cut off.
  tabBarAllowFontScaling: false,
  tabBarLabelStyle: { fontFamily: 'System' },
};

function tab(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color }) => <Icon size={22} color={color} /> };
}

export default function BottomTabs(): ReactElement {
  return (
    <Tab.Navigator screenLayout={laterTabLayout} screenOptions={screenOptions}>
      <Tab.Screen
        name="Home"
        layout={screenLayout}
        options={tab('Home', House)}
        component={HomeScreen}
      />
      <Tab.Screen
        name="WatchLists"
        options={tab('Watch-lists', List)}
        getComponent={SCREENS.WatchLists}
      />
      <Tab.Screen
        name="Feed"
        options={tab('Feed', MessagesSquare)}
        getComponent={SCREENS.Feed}
      />
      <Tab.Screen
        name="Browser"
        options={tab('Browser', Globe)}
        getComponent={SCREENS.Browser}
      />
      <Tab.Screen
        name="Settings"
        options={tab('Settings', Settings)}
        getComponent={SCREENS.Settings}
      />
    </Tab.Navigator>
  );
}
