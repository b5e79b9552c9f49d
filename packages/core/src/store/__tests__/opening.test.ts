import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { NewerDatabaseError } from '..';
import { update } from '../../records';
import { openTestStore, sqlJsConnection } from '../../testing';
import { deviceWithProfile, KEPPRA } from './fixtures';

const reopen = (sql) => openTestStore({ connect: async () => sql });

// An invented binder as release 0.1.0 saved it. Never regenerate it: add another beside it.
test('a database saved by the first release opens with everything in it', async () => {
  const { binder, replica, fileStates } = reopen(
    await sqlJsConnection(readFileSync(new URL('release-0.1.0.sqlite', import.meta.url))),
  );
  const [, sam] = (await binder.list(null, 'profile')).records;
  const { medication, allergy, conflict } = await binder.snapshot(sam.id, ['medication', 'allergy', 'conflict']);

  expect(await replica.owner()).toMatchObject({ email: 'mum@example.com' });
  expect(await replica.progress()).toMatchObject({ firstSync: { done: true } });
  expect(sam.data).toEqual({ name: 'Sam (invented)', dateOfBirth: '2019-03-02' });
  expect(allergy).toMatchObject({ records: [{ data: { substance: 'Penicillin' } }], unreadable: 0 });
  expect(medication.records).toMatchObject([{ data: { name: 'Keppra', dose: '3 mL' } }]);
  expect(conflict.records).toMatchObject([{ data: { lostData: { dose: '5 mL' } } }]);
  expect(await binder.search(sam.id, 'jose 555-0142', 5)).toMatchObject([{ kind: 'contact' }]);
  expect(await binder.facetCounts(sam.id, 'document')).toEqual({ lab: 1 });
  expect(await fileStates().all()).toMatchObject([{ synced: true, document: { data: { title: 'Blood count' } } }]);
  expect(await replica.refused(5)).toMatchObject([{ title: 'Ada (invented)', refusal: 'subscription_required' }]);

  await binder.write([update(allergy.records[0], { reaction: 'Hives' })]);
  const { request } = await replica.nextExchange({ maxRecords: 9, maxBytes: 1e6, retriedUpTo: { rank: 0, turn: 0 } });
  expect(request.cursor).toBe('c');
  expect(request.changes.map(({ kind }) => kind)).toEqual(['conflict', 'medication', 'allergy', 'profile']);
});

test('opening a current database takes one script and one query', async () => {
  const sql = await sqlJsConnection();
  await deviceWithProfile({ connect: async () => sql });
  const calls = [];
  const { replica } = reopen({
    exec: (script) => (calls.push('exec'), sql.exec(script)),
    all: (...query) => (calls.push('all'), sql.all(...query)),
  });
  await Promise.all([replica.owner(), replica.progress()]);
  expect(calls).toEqual(['exec', 'all']);
});

test('records of a kind that an older release did not know are listed after the upgrade', async () => {
  const sql = await sqlJsConnection();
  const { add, profile } = await deviceWithProfile({ connect: async () => sql });
  const medication = await add('medication', KEPPRA);
  await sql.exec(`UPDATE records SET state = 2, sort_key = '', search_text = '' WHERE kind = 'medication';
    UPDATE meta SET value = json_remove(value, '$.shapes.medication')`);

  const found = await reopen(sql).binder.list(profile.id, 'medication', { search: 'keppra' });
  expect(found).toEqual({ records: [medication], unreadable: 0 });
});

test('a database from a newer release is refused and left as it is', async () => {
  const sql = await sqlJsConnection();
  await deviceWithProfile({ connect: async () => sql });
  await sql.exec("UPDATE meta SET value = json_set(value, '$.version', 99)");
  await expect(reopen(sql).replica.wipe()).rejects.toThrow(NewerDatabaseError);
  expect(await sql.all('SELECT count(*) AS total FROM records')).toEqual([{ total: 1 }]);
});

test('an open that failed is tried again by the next call', async () => {
  let isLocked = true;
  const { replica } = openTestStore({
    connect: async () => (isLocked ? Promise.reject(new Error('locked')) : sqlJsConnection()),
  });
  await expect(replica.owner()).rejects.toThrow('locked');
  isLocked = false;
  expect(await replica.owner()).toBeNull();
});
