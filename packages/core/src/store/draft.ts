import type { SyncRecord } from '../api/sync';
import { consequencesOf, LIMITS, problemsOf, type AnyRecord, type Change, type Kind } from '../records';
import { conflictRecordOf, isProfileMarker, sameJson } from '../sync/merge';
import type { Author } from './author';
import { InvalidRecordError, RecordGoneError, RecordTooLargeError } from './errors';
import { loadRecords } from './rows';
import type { SqlConnection } from './sql';

type Data = Record<string, unknown>;
type Identity = Pick<SyncRecord, 'id' | 'profileId'> & { kind: Kind };
type Update = Extract<Change, { action: 'update' }>;

/** UTF-8 spends at most this many bytes on one UTF-16 unit. */
const WIDEST_UNIT = 3;

function isTooLarge(record: SyncRecord): boolean {
  const json = JSON.stringify(record);
  return json.length * WIDEST_UNIT > LIMITS.recordBytes && new TextEncoder().encode(json).length > LIMITS.recordBytes;
}

function withoutCleared(data: Data): Data {
  return Object.fromEntries(Object.entries(data).filter(([, value]) => value !== undefined));
}

function idsNamedBy(change: Change): string[] {
  return 'profileId' in change ? [change.id, change.profileId] : [change.id];
}

/** Works out what a list of changes does to the binder, and writes nothing. */
export class Draft {
  /** The new versions, in the order that they were made. */
  readonly edited = new Map<string, SyncRecord>();
  /** By record, every field that this device will have been the last to write. */
  readonly written = new Map<string, Data>();
  private readonly stored = new Map<string, SyncRecord | undefined>();
  private readonly sql: SqlConnection;
  private readonly author: Author;
  private readonly now: number;

  constructor(sql: SqlConnection, author: Author, now: number) {
    this.sql = sql;
    this.author = author;
    this.now = now;
  }

  async apply(changes: readonly Change[]): Promise<void> {
    await this.load(changes.flatMap(idsNamedBy));
    for (const change of changes) {
      if (change.action === 'delete') this.delete(change.id);
      else if (change.action === 'update') await this.update(change);
      else if (change.action === 'replace' || !this.current(change.id)) await this.put(change, change.data);
    }
  }

  /** Asked last, so that a list may name a profile after its records. */
  async requireProfiles(): Promise<void> {
    const profileIds = [...this.edited.values()].filter(({ deleted }) => !deleted).map(({ profileId }) => profileId);
    await this.load(profileIds);
    for (const id of new Set(profileIds)) {
      const profile = this.current(id);
      if (profile?.kind !== 'profile' || this.stored.get(id)?.deleted) throw new RecordGoneError();
    }
  }

  private async load(ids: readonly string[]): Promise<void> {
    const unknown = [...new Set(ids)].filter((id) => !this.stored.has(id));
    if (unknown.length === 0) return;
    const found = await loadRecords(this.sql, unknown);
    for (const id of unknown) this.stored.set(id, found.get(id));
  }

  private current(id: string): SyncRecord | undefined {
    return this.edited.get(id) ?? this.stored.get(id);
  }

  private fieldsWritten(id: string): Data {
    return this.written.get(id) ?? this.author.fieldsWritten(id);
  }

  private delete(id: string): void {
    const current = this.current(id);
    if (current && !current.deleted) this.stamp(current, true, {});
  }

  private async update({ kind, id, fields, seen }: Update): Promise<void> {
    const current = this.current(id);
    if (seen && !current) throw new RecordGoneError();
    if (!current || (current.deleted && !seen)) return;
    const ownFields = this.fieldsWritten(id);
    const identity = { kind, id, profileId: current.profileId };

    if (current.deleted) {
      if (Object.keys(fields).length === 0) return;
      if (current.edit[0] !== this.author.deviceId) await this.keepAsConflict(current);
      return this.put(identity, { ...seen?.data, ...ownFields, ...fields });
    }

    const overwritesUnseen = Object.entries(fields).some(([name, value]) => {
      const there = current.data[name];
      const isOwn = Object.hasOwn(ownFields, name) && sameJson(there, ownFields[name]);
      return seen && !isOwn && !sameJson(there, value) && !sameJson(there, (seen.data as Data)[name]);
    });
    if (overwritesUnseen) await this.keepAsConflict(current);
    return this.put(identity, { ...current.data, ...fields });
  }

  private async keepAsConflict(loser: SyncRecord): Promise<void> {
    const conflict = conflictRecordOf(loser, new Date(this.now).toISOString());
    await this.load([conflict.id]);
    if (!this.current(conflict.id)) this.edited.set(conflict.id, conflict);
  }

  private async put({ kind, id, profileId }: Identity, content: Data): Promise<void> {
    const current = this.current(id);
    if (current && (current.kind !== kind || isProfileMarker(current))) throw new RecordGoneError();
    const isNew = !current || current.deleted;
    const data = withoutCleared(content);
    if (!isNew && sameJson(current.data, data)) return;
    const problems = problemsOf(kind, data);
    if (problems) throw new InvalidRecordError(problems);

    const record = this.stamp(current ?? { id, kind, profileId }, false, data);
    if (isTooLarge(record)) throw new RecordTooLargeError();
    // Nobody can have had a record open before it existed.
    if (current) this.noteWritten(id, current.data, data);
    await this.apply(consequencesOf(record as unknown as AnyRecord, isNew));
  }

  private noteWritten(id: string, before: Data, after: Data): void {
    const changed = Object.keys({ ...before, ...after }).filter((name) => !sameJson(before[name], after[name]));
    this.written.set(id, {
      ...this.fieldsWritten(id),
      ...Object.fromEntries(changed.map((name) => [name, after[name]])),
    });
  }

  private stamp(
    previous: Pick<SyncRecord, 'id' | 'kind' | 'profileId'> & Partial<SyncRecord>,
    deleted: boolean,
    data: Data,
  ): SyncRecord {
    const { deviceId } = this.author;
    const count = (previous.clock?.[deviceId] ?? 0) + 1;
    const earliest = previous.updatedAt ? Date.parse(previous.updatedAt) + 1 : 0;
    const record: SyncRecord = {
      ...previous,
      updatedAt: new Date(Math.max(this.now, earliest)).toISOString(),
      deleted,
      clock: { ...previous.clock, [deviceId]: count },
      edit: [deviceId, count],
      data,
    };
    this.edited.set(record.id, record);
    return record;
  }
}
