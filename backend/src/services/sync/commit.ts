import { randomUUID } from 'node:crypto';

import type { SyncRecord } from '@care-binder/core/api';

import type { Services } from '..';
import type { Sql } from '../../db/database';
import { batched } from '../../utils/batches';
import { lockAccount, Overtaken, type Account } from './account';

export interface Write {
  /** They are numbered in this order. */
  records: SyncRecord[];
  recordCount?: number;
  profileCount?: number;
}

/** Where the account stands after a write. */
export type Head = Pick<Account, 'counter' | 'mark'>;

/** A write of more records than this goes alone, so that it holds up no other family's. */
const MOST_RECORDS_SHARED = 8;

interface Commit extends Required<Write> {
  account: Account;
  mark: string;
}

// An account's row stays locked until the commit, so its numbers become visible in order. The old mark proves that
// nothing was written since the read. A locked account is skipped, so that the others neither wait nor deadlock.
// The records' columns travel as delimited text, which needs no escaping: JSON never holds a raw line break.
const WRITE = `
  WITH account AS (
    UPDATE users SET mark = next.mark, counter = next.counter, record_count = next.records, profile_count = next.profiles
    FROM unnest($1::uuid[], $2::text[], $3::text[], $4::bigint[], $5::int[], $6::int[])
        WITH ORDINALITY AS next (id, old_mark, mark, counter, records, profiles, place),
      LATERAL (SELECT id FROM users WHERE id = next.id AND mark = old_mark FOR NO KEY UPDATE SKIP LOCKED) unchanged
    WHERE users.id = unchanged.id RETURNING users.id, users.mark, place::int
  ), marked AS (
    INSERT INTO marks (user_id, mark) SELECT id, mark FROM account
  ), written AS (
    INSERT INTO records (user_id, seq, id, profile_id, about_id, kind, body)
    SELECT ($1::uuid[])[place], seq, id, profile_id, about_id, kind, body
    FROM unnest(
      string_to_array($7, ',')::int[], string_to_array($8, ',')::bigint[], string_to_array($9, ',')::uuid[],
      string_to_array($10, ',')::uuid[], string_to_array($11, ',', '')::uuid[], string_to_array($12, ','),
      string_to_array($13, E'\\n')
    ) AS sent (place, seq, id, profile_id, about_id, kind, body)
    WHERE place = ANY (ARRAY(SELECT place FROM account))
    ON CONFLICT (user_id, id) DO UPDATE
    SET body = excluded.body, seq = excluded.seq, about_id = coalesce(excluded.about_id, records.about_id)
  )
  SELECT place FROM account`;

function aboutId({ kind, data }: SyncRecord): string {
  return kind === 'conflict' ? ((data.recordId as string | undefined) ?? '') : '';
}

/** Resolves to whether each was stored. */
async function store(sql: Sql, commits: Commit[]): Promise<boolean[]> {
  const rows = commits.flatMap(({ account, records }, at) =>
    records.map((record, index) => ({ place: at + 1, seq: account.counter + index + 1, record })),
  );
  const stored = await sql.query<{ place: number }>(WRITE, [
    commits.map(({ account }) => account.userId),
    commits.map(({ account }) => account.mark),
    commits.map(({ mark }) => mark),
    commits.map(({ account, records }) => account.counter + records.length),
    commits.map(({ recordCount }) => recordCount),
    commits.map(({ profileCount }) => profileCount),
    rows.map(({ place }) => place).join(),
    rows.map(({ seq }) => seq).join(),
    rows.map(({ record }) => record.id).join(),
    rows.map(({ record }) => record.profileId).join(),
    rows.map(({ record }) => aboutId(record)).join(),
    rows.map(({ record }) => record.kind).join(),
    rows.map(({ record }) => JSON.stringify(record)).join('\n'),
  ]);
  return commits.map((_, at) => stored.some(({ place }) => place === at + 1));
}

const storeWithOthers = batched(store);

/** Stores records, with whatever `alongside` writes, or throws `Overtaken`. */
export async function commit(
  { db }: Services,
  account: Account,
  { records, recordCount = account.recordCount, profileCount = account.profileCount }: Write,
  alongside?: (sql: Sql) => Promise<unknown>,
): Promise<Head> {
  const own = { account, mark: randomUUID().slice(-12), records, recordCount, profileCount };
  const canShare = !alongside && records.length <= MOST_RECORDS_SHARED;
  // Whatever a shared commit skips or fails to store is tried alone, so one family's trouble is never another's.
  const isStored = canShare && (await storeWithOthers(db, own).catch(() => false));
  if (!isStored)
    await db.transaction(async (sql) => {
      await lockAccount(sql, account.userId);
      const [isStoredAlone] = await store(sql, [own]);
      if (!isStoredAlone) throw new Overtaken();
      await alongside?.(sql);
    });
  return { counter: account.counter + records.length, mark: own.mark };
}
