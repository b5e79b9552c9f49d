import { agendaOf, readAgenda, type Agenda, type AgendaRecords } from '@care-binder/core/visits';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { binder } from '@/db';
import { useBinderQuery } from '@/hooks/useBinder';
import { useNow, useToday } from '@/stores/clock';

/** The visits ahead and the open questions, as the clock has them now. */
export function useAgenda(profileId: string): { agenda?: Agenda; query: UseQueryResult<AgendaRecords> } {
  const today = useToday();
  const now = useNow();
  const query = useBinderQuery(
    ['visit', 'question'],
    ['agenda', profileId, today],
    () => readAgenda(binder, profileId, today),
    { keepPrevious: true },
  );
  const records = query.data;
  return { agenda: useMemo(() => records && agendaOf(records, now), [records, now]), query };
}
