import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import type { Services } from '..';
import type { Sql } from '../../db/database';
import { appliedMigrations } from '../../db/migrate';
import { OperatorError } from '../../errors';
import { DAY, later } from '../../utils/time';
import { removeLooseFiles } from '../files';
import { saveSecret } from '../secret';
import { withIncomingFile } from '../storage/incoming';
import { fileEntry, KEPT_TABLES, SECRET, tableFolder, type Archive } from './archive';

interface FileRow {
  user_id: string;
  document_id: string;
  storage_key: string;
}

async function* batchesOf({ hashes, read }: Archive, table: string): AsyncGenerator<string> {
  for (const name of Object.keys(hashes)) if (name.startsWith(tableFolder(table))) yield (await read(name)).toString();
}

async function requireEmpty(sql: Sql): Promise<void> {
  if ((await sql.query('SELECT id FROM users LIMIT 1')).length > 0)
    throw new OperatorError('This server has accounts already. To replace them all, back them up, then add --replace.');
}

/** Resolves to the rows whose bytes the archive lacks. */
async function putFiles({ db, files, config, now }: Services, archive: Archive): Promise<FileRow[]> {
  const missing: FileRow[] = [];
  for await (const batch of batchesOf(archive, 'files')) {
    for (const row of JSON.parse(batch) as FileRow[]) {
      const name = fileEntry(row.storage_key);
      if (!archive.hashes[name]) {
        missing.push(row);
        continue;
      }
      // Noted first, as an upload is, so that a restore which breaks off leaves no bytes unaccounted for.
      await db.query(
        `INSERT INTO loose_files (storage_key, user_id, kept_until) SELECT $1::uuid, $2::uuid, $3::timestamptz
         WHERE NOT EXISTS (SELECT FROM files WHERE storage_key = $1::uuid) ON CONFLICT DO NOTHING`,
        [row.storage_key, row.user_id, later(now(), DAY)],
      );
      await withIncomingFile(config, Readable.from([await archive.read(name)]), (file) =>
        files.put(row.storage_key, file),
      );
    }
  }
  return missing;
}

/** The document loses its `file`, and a new mark has every device sync afresh, so one that has the bytes sends them. */
async function askDevicesFor(sql: Sql, { user_id: userId, document_id: id }: FileRow): Promise<void> {
  const [record] = await sql.query<{ body: string }>('SELECT body FROM records WHERE user_id = $1 AND id = $2', [
    userId,
    id,
  ]);
  const body = record && JSON.stringify({ ...JSON.parse(record.body), file: undefined });
  const mark = randomUUID().slice(-12);
  if (body) await sql.query('UPDATE records SET body = $3 WHERE user_id = $1 AND id = $2', [userId, id, body]);
  await sql.query('DELETE FROM files WHERE user_id = $1 AND document_id = $2', [userId, id]);
  await sql.query('DELETE FROM marks WHERE user_id = $1', [userId]);
  await sql.query('INSERT INTO marks (user_id, mark) VALUES ($1, $2)', [userId, mark]);
  await sql.query('UPDATE users SET mark = $2 WHERE id = $1', [userId, mark]);
}

/** Files go in first and the rows follow in one transaction, so a restore that breaks off changes no account. */
export async function restore(services: Services, archive: Archive, replace: boolean): Promise<void> {
  const { db, config } = services;
  const known = await appliedMigrations(db);
  if (archive.migrations.some((name) => !known.includes(name)))
    throw new OperatorError('This backup was made by a newer Care Binder. Install that release or a later one.');
  if (!replace) await requireEmpty(db);

  const missing = await putFiles(services, archive);
  await db.transaction(async (sql) => {
    await sql.script('LOCK TABLE users');
    if (!replace) await requireEmpty(sql);
    await sql.script(KEPT_TABLES.map((table) => `DELETE FROM ${table};`).join(''));
    for (const table of KEPT_TABLES) {
      for await (const batch of batchesOf(archive, table))
        await sql.query(`INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1::text::json)`, [
          batch,
        ]);
    }
    for (const row of missing) await askDevicesFor(sql, row);
    await sql.script('DELETE FROM loose_files WHERE storage_key IN (SELECT storage_key FROM files)');
  });

  if (archive.hashes[SECRET] && !config.TOKEN_SECRET) await saveSecret(config, (await archive.read(SECRET)).toString());
  await removeLooseFiles(services);
  await db.maintain();
}
