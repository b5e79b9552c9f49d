import { expect, test } from 'vitest';

import type { Clock, Edit, SyncRecord } from '../../api';
import { merge, sameJson } from '../merge';

const at = (minute: number) => `2027-01-06T09:0${minute}:00.000Z`;
const NOW = at(8);
const id = '00000000-0000-4000-8000-000000000001';

function version(clock: Clock, edit: Edit, minute: number, more: Partial<SyncRecord> = {}): SyncRecord {
  return {
    id,
    kind: 'allergy',
    profileId: id,
    updatedAt: at(minute),
    deleted: false,
    clock,
    edit,
    data: { by: edit.join() },
    ...more,
  };
}

const fromA = version({ a: 2 }, ['a', 2], 3);
const fromB = version({ a: 1, b: 1 }, ['b', 1], 5);

test('a later edit is stored even if its time is earlier, and an earlier one is superseded', () => {
  const next = version({ a: 3 }, ['a', 3], 1);
  expect(merge(fromA, next, NOW)).toEqual({ status: 'stored', record: next });
  expect(merge(next, fromA, NOW)).toEqual({ status: 'superseded', record: next });
});

test('a future time is capped, and a repeat of it changes nothing', () => {
  const sent = version({ a: 1 }, ['a', 1], 9);
  const { record } = merge(undefined, sent, NOW);
  expect(record.updatedAt).toBe(NOW);
  expect(merge(record, sent, at(9)).record).toBe(record);
});

test('the later time wins a conflict in either order, and the loser is kept under one id', () => {
  const [one, other] = [merge(fromA, fromB, NOW), merge(fromB, fromA, NOW)];
  expect(one).toMatchObject({ status: 'stored', record: { ...fromB, clock: { a: 2, b: 1 } } });
  expect(other).toEqual({ ...one, status: 'superseded' });
  expect(one.conflict?.clock).toEqual({});
  expect(one.conflict?.data).toEqual({
    recordId: id,
    recordKind: 'allergy',
    lostData: fromA.data,
    lostDeleted: false,
    lostAt: at(3),
  });
});

test('the stored version wins a tie', () => {
  expect(merge(fromA, { ...fromB, updatedAt: fromA.updatedAt }, NOW).status).toBe('superseded');
});

test('an edit made on top of the stored content wins without a conflict, though it missed a loser', () => {
  const merged = merge(fromA, fromB, NOW).record;
  const next = version({ a: 1, b: 2 }, ['b', 2], 0);
  expect(merge(merged, next, NOW)).toEqual({ status: 'stored', record: { ...next, clock: { a: 2, b: 2 } } });
});

test('neither equal content nor a conflict record causes a conflict record', () => {
  expect(merge(fromA, { ...fromB, data: fromA.data }, NOW).conflict).toBeUndefined();
  expect(merge({ ...fromA, kind: 'conflict' }, { ...fromB, kind: 'conflict' }, NOW).conflict).toBeUndefined();
});

test("a profile's delete marker wins whatever its clock, and is final", () => {
  const profile = { ...fromA, kind: 'profile' };
  const { record } = merge(profile, version({ a: 1 }, ['a', 1], 0, { kind: 'profile', deleted: true, data: {} }), NOW);
  expect(record.deleted).toBe(true);
  expect(merge(record, { ...profile, clock: { a: 9 } }, NOW)).toEqual({ status: 'superseded', record });
});

test('JSON is compared by content, not by the order of its keys', () => {
  expect(sameJson({ a: [1, { b: null }], c: 2 }, { c: 2, a: [1, { b: null }] })).toBe(true);
  expect([sameJson([], {}), sameJson({ a: 1 }, { a: 1, b: 2 }), sameJson(null, {})]).toEqual([false, false, false]);
});
