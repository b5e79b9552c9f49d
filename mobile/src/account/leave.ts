import { replica } from '@/db';
import { wipeDevice } from '@/stores/session';
import { api, apiWith } from '@/sync/api';
import { syncNow } from '@/sync/engine';
import { fileKeeper } from '@/sync/fileKeeper';
import { readToken } from '@/sync/token';

/** What would be lost with this device's binder. */
export interface Unsent {
  /** False when the account could not confirm a sync. Then every record counts. */
  confirmed: boolean;
  records: number;
  files: number;
}

/** Sends what it can first. */
export async function countUnsent(): Promise<Unsent> {
  const confirmed = (await syncNow()) === 'synced';
  if (confirmed) await fileKeeper()?.send();
  const pending = await replica.pendingCount();
  return {
    confirmed,
    records: confirmed ? pending : Math.max(pending, await replica.recordCount()),
    files: (await fileKeeper()?.countUnsent()) ?? 0,
  };
}

export function isAnythingUnsent({ records, files }: Unsent): boolean {
  return records + files > 0;
}

/** The device is wiped without waiting for the server, which may be out of reach. */
export async function signOut(): Promise<void> {
  const token = await readToken().catch(() => null);
  await wipeDevice();
  if (token) endOnServer(token);
}

/** Nothing holds the token afterwards, so a session that cannot be ended now just expires. */
export function endOnServer(token: string): void {
  apiWith(token)
    .signOut()
    .catch(() => undefined);
}

export async function deleteAccount(password: string): Promise<void> {
  await api.deleteAccount({ password });
  await wipeDevice('account_deleted');
}
