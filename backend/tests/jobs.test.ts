import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { scheduleJobs } from '../src/jobs';
import { incomingFolderOf } from '../src/services/storage/incoming';
import { DAY, HOUR, MINUTE } from '../src/utils/time';
import { document, edited, pdf } from './support/records';
import { openScene, outcome } from './support/scene';

const scene = await openScene();
const { prisma } = scene.services.db;
const summary = { ageYears: 7, diagnoses: [], medications: [], journalCategories: [] };

afterEach(() => {
  vi.restoreAllMocks();
  expect(scene.logLines.filter((line) => line.includes('Could not'))).toEqual([]);
});

/** Holds the next upload once its bytes are in storage, until `release`. */
function pauseUpload() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const reached = new Promise<void>((reach) => {
    for (const files of new Set(scene.instances.map(({ services }) => services.files))) {
      const { put } = files;
      vi.spyOn(files, 'put').mockImplementationOnce((key, file) =>
        put(key, file)
          .then(reach)
          .then(() => released),
      );
    }
  });
  return { reached, release };
}

test('jobs that run at once expire each deleted file once, and spare the rest', async () => {
  const families = await Promise.all(Array.from({ length: 8 }, scene.family));
  const [kept, deleted] = [families.slice(0, 2), families.slice(2)];
  for (const { account, labs } of deleted) await account.sync({ changes: [edited(labs, null)] });
  const writes = () => prisma.mark.count();
  const before = await writes();

  scene.pass(30 * DAY + HOUR);
  await scene.runJobs();

  expect(await writes()).toBe(before + deleted.length);
  expect(await Promise.all(families.map(({ hasBytes }) => hasBytes()))).toEqual(
    families.map((each) => kept.includes(each)),
  );
  expect([await prisma.file.count(), await prisma.looseFile.count()]).toEqual([kept.length, 0]);
});

test('an undo that races the jobs leaves a document with its file, or one that asks for it again', async () => {
  const families = await Promise.all(Array.from({ length: 8 }, scene.family));
  for (const { account, labs } of families) await account.sync({ changes: [edited(labs, null)] });
  scene.pass(30 * DAY + HOUR);

  const jobs = scene.runJobs();
  for (const { account, labs } of families) await account.sync({ changes: [edited(edited(labs, null), labs.data)] });
  await jobs;

  for (const { account, labs, hasBytes } of families) {
    const { file, deleted } = (await account.sync()).changes[1]!;
    const download = await outcome(account.call(`GET /documents/${labs.id}/file`));
    expect([deleted, await hasBytes(), download]).toEqual(
      file ? [false, true, '200'] : [false, false, '404 document_missing'],
    );
  }
});

test.each([
  ['spare an upload under way', 0, '200'],
  ['take the bytes of an upload that stalled for an hour, which is then refused', HOUR, '503 unavailable'],
])('the jobs %s', async (_, stall, answer) => {
  const { account, sam } = await scene.family();
  const [bytes, before] = [pdf(), await scene.storedKeys()];
  const scan = document(sam, bytes);
  await account.sync({ changes: [scan] });
  const storage = pauseUpload();
  const upload = outcome(scene.upload(account, scan.id, bytes));
  await storage.reached;

  scene.pass(stall);
  await scene.runJobs();
  storage.release();

  expect(await upload).toBe(answer);
  expect(await outcome(scene.upload(account, scan.id, bytes))).toBe('200');
  expect((await account.call(`GET /documents/${scan.id}/file`)).rawPayload.equals(bytes)).toBe(true);
  expect(await scene.storedKeys()).toHaveLength(before.length + 1);
});

test('codes, counts, mail and broken uploads go once they are old, and not before', async () => {
  const { account } = await scene.family();
  await account.subscribe();
  await scene.resetCodes(account);
  await account.call('POST /assistant', { message: 'Hello', summary });
  for (const { services } of scene.instances) {
    mkdirSync(incomingFolderOf(services.config), { recursive: true });
    writeFileSync(join(incomingFolderOf(services.config), randomUUID()), 'half a file');
  }
  const remaining = async () => [
    ...(await Promise.all([prisma.resetCode.count(), prisma.attempt.count(), prisma.assistantCall.count()])),
    scene.pathsIn('outbox').length,
    scene.pathsIn('incoming').length,
  ];
  const fresh = await remaining();
  expect(fresh).not.toContain(0);

  await scene.runJobs();
  expect(await remaining()).toEqual(fresh);
  scene.pass(DAY + MINUTE);
  await scene.runJobs();
  expect(await remaining()).toEqual([0, 0, 0, 0, 0]);
});

test('the jobs run every ten minutes, and stopping waits for them', async () => {
  const maintain = vi.fn(async () => {});
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const stop = scheduleJobs({ ...scene.services, db: { ...scene.services.db, maintain } });
  await vi.advanceTimersByTimeAsync(10 * MINUTE);
  vi.useRealTimers();
  await stop();
  expect(maintain).toHaveBeenCalledOnce();
});
