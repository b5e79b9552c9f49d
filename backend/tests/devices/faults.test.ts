import { randomBytes } from 'node:crypto';

import { ForeignBinderError, StorageFullError } from '@care-binder/core/store';
import { describe, expect, test } from 'vitest';

import { ADA, entry, KEPPRA, newDevice, newFamily, signUp, syncInTurn } from './family';
import { proxyWithBodyLimit, wifiPortal } from './middleboxes';
import { sharedServer } from './server';

const server = sharedServer();
const MEGABYTE = 1024 * 1024;

/** Text that no compression can shrink much. */
const noise = (characters) => randomBytes(characters).toString('base64').slice(0, characters);

test.each([
  ['its sign-in page', 200, 'text/html', '<h1>Welcome to the hospital Wi-Fi</h1>'],
  ['an empty reply', 200, 'application/json', ''],
  ['JSON of its own', 200, 'application/json', '{"results":[],"captive":true}'],
  ['a demand to log in', 401, 'text/html', '<h1>Log in</h1>'],
  ['the status meant for portals', 511, 'text/html', '<h1>Network Authentication Required</h1>'],
])('a Wi-Fi portal that answers with %s counts as being offline', async (_, status, type, page) => {
  const { mum, dad, keppra } = await newFamily(server.url);
  const { lastSyncedAt } = mum.status();
  await mum.edit(keppra, { dose: '3 mL' });
  mum.url = await wifiPortal(status, type, page);
  expect(await mum.sync()).toBe('offline');
  expect(mum.status()).toMatchObject({ offline: true, sessionEnded: null, lastSyncedAt });

  mum.url = server.url;
  await syncInTurn(mum, dad);
  expect([(await dad.read(keppra)).dose, mum.status().offline]).toEqual(['3 mL', false]);
});

describe('behind a proxy with a body limit', () => {
  test('three megabytes get through a limit of one, and the smaller batch is remembered', async () => {
    const { mum, dad, sam } = await newFamily(server.url);
    const proxy = await proxyWithBodyLimit(server.url, MEGABYTE);
    mum.url = proxy.url;
    const longNotes = () => Array.from({ length: 75 }, () => entry(noise(40_000)));

    await mum.addMany('journalEntry', longNotes(), sam);
    await syncInTurn(mum);
    expect(proxy.refusals).toBe(2);
    await mum.addMany('journalEntry', longNotes(), sam);
    await syncInTurn(mum, dad);
    expect([proxy.refusals, (await dad.all('journalEntry')).length]).toEqual([2, 150]);
  });

  test('a record that can never fit is named, the rest go, and it follows once the limit is lifted', async () => {
    const { mum, dad, sam } = await newFamily(server.url);
    mum.url = (await proxyWithBodyLimit(server.url, 20_000)).url;
    const plan = await mum.add('carePlan', { title: 'Seizure plan', body: noise(50_000) }, sam);
    const later = await mum.add('journalEntry', entry('Calm'), sam);
    await syncInTurn(mum, dad);
    expect(await mum.replica.refused(9)).toMatchObject([{ title: 'Seizure plan', refusal: 'too_large' }]);
    expect(await dad.read(later)).toEqual(later.data);

    mum.url = server.url;
    await syncInTurn(mum, dad);
    expect(await dad.read(plan)).toEqual(plan.data);
  });
});

describe('on a phone whose disk is full', () => {
  /** SQLite's own limit on the size of the file gives the error that a full disk gives. */
  async function fillDisk({ sql }) {
    await sql.exec('PRAGMA max_page_count = 1');
    return () => sql.exec('PRAGMA max_page_count = 1000000');
  }

  test('a save fails with the cause and changes nothing, and the binder can still be read', async () => {
    const { mum, dad, keppra } = await newFamily(server.url);
    const freeSpace = await fillDisk(mum);
    const fields = { dose: '3 mL', notes: noise(40_000) };
    await expect(mum.edit(keppra, fields)).rejects.toThrow(StorageFullError);
    expect([await mum.read(keppra), await mum.replica.pendingCount()]).toEqual([KEPPRA, 0]);

    await freeSpace();
    await mum.edit(keppra, fields);
    await syncInTurn(mum, dad);
    expect([await dad.read(keppra), await dad.conflicts()]).toEqual([{ ...KEPPRA, ...fields }, []]);
  });

  test('a page that cannot be saved is reported and fetched again, and edits still reach the server', async () => {
    const { mum, dad, sam, keppra } = await newFamily(server.url);
    await dad.addMany('journalEntry', Array(200).fill(entry('Calm')), sam);
    await syncInTurn(dad);
    await mum.edit(keppra, { dose: '3 mL' });
    const freeSpace = await fillDisk(mum);
    expect([await mum.sync(), mum.status().failure]).toEqual(['failed', 'device_full']);
    await syncInTurn(dad);
    expect([await mum.all('journalEntry'), (await dad.read(keppra)).dose]).toEqual([[], '3 mL']);

    await freeSpace();
    await syncInTurn(mum);
    expect([(await mum.all('journalEntry')).length, await mum.conflicts()]).toEqual([200, []]);
  });
});

describe('when the server is lost for good', () => {
  const newServer = sharedServer();

  test('the phones refill a new one, once asked to, with their deletes, conflicts and unsent edits', async () => {
    const { account, mum, dad, sam, keppra } = await newFamily(server.url);
    await account.api.setEntitlement({ active: true });
    const ada = await mum.add('profile', ADA);
    const mistake = await mum.add('allergy', { substance: 'Entered by mistake', severity: 'mild' }, sam);
    await mum.addMany('journalEntry', Array(1200).fill(entry('Calm')), sam);
    await syncInTurn(mum, dad);
    await mum.edit(keppra, { dose: '3 mL' });
    await dad.edit(keppra, { dose: '4 mL' });
    await syncInTurn(mum, dad, mum);
    await mum.remove(mistake);
    await syncInTurn(mum);
    const unsent = await dad.add('journalEntry', entry('Only on Dad’s phone'), sam);

    const reborn = await signUp(newServer.url, account.owner.email);
    for (const phone of [dad, mum]) {
      await expect(phone.replica.claim(reborn.owner)).rejects.toThrow(ForeignBinderError);
      await phone.replica.moveTo(reborn.owner);
      Object.assign(phone, { url: reborn.url, token: reborn.token });
      await syncInTurn(phone);
    }
    await reborn.api.setEntitlement({ active: true });
    const tablet = await newDevice(reborn);
    await syncInTurn(dad, mum, tablet);

    expect(await Promise.all([ada, unsent, mistake].map(tablet.read))).toEqual([ADA, unsent.data, undefined]);
    expect([await tablet.read(keppra), await tablet.conflicts()]).toEqual([
      await mum.read(keppra),
      await mum.conflicts(),
    ]);
    expect([(await tablet.all('journalEntry')).length, (await tablet.conflicts()).length]).toEqual([1201, 1]);
  });
});
