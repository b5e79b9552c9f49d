import { create } from '@care-binder/core/records';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { phone } from '@jest-support/fakes/expo-file-system';
import { shared } from '@jest-support/fakes/expo-sharing';

import { shareFile } from '@/platform/shareFile';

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
  phone.answer = async () => PORTAL;
  await expect(shareFile(archive)).rejects.toThrow('could not reach the server');

  phone.answer = async () => ({ status: 200, body: 'PK' });
  await shareFile(archive);
  expect(shared.map(({ bytes }) => String.fromCharCode(...bytes))).toEqual(['PK']);
});
