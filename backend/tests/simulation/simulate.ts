import { deepStrictEqual, ok, strictEqual } from 'node:assert';

import type { SyncRecord } from '@care-binder/core/api';
import { sqlJsConnection } from '@care-binder/core/testing';

import * as mishaps from './mishaps';
import * as people from './people';
import { Phone } from './phone';
import { World, type Move, type ServerAccount } from './world';

const STEPS = 60;
const MOST_ROUNDS_TO_SETTLE = 6;
const MOVES = { ...people, ...mishaps } satisfies Record<string, Move>;

/** How likely each move is. Every seed leaves out some at random, which makes runs of the rare ones likely. */
const WEIGHTS: Record<keyof typeof MOVES, number> = {
  addProfile: 2,
  renameProfile: 2,
  deleteProfile: 1,
  addMedication: 2,
  edit: 16,
  openForm: 3,
  saveForm: 6,
  deleteMedication: 4,
  undo: 5,
  settleConflict: 5,
  advanceSync: 20,
  finishSync: 8,
  loseConnection: 5,
  meetProxyLimit: 2,
  deliverStray: 3,
  jumpClock: 3,
  restart: 3,
  changeSubscription: 2,
  backUpServer: 2,
  restoreServer: 2,
};

async function everythingIn(account: ServerAccount, now: number): Promise<SyncRecord[]> {
  const records = new Map<string, SyncRecord>();
  for (let cursor: string | null = null, more = true; more;) {
    const reply = await account.sync({ cursor, changes: [] }, new Date(now));
    for (const record of reply.changes) records.set(record.id, record);
    ({ cursor, more } = reply);
  }
  return [...records.values()].sort((one, other) => (one.id < other.id ? -1 : 1));
}

/** Another account stores records under the very ids that the family uses. Resolves to what it stored. */
async function intrude(world: World, stranger: ServerAccount, phone: Phone): Promise<SyncRecord[]> {
  const changes = (await phone.rows()).map((record) => ({
    ...record,
    updatedAt: new Date(world.now).toISOString(),
    clock: { ...record.clock, stranger: 1 },
    edit: ['stranger', 1] as SyncRecord['edit'],
    data: record.deleted ? {} : { ...record.data, name: 'Stranger' },
  }));
  const reply = await stranger.sync({ cursor: null, changes }, new Date(world.now));
  deepStrictEqual(
    [reply.changes, reply.results],
    [[], changes.map(({ id }) => ({ id, status: 'stored' }))],
    'A stranger could tell that the family’s records exist',
  );
  return changes;
}

async function play(world: World, phones: Phone[], steps: number, moves: (keyof typeof MOVES)[]): Promise<void> {
  for (let step = 0; step < steps; step++) {
    const [name, phone] = [world.random.pick(moves), world.random.pick(phones)];
    // Sometimes no time passes, so that ties happen.
    world.now += world.random.pick([0, 1, 1000, 60_000]);
    world.log(`${phone.name}: ${name}`);
    await MOVES[name](world, phone);
    ok(phone.failure === null, `${phone.name} failed with ${phone.failure}`);
  }
}

/** The network heals and the subscription is renewed. Resolves to the server's copy once every phone has it. */
async function settle(world: World, phones: Phone[]): Promise<SyncRecord[]> {
  await world.family.subscribe(true);
  for (const phone of phones) if (phone.flight) await mishaps.finishSync(world, phone);
  // The others may yet have to learn that the server was restored, so the end is a turn in which each sends nothing.
  let quietTurns = 0;
  for (let turn = 0; quietTurns < phones.length; turn++) {
    ok(turn < MOST_ROUNDS_TO_SETTLE * phones.length, 'The phones never settle');
    const phone = phones[turn % phones.length]!;
    const sentBefore = world.seen.changes;
    world.log(`${phone.name}: final sync`);
    await mishaps.finishSync(world, phone);
    strictEqual(phone.outcome, 'synced');
    strictEqual(await phone.store.replica.pendingCount(), 0, `${phone.name} still has records to send`);
    quietTurns = world.seen.changes === sentBefore ? quietTurns + 1 : 1;
  }
  const records = await everythingIn(world.family, world.now);
  for (const phone of phones) deepStrictEqual(await phone.rows(), records, `${phone.name} differs from the server`);
  return records;
}

/** Plays one seed on two empty accounts. Resolves to counts of what happened, or rejects with the whole story. */
export async function simulate(seed: number, family: ServerAccount, stranger: ServerAccount): Promise<World['seen']> {
  const world = new World(seed, family);
  const phones: Phone[] = [];
  const moves = (Object.keys(WEIGHTS) as (keyof typeof MOVES)[]).flatMap((name) =>
    name.endsWith('Sync') || world.random.chance(0.8) ? Array<typeof name>(WEIGHTS[name]).fill(name) : [],
  );
  try {
    for (const name of ['A', 'B', 'C']) {
      phones.push(new Phone(name, await sqlJsConnection(), world.random, () => world.now));
      await phones.at(-1)!.store.replica.claim({ serverId: 'server', userId: 'family', email: 'family@example.com' });
    }
    const first = phones[0]!;
    await Promise.all([family.subscribe(true), stranger.subscribe(true)]);
    await mishaps.backUpServer(world, first);
    for (const move of [people.addProfile, people.addMedication]) await move(world, first);
    for (const phone of phones) for (const move of [mishaps.finishSync, people.openForm]) await move(world, phone);

    await play(world, phones, STEPS / 2, moves);
    const strangersRecords = await intrude(world, stranger, first);
    await play(world, phones, STEPS / 2, moves);

    const records = await settle(world, phones);
    world.ledger.judge(records);
    ok(!JSON.stringify(records).includes('Stranger'), 'A stranger’s record reached the family');
    deepStrictEqual(
      await everythingIn(stranger, world.now),
      strangersRecords,
      'The family changed a stranger’s records',
    );
    world.count('conflicts', records.filter(({ kind }) => kind === 'conflict').length);
    return world.seen;
  } catch (cause) {
    throw new Error(`Seed ${seed}: ${(cause as Error).message}\n${world.story.join('\n')}`, { cause });
  } finally {
    for (const { sql } of phones) sql.close();
  }
}
