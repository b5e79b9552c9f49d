import { deepStrictEqual, ok } from 'node:assert';

import type { SyncRecord } from '@care-binder/core/api';

/** The fields that people edit here. Each value typed into one is unique, so it can be followed to the end. */
export const TRACKED_FIELDS = ['dose', 'notes'] as const;

const DELETE = 'a delete';

type Version = Pick<SyncRecord, 'deleted' | 'data'>;

interface History {
  profileId: string;
  typed: Set<string>;
  /** What somebody had in front of them when they replaced, deleted or dismissed it. */
  givenUp: Set<string>;
  newest?: SyncRecord;
  /** Whether any edit was made on something other than the newest version. */
  forked: boolean;
}

function valuesIn({ deleted, data }: Version): string[] {
  return deleted ? [DELETE] : TRACKED_FIELDS.flatMap((field) => (data[field] as string | undefined) ?? []);
}

export function lostVersionIn({ data }: Pick<SyncRecord, 'data'>): Version {
  return { deleted: data.lostDeleted as boolean, data: data.lostData as SyncRecord['data'] };
}

/** What the people did and saw. It knows nothing of clocks or of the merge rule, so it can judge them. */
export class Ledger {
  readonly deletedProfiles = new Set<string>();
  readonly profiles = new Set<string>();
  private readonly histories = new Map<string, History>();

  edited(before: SyncRecord | undefined, after: SyncRecord): void {
    const history = this.histories.get(after.id) ?? {
      profileId: after.profileId,
      typed: new Set(),
      givenUp: new Set(),
      forked: false,
    };
    this.histories.set(after.id, history);
    for (const value of valuesIn(after)) history.typed.add(value);
    history.forked ||= String(before?.edit) !== String(history.newest?.edit);
    history.newest = after;
  }

  gaveUp(id: string, version: Version): void {
    for (const value of valuesIn(version)) this.histories.get(id)?.givenUp.add(value);
  }

  /** The edit came from a form that was opened on an older version. */
  forked(id: string): void {
    this.histories.get(id)!.forked = true;
  }

  /** Throws unless `records`, the copy on which everyone has settled, does right by every edit. */
  judge(records: readonly SyncRecord[]): void {
    const byId = new Map(records.map((record) => [record.id, record]));
    const conflicts = records.filter(({ kind, deleted }) => kind === 'conflict' && !deleted);

    for (const id of this.profiles)
      deepStrictEqual(byId.get(id)?.deleted, this.deletedProfiles.has(id), `Profile ${id} is wrongly there or gone`);
    for (const { id, profileId } of records)
      ok(id === profileId || byId.get(profileId)?.deleted === false, `${id} outlived its profile`);

    for (const [id, { profileId, typed, givenUp, newest, forked }] of this.histories) {
      if (this.deletedProfiles.has(profileId)) continue;
      const record = byId.get(id);
      ok(record, `${id} was lost`);
      const losers = conflicts.filter(({ data }) => data.recordId === id).map(lostVersionIn);
      const surviving = [record, ...losers].flatMap(valuesIn);
      for (const value of typed)
        ok(surviving.includes(value) || givenUp.has(value), `${value} in ${id} was overwritten unseen`);
      if (forked) continue;
      deepStrictEqual([record.deleted, record.data], [newest!.deleted, newest!.data], `${id} is not its last edit`);
      deepStrictEqual(losers, [], `${id} has a conflict although its edits came one after another`);
    }
  }
}
