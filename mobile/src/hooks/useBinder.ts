import { EMERGENCY_KINDS, type BinderRecord, type Kind } from '@care-binder/core/records';
import type { RecordList, RecordQuery, Snapshot } from '@care-binder/core/store';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef } from 'react';

import { binder } from '@/db';

import { queryClient } from './queryClient';

const PAGE_SIZE = 20;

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

function recordQuery<K extends Kind>(kind: K, id: string | undefined): UseQueryOptions<BinderRecord<K> | null> {
  return { queryKey: ['record', kind, id], queryFn: () => (id ? binder.get(kind, id) : null), meta: { kinds: [kind] } };
}

/** The data is null when there is no such record, or no id. */
export function useRecord<K extends Kind>(kind: K, id: string | undefined): UseQueryResult<BinderRecord<K> | null> {
  return useQuery({ ...recordQuery(kind, id), initialData: id ? undefined : null });
}

/** Lets a record's page start from the copy that was tapped, while the record is read afresh. */
export function handOn(record: BinderRecord): void {
  void queryClient.prefetchQuery({ ...recordQuery(record.kind, record.id), initialData: record, staleTime: 0 });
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

export type KeyFacts = Snapshot<(typeof EMERGENCY_KINDS)[number]>;

/** What Emergency is made from. The profile list and the Binder draw on the same read, so each opens the next at once. */
export function useKeyFacts(profileId: string | null): UseQueryResult<KeyFacts> {
  return useSnapshot(profileId, EMERGENCY_KINDS);
}

export interface PagedRecords<K extends Kind> extends RecordList<K> {
  /** Changes once the answer to another filter is in. As a list's key, it starts that list from the top. */
  listKey: string;
  isPending: boolean;
  isError: boolean;
  refetch: () => unknown;
  loadMore: () => void;
}

/** For long lists. While a new filter or search is read, the last answer stays on screen. */
export function usePagedRecords<K extends Kind>(profileId: string, kind: K, query?: RecordQuery<K>): PagedRecords<K> {
  const { data, isPending, isError, isFetching, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: ['pages', profileId, kind, query],
    queryFn: async ({ pageParam }) => ({
      query,
      ...(await binder.list(profileId, kind, { ...query, limit: PAGE_SIZE, offset: pageParam })),
    }),
    initialPageParam: 0,
    getNextPageParam: ({ records, unreadable }, _pages, offset) =>
      records.length + unreadable < PAGE_SIZE ? undefined : offset + PAGE_SIZE,
    placeholderData: keepPreviousData,
    meta: { kinds: [kind] },
  });
  const records = useMemo(() => data?.pages.flatMap((page) => page.records) ?? [], [data]);
  const unreadable = data?.pages.reduce((sum, page) => sum + page.unreadable, 0) ?? 0;

  // A list asks only once on reaching its end, so a request made during a refetch is kept until that ends.
  const isOwed = useRef(false);
  const loadMore = useCallback(() => {
    isOwed.current = isFetching;
    if (hasNextPage && !isFetching) void fetchNextPage();
  }, [hasNextPage, isFetching, fetchNextPage]);
  useEffect(() => void (isOwed.current && loadMore()), [loadMore]);

  return {
    records,
    unreadable,
    listKey: JSON.stringify(data?.pages[0]?.query ?? query),
    isPending,
    isError,
    refetch,
    loadMore,
  };
}
