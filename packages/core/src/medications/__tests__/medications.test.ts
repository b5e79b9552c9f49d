import fc from 'fast-check';
import { v4 as newId } from 'uuid';
import { expect, test } from 'vitest';

import { instantAt, shiftDate } from '../../dates';
import { problemsOf, type Change } from '../../records';
import {
  changeDose,
  doubledEntries,
  givenOn,
  groupMedications,
  historyOf,
  isCurrent,
  openEntries,
  stopMedication,
  timingOf,
  withdrawEntry,
  type Medication,
} from '..';

const today = '2027-01-06';
const day = (offset: number) => shiftDate(today, offset);
const noonOf = (date: string) => instantAt(date, '12:00');
const doses = (entries: Medication[]) => entries.map(({ data }) => data.dose);

function entry(data: Partial<Medication['data']>): Medication {
  return {
    id: newId(),
    kind: 'medication',
    profileId: 'sam',
    updatedAt: noonOf(today),
    data: { name: 'Baclofen', dose: '5 mg', frequency: 'Twice a day', ...data },
  };
}

function apply(entries: Medication[], changes: Change[]): Medication[] {
  const byId = new Map(entries.map((each) => [each.id, each]));
  for (const change of changes) {
    if (change.action === 'delete') byId.delete(change.id);
    else {
      const data = change.action === 'update' ? { ...byId.get(change.id)!.data, ...change.fields } : change.data;
      expect(problemsOf('medication', data)).toBeUndefined();
      byId.set(change.id, { ...entry(data as Medication['data']), id: change.id });
    }
  }
  const all = [...byId.values()];
  return historyOf(all[0]!, all);
}

function changed(history: Medication[], dose: string, from: string, on = today): Medication[] {
  return apply(history, changeDose(history, entry({ dose, startDate: from }), noonOf(on)).changes);
}

const currentOn = (date: string, history: Medication[]) => doses(history.filter((each) => isCurrent(each, date)));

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

test('cancelling a planned change lets the dose before it carry on', () => {
  const taper = changed(changed([entry({})], '4 mg', day(3)), '3 mg', day(6));
  const { changes, undo } = withdrawEntry(taper[1]!, taper, today);
  const without = apply(taper, changes);
  expect([3, 5, 6].flatMap((offset) => currentOn(day(offset), without))).toEqual(['5 mg', '5 mg', '3 mg']);
  expect(apply(without, undo)).toEqual(taper);
});

test('stopping calls off planned doses, and Past lists the medication once, at its last real dose', () => {
  const planned = changed(changed([entry({})], '7.5 mg', today), '10 mg', day(3));
  expect(doses(groupMedications(planned, today).past)).toEqual([]);
  const stopped = apply(planned, stopMedication(planned[1]!, planned, noonOf(today)).changes);
  expect(currentOn(day(4), stopped)).toEqual([]);
  expect(doses(groupMedications(stopped, today).past)).toEqual(['7.5 mg']);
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
