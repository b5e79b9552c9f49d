import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { EMERGENCY_KINDS, type Kind, type RecordData } from '../../records';
import {
  contactsByRole,
  emergencyGaps,
  emergencySummary,
  medicationsByUse,
  scheduleRemarks,
  type EmergencyRecords,
} from '..';

const TODAY = '2027-01-06';
const CONFLICT = 'Changed on two devices, not yet reviewed';

function record<K extends Kind>(kind: K, data: RecordData<K>) {
  return { id: randomUUID(), kind, profileId: 'sam', updatedAt: `${TODAY}T00:00:00Z`, data };
}

const sam = (fields = {}) => record('profile', { name: 'Sam', dateOfBirth: '2019-03-02', ...fields });
const medication = (name: string, fields = {}) =>
  record('medication', { name, dose: '5 mg', frequency: 'Daily', ...fields });
const contact = (name: string, fields = {}) =>
  record('contact', { name, role: 'family', phone: '+12065550142', emergency: true, ...fields });
const lost = ({ id, kind, data }: { id: string; kind: Kind; data: object }, lostDeleted = false) =>
  record('conflict', {
    recordId: id,
    recordKind: kind,
    lostData: lostDeleted ? {} : { ...data },
    lostDeleted,
    lostAt: `${TODAY}T00:00:00Z`,
  });

function summaryOf(all: { kind: Kind }[], unreadable: Partial<Record<Kind, number>> = {}) {
  const lists = EMERGENCY_KINDS.map((kind) => [
    kind,
    { records: all.filter((one) => one.kind === kind), unreadable: unreadable[kind] ?? 0 },
  ]);
  return emergencySummary(Object.fromEntries(lists) as EmergencyRecords, TODAY);
}

const names = (entries: { data: { name: string } }[]) => entries.map(({ data }) => data.name);

describe('an empty list', () => {
  const confirmed = sam({ noKnownAllergies: true, noMedications: true });

  it('is "not recorded" until the caregiver confirms that there are none', () => {
    expect(summaryOf([sam()])).toMatchObject({
      allergies: { whenEmpty: 'Allergies not recorded' },
      medications: { whenEmpty: 'Medications not recorded' },
    });
    expect(summaryOf([confirmed])).toMatchObject({
      allergies: { whenEmpty: 'No known allergies' },
      medications: { whenEmpty: 'No current medications' },
    });
  });

  const peanut = record('allergy', { substance: 'Peanut', severity: 'severe' });

  it.each([
    ['an allergy', [peanut], {}],
    ['an unreadable allergy', [], { allergy: 1 }],
    ['an allergy that lost to a delete', [lost(peanut)], {}],
  ])('never says "No known allergies" beside %s', (_, records, unreadable) => {
    const { allergies } = summaryOf([confirmed, ...records], unreadable);
    expect(allergies.whenEmpty).toBeUndefined();
    expect(allergies.entries.length + allergies.warnings.length).toBe(1);
  });
});

describe('medications', () => {
  it('are those given today, rescue first', () => {
    const { medications } = summaryOf([
      sam(),
      medication('As needed', { use: 'asNeeded' }),
      medication('Ended', { endDate: '2027-01-05' }),
      medication('Last day', { endDate: TODAY }),
      medication('Later', { startDate: '2027-01-07' }),
      medication('Rescue', { use: 'rescue' }),
      medication('Stopped', { stoppedAt: `${TODAY}T08:00:00Z` }),
    ]);
    expect(medicationsByUse(medications.entries).map(({ label, entries }) => [label, ...names(entries)])).toEqual([
      ['Rescue', 'Rescue'],
      ['Regular', 'Last day'],
      ['As needed', 'As needed'],
    ]);
  });

  it('name each planned dose, and only the end of the last as the last day', () => {
    const now = medication('Prednisolone', { endDate: TODAY });
    const next = medication('Prednisolone', {
      dose: '4 mg',
      startDate: '2027-01-07',
      endDate: '2027-01-09',
      replacesId: now.id,
    });
    const last = medication('Prednisolone', {
      dose: '2 mL',
      strength: '1 mg/mL',
      startDate: '2027-01-10',
      endDate: '2027-01-12',
      replacesId: next.id,
    });
    const { medications } = summaryOf([
      sam(),
      last,
      now,
      next,
      medication('Iron'),
      medication('Zinc', { endDate: TODAY }),
    ]);
    expect(medications.entries.map(scheduleRemarks)).toEqual([
      [
        'This dose through 6 Jan 2027',
        'From 7 Jan 2027: 4 mg · Daily · This dose through 9 Jan 2027',
        'From 10 Jan 2027: 2 mL · Daily · Strength: 1 mg/mL · Last day 12 Jan 2027',
      ],
      [],
      ['Last day 6 Jan 2027'],
    ]);
  });

  it('are named when they have no dose today, between an earlier and a later one', () => {
    const ended = medication('Baclofen', { endDate: '2027-01-05' });
    const next = medication('Baclofen', { startDate: '2027-01-09', replacesId: ended.id });
    expect(summaryOf([sam({ noMedications: true }), ended, next]).medications).toMatchObject({
      warnings: ['Baclofen has no dose listed for today. It is listed again from 9 Jan 2027.'],
    });
  });

  it('are flagged when two doses are planned for one day', () => {
    const now = medication('Melatonin', { endDate: TODAY });
    const plans = ['6 mg', '9 mg'].map((dose) =>
      medication('Melatonin', { dose, startDate: '2027-01-07', replacesId: now.id }),
    );
    expect(summaryOf([sam(), now, ...plans]).medications.entries).toMatchObject([
      { cautions: [expect.stringContaining('More than one dose is planned')] },
    ]);
  });

  it('are both flagged when one is current twice', () => {
    const { medications } = summaryOf([sam(), medication('Clobazam'), medication('clobazam '), medication('Iron')]);
    expect(medications.entries.map(({ cautions }) => cautions.length)).toEqual([1, 1, 0]);
  });
});

describe('an unreviewed conflict', () => {
  it('flags the record that it is about, and no other', () => {
    const [profile, dana] = [sam(), contact('Dana')];
    const summary = summaryOf([profile, dana, contact('Lee'), lost(profile), lost(dana, true)]);
    expect(summary.profile?.cautions).toEqual([CONFLICT]);
    expect(summary.contacts.entries.map(({ cautions }) => cautions)).toEqual([[CONFLICT], []]);
    expect(summary.contacts.warnings).toEqual([]);
  });

  it('names a medication that one device stopped while the other kept it', () => {
    const kept = medication('Clobazam');
    const stopped = { ...kept, data: { ...kept.data, stoppedAt: `${TODAY}T08:00:00Z` } };
    expect(summaryOf([sam(), stopped, lost(kept)]).medications.warnings).toEqual([expect.stringContaining('Clobazam')]);
  });

  it('flags a dose that one device planned while the other stopped the medication', () => {
    const planner = medication('Melatonin', { endDate: '2027-01-05' });
    const stopped = { ...planner, data: { ...medication('Melatonin').data, stoppedAt: '2027-01-05T12:00:00Z' } };
    const begun = medication('Melatonin', { dose: '9 mg', startDate: TODAY, replacesId: planner.id });
    expect(summaryOf([sam(), stopped, begun, lost(planner)]).medications.entries).toMatchObject([
      { id: begun.id, cautions: [CONFLICT] },
    ]);
  });

  it('flags the doses before and after an entry that one device deleted', () => {
    const before = medication('Melatonin');
    const deleted = medication('Melatonin', { replacesId: before.id, stoppedAt: `${TODAY}T08:00:00Z` });
    const after = medication('Circadin', { replacesId: deleted.id });
    const { entries } = summaryOf([sam(), before, after, lost(deleted)]).medications;
    expect(entries.map(({ cautions }) => cautions)).toEqual([[CONFLICT], [CONFLICT]]);
  });

  it('gives the severity and reaction of an allergy that lost to a delete', () => {
    const penicillin = record('allergy', { substance: 'Penicillin', severity: 'severe', reaction: 'Anaphylaxis' });
    expect(summaryOf([sam(), lost(penicillin)]).allergies.warnings).toEqual([
      expect.stringContaining('Penicillin · Severe · Anaphylaxis'),
    ]);
  });

  it('is passed over when neither side would be shown', () => {
    const plumber = contact('Plumber', { emergency: false });
    expect(summaryOf([sam(), plumber, lost(plumber)]).contacts).toMatchObject({ entries: [], warnings: [] });
  });
});

it('keeps a resolved diagnosis out of the critical ones, at the end of the others', () => {
  const { diagnoses } = summaryOf([
    sam(),
    record('diagnosis', { name: 'Epilepsy', critical: true }),
    record('diagnosis', { name: 'Sepsis', critical: true, resolvedOn: '2020-01-01' }),
    record('diagnosis', { name: 'Eczema' }),
  ]);
  expect([names(diagnoses.entries), names(diagnoses.others)]).toEqual([['Epilepsy'], ['Eczema', 'Sepsis']]);
});

it('lists every emergency contact, grouped by role', () => {
  const { contacts } = summaryOf([sam(), contact('Dr. Ahn', { role: 'doctor' }), contact('Dana'), contact('Lee')]);
  expect(contactsByRole(contacts.entries).map(({ label, entries }) => [label, ...names(entries)])).toEqual([
    ['Family', 'Dana', 'Lee'],
    ['Doctor', 'Dr. Ahn'],
  ]);
});

it('names only the insurance plans that cover today', () => {
  const plan = (carrier: string, dates = {}) => record('insurance', { carrier, memberId: '1', ...dates });
  const { insurance } = summaryOf([sam(), plan('Old', { endsOn: '2026-12-31' }), plan('New', { startsOn: TODAY })]);
  expect(insurance.entries.map(({ data }) => data.carrier)).toEqual(['New']);
});

it('shows the rest when the profile itself cannot be read', () => {
  const summary = summaryOf([medication('Clobazam')], { profile: 1 });
  expect(summary.warnings).toEqual([expect.stringContaining('Check whose summary this is')]);
  expect(names(summary.medications.entries)).toEqual(['Clobazam']);
});

it('lists as gaps only what is neither entered nor confirmed', () => {
  expect(emergencyGaps(summaryOf([sam()]))).toHaveLength(8);
  const profile = sam({ noKnownAllergies: true, weightKg: 20, baseline: 'Alert', preferredHospital: 'Harbor' });
  const summary = summaryOf([profile, medication('Iron'), contact('Dana'), record('diagnosis', { name: 'Eczema' })]);
  expect(emergencyGaps(summary)).toEqual(['weight', 'steps']);
});
