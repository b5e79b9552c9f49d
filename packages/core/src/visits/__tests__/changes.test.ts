import { beforeEach, expect, test } from 'vitest';

import { describePeriod, readChanges } from '..';
import { update } from '../../records';
import { BOSTON, deviceIn, deviceWithProfile, NOW, visitData } from './fixtures';

deviceIn(BOSTON);

let device, last, coming;

beforeEach(async () => {
  device = await deviceWithProfile({ now: () => Date.parse(NOW) });
  last = await device.add('visit', visitData('2026-11-10T10:00'));
  coming = await device.add('visit', visitData('2027-01-12T10:00'));
});

function medication(name, fields) {
  return device.add('medication', { name, dose: '5 mg', frequency: 'Daily', ...fields });
}

async function listed(visit = coming) {
  const { groups } = await readChanges(device.binder, visit, NOW);
  return groups.flatMap(({ entries }) => entries.map(({ date, title, details }) => [date, title, ...details]));
}

test('the last visit is the latest with this provider that took place', async () => {
  await device.add('visit', visitData('2026-12-01T10:00', { status: 'cancelled' }));
  await device.add('visit', visitData('2026-12-02T10:00', { provider: 'Dr. Lee' }));
  await device.add('visit', visitData('2027-01-08T10:00'));

  expect(await readChanges(device.binder, coming, NOW)).toMatchObject({
    previous: { id: last.id },
    from: '2026-11-10',
    through: '2027-01-06',
  });
});

test('a first visit looks back 90 days, and says so', async () => {
  const first = await device.add('visit', visitData('2027-01-12T10:00', { provider: 'Dr. New' }));
  const { title, detail } = describePeriod(await readChanges(device.binder, first, NOW));
  expect(title).toBe('The last 90 days');
  expect(detail).toContain('no earlier visit with this provider. Recorded from 8 Oct 2026 to 6 Jan 2027');
});

test('an empty time says that nothing is recorded, not that nothing changed', async () => {
  const { detail } = describePeriod(await readChanges(device.binder, coming, NOW));
  expect(detail).toContain('Nothing is recorded from 10 Nov 2026 to 6 Jan 2027.');
});

test('a dose change is one entry with both doses, also on the day of the last visit', async () => {
  const before = await medication('Clobazam', { startDate: '2026-01-01', stoppedAt: '2026-11-10T16:00:00Z' });
  await medication('Clobazam', { dose: '7.5 mg', startDate: '2026-11-10', replacesId: before.id });

  expect(await listed()).toEqual([['2026-11-10', 'Clobazam', 'Changed to: 7.5 mg · Daily', 'Was: 5 mg · Daily']]);
});

test('a course that came and went is both started and stopped', async () => {
  await medication('Amoxicillin', { startDate: '2026-12-01', endDate: '2026-12-10' });
  expect(await listed()).toEqual([
    ['2026-12-10', 'Amoxicillin', 'Stopped. Was: 5 mg · Daily'],
    ['2026-12-01', 'Amoxicillin', 'Started: 5 mg · Daily'],
  ]);
});

test('after a gap, a linked entry is a stop and a new start', async () => {
  const before = await medication('Iron', { startDate: '2026-01-01', endDate: '2026-11-20' });
  await medication('Iron', { startDate: '2026-12-20', replacesId: before.id });
  expect((await listed()).map(([date, , detail]) => `${date} ${detail.split(/\W/)[0]}`)).toEqual([
    '2026-12-20 Started',
    '2026-11-20 Stopped',
  ]);
});

test('what is older, planned, called off or on its last day is not a change', async () => {
  await medication('Older', { startDate: '2026-11-09' });
  await medication('Planned', { startDate: '2027-01-07' });
  await medication('Called off', { startDate: '2026-12-20', stoppedAt: '2026-12-15T16:00:00Z' });
  await medication('Last day', { startDate: '2026-01-01', endDate: '2027-01-06' });
  expect(await listed()).toEqual([]);
});

test('a record with no date is listed if it was saved in this time', async () => {
  await medication('Melatonin', {});
  await device.add('diagnosis', { name: 'Reflux' });
  expect(await listed()).toEqual([
    [undefined, 'Melatonin', expect.stringContaining('No start date')],
    [undefined, 'Reflux', expect.stringContaining('No date')],
  ]);
});

test('diagnoses, other visits, a stay that spanned the last visit, and documents are listed', async () => {
  const file = { category: 'lab', mimeType: 'application/pdf', sizeBytes: 9 };
  const stay = { provider: 'Hospital', type: 'admission', endsAt: '2026-11-12T16:00:00Z' };
  await device.add('diagnosis', { name: 'Scoliosis', diagnosedOn: '2026-12-03' });
  await device.add('diagnosis', { name: 'Anemia', diagnosedOn: '2025-01-01', resolvedOn: '2026-12-04' });
  await device.add('visit', visitData('2026-11-08T10:00', stay));
  await device.add('visit', visitData('2026-12-05T21:00', { provider: 'ED', type: 'emergency', reason: 'Fever' }));
  await device.add('visit', visitData('2026-12-06T10:00', { provider: 'Dr. Lee', status: 'cancelled' }));
  await device.add('document', { ...file, title: 'CBC', docDate: '2027-01-06' });
  await device.add('document', { ...file, title: 'Old CBC', docDate: '2026-11-09' });
  const photo = await device.add('document', { ...file, title: 'Photo', docDate: '2026-12-09' });
  await device.binder.write([update(device.profile, { photoKey: photo.id })]);

  expect(await listed()).toEqual([
    ['2026-12-04', 'Anemia', 'Resolved'],
    ['2026-12-03', 'Scoliosis', 'Diagnosed'],
    ['2026-12-05', 'ED', 'Emergency visit · Fever'],
    ['2026-11-08', 'Hospital', 'Admission', expect.stringContaining('Until 12 Nov 2026')],
    ['2027-01-06', 'CBC', 'Lab'],
  ]);
});

test('journal entries are counted by category, on the device’s days', async () => {
  const entries = [
    ['sleep', '2026-11-10T04:59:00Z'],
    ['sleep', '2026-11-10T05:00:00Z'],
    ['symptom', '2026-12-01T12:00:00Z'],
    ['symptom', '2027-01-06T13:00:00Z'],
  ];
  for (const [category, occurredAt] of entries) await device.add('journalEntry', { category, occurredAt });
  expect((await readChanges(device.binder, coming, NOW)).journal).toEqual(['Symptom: 2', 'Sleep: 1']);
});

test('a past visit’s changes end on its own day', async () => {
  const past = await device.add('visit', visitData('2026-12-15T10:00'));
  await medication('Before', { startDate: '2026-12-15' });
  await medication('After', { startDate: '2026-12-16' });
  expect((await listed(past)).map(([, title]) => title)).toEqual(['Before']);
});
