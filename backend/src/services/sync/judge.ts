import type { SyncRecord, SyncResult } from '@care-binder/core/api';
import { LIMITS } from '@care-binder/core/records';
import { isProfileMarker, merge, sameJson } from '@care-binder/core/sync';

import { isActive } from '../entitlement';
import type { Account } from './account';
import type { Fault, SentChange } from './request';

export interface Judgement {
  results: SyncResult[];
  /** The new versions, by id. */
  changed: Map<string, SyncRecord>;
  /** Losers to keep, unless their ids are stored already. */
  conflicts: SyncRecord[];
  recordCount: number;
  profileCount: number;
}

/** Deleted profiles free their place before new ones ask for it, and profiles come before their records. */
function rankOf({ record }: SentChange): number {
  if (record?.kind !== 'profile') return 2;
  return record.deleted ? 0 : 1;
}

const isLiveProfile = (record?: SyncRecord): boolean => record?.kind === 'profile' && !record.deleted;

/** Decides every change of one request, each against the outcome of those before it. It writes nothing. */
export function judge(account: Account, changes: SentChange[], now: Date): Judgement {
  const instant = now.toISOString();
  const changed = new Map<string, SyncRecord>();
  const conflicts: SyncRecord[] = [];
  let { recordCount, profileCount } = account;
  const current = (id: string): SyncRecord | undefined => changed.get(id) ?? account.records.get(id);

  function objectionTo(sent: SyncRecord, fault?: Fault): Fault | undefined {
    const stored = current(sent.id);
    const profile = current(sent.profileId);
    if (profile && isProfileMarker(profile) && !isProfileMarker(sent)) return { code: 'profile_deleted' };
    if (fault) return fault;
    if (stored && (stored.kind !== sent.kind || stored.profileId !== sent.profileId))
      return { code: 'record_invalid', fields: { id: 'This id belongs to a record of another kind or profile.' } };
    if (stored) return undefined;
    if (sent.kind !== 'profile' && !isLiveProfile(profile)) return { code: 'profile_missing' };
    if (isLiveProfile(sent) && profileCount >= LIMITS.profiles) return { code: 'profile_limit' };
    if (isLiveProfile(sent) && profileCount > 0 && !isActive(account, now)) return { code: 'subscription_required' };
    return recordCount >= LIMITS.accountRecords ? { code: 'record_limit' } : undefined;
  }

  function decide({ id, record: sent, fault }: SentChange): SyncResult {
    const objection = sent ? objectionTo(sent, fault) : fault;
    if (!sent || objection) return { id, status: 'refused', ...objection };
    const stored = current(id);
    const { status, record, conflict } = merge(stored, sent, instant);
    // Only an upload sets `file`, whatever the device sent.
    if (record !== stored) changed.set(id, record.file || stored?.file ? withFile(record, stored) : record);
    if (conflict) conflicts.push(conflict);
    recordCount += Number(!stored);
    profileCount += Number(isLiveProfile(record)) - Number(isLiveProfile(stored));
    return { id, status };
  }

  const decided = new Map(changes.toSorted((a, b) => rankOf(a) - rankOf(b)).map((change) => [change, decide(change)]));
  const results = changes.map((change) => {
    const record = change.record && current(change.id);
    const result = decided.get(change)!;
    return record && !sameJson(record, change.record) ? { ...result, record } : result;
  });
  return { results, changed, conflicts, recordCount, profileCount };
}

function withFile({ file, ...record }: SyncRecord, stored?: SyncRecord): SyncRecord {
  return stored?.file ? { ...record, file: stored.file } : record;
}
