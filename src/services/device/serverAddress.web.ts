import {Problem} from '../../utils/problem';
import type {Setting} from './platformTypes';

export const serverAddress: Setting = {
  read: async () => location.origin,
  async write() {
    throw new Problem(
      'fixed_address',
      'In a browser, open the other server’s address instead.',
    );
  },
};
