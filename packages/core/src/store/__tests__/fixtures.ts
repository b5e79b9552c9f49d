import { randomUUID } from 'node:crypto';

import { create } from '../../records';
import { openTestStore } from '../../testing';

export const OWNER = { serverId: 'server', userId: 'user', email: 'mum@example.com' };
export const KEPPRA = { name: 'Keppra', dose: '2.5 mL', frequency: 'Twice a day' };

/** A signed-in device that holds one profile, with a hand-driven stand-in for the server's replies. */
export async function deviceWithProfile(options = {}) {
  const store = openTestStore(options);
  const { binder, replica } = store;
  await replica.claim(OWNER);

  async function add(kind, data, profileId) {
    const id = randomUUID();
    await binder.write([create(kind, id, kind === 'profile' ? id : (profileId ?? profile.id), data)]);
    return binder.get(kind, id);
  }
  const profile = await add('profile', { name: 'Sam', dateOfBirth: '2019-03-02' });
  const nextExchange = () =>
    replica.nextExchange({ maxRecords: 1000, maxBytes: 4e6, retriedUpTo: { rank: 0, turn: 0 } });

  /** Answers the waiting changes, by default with `stored`, and returns them. */
  async function answer({ changes = [], result = () => ({}) } = {}) {
    const exchange = await nextExchange();
    const results = exchange.request.changes.map((sent) => ({ id: sent.id, status: 'stored', ...result(sent) }));
    await exchange.save({ results, changes, cursor: 'c', more: false, serverTime: new Date().toISOString() });
    return exchange.request.changes;
  }

  let count = 0;
  /** A record as another device would have written it. */
  function fromElsewhere({ id = randomUUID(), kind, profileId = profile.id, data, deleted = false }) {
    count += 1;
    const stamp = { updatedAt: new Date().toISOString(), clock: { other: count }, edit: ['other', count] };
    return { id, kind, profileId, deleted, data: deleted ? {} : data, ...stamp };
  }

  const pull = (...records) => answer({ changes: records.map(fromElsewhere) });
  const all = async (kind, query) => (await binder.list(profile.id, kind, query)).records;
  return { ...store, profile, add, answer, nextExchange, fromElsewhere, pull, all };
}
