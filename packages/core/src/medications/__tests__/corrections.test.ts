import { expect, test } from 'vitest';

import { update } from '../../records';
import {
  carryCorrection,
  groupMedications,
  listedTwice,
  openEntries,
  scheduleAfter,
  stopMedication,
  withdrawEntry,
} from '..';
import { apply, changed, currentOn, day, doses, entry, noonOf, today } from './entries';

test('cancelling a planned change lets the dose before it carry on', () => {
  const taper = changed(changed([entry({})], '4 mg', day(3)), '3 mg', day(6));
  const { changes, undo } = withdrawEntry(taper[1]!, taper, today);
  const without = apply(taper, changes);
  expect([3, 5, 6].flatMap((offset) => currentOn(day(offset), without))).toEqual(['5 mg', '5 mg', '3 mg']);
  expect(apply(without, undo)).toEqual(taper);
});

test.each([
  ['today', today],
  ['earlier, and planned before that', day(-2)],
])('deleting a dose that began %s brings back the one before, up to the next change', (_, from) => {
  const mistaken = changed([entry({})], '75 mg', from, from === today ? today : day(-5));
  const history = changed(mistaken, '10 mg', day(3));
  const { changes, undo } = withdrawEntry(history[1]!, history, today);
  const without = apply(history, changes);
  expect([0, 2, 3].map((offset) => currentOn(day(offset), without))).toEqual([['5 mg'], ['5 mg'], ['10 mg']]);
  expect(apply(without, undo)).toEqual(history);
});

test('deleting a restart leaves the medication stopped', () => {
  const history = changed([entry({ stoppedAt: noonOf(day(-9)) })], '7.5 mg', today);
  expect(currentOn(today, apply(history, withdrawEntry(history[1]!, history, today).changes))).toEqual([]);
});

test('deleting an earlier dose keeps the rest in one history, and nothing in Past', () => {
  const history = changed(changed([entry({})], '6 mg', day(-5), day(-5)), '7 mg', today);
  const without = apply(history, withdrawEntry(history[1]!, history, today).changes);
  expect([doses(without), currentOn(today, without)]).toEqual([['5 mg', '7 mg'], ['7 mg']]);
  expect(groupMedications(without, today).past).toEqual([]);
});

test('when two devices each changed the dose, stopping or deleting one entry leaves the other and its plans', () => {
  const first = [entry({})];
  const onOne = changed(changed(first, '250 mg', today), '200 mg', day(3));
  const history = [...onOne, ...changed(changed(first, '300 mg', today), '350 mg', day(4)).slice(1)];
  const withDose = (dose: string) => history.find(({ data }) => data.dose === dose)!;
  const openAfter = ({ changes }) => doses(openEntries(apply(history, changes), today));

  expect(openAfter(stopMedication(withDose('300 mg'), history, noonOf(today)))).toEqual(['250 mg', '200 mg']);
  expect(openAfter(stopMedication(withDose('250 mg'), history, noonOf(today)))).toEqual(['300 mg', '350 mg']);
  expect(openAfter(stopMedication(withDose('350 mg'), history, noonOf(today)))).toEqual(['250 mg', '300 mg', '200 mg']);
  const deleted = apply(history, withdrawEntry(withDose('300 mg'), history, today).changes);
  expect(currentOn(today, deleted)).toEqual(['250 mg']);
});

test.each([
  ['is ongoing', {}, 2],
  ['ends after the change', { endDate: day(5) }, 2],
  ['ends just before the change', { endDate: day(1) }, 2],
  ['ended yesterday', { endDate: day(-1) }, 0],
  ['was stopped today', { stoppedAt: noonOf(today) }, 0],
])('a medication that %s is as it was once a new dose with its own end is deleted', (_, ending, ahead) => {
  const first = [entry(ending)];
  const history = changed(first, '2 mg', day(ahead));
  const withEnd = apply(history, [update(history[1]!, { endDate: day(14) })]);
  expect(apply(withEnd, withdrawEntry(withEnd[1]!, withEnd, today).changes)).toEqual(first);
});

test('two doses planned for one day are flagged, and cancelling one leaves the handover to the other', () => {
  const first = [entry({})];
  const history = [...changed(first, '6 mg', day(1)), changed(first, '9 mg', day(1))[1]!];
  expect(listedTwice(history, today)).toEqual(new Set([history[1]!.id, history[2]!.id]));
  const without = apply(history, withdrawEntry(history[2]!, history, today).changes);
  expect([currentOn(day(1), without), listedTwice(without, today).size]).toEqual([['6 mg'], 0]);
});

test('a correction reaches the planned doses that copied the mistake, and no other detail of theirs', () => {
  const taper = changed(changed([entry({ strength: '5 mg/mL' })], '4 mg', day(3)), '3 mg', day(6));
  const corrected = { ...taper[1]!.data, strength: '5 mg/5 mL', dose: '4.5 mg' };
  const after = apply(taper, carryCorrection(taper[1]!, corrected, taper, today));
  expect([after[0]!.data.strength, after[2]!.data]).toMatchObject(['5 mg/mL', { strength: '5 mg/5 mL', dose: '3 mg' }]);
});

test('the schedule after an edit names a gap and an overlap', () => {
  const history = changed([entry({ frequency: 'Daily' })], '4 mg', day(7));
  const after = (endDate?: string) =>
    scheduleAfter([update(history[0]!, { endDate })], history, today)
      .split('\n')
      .slice(1);
  expect(after(day(1))).toEqual([
    'Now: 5 mg · Daily',
    'From 8 Jan 2027: nothing',
    'From 13 Jan 2027: 4 mg · Twice a day',
  ]);
  expect(after().at(-1)).toBe('From 13 Jan 2027: 5 mg · Daily, and also 4 mg · Twice a day');
});
