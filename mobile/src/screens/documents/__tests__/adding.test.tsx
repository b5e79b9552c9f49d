import { PDFDocument } from '@cantoo/pdf-lib';
import { LIMITS } from '@care-binder/core/records';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { nextFiles } from '@jest-support/fakes/expo-document-picker';
import { phone } from '@jest-support/fakes/expo-file-system';
import { encoder } from '@jest-support/fakes/expo-image-manipulator';
import { camera, nextPhotos } from '@jest-support/fakes/expo-image-picker';
import { library } from '@jest-support/fakes/expo-media-library';
import { shared } from '@jest-support/fakes/expo-sharing';
import { injected } from '@jest-support/webPage';

import { wipeDevice } from '@/stores/session';

import { addFile, documents, factsOf, filesIn, heic, launch, pdf, tap } from './phone';

test('a file’s type and size come from its bytes, whatever the picker reports', async () => {
  await launch('documents');
  await addFile('Blood_count.png', pdf);

  const [{ data }] = await documents();
  expect(data).toMatchObject({ title: 'Blood count', category: 'lab', mimeType: 'application/pdf', ...factsOf(pdf) });
  expect(filesIn('Documents')).toEqual([pdf]);
  expect(filesIn('Caches')).toEqual([]);
  expect(await screen.findByText('Only on this device')).toBeOnTheScreen();
});

test('a denied camera is explained, and a file can be added instead', async () => {
  await launch('add-documents');
  camera.isAllowed = false;
  await tap(/Take a photo/);
  expect(await screen.findByText(/needed to photograph papers and cards/)).toBeOnTheScreen();

  nextFiles.push({ name: 'Letter.pdf', bytes: pdf });
  await tap('Choose a file instead');
  expect(await screen.findByDisplayValue('Letter')).toBeOnTheScreen();
});

test('a photo is stored as a JPEG, and no copy with its location stays on the phone', async () => {
  await launch('add-documents');
  nextPhotos.push(heic);
  await tap(/Choose photos/);
  await screen.findByDisplayValue(/^Photo /);
  await tap('Save');
  await screen.findByText('Document saved');

  expect((await documents())[0].data.mimeType).toBe('image/jpeg');
  expect([...phone.files.values()].filter((bytes) => Buffer.from(bytes).includes('GPS'))).toEqual([]);
});

test('a full phone refuses the file and keeps no part of it', async () => {
  await launch('add-documents');
  phone.isFull = true;
  nextFiles.push({ name: 'Letter.pdf', bytes: pdf });
  await tap(/Choose files/);

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  expect(phone.files.size).toBe(0);
});

test('a discarded form takes its file with it', async () => {
  await launch('add-documents');
  nextFiles.push({ name: 'Letter.pdf', bytes: pdf });
  await tap(/Choose files/);
  await screen.findByDisplayValue('Letter');
  await tap('Cancel');
  await tap('Discard');

  await waitFor(() => expect(phone.files.size).toBe(0));
});

async function scan(pageCount, bytesPerPixel) {
  await launch('scan');
  encoder.bytesPerPixel = bytesPerPixel;
  nextPhotos.push(...Array(pageCount).fill(heic));
  await tap('Choose photos');
  await screen.findByText(`Page ${pageCount}`);
  await tap('Save');
}

test('pages that are too heavy together are made smaller until the PDF fits', async () => {
  await scan(3, 3);
  await waitFor(async () => expect(await documents()).toHaveLength(1));

  const [bytes] = filesIn('Documents');
  expect(bytes.length).toBeLessThanOrEqual(LIMITS.fileBytes);
  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(3);
});

test('pages that cannot fit legibly are refused, and stay on the form', async () => {
  await scan(8, 4);

  expect(await screen.findByText(/don’t fit in 25 MB/)).toBeOnTheScreen();
  expect(screen.getByText('Page 8')).toBeOnTheScreen();
});

async function callFromPage(actionId, ...args) {
  const { props } = await screen.findByTestId('web-view');
  const message = { type: '$$native_action', data: { uid: 'first', actionId, args } };
  await act(() => props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
}

test('a PDF’s password reaches the web view, whatever signs it has', async () => {
  const password = 'a"b\\c`${d}';
  await launch('documents');
  await addFile('Locked.pdf', pdf);
  await tap(/Locked/);
  await callFromPage('onProblem', 'locked');
  await fireEventAsync.changeText(await screen.findByLabelText('PDF password'), password);
  await tap('Open');

  const { props } = await screen.findByTestId('web-view');
  expect(decodeURIComponent(props.pageProps.encodedPassword)).toBe(password);
});

test('after iOS moves the app’s folder, a PDF still reaches the web view and the share sheet', async () => {
  await launch('documents');
  await addFile('CBC [1/2].pdf', pdf);
  phone.moveContainer();
  await tap(/CBC/);

  const { props } = await screen.findByTestId('web-view');
  expect(props.pageProps).toMatchObject({ isPdf: true, sizeBytes: pdf.length });
  await callFromPage('read', 1, 4);
  expect(injected.at(-1)).toContain(`"result":"${btoa('PDF')}"`);

  await tap('Share');
  await waitFor(() =>
    expect(shared.at(-1)).toEqual({ name: 'CBC (1 2).pdf', mimeType: 'application/pdf', bytes: pdf }),
  );

  await act(() => wipeDevice());
  expect(phone.files.size).toBe(0);
});

test('an imported HEIC is saved to the photo library unchanged, once that is allowed', async () => {
  await launch('documents');
  await addFile('Rash.HEIC', heic);
  await tap(/Rash/);
  await screen.findByTestId('web-view');

  library.isAllowed = false;
  await tap('Save to photos');
  expect(await screen.findByText(/needs your permission/)).toBeOnTheScreen();

  library.isAllowed = true;
  await tap('Save to photos');
  expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
  expect(library.photos).toEqual([{ name: 'care-binder.heic', bytes: heic }]);
});
