import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SessionReply, SyncReply, SyncRequest } from '@care-binder/core/api';
import type { InjectOptions } from 'fastify';

import { buildApp } from '../../src/app';
import { parseConfig } from '../../src/config';
import { createLog } from '../../src/log';
import { createServices, type Services } from '../../src/services';
import { setSubscription } from '../../src/services/entitlement';
import { createPasswords } from '../../src/services/passwords';
import { sync } from '../../src/services/sync';
import { openTestDatabase, restoreSnapshot, takeSnapshot, type Snapshot } from './databases';

export const PASSWORD = 'a long test password';

export interface TestServerOptions extends Partial<Services> {
  /** As in the environment. */
  settings?: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof openTestServer>>;
export type TestAccount = Awaited<ReturnType<TestServer['signUp']>>;

/** The real app on a real database, with no port. Given another server's `db`, it is a second instance. */
export async function openTestServer({ settings, ...given }: TestServerOptions = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'care-binder-test-'));
  const config = parseConfig({
    DATA_DIR: folder,
    WEB_DIR: folder,
    LOG_LEVEL: 'debug',
    TOKEN_SECRET: 'a secret for tests, and for nothing else',
    ...settings,
  });
  const logLines: string[] = [];
  const log = createLog(config.LOG_LEVEL, { write: (line) => void logLines.push(line) });
  const db = given.db ?? (await openTestDatabase(log));
  const services = await createServices({ config, log, db, passwords: createPasswords(4), ...given });
  const app = await buildApp(services);
  const empty = await takeSnapshot(db);

  /** `call('POST /sync', { token, body })`. The reply has `statusCode`, `headers` and `json()`. */
  function call(route: string, { token, headers, ...options }: InjectOptions & { token?: string } = {}) {
    const [method, url] = route.split(' ') as ['GET', string];
    return app.inject({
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
    const subscribe = (active = true) => setSubscription(services, user.id, { active, source: 'local' });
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
          await sync(services, user.id, JSON.parse(JSON.stringify({ cursor: null, changes: [], ...request }))),
        ),
    };
  }

  return {
    app,
    services,
    logLines,
    call,
    signUp,
    /** The rows, but not the files' bytes. */
    snapshot: () => takeSnapshot(db),
    restore: (snapshot: Snapshot) => restoreSnapshot(db, snapshot),
    reset: () => restoreSnapshot(db, empty),
    async close() {
      await app.close();
      await services.background.idle();
      if (!given.db) await db.close();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
