import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {messageOf} from '../utils/problem';
import {toast} from './feedback';
import {useServices} from './services';

/**
 * Unsaved typing that survives the app being killed. `kept` is what an
 * earlier run left behind; it does not follow `keep`.
 */
export function useKept<Value>(key: string) {
  const {typing} = useServices().records;
  const {data, isFetchedAfterMount} = useQuery({
    queryKey: ['typing', key],
    queryFn: () => typing.get<Value>(key),
    refetchOnMount: 'always',
    staleTime: Infinity,
  });
  const actions = useMemo(() => {
    const set = (value: Value | null) =>
      typing.set(key, value).catch((error: unknown) => toast(messageOf(error)));
    return {
      keep(value: Value) {
        void set(value);
      },
      discard: () => set(null),
    };
  }, [typing, key]);
  return {ready: isFetchedAfterMount, kept: data ?? null, ...actions};
}
