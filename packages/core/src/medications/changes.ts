import { calendarDateOf, shiftDate, type CalendarDate, type Instant } from '../dates';
import { create, remove, revert, update, type Change, type RecordData } from '../records';
import { openEntries, rivalsOf } from './history';
import { medicationStatus, type Medication } from './status';

/** Changes, with the changes that take them back. */
export interface Undoable {
  changes: Change[];
  undo: Change[];
}

export function amend(
  entries: readonly Medication[],
  fieldsFor: (entry: Medication) => Partial<RecordData<'medication'>>,
): Undoable {
  return {
    changes: entries.map((entry) => update(entry, fieldsFor(entry))),
    undo: entries.map((entry) => revert(entry, fieldsFor(entry))),
  };
}

/** Planned doses are called off too, or the medication would come back by itself. The entry's rivals carry on. */
export function stopMedication(entry: Medication, history: readonly Medication[], now: Instant): Undoable {
  const today = calendarDateOf(now);
  const rivals = rivalsOf(entry, history, today);
  const own = openEntries(history, today).filter((each) => !rivals.includes(each));
  return amend(own, () => ({ stoppedAt: now }));
}

/** The planned entries that a change from this day would call off. */
export function overtakenBy(from: CalendarDate, history: readonly Medication[], today: CalendarDate): Medication[] {
  return openEntries(history, today).filter(({ data: { startDate = '' } }) => startDate > today && startDate >= from);
}

/** Ends whatever would still run on `next`'s first day and starts `next`, so that one dose is current on every day. */
export function changeDose(
  history: readonly Medication[],
  next: Omit<Medication, 'updatedAt' | 'kind'>,
  now: Instant,
): Undoable {
  const today = calendarDateOf(now);
  const from = next.data.startDate ?? today;
  const overtaken = overtakenBy(from, history, today);
  const running = openEntries(history, today).filter(({ data }) => (data.endDate ?? from) >= from);
  const { changes, undo } = amend(running, (entry) =>
    from <= today || overtaken.includes(entry) ? { stoppedAt: now } : { endDate: shiftDate(from, -1) },
  );
  const displaced = running.findLast((entry) => !overtaken.includes(entry));
  return {
    changes: [
      ...changes,
      create('medication', next.id, next.profileId, {
        ...next.data,
        startDate: from,
        stoppedAt: undefined,
        replacesId: (displaced ?? history.at(-1))?.id,
        formerEnd: displaced ? (running.at(-1)!.data.endDate ?? 'never') : 'already',
      }),
    ],
    undo: [remove(next), ...undo],
  };
}

/** The open entry that ends only because this planned one begins. */
export function waitingOn(
  planned: Medication,
  history: readonly Medication[],
  today: CalendarDate,
): Medication | undefined {
  const { startDate, formerEnd } = planned.data;
  if (!startDate || formerEnd === 'already' || medicationStatus(planned.data, today) !== 'later') return undefined;
  return openEntries(history, today).find(({ data }) => data.endDate === shiftDate(startDate, -1));
}
