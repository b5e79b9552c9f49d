import { withoutProfilePhoto, type DocumentCategory } from '@care-binder/core/files';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';

import { binder } from '@/db';
import { queryClient } from '@/hooks/queryClient';
import { binderQuery, useRecord } from '@/hooks/useBinder';
import { pagesQuery, usePagedRecords, type PagedRecords } from '@/hooks/usePagedRecords';

export type CategoryCounts = Partial<Record<DocumentCategory, number>>;

async function countByCategory(profileId: string): Promise<CategoryCounts> {
  const [counts, profile] = await Promise.all([
    binder.facetCounts(profileId, 'document'),
    binder.get('profile', profileId),
  ]);
  const photo = profile?.data.photoKey ? await binder.get('document', profile.data.photoKey) : null;
  return photo ? { ...counts, [photo.data.category]: (counts[photo.data.category] ?? 1) - 1 } : counts;
}

function countsQuery(profileId: string): UseQueryOptions<CategoryCounts> {
  return binderQuery(['document', 'profile'], ['documentCounts', profileId], () => countByCategory(profileId));
}

export function readDocumentsAhead(profileId: string): Promise<unknown> {
  return Promise.all([
    queryClient.prefetchQuery(countsQuery(profileId)),
    queryClient.prefetchInfiniteQuery(pagesQuery(profileId, 'document', { search: '' })),
  ]);
}

export function useCategoryCounts(profileId: string): CategoryCounts | undefined {
  return useQuery(countsQuery(profileId)).data;
}

export function useDocuments(
  profileId: string,
  category: DocumentCategory | undefined,
  search: string,
): PagedRecords<'document'> {
  const paged = usePagedRecords(profileId, 'document', { facet: category, search });
  const { data: profile } = useRecord('profile', profileId);
  const records = useMemo(() => withoutProfilePhoto(paged.records, profile?.data), [paged.records, profile]);
  return { ...paged, records };
}
