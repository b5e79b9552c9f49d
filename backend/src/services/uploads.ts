import { randomUUID } from 'node:crypto';

import type { SyncRecord } from '@care-binder/core/api';
import { documentTypeOf } from '@care-binder/core/files';
import type { StoredFile } from '@care-binder/core/records';

import type { Services } from '.';
import { Refusal } from '../errors';
import { HOUR, later } from '../utils/time';
import { removeLooseFiles } from './files';
import { requireQuota } from './quota';
import type { LocalFile } from './storage';
import { withIncomingFile } from './storage/incoming';
import { readAccount, untilCommitted, type Account } from './sync/account';
import { commit } from './sync/commit';

function liveDocument({ records }: Account, id: string): SyncRecord {
  const record = records.get(id);
  if (record?.kind !== 'document' || record.deleted) throw new Refusal('document_missing');
  return record;
}

/** Files never change, so a repeat must bring the same bytes. */
function requireMatch({ data, file }: SyncRecord, { sizeBytes, sha256 }: StoredFile): void {
  const expected = file ?? data;
  if (expected.sizeBytes !== sizeBytes || (expected.sha256 ?? sha256) !== sha256) throw new Refusal('file_mismatch');
}

/** Gives stored bytes to their document. False if another upload got there first. */
async function attach(
  services: Services,
  userId: string,
  id: string,
  key: string,
  file: StoredFile,
  mimeType: string,
): Promise<boolean> {
  return untilCommitted(services, userId, async () => {
    const account = await readAccount(services, userId, [id]);
    const document = liveDocument(account, id);
    requireMatch(document, file);
    if (document.file) return false;
    const bytes = await requireQuota(services, account, file.sizeBytes);
    const { mark } = await commit(services, account, { records: [{ ...document, file }] }, async (sql) => {
      const owned = await sql.query(
        `WITH loose AS (DELETE FROM loose_files WHERE storage_key = $4 AND kept_until IS NOT NULL RETURNING storage_key)
         INSERT INTO files (user_id, document_id, profile_id, storage_key, mime_type, size_bytes, sha256)
         SELECT $1, $2, $3, storage_key, $5, $6, $7 FROM loose RETURNING storage_key`,
        [userId, id, document.profileId, key, mimeType, file.sizeBytes, file.sha256],
      );
      // The upload took so long that the clean-up has claimed its bytes.
      if (owned.length === 0) throw new Refusal('unavailable');
    });
    services.fileTotals.set(userId, { mark, bytes });
    return true;
  });
}

/** The key is noted before the bytes are stored, so that a crash at any point leaves nothing unaccounted for. */
async function keep(
  services: Services,
  userId: string,
  id: string,
  { path, ...file }: LocalFile,
  mimeType: string,
): Promise<void> {
  const { db, files, now, background } = services;
  const storageKey = randomUUID();
  await db.prisma.looseFile.create({ data: { storageKey, userId, keptUntil: later(now(), HOUR) } });
  let isAttached = false;
  try {
    await files.put(storageKey, { path, ...file });
    isAttached = await attach(services, userId, id, storageKey, file, mimeType);
  } finally {
    // Through the database, which alone knows whether a commit that seemed to fail went through.
    if (!isAttached)
      await background.run('remove an unused upload', async () => {
        await db.prisma.looseFile.updateMany({ where: { storageKey }, data: { keptUntil: null } });
        await removeLooseFiles(services, userId);
      });
  }
}

/** Checks a document's bytes and has them on disk before it resolves. It is safe to repeat. */
export async function storeUpload(
  services: Services,
  userId: string,
  id: string,
  source: AsyncIterable<Uint8Array>,
): Promise<StoredFile> {
  const account = await readAccount(services, userId, [id]);
  const document = liveDocument(account, id);
  if (!document.file) await requireQuota(services, account, document.data.sizeBytes as number);

  return withIncomingFile(services.config, source, async ({ firstBytes, path, sizeBytes, sha256 }) => {
    const mimeType = await documentTypeOf(firstBytes);
    if (!mimeType) throw new Refusal('file_type');
    requireMatch(document, { sizeBytes, sha256 });
    if (!document.file) await keep(services, userId, id, { path, sizeBytes, sha256 }, mimeType);
    return { sizeBytes, sha256 };
  });
}
