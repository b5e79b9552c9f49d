import type { CalendarDate } from '../dates';
import { historyOf } from './history';
import { lastDayOf, medicationStatus, neverStarted, type Medication } from './status';

export const MEDICATION_GROUPS = ['daily', 'asNeeded', 'rescue', 'unsorted', 'later', 'past'] as const;

export type MedicationGroup = (typeof MEDICATION_GROUPS)[number];

/** Past holds each finished medication once, latest first. Earlier doses of any medication belong to its history. */
export function groupMedications(
  all: readonly Medication[],
  today: CalendarDate,
): Record<MedicationGroup, Medication[]> {
  const groups: Record<MedicationGroup, Medication[]> = {
    daily: [],
    asNeeded: [],
    rescue: [],
    unsorted: [],
    later: [],
    past: [],
  };
  const placed = new Set<string>();
  for (const medication of all) {
    const status = medicationStatus(medication.data, today);
    if (status !== 'past') groups[status === 'later' ? 'later' : (medication.data.use ?? 'unsorted')].push(medication);
    if (status !== 'past' || placed.has(medication.id)) continue;

    const history = historyOf(medication, all);
    for (const { id } of history) placed.add(id);
    if (history.every(({ data }) => medicationStatus(data, today) === 'past'))
      groups.past.push(history.findLast(({ data }) => !neverStarted(data)) ?? medication);
  }
  groups.past.sort((a, b) => (lastDayOf(b.data) ?? '').localeCompare(lastDayOf(a.data) ?? ''));
  return groups;
}
