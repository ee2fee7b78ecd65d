import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Setting} from './platformTypes';

const KEY = 'palmistry-server-address';

export const serverAddress: Setting = {
  read: async () =>
    (await AsyncStorage.getItem(KEY)) ||
    process.env.EXPO_PUBLIC_SERVER_URL ||
    null,
  write: address => AsyncStorage.setItem(KEY, address ?? ''),
};
