import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import type { Services } from '..';
import type { Sql } from '../../db/database';
import { appliedMigrations } from '../../db/migrate';
import { OperatorError } from '../../errors';
import { moveDurably } from '../../utils/durable';
import { sha256Of } from '../../utils/hash';
import { zipStream, type AddEntry } from '../../utils/zip';
import { loadSecret } from '../secret';
import { fileEntry, KEPT_TABLES, MANIFEST, SECRET, tableFolder, withArchive, type Manifest } from './archive';

type Add = (name: string, bytes: Buffer) => Promise<void>;

async function addTable(sql: Sql, table: string, add: Add): Promise<number> {
  await sql.script(`DECLARE backup NO SCROLL CURSOR FOR SELECT row_to_json(each)::text AS json FROM ${table} each`);
  let count = 0;
  for (let rows; (rows = await sql.query<{ json: string }>('FETCH 500 FROM backup')).length > 0; count += rows.length) {
    await add(`${tableFolder(table)}${count}.json`, Buffer.from(`[${rows.map(({ json }) => json).join(',\n')}]`));
  }
  await sql.script('CLOSE backup');
  return count;
}

async function fill({ db, files, config, now }: Services, addEntry: AddEntry): Promise<void> {
  const hashes: Manifest['hashes'] = {};
  const add: Add = (name, bytes) => {
    hashes[name] = sha256Of(bytes);
    return addEntry(name, bytes);
  };

  const createdAt = now().toISOString();
  const rowCounts = new Map<string, number>();
  const { migrations, stored } = await db.transaction(async (sql) => {
    await sql.script('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    for (const table of KEPT_TABLES) rowCounts.set(table, await addTable(sql, table, add));
    return {
      migrations: await appliedMigrations(sql),
      stored: await sql.query<{ key: string; sha256: string }>('SELECT storage_key AS key, sha256 FROM files'),
    };
  });

  // Files never change, so they can follow the snapshot. One that is lost or damaged must not prevent every backup.
  const counts = { accounts: rowCounts.get('users')!, records: rowCounts.get('records')!, files: 0, missingFiles: 0 };
  for (const { key, sha256 } of stored) {
    const content = await files.open(key);
    const bytes = content && (await buffer(content));
    const isWhole = bytes !== undefined && sha256Of(bytes) === sha256;
    if (isWhole) await add(fileEntry(key), bytes);
    counts[isWhole ? 'files' : 'missingFiles']++;
  }

  // With it, devices stay signed in after a restore on another machine. A secret that is a setting is the operator's to keep.
  if (!config.TOKEN_SECRET) await add(SECRET, Buffer.from(await loadSecret(config)));
  const manifest: Manifest = { format: 1, createdAt, migrations, counts, hashes };
  await addEntry(MANIFEST, Buffer.from(JSON.stringify(manifest, null, 1)));
}

/** The archive gets its name only once it is on disk and has been read back. */
export async function backUp(services: Services, { path }: { path: string }): Promise<Manifest['counts']> {
  if (existsSync(path)) throw new OperatorError(`${path} exists already. Choose another name, or remove it first.`);
  const draft = `${path}.${randomUUID().slice(0, 8)}.partial`;
  try {
    const file = createWriteStream(draft, { flags: 'wx', mode: 0o600, flush: true });
    await pipeline(
      zipStream((add) => fill(services, add)),
      file,
    );
    const counts = await withArchive(draft, async (archive) => archive.counts);
    await moveDurably(draft, path);
    return counts;
  } catch (error) {
    throw error instanceof Error && 'syscall' in error
      ? new OperatorError(`No backup was made: ${error.message}`)
      : error;
  } finally {
    await rm(draft, { force: true });
  }
}
