import type { FileEntry } from '../store';

/** How long an undo or a conflict can bring a deleted document back, and so how long devices and servers keep its file. */
export const DELETED_FILE_KEPT_MS = 30 * 24 * 60 * 60 * 1000;

/** What a device knows about a file whose bytes it holds. */
export interface HeldFile {
  sizeBytes: number;
  /** Why its upload failed. It stays failed until someone retries. */
  failure?: string;
}

/** The first four are the upload states of a file on this device. In the last two it is not here. */
export type FileStanding = 'pending' | 'uploading' | 'failed' | 'done' | 'onServer' | 'onAnotherDevice';

export function fileStandingOf(facts: { isOnServer: boolean; held?: HeldFile; isSending: boolean }): FileStanding {
  const { isOnServer, held, isSending } = facts;
  if (!held) return isOnServer ? 'onServer' : 'onAnotherDevice';
  if (isOnServer) return 'done';
  if (held.failure) return 'failed';
  return isSending ? 'uploading' : 'pending';
}

/**
 * This device may hold the last copy. Only the `file` that sync brings says otherwise, so that a server restored
 * from a backup gets the bytes again. A record that this release cannot read counts as unsent.
 */
export function isUnsent({ document, deletedAt, gone }: FileEntry<HeldFile>): boolean {
  return !gone && !deletedAt && !document?.file;
}

/** Nothing can bring its document back. */
export function isAbandoned({ deletedAt, gone }: FileEntry<HeldFile>, now: number): boolean {
  return gone || (deletedAt !== null && now - Date.parse(deletedAt) > DELETED_FILE_KEPT_MS);
}
