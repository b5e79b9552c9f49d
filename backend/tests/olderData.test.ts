import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import { beforeAll, expect, test } from 'vitest';

import { Account } from '../../e2e/support/account';
import { POSTGRES_URL } from './support/databases';
import { buildIfStale, newServer } from './support/process';

beforeAll(buildIfStale);

// The archive is a stopped server's DATA_DIR with invented data and no secret. Never remake it: add another.
test.skipIf(POSTGRES_URL)('a data folder written by 0.1.0 opens with its account, records and file', async () => {
  const server = newServer();
  const archive = readFileSync(new URL('fixtures/data-0.1.0.tar.br', import.meta.url));
  mkdirSync(server.dataDir);
  execFileSync('tar', ['-xf', '-', '-C', server.dataDir], { input: brotliDecompressSync(archive) });

  const account = new Account(await server.start(), 'invented@example.com');
  account.token = (await account.api.signIn({ email: account.email, password: account.password })).token;
  const [sam, allergy, scan] = await account.records();
  expect([sam!.data.name, allergy!.data.substance]).toEqual(['Sam', 'Penicillin']);
  const bytes = await (await account.fetch(`/documents/${scan!.id}/file`)).arrayBuffer();
  expect(createHash('sha256').update(Buffer.from(bytes)).digest('hex')).toBe(scan!.file!.sha256);
  await account.edit(allergy!.id, { reaction: 'Hives' });
  expect((await account.record(allergy!.id)).data.reaction).toBe('Hives');
});
