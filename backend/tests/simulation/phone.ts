import type { SyncRecord, SyncReply, SyncRequest } from '@care-binder/core/api';
import type { Random } from '@care-binder/core/demo';
import type { BinderRecord } from '@care-binder/core/records';
import { openStore, type Store } from '@care-binder/core/store';
import { createSyncEngine, type SyncEngine, type SyncOutcome } from '@care-binder/core/sync';
import type { SqlJsConnection } from '@care-binder/core/testing';

/** A request that has left the phone. Nothing happens to it until the simulation decides. */
export interface Flight {
  request: SyncRequest;
  /** Set once the server has answered, while the answer is on its way back. */
  answer?: SyncReply | Error;
  land(answer: SyncReply | Error): void;
}

/** The real store and engine. Between two steps of the simulation it is idle, or waiting on its one flight. */
export class Phone {
  store!: Store;
  flight?: Flight;
  outcome?: SyncOutcome;
  clockError = 0;
  /** Names this launch of the app. */
  launchId = '';
  readonly valuesWritten = new Set<unknown>();
  openForm?: BinderRecord<'medication'>;
  lastDeleted?: BinderRecord<'medication'>;
  private engine!: SyncEngine;
  private onRest = (): void => undefined;

  constructor(
    readonly name: string,
    readonly sql: SqlJsConnection,
    private readonly random: Random,
    private readonly trueTime: () => number,
  ) {
    this.launch();
  }

  /** Everything in memory is lost, and a flight that was out is never heard of again. */
  launch(): void {
    const launchId = `${this.name}-${this.random.id().slice(0, 8)}`;
    let idsTaken = 0;
    Object.assign(this, { launchId, flight: undefined, openForm: undefined, lastDeleted: undefined });
    this.valuesWritten.clear();
    this.store = openStore({
      connect: async () => this.sql,
      now: () => this.trueTime() + this.clockError,
      newDeviceId: () => `${launchId}-${idsTaken++}`,
    });
    this.engine = createSyncEngine({
      replica: this.store.replica,
      batchRecords: this.random.pick([1, 2, 5, 1000, 1000, 1000]),
      send: (request) =>
        new Promise((resolve, reject) => {
          this.flight = { request, land: (answer) => (answer instanceof Error ? reject(answer) : resolve(answer)) };
          // The reply before this request may still be being saved.
          setImmediate(() => this.onRest());
        }),
    });
  }

  startSync(): Promise<void> {
    return this.untilRest(async () => {
      this.outcome = await this.engine.sync();
      this.onRest();
    });
  }

  receive(answer: SyncReply | Error): Promise<void> {
    const { land } = this.flight!;
    this.flight = undefined;
    return this.untilRest(() => land(answer));
  }

  get failure(): string | null {
    return this.engine.status().failure;
  }

  /** Every row, delete markers included. */
  async rows(): Promise<SyncRecord[]> {
    const rows = await this.sql.all<{ body: string }>('SELECT body FROM records ORDER BY id');
    return rows.map(({ body }) => JSON.parse(body));
  }

  private untilRest(act: () => unknown): Promise<void> {
    return new Promise((resolve) => {
      this.onRest = resolve;
      act();
    });
  }
}
