import { cpSync, rmSync } from 'node:fs';

import { DocumentsPage } from '../pages/DocumentsPage';
import { expect, expectAccessible } from '../support';
import { addDocument, storedFile } from '../support/documents';
import { test } from '../support/documentsTab';
import { makePdf, MEGABYTE, sha256Of } from '../support/files';

test('a file added offline opens at once, survives a restart, and is uploaded on reconnecting', async ({
  documents,
  device,
  page,
}) => {
  await device.goOffline();
  await documents.add({ 'Letter.pdf': await makePdf() });
  await page.reload();
  await expect(documents.row('Letter')).toContainText('Only on this device');
  await documents.openRows('Letter');
  await expect(documents.text('Sheet 1')).toBeAttached();

  await device.goOnline();
  await expect(documents.text(/^Uploaded$/)).toBeVisible();
});

test('an upload finishes later when the server is killed in the middle of it', async ({
  documents,
  device,
  account,
  server,
  page,
}) => {
  const pdf = await makePdf({ sizeBytes: 5 * MEGABYTE });
  await documents.choose({ 'Scans.pdf': pdf });
  const speedUp = await documents.slowUploads();
  await documents.form.save();
  await expect(page.locator('[role=progressbar]:not([aria-valuenow="0"])')).toBeVisible();
  await server.kill();
  await speedUp();
  await expect(documents.row('Scans')).not.toContainText('Uploading');
  await expect(documents.row('Scans')).toContainText('Only on this device');

  await server.start();
  await device.sync();
  await expect(documents.row('Scans')).toContainText('Uploaded');
  expect(sha256Of(await storedFile(account, (await account.records('document'))[0]!.id))).toBe(sha256Of(pdf));
});

test('a refused upload stays failed until it is retried, and its copy still opens', async ({
  documents,
  device,
  account,
  page,
  newDevice,
  sam,
}) => {
  await device.context.route(/\/documents$/, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 413, contentType: 'text/html', body: '<h1>Request Entity Too Large</h1>' })
      : route.fallback(),
  );
  await documents.add({ 'Letter.pdf': await makePdf() });
  await expect(documents.row('Letter')).toContainText('Upload failed');
  await device.context.unrouteAll();
  await page.reload();
  await documents.openRows('Letter');
  await expect(documents.text(/more than the server accepts/)).toBeVisible();
  await expect(documents.sheet()).toBeVisible();

  const second = await (await newDevice()).signIn(account);
  const other = new DocumentsPage(second.page);
  await other.open(sam);
  await other.openRows('Letter');
  await expect(other.page.getByRole('heading', { name: 'Not uploaded yet' })).toBeVisible();

  await page.goto(`/profiles/${sam}/binder`);
  await expect(documents.text('1 document couldn’t be uploaded')).toBeVisible();
  await expectAccessible(page);
  await documents.tap('Retry upload');
  await expect(documents.text('couldn’t be uploaded')).toBeHidden();
  await expect.poll(async () => (await account.records('document'))[0]!.file).toBeTruthy();
  await second.sync();
  await expect(other.sheet()).toBeVisible();
});

test('pinned and opened files open offline, and freeing space spares what is pinned or unsent', async ({
  documents,
  device,
  account,
  page,
  sam,
}) => {
  const { id: pinned } = await addDocument(account, sam, { title: 'Seizure plan', pinned: true });
  await addDocument(account, sam, { title: 'Opened' });
  await addDocument(account, sam, { title: 'Untouched' });
  await device.sync();
  await expect(documents.row('Seizure plan')).toContainText('Uploaded');
  await documents.openRows('Opened');
  await expect(documents.sheet()).toBeVisible();
  await documents.tap('Back');

  await device.goOffline();
  await documents.add({ 'Unsent.pdf': await makePdf() });
  await expect(documents.row('Untouched')).toContainText('Available when online');
  await expect(documents.row('Opened')).toContainText('Uploaded');

  await page.goto('/settings');
  await expect(documents.text('3 files · 1 not uploaded yet')).toBeVisible();
  await documents.openRows('Free up');
  await expect(documents.text('2 files · 1 not uploaded yet')).toBeVisible();
  await expect.poll(() => documents.storedNames()).toEqual(expect.arrayContaining([pinned]));

  await documents.open(sam);
  for (const title of ['Seizure plan', 'Unsent']) {
    await documents.openRows(title);
    await expect(documents.sheet()).toBeVisible();
    await documents.tap('Back');
  }
  await documents.openRows('Opened');
  await expect(page.getByRole('heading', { name: 'Available when online' })).toBeVisible();
  await device.goOnline();
  await expect(documents.sheet()).toBeVisible();
});

test('a deleted document’s copy is kept for 30 days, and a deleted profile’s go at once', async ({
  documents,
  device,
  account,
  page,
  sam,
}) => {
  const { id: deleted } = await addDocument(account, sam, { title: 'Old', pinned: true });
  const { id: kept } = await addDocument(account, sam, { title: 'New', pinned: true });
  await device.sync();
  await expect(documents.text(/^Uploaded$/)).toHaveCount(2);
  await account.remove(deleted);
  await device.sync();

  for (const [days, names] of [
    [29, [deleted, kept]],
    [31, [kept]],
  ] as const) {
    await page.clock.setFixedTime(Date.now() + days * 24 * 60 * 60 * 1000);
    await page.reload();
    await expect(documents.row('New')).toContainText('Uploaded');
    await device.sync();
    await expect.poll(() => documents.storedNames()).toEqual([...names].sort());
  }

  await account.remove(sam);
  await device.sync();
  await expect.poll(() => documents.storedNames()).toEqual([]);
});

test.describe(() => {
  test.use({ serverSettings: {} });

  test('a server restored from before an upload gets the file again', async ({ documents, device, account, server }, {
    outputDir,
  }) => {
    await server.stop();
    cpSync(server.dataDir, outputDir, { recursive: true });
    await server.start();
    const pdf = await makePdf();
    await documents.add({ 'Letter.pdf': pdf });
    await expect(documents.row('Letter')).toContainText('Uploaded');

    await server.stop();
    rmSync(server.dataDir, { recursive: true });
    cpSync(outputDir, server.dataDir, { recursive: true });
    rmSync(outputDir, { recursive: true });
    await server.start();
    await device.sync();

    await expect.poll(async () => (await account.records('document'))[0]?.file).toBeTruthy();
    expect(await storedFile(account, (await account.records('document'))[0]!.id)).toEqual(pdf);
  });
});
