import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {Platform} from 'react-native';
import {IconButton} from '../components/Button';

/** Phones have the system's back button. The browser's stand-in is too small for a thumb. */
export const backButton = (goBack: () => void): NativeStackNavigationOptions =>
  Platform.OS === 'web'
    ? {
        headerLeft: ({canGoBack}) =>
          canGoBack && (
            <IconButton
              icon="arrow-back"
              label="Back"
              tone="onPrimary"
              onPress={goBack}
              style={{marginLeft: 4}}
            />
          ),
      }
    : {};
