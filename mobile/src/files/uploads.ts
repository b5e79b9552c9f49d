import { errorOfReply, isRefusal, OfflineError } from '@care-binder/core/api';
import { isUnsent } from '@care-binder/core/files';
import { t } from '@care-binder/core/i18n';

import { binder } from '@/db';
import { fileStore } from '@/platform/fileStore';
import { upload } from '@/platform/transfer';
import { api, syncNow } from '@/sync';

import { oneAtATime } from './oneAtATime';
import { heldFiles, letGo, note, noteFailure, useFiles } from './state';
import { watched } from './transfers';

/** Each try follows a good sync, so this many in a row is more than being offline. */
const MOST_TRIES = 5;

const tries = new Map<string, number>();

/** No answer, or one that the next sync may change. */
function mayPass(error: Error): boolean {
  return (
    error instanceof OfflineError ||
    isRefusal(error, 'document_missing', 'unavailable', 'session_expired', 'account_deleted', 'device_erased')
  );
}

async function send(id: string): Promise<void> {
  const file = await fileStore.get(id);
  if (!file) return letGo([id]);
  const endpoint = await api.uploadEndpoint();
  const { status, body } = await watched('sending', { id, sizeBytes: file.size }, (watch) =>
    upload(endpoint, id, file, watch),
  ).catch(() => Promise.reject(new OfflineError()));
  if (status !== 200) throw errorOfReply(status, body);
  // A Wi-Fi portal answers 200 too. Only the record's `file` proves that the bytes arrived.
  await syncNow();
  if (!(await binder.get('document', id))?.file) throw new OfflineError();
}

/** Answers whether the queue can go on to the next file. */
async function tryToSend(id: string): Promise<boolean> {
  try {
    await send(id);
    tries.delete(id);
    return true;
  } catch (thrown) {
    const error = thrown as Error;
    tries.set(id, (tries.get(id) ?? 0) + 1);
    const isFinal = !mayPass(error) || tries.get(id)! >= MOST_TRIES;
    const reason = error instanceof OfflineError ? t('documents.standing.keepsBreaking') : error.message;
    if (isFinal) await noteFailure(id, reason);
    note('sending', id, undefined);
    return isFinal;
  }
}

/** Sends each file that the server lacks, and answers whether none is left waiting. */
export const sendWaitingFiles = oneAtATime(async () => {
  const waiting = (await heldFiles.all()).filter((entry) => isUnsent(entry) && !entry.state.failure);
  // One file that keeps breaking must not hold up the others.
  waiting.sort((one, other) => (tries.get(one.id) ?? 0) - (tries.get(other.id) ?? 0));
  for (const { id, synced, document } of waiting) {
    if (synced && document && !(await tryToSend(id))) break;
  }
  return waiting.length === 0;
});

export async function retryUploads(ids: readonly string[]): Promise<void> {
  for (const id of ids.filter((one) => useFiles.getState().held[one]?.failure)) {
    tries.delete(id);
    await noteFailure(id, undefined);
  }
  await syncNow();
}

export async function countUnsentFiles(): Promise<number> {
  return (await heldFiles.all()).filter(isUnsent).length;
}
