import type { CalendarDate } from '../dates';
import type { RecordData } from '../records';
import { doubledEntries, isCurrent, lastDayOf, medicationStatus, type Medication } from './status';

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

/** The current entry and those planned after it. */
export function openEntries(history: readonly Medication[], today: CalendarDate): Medication[] {
  return history.filter(({ data }) => medicationStatus(data, today) !== 'past');
}

/** The other current entries and the doses planned after them, as when two devices each changed the dose. */
export function rivalsOf(entry: Medication, history: readonly Medication[], today: CalendarDate): Medication[] {
  const rivals = new Set(history.filter((other) => other.id !== entry.id && isCurrent(other, today)));
  for (const { id } of rivals)
    for (const other of history) if (other.data.replacesId === id && other.id !== entry.id) rivals.add(other);
  return openEntries([...rivals], today);
}

/** The histories that hold more than one open entry, or a planned one. */
export function eventfulHistories(all: readonly Medication[], today: CalendarDate): Medication[][] {
  const doubled = doubledEntries(all.filter((entry) => isCurrent(entry, today)));
  const histories: Medication[][] = [];
  for (const entry of openEntries(all, today)) {
    const isEventful = doubled.has(entry.id) || !isCurrent(entry, today);
    if (isEventful && !histories.some((history) => history.includes(entry))) histories.push(historyOf(entry, all));
  }
  return histories;
}

/** Open entries of one history that share a day. Entries that share only a name may be a morning and an evening dose. */
export function overlappingEntries(history: readonly Medication[], today: CalendarDate): Medication[] {
  const open = openEntries(history, today);
  const crowds = open.map(({ data: { startDate = '' } }) => givenOn(startDate > today ? startDate : today, open));
  return [...new Set(crowds.filter((crowd) => crowd.length > 1).flat())];
}

/** The ids of the entries to mark as listed twice, today or on a later day. */
export function listedTwice(all: readonly Medication[], today: CalendarDate): Set<string> {
  const overlapping = eventfulHistories(all, today).flatMap((history) => overlappingEntries(history, today));
  return new Set([
    ...doubledEntries(all.filter((entry) => isCurrent(entry, today))),
    ...overlapping.map(({ id }) => id),
  ]);
}

/** The history that a conflict is about, also when the binder's version of the entry is a delete. */
export function historyInDispute(
  { recordId, recordKind, lostData }: RecordData<'conflict'>,
  all: readonly Medication[],
): Medication[] {
  if (recordKind !== 'medication') return [];
  const deleted = { id: recordId, data: { replacesId: lostData.replacesId } } as Medication;
  return historyOf(all.find(({ id }) => id === recordId) ?? deleted, all).filter((entry) => entry !== deleted);
}
