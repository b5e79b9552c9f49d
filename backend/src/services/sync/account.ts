import type { SyncRecord } from '@care-binder/core/api';

import type { Services } from '..';
import type { Sql } from '../../db/database';
import { lookUp } from '../../db/lookUp';
import { Refusal } from '../../errors';
import type { Subscription } from '../entitlement';
import { missingAccount } from '../sessions';

/** Small changes can name large records. Past this much, a 413 makes the device halve its batch. */
const MOST_BYTES_READ = 16 * 1024 * 1024;

/** An account, and some of its records, as of one moment. */
export interface Account extends Subscription {
  userId: string;
  counter: number;
  mark: string;
  recordCount: number;
  profileCount: number;
  /** Whether the mark that was asked about is one of this account's. */
  knowsMark: boolean;
  records: Map<string, SyncRecord>;
}

// Each `LATERAL ... LIMIT 1` is one probe of a primary key, whatever the planner believes about the tables' sizes.
const findAccount = lookUp<Omit<Account, 'records'> & { bodies: string | null }>(`
  SELECT place::int, id AS "userId", counter::float8, mark, record_count AS "recordCount", profile_count AS "profileCount",
    subscribed, subscribed_until AS "subscribedUntil",
    seen IN (mark, '') OR (SELECT true FROM marks WHERE user_id = owner AND mark = seen) IS TRUE AS "knowsMark",
    (SELECT string_agg(CASE WHEN bytes <= ${MOST_BYTES_READ} THEN body ELSE 'null' END, ',') FROM (
      SELECT body, sum(octet_length(body)) OVER () AS bytes
      FROM unnest(string_to_array(ids, ',')::uuid[]) wanted,
        LATERAL (SELECT body FROM records WHERE user_id = owner AND id = wanted LIMIT 1) found
    ) named) AS bodies
  FROM unnest($1::uuid[], $2::text[], $3::text[]) WITH ORDINALITY AS asked (owner, ids, seen, place),
    LATERAL (SELECT * FROM users WHERE id = owner LIMIT 1) account`);

export async function readAccount(services: Services, userId: string, ids: string[], mark = ''): Promise<Account> {
  const row = await findAccount(services.db, [userId, ids.join(), mark]);
  if (!row) throw await missingAccount(services, userId);
  const { bodies, ...account } = row;
  if (bodies?.startsWith('null')) throw new Refusal('too_large');
  const records = JSON.parse(`[${bodies ?? ''}]`) as SyncRecord[];
  return { ...account, records: new Map(records.map((record) => [record.id, record])) };
}

/** Has the rest of the transaction wait for any other that has locked this account, on any instance. */
export async function lockAccount(sql: Sql, userId: string): Promise<void> {
  await sql.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

/** Another instance wrote to the account between a read and its commit. */
export class Overtaken extends Error {}

/** Runs a read, a decision and a commit, and runs them again if overtaken. Some writer always gets through. */
export function untilCommitted<Result>(
  services: Services,
  userId: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  return services.inTurn(userId, async () => {
    for (;;) {
      try {
        return await attempt();
      } catch (error) {
        if (!(error instanceof Overtaken)) throw error;
      }
    }
  });
}
