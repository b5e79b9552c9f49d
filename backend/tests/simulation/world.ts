import { RefusedError, type SyncReply, type SyncRequest } from '@care-binder/core/api';
import { seededRandom, type Random } from '@care-binder/core/demo';

import { Ledger } from './ledger';
import type { Phone } from './phone';

/** One account on the server. */
export interface ServerAccount {
  sync(request: SyncRequest, now: Date): Promise<SyncReply>;
  subscribe(active: boolean): Promise<void>;
  /** Resolves to the function that restores this backup. */
  backUp(): Promise<() => Promise<void>>;
}

export type Move = (world: World, phone: Phone) => Promise<void>;

const START = Date.parse('2027-01-06T09:00:00Z');

export class World {
  readonly random: Random;
  readonly ledger = new Ledger();
  /** Requests that are still somewhere in the network. */
  readonly strays: SyncRequest[] = [];
  readonly backups: (() => Promise<void>)[] = [];
  readonly story: string[] = [];
  /** How often each kind of answer came back, which shows that a run reached the hard cases. */
  readonly seen: Record<string, number> = {};
  now = START;
  private valuesTyped = 0;

  constructor(
    seed: number,
    readonly family: ServerAccount,
  ) {
    this.random = seededRandom(seed);
  }

  newValue(): string {
    return `value ${++this.valuesTyped}`;
  }

  log(line: string): void {
    this.story.push(line);
  }

  count(event: string, times = 1): void {
    this.seen[event] = (this.seen[event] ?? 0) + times;
  }

  async deliver(request: SyncRequest): Promise<SyncReply | Error> {
    this.count('requests');
    this.count('changes', request.changes.length);
    const named = ({ id }: { id: string }): string => id.slice(0, 8);
    try {
      const reply = await this.family.sync(structuredClone(request), new Date(this.now));
      for (const { status, code } of reply.results) this.count(code ?? status);
      const results = reply.results.map((result) => `${named(result)} ${result.code ?? result.status}`);
      this.log(`  server: [${results.join(', ')}], and sends [${reply.changes.map(named).join(', ')}]`);
      return reply;
    } catch (error) {
      if (!(error instanceof RefusedError) || error.code !== 'cursor_unknown') throw error;
      this.count(error.code);
      this.log(`  server: ${error.code}`);
      return error;
    }
  }
}
