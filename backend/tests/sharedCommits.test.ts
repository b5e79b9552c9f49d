import { expect, test } from 'vitest';

import { sync } from '../src/services/sync';
import { POSTGRES_URL } from './support/databases';
import { entry, profile } from './support/records';
import { openScene } from './support/scene';

const { services, signUp } = await openScene();
const { db } = services;

async function newFamily() {
  const [account, sam] = [await signUp(), profile()];
  await account.sync({ changes: [sam] });
  const call = async (changes: object[]) => JSON.parse(await sync(services, account.id, { cursor: null, changes }));
  return { id: account.id, sam, write: call, read: async () => (await call([])).changes };
}

test('families that write at the same moment each keep their own records, in order', async () => {
  const families = [await newFamily(), await newFamily(), await newFamily()];
  const notes = families.map(({ sam }, index) => Array.from({ length: index + 1 }, () => entry(sam)));

  await Promise.all(families.map(({ write }, index) => write(notes[index]!)));

  expect(await Promise.all(families.map(({ read }) => read()))).toEqual(
    families.map(({ sam }, index) => [sam, ...notes[index]!]),
  );
});

test("a write that the database rejects fails alone, and the next family's is stored", async () => {
  const [unlucky, other] = [await newFamily(), await newFamily()];
  const [rejected, note] = [entry(unlucky.sam), entry(other.sam)];
  await db.script(`ALTER TABLE records ADD CONSTRAINT unlucky CHECK (id <> '${rejected.id}')`);

  const outcomes = await Promise.allSettled([unlucky.write([rejected]), other.write([note])]);
  await db.script('ALTER TABLE records DROP CONSTRAINT unlucky');

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect([await unlucky.read(), await other.read()]).toEqual([[unlucky.sam], [other.sam, note]]);
});

test.runIf(POSTGRES_URL)('a locked account holds up no other, and is written once it is free', async () => {
  const [locked, other] = [await newFamily(), await newFamily()];
  const [late, note] = [entry(locked.sam), entry(other.sam)];

  const { waiting } = await db.transaction(async (sql) => {
    await sql.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [locked.id]);
    const waiting = locked.write([late]);
    await other.write([note]);
    return { waiting };
  });
  await waiting;

  expect(await locked.read()).toEqual([locked.sam, late]);
  expect(await other.read()).toEqual([other.sam, note]);
});
