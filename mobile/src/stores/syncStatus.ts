import type { Instant } from '@care-binder/core/dates';
import type { SyncStatus } from '@care-binder/core/sync';
import { create } from 'zustand';

import { engine } from '@/sync/engine';

export interface SyncState {
  /** The app's last call went unanswered. */
  offline: boolean;
  syncing: boolean;
  lastSyncedAt?: Instant;
  /** Until then, an empty section may only be one that has not arrived. */
  firstSyncDone: boolean;
  /** Everything that Emergency shows has arrived, which comes before the rest. */
  emergencyReady: boolean;
  /** Records received so far in the first sync. */
  received: number;
  /** Why the last sync failed though the server answered: its code, or a fault on this device. */
  failure?: string;
}

function stateOf({ offline, syncing, lastSyncedAt, firstSync, failure }: SyncStatus): SyncState {
  return {
    offline,
    syncing,
    lastSyncedAt: lastSyncedAt ?? undefined,
    firstSyncDone: firstSync.done,
    emergencyReady: firstSync.emergencyReady,
    received: firstSync.received,
    failure: failure ?? undefined,
  };
}

export const useSyncStatus = create<SyncState>(() => stateOf(engine.status()));

engine.subscribe((status) => useSyncStatus.setState(stateOf(status)));

/** Resolves once the last sync's time and progress have been read from the database. */
export function loadSyncStatus(): Promise<void> {
  if (engine.status().loaded) return Promise.resolve();
  return new Promise((resolve) => {
    const stop = engine.subscribe(({ loaded }) => {
      if (!loaded) return;
      stop();
      resolve();
    });
  });
}
