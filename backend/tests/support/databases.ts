import { randomUUID } from 'node:crypto';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import { copyEmptyPglite } from '../../../e2e/support/emptyPglite';
import { TABLES, type Database } from '../../src/db/database';
import { migrate } from '../../src/db/migrate';
import { databaseOn, START_PARAMS } from '../../src/db/pglite';

/** Set it to run the same tests on PostgreSQL. Its user must be able to create databases. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const TOKEN_SECRET = 'a secret for tests, and for nothing else';

export async function queryOnce(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** A database of its own on the test server, so that test files can run side by side. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryOnce(POSTGRES_URL!, `CREATE DATABASE ${name}`);
  const url = new URL(POSTGRES_URL!);
  url.pathname = name;
  return {
    settings: { DATABASE_URL: url.href, TOKEN_SECRET },
    drop: () => queryOnce(POSTGRES_URL!, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** Without fsync. */
export async function openQuickPglite(dataDir: string): Promise<Database> {
  const db = databaseOn(await PGlite.create(await copyEmptyPglite(dataDir), { startParams: START_PARAMS }));
  await migrate(db);
  return db;
}

/** Every table's rows as JSON text. */
export type Snapshot = Record<(typeof TABLES)[number], string>;

export async function takeSnapshot(db: Database): Promise<Snapshot> {
  const columns = TABLES.map((table) => `(SELECT coalesce(json_agg(row), '[]')::text FROM ${table} row) AS ${table}`);
  return (await db.query<Snapshot>(`SELECT ${columns.join()}`))[0]!;
}

export async function restoreSnapshot(db: Database, snapshot: Snapshot): Promise<void> {
  await db.transaction(async (sql) => {
    await sql.script(TABLES.map((table) => `DELETE FROM ${table};`).join(''));
    for (const table of TABLES.filter((each) => snapshot[each] !== '[]'))
      await sql.query(`INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1::text::json)`, [
        snapshot[table],
      ]);
  });
}
