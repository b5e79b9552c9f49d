// Needs TEST_DATABASE_URL and the TEST_S3_ settings, which scripts/ci.ts provides.
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AwsClient } from 'aws4fetch';
import pg from 'pg';

import { Account, test as base, expect } from '../support';
import { addDocument, serverHas } from '../support/documents';

const { TEST_DATABASE_URL, TEST_S3_URL, TEST_S3_ACCESS_KEY, TEST_S3_SECRET_KEY } = process.env;
if (!TEST_DATABASE_URL || !TEST_S3_URL) throw new Error('Set TEST_DATABASE_URL and TEST_S3_URL.');

const s3 = new AwsClient({ service: 's3', accessKeyId: TEST_S3_ACCESS_KEY, secretAccessKey: TEST_S3_SECRET_KEY });

async function countObjects({ S3_URL }) {
  const listing = await s3.fetch(`${TEST_S3_URL}?list-type=2&prefix=${S3_URL.split('/').at(-1)}/`);
  return (await listing.text()).split('<Key>').length - 1;
}

const test = base.extend({
  /** The settings for an empty database and an empty part of the bucket. */
  // eslint-disable-next-line no-empty-pattern
  shared: async ({}, use) => {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const admin = new pg.Client(TEST_DATABASE_URL);
    await admin.connect();
    await admin.query(`CREATE DATABASE ${name}`);
    await use({
      DATABASE_URL: new URL(name, TEST_DATABASE_URL).href,
      TOKEN_SECRET: randomUUID(),
      S3_URL: `${TEST_S3_URL}/${name}`,
      S3_ACCESS_KEY: TEST_S3_ACCESS_KEY,
      S3_SECRET_KEY: TEST_S3_SECRET_KEY,
    });
    await admin.query(`DROP DATABASE ${name} WITH (FORCE)`);
    await admin.end();
  },

  /** One account through each of two instances, which start at once and so race to migrate. */
  pair: async ({ shared, startServer }, use) => {
    const [first, second] = await Promise.all([startServer(shared), startServer(shared)]);
    const account = await new Account(first).signUp();
    await use([account, account.at(second)]);
  },
});

test('writes through both instances at once all arrive', async ({ pair }) => {
  const sam = await pair[0].addProfile();

  await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      pair[index % 2].add(sam, 'allergy', { substance: `Food ${index}`, severity: 'mild' }),
    ),
  );

  expect(await pair[0].records('allergy')).toHaveLength(30);
  expect(await pair[1].records()).toEqual(await pair[0].records());
});

test('a file sent to one instance is served by the other, and leaves the bucket with the account', async ({
  pair: [first, second],
  shared,
}) => {
  const scan = await addDocument(first, await first.addProfile(), { size: 24_000_000 });
  await second.upload(scan.id, scan.bytes);

  expect(await serverHas(second, scan)).toBe(true);
  expect(await countObjects(shared)).toBe(1);
  expect(existsSync(join(first.server.dataDir, 'files'))).toBe(false);
  expect((await (await second.fetch('/account/export')).arrayBuffer()).byteLength).toBeGreaterThan(scan.bytes.length);

  await second.api.deleteAccount({ password: second.password });

  await expect.poll(() => countObjects(shared)).toBe(0);
  await expect(first.records()).rejects.toMatchObject({ code: 'account_deleted' });
});

test('a sign-out, and a count of wrong passwords, hold on both instances', async ({ pair }) => {
  await pair[0].api.signOut();
  await expect(pair[1].records()).rejects.toMatchObject({ code: 'session_expired' });

  const codes = [];
  for (let guess = 0; guess < 12; guess++) {
    const { api, email } = pair[guess % 2];
    codes.push(await api.signIn({ email, password: 'not the password' }).catch(({ code }) => code));
  }
  expect(codes).toEqual([...Array(10).fill('wrong_credentials'), 'too_many_tries', 'too_many_tries']);
});

test('the assistant’s daily count is shared by both instances', async ({ pair }) => {
  await pair[0].subscribe();
  const summary = { ageYears: 7, diagnoses: [], medications: [], journalCategories: [] };

  const asked = await Promise.allSettled(
    Array.from({ length: 34 }, (_, index) =>
      pair[index % 2].api.askAssistant({ message: 'What should I track?', summary }),
    ),
  );

  expect(asked.flatMap(({ reason }) => reason?.status ?? [])).toEqual([429, 429, 429, 429]);
});

test('a wrong key stops the start, and names the cause', async ({ shared, startServer }) => {
  await expect(startServer({ ...shared, S3_SECRET_KEY: 'wrong' })).rejects.toThrow(/S3_URL cannot be used: Signature/);
});

test('a backup moves a family from the built-in database to PostgreSQL and S3, and back', async ({
  account,
  server,
  shared,
  newServer,
}) => {
  const { profileIds } = await account.addFamily();
  const scan = await addDocument(account, profileIds[0]);
  const TOKEN_SECRET = readFileSync(join(server.dataDir, 'secret'), 'utf8');

  let from = server;
  for (const to of [newServer({ ...shared, TOKEN_SECRET }), newServer({ TOKEN_SECRET })]) {
    const backup = test.info().outputPath(`${randomUUID()}.zip`);
    await from.command('backup', backup);
    await to.command('restore', backup);
    from = await to.start();

    expect(await account.at(to).records()).toEqual(await account.records());
    expect(await serverHas(account.at(to), scan)).toBe(true);
  }
});
