import type { CalendarDate, Instant } from '@care-binder/core/dates';
import { EMERGENCY_KINDS, type Kind } from '@care-binder/core/records';
import type { RecordList } from '@care-binder/core/store';
import { readVisitSheet, type VisitSheet } from '@care-binder/core/summaries';
import {
  previousVisitOf,
  readAgenda,
  readHistory,
  type AgendaRecords,
  type History,
  type Provider,
  type Visit,
  type VisitType,
} from '@care-binder/core/visits';
import type { UseQueryOptions } from '@tanstack/react-query';

import { binder } from '@/db';
import { binderQuery, recordsQuery } from '@/hooks/useBinder';

export interface VisitFilter {
  search: string;
  facet?: VisitType;
  provider?: Provider;
}

export const NO_FILTER: VisitFilter = { search: '' };
export const FIRST_PAGE = { filter: NO_FILTER, limit: 20 };

export function historyQuery(
  profileId: string,
  today: CalendarDate,
  { filter, limit }: typeof FIRST_PAGE,
): UseQueryOptions<History & { filter: VisitFilter }> {
  return binderQuery(['visit'], ['visitHistory', profileId, today, filter, limit], async () => ({
    filter,
    ...(await readHistory(binder, profileId, today, { ...filter, limit })),
  }));
}

export function agendaQuery(profileId: string, today: CalendarDate): UseQueryOptions<AgendaRecords> {
  return binderQuery(['visit', 'question'], ['agenda', profileId, today], () => readAgenda(binder, profileId, today));
}

export function questionsQuery({ profileId, id }: Visit): UseQueryOptions<RecordList<'question'>> {
  return recordsQuery(profileId, 'question', { where: { visitId: id } });
}

/** An answer that rests on the time of day is read again each time that its screen opens. */
function queryAsOfNow<Answer>(
  kinds: readonly Kind[],
  key: readonly unknown[],
  read: (now: Instant) => Promise<Answer>,
): UseQueryOptions<Answer> {
  return { ...binderQuery(kinds, key, () => read(new Date().toISOString())), refetchOnMount: 'always' };
}

export function previousVisitQuery(visit: Visit, today: CalendarDate): UseQueryOptions<Visit | null> {
  const { provider, contactId, startsAt } = visit.data;
  return queryAsOfNow(['visit'], ['previousVisit', visit.id, provider, contactId, startsAt, today], (now) =>
    previousVisitOf(binder, visit, now),
  );
}

export function sheetQuery(visitId: string, today: CalendarDate): UseQueryOptions<VisitSheet | null> {
  const kinds = [...EMERGENCY_KINDS, 'visit', 'question', 'document', 'journalEntry'] as const;
  return queryAsOfNow(kinds, ['visitSheet', visitId, today], (now) => readVisitSheet(binder, visitId, now));
}
