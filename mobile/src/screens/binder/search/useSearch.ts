import { calendarDateOf } from '@care-binder/core/dates';
import { withoutProfilePhoto } from '@care-binder/core/files';
import { isCurrent } from '@care-binder/core/medications';
import type { AnyRecord, Kind } from '@care-binder/core/records';
import type { SearchGroup } from '@care-binder/core/store';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { binder } from '@/db';
import { useBinderQuery } from '@/hooks/useBinder';

const FIRST_PER_KIND = 3;
const MORE_PER_KIND = 20;

export interface SearchAnswer {
  text: string;
  groups: SearchGroup[];
}

type Limits = Partial<Record<Kind, number>>;

/** Else a medication's old doses would show, with today's left behind "More". */
async function currentFirst(profileId: string, text: string, limit: number): Promise<SearchGroup> {
  const today = calendarDateOf(new Date());
  const { records } = await binder.list(profileId, 'medication', { search: text });
  const ordered = [...records].sort((one, other) => Number(isCurrent(other, today)) - Number(isCurrent(one, today)));
  return { kind: 'medication', records: ordered.slice(0, limit), more: records.length > limit };
}

async function search(profileId: string, text: string, limits: Limits): Promise<SearchAnswer> {
  const groups = text.trim() === '' ? [] : await binder.search(profileId, text, FIRST_PER_KIND);
  const widened = groups.map(async (group) => {
    const limit = limits[group.kind];
    if (group.kind === 'medication') return currentFirst(profileId, text, limit ?? FIRST_PER_KIND);
    if (!limit) return group;
    const { records } = await binder.list(profileId, group.kind, { search: text, limit: limit + 1 });
    return { ...group, records: records.slice(0, limit) as AnyRecord[], more: records.length > limit };
  });
  const [profile, ...found] = await Promise.all([binder.get('profile', profileId), ...widened]);
  return {
    text,
    groups: found.map((group) => ({ ...group, records: withoutProfilePhoto(group.records, profile?.data) })),
  };
}

/** A few matches of every kind, and more of a kind on request. */
export function useSearch(
  profileId: string,
  text: string,
): { query: UseQueryResult<SearchAnswer>; showMore: (kind: Kind) => void } {
  const [limits, setLimits] = useState<Limits>({});
  const query = useBinderQuery('all', ['search', profileId, text, limits], () => search(profileId, text, limits), {
    keepPrevious: true,
  });
  const showMore = useCallback(
    (kind: Kind) => setLimits((shown) => ({ ...shown, [kind]: (shown[kind] ?? FIRST_PER_KIND) + MORE_PER_KIND })),
    [],
  );
  return { query, showMore };
}
