import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { Account } from '../../e2e/support/account';
import { addDocument, serverHas } from '../../e2e/support/documents';
import { BUCKET_URL, keysAt, newBucket } from './support/buckets';
import { POSTGRES_URL } from './support/databases';
import { accountOn, newDatabase, newServer, sam } from './support/process';

describe.runIf(POSTGRES_URL && BUCKET_URL)('with the files in a bucket', () => {
  test('a file sent to one process outlives it, is served by another, and leaves with the account', async () => {
    const shared = { ...(await newDatabase()), ...newBucket() };
    const [one, other] = await Promise.all([newServer(shared).start(), newServer(shared).start()]);
    const first = await accountOn(one);
    const second = first.at(other);
    const scan = await addDocument(first, sam.id, { size: 24_000_000 });
    await one.kill();

    expect(await serverHas(second, scan)).toBe(true);
    expect([(await keysAt(shared.S3_URL)).length, existsSync(join(one.dataDir, 'files'))]).toEqual([1, false]);
    expect((await (await second.fetch('/account/export')).arrayBuffer()).byteLength).toBeGreaterThan(scan.bytes.length);
    await second.api.deleteAccount({ password: second.password });
    expect(await keysAt(shared.S3_URL)).toEqual([]);
  });

  test('a wrong key stops the start, and names the cause', async () => {
    const server = newServer({ ...(await newDatabase()), ...newBucket(), S3_SECRET_KEY: 'a wrong secret' });
    await expect(server.start()).rejects.toThrow(/S3_URL cannot be used: Signature/);
  });

  test('a backup moves a family from the built-in database to PostgreSQL and S3, and back', async () => {
    let from = await newServer().startQuickly();
    const account = await new Account(from).signUp();
    const { profileIds } = await account.addFamily();
    const scan = await addDocument(account, profileIds[0]);
    const TOKEN_SECRET = readFileSync(join(from.dataDir, 'secret'), 'utf8');

    for (const settings of [{ ...(await newDatabase()), ...newBucket() }, {}]) {
      const [to, backup] = [newServer({ ...settings, TOKEN_SECRET }), join(from.dataDir, 'move.zip')];
      await from.command('backup', backup);
      await to.command('restore', backup);
      from = await to.start();

      expect(await account.at(to).records()).toEqual(await account.records());
      expect(await serverHas(account.at(to), scan)).toBe(true);
    }
  });
});
