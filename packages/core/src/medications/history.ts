import type { CalendarDate } from '../dates';
import { lastDayOf, type Medication } from './status';

/** Every entry that dose changes link to this one, oldest first. */
export function historyOf(medication: Medication, all: readonly Medication[]): Medication[] {
  const linked = new Map([[medication.id, { entry: medication, step: 0 }]]);
  // A map's iterator also visits what is added on the way.
  for (const { entry, step } of linked.values()) {
    for (const other of all) {
      if (linked.has(other.id)) continue;
      if (other.id === entry.data.replacesId) linked.set(other.id, { entry: other, step: step - 1 });
      else if (other.data.replacesId === entry.id) linked.set(other.id, { entry: other, step: step + 1 });
    }
  }
  return [...linked.values()]
    .sort((a, b) => (a.entry.data.startDate ?? '').localeCompare(b.entry.data.startDate ?? '') || a.step - b.step)
    .map(({ entry }) => entry);
}

/** On the day of a change both entries are listed, since either dose may have been given. */
export function givenOn(day: CalendarDate, history: readonly Medication[]): Medication[] {
  return history.filter(({ data }) => (data.startDate ?? day) <= day && day <= (lastDayOf(data) ?? day));
}
