import fc from 'fast-check';
import { v4 as newId } from 'uuid';
import { expect, test } from 'vitest';

import { changeDose, doubledEntries, givenOn, groupMedications, openEntries, stopMedication, timingOf } from '..';
import { apply, changed, currentOn, day, doses, entry, noonOf, today } from './entries';

test('a medication is current from its start through its end date', () => {
  const course = [entry({ startDate: day(1), endDate: day(2) })];
  expect([0, 1, 2, 3].map((offset) => currentOn(day(offset), course).length)).toEqual([0, 1, 1, 0]);
  expect([0, 1, 3].map((offset) => timingOf(course[0]!.data, day(offset)))).toEqual([
    'Starts 7 Jan',
    'This dose through 8 Jan',
    'Ended 8 Jan',
  ]);
});

test('after 5 mg is changed to 7.5 mg today, yesterday still reads 5 mg', () => {
  const history = changed([entry({})], '7.5 mg', today);
  expect(currentOn(today, history)).toEqual(['7.5 mg']);
  expect([-1, 0, 1].map((offset) => doses(givenOn(day(offset), history)))).toEqual([
    ['5 mg'],
    ['5 mg', '7.5 mg'],
    ['7.5 mg'],
  ]);
});

test('a taper is a row of later changes, and an earlier change calls off those after it', () => {
  const taper = changed(changed([entry({})], '4 mg', day(3)), '3 mg', day(6));
  expect([2, 3, 6].flatMap((offset) => currentOn(day(offset), taper))).toEqual(['5 mg', '4 mg', '3 mg']);
  const revised = changed(taper, '1 mg', day(2));
  expect([1, 2, 3, 6].flatMap((offset) => currentOn(day(offset), revised))).toEqual(['5 mg', '1 mg', '1 mg', '1 mg']);
});

test('stopping calls off planned doses, and Past lists the medication once, at its last real dose', () => {
  const planned = changed(changed([entry({})], '7.5 mg', today), '10 mg', day(3));
  expect(doses(groupMedications(planned, today).past)).toEqual([]);
  const stopped = apply(planned, stopMedication(planned[1]!, planned, noonOf(today)).changes);
  expect(currentOn(day(4), stopped)).toEqual([]);
  expect(doses(groupMedications(stopped, today).past)).toEqual(['7.5 mg']);
});

test('two current entries are doubled by their name, or by continuing one entry', () => {
  const replacesId = newId();
  const entries = [
    entry({}),
    entry({ name: 'BACLOFEN ' }),
    entry({ name: 'Keppra', replacesId }),
    entry({ name: 'Levetiracetam', replacesId }),
    entry({ name: 'Melatonin' }),
  ];
  expect(doubledEntries(entries)).toEqual(new Set(entries.slice(0, 4).map(({ id }) => id)));
});

test('through any run of changes one dose is current on every day, the past stays as it was, and undo is exact', () => {
  const steps = fc.array(fc.record({ wait: fc.nat(4), ahead: fc.nat(6) }), { maxLength: 8 });
  const holds = fc.property(steps, (run) => {
    let history = [entry({ startDate: day(-3) })];
    let now = 0;
    for (const [index, { wait, ahead }] of run.entries()) {
      now += wait;
      const { changes, undo } = changeDose(
        history,
        entry({ dose: `dose ${index}`, startDate: day(now + ahead) }),
        noonOf(day(now)),
      );
      const next = apply(history, changes);
      expect(apply(next, undo)).toEqual(history);
      for (let past = -4; past < now; past++)
        expect(doses(givenOn(day(past), next))).toEqual(doses(givenOn(day(past), history)));
      for (let later = now; later < now + 8; later++) expect(currentOn(day(later), next)).toHaveLength(1);
      expect(doses(openEntries(next, day(now + ahead)))).toEqual([`dose ${index}`]);
      history = next;
    }
  });
  fc.assert(holds, { seed: 2027, numRuns: 100 });
});
