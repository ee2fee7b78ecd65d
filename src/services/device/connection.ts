import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Platform} from './platformTypes';

export const watchConnection: Platform['watchConnection'] = watcher => {
  // NetInfo's own reachability probe would call Google.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const stopNetwork = NetInfo.addEventListener(({isConnected}) =>
    watcher.onOnline(isConnected !== false),
  );
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') {
      watcher.onForeground();
    }
  });
  return () => {
    stopNetwork();
    appState.remove();
  };
};
