import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { Account } from '../../e2e/support/account';
import { POSTGRES_URL } from './support/databases';
import { newDatabase, newServer } from './support/process';

// The fixtures hold invented data and no secret. Never remake one: add another.
const fixture = (name: string) => fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));

async function expectTheFamilyOn(server) {
  const account = new Account(await server.start(), 'invented@example.com');
  account.token = (await account.api.signIn({ email: account.email, password: account.password })).token;
  const [sam, allergy, scan] = await account.records();
  expect([sam!.data.name, allergy!.data.substance]).toEqual(['Sam', 'Penicillin']);
  const bytes = await (await account.fetch(`/documents/${scan!.id}/file`)).arrayBuffer();
  expect(createHash('sha256').update(Buffer.from(bytes)).digest('hex')).toBe(scan!.file!.sha256);
  await account.edit(allergy!.id, { reaction: 'Hives' });
  expect((await account.record(allergy!.id)).data.reaction).toBe('Hives');
}

test.skipIf(POSTGRES_URL)('a data folder written by 0.1.0 opens with its account, records and file', async () => {
  const server = newServer();
  const archive = brotliDecompressSync(readFileSync(fixture('data-0.1.0.tar.br')));
  mkdirSync(server.dataDir);
  execFileSync('tar', ['-xf', '-', '-C', server.dataDir], { input: archive });
  await expectTheFamilyOn(server);
});

test.runIf(POSTGRES_URL)('a backup made by 0.1.0 restores with its account, records and file', async () => {
  const server = newServer(await newDatabase());
  await server.command('restore', fixture('backup-0.1.0.zip'));
  await expectTheFamilyOn(server);
});
