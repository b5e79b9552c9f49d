import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, beforeEach } from 'vitest';

import { document, pdf, profile, uploadForm } from './records';
import { openTestServer, type TestAccount, type TestServerOptions } from './server';

/** One server for a test file, emptied before each test, with a clock that tests can move. */
export async function openScene(options?: TestServerOptions) {
  let ahead = 0;
  const server = await openTestServer({ now: () => new Date(Date.now() + ahead), ...options });
  const { config, background } = server.services;
  const namesIn = (folder: string) =>
    existsSync(join(config.DATA_DIR, folder)) ? readdirSync(join(config.DATA_DIR, folder)) : [];
  const upload = ({ token }: TestAccount, id: string, bytes: Buffer) =>
    server.call('POST /documents', { token, ...uploadForm(id, bytes) });

  beforeEach(async () => {
    ahead = 0;
    await server.reset();
  });
  afterAll(server.close);

  return {
    ...server,
    namesIn,
    upload,
    pass: (milliseconds: number) => (ahead += milliseconds),
    /** An account with a profile and one uploaded document. */
    async family() {
      const [account, sam, bytes, before] = [await server.signUp(), profile(), pdf(), namesIn('files')];
      const labs = document(sam, bytes);
      await account.sync({ changes: [sam, labs] });
      await upload(account, labs.id, bytes);
      const key = namesIn('files').find((name) => !before.includes(name))!;
      return { account, sam, labs, bytes, hasBytes: () => namesIn('files').includes(key) };
    },
    /** Asks for a reset, and resolves to every code mailed to the account so far. */
    async resetCodes({ id, email }: TestAccount, remoteAddress?: string) {
      await server.call('POST /auth/reset', { body: { email }, remoteAddress });
      await background.idle();
      const mails = namesIn('outbox').filter((name) => name.includes(id));
      return mails.map(
        (name) => /code is (\d+)/.exec(readFileSync(join(config.DATA_DIR, 'outbox', name), 'utf8'))![1]!,
      );
    },
  };
}

/** A reply as its status and any refusal code, such as `401 session_expired`. */
export async function outcome(replying: Promise<{ statusCode: number; json(): { code: string } }>) {
  const reply = await replying;
  return reply.statusCode < 300 ? `${reply.statusCode}` : `${reply.statusCode} ${reply.json().code}`;
}
