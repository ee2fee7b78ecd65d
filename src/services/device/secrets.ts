import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Setting} from './platformTypes';

const service = 'palmistry-sign-in';

export const secret: Setting = {
  async read() {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },
  async write(value) {
    if (value === null) {
      await resetGenericPassword({service});
      return;
    }
    const stored = await setGenericPassword('tokens', value, {
      service,
      // Readable while the screen is locked, so that an upload can finish.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('the keychain refused the sign-in');
    }
  },
};
