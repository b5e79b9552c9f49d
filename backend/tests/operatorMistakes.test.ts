import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { newDatabase, newServer } from './support/process';

test.each([
  ['grant mum@example.com', 'There is no data'],
  ['grant mum@example.com --until 2020-01-01', 'That day has begun'],
  ['revoke mum@example.com --until 2999-01-01', 'A revoke is immediate'],
])('"entitlement %s" on an empty folder is refused, and creates nothing', async (words, cause) => {
  const server = newServer();
  await expect(server.command('entitlement', ...words.split(' '))).rejects.toThrow(cause);
  expect(existsSync(server.dataDir)).toBe(false);
});

test('a backup of a database with no accounts is a failure', async () => {
  const server = await newServer(await newDatabase()).startQuickly();
  await expect(server.command('backup', join(server.dataDir, 'empty.zip'))).rejects.toThrow('The backup is empty');
});

test('a web site in the place of a bucket stops the start', async () => {
  const site = await newServer().startQuickly();
  const server = newServer({ S3_URL: `${site.url}/bucket`, S3_ACCESS_KEY: 'some key', S3_SECRET_KEY: 'some secret' });
  await expect(server.startQuickly()).rejects.toThrow('S3_URL cannot be used: status 200');
});
