import { isRefusal, OfflineError, TooLargeError } from '../api/errors';
import { StorageFullError } from '../store/errors';
import { UNOWNED, type SyncProgress } from '../store/meta';

const SESSION_ENDS = ['session_expired', 'account_deleted', 'device_erased'] as const;

export type SessionEnd = (typeof SESSION_ENDS)[number];
export type SyncOutcome = 'synced' | 'offline' | 'sessionEnded' | 'failed' | 'unowned';

/** How the last call went. */
export interface Trouble {
  offline: boolean;
  sessionEnded: SessionEnd | null;
  /** The server's code, `device_full` when this device could not save, or `device_error`. */
  failure: string | null;
}

export interface SyncStatus extends SyncProgress, Trouble {
  /** False until the saved progress has been read. */
  loaded: boolean;
  syncing: boolean;
}

export const NO_TROUBLE: Trouble = { offline: false, sessionEnded: null, failure: null };

export const STATUS_AT_LAUNCH: SyncStatus = {
  ...NO_TROUBLE,
  loaded: false,
  syncing: false,
  lastSyncedAt: UNOWNED.lastSyncedAt,
  firstSync: UNOWNED.firstSync,
};

function failureOf(error: unknown): string {
  if (isRefusal(error)) return error.code;
  if (error instanceof TooLargeError) return 'too_large';
  return error instanceof StorageFullError ? 'device_full' : 'device_error';
}

export function troubleOf(error: unknown): Trouble {
  if (error instanceof OfflineError) return { ...NO_TROUBLE, offline: true };
  if (!isRefusal(error) || error.status !== 401) return { ...NO_TROUBLE, failure: failureOf(error) };
  // A code that this release does not know must never be read as an order to wipe.
  return { ...NO_TROUBLE, sessionEnded: SESSION_ENDS.find((code) => code === error.code) ?? 'session_expired' };
}

export function outcomeOf({ offline, sessionEnded }: Trouble): SyncOutcome {
  if (offline) return 'offline';
  return sessionEnded ? 'sessionEnded' : 'failed';
}
