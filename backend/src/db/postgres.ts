import pg from 'pg';

import type { Log } from '../log';
import type { Database } from './database';
import { databaseOnPool, SESSION_SETTINGS } from './pool';

export function openPostgres(connectionString: string, log: Log): Database {
  const pool = new pg.Pool({
    connectionString,
    max: 16,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 120_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    onConnect(client) {
      // A connection that breaks between two statements has no query to fail, and would end the process instead.
      client.on('error', (err) => log.warn({ err }, 'Lost a database connection'));
      return client.query(SESSION_SETTINGS);
    },
  });
  pool.on('error', () => {});
  return databaseOnPool(pool);
}
