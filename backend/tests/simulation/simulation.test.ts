import { merge } from '@care-binder/core/sync';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { addCounts, openSimulator } from './simulator';

const SEEDS = 30;

vi.mock('@care-binder/core/sync', async (importOriginal) => {
  const real = await importOriginal<typeof import('@care-binder/core/sync')>();
  return { ...real, merge: vi.fn(real.merge) };
});

const realMerge = vi.mocked(merge).getMockImplementation()!;
let simulator;
beforeAll(async () => void (simulator = await openSimulator()));
afterEach(() => void vi.mocked(merge).mockImplementation(realMerge));
afterAll(() => simulator.close());

async function playSeeds() {
  const totals = {};
  for (let seed = 1; seed <= SEEDS; seed++) addCounts(totals, await simulator.play(seed));
  return totals;
}

test('three phones settle on one binder and lose no edit, whatever the network and the server do', async () => {
  const totals = await playSeeds();
  for (const event of ['conflicts', 'superseded', 'cursor_unknown', 'profile_deleted', 'subscription_required'])
    expect(totals[event], `The seeds never reached ${event}`).toBeGreaterThan(0);
});

test('a seed plays the same way every time', async () => {
  expect(await simulator.play(7)).toEqual(await simulator.play(7));
});

test.each([
  [
    'drops the loser of a conflict',
    (...change) => ({ ...realMerge(...change), conflict: undefined }),
    /overwritten unseen/,
  ],
  [
    'looks only at the time',
    (stored, sent, now) =>
      stored && stored.updatedAt > sent.updatedAt
        ? { status: 'superseded', record: stored }
        : realMerge(undefined, sent, now),
    /overwritten unseen|is not its last edit/,
  ],
])('the simulation fails when the merge rule %s', async (_, broken, complaint) => {
  vi.mocked(merge).mockImplementation(broken);
  await expect(playSeeds()).rejects.toThrow(complaint);
});
