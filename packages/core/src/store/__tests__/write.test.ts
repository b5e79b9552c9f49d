import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { InvalidRecordError, RecordGoneError, RecordTooLargeError } from '..';
import { create, questionIdOf, remove, replace, update } from '../../records';
import { deviceWithProfile, KEPPRA } from './fixtures';

test('a create is safe to repeat, even after a delete', async () => {
  const { binder, profile, all } = await deviceWithProfile();
  const change = create('medication', randomUUID(), profile.id, KEPPRA);
  await Promise.all([binder.write([change]), binder.write([change]), binder.write([change])]);
  expect(await all('medication')).toHaveLength(1);
  await binder.write([remove(change)]);
  await binder.write([change]);
  expect(await all('medication')).toEqual([]);
});

test('an update clears a field with undefined, and keeps fields that this release does not know', async () => {
  const { binder, pull, all } = await deviceWithProfile();
  await pull({ kind: 'medication', data: { ...KEPPRA, notes: 'With food', fromNewerRelease: [1] } });
  await binder.write([update((await all('medication'))[0], { notes: undefined, dose: '3 mL' })]);
  expect((await all('medication'))[0].data).toStrictEqual({ ...KEPPRA, dose: '3 mL', fromNewerRelease: [1] });
});

test('writing what is there makes nothing pending and announces nothing', async () => {
  const { binder, replica, onChange, add, answer } = await deviceWithProfile();
  const medication = await add('medication', KEPPRA);
  await answer();
  const heard = [];
  onChange((kinds) => heard.push(kinds));
  await binder.write([update(medication, { dose: KEPPRA.dose, notes: undefined }), replace(medication)]);
  expect([await replica.pendingCount(), heard]).toEqual([0, []]);
});

test('a list with one invalid change writes none of them', async () => {
  const { binder, add, all } = await deviceWithProfile();
  const medication = await add('medication', { ...KEPPRA, startDate: '2027-01-05' });
  const writing = binder.write([update(medication, { dose: '3 mL' }), update(medication, { endDate: '2027-01-01' })]);
  await expect(writing).rejects.toThrow(InvalidRecordError);
  expect(await all('medication')).toEqual([medication]);
});

test('a record over the size limit is refused by name', async () => {
  const { add } = await deviceWithProfile();
  const long = '左'.repeat(50_000);
  await expect(add('medication', { name: long, dose: long, frequency: long, notes: long })).rejects.toThrow(
    RecordTooLargeError,
  );
});

test('pasted control characters and half an emoji come back as they were typed', async () => {
  const { add, all } = await deviceWithProfile();
  const notes = 'a\u0000b \ud83d "quoted" \\u0041 END';
  await add('medication', { ...KEPPRA, notes });
  expect((await all('medication', { search: 'end' }))[0].data.notes).toBe(notes);
});

test('an allergy withdraws "no known allergies", and a journal question opens one question', async () => {
  const { binder, profile, add, all } = await deviceWithProfile();
  await binder.write([update(profile, { noKnownAllergies: true })]);
  await add('allergy', { substance: 'Latex', severity: 'severe' });
  expect((await binder.get('profile', profile.id)).data.noKnownAllergies).toBeUndefined();

  const entry = await add('journalEntry', { category: 'question', occurredAt: '2027-01-05T10:00:00Z', note: 'Why?' });
  await binder.write([update(entry, { note: 'Why now?' })]);
  expect((await all('question')).map(({ id }) => id)).toEqual([questionIdOf(entry.id)]);
});

test('each edit is stamped later than the last, even when the clock runs backwards', async () => {
  let now = Date.parse('2027-01-06T10:00:00Z');
  const { binder, add, answer } = await deviceWithProfile({ now: () => now, newDeviceId: () => 'here' });
  const medication = await add('medication', KEPPRA);
  now = 0;
  await binder.write([update(medication, { dose: '3 mL' })]);
  expect((await answer()).at(-1)).toMatchObject({
    updatedAt: '2027-01-06T10:00:00.001Z',
    clock: { here: 2 },
    edit: ['here', 2],
  });
});

test('deleting a profile removes its records, leaves its sibling alone and is final', async () => {
  const { binder, replica, profile, add, answer } = await deviceWithProfile();
  const sibling = await add('profile', { name: 'Ada', dateOfBirth: '2021-05-01' });
  const [mine, hers] = [await add('medication', KEPPRA), await add('medication', KEPPRA, sibling.id)];
  await binder.write([remove(profile)]);

  expect((await binder.list(null, 'medication')).records).toEqual([hers]);
  expect(await replica.recordCount()).toBe(2);
  expect((await answer()).map(({ id }) => id).sort()).toEqual([profile.id, sibling.id, hers.id].sort());
  for (const change of [replace(profile), replace(mine), update(mine, { dose: '3 mL' })])
    await expect(binder.write([change])).rejects.toThrow(RecordGoneError);
});

test('a form that saves after a wipe leaves nothing for the next account', async () => {
  const { binder, replica, add } = await deviceWithProfile();
  const medication = await add('medication', KEPPRA);
  await replica.wipe();
  await expect(binder.write([update(medication, { notes: 'Late' })])).rejects.toThrow(RecordGoneError);
  await expect(add('medication', KEPPRA)).rejects.toThrow(RecordGoneError);
  expect(await replica.recordCount()).toBe(0);
});

describe('while a form is open', () => {
  async function openForm() {
    const device = await deviceWithProfile();
    const seen = await device.add('medication', KEPPRA);
    await device.answer();
    const current = () => device.binder.get('medication', seen.id);
    return {
      ...device,
      seen,
      data: async () => (await current())?.data,
      save: (fields) => device.binder.write([update(seen, fields)]),
      elsewhere: async (fields) => device.pull({ ...seen, data: { ...(await current()).data, ...fields } }),
      kept: async () => (await device.all('conflict')).map(({ data }) => data),
    };
  }

  test('another device’s change to another field stays, with no conflict', async () => {
    const { save, elsewhere, data, kept } = await openForm();
    await elsewhere({ frequency: 'Daily' });
    await save({ dose: '3 mL' });
    expect([await data(), await kept()]).toEqual([{ ...KEPPRA, dose: '3 mL', frequency: 'Daily' }, []]);
  });

  test('another device’s change to the same field is kept, and is sent ahead of the edit', async () => {
    const { seen, save, elsewhere, data, kept, answer } = await openForm();
    await elsewhere({ dose: '5 mL' });
    await save({ dose: '3 mL' });
    expect((await data()).dose).toBe('3 mL');
    expect(await kept()).toMatchObject([{ recordId: seen.id, lostData: { dose: '5 mL' }, lostDeleted: false }]);
    expect((await answer()).map(({ kind }) => kind)).toEqual(['conflict', 'medication']);
  });

  test('the same value typed on both devices is no conflict', async () => {
    const { save, elsewhere, kept } = await openForm();
    await elsewhere({ dose: '3 mL' });
    await save({ dose: '3 mL' });
    expect(await kept()).toEqual([]);
  });

  test('its own autosaves are no conflict, even after another device edits a different field', async () => {
    const { save, elsewhere, data, kept } = await openForm();
    await save({ notes: 'With' });
    await save({ notes: 'With food' });
    await elsewhere({ frequency: 'Daily' });
    await save({ notes: 'With food, slowly' });
    expect([await data(), await kept()]).toEqual([{ ...KEPPRA, frequency: 'Daily', notes: 'With food, slowly' }, []]);
  });

  test('an autosave of one field does not hide another device’s change to a second', async () => {
    const { save, elsewhere, kept } = await openForm();
    await elsewhere({ dose: '5 mL' });
    await save({ notes: 'With food' });
    await save({ dose: '3 mL' });
    expect(await kept()).toMatchObject([{ lostData: { dose: '5 mL' } }]);
  });

  test('another device’s return to a value once typed here is still its change', async () => {
    const { save, elsewhere, kept } = await openForm();
    await save({ dose: '3 mL' });
    await elsewhere({ dose: '5 mL' });
    await elsewhere({ dose: '3 mL' });
    await save({ dose: '4 mL' });
    expect(await kept()).toMatchObject([{ lostData: { dose: '3 mL' } }]);
  });

  test('a record deleted elsewhere comes back with every autosave, and the delete is kept', async () => {
    const { seen, save, pull, data, kept } = await openForm();
    await save({ notes: 'With food' });
    await pull({ ...seen, deleted: true });
    await save({ dose: '3 mL' });
    expect(await data()).toEqual({ ...KEPPRA, notes: 'With food', dose: '3 mL' });
    expect(await kept()).toMatchObject([{ lostDeleted: true }]);
  });

  test('an update without `seen` leaves a deleted record deleted, and a replace brings it back', async () => {
    const { binder, seen, pull, data } = await openForm();
    await pull({ ...seen, deleted: true });
    await binder.write([{ action: 'update', kind: 'medication', id: seen.id, fields: { dose: '3 mL' } }]);
    expect(await data()).toBeUndefined();
    await binder.write([replace(seen)]);
    expect(await data()).toEqual(KEPPRA);
  });
});
