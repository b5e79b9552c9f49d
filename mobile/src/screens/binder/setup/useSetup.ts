import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/hooks/queryClient';
import { saved } from '@/stores/saved';
import { useSyncStatus } from '@/stores/syncStatus';

import { useOverview, type Overview } from '../home/useOverview';

/** Emergency facts first. */
const STEP_KINDS = ['allergy', 'medication', 'diagnosis', 'contact', 'escalationStep', 'insurance'] as const;

export interface SetupStep {
  kind: (typeof STEP_KINDS)[number];
  count: number;
  isDone: boolean;
}

function stepsOf({ profile, counts, currentMedications, emergencyContacts }: Overview): SetupStep[] {
  const confirmedNone: Partial<Record<SetupStep['kind'], boolean>> = {
    allergy: profile?.data.noKnownAllergies,
    medication: profile?.data.noMedications,
  };
  const added = { ...counts, medication: currentMedications, contact: emergencyContacts };
  return STEP_KINDS.map((kind) => {
    const count = added[kind];
    return { kind, count, isDone: count > 0 || !!confirmedNone[kind] };
  });
}

/** Progress is read from the binder itself, so set-up resumes on any device. */
export function useSetupSteps(profileId: string): SetupStep[] {
  const { overview } = useOverview(profileId);
  return overview ? stepsOf(overview) : [];
}

const hiddenFor = saved<string[]>('setupHidden');
const hiddenQuery = { queryKey: ['setupHidden'], queryFn: async () => (await hiddenFor.read()) ?? [] };

export async function hideSetup(profileId: string): Promise<void> {
  const hidden = [...(await queryClient.ensureQueryData(hiddenQuery)), profileId];
  queryClient.setQueryData(hiddenQuery.queryKey, hidden);
  await hiddenFor.write(hidden);
}

export function useSetupShown(profileId: string): boolean {
  const { data: hidden } = useQuery(hiddenQuery);
  const hasArrived = useSyncStatus(({ emergencyReady }) => emergencyReady);
  const steps = useSetupSteps(profileId);
  return hasArrived && hidden?.includes(profileId) === false && steps.some(({ isDone }) => !isDone);
}
