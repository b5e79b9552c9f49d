import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { holdsText, keepBoth, LiveText, lostTexts, otherVersions } from '..';
import { deviceWithProfile, visitData } from './fixtures';

async function openNotes(notes?) {
  const device = await deviceWithProfile();
  const visit = await device.add('visit', visitData('2027-01-06T09:00', { notes }));
  const live = new LiveText(device.binder, visit, 'notes');
  const stored = () => device.binder.get('visit', visit.id);

  /** Sends what is waiting, then takes in another device's edit. */
  async function arrive(fields) {
    await device.answer();
    await device.pull({ id: visit.id, kind: 'visit', data: { ...(await stored()).data, ...fields } });
    live.notice(await stored());
    // Reads are answered in order, so the editor's own has been by now.
    await stored();
  }
  return { ...device, live, arrive, stored, conflicts: () => device.all('conflict') };
}

describe('typing', () => {
  test('a burst of keys ends stored, in two writes and with no conflict', async () => {
    const { live, binder, stored, conflicts } = await openNotes();
    const write = vi.spyOn(binder, 'write');
    await Promise.all(['W', 'We', 'Wei', 'Weight'].map(live.type));

    expect((await stored()).data.notes).toBe('Weight');
    expect(write).toHaveBeenCalledTimes(2);
    expect(live.current().status).toBe('saved');
    expect(await conflicts()).toEqual([]);
  });

  test('an idle box follows the record, and typing on from there is no conflict', async () => {
    const { live, arrive, conflicts } = await openNotes('First');
    await arrive({ notes: 'First, second' });
    expect(live.current().text).toBe('First, second');
    await live.type('First, second, third');
    expect(await conflicts()).toEqual([]);
  });

  test('a reschedule that arrives meanwhile is kept', async () => {
    const { live, arrive, stored, conflicts } = await openNotes();
    await live.type('Mine');
    await arrive({ location: 'Room 2' });
    await live.type('Mine too');
    expect((await stored()).data).toMatchObject({ notes: 'Mine too', location: 'Room 2' });
    expect(await conflicts()).toEqual([]);
  });

  test('a sync leaves the text alone, and the next key keeps what it overwrites', async () => {
    const { live, arrive, conflicts, stored } = await openNotes();
    await live.type('Mine');
    await arrive({ notes: 'Theirs' });
    expect(live.current()).toMatchObject({ text: 'Mine', arrived: 'Theirs' });

    await live.type('Mine too');
    expect(lostTexts(await conflicts(), 'notes')).toEqual(['Theirs']);

    await live.settle(keepBoth('Mine too', 'Theirs'), await conflicts());
    expect((await stored()).data.notes).toBe('Mine too\n\nTheirs');
    expect(await conflicts()).toEqual([]);
  });

  test('keeping both before another key makes no conflict', async () => {
    const { live, arrive, conflicts } = await openNotes();
    await live.type('Mine');
    await arrive({ notes: 'Theirs' });
    await live.settle('Mine\n\nTheirs', []);
    expect(await conflicts()).toEqual([]);
  });

  test('a conflict that also holds another detail outlives the joining of the notes', async () => {
    const { live, arrive, conflicts, binder, stored } = await openNotes();
    await live.type('Mine');
    await arrive({ notes: 'Theirs', location: 'Room 2' });
    await live.type('Mine too');
    await binder.write([{ action: 'update', kind: 'visit', id: (await stored()).id, fields: { location: 'Room 3' } }]);
    await live.settle('Mine too\n\nTheirs', await conflicts());
    expect(await conflicts()).toHaveLength(1);
  });

  test('a text past the limit stays in the box with the reason, even after a sync, until it is shortened', async () => {
    const { live, arrive, stored } = await openNotes();
    const tooLong = 'x'.repeat(50_001);
    await live.type(tooLong);
    await live.leave();
    await arrive({ notes: 'Theirs' });
    expect(live.current()).toMatchObject({
      text: tooLong,
      status: 'failed',
      problem: expect.stringContaining('50000'),
    });

    await live.type('Short');
    expect((await stored()).data.notes).toBe('Short');
  });
});

describe('two versions', () => {
  test('shared opening lines are written once, and a repeated later line is kept', () => {
    expect(keepBoth('Before\nSwim?\nYes', 'Before\nFly?\nYes')).toBe('Before\nSwim?\nYes\n\nFly?\nYes');
  });

  test('a version that was only typed further adds nothing', () => {
    expect(otherVersions('Weight is up', ['Weight is', 'Labs', 'Labs in May', ''])).toEqual(['Labs in May']);
    expect(keepBoth('Labs', 'Labs in May')).toBe('Labs in May');
  });

  test.each([
    ['Give 50', 'Give 5'],
    ['Give 5.5', 'Give 5'],
    ['7.5 mg', '5 mg'],
  ])('"%s" does not hold "%s"', (text, other) => {
    expect(holdsText(text, other)).toBe(false);
  });

  test('joining any two texts holds both', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'b', '5', '.', ' ', '\n'), maxLength: 12 });
    fc.assert(
      fc.property(text, text, (one, other) => [one, other].every((each) => holdsText(keepBoth(one, other), each))),
      { seed: 6, numRuns: 3000 },
    );
  });
});
