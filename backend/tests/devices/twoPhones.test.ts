import { OfflineError } from '@care-binder/core/api';
import { inventFamily } from '@care-binder/core/demo';
import { create, remove, replace, update } from '@care-binder/core/records';
import { beforeEach, expect, test, vi } from 'vitest';

import { ADA, entry, KEPPRA, newDevice, newFamily, signUp, syncInTurn } from './family';
import { sharedServer } from './server';

const server = sharedServer();
const MINUTE = 60_000;

// The server runs in this process, so it and the phones share one clock, which moves only when a story says so.
beforeEach(() => {
  vi.setSystemTime(vi.getRealSystemTime());
  return () => vi.useRealTimers();
});
const minutesPass = (minutes = 1) => vi.setSystemTime(Date.now() + minutes * MINUTE);

test('edits made in turn reach the other phone with no conflict, and so do a delete and its undo', async () => {
  const { mum, dad, keppra } = await newFamily(server.url);
  await dad.edit(keppra, { dose: '3 mL' });
  await syncInTurn(dad, mum);
  await mum.edit(keppra, { notes: 'With food' });
  await syncInTurn(mum, dad);
  expect(await dad.read(keppra)).toEqual({ ...KEPPRA, dose: '3 mL', notes: 'With food' });

  await mum.remove(keppra);
  await syncInTurn(mum, dad);
  expect(await dad.read(keppra)).toBeUndefined();
  await mum.binder.write([replace(keppra)]);
  await syncInTurn(mum, dad);
  expect([await dad.read(keppra), await dad.conflicts()]).toEqual([KEPPRA, []]);
});

test('of two offline edits the later wins, whoever syncs first, and the other can be restored', async () => {
  const { mum, dad, keppra } = await newFamily(server.url);
  minutesPass();
  await mum.edit(keppra, { dose: '3 mL' });
  minutesPass();
  await dad.edit(keppra, { dose: '4 mL' });
  await syncInTurn(dad, mum, dad);
  for (const phone of [mum, dad]) {
    expect((await phone.read(keppra)).dose).toBe('4 mL');
    expect(await phone.conflicts()).toMatchObject([{ recordId: keppra.id, lostData: { dose: '3 mL' } }]);
  }

  const [conflict] = await dad.all('conflict');
  await dad.binder.write([replace({ ...keppra, data: conflict.data.lostData }), remove(conflict)]);
  await syncInTurn(dad, mum);
  expect([(await mum.read(keppra)).dose, await mum.conflicts()]).toEqual(['3 mL', []]);
});

test('an edit that lost to a delete is kept, and restoring it brings the record back on both phones', async () => {
  const { mum, dad, keppra } = await newFamily(server.url);
  await mum.edit(keppra, { dose: '3 mL' });
  minutesPass();
  await dad.remove(keppra);
  await syncInTurn(mum, dad, mum);
  expect(await mum.read(keppra)).toBeUndefined();

  const [conflict] = await mum.all('conflict');
  await mum.binder.write([replace({ ...keppra, data: conflict.data.lostData }), remove(conflict)]);
  await syncInTurn(mum, dad);
  expect([(await dad.read(keppra)).dose, await dad.conflicts()]).toEqual(['3 mL', []]);
});

test('a change that arrives under an open form is kept as a conflict on both phones', async () => {
  const { mum, dad, keppra } = await newFamily(server.url);
  await dad.edit(keppra, { dose: '4 mL' });
  await syncInTurn(dad, mum);
  await mum.binder.write([update(keppra, { dose: '3 mL' })]);
  await syncInTurn(mum, dad);
  expect((await dad.read(keppra)).dose).toBe('3 mL');
  expect(await dad.conflicts()).toMatchObject([{ lostData: { dose: '4 mL' } }]);
});

test('a phone whose clock is a year fast does not win for that reason', async () => {
  const { account, mum, keppra } = await newFamily(server.url);
  const fast = await newDevice(account, { now: () => Date.now() + 365 * 24 * 60 * MINUTE });
  await syncInTurn(fast);
  await fast.edit(keppra, { dose: '4 mL' });
  minutesPass();
  await mum.edit(keppra, { dose: '3 mL' });
  minutesPass();
  await syncInTurn(mum, fast);
  expect((await fast.read(keppra)).dose).toBe('3 mL');
});

test('a reply that was lost, and an edit after it, make no conflict', async () => {
  const { mum, dad, keppra } = await newFamily(server.url);
  await mum.edit(keppra, { dose: '3 mL' });
  mum.beforeReply = vi.fn().mockRejectedValueOnce(new OfflineError());
  expect(await mum.sync()).toBe('offline');
  await mum.edit(keppra, { dose: '4 mL' });
  await syncInTurn(mum, dad);
  expect([(await dad.read(keppra)).dose, await dad.conflicts()]).toEqual(['4 mL', []]);
});

test('a phone restored from its own backup cannot overwrite what it wrote since', async () => {
  const { account, mum, keppra } = await newFamily(server.url);
  const backup = mum.sql.export();
  await mum.edit(keppra, { dose: '3 mL' });
  await syncInTurn(mum);

  minutesPass();
  const restored = await newDevice(account, { file: backup });
  await restored.edit(keppra, { dose: '4 mL' });
  await syncInTurn(restored);
  expect(await restored.conflicts()).toMatchObject([{ lostData: { dose: '3 mL' } }]);
});

test('a deleted profile stays gone, and takes the other phone’s unsent edits with it', async () => {
  const { mum, dad, sam, keppra } = await newFamily(server.url);
  await mum.remove(sam);
  minutesPass();
  await dad.edit(sam, { weightKg: 20 });
  await dad.edit(keppra, { dose: '4 mL' });
  await syncInTurn(mum, dad, mum);
  for (const { replica } of [mum, dad])
    expect([await replica.recordCount(), await replica.pendingCount()]).toEqual([0, 0]);
});

test('a second child waits on the phone for a subscription, and holds up nothing else', async () => {
  const { account, mum, dad, keppra } = await newFamily(server.url);
  const ada = await mum.add('profile', ADA);
  const hers = await mum.add('medication', KEPPRA, ada);
  await mum.edit(keppra, { dose: '3 mL' });
  await syncInTurn(mum, dad);
  expect((await dad.read(keppra)).dose).toBe('3 mL');
  expect((await mum.replica.refused(9)).map(({ refusal }) => refusal)).toEqual([
    'subscription_required',
    'profile_missing',
  ]);

  const sent = [];
  mum.beforeReply = async ({ changes }) => sent.push(changes.map(({ kind }) => kind));
  await syncInTurn(mum);
  await account.api.setEntitlement({ active: true });
  await syncInTurn(mum, dad);
  expect(sent).toEqual([['profile'], ['profile'], ['medication']]);
  expect([await dad.read(hers), await mum.replica.pendingCount()]).toEqual([KEPPRA, 0]);
});

test('a kind and a field from a newer release pass through this one unharmed', async () => {
  const { account, mum, dad, sam, keppra } = await newFamily(server.url);
  const { changes } = await account.api.sync({ cursor: null, changes: [] });
  const stored = changes.find(({ id }) => id === keppra.id);
  const newer = { ...stored, clock: { ...stored.clock, newer: 1 }, edit: ['newer', 1] };
  const chart = { ...newer, id: sam.id.replace(/^.{8}/, '00000000'), kind: 'growthChart', data: { cm: 110 } };
  await account.api.sync({ cursor: null, changes: [{ ...newer, data: { ...KEPPRA, colour: 'pink' } }, chart] });

  await syncInTurn(mum);
  await mum.edit(keppra, { dose: '3 mL' });
  await syncInTurn(mum, dad);
  expect([await dad.read(keppra), await dad.replica.recordCount()]).toEqual([
    { ...KEPPRA, dose: '3 mL', colour: 'pink' },
    3,
  ]);
});

test('a new phone has all of Emergency after one call, counts its progress, and can be used meanwhile', async () => {
  const account = await signUp(server.url);
  const [mum, tablet] = [await newDevice(account), await newDevice(account)];
  const { records } = inventFamily({ seed: 1 });
  await mum.binder.write(records.map(({ kind, id, profileId, data }) => create(kind, id, profileId, data)));
  const [child] = await mum.all('profile');
  await mum.addMany('journalEntry', Array(2000).fill(entry('Calm')), child);
  await syncInTurn(mum);
  await mum.add('allergy', { substance: 'Added last', severity: 'severe' }, child);
  await syncInTurn(mum);

  const midway = [];
  tablet.beforeReply = async ({ cursor }) => {
    if (cursor) midway.push({ allergies: await tablet.all('allergy'), ...tablet.status() });
  };
  await syncInTurn(tablet);
  expect(midway[0]).toMatchObject({
    syncing: true,
    lastSyncedAt: null,
    firstSync: { emergencyReady: true, done: false },
  });
  expect(midway[0].allergies).toEqual(await mum.all('allergy'));
  expect(tablet.status().firstSync.done).toBe(true);
  expect(tablet.status().firstSync.received).toBeGreaterThan(midway[0].firstSync.received);
  expect(await tablet.replica.recordCount()).toBe(await mum.replica.recordCount());
});

test('an ended session keeps the binder and its unsent edits', async () => {
  const { account, mum, keppra } = await newFamily(server.url);
  await mum.edit(keppra, { dose: '3 mL' });
  await account.api.signOut();
  expect([await mum.sync(), mum.status().sessionEnded]).toEqual(['sessionEnded', 'session_expired']);
  expect([(await mum.read(keppra)).dose, await mum.replica.pendingCount()]).toEqual(['3 mL', 1]);
});
