import { DocumentsPage } from '../pages/DocumentsPage';
import { expect, expectAccessible } from '../support';
import { addDocument } from '../support/documents';
import { test } from '../support/documentsTab';
import { HEIC, makeCameraPhoto, makeChinesePdf, makePdf, makeScannedPdf } from '../support/files';

test('a long PDF draws only the pages near the screen, and keeps its place when zoomed', async ({
  documents,
  page,
}) => {
  await documents.add({ 'Chart.pdf': await makePdf({ pages: 100 }) });
  await documents.openRows('Chart');
  await expect(documents.text('1 of 100')).toBeVisible();
  await expect(documents.text(/^Sheet 1$/)).toBeAttached();
  await expectAccessible(page);

  const pages = page.getByRole('region', { name: 'Pages' });
  await pages.evaluate((element) => element.scrollTo(0, element.scrollHeight * 0.495));
  await expect(documents.sheet(50)).toBeInViewport();
  expect(await pages.locator('canvas').count()).toBeLessThan(6);

  const width = (): Promise<number> => documents.sheet(50).evaluate((canvas: HTMLCanvasElement) => canvas.width);
  const fitted = await width();
  await documents.tap('Zoom in', 'Zoom in');
  await expect.poll(width).toBeGreaterThan(fitted * 2);
  await expect(documents.sheet(50)).toBeInViewport();

  await pages.evaluate((element) => element.scrollTo(0, element.scrollHeight));
  await expect(documents.text('100 of 100')).toBeVisible();
});

test('scanned, Chinese, locked and HEIC files open with no network, and a damaged one says so', async ({
  documents,
  device,
  page,
}) => {
  const locked = await makePdf({ password: 'sesame' });
  await device.goOffline();
  await page.reload();
  await documents.add({
    'Scanned.pdf': await makeScannedPdf('JPEG 2000'),
    'Faxed.pdf': await makeScannedPdf('JBIG2'),
    'Chinese.pdf': await makeChinesePdf('左乙拉西坦'),
    'Locked.pdf': locked,
    'Rash.heic': HEIC,
    'Damaged.pdf': Buffer.from('%PDF-1.7\nand nothing more'),
  });

  for (const title of ['Scanned', 'Faxed', 'Rash']) {
    await documents.openRows(title);
    expect(await documents.redEdge()).toBe('left');
    await documents.tap('Rotate');
    await expect.poll(() => documents.redEdge()).toBe('top');
    await documents.tap('Back');
  }

  await documents.openRows('Chinese');
  await expect(documents.text('左乙拉西坦')).toBeAttached();
  await documents.tap('Back');

  await documents.openRows('Damaged');
  await expect(documents.text('This file can’t be shown here')).toBeVisible();
  await documents.tap('Back');

  await documents.openRows('Locked');
  await page.getByLabel('PDF password').fill('wrong');
  await documents.tap('Open');
  await expect(documents.form.errors).toContainText('That isn’t the password');
  await expectAccessible(page);
  await page.getByLabel('PDF password').fill('sesame');
  await documents.tap('Open');
  await expect(documents.text('Sheet 1')).toBeAttached();
  expect((await documents.download()).bytes).toEqual(locked);
});

test('the list is newest first, and searches titles and notes as plain text', async ({
  documents,
  device,
  account,
  page,
  sam,
}) => {
  await addDocument(account, sam, { title: 'Letter from Dr José', docDate: '2024-01-05' });
  await addDocument(account, sam, {
    title: '<b>Sleep study',
    docDate: '2026-02-01',
    category: 'other',
    notes: 'SpO2 100%_',
  });
  await addDocument(account, sam, { title: 'Глюкоза', docDate: '2025-07-09', category: 'lab' });
  await device.sync();
  const rows = page.getByRole('button', { name: /\b202\d/ });
  await expect(rows).toContainText(['<b>Sleep study', 'Глюкоза', 'José']);

  for (const [typed, found] of [
    ['jose', 'José'],
    ['%_', 'Sleep study'],
    ['глюк', 'Глюкоза'],
  ] as const) {
    await page.getByRole('searchbox').fill(typed);
    await expect(rows).toHaveText([new RegExp(found)]);
  }
  await documents.chip('Letter 1').click();
  await expect(documents.text('No documents match')).toBeVisible();
  await documents.tap('Look in all categories');
  await expect(rows).toHaveCount(1);
});

test('documents of one date list the last added first, and a batch as it was picked', async ({ documents, page }) => {
  const batch = ['Sheet A', 'Sheet B', 'Sheet C', 'Sheet D'];
  for (const titles of [['Earlier'], batch, ['Later']]) {
    await documents.add(Object.fromEntries(await Promise.all(titles.map(async (title) => [title, await makePdf()]))));
  }

  await expect(page.getByRole('button', { name: /\b20\d\d/ })).toContainText(['Later', ...batch, 'Earlier']);
});

test('a document added to a visit takes its date, is edited, and is deleted with undo', async ({
  documents,
  device,
  account,
  page,
  sam,
}) => {
  const visitId = await account.add(sam, 'visit', { provider: 'Dr Rao', startsAt: '2025-11-03T15:00:00Z' });
  await device.sync();
  await page.goto(`/profiles/${sam}/view/visit/${visitId}`);
  await documents.tap('Photo or file');
  await documents.pick(documents.row('Choose files'), { 'Summary.pdf': await makePdf() });
  await documents.form.save({ Notes: 'Bring next time' });
  await expect(page).toHaveURL(new RegExp(visitId));
  await expect(documents.row('Summary')).toBeVisible();
  await documents.open(sam);
  await documents.openRows('Summary');
  await expect(documents.text(/3 November 2025|November 3, 2025/)).toBeVisible();
  await documents.openRows('Dr Rao');
  await expect(page).toHaveURL(new RegExp(visitId));
  await documents.tap('Back', 'Edit');
  await documents.form.save({ Title: 'Clinic summary' });

  await documents.tap('Delete');
  await expect(documents.text('No documents yet')).toBeVisible();
  await documents.tap('Undo');
  await documents.openRows('Clinic summary');
  await expect(documents.text('Bring next time')).toBeVisible();
  await expect(documents.sheet()).toBeVisible();
  await expect(documents.text(/^Uploaded$/)).toBeVisible();
});

test('a profile photo reaches a second device’s card and Emergency, and is not a document', async ({
  documents,
  account,
  page,
  newDevice,
  sam,
}) => {
  for (const photo of [HEIC, await makeCameraPhoto(page)]) {
    await page.goto(`/profiles/${sam}/form/profile/${sam}`);
    const before = (await account.record(sam)).data.photoKey;
    await documents.pick(documents.form.button('Photo: Photos'), { 'Sam.jpg': photo });
    await expect(documents.text('Getting it ready')).toBeHidden();
    await documents.form.save();
    await expect.poll(async () => (await account.record(sam)).data.photoKey).not.toBe(before);
    await expect.poll(async () => (await account.records('document')).map(({ file }) => !!file)).toEqual([true]);
  }

  const second = await (await newDevice()).signIn(account);
  await expect(second.page.getByTestId('profile-photo')).toBeVisible();
  await second.goOffline();
  await second.page.goto(`/emergency/${sam}`);
  await expect(second.page.getByTestId('profile-photo')).toBeVisible();

  const other = new DocumentsPage(second.page);
  await other.open(sam);
  await expect(other.text('No documents yet')).toBeVisible();
});
