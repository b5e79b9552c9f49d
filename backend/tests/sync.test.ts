import { gzipSync } from 'node:zlib';

import { syncReply, type SyncRecord, type SyncReply } from '@care-binder/core/api';
import { LIMITS } from '@care-binder/core/records';
import { expect, test } from 'vitest';

import { allergy, edited, entry, profile, record } from './support/records';
import { openScene, outcome } from './support/scene';
import { openTestServer, type TestAccount } from './support/server';

const scene = await openScene();
const sam = profile();
const verdicts = ({ results }: SyncReply) => results.map(({ status, code }) => code ?? status);
const idsOf = (records: SyncRecord[]) => records.map(({ id }) => id).sort();
const many = <Item>(length: number, make: () => Item) => Array.from({ length }, make);
const send = async (account: TestAccount, ...changes: SyncRecord[]) => verdicts(await account.sync({ changes }));

test('records reach a second device exactly as sent, unknown kinds, unknown fields and odd text included', async () => {
  const account = await scene.signUp();
  const odd = allergy(sam, 'a\0b \ud83d \\u0000 "q",\n左乙拉西坦 💊');
  const changes = [odd, record('futureKind', sam.id, JSON.parse('{"__proto__":{"a":1}}')), edited(sam, { later: [1] })];
  const first = syncReply.parse((await account.call('POST /sync', { cursor: null, changes })).json());
  expect(first).toMatchObject({ results: changes.map(({ id }) => ({ id, status: 'stored' })), changes: [] });
  const pulled = (await account.sync()).changes;
  expect(JSON.stringify(pulled.map(({ data }) => data))).toBe(JSON.stringify([2, 0, 1].map((at) => changes[at]!.data)));
  expect(await account.sync({ cursor: first.cursor, changes })).toMatchObject({ changes: [], cursor: first.cursor });
});

test('each change is judged alone', async () => {
  const account = await scene.signUp();
  const good = allergy(sam);
  const refused = {
    record_invalid: [
      allergy(sam, ' '),
      record('carePlan', sam.id, { title: 'Plan', body: 'x'.repeat(LIMITS.textCharacters + 1) }),
      { ...allergy(sam), updatedAt: 'soon' },
      { ...entry(sam), id: good.id },
      record('deep', sam.id, { a: JSON.parse('['.repeat(40) + ']'.repeat(40)) }),
    ],
    record_too_large: [record('large', sam.id, { text: 'é'.repeat(LIMITS.recordBytes / 2) })],
    profile_missing: [allergy(profile()), allergy(good)],
    subscription_required: [profile()],
  };
  const codes = Object.entries(refused).flatMap(([code, changes]) => changes.map(() => code));
  expect(await send(account, good, sam, ...Object.values(refused).flat())).toEqual(['stored', 'stored', ...codes]);
  expect(idsOf((await account.sync()).changes)).toEqual(idsOf([good, sam]));
});

test("a conflict's loser is kept once, and stays dismissed", async () => {
  const account = await scene.signUp();
  const base = allergy(sam);
  const [winner, loser] = [edited(base, { reaction: 'Hives' }), edited(base, { reaction: 'Rash' }, 'b')];
  const { cursor } = await account.sync({ changes: [sam, winner] });
  const { results, changes } = await account.sync({ cursor, changes: [loser] });
  expect(results).toMatchObject([{ status: 'superseded', record: { data: winner.data, clock: { a: 2, b: 1 } } }]);
  expect(changes).toMatchObject([{ kind: 'conflict', data: { recordId: base.id, lostData: loser.data } }]);
  await send(account, edited(changes[0]!, null));
  await send(account, { ...loser, clock: { ...loser.clock, c: 1 } });
  expect((await account.sync()).changes.filter(({ kind }) => kind === 'conflict')).toMatchObject([{ deleted: true }]);
});

test('pages carry their profile and conflicts ahead, and the first carries all that Emergency shows', async () => {
  const account = await scene.signUp();
  const [entries, late] = [many(2500, () => entry(sam)), allergy(sam)];
  await send(account, sam);
  for (let from = 0; from < 2500; from += 500) await send(account, ...entries.slice(from, from + 500));
  const lost = {
    recordId: entries[1500]!.id,
    recordKind: 'journalEntry',
    lostData: {},
    lostDeleted: true,
    lostAt: sam.updatedAt,
  };
  const conflict = record('conflict', sam.id, lost);
  await send(account, late, conflict, edited(sam, { weightKg: 20 }));

  const first = await account.sync();
  const second = await account.sync({ cursor: first.cursor });
  const third = await account.sync({ cursor: second.cursor });
  expect([first.more, second.more, third.more]).toEqual([true, true, false]);
  expect(idsOf(first.changes)).toEqual(idsOf([...entries.slice(0, 1000), sam, late, conflict]));
  expect(idsOf(second.changes)).toEqual(idsOf([...entries.slice(1000, 2000), sam, conflict]));
  expect(idsOf(third.changes)).toEqual(idsOf([...entries.slice(2000), sam, late, conflict]));
});

test('large records make short pages, and naming too many of them at once is a 413', async () => {
  const account = await scene.signUp();
  const large = many(36, () => record('large', sam.id, { text: 'x'.repeat(500_000) }));
  await send(account, sam);
  for (const each of large) await send(account, each);
  expect(await account.sync().then(({ changes, more }) => [changes.length, more])).toEqual([9, true]);
  await expect(send(account, ...large.map((each) => edited(each, null)))).rejects.toMatchObject({ code: 'too_large' });
});

test("a deleted profile takes its records and files at once, frees its place, and can't come back", async () => {
  const { account, sam, labs, hasBytes } = await scene.family();
  const [next, marker] = [profile(), { ...sam, deleted: true }];
  expect(await send(account, next, marker)).toEqual(['stored', 'stored']);
  expect(await send(account, edited(sam, { name: 'Back' }), labs)).toEqual(['profile_deleted', 'profile_deleted']);
  expect((await account.sync()).changes).toEqual([{ ...marker, data: {} }, next]);
  expect(await hasBytes()).toBe(false);
  expect(await scene.services.db.prisma.user.findFirst()).toMatchObject({ recordCount: 2, profileCount: 1 });
});

test('a cursor from after a restored backup is refused before anything is written, even once the counter catches up', async () => {
  const account = await scene.signUp();
  const old = await account.sync({ changes: [sam] });
  const backup = await scene.snapshot();
  const { cursor } = await account.sync({ changes: [allergy(sam)] });
  await scene.restore(backup);
  await send(account, entry(sam), entry(sam));
  expect(await outcome(account.call('POST /sync', { cursor, changes: [allergy(sam)] }))).toBe('409 cursor_unknown');
  expect((await account.sync({ cursor: old.cursor })).changes).toHaveLength(2);
});

test('two accounts with the same ids never meet', async () => {
  const [one, other] = [await scene.signUp(), await scene.signUp()];
  const nuts = allergy(sam);
  const { cursor } = await one.sync({ changes: [sam, nuts] });
  expect((await other.sync({ changes: [nuts] })).results).toEqual([
    { id: nuts.id, status: 'refused', code: 'profile_missing' },
  ]);
  await expect(other.sync({ cursor })).rejects.toMatchObject({ code: 'cursor_unknown' });
  await send(other, edited(sam, null));
  expect((await one.sync()).changes).toEqual([sam, nuts]);
});

test('a lapsed subscription blocks only new profiles, and the limits hold', async () => {
  const account = await scene.signUp({ subscribed: true });
  expect((await send(account, sam, ...many(50, () => profile()))).slice(-2)).toEqual(['stored', 'profile_limit']);
  await account.subscribe(false);
  await scene.services.db.prisma.user.updateMany({ data: { recordCount: LIMITS.accountRecords - 1 } });
  expect(await send(account, edited(sam, { name: 'Samuel' }), entry(sam), entry(sam))).toEqual([
    'stored',
    'stored',
    'record_limit',
  ]);
  for (const changes of [many(1001, () => entry(sam)), [entry(sam, 'x'.repeat(LIMITS.syncBytes))]])
    expect(await outcome(account.call('POST /sync', { cursor: null, changes }))).toBe('413 too_large');
});

test('a device that pulls while two instances write at once misses nothing', async () => {
  const second = await openTestServer({ db: scene.services.db });
  const account = await scene.signUp();
  let { cursor } = await account.sync({ changes: [sam] });
  const [entries, seen] = [many(40, () => entry(sam)), [] as SyncRecord[]];
  const writes = entries.map((each, at) =>
    (at % 2 ? scene : second).call('POST /sync', { token: account.token, body: { cursor, changes: [each] } }),
  );
  for (const write of writes) {
    await write;
    const reply = await account.sync({ cursor });
    seen.push(...reply.changes);
    cursor = reply.cursor;
  }
  expect(idsOf(seen)).toEqual(idsOf(entries));
  await second.close();
});

test('a gzipped request is read, and is limited by its inflated size', async () => {
  const { token } = await scene.signUp();
  const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
  const post = (changes: object[]) =>
    outcome(scene.call('POST /sync', { token, headers, body: gzipSync(JSON.stringify({ cursor: null, changes })) }));
  expect([await post([sam]), await post([entry(sam, 'x'.repeat(5 * LIMITS.syncBytes))])]).toEqual([
    '200',
    '413 too_large',
  ]);
});
