import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {usePalette} from '../theme';
import type {Routes} from '../types/routes';
import {HomeTabs} from './HomeTabs';
import {linking} from './linking';
import {headerLook, navigationTheme} from './look';
import {screenLayout} from './screenLayout';

const Stack = createNativeStackNavigator<Routes>();

export function Navigation() {
  const palette = usePalette();
  return (
    <NavigationContainer
      theme={navigationTheme(palette)}
      linking={linking}
      // A client's name in the title would end up in the browser's history.
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{
          ...headerLook(palette),
          headerBackButtonDisplayMode: 'minimal',
        }}>
        <Stack.Screen
          name="Home"
          component={HomeTabs}
          options={{headerShown: false}}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
