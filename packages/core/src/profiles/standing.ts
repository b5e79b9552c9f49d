import type { RecordData } from '../records';

/** An empty list is not "none" until the caregiver says so, and an entry always overrides their saying so. */
export type Standing = 'listed' | 'none' | 'notRecorded';

function standingOf(count: number, confirmedNone = false): Standing {
  if (count > 0) return 'listed';
  return confirmedNone ? 'none' : 'notRecorded';
}

/** Count unreadable records too. */
export function allergyStanding(profile: RecordData<'profile'>, allergyCount: number): Standing {
  return standingOf(allergyCount, profile.noKnownAllergies);
}

/** Count unreadable records too. */
export function medicationStanding(profile: RecordData<'profile'>, currentCount: number): Standing {
  return standingOf(currentCount, profile.noMedications);
}
