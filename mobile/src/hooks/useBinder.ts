import type { BinderRecord, Kind } from '@care-binder/core/records';
import type { RecordList, RecordQuery, Snapshot } from '@care-binder/core/store';
import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { binder } from '@/db';

const PAGE_SIZE = 40;

/** Any read of the device's copy. It runs again when one of `kinds` changes; `key` holds everything that `read` depends on. */
export function useBinderQuery<Answer>(
  kinds: readonly Kind[] | 'all',
  key: readonly unknown[],
  read: () => Promise<Answer>,
  { keepPrevious = false, enabled = true } = {},
): UseQueryResult<Answer> {
  return useQuery({
    queryKey: key,
    queryFn: read,
    meta: { kinds },
    enabled,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  });
}

/** The data is null when there is no such record, or no id. */
export function useRecord<K extends Kind>(kind: K, id: string | undefined): UseQueryResult<BinderRecord<K> | null> {
  return useQuery({
    queryKey: ['record', kind, id],
    queryFn: () => (id ? binder.get(kind, id) : null),
    meta: { kinds: [kind] },
    initialData: id ? undefined : null,
  });
}

export function useRecords<K extends Kind>(
  profileId: string | null,
  kind: K,
  query?: RecordQuery<K>,
): UseQueryResult<RecordList<K>> {
  return useBinderQuery([kind], ['list', profileId, kind, query], () => binder.list(profileId, kind, query));
}

export function useSnapshot<K extends Kind>(
  profileId: string | null,
  kinds: readonly K[],
): UseQueryResult<Snapshot<K>> {
  return useBinderQuery(kinds, ['snapshot', profileId, kinds], () => binder.snapshot(profileId, kinds));
}

export interface PagedRecords<K extends Kind> extends RecordList<K> {
  isPending: boolean;
  isError: boolean;
  refetch: () => unknown;
  loadMore: () => void;
}

/** For long lists. While a new filter or search is read, the last answer stays on screen. */
export function usePagedRecords<K extends Kind>(profileId: string, kind: K, query?: RecordQuery<K>): PagedRecords<K> {
  const { data, isPending, isError, isFetching, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: ['pages', profileId, kind, query],
    queryFn: ({ pageParam }) => binder.list(profileId, kind, { ...query, limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: ({ records, unreadable }, _pages, offset) =>
      records.length + unreadable < PAGE_SIZE ? undefined : offset + PAGE_SIZE,
    placeholderData: keepPreviousData,
    meta: { kinds: [kind] },
  });
  const records = useMemo(() => data?.pages.flatMap((page) => page.records) ?? [], [data]);
  const unreadable = data?.pages.reduce((sum, page) => sum + page.unreadable, 0) ?? 0;
  return {
    records,
    unreadable,
    isPending,
    isError,
    refetch,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
  };
}
