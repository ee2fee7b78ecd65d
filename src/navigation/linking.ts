import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import {Platform} from 'react-native';
import type {Routes} from '../types/routes';

const clientWithTabs = {
  path: 'client/:clientId',
  screens: {Timeline: '', Images: 'images'},
};

/**
 * Gives browsers Back and Reload. The screen goes after `/?`, since the
 * server's paths belong to the API. Addresses hold ids and never client fields.
 */
export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: {
        path: '',
        screens: {Clients: '', Community: 'community', Settings: 'settings'},
      },
      ClientDetail: clientWithTabs,
      ClientEdit: 'edit-client/:clientId?',
      EventEdit: {path: 'event/:clientId/:eventId?', parse: {age: Number}},
      PalmViewer: 'palm/:imageId',
      Measure: 'measure/:imageId/:lineId?',
      Compare: 'compare/:clientId',
      MovePhoto: 'move/:imageId',
      Capture: 'capture',
      IntakeLinks: 'links/:clientId',
      IntakeInbox: 'inbox/:clientId',
      PoolItem: 'pool/:itemId',
      Uploads: 'uploads',
      Recovered: 'recovered',
      DeleteAccount: 'delete-account',
      SignIn: 'sign-in',
      ServerAddress: 'server',
    },
  },
  getPathFromState(state, config) {
    const path = getPathFromState(state, config);
    return path === '/' ? path : `/?${path}`;
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path.replace(/^\/\?/, ''), config);
    // A route's own path would go back into the address bar without its `/?`.
    Object.assign((state && findFocusedRoute(state)) ?? {}, {path: undefined});
    return state;
  },
};
