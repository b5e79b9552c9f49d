import { v5 as uuidFromName } from 'uuid';

import type { Clock, Edit, SyncRecord } from '../api';
import type { Instant } from '../dates';

/** Fixed for good: conflict ids derive from it, and must come out the same in every release. */
const CONFLICT_NAMESPACE = '3f0c7d52-9a41-4e6b-8d17-52b6c0a9e4f3';

export interface Merge {
  status: 'stored' | 'superseded';
  /** What the server holds afterwards. It is the very `stored` object when nothing changes. */
  record: SyncRecord;
  /** The loser of a true conflict, to be stored unless its id exists. */
  conflict?: SyncRecord;
}

function includesEdit(clock: Clock, [device, count]: Edit): boolean {
  return count <= (Object.hasOwn(clock, device) ? clock[device]! : 0);
}

function includesClock(clock: Clock, other: Clock): boolean {
  return Object.entries(other).every((edit) => includesEdit(clock, edit));
}

function mergeClocks(clock: Clock, other: Clock): Clock {
  return { ...clock, ...Object.fromEntries(Object.entries(other).filter((edit) => !includesEdit(clock, edit))) };
}

/** Whether two JSON values are equal, whatever the order of their keys. */
export function sameJson(one: unknown, other: unknown): boolean {
  if (one === other) return true;
  if (typeof one !== 'object' || typeof other !== 'object' || !one || !other) return false;
  const entries = Object.entries(one);
  return (
    Array.isArray(one) === Array.isArray(other) &&
    entries.length === Object.keys(other).length &&
    entries.every(([key, value]) => Object.hasOwn(other, key) && sameJson(value, Reflect.get(other, key)))
  );
}

function sameContent(one: SyncRecord, other: SyncRecord): boolean {
  return one.deleted === other.deleted && sameJson(one.data, other.data);
}

export function isProfileMarker({ kind, deleted }: Pick<SyncRecord, 'kind' | 'deleted'>): boolean {
  return kind === 'profile' && deleted;
}

/** The record that keeps a losing version. The same loss always gets the same id, so a repeat adds nothing. */
export function conflictRecordOf(loser: SyncRecord, now: Instant): SyncRecord {
  return {
    id: uuidFromName([loser.id, ...loser.edit].join(' '), CONFLICT_NAMESPACE),
    kind: 'conflict',
    profileId: loser.profileId,
    updatedAt: now,
    deleted: false,
    clock: {},
    edit: loser.edit,
    data: {
      recordId: loser.id,
      recordKind: loser.kind,
      lostData: loser.data,
      lostDeleted: loser.deleted,
      lostAt: loser.updatedAt,
    },
  };
}

/** Neither clock includes the other. */
function mergeConcurrent(stored: SyncRecord, incoming: SyncRecord, now: Instant): Merge {
  const incomingSawStored = includesEdit(incoming.clock, stored.edit);
  const isConflict = incomingSawStored === includesEdit(stored.clock, incoming.edit);
  const incomingWins = isConflict ? Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt) : incomingSawStored;
  const [winner, loser] = incomingWins ? [incoming, stored] : [stored, incoming];
  const keepLoser = isConflict && loser.kind !== 'conflict' && !sameContent(winner, loser);
  return {
    status: incomingWins ? 'stored' : 'superseded',
    record: { ...winner, clock: mergeClocks(stored.clock, incoming.clock) },
    ...(keepLoser && { conflict: conflictRecordOf(loser, now) }),
  };
}

/**
 * Judges one change against the stored version of the same record. It knows nothing of `file`, which the server keeps
 * apart, nor of the reasons to refuse a change.
 */
export function merge(stored: SyncRecord | undefined, sent: SyncRecord, now: Instant): Merge {
  const incoming = Date.parse(sent.updatedAt) > Date.parse(now) ? { ...sent, updatedAt: now } : sent;
  if (!stored) return { status: 'stored', record: incoming };
  if (isProfileMarker(stored)) return { status: incoming.deleted ? 'stored' : 'superseded', record: stored };
  if (isProfileMarker(incoming))
    return { status: 'stored', record: { ...incoming, clock: mergeClocks(stored.clock, incoming.clock) } };

  const sawStored = includesClock(incoming.clock, stored.clock);
  const wasSeen = includesClock(stored.clock, incoming.clock);
  if (sawStored) return { status: 'stored', record: wasSeen && sameContent(stored, incoming) ? stored : incoming };
  return wasSeen ? { status: 'superseded', record: stored } : mergeConcurrent(stored, incoming, now);
}
