import fc from 'fast-check';
import { v4 as newId } from 'uuid';
import { describe, expect, it } from 'vitest';

import { compareVersions, dismissal, lostVersionOf, markAgainst, restoration } from '..';
import { create, update, type Change } from '../../records';
import { openTestStore } from '../../testing';

const baclofen = { name: 'Baclofen', dose: '5 mg', frequency: 'Twice a day' };

/** A binder that holds `kept`, and a conflict that holds `lost`. Null is a delete. */
async function conflictBetween(kept: typeof baclofen | null, lost: object | null, recordKind = 'medication') {
  const { binder } = openTestStore();
  const [profileId, recordId, conflictId] = [newId(), newId(), newId()];
  const lostAt = '2027-01-05T09:00:00.000Z';
  await binder.write([
    create('profile', profileId, profileId, { name: 'Sam', dateOfBirth: '2019-03-02' }),
    create('medication', recordId, profileId, kept ?? baclofen),
    create('conflict', conflictId, profileId, {
      recordId,
      recordKind,
      lostData: { ...lost },
      lostDeleted: !lost,
      lostAt,
    }),
  ]);
  if (!kept) await binder.write([{ action: 'delete', id: recordId }]);
  const conflict = (await binder.get('conflict', conflictId))!;
  const sides = { conflict, current: await binder.get('medication', recordId), lost: lostVersionOf(conflict) };

  async function after(changes: Change[]) {
    await binder.write(changes);
    const { records } = await binder.list(profileId, 'conflict');
    return {
      data: (await binder.get('medication', recordId))?.data ?? null,
      conflicts: records.map(({ data }) => data),
    };
  }
  return { sides, after };
}

describe('settling a conflict', () => {
  it.each([
    ['an edit that lost to an edit', { ...baclofen, notes: 'With food' }, { ...baclofen, dose: '7.5 mg' }],
    ['an edit that lost to a delete', null, { ...baclofen, dose: '7.5 mg' }],
    ['a delete that lost to an edit', baclofen, null],
    ['a field from a newer release', baclofen, { ...baclofen, colour: 'white' }],
  ])('restores %s, and undoes that exactly', async (_, kept, lost) => {
    const { sides, after } = await conflictBetween(kept, lost);
    const { changes, undo } = restoration(sides)!;

    expect(await after(changes)).toEqual({ data: lost, conflicts: [] });
    expect(await after(undo)).toEqual({ data: kept, conflicts: [sides.conflict.data] });
  });

  it('dismisses without touching the record, and undoes that', async () => {
    const { sides, after } = await conflictBetween(baclofen, { ...baclofen, dose: '7.5 mg' });
    const { changes, undo } = dismissal(sides.conflict);

    expect(await after(changes)).toEqual({ data: baclofen, conflicts: [] });
    expect(await after(undo)).toEqual({ data: baclofen, conflicts: [sides.conflict.data] });
  });

  it('leaves alone a field that was edited between a restore and its undo', async () => {
    const { sides, after } = await conflictBetween(baclofen, { ...baclofen, dose: '7.5 mg' });
    const { changes, undo } = restoration(sides)!;
    await after([...changes, update(sides.current!, { notes: 'With food' })]);

    expect((await after(undo)).data).toEqual({ ...baclofen, notes: 'With food' });
  });

  it.each([
    ['an unknown kind', baclofen, 'dietPlan'],
    ['data that this release cannot read', { name: 7 }, 'medication'],
    ['the deletion of a profile', null, 'profile'],
  ])('offers no restore for %s', async (_, lost, kind) => {
    expect(restoration((await conflictBetween(baclofen, lost, kind)).sides)).toBeUndefined();
  });
});

describe('comparing versions', () => {
  const version = (data: object) =>
    ({ id: 'a', kind: 'medication', profileId: 'b', updatedAt: '', data: { ...baclofen, ...data } }) as const;

  it('sets what differs apart from what is shared, in the order of the form', () => {
    const { differing, shared, differsUnseen } = compareVersions(
      version({ notes: 'With food' }),
      version({ dose: '7.5 mg' }),
      'US',
    );

    expect(differing).toMatchObject([
      { label: 'Dose', current: { changed: '5', after: ' mg' }, lost: { changed: '7.5', after: ' mg' } },
      { label: 'Notes', current: { changed: 'With food' }, lost: undefined },
    ]);
    expect(shared.map(({ label }) => label)).toEqual(['Name', 'Frequency']);
    expect(differsUnseen).toBe(false);
  });

  it('says when the difference is in something that is never shown', () => {
    const comparison = compareVersions(version({}), version({ replacesId: newId() }), 'US');

    expect(comparison).toMatchObject({ differing: [], differsUnseen: true });
  });

  it('never drops or changes a character while marking', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '\n', '左') });
    const keepsText = fc.property(text, text, (one, other) => {
      const { before, changed, after } = markAgainst(one, other);
      return before + changed + after === one;
    });

    fc.assert(keepsText, { seed: 1, numRuns: 500 });
  });
});
