import type { SyncReply } from '../api/sync';
import type { Author } from './author';
import { readBatch, type Batch, type BatchQuery } from './batch';
import type { Database, Transaction } from './database';
import { ForeignBinderError } from './errors';
import { UNOWNED, type BinderOwner, type SyncProgress } from './meta';
import { markAllPending } from './outbox';
import { discardRefused, listPending, listRefused, type PendingRecord } from './pending';
import { saveReply, settle } from './reply';
import { STATE } from './rows';

/** A batch, and the three ways that it can end. Each does nothing if the binder was reset after the batch was read. */
export interface Exchange extends Batch {
  /** Whether anything was edited or discarded on this device since the batch was read. */
  isOutdated(): boolean;
  /** Resolves to whether the reply was saved. */
  save(reply: SyncReply): Promise<boolean>;
  refuse(code: string): Promise<void>;
  /** The server has lost its place: everything becomes pending, and the cursor is cleared. */
  startOver(): Promise<void>;
}

/** The device's copy as one of several: whose it is, and what it still owes the server. */
export interface Replica {
  owner(): Promise<BinderOwner | null>;
  /** Refuses a binder that is another account's. A new account has no first sync to wait for. */
  claim(owner: BinderOwner, options?: { isNewAccount?: boolean }): Promise<void>;
  /** Gives the whole binder to another account, which is then sent all of it. */
  moveTo(owner: BinderOwner): Promise<void>;
  wipe(): Promise<void>;
  recordCount(): Promise<number>;
  /** Refused records are among them. */
  pendingCount(): Promise<number>;
  /** Newest first. */
  pending(limit: number): Promise<PendingRecord[]>;
  /** Those that only wait for their profile come last. */
  refused(limit: number): Promise<PendingRecord[]>;
  /** Gives up a refused change. A profile that the server never held takes its records with it. */
  discard(id: string): Promise<void>;

  progress(): Promise<SyncProgress>;
  /** Fires after a claim, a move or a wipe. */
  onOwnerChange(listener: () => void): () => void;
  /** The next request to send, or `null` while the binder has no owner. */
  nextExchange(query: BatchQuery): Promise<Exchange | null>;
}

export function createReplica(database: Database, author: Author): Replica {
  const ownerListeners = new Set<() => void>();
  // Raised whenever a reply that is still on its way would no longer fit what the device holds.
  let generation = 0;
  let edits = 0;
  database.onChange((_, source) => (edits += Number(source === 'edit')));

  async function count(statement: string): Promise<number> {
    const [row] = await database.read(({ sql }) => sql.all<{ total: number | null }>(statement));
    return row?.total ?? 0;
  }

  async function changeOwner(source: 'sync' | 'wipe', task: (transaction: Transaction) => unknown): Promise<void> {
    await database.write(source, async (transaction) => {
      await task(transaction);
      generation += 1;
    });
    for (const listener of ownerListeners) listener();
  }

  function exchangeOf(batch: Batch): Exchange {
    const [readIn, editsBefore] = [generation, edits];
    const end = (task: (transaction: Transaction) => Promise<void>): Promise<boolean> =>
      database.write('sync', async (transaction) => {
        if (readIn !== generation) return false;
        await task(transaction);
        return true;
      });
    return {
      ...batch,
      isOutdated: () => readIn !== generation || editsBefore !== edits,
      save: (reply) => end((transaction) => saveReply(transaction, author, batch, reply)),
      async refuse(code) {
        const results = batch.request.changes.map(({ id }) => ({ id, status: 'refused' as const, code }));
        await end((transaction) => settle(transaction, batch, results));
      },
      async startOver() {
        await end(markAllPending);
      },
    };
  }

  return {
    owner: () => database.read(({ meta }) => meta.owner),

    claim: (owner, { isNewAccount } = {}) =>
      changeOwner('sync', (transaction) => {
        const { meta } = transaction;
        if (meta.owner && (meta.owner.serverId !== owner.serverId || meta.owner.userId !== owner.userId))
          throw new ForeignBinderError();
        const firstSync = isNewAccount ? { emergencyReady: true, done: true, received: 0 } : meta.firstSync;
        transaction.meta = { ...meta, owner, firstSync };
      }),

    moveTo: (owner) =>
      changeOwner('sync', (transaction) => {
        transaction.meta = { ...transaction.meta, owner, lastSyncedAt: null };
        return markAllPending(transaction);
      }),

    wipe: () =>
      changeOwner('wipe', async (transaction) => {
        await transaction.sql.exec(
          'DELETE FROM tallies; DELETE FROM records; DELETE FROM outbox; DELETE FROM file_states;',
        );
        transaction.meta = { ...transaction.meta, ...UNOWNED };
        transaction.touched = 'all';
        transaction.onCommit = () => author.forgetAll();
      }),

    recordCount: () => count(`SELECT sum(total) AS total FROM tallies WHERE state <> ${STATE.deleted}`),
    pendingCount: () => count('SELECT count(*) AS total FROM outbox'),
    pending: (limit) => database.read(({ sql }) => listPending(sql, limit)),
    refused: (limit) => database.read(({ sql }) => listRefused(sql, limit)),

    discard: (id) =>
      database.write('sync', async (transaction) => {
        if (!(await discardRefused(transaction, id))) return;
        generation += 1;
        author.takeNewId();
      }),

    progress: () => database.read(({ meta: { lastSyncedAt, firstSync } }) => ({ lastSyncedAt, firstSync })),

    onOwnerChange(listener) {
      ownerListeners.add(listener);
      return () => void ownerListeners.delete(listener);
    },

    nextExchange: (query) =>
      database.read(async (reading) => reading.meta.owner && exchangeOf(await readBatch(reading, query))),
  };
}
