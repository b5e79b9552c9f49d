import { t } from '@care-binder/core/i18n';
import { CARD_FIELDS } from '@care-binder/core/insurance';
import type { BinderRecord, StoredFile } from '@care-binder/core/records';
import { StorageFullError } from '@care-binder/core/store';

import { binder } from '@/db';
import { download } from '@/platform/transfer';
import { api } from '@/sync';

import { sha256Of } from './bytes';
import { oneAtATime } from './oneAtATime';
import { hold, note, useFiles } from './state';
import { watched } from './transfers';

const underWay = new Map<string, Promise<void>>();

/** Not fetched again by themselves until the next launch, which would only use up mobile data. */
const withoutRoom = new Set<string>();

async function fetchAndHold(id: string, { sizeBytes, sha256 }: StoredFile): Promise<void> {
  const endpoint = await api.fileEndpoint(id);
  const bytes = await watched('fetching', { id, sizeBytes }, (watch) => download(endpoint, watch)).catch(() =>
    Promise.reject(new Error(t('documents.standing.downloadFailedHint'))),
  );
  if ((await sha256Of(bytes)) !== sha256) throw new Error(t('documents.standing.damaged'));
  // The binder may have been wiped meanwhile.
  if (await binder.get('document', id)) await hold(id, bytes);
}

/** Rejects with a message that is fit to show. */
export function fetchFile(id: string, file: StoredFile): Promise<void> {
  const fetching =
    underWay.get(id) ??
    fetchAndHold(id, file).finally(() => {
      underWay.delete(id);
      note('fetching', id, undefined);
    });
  underWay.set(id, fetching);
  return fetching;
}

/** What every device keeps, the most urgent first: profile photos, insurance cards and pinned documents. */
export async function keptDocuments(): Promise<BinderRecord<'document'>[]> {
  const { profile, insurance } = await binder.snapshot(null, ['profile', 'insurance']);
  const linkedIds = [
    ...profile.records.map(({ data }) => data.photoKey),
    ...insurance.records.flatMap(({ data }) => Object.values(CARD_FIELDS).map((field) => data[field])),
  ];
  const linked = await Promise.all(linkedIds.map((id) => (id ? binder.get('document', id) : null)));
  const pinned = await binder.list(null, 'document', { where: { pinned: true } });
  return [...linked.filter((document) => document !== null), ...pinned.records];
}

/** Answers whether none is left to fetch. */
export const fetchKeptFiles = oneAtATime(async () => {
  let isComplete = true;
  for (const { id, file } of await keptDocuments()) {
    if (!file || useFiles.getState().held[id] || withoutRoom.has(id)) continue;
    await fetchFile(id, file).catch((error: unknown) => {
      if (error instanceof StorageFullError) withoutRoom.add(id);
      isComplete = false;
    });
  }
  return isComplete;
});
