import { isCurrent } from '@care-binder/core/medications';
import type { BinderRecord } from '@care-binder/core/records';
import type { UseQueryResult } from '@tanstack/react-query';

import { binder } from '@/db';
import { useBinderQuery, useKeyFacts } from '@/hooks/useBinder';
import { useToday } from '@/stores/clock';

/** The Binder's sections, in the order shown. */
export const SECTION_KINDS = [
  'medication',
  'allergy',
  'diagnosis',
  'visit',
  'question',
  'carePlan',
  'insurance',
  'contact',
  'equipment',
  'immunization',
  'escalationStep',
] as const;

export type SectionKind = (typeof SECTION_KINDS)[number];

export interface Overview {
  profile: BinderRecord<'profile'> | null;
  counts: Record<SectionKind, number>;
  currentMedications: number;
  emergencyContacts: number;
}

/** How full each section is. */
export function useOverview(profileId: string): { overview?: Overview; query: UseQueryResult } {
  const today = useToday();
  const facts = useKeyFacts(profileId);
  const counts = useBinderQuery(SECTION_KINDS, ['counts', profileId], () => binder.counts(profileId, SECTION_KINDS));
  const overview = facts.data &&
    counts.data && {
      profile: facts.data.profile.records[0] ?? null,
      counts: counts.data,
      currentMedications: facts.data.medication.records.filter((each) => isCurrent(each, today)).length,
      emergencyContacts: facts.data.contact.records.filter(({ data }) => data.emergency).length,
    };
  return { overview, query: facts.isError ? facts : counts };
}
