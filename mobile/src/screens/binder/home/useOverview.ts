import { isCurrent } from '@care-binder/core/medications';
import type { BinderRecord } from '@care-binder/core/records';
import type { UseQueryResult } from '@tanstack/react-query';

import { binder } from '@/db';
import { useBinderQuery } from '@/hooks/useBinder';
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
  severeAllergies: BinderRecord<'allergy'>[];
  unreadable: number;
}

/** Everything on the Binder's first screen in one answer, so that it is drawn once. */
export function useOverview(profileId: string): UseQueryResult<Overview> {
  const today = useToday();
  return useBinderQuery(['profile', ...SECTION_KINDS], ['overview', profileId, today], async () => {
    const [{ profile, allergy, medication, contact }, counts] = await Promise.all([
      binder.snapshot(profileId, ['profile', 'allergy', 'medication', 'contact']),
      binder.counts(profileId, SECTION_KINDS),
    ]);
    return {
      profile: profile.records[0] ?? null,
      counts,
      currentMedications: medication.records.filter((each) => isCurrent(each, today)).length,
      emergencyContacts: contact.records.filter(({ data }) => data.emergency).length,
      severeAllergies: allergy.records.filter(({ data }) => data.severity === 'severe'),
      unreadable: allergy.unreadable + medication.unreadable,
    };
  });
}
