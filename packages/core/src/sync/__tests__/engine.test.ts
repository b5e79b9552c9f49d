import { expect, test, vi } from 'vitest';

import { createSyncEngine } from '..';
import { OfflineError, RefusedError } from '../../api';
import { update } from '../../records';
import { deviceWithProfile, KEPPRA, OWNER } from '../../store/__tests__/fixtures';

// What the engine does with a real server's answers is told in backend/tests/devices.

function storedAll({ changes }, more = false) {
  const results = changes.map(({ id }) => ({ id, status: 'stored' }));
  return { results, changes: [], cursor: 'c', more, serverTime: '2027-01-06T10:00:00.000Z' };
}

async function deviceSending(answer, batchRecords?) {
  const device = await deviceWithProfile();
  const send = vi.fn(async (request) => answer(request));
  return { ...device, send, engine: createSyncEngine({ replica: device.replica, send, batchRecords }) };
}

/** A server whose first answer waits for the test. */
async function deviceMidRequest() {
  let release;
  const held = new Promise((resolve, reject) => (release = { resolve, reject }));
  const device = await deviceSending(storedAll);
  device.send.mockImplementationOnce((request) => held.then(() => storedAll(request)));
  const first = device.engine.sync();
  await vi.waitUntil(() => device.send.mock.calls.length === 1, { interval: 1 });
  return { ...device, first, release };
}

test('calls made during a run share one more run, and never overlap it', async () => {
  const { engine, send, first, release } = await deviceMidRequest();
  const later = [engine.sync(), engine.sync(), engine.sync()];
  expect([engine.status().syncing, send.mock.calls.length]).toEqual([true, 1]);
  release.resolve();
  expect(await Promise.all([first, ...later])).toEqual(['synced', 'synced', 'synced', 'synced']);
  expect([engine.status().syncing, send.mock.calls.length]).toEqual([false, 2]);
});

test('an edit made during a run has been sent by the time that it ends', async () => {
  const { replica, add, first, release } = await deviceMidRequest();
  await add('medication', KEPPRA);
  release.resolve();
  await first;
  expect(await replica.pendingCount()).toBe(0);
});

test('an order to erase that was meant for the previous owner is not reported to the next', async () => {
  const { engine, replica, first, release } = await deviceMidRequest();
  await replica.wipe();
  await replica.claim({ ...OWNER, userId: 'next' });
  release.reject(new RefusedError(401, { code: 'device_erased', message: '' }));
  expect([await first, engine.status().sessionEnded]).toEqual(['synced', null]);
});

test.each([
  [new OfflineError(), 'offline', { offline: true }],
  [new RefusedError(401, { code: 'account_deleted' }), 'sessionEnded', { sessionEnded: 'account_deleted' }],
  [new RefusedError(401, { code: 'from_the_future' }), 'sessionEnded', { sessionEnded: 'session_expired' }],
  [new RefusedError(507, { code: 'storage_full' }), 'failed', { failure: 'storage_full' }],
  [new RefusedError(409, { code: 'cursor_unknown' }), 'failed', { failure: 'cursor_unknown' }],
])('trouble is reported, keeps every record, and clears at the next success (%#)', async (error, outcome, status) => {
  const { engine, replica, send } = await deviceSending(storedAll);
  send.mockRejectedValueOnce(error);
  expect(await engine.sync()).toBe(outcome);
  expect(engine.status()).toMatchObject({ ...status, syncing: false, lastSyncedAt: null });
  expect(await replica.pendingCount()).toBe(1);

  await engine.sync();
  expect(engine.status()).toMatchObject({ offline: false, sessionEnded: null, failure: null });
});

test('a binder with no owner sends nothing', async () => {
  const { engine, replica, send } = await deviceSending(storedAll);
  await replica.wipe();
  expect([await engine.sync(), send.mock.calls]).toEqual(['unowned', []]);
});

test('each page is asked for once, and an edit made between pages goes with the next request', async () => {
  const device = await deviceSending(storedAll);
  await device.engine.sync();
  device.send.mockReset().mockImplementation(async (request) => {
    const page = Number(request.cursor) || 0;
    if (page === 2 && request.changes.length === 0) void device.add('medication', KEPPRA);
    return { ...storedAll(request, page < 3), cursor: String(page + 1) };
  });
  await device.engine.sync();
  const asked = device.send.mock.calls.map(([{ cursor, changes }]) => `${cursor}:${changes.length}`);
  expect(asked).toEqual(['c:0', '1:0', '2:0', '2:1', '3:0']);
});

/** A profile and four medications, which go two to a call. `answer` also gets the number of the call. */
async function deviceWithThreeBatches(answer) {
  const device = await deviceSending(async (request) => {
    const call = device.send.mock.calls.length;
    await new Promise((travelled) => setTimeout(travelled));
    return { ...storedAll(request), cursor: `after ${call}`, ...(await answer(call, device)) };
  }, 2);
  for (const name of 'ABCD') await device.add('medication', { ...KEPPRA, name });
  const sent = () =>
    device.send.mock.calls.map(([{ cursor, changes }]) => [cursor, ...changes.map(({ data }) => data.name)]);
  return { ...device, sent };
}

test('a long push sends each record once, with the cursor of the reply before', async () => {
  const { engine, replica, profile, sent } = await deviceWithThreeBatches(() => undefined);
  expect(await engine.sync()).toBe('synced');
  expect(sent()).toEqual([
    [null, profile.data.name, 'A'],
    ['after 1', 'B', 'C'],
    ['after 2', 'D'],
  ]);
  expect(await replica.pendingCount()).toBe(0);
});

test('a value that is corrected while an earlier batch is out never leaves the device', async () => {
  const { engine, sent } = await deviceWithThreeBatches(async (call, { binder, profile }) => {
    const [typo] = (await binder.list(profile.id, 'medication', { where: { name: 'B' } })).records;
    if (call === 1) await binder.write([update(typo, { name: 'Corrected' })]);
  });
  await engine.sync();
  expect(sent().slice(1)).toEqual([
    ['after 1', 'C', 'D'],
    ['after 2', 'Corrected'],
  ]);
});

test('a batch that was read ahead is never sent for the next owner', async () => {
  const { engine, sent } = await deviceWithThreeBatches(async (call, { replica }) => {
    if (call === 1) await replica.wipe().then(() => replica.claim({ ...OWNER, userId: 'next' }));
  });
  await engine.sync();
  expect(sent().slice(1)).toEqual([[null]]);
});

test('when a reply cannot be saved, the reply to the call sent ahead does not move the cursor past it', async () => {
  const { engine, replica, nextExchange } = await deviceWithThreeBatches((call) => call === 1 && { changes: [null] });
  expect(await engine.sync()).toBe('failed');
  await new Promise((arrived) => setTimeout(arrived, 10));
  expect([(await nextExchange()).request.cursor, await replica.pendingCount()]).toEqual([null, 5]);
});
