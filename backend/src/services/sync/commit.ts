import { randomUUID } from 'node:crypto';

import type { SyncRecord } from '@care-binder/core/api';

import type { Services } from '..';
import type { Sql } from '../../db/database';
import { Overtaken, type Account } from './account';

export interface Write {
  /** They are numbered in this order. */
  records: SyncRecord[];
  recordCount?: number;
  profileCount?: number;
}

/** Where the account stands after a write. */
export type Head = Pick<Account, 'counter' | 'mark'>;

// Raising the counter locks the account's row until the commit, so numbers become visible in order. The old mark in
// the condition proves that nothing was written since the read. Columns travel as delimited text, which needs no
// escaping: JSON never holds a raw line break.
const WRITE = `
  WITH account AS (
    UPDATE users SET mark = $3, counter = $4::bigint + $5::int, record_count = $6, profile_count = $7
    WHERE id = $1 AND mark = $2 RETURNING id
  ), marked AS (
    INSERT INTO marks (user_id, mark) SELECT id, $3 FROM account
  ), written AS (
    INSERT INTO records (user_id, id, profile_id, about_id, kind, body, seq)
    SELECT account.id, sent.id, profile_id, about_id, kind, body, $4::bigint + place
    FROM account, unnest(
      string_to_array($8, ',')::uuid[], string_to_array($9, ',')::uuid[], string_to_array($10, ',', '')::uuid[],
      string_to_array($11, ','), string_to_array($12, E'\\n')
    ) WITH ORDINALITY AS sent (id, profile_id, about_id, kind, body, place)
    ON CONFLICT (user_id, id) DO UPDATE
    SET body = excluded.body, seq = excluded.seq, about_id = coalesce(excluded.about_id, records.about_id)
  )
  SELECT id FROM account`;

function aboutId({ kind, data }: SyncRecord): string {
  return kind === 'conflict' ? ((data.recordId as string | undefined) ?? '') : '';
}

/**
 * Stores records, with whatever `alongside` writes, or throws `Overtaken`. Without `alongside` it is one statement,
 * and so one round trip.
 */
export async function commit(
  { db }: Services,
  account: Account,
  write: Write,
  alongside?: (sql: Sql) => Promise<unknown>,
): Promise<Head> {
  const { records, recordCount = account.recordCount, profileCount = account.profileCount } = write;
  const mark = randomUUID().slice(-12);
  const values = [
    ...[account.userId, account.mark, mark, account.counter, records.length, recordCount, profileCount],
    records.map(({ id }) => id).join(),
    records.map(({ profileId }) => profileId).join(),
    records.map(aboutId).join(),
    records.map(({ kind }) => kind).join(),
    records.map((record) => JSON.stringify(record)).join('\n'),
  ];

  async function store(sql: Sql): Promise<void> {
    if ((await sql.query(WRITE, values)).length === 0) throw new Overtaken();
    await alongside?.(sql);
  }

  await (alongside ? db.transaction(store) : store(db));
  return { counter: account.counter + records.length, mark };
}
