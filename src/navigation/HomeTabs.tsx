import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {ClientListScreen} from '../screens/clients/ClientListScreen';
import {CommunityScreen} from '../screens/community/CommunityScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {usePalette} from '../theme';
import type {Tabs} from '../types/routes';
import {headerLook} from './look';
import {screenLayout} from './screenLayout';

const Tab = createBottomTabNavigator<Tabs>();
const TAB_BAR_HEIGHT = 58;

const icons: Record<keyof Tabs, IconName> = {
  Clients: 'people',
  Community: 'public',
  Settings: 'settings',
};

export function HomeTabs() {
  const palette = usePalette();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      screenOptions={({route}) => ({
        ...headerLook(palette),
        tabBarAccessibilityLabel: route.name,
        tabBarIcon: ({color}) => (
          <Icon name={icons[route.name]} color={color} />
        ),
        tabBarInactiveTintColor: palette.secondary,
        tabBarLabelStyle: {fontSize: 12},
        tabBarStyle: {height: TAB_BAR_HEIGHT + bottom},
        tabBarHideOnKeyboard: true,
      })}>
      <Tab.Screen name="Clients" component={ClientListScreen} />
      <Tab.Screen
        name="Community"
        component={CommunityScreen}
        options={{headerTitle: 'Community Pool'}}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
