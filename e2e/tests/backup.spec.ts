import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { inventFamily } from '@care-binder/core/demo';
import yauzl from 'yauzl';

import { Account, expect, test } from '../support';
import { addDocument, serverHas } from '../support/documents';

const peanut = { substance: 'Peanut', severity: 'severe' } as const;
const fileNamed = (name) => test.info().outputPath(name);

test.describe('a backup', () => {
  test.use({ serverSettings: {} });

  test('made under writes restores onto a new machine, with its sessions, and overwrites nothing unasked', async ({
    account,
    server,
    newServer,
  }) => {
    const { profileIds } = await account.addFamily({ files: 3 });
    await account.add(profileIds[0], 'carePlan', { title: 'Глюкоза "1" \\ \u2028 😀', body: 'if SpO2 <90%\nEND' });
    const scan = await addDocument(account, profileIds[0], { size: 3_000_000 });
    const before = await account.records();
    const backup = fileNamed('backup.zip');

    let printed;
    const made = server.command('backup', backup).then(
      (text) => (printed = text),
      (error) => (printed = error.message),
    );
    for (let writes = 0; !printed && writes < 100; writes++) await addDocument(account, profileIds[0]);
    await made;

    expect(printed).toContain('Wrote and verified');
    expect(statSync(backup).mode & 0o777).toBe(0o600);
    await expect(server.command('backup', backup)).rejects.toThrow('exists already');
    await expect(server.command('restore', backup, '--replace')).rejects.toThrow('Stop it, then restore');

    const fresh = newServer();
    await fresh.command('restore', backup);
    await expect(fresh.command('restore', backup)).rejects.toThrow('has accounts already');
    const there = account.at(await fresh.start());

    const restored = new Map((await there.records()).map((record) => [record.id, record]));
    expect(before.map(({ id }) => restored.get(id))).toEqual(before);
    expect(await serverHas(there, scan)).toBe(true);
    const withFiles = [...restored.values()].filter(({ file }) => file);
    expect(readdirSync(join(fresh.dataDir, 'files'))).toHaveLength(withFiles.length);
    expect((await there.api.health()).serverId).toBe((await account.api.health()).serverId);
  });

  test('that is cut short or altered is refused before anything is written', async ({ account, server, newServer }) => {
    const scan = await addDocument(account, await account.addProfile());
    await server.command('backup', fileNamed('whole.zip'));
    const bytes = readFileSync(fileNamed('whole.zip'));
    writeFileSync(fileNamed('cut.zip'), bytes.subarray(0, -100));
    bytes[bytes.indexOf(scan.bytes) + 50] ^= 1;
    writeFileSync(fileNamed('altered.zip'), bytes);
    const fresh = newServer();

    await expect(fresh.command('restore', fileNamed('cut.zip'))).rejects.toThrow('is not a whole Care Binder backup');
    await expect(fresh.command('restore', fileNamed('altered.zip'))).rejects.toThrow('has changed');
    await expect(fresh.command('backup', fileNamed('empty.zip'))).rejects.toThrow('There is no data');
    await expect(server.command('backup', fileNamed('no/folder.zip'))).rejects.toThrow('No backup was made');
    expect(existsSync(fresh.dataDir)).toBe(false);
  });

  test('is followed by the devices, which put back newer records and the files that it lacks', async ({
    account,
    device,
    page,
    server,
  }) => {
    const sam = await account.addProfile();
    const [pdf] = inventFamily().files.values();
    const lost = await addDocument(account, sam, { title: 'Lost from the disk', bytes: Buffer.from(pdf) });
    await device.signIn(account);
    await page.goto(`/profiles/${sam}/documents`);
    await page.getByText('Lost from the disk').click();
    await expect(page.getByRole('img', { name: /Page 1/ }).first()).toBeVisible();
    await page.goto('/');
    const files = join(server.dataDir, 'files');
    rmSync(join(files, readdirSync(files)[0]));
    const kept = await addDocument(account, sam);
    await expect(server.command('backup', fileNamed('old.zip'))).rejects.toThrow('missing or damaged in storage: 1');
    await account.add(sam, 'allergy', peanut);
    await device.sync();

    await server.stop();
    await server.command('restore', fileNamed('old.zip'), '--replace');
    await server.start();
    await device.sync();

    await expect.poll(() => account.records('allergy')).toMatchObject([{ data: peanut }]);
    await expect.poll(() => serverHas(account, lost)).toBe(true);
    expect(await serverHas(account, kept)).toBe(true);
  });
});

test('the export holds the account’s live records and files, and nobody else’s', async ({ account, server }) => {
  const stranger = await new Account(server).signUp();
  await addDocument(stranger, await stranger.addProfile({ name: 'Stranger' }));
  const { profileIds } = await account.addFamily();
  const scan = await addDocument(account, profileIds[0], { title: '../Lab: José' });
  await account.remove((await addDocument(account, profileIds[0])).id);

  const response = await account.fetch('/account/export');

  const zip = await yauzl.fromBufferPromise(Buffer.from(await response.arrayBuffer()));
  const entries = new Map();
  for await (const entry of zip.eachEntry())
    entries.set(entry.fileName, await buffer(await zip.openReadStreamPromise(entry)));
  const { email, records } = JSON.parse(entries.get('records.json'));
  const dataById = (list) => Object.fromEntries(list.map(({ id, data }) => [id, data]));
  const { file } = records.find(({ id }) => id === scan.id);
  expect(email).toBe(account.email);
  expect(dataById(records)).toEqual(dataById(await account.records()));
  expect([...entries.keys()]).toEqual(['records.json', file]);
  expect(file).toMatch(/^documents\/[\w-]+\/[^/]*José\.pdf$/);
  expect(entries.get(file).equals(scan.bytes)).toBe(true);
  expect(response.headers.get('cache-control')).toContain('no-store');
});
