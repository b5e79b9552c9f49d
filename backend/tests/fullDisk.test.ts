import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, openSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { serverHas } from '../../e2e/support/documents';
import { builtCommand } from '../../e2e/support/server';
import { POSTGRES_URL } from './support/databases';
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
import { newSmallDisk } from './support/smallDisk';

const FULL = { status: 507, code: 'storage_full' };

describe('with failing writes in place of a full disk', () => {
  const markerOf = (server, name) => join(server.dataDir, '..', name);

  test('an upload that runs out of room half way is refused, leaves nothing, and works later', async () => {
    const server = newServer(await newDatabase());
    const account = await accountOn(server);
    const upload = await beginUpload(server, account);
    writeFileSync(markerOf(server, 'full'), '');
    expect([await upload.finish(), namesIn(server, 'incoming'), namesIn(server, 'files')]).toEqual([507, [], []]);
    rmSync(markerOf(server, 'full'));
    await account.upload(upload.id, upload.bytes);
    expect(await serverHas(account, upload)).toBe(true);
  });

  test.skipIf(POSTGRES_URL)('PGlite flushes a write before its reply, and acknowledges none that failed', async () => {
    const server = newServer();
    const account = await accountOn(server);
    const [bytes, refused] = [pdf(), entry(sam)];
    const scan = document(sam, bytes);
    writeFileSync(markerOf(server, 'unflushed'), '');
    await account.push([scan]);
    expect(existsSync(markerOf(server, 'unflushed'))).toBe(false);

    writeFileSync(markerOf(server, 'nearly-full'), '');
    await expect(account.push([refused])).rejects.toMatchObject(FULL);
    await expect(account.upload(scan.id, bytes)).rejects.toThrow('storage_full');
    expect(await account.records()).toEqual([sam, scan]);
    rmSync(markerOf(server, 'nearly-full'));
    await account.upload(scan.id, bytes);

    writeFileSync(markerOf(server, 'full'), '');
    await expect(account.push([refused])).rejects.toThrow();
    await until(() => !server.pid);
    expect(server.log).toContain('could not write to its disk');
    rmSync(markerOf(server, 'full'));
    await server.start();
    await account.push([refused]);
    expect(idsOf(await account.records())).toEqual(idsOf([sam, scan, refused]));
  });
});

test('on a disk that is really full, writes are refused with the cause, and nothing is lost', async ({ skip }) => {
  const disk = newSmallDisk() ?? skip('Only root can mount a disk');
  const database = POSTGRES_URL ? (await newPostgres(disk.folder)).settings : {};
  const server = newServer({ ...database, DATA_DIR: join(disk.folder, 'data') });
  if (!POSTGRES_URL) {
    disk.fill();
    await expect(server.start()).rejects.toThrow('The disk is full');
    disk.free();
  }
  const account = await accountOn(server);
  const upload = await beginUpload(server, account);
  const entries = Array.from({ length: 200 }, () => entry(sam, 'A calm day. '.repeat(50)));

  disk.fill();
  await expect(account.push(entries)).rejects.toMatchObject(FULL);
  expect([await upload.finish(), namesIn(server, 'incoming')]).toEqual([507, []]);
  disk.fill();
  await expect(server.command('backup', join(disk.folder, 'backup.zip'))).rejects.toThrow(/no space|disk is full/);
  disk.fill();
  await server.kill();

  disk.free();
  await server.start();
  expect(idsOf(await account.records())).toEqual([sam.id, upload.id]);
  await account.push(entries);
  await account.upload(upload.id, upload.bytes);
  expect([(await account.records()).length, await serverHas(account, upload)]).toEqual([202, true]);
});

test.runIf(POSTGRES_URL && existsSync('/dev/full'))('a server whose log cannot be written keeps serving', async () => {
  const settings = await newDatabase();
  const server = newServer(settings);
  const account = await accountOn(server);
  await server.stop();
  const env = { ...settings, DATA_DIR: server.dataDir, PORT: new URL(server.url).port, LOG_LEVEL: 'debug' };
  const stdio = ['ignore', openSync('/dev/full', 'w'), 'inherit'];
  const silenced = spawn(process.execPath, [builtCommand], { cwd: server.dataDir, env, stdio });
  onTestFinished(() => void silenced.kill('SIGKILL'));
  await until(() => account.api.health().catch(() => false));

  await account.push([entry(sam)]);
  expect(await account.records()).toHaveLength(2);
  silenced.kill();
  expect(await once(silenced, 'exit')).toEqual([0, null]);
});
