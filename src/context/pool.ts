import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import {pageOf} from '../../rules/contract';
import {poolItemSchema, type PoolFilter} from '../../rules/pool';
import {useServices} from './services';

// An item can be withdrawn at any time, so nothing of the pool outlives the view of it.
const unkept = {gcTime: 0, staleTime: 0};

export function usePool(filter: PoolFilter) {
  const {backend} = useServices();
  return useInfiniteQuery({
    ...unkept,
    queryKey: ['pool', filter],
    queryFn: ({pageParam}) =>
      backend.request({
        method: 'GET',
        url: '/pool',
        params: {...filter, cursor: pageParam},
        schema: pageOf(poolItemSchema),
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.items),
  });
}

export function usePoolItem(id: string) {
  const {backend} = useServices();
  return useQuery({
    ...unkept,
    queryKey: ['poolItem', id],
    queryFn: () =>
      backend.request({
        method: 'GET',
        url: `/pool/${id}`,
        schema: poolItemSchema,
      }),
  });
}

export function usePoolImage(url: string) {
  const {backend} = useServices();
  return useQuery({
    ...unkept,
    staleTime: Infinity,
    queryKey: ['poolImage', url],
    queryFn: () => backend.download(url),
  });
}

/** Counted again whenever a withdrawal has reached the server. */
export function useContributionCount(withdrawing: boolean) {
  const {backend} = useServices();
  return useQuery({
    ...unkept,
    enabled: !withdrawing,
    queryKey: ['contributions', withdrawing],
    queryFn: () =>
      backend.request({
        method: 'GET',
        url: '/me',
        schema: z.object({contributionCount: z.number()}),
      }),
    select: me => me.contributionCount,
  });
}
