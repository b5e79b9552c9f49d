import { isKnownKind, isReadable, remove, replace, update, type BinderRecord, type Change } from '../records';
import { sameJson } from '../sync/merge';

type Conflict = BinderRecord<'conflict'>;

export type LostVersion = BinderRecord | 'deleted' | 'unreadable';

export interface ConflictSides {
  conflict: Conflict;
  /** Null when the binder's version is a delete. */
  current: BinderRecord | null;
  lost: LostVersion;
}

export interface Settlement {
  changes: Change[];
  undo: Change[];
}

export function lostVersionOf({ profileId, data }: Conflict): LostVersion {
  const { recordId: id, recordKind: kind, lostData, lostDeleted, lostAt } = data;
  if (!isKnownKind(kind)) return 'unreadable';
  if (lostDeleted) return 'deleted';
  return isReadable(kind, lostData) ? { id, kind, profileId, updatedAt: lostAt, data: lostData } : 'unreadable';
}

export function differingFields(one: object, other: object): string[] {
  const [first, second] = [one, other] as [Record<string, unknown>, Record<string, unknown>];
  return Object.keys({ ...first, ...second }).filter((name) => !sameJson(first[name], second[name]));
}

/** An update names the version that it started from, so an edit that arrives meanwhile is kept as a new conflict. */
function changesBetween(from: BinderRecord | null, to: BinderRecord | null): Change[] {
  if (!to) return from ? [remove(from)] : [];
  if (!from) return [replace(to)];
  const wanted: Record<string, unknown> = to.data;
  return [update(from, Object.fromEntries(differingFields(from.data, wanted).map((name) => [name, wanted[name]])))];
}

export function dismissal(conflict: Conflict): Settlement {
  return { changes: [remove(conflict)], undo: [replace(conflict)] };
}

/** Undefined when the lost version cannot be read, or would delete a profile, which nothing can undo. */
export function restoration({ conflict, current, lost }: ConflictSides): Settlement | undefined {
  if (lost === 'unreadable' || (lost === 'deleted' && conflict.data.recordKind === 'profile')) return undefined;
  const restored = lost === 'deleted' ? null : lost;
  const { changes, undo } = dismissal(conflict);
  return {
    changes: [...changesBetween(current, restored), ...changes],
    undo: [...changesBetween(restored, current), ...undo],
  };
}
