import { create } from '@care-binder/core/records';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { renderApp } from '@jest-support/renderApp';

import { binder } from '@/db';
import { expireSession } from '@/stores/session';

const sam = randomUUID();
const profile = create('profile', sam, sam, { name: 'Sam', dateOfBirth: '2019-03-02' });
const baclofen = create('medication', randomUUID(), sam, { name: 'Baclofen', dose: '5 mg', frequency: 'Twice a day' });

const tap = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);
const stored = async (kind) => (await binder.list(sam, kind)).records.map(({ data }) => data);

test('a date picked from the platform’s calendar is saved as that day', async () => {
  await renderApp({ changes: [profile], path: `/profiles/${sam}/form/immunization` });
  await type('Vaccine', 'MMR');
  await tap('Open the calendar');

  const calendar =
    Platform.OS === 'ios' ? screen.getByTestId('calendar').props : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => calendar.onValueChange({}, new Date(2020, 2, 2, 23, 30)));
  if (Platform.OS === 'ios') await tap('Done');
  await tap('Save');

  expect(await screen.findByText('1 record')).toBeOnTheScreen();
  expect(await stored('immunization')).toEqual([{ name: 'MMR', givenOn: '2020-03-02' }]);
});

test('a dose is changed from the Binder in four taps', async () => {
  await renderApp({ changes: [profile, baclofen], path: `/profiles/${sam}/binder` });
  await tap('Medications');
  await tap(/Baclofen/);
  await tap(/Change dose/);
  await type('Dose', '7.5 mg');
  await tap('Save');

  expect(await screen.findByText('Dose changed')).toBeOnTheScreen();
  expect((await stored('medication')).filter(({ stoppedAt }) => !stoppedAt).map(({ dose }) => dose)).toEqual([
    '7.5 mg',
  ]);
});

test('a failed save says why and keeps what was typed', async () => {
  await renderApp({ changes: [profile], path: `/profiles/${sam}/form/diagnosis` });
  jest.spyOn(binder, 'write').mockRejectedValueOnce(new Error('The device is full.'));
  await type('Diagnosis', 'Epilepsy');
  await tap('Save');
  expect(await screen.findByText('Not saved. The device is full.')).toBeOnTheScreen();

  await tap('Save');
  await waitFor(async () => expect(await stored('diagnosis')).toEqual([{ name: 'Epilepsy', critical: false }]));
});

test('a session that ends while a form is being filled waits for the save', async () => {
  await renderApp({ changes: [profile], path: `/profiles/${sam}/form/diagnosis` });
  await type('Diagnosis', 'Epilepsy');
  await act(expireSession);
  await tap('Save');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await stored('diagnosis')).toHaveLength(1);
});
