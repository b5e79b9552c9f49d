import { create, update } from '@care-binder/core/records';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';

import { binder } from '@/db';
import { queryClient } from '@/hooks/queryClient';
import { shared } from '@jest-support/fakes/expo-sharing';
import { renderApp } from '@jest-support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const DAY_MS = 24 * 60 * 60 * 1000;
const [sam, contactId, visitId, questionId] = Array.from({ length: 4 }, () => randomUUID());
const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();
const withPatel = { provider: 'Dr. Patel', contactId, location: '300 Longwood Ave' };

function open(path) {
  const changes = [
    create('profile', sam, sam, { name: 'Sam', dateOfBirth: '2019-03-02' }),
    create('contact', contactId, sam, { name: 'Dr. Patel', role: 'doctor', phone: '+16175550142', extension: '12' }),
    create('visit', randomUUID(), sam, { ...withPatel, startsAt: inDays(-40), nextSteps: 'Keep a sleep log' }),
    create('visit', visitId, sam, { ...withPatel, startsAt: inDays(3), reason: 'Seizures' }),
    create('question', questionId, sam, { text: 'Can he swim?', status: 'open', source: 'manual', visitId }),
  ];
  return renderApp({ changes, path: `/profiles/${sam}/${path}` });
}

async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

const stored = async (kind, id) => (await binder.get(kind, id)).data;

test('a visit dials its provider with the extension, and copies its address', async () => {
  await open(`view/visit/${visitId}`);
  await press('Call Dr. Patel');
  await press('Copy address');

  expect(openURL).toHaveBeenCalledWith('tel:+16175550142,,12');
  expect(setStringAsync).toHaveBeenCalledWith('300 Longwood Ave');
  expect(await screen.findByText('Address copied')).toBeOnTheScreen();
});

test('Add to calendar hands an .ics file to the share sheet', async () => {
  await open(`view/visit/${visitId}`);
  await press('Add to calendar');

  await waitFor(() => expect(shared).toHaveLength(1));
  expect(shared[0]).toMatchObject({ name: expect.stringMatching(/Dr\. Patel\.ics$/), mimeType: 'text/calendar' });
  expect(Buffer.from(shared[0].bytes).toString()).toContain('SUMMARY:Sam: Dr. Patel\r\n');
});

test('notes and an answer are stored with no save button and no leaving of the box', async () => {
  await open(`view/visit/${visitId}`);
  await press('Can he swim?', 'checkbox');
  fireEvent.changeText(await screen.findByLabelText('Answer to: Can he swim?'), 'With an adult');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Exam was steady');

  await waitFor(() => expect(screen.getAllByText('Saved')).toHaveLength(2));
  expect(await stored('question', questionId)).toMatchObject({ status: 'answered', answer: 'With an adult' });
  expect(await stored('visit', visitId)).toMatchObject({ notes: 'Exam was steady' });
});

test('a typed name links the contact and fills in the place, and a zone is picked from the bundled list', async () => {
  await open('form/visit');
  await screen.findByRole('button', { name: 'Choose from Contacts' });
  fireEvent.changeText(screen.getByLabelText('Provider'), 'dr patel');
  await screen.findByDisplayValue('300 Longwood Ave');
  fireEvent.changeText(screen.getByLabelText('Date and time: Date'), '10 July 2091');
  fireEvent.changeText(screen.getByLabelText('Date and time: Time'), '10:00');
  await press('Change the clinic’s time zone');
  fireEvent.changeText(await screen.findByLabelText('Country, large city or zone'), 'tokyo');
  await press(/Japan/);
  await press('Save');

  await screen.findByLabelText('Notes');
  const [newest] = (await binder.list(sam, 'visit')).records;
  expect(newest.data).toMatchObject({ contactId, timeZone: 'Asia/Tokyo', startsAt: '2091-07-10T01:00:00.000Z' });
});

test('the list leads to a visit, and the visit to its sheet', async () => {
  await open('list/visit');
  await press(/Seizures/);
  await press('Visit sheet');

  expect(await screen.findByRole('heading', { name: 'Since the last visit' })).toBeOnTheScreen();
  expect(screen.getByText('Keep a sleep log')).toBeOnTheScreen();
  expect(screen.getByText('Allergies not recorded')).toBeOnTheScreen();
});

test('a visit in another zone names that zone in full', async () => {
  const abroad = { provider: 'Dr. Rao', startsAt: '2026-01-12T04:15:00Z', timeZone: 'Asia/Kathmandu' };
  const changes = [
    create('profile', sam, sam, { name: 'Sam', dateOfBirth: '2019-03-02' }),
    create('visit', visitId, sam, abroad),
  ];
  await renderApp({ changes, path: `/profiles/${sam}/view/visit/${visitId}` });

  expect(await screen.findByText(/10:00.* GMT\+5:45/)).toBeOnTheScreen();
});

const sheetReadAhead = () => queryClient.getQueriesData({ queryKey: ['visitSheet'] })[0]?.[1];

test('a visit sheet that was read ahead is dropped when a question changes', async () => {
  await open('binder');
  await waitFor(() => expect(sheetReadAhead()).toMatchObject({ questions: [{ data: { text: 'Can he swim?' } }] }), {
    timeout: 10_000,
  });

  const question = await binder.get('question', questionId);
  await act(() => binder.write([update(question, { text: 'Can he fly?' })]));
  expect(sheetReadAhead()).toBeUndefined();

  await press('Visit sheet for Dr. Patel');
  expect(await screen.findByText('Can he fly?')).toBeOnTheScreen();
});

test('a visit sheet that was read ahead is read again as it opens, since the time has moved on', async () => {
  await open('binder');
  await waitFor(() => expect(sheetReadAhead()).toBeDefined(), { timeout: 10_000 });
  const get = jest.spyOn(binder, 'get');

  await press('Visit sheet for Dr. Patel');

  await waitFor(() => expect(get).toHaveBeenCalledWith('visit', visitId));
  get.mockRestore();
});
