import { shiftDate, type CalendarDate } from '../dates';
import { remove, replace, update, type Change } from '../records';
import { amend, waitingOn, type Undoable } from './changes';
import { openEntries, rivalsOf } from './history';
import { isCurrent, lastDayOf, type Medication } from './status';

/** A change of dose copies these to the new entry. */
const COPIED_FIELDS = [
  'name',
  'use',
  'strength',
  'dose',
  'route',
  'frequency',
  'purpose',
  'prescriber',
  'notes',
] as const;

/** The entry that ended, or will end, only to make way for this open one. */
function displacedBy(entry: Medication, history: readonly Medication[], today: CalendarDate): Medication | undefined {
  if (!isCurrent(entry, today)) {
    const before = waitingOn(entry, history, today);
    const isStillAwaited = history.some(
      (other) => other.id !== entry.id && waitingOn(other, history, today) === before,
    );
    return isStillAwaited ? undefined : before;
  }
  const { startDate, replacesId, formerEnd } = entry.data;
  const before = history.find(({ id }) => id === replacesId);
  if (!before || !startDate || formerEnd === 'already' || rivalsOf(entry, history, today).length > 0) return undefined;
  const handover = before.data.stoppedAt ? startDate : shiftDate(startDate, -1);
  return lastDayOf(before.data) === handover ? before : undefined;
}

/** Up to the next change, if one is planned, and otherwise as it was before this entry was added. */
function endWithout(entry: Medication, history: readonly Medication[], today: CalendarDate): CalendarDate | undefined {
  const { endDate, formerEnd = endDate } = entry.data;
  if (history.some((other) => waitingOn(other, history, today)?.id === entry.id)) return endDate;
  return formerEnd === 'never' ? undefined : formerEnd;
}

/** Deletes an entry and closes the gap in the history. The dose that it displaced carries on, instead of ending unnoticed. */
export function withdrawEntry(entry: Medication, history: readonly Medication[], today: CalendarDate): Undoable {
  const displaced = displacedBy(entry, history, today);
  const resumed = amend(displaced ? [displaced] : [], () => ({
    endDate: endWithout(entry, history, today),
    stoppedAt: undefined,
  }));
  const replacesId = displaced?.id ?? entry.data.replacesId;
  const relinked = amend(
    history.filter(({ data }) => replacesId && data.replacesId === entry.id),
    () => ({ replacesId }),
  );
  return {
    changes: [remove(entry), ...resumed.changes, ...relinked.changes],
    undo: [replace(entry), ...resumed.undo, ...relinked.undo],
  };
}

/** The same correction for the doses planned after this entry, wherever they copied its mistake. */
export function carryCorrection(
  entry: Medication,
  corrected: Medication['data'],
  history: readonly Medication[],
  today: CalendarDate,
): Change[] {
  const rivals = rivalsOf(entry, history, today);
  const later = history.slice(history.findIndex(({ id }) => id === entry.id) + 1);
  const planned = openEntries(later, today).filter((each) => !rivals.includes(each));
  return planned.flatMap((each) => {
    const copied = COPIED_FIELDS.filter(
      (name) => corrected[name] !== entry.data[name] && each.data[name] === entry.data[name],
    );
    return copied.length > 0 ? update(each, Object.fromEntries(copied.map((name) => [name, corrected[name]]))) : [];
  });
}
