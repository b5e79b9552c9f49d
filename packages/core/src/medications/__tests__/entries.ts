import { v4 as newId } from 'uuid';
import { expect } from 'vitest';

import { instantAt, shiftDate } from '../../dates';
import { problemsOf, type Change } from '../../records';
import { changeDose, historyOf, isCurrent, type Medication } from '..';

export const today = '2027-01-06';
export const day = (offset: number) => shiftDate(today, offset);
export const noonOf = (date: string) => instantAt(date, '12:00');
export const doses = (entries: Medication[]) => entries.map(({ data }) => data.dose);

export function entry(data: Partial<Medication['data']>): Medication {
  return {
    id: newId(),
    kind: 'medication',
    profileId: 'sam',
    updatedAt: noonOf(today),
    data: { name: 'Baclofen', dose: '5 mg', frequency: 'Twice a day', ...data },
  };
}

export function apply(entries: Medication[], changes: Change[]): Medication[] {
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

export function changed(history: Medication[], dose: string, from: string, on = today): Medication[] {
  return apply(history, changeDose(history, entry({ dose, startDate: from }), noonOf(on)).changes);
}

export const currentOn = (date: string, history: Medication[]) =>
  doses(history.filter((each) => isCurrent(each, date)));
