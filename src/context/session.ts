import {useStore} from 'zustand';
import type {SessionState, SyncStatus} from '../types/sync';
import {useServices} from './services';

export const useSession = <Part = SessionState>(
  select = (state: SessionState) => state as Part,
) => useStore(useServices().account.session, select);

export const useSyncStatus = <Part>(select: (status: SyncStatus) => Part) =>
  useStore(useServices().sync.status, select);

/** Whether the device has a network. The server may still be out of reach. */
export const useOnline = () => useSyncStatus(({online}) => online);
