import type { Kind } from '@care-binder/core/records';
import type { RecordList, RecordQuery } from '@care-binder/core/store';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef } from 'react';

import { binder } from '@/db';

const PAGE_SIZE = 20;

interface Page<K extends Kind> extends RecordList<K> {
  query?: RecordQuery<K>;
}

export function pagesQuery<K extends Kind>(
  profileId: string,
  kind: K,
  query?: RecordQuery<K>,
): UseInfiniteQueryOptions<Page<K>, Error, InfiniteData<Page<K>>, QueryKey, number> {
  return {
    queryKey: ['pages', profileId, kind, query],
    queryFn: async ({ pageParam }) => ({
      query,
      ...(await binder.list(profileId, kind, { ...query, limit: PAGE_SIZE, offset: pageParam })),
    }),
    initialPageParam: 0,
    getNextPageParam: ({ records, unreadable }, _pages, offset) =>
      records.length + unreadable < PAGE_SIZE ? undefined : offset + PAGE_SIZE,
    meta: { kinds: [kind] },
  };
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
    ...pagesQuery(profileId, kind, query),
    placeholderData: keepPreviousData,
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
