import { once } from 'node:events';
import { existsSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import type { SyncRecord } from '@care-binder/core/api';
import pg from 'pg';
import { beforeAll, describe, expect, test, vi } from 'vitest';

import { Account } from '../../e2e/support/account';
import type { Server } from '../../e2e/support/server';
import { POSTGRES_URL, queryOnce } from './support/databases';
import { buildIfStale, newDatabase, newServer, openLine } from './support/process';
import { document, entry, pdf, profile, uploadForm } from './support/records';

beforeAll(buildIfStale);

const sam = profile();
const until = (isSo: () => unknown) => vi.waitUntil(isSo, { timeout: 100_000, interval: 5 });
const namesIn = ({ dataDir }: Server, folder: string) =>
  existsSync(join(dataDir, folder)) ? readdirSync(join(dataDir, folder)) : [];
const idsOf = (records: SyncRecord[]) => records.map(({ id }) => id);

async function accountOn(server: Server) {
  const account = await new Account(await server.start()).signUp();
  await account.push([sam]);
  return account;
}

/** Sends half of a new document's bytes, and resolves once the server is writing them. */
async function beginUpload(server: Server, account: Account) {
  const bytes = pdf(2_000_000);
  const scan = document(sam, bytes);
  await account.push([scan]);
  const { headers, body } = uploadForm(scan.id, bytes);
  const call = request(`${server.url}/documents`, {
    method: 'POST',
    headers: { ...headers, authorization: `Bearer ${account.token}` },
  });
  call.on('error', () => {}).write(body.subarray(0, 1_000_000));
  await until(() => namesIn(server, 'incoming').length > 0);
  return {
    call,
    finish: async () => (await once(call.end(body.subarray(1_000_000)), 'response'))[0].resume().statusCode,
  };
}

test('kill -9 under writes and uploads loses nothing that was acknowledged', async () => {
  const server = newServer(await newDatabase());
  const account = await accountOn(server);
  const [records, files] = [[] as string[], new Map<string, Buffer>()];
  async function keepWriting() {
    for (;;) {
      const bytes = pdf(200_000);
      const changes = [document(sam, bytes), entry(sam), entry(sam)];
      await account.push(changes);
      records.push(...idsOf(changes));
      await account.upload(changes[0]!.id, bytes);
      files.set(changes[0]!.id, bytes);
    }
  }
  for (const count of [5, 20, 40]) {
    const writers = Promise.allSettled([keepWriting(), keepWriting(), keepWriting(), keepWriting()]);
    await until(() => files.size >= count);
    await server.kill();
    await writers;
    await server.start();
  }
  const held = await account.records();
  expect(idsOf(held)).toEqual(expect.arrayContaining(records));
  expect(held).toHaveLength(1 + 3 * held.filter(({ kind }) => kind === 'document').length);
  for (const [id, bytes] of files)
    expect(bytes.equals(Buffer.from(await (await account.fetch(`/documents/${id}/file`)).arrayBuffer()))).toBe(true);
  if (!POSTGRES_URL)
    expect([namesIn(server, 'files').length, namesIn(server, 'incoming')]).toEqual([
      held.filter(({ file }) => file).length,
      [],
    ]);
});

test('an abandoned upload leaves nothing, and a shutdown lets one under way finish', async () => {
  const server = newServer(await newDatabase());
  const account = await accountOn(server);
  (await beginUpload(server, account)).call.destroy();
  await until(() => namesIn(server, 'incoming').length === 0);

  const upload = await beginUpload(server, account);
  const stopped = server.stop();
  await until(() =>
    account.api.health().then(
      () => false,
      () => true,
    ),
  );
  expect(await upload.finish()).toBe(200);
  await stopped;
  expect([namesIn(server, 'files').length, namesIn(server, 'run')]).toEqual([1, []]);
});

describe.skipIf(POSTGRES_URL)('on PGlite', () => {
  test('after a kill during first start, exactly one of several processes takes the folder, and commands reach it', async () => {
    const first = newServer();
    const DATA_DIR = join(first.dataDir, 'a-folder-too-deep-for-the-path-of-a-socket'.repeat(3));
    const starting = first.start({ DATA_DIR }).catch(() => {});
    await until(() => namesIn(first, 'database.new').length > 3);
    await first.kill();
    await starting;

    const starts = await Promise.allSettled([1, 2, 3].map(() => newServer({ DATA_DIR }).start()));
    const winners = starts.flatMap((start) => (start.status === 'fulfilled' ? [start.value] : []));
    expect(
      starts.filter((start) => start.status === 'rejected' && /Another Care Binder/.test(start.reason.message)),
    ).toHaveLength(2);
    const account = await accountOn(winners[0]!);
    await first.command('entitlement', 'grant', account.email);
    expect(await account.api.getEntitlement()).toMatchObject({ active: true, source: 'operator' });
    await expect(first.command('entitlement', 'grant', 'nobody@example.com')).rejects.toThrow('No account has');
    expect(statSync(DATA_DIR).mode & 0o777).toBe(0o700);
  });

  test('a write is flushed before its reply, and a full disk acknowledges nothing and loses nothing', async () => {
    const server = newServer();
    const account = await accountOn(server);
    const marker = (name: string) => join(server.dataDir, '..', name);
    const [bytes, refused] = [pdf(), entry(sam)];
    const scan = document(sam, bytes);
    writeFileSync(marker('unflushed'), '');
    await account.push([scan]);
    expect(existsSync(marker('unflushed'))).toBe(false);

    writeFileSync(marker('nearly-full'), '');
    await expect(account.push([refused])).rejects.toMatchObject({ status: 507, code: 'storage_full' });
    await expect(account.upload(scan.id, bytes)).rejects.toThrow('storage_full');
    expect(await account.records()).toEqual([sam, scan]);
    rmSync(marker('nearly-full'));
    await account.upload(scan.id, bytes);

    writeFileSync(marker('full'), '');
    await expect(account.push([refused])).rejects.toThrow();
    await until(() => !server.pid);
    expect(server.log).toContain('could not write to its disk');
    rmSync(marker('full'));
    await server.start();
    await account.push([refused]);
    expect(idsOf(await account.records())).toEqual(idsOf([sam, scan, refused]));
  });
});

describe.runIf(POSTGRES_URL)('on PostgreSQL', () => {
  test('while the database is away calls get a 503, and afterwards they work again', async () => {
    const settings = await newDatabase();
    const line = await openLine(settings.DATABASE_URL!);
    const account = await accountOn(newServer({ ...settings, DATABASE_URL: line.url }));
    const note = entry(sam);
    line.cut();
    for (const call of [
      () => account.push([note]),
      () => account.api.health(),
      () => account.api.signIn({ email: account.email, password: 'any' }),
    ])
      await expect(call()).rejects.toMatchObject({ status: 503, code: 'unavailable' });
    await line.mend();
    await account.push([note]);
    expect(await account.records()).toEqual([sam, note]);
  });

  test('two instances migrate at once, and a slow commit on one is not skipped by a pull on the other', async () => {
    const settings = await newDatabase();
    const [one, other] = await Promise.all([newServer(settings).start(), newServer(settings).start()]);
    const account = await accountOn(one);
    const [slow, quick] = [entry(sam), entry(sam)];
    const gate = new pg.Client(settings.DATABASE_URL);
    await gate.connect();
    await gate.query(`
      CREATE FUNCTION wait() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
      CREATE CONSTRAINT TRIGGER wait AFTER INSERT ON records INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.id = '${slow.id}') EXECUTE FUNCTION wait();
      SELECT pg_advisory_lock(1)`);
    const waiting = (count: number) =>
      until(
        async () =>
          (
            await queryOnce(
              settings.DATABASE_URL!,
              "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
            )
          ).rowCount === count,
      );

    const writes = [account.push([slow])];
    await waiting(1);
    writes.push(account.at(other).push([quick]));
    await waiting(2);
    const during = await account.at(other).api.sync({ cursor: null, changes: [] });
    await Promise.all([gate.end(), ...writes]);
    const after = await account.api.sync({ cursor: during.cursor, changes: [] });
    expect([during.changes, after.changes]).toEqual([[sam], [slow, quick]]);
  });
});
