import { checkFile, checkFileSize, FileRefusedError, isAbandoned, type DocumentType } from '@care-binder/core/files';
import { t } from '@care-binder/core/i18n';
import { create, type Change, type RecordData } from '@care-binder/core/records';
import { randomUUID } from 'expo-crypto';

import { discard, type DeviceFile } from '@/platform/deviceFile';
import type { Redrawing } from '@/platform/redraw';

import { bytesOf, sha256Of } from './bytes';
import { oneAtATime } from './oneAtATime';
import { redrawPhoto } from './pictures';
import { heldFiles, hold, letGo } from './state';

/** A file that is safe on the device, for a document whose form has not been saved. */
export interface Draft {
  id: string;
  mimeType: DocumentType;
  sizeBytes: number;
  sha256: string;
}

export type DocumentDetails = Omit<RecordData<'document'>, keyof Draft>;

const openDrafts = new Map<string, Draft>();

export function draftOf(id: string | undefined): Draft | undefined {
  return id === undefined ? undefined : openDrafts.get(id);
}

/** Removes the files of unsaved forms, of deleted profiles, and of documents deleted long ago. */
export const removeAbandonedFiles = oneAtATime(async () => {
  // A draft may be saved and closed just after the read that found no record for it.
  const wereOpen = new Set(openDrafts.keys());
  const abandoned = (await heldFiles.all()).filter((entry) => isAbandoned(entry, Date.now()));
  await letGo(abandoned.map(({ id }) => id).filter((id) => !wereOpen.has(id) && !openDrafts.has(id)));
});

/** The file stays only if its document was saved. */
export function closeDraft(id: string): void {
  // What cannot be removed now is removed at the next launch.
  if (openDrafts.delete(id)) removeAbandonedFiles().catch(() => {});
}

export async function draftBytes(bytes: Uint8Array<ArrayBuffer>): Promise<Draft> {
  const mimeType = await checkFile(bytes);
  const draft = { id: randomUUID(), mimeType, sizeBytes: bytes.length, sha256: await sha256Of(bytes) };
  openDrafts.set(draft.id, draft);
  try {
    await hold(draft.id, bytes);
  } catch (error) {
    closeDraft(draft.id);
    throw error;
  }
  return draft;
}

/** Byte for byte. */
export async function draftFile(file: DeviceFile): Promise<Draft> {
  try {
    checkFileSize(file.size);
    return await draftBytes(
      await bytesOf(file).catch(() => Promise.reject(new FileRefusedError(t('documents.refused.unreadable')))),
    );
  } finally {
    discard(file);
  }
}

/** Upright, and without location. */
export async function draftPhoto(photo: DeviceFile, size: Redrawing): Promise<Draft> {
  return draftFile(await redrawPhoto(photo, size));
}

export function createDocument(
  { id, mimeType, sizeBytes, sha256 }: Draft,
  profileId: string,
  details: DocumentDetails,
): Change {
  return create('document', id, profileId, {
    addedAt: new Date().toISOString(),
    ...details,
    mimeType,
    sizeBytes,
    sha256,
  });
}
