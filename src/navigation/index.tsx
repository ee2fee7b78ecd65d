import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSession} from '../context/session';
import {ServerAddressScreen} from '../screens/auth/ServerAddressScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {CaptureScreen} from '../screens/capture/CaptureScreen';
import {ClientDetailScreen} from '../screens/clients/ClientDetailScreen';
import {ClientEditScreen} from '../screens/clients/ClientEditScreen';
import {MovePhotoScreen} from '../screens/clients/MovePhotoScreen';
import {PoolItemScreen} from '../screens/community/PoolItemScreen';
import {EventEditScreen} from '../screens/events/EventEditScreen';
import {IntakeInboxScreen} from '../screens/intake/IntakeInboxScreen';
import {IntakeLinksScreen} from '../screens/intake/IntakeLinksScreen';
import {DeleteAccountScreen} from '../screens/settings/DeleteAccountScreen';
import {RecoveredScreen} from '../screens/settings/RecoveredScreen';
import {UploadsScreen} from '../screens/settings/UploadsScreen';
import {usePalette} from '../theme';
import type {Routes} from '../types/routes';
import {backButton} from './backButton';
import {canvasScreen} from './canvasScreen';
import {HomeTabs} from './HomeTabs';
import {linking} from './linking';
import {headerLook, navigationTheme} from './look';
import {screenLayout} from './screenLayout';

const Stack = createNativeStackNavigator<Routes>();

const PalmViewerScreen = canvasScreen(
  async () =>
    (await import('../screens/palms/PalmViewerScreen')).PalmViewerScreen,
);
const MeasureScreen = canvasScreen(
  async () => (await import('../screens/palms/MeasureScreen')).MeasureScreen,
);
const CompareScreen = canvasScreen(
  async () => (await import('../screens/palms/CompareScreen')).CompareScreen,
);

export function Navigation() {
  const palette = usePalette();
  const status = useSession(session => session.status);
  return (
    <NavigationContainer
      theme={navigationTheme(palette)}
      linking={linking}
      // A client's name in the title would end up in the browser's history.
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={({navigation}) => ({
          ...headerLook(palette),
          headerBackButtonDisplayMode: 'minimal',
          ...backButton(navigation.goBack),
        })}>
        {status !== 'signedOut' && (
          <>
            <Stack.Screen
              name="Home"
              component={HomeTabs}
              options={{headerShown: false}}
            />
            <Stack.Screen
              name="ClientDetail"
              component={ClientDetailScreen}
              options={{title: 'Client'}}
            />
            <Stack.Screen
              name="ClientEdit"
              component={ClientEditScreen}
              options={({route}) => ({
                title: route.params?.clientId ? 'Edit Client' : 'New Client',
              })}
            />
            <Stack.Screen
              name="EventEdit"
              component={EventEditScreen}
              options={({route}) => ({
                title: route.params.eventId ? 'Life Event' : 'New Life Event',
              })}
            />
            <Stack.Screen
              name="MovePhoto"
              component={MovePhotoScreen}
              options={{title: 'Move Photo'}}
            />
            <Stack.Screen
              name="Capture"
              component={CaptureScreen}
              options={{title: 'Camera'}}
            />
            <Stack.Screen
              name="PalmViewer"
              component={PalmViewerScreen}
              options={{title: 'Photo'}}
            />
            <Stack.Screen
              name="Measure"
              component={MeasureScreen}
              options={{gestureEnabled: false}}
            />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen
              name="IntakeLinks"
              component={IntakeLinksScreen}
              options={{title: 'Intake Link'}}
            />
            <Stack.Screen
              name="IntakeInbox"
              component={IntakeInboxScreen}
              options={{title: 'Intake Inbox'}}
            />
            <Stack.Screen
              name="PoolItem"
              component={PoolItemScreen}
              options={{title: 'Shared Palm'}}
            />
            <Stack.Screen
              name="DeleteAccount"
              component={DeleteAccountScreen}
              options={{title: 'Delete Account'}}
            />
            <Stack.Screen name="Uploads" component={UploadsScreen} />
            <Stack.Screen name="Recovered" component={RecoveredScreen} />
          </>
        )}
        {status !== 'signedIn' && (
          <>
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={{title: 'Sign In'}}
            />
            <Stack.Screen
              name="ServerAddress"
              component={ServerAddressScreen}
              options={{title: 'Server Address'}}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
