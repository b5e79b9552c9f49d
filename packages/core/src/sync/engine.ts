import { isRefusal, TooLargeError } from '../api/errors';
import type { SyncReply, SyncRequest } from '../api/sync';
import { LIMITS } from '../records';
import type { Exchange, Replica } from '../store';
import { NO_TROUBLE, outcomeOf, STATUS_AT_LAUNCH, troubleOf, type SyncOutcome, type SyncStatus } from './status';

/** Room for the cursor and the brackets around the changes. */
const ENVELOPE_BYTES = 1024;

export interface SyncEngineOptions {
  replica: Replica;
  /** Rejects with one of the API client's errors. */
  send(request: SyncRequest): Promise<SyncReply>;
  /** The most changes in one request. */
  batchRecords?: number;
}

export interface SyncEngine {
  /** Never rejects. Calls made during a run share one more run after it, so each covers every earlier edit. */
  sync(): Promise<SyncOutcome>;
  /** The same object until something changes. */
  status(): SyncStatus;
  subscribe(listener: (status: SyncStatus) => void): () => void;
}

/** The next request, which is sent while the reply before it is saved. Dropping it is no worse than losing its reply. */
interface CallAhead {
  reply: Promise<SyncReply>;
  request: SyncRequest;
  /** Where its changes came from, if it has any. */
  exchange?: Exchange;
  owner: number;
}

export function createSyncEngine({ replica, send, batchRecords = LIMITS.syncChanges }: SyncEngineOptions): SyncEngine {
  const listeners = new Set<(status: SyncStatus) => void>();
  let status = STATUS_AT_LAUNCH;
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<SyncOutcome> | undefined;
  let ownerChanges = 0;
  // What a proxy has refused is remembered until the next launch.
  let maxBytes = LIMITS.syncBytes - ENVELOPE_BYTES;

  function report(changes: Partial<SyncStatus>): void {
    status = { ...status, ...changes };
    for (const listener of listeners) listener(status);
  }

  function reportProgress(changes: Partial<SyncStatus> = {}): Promise<void> {
    return replica.progress().then(
      (progress) => report({ ...progress, ...changes, loaded: true }),
      (error) => report({ ...troubleOf(error), loaded: true }),
    );
  }

  /** Makes the next request one that can succeed, or throws. */
  async function recover(exchange: Exchange, error: unknown): Promise<'retry' | 'skip'> {
    const { cursor, changes } = exchange.request;
    if (isRefusal(error, 'cursor_unknown') && cursor !== null) await exchange.startOver();
    else if (!(error instanceof TooLargeError) || changes.length === 0) throw error;
    else if (changes.length > 1) maxBytes = Math.floor(exchange.bytes / 2);
    else return exchange.refuse('too_large').then(() => 'skip');
    return 'retry';
  }

  function callAhead(cursor: string, exchange?: Exchange): CallAhead {
    const request = { cursor, changes: exchange?.request.changes ?? [] };
    const reply = send(request);
    reply.catch(() => undefined);
    return { reply, request, exchange: exchange && { ...exchange, request }, owner: ownerChanges };
  }

  /** A page that was asked for early is dropped if an edit has to go first. */
  function replyTo(request: SyncRequest, early?: CallAhead): Promise<SyncReply> {
    const isSent =
      early?.owner === ownerChanges &&
      early.request.cursor === request.cursor &&
      early.request.changes.length === request.changes.length;
    return isSent ? early.reply : send(request);
  }

  async function exchangeAll(): Promise<SyncOutcome> {
    let retriedUpTo = { rank: 0, turn: 0 };
    let caughtUp = false;
    let ahead: CallAhead | undefined;
    const read = (following?: number[]): Promise<Exchange | null> =>
      replica.nextExchange({ maxRecords: batchRecords, maxBytes, retriedUpTo, following });
    for (;;) {
      const owner = ownerChanges;
      const early = ahead?.owner === owner ? ahead : undefined;
      ahead = undefined;
      const exchange = early?.exchange ?? (await read());
      if (!exchange) return 'unowned';
      const { changes } = exchange.request;
      if (caughtUp && changes.length === 0) return 'synced';
      caughtUp = false;
      let reply: SyncReply;
      let following: Exchange | null;
      try {
        [reply, following] = await Promise.all([
          replyTo(exchange.request, early),
          exchange.isCutShort ? read(exchange.turns) : null,
        ]);
      } catch (error) {
        // An answer meant for the previous owner says nothing about this one.
        if (owner === ownerChanges && (await recover(exchange, error)) === 'skip') retriedUpTo = exchange.retriedUpTo;
        continue;
      }
      // It may hold a value that has since been corrected.
      if (following?.isOutdated()) following = null;
      const hasNext = following ? following.turns.length > 0 : reply.more && changes.length === 0;
      const next = hasNext && owner === ownerChanges ? callAhead(reply.cursor, following ?? undefined) : undefined;
      if (!(await exchange.save(reply))) continue;
      ahead = next;
      await reportProgress(NO_TROUBLE);
      retriedUpTo = exchange.retriedUpTo;
      caughtUp = !reply.more;
    }
  }

  async function run(): Promise<SyncOutcome> {
    waiting = undefined;
    report({ syncing: true });
    try {
      const outcome = await exchangeAll();
      report({ syncing: false });
      return outcome;
    } catch (error) {
      const trouble = troubleOf(error);
      report({ ...trouble, syncing: false });
      return outcomeOf(trouble);
    }
  }

  void reportProgress();
  replica.onOwnerChange(() => {
    ownerChanges += 1;
    report(NO_TROUBLE);
    void reportProgress();
  });

  return {
    sync() {
      waiting ??= running.then(run, run);
      running = waiting;
      return waiting;
    },
    status: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
