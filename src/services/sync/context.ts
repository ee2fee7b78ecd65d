import type {StoreApi} from 'zustand/vanilla';
import type {SyncStatus} from '../../types/sync';
import type {Backend} from '../backend';
import type {Local} from '../records';

export type SyncContext = Local & {
  backend: Backend;
  status: StoreApi<SyncStatus>;
};
