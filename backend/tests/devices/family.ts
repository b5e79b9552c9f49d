import { randomUUID } from 'node:crypto';

import { createApi } from '@care-binder/core/api';
import { create, remove, update } from '@care-binder/core/records';
import { createSyncEngine } from '@care-binder/core/sync';
import { openTestStore, sqlJsConnection } from '@care-binder/core/testing';

export const KEPPRA = { name: 'Keppra', dose: '2.5 mL', frequency: 'Twice a day' };
export const SAM = { name: 'Sam', dateOfBirth: '2019-03-02' };
export const ADA = { name: 'Ada', dateOfBirth: '2021-05-01' };
export const entry = (note) => ({ category: 'symptom', occurredAt: '2027-01-05T10:00:00Z', note });

export async function signUp(url, email = `${randomUUID()}@example.com`) {
  const open = createApi({ baseUrl: url });
  const disclaimerAcceptedAt = new Date().toISOString();
  const { token, user } = await open.signUp({ email, password: 'correct horse battery', disclaimerAcceptedAt });
  const { serverId } = await open.health();
  return {
    url,
    token,
    owner: { serverId, userId: user.id, email },
    api: createApi({ baseUrl: url, token: () => token }),
  };
}

/** The app's real store, engine and API client. `file` is a database to start from. */
export async function newDevice(account, { file = undefined, now = Date.now } = {}) {
  const sql = await sqlJsConnection(file);
  const { binder, replica } = openTestStore({ connect: async () => sql, now });
  await replica.claim(account.owner);

  const device = {
    sql,
    binder,
    replica,
    /** Where its calls go, and as whom. */
    url: account.url,
    token: account.token,
    /** Runs once the server has answered and before the device hears it. It may throw. */
    beforeReply: async (_request) => undefined,
    engine: createSyncEngine({
      replica,
      async send(request) {
        const reply = await createApi({ baseUrl: device.url, token: () => device.token }).sync(request);
        await device.beforeReply(request);
        return reply;
      },
    }),
    sync: () => device.engine.sync(),
    status: () => device.engine.status(),
    async add(kind, data, profile = undefined) {
      const id = randomUUID();
      await binder.write([create(kind, id, profile?.id ?? id, data)]);
      return binder.get(kind, id);
    },
    addMany: (kind, list, profile) => binder.write(list.map((data) => create(kind, randomUUID(), profile.id, data))),
    edit: async ({ kind, id }, fields) => binder.write([update(await binder.get(kind, id), fields)]),
    remove: (record) => binder.write([remove(record)]),
    read: async ({ kind, id }) => (await binder.get(kind, id))?.data,
    all: async (kind) => (await binder.list(null, kind)).records,
    conflicts: async () => (await device.all('conflict')).map(({ data }) => data),
  };
  return device;
}

export async function syncInTurn(...devices) {
  for (const device of devices) {
    const outcome = await device.sync();
    if (outcome !== 'synced') throw new Error(`The sync ended as ${outcome}: ${JSON.stringify(device.status())}`);
  }
}

/** Two parents whose phones both hold Sam and his medication. Each edit is later than the one before. */
export async function newFamily(url) {
  const account = await signUp(url);
  const [mum, dad] = [await newDevice(account), await newDevice(account)];
  const sam = await mum.add('profile', SAM);
  const keppra = await mum.add('medication', KEPPRA, sam);
  await syncInTurn(mum, dad);
  return { account, mum, dad, sam, keppra };
}
