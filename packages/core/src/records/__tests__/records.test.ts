import { expect, test } from 'vitest';

import { fieldLabel } from '../../format';
import { definitionOf, isReadable, KINDS, problemsOf, type Field } from '..';

const sam = { name: 'Sam', dateOfBirth: '2019-03-02' };
const medication = { name: 'Baclofen', dose: '5 mg', frequency: 'Twice a day' };

test('every field that people see has a label', () => {
  const unlabelled = KINDS.flatMap((kind) =>
    Object.entries<Field>(definitionOf(kind).fields).filter(
      ([name, { type }]) => type !== 'internal' && !fieldLabel(kind, name),
    ),
  );
  expect(unlabelled).toEqual([]);
});

test('a missing or blank value is named as needed', () => {
  expect(problemsOf('profile', { name: ' ' })).toEqual({ name: 'This is needed.', dateOfBirth: 'This is needed.' });
});

test('a form refuses a birth tomorrow, and the server, which does not know the day there, does not', () => {
  const tomorrow = { ...sam, dateOfBirth: '2027-01-07' };
  expect(problemsOf('profile', tomorrow, '2027-01-06')).toEqual({ dateOfBirth: 'This date can’t be in the future.' });
  expect(problemsOf('profile', tomorrow, '2027-01-07')).toBeUndefined();
  expect(problemsOf('profile', tomorrow)).toBeUndefined();
});

test('a weight in grams is refused with a hint about units', () => {
  expect(problemsOf('profile', { ...sam, weightKg: 3500 })?.weightKg).toMatch(/Check the unit/);
});

test('an end before the start is refused, and the same day is not', () => {
  expect(problemsOf('medication', { ...medication, startDate: '2027-01-06', endDate: '2027-01-05' })).toEqual({
    endDate: 'The end can’t be before the start.',
  });
  expect(problemsOf('medication', { ...medication, startDate: '2027-01-06', endDate: '2027-01-06' })).toBeUndefined();
});

test('past a length limit the refusal names the limit', () => {
  expect(problemsOf('escalationStep', { order: 0, text: 'x'.repeat(300) })).toBeUndefined();
  expect(problemsOf('escalationStep', { order: 0, text: 'x'.repeat(301) })?.text).toMatch(/300 characters/);
  expect(problemsOf('carePlan', { title: 'Plan', body: 'x'.repeat(50_001) })?.body).toMatch(/50000 characters/);
});

test('a field from a newer release does not make a record unreadable, and an unknown choice does', () => {
  expect(isReadable('allergy', { substance: 'Latex', severity: 'mild', addedLater: 1 })).toBe(true);
  expect(isReadable('allergy', { substance: 'Latex', severity: 'extreme' })).toBe(false);
});
