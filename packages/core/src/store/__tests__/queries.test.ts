import { expect, test } from 'vitest';

import { remove, typedBefore, update } from '../../records';
import { sqlJsConnection } from '../../testing';
import { deviceWithProfile, KEPPRA } from './fixtures';

const days = (records) => records.map(({ data }) => Number(data.occurredAt.slice(8, 10)));

async function journal() {
  const device = await deviceWithProfile();
  const categories = ['sleep', 'symptom', 'sleep', 'behavior', 'sleep'];
  for (const [index, category] of categories.entries())
    await device.add('journalEntry', {
      category,
      occurredAt: `2027-01-0${index + 1}T10:00:00Z`,
      note: `n${index % 2}`,
    });
  return device;
}

test('a list follows its kind’s order, and takes a facet, a range and a page', async () => {
  const { all } = await journal();
  expect(days(await all('journalEntry'))).toEqual([5, 4, 3, 2, 1]);
  expect(days(await all('journalEntry', { reversed: true, limit: 2, offset: 1 }))).toEqual([2, 3]);
  expect(days(await all('journalEntry', { facet: 'sleep', limit: 2 }))).toEqual([5, 3]);
  expect(days(await all('journalEntry', { from: '2027-01-02', before: '2027-01-04' }))).toEqual([3, 2]);
  expect(days(await all('journalEntry', { where: { note: 'n1', category: 'symptom' } }))).toEqual([2]);
});

test('an absent flag counts as unticked', async () => {
  const { add, all } = await deviceWithProfile();
  const [ticked, absent] = [
    await add('diagnosis', { name: 'A', critical: true }),
    await add('diagnosis', { name: 'B' }),
  ];
  expect(await all('diagnosis', { where: { critical: true } })).toEqual([ticked]);
  expect(await all('diagnosis', { where: { critical: false } })).toEqual([absent]);
});

test('records are found by what they link to', async () => {
  const { binder, add, all } = await deviceWithProfile();
  const visit = await add('visit', { provider: 'Dr Lee', startsAt: '2027-01-05T10:00:00Z' });
  const ask = (fields) => add('question', { text: 'Why?', status: 'open', source: 'manual', ...fields });
  const [linked] = [
    await ask({ visitId: visit.id }),
    await ask({ visitId: visit.id, status: 'answered' }),
    await ask(),
  ];
  expect(await all('question', { facet: 'open', where: { visitId: visit.id } })).toEqual([linked]);
  await binder.write([update(linked, { visitId: undefined })]);
  expect(await all('question', { where: { visitId: visit.id } })).toMatchObject([{ data: { status: 'answered' } }]);
});

test('counts follow edits and deletes', async () => {
  const { binder, profile, all } = await journal();
  const [newest, second] = await all('journalEntry');
  await binder.write([remove(newest), update(second, { category: 'trigger' })]);
  expect(await binder.counts(profile.id, ['journalEntry', 'visit'])).toEqual({ journalEntry: 4, visit: 0 });
  expect(await binder.facetCounts(profile.id, 'journalEntry')).toEqual({ sleep: 2, symptom: 1, trigger: 1 });
  expect(await binder.facetCounts(profile.id, 'journalEntry', { search: 'n1' })).toEqual({ symptom: 1, trigger: 1 });
});

test('search ignores case and accents, needs every word, and treats symbols as text', async () => {
  const { binder, profile, add } = await deviceWithProfile();
  await add('contact', { name: 'José Álvarez', role: 'doctor', phone: '+12065550142' });
  await add('medication', { ...KEPPRA, prescriber: 'Jose', notes: "100%_ if SpO2 <90 it's" });
  await add('medication', { ...KEPPRA, name: 'Baclofen', prescriber: 'JOSÉ' });
  const found = async (text) =>
    (await binder.search(profile.id, text, 1)).map(({ kind, records, more }) => [kind, records.length, more]);

  expect(await found('jose')).toEqual([
    ['medication', 1, true],
    ['contact', 1, false],
  ]);
  expect(await found('alvarez  JOS')).toEqual([['contact', 1, false]]);
  expect(await found("%_ <90 it's")).toEqual([['medication', 1, false]]);
  expect(await found('j%e')).toEqual([]);
  expect(await found('  ')).toEqual([]);
  expect(await found(Array.from({ length: 5000 }, (_, index) => `w${index}`).join(' '))).toEqual([]);
});

test.each([
  ['555-0142', 'contact'],
  ['(206) 555-0142', 'contact'],
  ['206-555-0142', 'contact'],
  ['206.555.0142', 'contact'],
  ['+1 206 555 0142', 'contact'],
  ['02079460018', 'insurance'],
  ['rescue', 'medication'],
  ['Severe', 'allergy'],
])('a search for "%s" finds the %s', async (text, kind) => {
  const { binder, profile, add } = await deviceWithProfile();
  await add('contact', { name: 'Dana', role: 'doctor', phone: '+12065550142' });
  await add('insurance', { carrier: 'Evergreen', memberId: 'A', phone: '+442079460018' });
  await add('medication', { ...KEPPRA, use: 'rescue' });
  await add('allergy', { substance: 'Peanut', severity: 'severe' });
  expect(await binder.search(profile.id, text, 1)).toMatchObject([{ kind }]);
});

test('suggestions come from every profile, most used first', async () => {
  const { binder, add } = await deviceWithProfile();
  const sibling = await add('profile', { name: 'Ada', dateOfBirth: '2021-05-01' });
  const entry = (tags) => ({ category: 'symptom', occurredAt: '2027-01-01T10:00:00Z', tags });
  await add('journalEntry', entry(['cough', 'fever']));
  await add('journalEntry', entry(['fever']), sibling.id);
  await add('journalEntry', entry(undefined));
  expect(typedBefore(await binder.recent('journalEntry'), 'tags')).toEqual(['fever', 'cough']);
});

test('unreadable and damaged records are counted beside the readable ones', async () => {
  const sql = await sqlJsConnection();
  const { binder, profile, add, pull } = await deviceWithProfile({ connect: async () => sql });
  const latex = await add('allergy', { substance: 'Latex', severity: 'severe' });
  const damaged = await add('allergy', { substance: 'Egg', severity: 'mild' });
  await pull({ kind: 'allergy', data: { substance: 'Nuts', severity: 'fatal' } }, { kind: 'growthChart', data: {} });
  await sql.all("UPDATE records SET body = '{\"id' WHERE id = ?", [damaged.id]);

  expect(await binder.snapshot(profile.id, ['allergy', 'medication'])).toEqual({
    allergy: { records: [latex], unreadable: 2 },
    medication: { records: [], unreadable: 0 },
  });
  expect((await binder.list(null, 'allergy', { where: { substance: 'Latex' } })).records).toEqual([latex]);
  expect(await binder.get('allergy', damaged.id)).toBeNull();
  expect(await binder.get('medication', latex.id)).toBeNull();
});
