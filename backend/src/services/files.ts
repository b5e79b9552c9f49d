import type { Readable } from 'node:stream';

import { DELETED_FILE_KEPT_MS, type DocumentType } from '@care-binder/core/files';

import type { Services } from '.';
import { Refusal } from '../errors';
import { later } from '../utils/time';
import { readAccount, untilCommitted } from './sync/account';
import { commit } from './sync/commit';

export interface OpenFile {
  content: Readable;
  mimeType: DocumentType;
  sizeBytes: number;
}

/** Another account's file, a deleted one and one that never was all get the same answer. */
export async function openFile({ db, files, log }: Services, userId: string, documentId: string): Promise<OpenFile> {
  const file = await db.prisma.file.findUnique({
    where: { userId_documentId: { userId, documentId }, deletedAt: null },
  });
  if (!file) throw new Refusal('document_missing');
  const content = await files.open(file.storageKey);
  if (content) return { content, mimeType: file.mimeType as DocumentType, sizeBytes: file.sizeBytes };
  log.error({ key: file.storageKey }, 'A file is missing from storage');
  throw new Refusal('document_missing');
}

/** Removes bytes that no file row owns, for one account or for all. */
export async function removeLooseFiles({ db, files, now }: Services, userId?: string): Promise<void> {
  // Claimed first, so that an upload cannot be given bytes that are about to go.
  await db.prisma.looseFile.updateMany({ where: { userId, keptUntil: { lte: now() } }, data: { keptUntil: null } });
  for (const { storageKey } of await db.prisma.looseFile.findMany({ where: { userId, keptUntil: null } })) {
    await files.remove(storageKey);
    await db.prisma.looseFile.deleteMany({ where: { storageKey } });
  }
}

/** Takes `file` off documents that were deleted long enough ago, which frees their bytes. */
export async function expireDeletedFiles(services: Services): Promise<void> {
  const { prisma } = services.db;
  const expired = { deletedAt: { lte: later(services.now(), -DELETED_FILE_KEPT_MS) } };
  for (const { userId, documentId } of await prisma.file.findMany({ where: expired })) {
    await untilCommitted(services, userId, async () => {
      const account = await readAccount(services, userId, [documentId]);
      // An undo, or another instance, may have got there first.
      if ((await prisma.file.count({ where: { userId, documentId, ...expired } })) === 0) return;
      const marker = account.records.get(documentId);
      await commit(services, account, { records: marker ? [{ ...marker, file: undefined }] : [] }, (sql) =>
        sql.query('DELETE FROM files WHERE user_id = $1 AND document_id = $2', [userId, documentId]),
      );
    });
  }
}
