import { agendaOf, type Agenda, type AgendaRecords } from '@care-binder/core/visits';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useNow, useToday } from '@/stores/clock';

import { agendaQuery } from './queries';

/** The visits ahead and the open questions, as the clock has them now. */
export function useAgenda(profileId: string): { agenda?: Agenda; query: UseQueryResult<AgendaRecords> } {
  const today = useToday();
  const now = useNow();
  const query = useQuery({ ...agendaQuery(profileId, today), placeholderData: keepPreviousData });
  const records = query.data;
  return { agenda: useMemo(() => records && agendaOf(records, now), [records, now]), query };
}
