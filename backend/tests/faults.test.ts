import { statSync } from 'node:fs';
import { join } from 'node:path';

import pg from 'pg';
import { describe, expect, test } from 'vitest';

import { serverHas } from '../../e2e/support/documents';
import { POSTGRES_URL, queryOnce } from './support/databases';
import {
  accountOn,
  beginUpload,
  idsOf,
  namesIn,
  newDatabase,
  newPostgres,
  newServer,
  sam,
  until,
} from './support/process';
import { document, entry, pdf } from './support/records';

const KILLS = Number(process.env.KILLS ?? 3);

/** Four writers, each sending batches of three records and a file, who remember what was acknowledged. */
function writersFor(account) {
  const [records, files] = [[] as string[], [] as { id: string; bytes: Buffer }[]];
  async function keepWriting() {
    for (;;) {
      const bytes = pdf(200_000);
      const changes = [document(sam, bytes), entry(sam), entry(sam)];
      await account.push(changes);
      records.push(...idsOf(changes));
      await account.upload(changes[0]!.id, bytes);
      files.push({ id: changes[0]!.id, bytes });
    }
  }
  return {
    /** Resolves to the errors that stopped them. */
    async interruptWith(fault: () => Promise<void>) {
      const enough = files.length + 8;
      const writing = Promise.all([1, 2, 3, 4].map(() => keepWriting().catch((error) => error)));
      await until(() => files.length >= enough);
      await fault();
      return writing;
    },
    async expectNothingLost() {
      const held = await account.records();
      expect(idsOf(held)).toEqual(expect.arrayContaining(records));
      expect(held).toHaveLength(1 + 3 * held.filter(({ kind }) => kind === 'document').length);
      for (const file of files) expect(await serverHas(account, file)).toBe(true);
      return `${records.length} records and ${files.length} files were acknowledged, and all are there`;
    },
  };
}

test(
  'kill -9 under writes and uploads loses nothing that was acknowledged',
  { timeout: KILLS * 60_000 },
  async ({ annotate }) => {
    const server = newServer(await newDatabase());
    const account = await accountOn(server);
    const writers = writersFor(account);
    for (let kills = 0; kills < KILLS; kills++) {
      await writers.interruptWith(() => server.kill());
      await server.start();
    }
    await annotate(await writers.expectNothingLost());
    if (POSTGRES_URL) return;
    const uploaded = (await account.records()).filter(({ file }) => file);
    expect([namesIn(server, 'files').length, namesIn(server, 'incoming')]).toEqual([uploaded.length, []]);
  },
);

test('an abandoned upload leaves nothing, and a shutdown lets one under way finish', async () => {
  const server = newServer(await newDatabase());
  const account = await accountOn(server);
  (await beginUpload(server, account)).abandon();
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
});

describe.runIf(POSTGRES_URL)('on PostgreSQL', () => {
  test(
    'while the database is shut down or has crashed calls get a 503, and afterwards nothing is lost',
    { timeout: KILLS * 60_000 },
    async ({ annotate }) => {
      const postgres = await newPostgres();
      const account = await accountOn(newServer(postgres.settings));
      const writers = writersFor(account);
      for (let stops = 0; stops < KILLS; stops++) {
        const errors = await writers.interruptWith(() => postgres.halt(stops % 2 ? 'SIGINT' : 'SIGQUIT'));
        for (const { code, message } of errors) expect(code ?? message).toContain('unavailable');
        for (const call of [
          () => account.api.health(),
          () => account.api.signIn({ email: account.email, password: 'any' }),
        ])
          await expect(call()).rejects.toMatchObject({ status: 503, code: 'unavailable' });
        await postgres.resume();
      }
      await annotate(await writers.expectNothingLost());
    },
  );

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
