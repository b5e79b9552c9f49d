import type { CalendarDate } from '@care-binder/core/dates';
import { agendaOf, nearestVisits } from '@care-binder/core/visits';

import { queryClient } from '@/hooks/queryClient';

import { agendaQuery, FIRST_PAGE, historyQuery, previousVisitQuery, questionsQuery, sheetQuery } from './queries';

/** The list, and the page and sheet of the visit that the Binder shows first. */
export async function readVisitsAhead(profileId: string, today: CalendarDate): Promise<void> {
  await queryClient.prefetchQuery(historyQuery(profileId, today, FIRST_PAGE));
  const now = new Date().toISOString();
  const [first] = nearestVisits(agendaOf(await queryClient.fetchQuery(agendaQuery(profileId, today)), now), now);
  if (!first) return;
  await Promise.all([
    queryClient.prefetchQuery(questionsQuery(first.visit)),
    queryClient.prefetchQuery(previousVisitQuery(first.visit, today)),
    queryClient.prefetchQuery(sheetQuery(first.visit.id, today)),
  ]);
}
