import { EMERGENCY_KINDS, type BinderRecord, type Kind } from '@care-binder/core/records';
import type { RecordList, RecordQuery, Snapshot } from '@care-binder/core/store';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { binder } from '@/db';

import { queryClient } from './queryClient';

/** Any read of the device's copy. It runs again when one of `kinds` changes; `key` holds everything that `read` depends on. */
export function binderQuery<Answer>(
  kinds: readonly Kind[] | 'all',
  key: readonly unknown[],
  read: () => Promise<Answer>,
): UseQueryOptions<Answer> {
  return { queryKey: key, queryFn: read, meta: { kinds } };
}

/** A `binderQuery` that only one component asks. */
export function useBinderQuery<Answer>(
  kinds: readonly Kind[] | 'all',
  key: readonly unknown[],
  read: () => Promise<Answer>,
  { keepPrevious = false, enabled = true } = {},
): UseQueryResult<Answer> {
  return useQuery({
    ...binderQuery(kinds, key, read),
    enabled,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  });
}

function recordQuery<K extends Kind>(kind: K, id: string | undefined): UseQueryOptions<BinderRecord<K> | null> {
  return binderQuery([kind], ['record', kind, id], async () => (id ? binder.get(kind, id) : null));
}

/** The data is null when there is no such record, or no id. */
export function useRecord<K extends Kind>(kind: K, id: string | undefined): UseQueryResult<BinderRecord<K> | null> {
  return useQuery({ ...recordQuery(kind, id), initialData: id ? undefined : null });
}

/** Lets a record's page start from the copy that was tapped, while the record is read afresh. */
export function handOn(record: BinderRecord): void {
  void queryClient.prefetchQuery({ ...recordQuery(record.kind, record.id), initialData: record, staleTime: 0 });
}

export function recordsQuery<K extends Kind>(
  profileId: string | null,
  kind: K,
  query?: RecordQuery<K>,
): UseQueryOptions<RecordList<K>> {
  return binderQuery([kind], ['list', profileId, kind, query], () => binder.list(profileId, kind, query));
}

/** What a form's fields draw suggestions from, in one read for all of them. With no kind it reads nothing. */
export function recentQuery<K extends Kind>(kind: K | null): UseQueryOptions<BinderRecord<K>[]> {
  return kind
    ? binderQuery([kind], ['recent', kind], () => binder.recent(kind))
    : { queryKey: ['recent'], queryFn: skipToken };
}

export function useRecords<K extends Kind>(
  profileId: string | null,
  kind: K,
  query?: RecordQuery<K>,
): UseQueryResult<RecordList<K>> {
  return useQuery(recordsQuery(profileId, kind, query));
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
