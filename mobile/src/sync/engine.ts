import { createSyncEngine, type SyncOutcome } from '@care-binder/core/sync';

import { replica } from '@/db';

import { api } from './api';

export const engine = createSyncEngine({ replica, send: api.sync });

const listeners = new Set<() => void>();

/** The listener runs after every sync that the server confirmed. */
export function onSynced(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function syncNow(): Promise<SyncOutcome> {
  const outcome = await engine.sync();
  if (outcome === 'synced') for (const listener of listeners) listener();
  return outcome;
}
