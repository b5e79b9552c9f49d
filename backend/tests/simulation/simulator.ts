import { RefusedError } from '@care-binder/core/api';

import { Refusal } from '../../src/errors';
import { openTestServer } from '../support/server';
import { simulate } from './simulate';
import type { ServerAccount } from './world';

const SEEDS_BETWEEN_VACUUMS = 25;

/** The tables that sync writes, parents first, each with the column that names the account. */
const ACCOUNT_TABLES = Object.entries({ users: 'id', records: 'user_id', marks: 'user_id' });

/** Plays seeds one at a time against the real sync service and database. */
export async function openSimulator() {
  let time = new Date();
  const server = await openTestServer({ now: () => time, settings: { LOG_LEVEL: 'error' } });
  const { db } = server.services;
  let played = 0;

  async function newAccount(): Promise<ServerAccount> {
    const { id, sync, subscribe } = await server.signUp();
    return {
      subscribe: async (active) => void (await subscribe(active)),
      sync(request, now) {
        time = now;
        return sync(request).catch((error) => {
          throw error instanceof Refusal ? new RefusedError(409, error) : error;
        });
      },
      // Only this account goes back in time, so that the other can still prove that nothing crossed.
      async backUp() {
        const columns = ACCOUNT_TABLES.map(
          ([table, owner]) => `(SELECT json_agg(row)::text FROM ${table} row WHERE ${owner} = $1) AS ${table}`,
        );
        const [backup] = await db.query<Record<string, string | null>>(`SELECT ${columns.join()}`, [id]);
        return async () => {
          await db.query('DELETE FROM users WHERE id = $1', [id]);
          for (const [table] of ACCOUNT_TABLES) {
            const insert = `INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1::text::json)`;
            await db.query(insert, [backup![table]]);
          }
        };
      },
    };
  }

  return {
    async play(seed: number) {
      if (++played % SEEDS_BETWEEN_VACUUMS === 0) await server.reset().then(db.maintain);
      return simulate(seed, await newAccount(), await newAccount());
    },
    close: server.close,
  };
}

export function addCounts(totals: Record<string, number>, counts: Record<string, number>): void {
  for (const [event, count] of Object.entries(counts)) totals[event] = (totals[event] ?? 0) + count;
}
