import { DocumentsPage } from '../pages/DocumentsPage';
import { expect, expectAccessible } from '../support';
import { storedFile } from '../support/documents';
import { test } from '../support/documentsTab';
import { HEIC, LOCATION, makeCameraPhoto, makePdf, makePicture, MEGABYTE, sha256Of } from '../support/files';
import { readPdf } from '../support/pdf';

test('Acceptance check 7: a 3 MB PDF lists under Lab, and goes from uploading to done', async ({
  documents,
  account,
  page,
}) => {
  const pdf = await makePdf({ sizeBytes: 3 * MEGABYTE });
  await expectAccessible(page);
  await documents.choose({ 'Results.pdf': pdf });
  await expectAccessible(page);
  const speedUp = await documents.slowUploads();
  await documents.form.save({ Category: { choose: 'Lab' } });

  await documents.chip('Imaging 0').click();
  await expect(documents.text('Nothing under Imaging')).toBeVisible();
  await documents.chip('Lab 1').click();
  await expect(documents.row('Results')).toContainText('Uploading');
  await expect(documents.row('Results')).toContainText('Only on this device');
  await speedUp();
  await expect(documents.row('Results')).toContainText('Uploaded');
  await expectAccessible(page);

  const [record] = await account.records('document');
  expect(sha256Of(await storedFile(account, record!.id))).toBe(sha256Of(pdf));
});

test('Acceptance check 8: a 40 MB file is rejected with a size message', async ({ documents }) => {
  const pdf = Buffer.concat([await makePdf()], 40 * MEGABYTE);
  await documents.choose({ 'Scans.pdf': pdf });

  await expect(documents.form.errors).toContainText('This file is 40 MB. A document can be up to 25 MB.');
  await documents.tap('Save');
  await expect(documents.text('Choose a photo or a file first.')).toBeVisible();
  expect(await documents.storedNames()).toEqual([]);
});

test('files are known by content, a refusal spares the rest, and a second device gets the same bytes', async ({
  documents,
  account,
  page,
  newDevice,
  sam,
}) => {
  const good = {
    'Rash.HEIC': HEIC,
    'scan.PDF': await makePdf(),
    'Label.png': await makeCameraPhoto(page),
    'Chart.jpg': await makePicture(page, 'image/png'),
  };
  const word = Buffer.from('PK\x03\x04\x14\0\0\0\0\0 word/document.xml', 'latin1');
  await documents.choose({ 'empty.pdf': Buffer.alloc(0), ...good, 'Letter.docx': word });
  await expect(documents.form.errors).toHaveText([
    /empty.pdf wasn’t added.*This file is empty/,
    /Letter.docx wasn’t added.*isn’t a PDF, JPEG, PNG or HEIC/,
  ]);
  await documents.form.save();
  await expect(documents.text(/^Uploaded$/)).toHaveCount(4);
  await expect(page.getByTestId('thumbnail')).toHaveCount(3);

  const other = new DocumentsPage((await (await newDevice()).signIn(account)).page);
  await other.open(sam);
  const expected = [
    ['Rash', 'Rash.heic', good['Rash.HEIC'], 'left'],
    ['scan', 'scan.pdf', good['scan.PDF'], undefined],
    ['Label', 'Label.jpg', good['Label.png'], 'top'],
    ['Chart', 'Chart.png', good['Chart.jpg'], 'left'],
  ] as const;
  for (const [title, name, bytes, redEdge] of expected) {
    await other.openRows(title);
    expect(await other.redEdge()).toBe(redEdge);
    expect(await other.download()).toEqual({ name, bytes });
    await other.tap('Back');
  }
});

test('a photo is stored upright and without its location', async ({ documents, account, page }) => {
  await documents.add({ 'IMG_0042.jpg': await makeCameraPhoto(page) }, 'Choose photos');
  await expect(documents.row('Photo')).toContainText('Uploaded');

  const stored = await storedFile(account, (await account.records('document'))[0]!.id);
  expect([stored.includes(LOCATION), stored.includes('Exif')]).toEqual([false, false]);
  await documents.openRows('Photo');
  expect(await documents.redEdge()).toBe('top');
});

test('pages are reordered, rotated and dropped, and saved as one upright PDF', async ({ documents, page }) => {
  await documents.tap('Add document');
  await documents.openRows('Scan several pages');
  await documents.pick(documents.form.button('Photograph the first page'), { 'a.jpg': await makeCameraPhoto(page) });
  await expect(documents.text('Page 1')).toBeVisible();
  const wide = await makePicture(page, 'image/png');
  await documents.pick(documents.form.button('Choose photos'), {
    'b.png': wide,
    'IMG_1.HEIC': HEIC,
    'c.txt': Buffer.from('No photo'),
  });
  await expect(documents.form.errors).toContainText('c.txt wasn’t added');
  await expectAccessible(page);

  await documents.tap('Move page 3 up', 'Move page 2 up', 'Rotate page 1', 'Rotate page 1', 'Remove page 3');
  await documents.form.save({ Title: 'Discharge papers' });
  await documents.openRows('Discharge papers');

  expect([await documents.redEdge(1), await documents.redEdge(2)]).toEqual(['right', 'top']);
  const { bytes } = await documents.download();
  expect((await readPdf(bytes)).pages).toHaveLength(2);
  expect(bytes.includes(LOCATION)).toBe(false);
});

test('adding the same file twice says so, and is done only on request', async ({ documents }) => {
  const pdf = await makePdf();
  await documents.choose({ 'Referral.pdf': pdf, 'Referral copy.pdf': pdf });
  await expect(documents.form.errors).toContainText('already here as “Referral”');
  await documents.form.save();
  await expect(documents.chip('Letter 1')).toBeVisible();

  await documents.choose({ 'Again.pdf': pdf });
  await expect(documents.form.errors).toContainText('already here as “Referral”');
  await documents.tap('Add it again');
  await documents.form.save();
  await expect(documents.chip('All 2')).toBeVisible();
});

test('files dropped on the list open the form, under the chosen category', async ({ documents, page }) => {
  await documents.add({ 'First.pdf': await makePdf() });
  await documents.chip('Imaging 0').click();
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const dropped = new DataTransfer();
      dropped.items.add(new File([new Uint8Array(bytes)], 'Hips.pdf'));
      return dropped;
    },
    [...(await makePdf())],
  );
  await page.dispatchEvent('body', 'dragover', { dataTransfer });
  await expect(documents.text('Drop to add')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });

  await expect(documents.form.box('Title')).toHaveValue('Hips');
  await documents.form.fill({ Title: ' ' });
  await documents.tap('Save');
  await expect(documents.form.errors).toHaveCount(1);
  await documents.form.save({ Title: 'Hips' });
  await expect(documents.row('Hips')).toContainText('Imaging');
});

test('a full device says so, and takes the file once there is room', async ({ documents, page, server }) => {
  const session = await page.context().newCDPSession(page);
  const pdf = await makePdf({ sizeBytes: 8 * MEGABYTE });
  await session.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: MEGABYTE });
  await documents.choose({ 'Scans.pdf': pdf });
  await expect(documents.form.errors).toContainText('out of space');

  await session.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await documents.pick(documents.row('Choose files'), { 'Scans.pdf': pdf });
  await documents.form.save({ Title: 'Scans' });
  await expect(documents.row('Scans')).toContainText('Uploaded');
});
