import { LIMITS } from '@care-binder/core/records';
import { expect, test } from 'vitest';

import { DAY, HOUR } from '../src/utils/time';
import { document, edited, pdf, profile, uploadForm } from './support/records';
import { openScene, outcome } from './support/scene';

const scene = await openScene();

test('a file comes back unchanged, to its owner alone, and a repeat stores nothing more', async () => {
  const { account, labs, bytes } = await scene.family();
  const { changes, cursor } = await account.sync();
  expect(changes[1]).toEqual({ ...labs, file: { sizeBytes: bytes.length, sha256: labs.data.sha256 } });
  const { rawPayload, headers } = await account.call(`GET /documents/${labs.id}/file`);
  expect(rawPayload.equals(bytes)).toBe(true);
  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
  expect(await outcome(scene.upload(account, labs.id, bytes))).toBe('200');
  expect((await account.sync({ cursor })).cursor).toBe(cursor);

  const stranger = await scene.signUp();
  expect(await outcome(stranger.call(`GET /documents/${labs.id}/file`))).toBe('404 document_missing');
  expect(await outcome(scene.upload(stranger, labs.id, bytes))).toBe('404 document_missing');
});

test('a refused or broken upload names its cause and leaves nothing; the largest file is kept once', async () => {
  const { account, sam } = await scene.family();
  const bytes = pdf(LIMITS.fileBytes);
  const scan = document(sam, bytes);
  const { results } = await account.sync({ changes: [{ ...scan, file: { sizeBytes: 1, sha256: 'claimed' } }] });
  expect(results[0]!.record).toEqual(scan);
  const before = await scene.storedKeys();
  const { headers, body } = uploadForm(scan.id, bytes);
  expect([
    await outcome(scene.upload(account, scan.id, pdf(LIMITS.fileBytes + 1))),
    await outcome(scene.upload(account, scan.id, Buffer.from('<script>'))),
    await outcome(scene.upload(account, scan.id, Buffer.alloc(0))),
    await outcome(scene.upload(account, scan.id, pdf(LIMITS.fileBytes))),
    await outcome(scene.upload(account, 'no id', pdf())),
    await outcome(scene.call('POST /documents', { token: account.token, headers, body: body.subarray(0, 5000) })),
  ]).toEqual([
    '413 file_too_large',
    '415 file_type',
    '415 file_type',
    '422 file_mismatch',
    '400 invalid',
    '400 invalid',
  ]);
  expect(await Promise.all([1, 2].map(() => outcome(scene.upload(account, scan.id, bytes))))).toEqual(['200', '200']);
  expect([(await scene.storedKeys()).length, scene.pathsIn('incoming')]).toEqual([before.length + 1, []]);
});

test('an account at its limit of files is refused', async () => {
  const { account, sam, bytes } = await scene.family();
  await scene.services.db.script(`INSERT INTO files SELECT user_id, gen_random_uuid(), profile_id, gen_random_uuid(),
    mime_type, 1024 * 1024 * 1024, sha256 FROM files, generate_series(1, 20)`);
  const more = document(sam, bytes);
  await account.sync({ changes: [more] });
  expect(await outcome(scene.upload(account, more.id, bytes))).toBe('403 file_limit');
});

test('uploads at once cannot pass the limit together, and a deleted profile makes room', async () => {
  const { account, sam, labs, bytes } = await scene.family();
  const roomForThree = LIMITS.accountFileBytes - 4 * bytes.length;
  await scene.services.db.script(`INSERT INTO files SELECT user_id, gen_random_uuid(), profile_id, gen_random_uuid(),
    mime_type, (${roomForThree} + part) / 20, sha256 FROM files, generate_series(0, 19) part`);
  const more = Array.from({ length: 6 }, () => document(sam, bytes));
  await account.sync({ changes: more });
  const outcomes = await Promise.all(more.map(({ id }) => outcome(scene.upload(account, id, bytes))));
  expect(outcomes.sort()).toEqual([...Array(3).fill('200'), ...Array(3).fill('403 file_limit')]);
  expect(await outcome(scene.upload(account, labs.id, bytes))).toBe('200');

  const alex = profile();
  const letter = document(alex, bytes);
  await account.subscribe();
  await account.sync({ changes: [alex, letter] });
  expect(await outcome(scene.upload(account, letter.id, bytes))).toBe('403 file_limit');
  await account.sync({ changes: [edited(sam, null)] });
  expect(await outcome(scene.upload(account, letter.id, bytes))).toBe('200');
});

test("a deleted document's file is unreadable at once, returns with an undo, and goes after 30 days", async () => {
  const { account, labs, hasBytes } = await scene.family();
  const download = () => outcome(account.call(`GET /documents/${labs.id}/file`));
  const marker = edited(labs, null);
  const undone = edited(marker, labs.data);
  await account.sync({ changes: [marker] });
  expect(await download()).toBe('404 document_missing');
  scene.pass(29 * DAY);
  await scene.runJobs();
  await account.sync({ changes: [undone] });
  expect(await download()).toBe('200');

  const { cursor } = await account.sync({ changes: [edited(undone, null)] });
  scene.pass(30 * DAY + HOUR);
  await scene.runJobs();
  expect((await account.sync({ cursor })).changes).toEqual([edited(undone, null)]);
  expect(await hasBytes()).toBe(false);
});
