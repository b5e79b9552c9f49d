import { expect, test } from 'vitest';

import { allergyStanding, withWeightDated } from '..';

const sam = { name: 'Sam', dateOfBirth: '2019-03-02' };
const today = '2027-01-06';

test('an empty list is "none" only once confirmed, and an allergy overrides the confirmation', () => {
  expect(allergyStanding(sam, 0)).toBe('notRecorded');
  expect(allergyStanding({ ...sam, noKnownAllergies: true }, 0)).toBe('none');
  expect(allergyStanding({ ...sam, noKnownAllergies: true }, 1)).toBe('listed');
});

test('a new weight is dated today unless a day is given', () => {
  const before = { weightKg: 20, weighedOn: '2026-06-01' };
  expect(withWeightDated({ weightKg: 21 }, before, today).weighedOn).toBe(today);
  expect(withWeightDated({ weightKg: 21, weighedOn: '2027-01-02' }, before, today).weighedOn).toBe('2027-01-02');
  expect(withWeightDated(before, before, today).weighedOn).toBe('2026-06-01');
  expect(withWeightDated({ weighedOn: '2026-06-01' }, before, today).weighedOn).toBeUndefined();
});
