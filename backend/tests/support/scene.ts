import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { afterAll, beforeEach } from 'vitest';

import { runJobs } from '../../src/jobs';
import { keysAt } from './buckets';
import type { InstanceOptions } from './instances';
import { document, pdf, profile, uploadForm } from './records';
import { openTestServer, type TestAccount } from './server';

/** One server for a test file, emptied before each test, with a clock that tests can move. */
export async function openScene(options?: InstanceOptions) {
  let ahead = 0;
  const server = await openTestServer({ now: () => new Date(Date.now() + ahead), ...options });
  const everyInstance = server.instances.map(({ services }) => services);
  const { S3_URL } = server.services.config;
  const storedKeys = async () => (S3_URL ? keysAt(S3_URL) : readdirSync(server.filesFolder));
  const pathsIn = (name: 'outbox' | 'incoming') =>
    everyInstance
      .map(({ config }) => join(config.DATA_DIR, name))
      .filter(existsSync)
      .flatMap((folder) => readdirSync(folder).map((file) => join(folder, file)));
  const upload = ({ token }: TestAccount, id: string, bytes: Buffer) =>
    server.call('POST /documents', { token, ...uploadForm(id, bytes) });

  beforeEach(async () => {
    ahead = 0;
    await server.reset();
  });
  afterAll(server.close);

  return {
    ...server,
    pathsIn,
    storedKeys,
    upload,
    pass: (milliseconds: number) => (ahead += milliseconds),
    /** Twice at once: on both instances, if there are two. */
    runJobs: () => Promise.all([runJobs(server.next().services), runJobs(server.next().services)]),
    /** An account with a profile and one uploaded document. */
    async family() {
      const [account, sam, bytes] = [await server.signUp(), profile(), pdf()];
      const labs = document(sam, bytes);
      await account.sync({ changes: [sam, labs] });
      await upload(account, labs.id, bytes);
      const { storageKey } = await server.services.db.prisma.file.findFirstOrThrow({ where: { userId: account.id } });
      return { account, sam, labs, bytes, hasBytes: async () => (await storedKeys()).includes(storageKey) };
    },
    /** Asks for a reset, and resolves to every code mailed to the account so far. */
    async resetCodes({ id, email }: TestAccount, remoteAddress?: string) {
      await server.call('POST /auth/reset', { body: { email }, remoteAddress });
      await Promise.all(everyInstance.map(({ background }) => background.idle()));
      const mails = pathsIn('outbox').filter((path) => basename(path).includes(id));
      return mails.map((path) => /code is (\d+)/.exec(readFileSync(path, 'utf8'))![1]!);
    },
  };
}

/** A reply as its status and any refusal code, such as `401 session_expired`. */
export async function outcome(replying: Promise<{ statusCode: number; json(): { code: string } }>) {
  const reply = await replying;
  return reply.statusCode < 300 ? `${reply.statusCode}` : `${reply.statusCode} ${reply.json().code}`;
}
