import { jsonOf } from '../api/errors';
import type { SyncRecord } from '../api/sync';
import { indexOf, isKnownKind, isReadable, type BinderRecord, type Kind } from '../records';
import { touch, type Transaction } from './database';
import { marksOf } from './marks';
import { JSON_LIST, type SqlConnection } from './sql';

/** The values of the `state` column. Only readable records are listed; unreadable ones are counted, and still sync. */
export const STATE = { deleted: 0, readable: 1, unreadable: 2 } as const;

export interface BodyRow {
  body: string;
}

type Columns = [state: number, sortKey: string, facet: string, marks: string, searchText: string];

function columnsOf({ kind, deleted, data }: SyncRecord): Columns {
  if (deleted) return [STATE.deleted, '', '', '', ''];
  if (!isKnownKind(kind) || !isReadable(kind, data)) return [STATE.unreadable, '', '', '', ''];
  const { sortKey, facet, searchText } = indexOf(kind, data);
  return [STATE.readable, sortKey, facet ?? '', marksOf(kind, data).join(''), searchText];
}

/** A damaged row is left out, and never stops the others from being read. */
export function parseBodies(rows: readonly BodyRow[]): SyncRecord[] {
  return rows.map(({ body }) => jsonOf(body) as SyncRecord | undefined).filter((record) => !!record);
}

/** The record as screens see it, or `null` if it is deleted, of another kind or unreadable. */
export function readRecord<K extends Kind>(kind: K, body: string): BinderRecord<K> | null {
  const record = jsonOf(body) as SyncRecord | undefined;
  if (record?.kind !== kind || record.deleted || !isReadable(kind, record.data)) return null;
  const { id, profileId, updatedAt, data, file } = record;
  return { id, kind, profileId, updatedAt, data, ...(file && { file }) };
}

export async function loadRecords(sql: SqlConnection, ids: readonly string[]): Promise<Map<string, SyncRecord>> {
  const rows = await sql.all<BodyRow>(`SELECT body FROM records WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
  return new Map(parseBodies(rows).map((record) => [record.id, record]));
}

/** One statement for any number of records: each call crosses to a worker or to native code. */
export async function saveRecords(transaction: Transaction, records: readonly SyncRecord[]): Promise<void> {
  if (records.length === 0) return;
  const rows = records.map((record) => [record.id, record.kind, record.profileId, ...columnsOf(record), record]);
  // Read straight from json_each, a row would be written out as text again for each of its columns.
  await transaction.sql.all(
    `WITH sent AS MATERIALIZED (SELECT value FROM json_each(?))
     INSERT INTO records (id, kind, profile_id, state, sort_key, facet, marks, search_text, body)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7,
       value -> 8
     FROM sent WHERE true
     ON CONFLICT (id) DO UPDATE SET (kind, profile_id, state, sort_key, facet, marks, search_text, body) =
       (excluded.kind, excluded.profile_id, excluded.state, excluded.sort_key, excluded.facet, excluded.marks,
        excluded.search_text, excluded.body)`,
    [JSON.stringify(rows)],
  );
  touch(transaction, records);
}

/** Removes everything filed under a profile, pending or not, and leaves the profile's own row. */
export async function emptyProfile(transaction: Transaction, profileId: string): Promise<void> {
  const filed = 'FROM records WHERE kind IN (SELECT kind FROM tallies) AND profile_id = ?1 AND id <> ?1';
  await transaction.sql.all(`DELETE FROM outbox WHERE id IN (SELECT id ${filed})`, [profileId]);
  await transaction.sql.all(`DELETE ${filed}`, [profileId]);
  await transaction.sql.all("DELETE FROM tallies WHERE profile_id = ? AND kind <> 'profile'", [profileId]);
  transaction.touched = 'all';
}
