import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import type {Kind} from '../../rules/records';
import type {PhotoSize} from '../types/photos';
import type {ClientSummary} from '../types/records';
import {LOCAL, useServices} from './services';
import {useSyncStatus} from './session';

export {newId} from '../services/device/ids';

const PAGE = 20;
const PHOTO_RETRY = 15_000;
const noClients: ClientSummary[] = [];

function useLocal<Data>(
  key: unknown[],
  read: () => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'meta' | 'placeholderData' | 'select'>,
) {
  return useQuery({
    queryKey: [LOCAL, ...key] as readonly unknown[],
    queryFn: read,
    staleTime: Infinity,
    ...options,
  });
}

/** Null when the record is absent or deleted, or no id is given. */
export function useRecord<K extends Kind>(kind: K, id?: string | null) {
  const {records} = useServices();
  return useLocal([kind, id], () => records.get(kind, id ?? ''));
}

/** In the order in which they were added. */
export function useChildren<K extends Kind>(kind: K, parentId?: string | null) {
  const {records} = useServices();
  return useLocal([kind, 'under', parentId], () =>
    records.children(kind, parentId ?? ''),
  );
}

export function useClientLines(clientId?: string | null) {
  const {records} = useServices();
  return useLocal(['lines of', clientId], () =>
    records.clientLines(clientId ?? ''),
  );
}

export function useProfile() {
  return useLocal(['profile'], useServices().records.profile);
}

/** What is selected is compared with the last search's, so a client found by both is not redrawn. */
const keepUnchangedRows = (clients: ClientSummary[]) => clients;

/** The clients that match, by last visit. The last results stay until the next are ready. */
export function useClientList(firstPage: number) {
  const {records} = useServices();
  const [{query, grownTo}, setAsked] = useState({query: '', grownTo: 0});
  const limit = Math.max(firstPage, grownTo);
  const {data, error, isPending, isPlaceholderData, refetch} = useLocal<
    ClientSummary[]
  >(['clients', query, limit], () => records.search(query, limit), {
    placeholderData: keepPreviousData,
    select: keepUnchangedRows,
    meta: {urgent: true},
  });
  const clients = data ?? noClients;
  const firstPull = useSyncStatus(
    ({restoring, problem}) => restoring === 0 && problem === null,
  );
  return {
    query,
    search: useCallback(
      (text: string) => setAsked({query: text, grownTo: 0}),
      [],
    ),
    clients,
    error,
    refetch,
    /** The clients are still those of the last query. */
    isBehind: isPlaceholderData,
    isPending: isPending || (firstPull && clients.length === 0),
    loadMore() {
      if (clients.length >= limit) {
        setAsked({
          query,
          grownTo: limit + Math.max(PAGE, Math.ceil(limit / 2)),
        });
      }
    },
  };
}

export function useSamePhone(phone: string | null, exceptId?: string) {
  const {records} = useServices();
  return useLocal(['phone', phone, exceptId], () =>
    records.withPhone(phone ?? '', exceptId ?? ''),
  );
}

/** Whether a withdrawal from the pool, of this client or of any, has yet to reach the server. */
export function useWithdrawalPending(clientId?: string) {
  const {records} = useServices();
  const {data} = useLocal(['withdrawal', clientId], () =>
    records.withdrawalPending(clientId),
  );
  return data ?? false;
}

export const useSyncCounts = () =>
  useLocal(['counts'], useServices().sync.counts);

export const useUploads = () =>
  useLocal(['uploads'], useServices().sync.uploads);

export const useRecoveredWork = () =>
  useLocal(['recovered'], useServices().records.recovered.list);

/** The photo's file on this device, downloaded first if need be. Null without a key. */
export function usePhotoUri(
  storageKey: string | null | undefined,
  size: PhotoSize,
) {
  const {sync} = useServices();
  return useQuery({
    queryKey: ['photo', storageKey, size],
    queryFn: () => (storageKey ? sync.photoUri(storageKey, size) : null),
    staleTime: Infinity,
    refetchInterval: ({state}) =>
      state.data === undefined ? PHOTO_RETRY : false,
  });
}
