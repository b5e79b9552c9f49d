import type { EmergencySummary } from './emergency';

export type EmergencyGap =
  'allergies' | 'medications' | 'weight' | 'contacts' | 'steps' | 'diagnoses' | 'baseline' | 'hospital';

/** What the summary still lacks, most needed first. */
export function emergencyGaps(summary: EmergencySummary): EmergencyGap[] {
  if (!summary.profile) return [];
  const { noKnownAllergies, noMedications, weightKg, weighedOn, baseline, preferredHospital } = summary.profile.data;
  const lacks: Record<EmergencyGap, unknown> = {
    allergies: summary.allergies.whenEmpty && !noKnownAllergies,
    medications: summary.medications.whenEmpty && !noMedications,
    weight: !weightKg || !weighedOn,
    contacts: summary.contacts.whenEmpty,
    steps: summary.steps.whenEmpty,
    diagnoses: summary.diagnoses.whenEmpty && summary.diagnoses.others.length === 0,
    baseline: !baseline,
    hospital: !preferredHospital,
  };
  return (Object.keys(lacks) as EmergencyGap[]).filter((gap) => lacks[gap]);
}
