import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { contactOf, lastVisitWith, listVisits, providersOf, readHistory } from '..';
import { BOSTON, deviceIn, deviceWithProfile, record, visit, visitData } from './fixtures';

deviceIn(BOSTON);

const contactId = randomUUID();
const reasons = ({ records }) => records.map(({ data }) => data.reason);

test('a provider’s visits are those linked to the contact and those typed with the name, however spelt', async () => {
  const { binder, profile, add } = await deviceWithProfile();
  await add('visit', visitData('2026-01-05T09:00', { provider: 'dr jose patel', reason: 'typed' }));
  await add('visit', visitData('2026-02-05T09:00', { provider: 'Dr. Old Name', contactId, reason: 'linked' }));
  await add('visit', visitData('2026-03-05T09:00', { provider: 'Dr. José Patel', contactId, reason: 'both' }));
  await add('visit', visitData('2026-04-05T09:00', { provider: 'Dr. Lee', notes: 'Ask Dr. José Patel' }));
  await add('visit', visitData('2026-05-05T09:00', { provider: 'Dr. José Patelli' }));

  const provider = { provider: 'Dr. José Patel', contactId };
  expect(reasons(await listVisits(binder, profile.id, { provider }))).toEqual(['both', 'linked', 'typed']);
  expect(reasons(await listVisits(binder, profile.id, { provider, limit: 2 }))).toEqual(['both', 'linked']);
  expect(reasons(await listVisits(binder, profile.id, { provider, search: 'typed' }))).toEqual(['typed']);
});

test('the last visit is found behind many cancelled ones', async () => {
  const { binder, profile, add } = await deviceWithProfile();
  const held = await add('visit', visitData('2026-01-05T09:00'));
  for (let minute = 10; minute < 60; minute++)
    await add('visit', visitData(`2026-02-05T09:${minute}`, { status: 'cancelled' }));

  expect(await lastVisitWith(binder, profile.id, { provider: 'Dr. Patel' })).toEqual(held);
  expect(await lastVisitWith(binder, profile.id, { provider: 'Dr. Lee' })).toBeNull();
});

test('the history’s limit counts past visits only', async () => {
  const { binder, profile, add } = await deviceWithProfile();
  for (const day of ['02', '03', '04', '06', '07', '08'])
    await add('visit', visitData(`2027-01-${day}T09:00`, { reason: day }));

  const history = await readHistory(binder, profile.id, '2027-01-06', { limit: 2 });
  expect(reasons(history)).toEqual(['08', '07', '06', '04', '03']);
  expect(history.hasOlder).toBe(true);
  expect((await readHistory(binder, profile.id, '2027-01-06', { limit: 4 })).hasOlder).toBe(false);
});

test('each provider is listed once, most visited first', () => {
  const seeing = (fields) => visit('2026-01-05T09:00', fields);
  const visits = [{ provider: 'Dr. Lee' }, { provider: 'dr patel' }, { contactId }, { provider: 'Renamed', contactId }];
  expect(providersOf(visits.map(seeing))).toEqual([
    { provider: 'dr patel', contactId, count: 3 },
    { provider: 'Dr. Lee', count: 1 },
  ]);
});

test('a visit calls its linked contact before a namesake', () => {
  const [namesake, linked] = [record('contact', { name: 'Dr. Patel' }), record('contact', { name: 'Dr. A. Patel' })];
  expect(contactOf({ provider: 'Dr. Patel', contactId: linked.id }, [namesake, linked])).toBe(linked);
  expect(contactOf({ provider: 'dr patel' }, [linked, namesake])).toBe(namesake);
});
