import { create } from '@care-binder/core/records';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { phone } from '@jest-support/fakes/expo-file-system';
import { shared } from '@jest-support/fakes/expo-sharing';

import { shareFile } from '@/platform/shareFile';
import { wipeDevice } from '@/stores/session';

import { addFile, documents, factsOf, filesIn, goOnline, launch, pdf, sam, sync, tap } from './phone';

const PORTAL = { status: 200, body: '<html>Welcome to the hospital’s Wi-Fi</html>' };

test('a refusal, on which the phone’s upload resolves, is a failure with a retry', async () => {
  await launch('documents');
  await addFile('Letter.pdf', pdf);
  const server = goOnline();
  phone.answer = async () => ({ status: 403, body: JSON.stringify({ code: 'file_limit', message: 'No room.' }) });
  await sync();
  expect(await screen.findByText('Upload failed')).toBeOnTheScreen();

  phone.answer = server.answer;
  await tap('Retry upload');
  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  expect(server.files.get((await documents())[0].id)).toEqual(pdf);
});

test('an upload that a Wi-Fi portal keeps answering never counts as done, and ends as failed', async () => {
  await launch('documents');
  await addFile('Letter.pdf', pdf);
  goOnline();
  phone.answer = jest.fn(async () => PORTAL);
  while (!screen.queryByText('Upload failed')) await sync();

  expect(phone.answer).toHaveBeenCalledTimes(5);
  expect(filesIn('Documents')).toEqual([pdf]);
});

test('a download is kept only if it is the document, and leaves nothing in the cache', async () => {
  const id = randomUUID();
  const details = { title: 'Letter', category: 'letter', docDate: '2026-05-04', mimeType: 'application/pdf' };
  await launch('documents', [create('document', id, sam, { ...details, ...factsOf(pdf) })]);
  expect(await screen.findByText('Not uploaded yet')).toBeOnTheScreen();
  const server = goOnline();
  await sync();
  server.receive(id, pdf);
  await sync();

  phone.answer = async () => PORTAL;
  await tap(/4 May 2026/);
  expect(await screen.findByText(/What arrived wasn’t this document/)).toBeOnTheScreen();
  expect(phone.files.size).toBe(0);

  phone.answer = server.answer;
  await tap('Try again');
  await screen.findByTestId('web-view');
  await waitFor(() => expect([...phone.files.values()]).toEqual([pdf]));
});

test('a Wi-Fi portal’s page is never shared in the place of a file from the server', async () => {
  const archive = {
    name: 'binder.zip',
    mimeType: 'application/zip',
    content: { url: 'https://binder.example', headers: {} },
  };
  for (const body of [PORTAL.body, ' '.repeat(100) + PORTAL.body, 'Please log in', '']) {
    phone.answer = async () => ({ status: 200, body });
    await expect(shareFile(archive)).rejects.toThrow('could not reach the server');
  }

  phone.answer = async () => ({ status: 200, body: 'PK\x03\x04' });
  await shareFile(archive);
  expect(shared.map(({ bytes }) => String.fromCharCode(...bytes))).toEqual(['PK\x03\x04']);
});

test('a sync that is large enough to be compressed reaches the server', async () => {
  const plans = [1, 2].map(() =>
    create('carePlan', randomUUID(), sam, { title: 'Feeds', body: 'Slowly. '.repeat(6000) }),
  );
  await launch('documents', plans);
  const server = goOnline();
  await sync();

  expect(server.records.size).toBe(3);
});

test('an upload that never ended leaves no copy behind a wipe', async () => {
  await launch('documents');
  await addFile('Letter.pdf', pdf);
  goOnline();
  let hangUp;
  phone.answer = () => new Promise((_, reject) => (hangUp = reject));
  await sync();
  await waitFor(() => expect(hangUp).toBeDefined());
  await act(() => wipeDevice());

  expect(phone.files.size).toBe(0);
  await act(async () => hangUp(new Error('Cancelled')));
});
