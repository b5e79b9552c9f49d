import { randomUUID } from 'node:crypto';

import type { SessionReply, SyncReply, SyncRequest } from '@care-binder/core/api';
import type { InjectOptions } from 'fastify';

import { setSubscription } from '../../src/services/entitlement';
import { sync } from '../../src/services/sync';
import { restoreSnapshot, takeSnapshot, type Snapshot } from './databases';
import { openInstances, type InstanceOptions } from './instances';

export const PASSWORD = 'a long test password';

export type TestServer = Awaited<ReturnType<typeof openTestServer>>;
export type TestAccount = Awaited<ReturnType<TestServer['signUp']>>;

/** The real app on a real database, with no port. Given another server's `db`, it is a further instance. */
export async function openTestServer(options: InstanceOptions = {}) {
  const opened = await openInstances(options);
  const { next } = opened;
  const { services } = opened.instances[0]!;
  const { db } = services;
  const empty = await takeSnapshot(db);

  /** `call('POST /sync', { token, body })`. The reply has `statusCode`, `headers` and `json()`. */
  function call(route: string, { token, headers, ...options }: InjectOptions & { token?: string } = {}) {
    const [method, url] = route.split(' ') as ['GET', string];
    return next().app.inject({
      method,
      url,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      ...options,
    });
  }

  async function signUp({ email = `${randomUUID()}@example.com`, password = PASSWORD, subscribed = false } = {}) {
    const reply = await call('POST /auth/signup', { body: { email, password, disclaimerAcceptedAt: services.now() } });
    if (reply.statusCode !== 200) throw new Error(`Could not sign up: ${reply.body}`);
    const { token, user } = reply.json<SessionReply>();
    const subscribe = (active = true) => setSubscription(next().services, user.id, { active, source: 'local' });
    if (subscribed) await subscribe();
    return {
      ...user,
      password,
      token,
      subscribe,
      call: (route: string, body?: InjectOptions['body']) => call(route, { token, body }),
      /** The sync service itself, without HTTP. It rejects with a `Refusal`, which has a `code`. */
      sync: async (request: Partial<SyncRequest> = {}): Promise<SyncReply> =>
        JSON.parse(
          await sync(next().services, user.id, JSON.parse(JSON.stringify({ cursor: null, changes: [], ...request }))),
        ),
    };
  }

  return {
    ...opened,
    services,
    call,
    signUp,
    /** The rows, but not the files' bytes. */
    snapshot: () => takeSnapshot(db),
    restore: (snapshot: Snapshot) => restoreSnapshot(db, snapshot),
    reset: () => restoreSnapshot(db, empty),
  };
}
