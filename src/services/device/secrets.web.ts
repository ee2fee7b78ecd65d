import type {Setting} from './platformTypes';

const KEY = 'palmistry-sign-in';

// Browsers have no keychain. This is private to the origin, like the records themselves.
export const secret: Setting = {
  read: async () => localStorage.getItem(KEY),
  write: async value =>
    value === null
      ? localStorage.removeItem(KEY)
      : localStorage.setItem(KEY, value),
};
