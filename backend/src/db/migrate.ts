import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { OperatorError } from '../errors';
import { MIGRATIONS_DIR } from '../release';
import type { Database, Sql } from './database';

export async function appliedMigrations(sql: Sql): Promise<string[]> {
  return (await sql.query<{ name: string }>('SELECT name FROM migrations')).map(({ name }) => name);
}

/** All pending migrations or none, and one instance at a time. */
export async function migrate(db: Database): Promise<void> {
  const names = (await readdir(MIGRATIONS_DIR)).sort();
  await db.transaction(async (sql) => {
    await sql.script(`
      SELECT pg_advisory_xact_lock(hashtext('care-binder migrations'));
      CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY, applied_at timestamptz NOT NULL DEFAULT now())`);
    const applied = await appliedMigrations(sql);
    if (applied.some((name) => !names.includes(name)))
      throw new OperatorError('This database was written by a newer Care Binder. Install that release or a later one.');
    for (const name of names.filter((each) => !applied.includes(each))) {
      await sql.script(await readFile(join(MIGRATIONS_DIR, name), 'utf8'));
      await sql.query('INSERT INTO migrations (name) VALUES ($1)', [name]);
    }
  });
}
