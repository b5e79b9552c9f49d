import { expect, test } from 'vitest';

import { ForeignBinderError } from '..';
import { remove, update } from '../../records';
import { sqlJsConnection } from '../../testing';
import { deviceWithProfile, KEPPRA, OWNER } from './fixtures';

const REFUSE = { result: () => ({ status: 'refused', code: 'record_invalid' }) };
const SCAN = { title: 'Scan', category: 'lab', docDate: '2027-01-05', mimeType: 'image/png', sizeBytes: 9 };

function storedAll({ request }, changes = []) {
  const results = request.changes.map(({ id }) => ({ id, status: 'stored' }));
  return { results, changes, cursor: 'c', more: false, serverTime: new Date().toISOString() };
}

test('a binder belongs to a server and a user, whatever the email', async () => {
  const { replica } = await deviceWithProfile();
  await replica.claim({ ...OWNER, email: 'new@example.com' });
  await expect(replica.claim({ ...OWNER, userId: 'other' })).rejects.toThrow(ForeignBinderError);
  await expect(replica.claim({ ...OWNER, serverId: 'other' })).rejects.toThrow(ForeignBinderError);
  expect(await replica.owner()).toEqual({ ...OWNER, email: 'new@example.com' });
});

test('a record edited while its request is out stays pending, and no pulled version replaces it', async () => {
  const { binder, replica, add, nextExchange, fromElsewhere, all } = await deviceWithProfile();
  const medication = await add('medication', KEPPRA);
  const exchange = await nextExchange();
  await binder.write([update(medication, { dose: '3 mL' })]);
  await exchange.save(storedAll(exchange, [fromElsewhere({ ...medication, data: { ...KEPPRA, dose: '9 mL' } })]));
  expect((await all('medication'))[0].data.dose).toBe('3 mL');
  expect(await replica.pending(10)).toMatchObject([{ id: medication.id, title: 'Keppra', refusal: null }]);
});

test('a pending delete is listed under the title that it had', async () => {
  const { binder, replica, add, answer } = await deviceWithProfile();
  const medication = await add('medication', KEPPRA);
  await answer();
  await binder.write([remove(medication)]);
  expect(await replica.pending(10)).toMatchObject([{ deleted: true, title: 'Keppra' }]);
});

test('discarding a refused edit brings back the newest version heard from the server', async () => {
  const { binder, replica, add, answer, fromElsewhere, all } = await deviceWithProfile();
  const medication = await add('medication', KEPPRA);
  await answer();
  await binder.write([update(medication, { dose: '3 mL' })]);
  await answer({ ...REFUSE, changes: [fromElsewhere({ ...medication, data: { ...KEPPRA, dose: '9 mL' } })] });
  expect(await replica.refused(10)).toMatchObject([{ id: medication.id, refusal: 'record_invalid' }]);

  await replica.discard(medication.id);
  expect([(await all('medication'))[0].data.dose, await replica.pendingCount()]).toEqual(['9 mL', 0]);
});

test('only a refused record can be discarded, and a profile that was never stored takes its records', async () => {
  const { replica, profile, add, answer } = await deviceWithProfile();
  await add('medication', KEPPRA);
  await replica.discard(profile.id);
  expect(await replica.recordCount()).toBe(2);
  await answer(REFUSE);
  await replica.discard(profile.id);
  expect([await replica.recordCount(), await replica.pendingCount()]).toEqual([0, 0]);
});

test('a wipe leaves no trace in the file, and drops a reply that was on its way', async () => {
  const sql = await sqlJsConnection();
  const { replica, fileStates, profile, add, nextExchange, fromElsewhere } = await deviceWithProfile({
    connect: async () => sql,
  });
  await add('medication', KEPPRA);
  await fileStates().put('scan', { name: 'Keppra label' });
  const exchange = await nextExchange();
  await replica.wipe();

  expect(await exchange.save(storedAll(exchange, [fromElsewhere(profile)]))).toBe(false);
  expect([await replica.recordCount(), await replica.owner(), await fileStates().all()]).toEqual([0, null, []]);
  expect(Buffer.from(sql.export()).toString('latin1')).not.toMatch(/keppra|mum@example/i);
});

test('file states say whether each document is synced, deleted or gone', async () => {
  const { binder, fileStates, profile, add, answer } = await deviceWithProfile();
  const states = fileStates();
  const scan = await add('document', SCAN);
  await states.put(scan.id, { upload: 'pending', tries: 0 });
  await states.patch(scan.id, { tries: 1 });
  await states.patch('absent', { tries: 1 });
  expect(await states.all()).toEqual([
    {
      id: scan.id,
      state: { upload: 'pending', tries: 1 },
      document: scan,
      deletedAt: null,
      gone: false,
      synced: false,
    },
  ]);

  await answer();
  expect(await states.all()).toMatchObject([{ synced: true }]);
  await binder.write([remove(scan)]);
  expect(await states.all()).toMatchObject([{ document: null, deletedAt: expect.any(String), gone: false }]);
  await binder.write([remove(profile)]);
  expect(await states.all()).toMatchObject([{ document: null, gone: true }]);
  await states.remove(scan.id);
  expect(await states.get(scan.id)).toBeNull();
});

test('listeners hear each commit with its kinds and its source', async () => {
  const { replica, onChange, add, answer, pull } = await deviceWithProfile();
  await answer();
  const heard = [];
  onChange((kinds, source) => heard.push([kinds === 'all' ? kinds : [...kinds], source]));
  await pull({ kind: 'medication', data: KEPPRA });
  await answer();
  await add('document', SCAN);
  await replica.wipe();
  expect(heard).toEqual([
    [['medication'], 'sync'],
    [['document'], 'edit'],
    ['all', 'wipe'],
  ]);
});
