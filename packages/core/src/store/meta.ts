import type { Instant } from '../dates';

/** Whose binder this is. The email is only for showing, and for offering a move. */
export interface BinderOwner {
  serverId: string;
  userId: string;
  email: string;
}

export interface FirstSync {
  /** Everything that Emergency shows has arrived. */
  emergencyReady: boolean;
  done: boolean;
  received: number;
}

export interface SyncProgress {
  lastSyncedAt: Instant | null;
  firstSync: FirstSync;
}

/** What the database knows about itself. It is one row, read once at launch. */
export interface Meta extends SyncProgress {
  /** How many migrations have run. */
  version: number;
  /** By kind, the shape from which the stored rows' columns were derived. */
  shapes: Record<string, string>;
  owner: BinderOwner | null;
  cursor: string | null;
  /** Milliseconds by which the server's clock is ahead of this device's. */
  clockOffset: number;
}

export const UNOWNED = {
  owner: null,
  cursor: null,
  lastSyncedAt: null,
  firstSync: { emergencyReady: false, done: false, received: 0 },
} as const satisfies Partial<Meta>;

export const NEW_DATABASE: Meta = { ...UNOWNED, version: 0, shapes: {}, clockOffset: 0 };
