import { PDFDocument } from '@cantoo/pdf-lib';
import { create } from '@care-binder/core/records';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';

import { heldTags } from '@jest-support/fakes/expo-keep-awake';
import { printToFileAsync } from '@jest-support/fakes/expo-print';
import { shared } from '@jest-support/fakes/expo-sharing';
import { renderApp } from '@jest-support/renderApp';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const sam = randomUUID();
const changes = [
  create('profile', sam, sam, { name: 'Sam', dateOfBirth: '2019-03-02' }),
  create('allergy', randomUUID(), sam, { substance: 'Peanut', severity: 'severe' }),
  create('medication', randomUUID(), sam, { name: 'Clobazam', dose: '5 mg', frequency: 'Daily' }),
  create('contact', randomUUID(), sam, {
    name: 'Dana',
    role: 'family',
    phone: '+12065550142',
    extension: '12',
    emergency: true,
  }),
];

async function press(name: string, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

beforeEach(() => {
  shared.length = 0;
  printToFileAsync.mockClear();
});

test('Acceptance check 5: carebinder://emergency opens offline, and dials the emergency number and an extension', async () => {
  await renderApp({ changes, path: '/emergency' });

  expect(await screen.findByText('Peanut')).toBeOnTheScreen();
  await press('Call 911');
  await press('Call Dana');

  expect(jest.mocked(openURL).mock.calls).toEqual([['tel:911'], ['tel:+12065550142,,12']]);
});

test('Acceptance check 5: the display stays awake while Emergency is in front, and only then', async () => {
  await renderApp({ changes, path: `/profiles/${sam}/binder` });
  await screen.findByRole('button', { name: 'Export PDF' });
  expect(heldTags.size).toBe(0);

  await press('Emergency', 'tab');
  await waitFor(() => expect(heldTags.size).toBe(1));
  await press('Binder', 'tab');
  await waitFor(() => expect(heldTags.size).toBe(0));
  await press('Emergency', 'tab');
  await waitFor(() => expect(heldTags.size).toBe(1));
  await press('Add escalation steps');
  await screen.findByText('0 of 300 characters');
  await waitFor(() => expect(heldTags.size).toBe(0));
});

test('Share hands one named PDF to the share sheet, however often it is tapped, and leaves no other copy', async () => {
  await renderApp({ changes, path: '/emergency' });

  const share = await screen.findByRole('button', { name: 'Share the emergency summary as a PDF' });
  fireEvent.press(share);
  fireEvent.press(share);
  await waitFor(() => expect(share).not.toBeBusy());

  expect(shared).toEqual([
    expect.objectContaining({
      name: expect.stringMatching(/^Emergency summary [\d-]+ Sam\.pdf$/),
      mimeType: 'application/pdf',
    }),
  ]);
  expect((await PDFDocument.load(Uint8Array.from(shared[0]!.bytes))).getPageCount()).toBe(2);
  expect(printToFileAsync.mock.calls[0]![0]).toMatchObject({
    html: expect.stringContaining('Peanut'),
    width: 612,
    height: 792,
    margins: { left: 42 },
  });
  for (const { value } of printToFileAsync.mock.results) expect(new File((await value).uri).exists).toBe(false);
});

test('a PDF that cannot be made says so, and can be tried again', async () => {
  await renderApp({ changes, path: '/emergency' });
  printToFileAsync.mockRejectedValueOnce(new Error('The disk is full.'));

  await press('Share the emergency summary as a PDF');
  expect(await screen.findByText('The PDF couldn’t be made. The disk is full.')).toBeOnTheScreen();
  await press('Share the emergency summary as a PDF');

  await waitFor(() => expect(shared).toHaveLength(1));
});

test('Acceptance check 9: an export of Medications and Allergies shows progress and opens the share sheet', async () => {
  await renderApp({ changes, path: `/profiles/${sam}/export` });
  await press('Clear all');
  await press('Medications', 'checkbox');
  await press('Allergies', 'checkbox');

  fireEvent.press(screen.getByRole('button', { name: 'Make PDF' }));
  expect(screen.getByText('Reading the binder…')).toBeOnTheScreen();

  await waitFor(() => expect(shared).toHaveLength(1));
  expect(printToFileAsync.mock.calls[0]![0].html?.match(/(?<=<h2>)[^<]+/g)).toEqual(['Allergies', 'Medications']);
  expect(await screen.findByText(/never uploaded/)).toBeOnTheScreen();
});
