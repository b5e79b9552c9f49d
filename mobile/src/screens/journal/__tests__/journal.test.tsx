import { create } from '@care-binder/core/records';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { Path } from 'react-native-svg';

import { binder } from '@/db';
import { renderApp } from '@jest-support/renderApp';

const sam = randomUUID();
const profile = create('profile', sam, sam, { name: 'Sam', dateOfBirth: '2019-03-02' });

function symptom(daysAgo, severity) {
  const noon = new Date();
  noon.setDate(noon.getDate() - daysAgo);
  noon.setHours(12);
  return create('journalEntry', randomUUID(), sam, { category: 'symptom', occurredAt: noon.toISOString(), severity });
}

test('hours of sleep typed with a comma are saved and listed', async () => {
  await renderApp({ changes: [profile], path: `/profiles/${sam}/journal` });

  fireEvent.press(await screen.findByRole('radio', { name: 'Sleep' }));
  await screen.findByText('No sleep entries yet');
  fireEvent.press(screen.getByRole('button', { name: /Add entry/ }));
  fireEvent.changeText(await screen.findByLabelText('Hours of sleep'), '9,5');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/9\.5 h/)).toBeOnTheScreen();
  expect((await binder.list(sam, 'journalEntry')).records).toMatchObject([{ data: { sleepHours: 9.5 } }]);
});

test('the chart breaks its line at a day with no entry, and lists the same days in words', async () => {
  const entries = [symptom(0, 2), symptom(1, 4), symptom(3, 6), symptom(4, 8)];
  await renderApp({ changes: [profile, ...entries], path: `/profiles/${sam}/trends` });

  expect(await screen.findByRole('img', { name: /Chart: Severity/ })).toBeOnTheScreen();
  const line = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.strokeWidth === 2);
  expect(line.props.d.replace(/[^ML]/g, '')).toBe('MLML');
  expect(screen.getByText('Symptom 8 of 10')).toBeOnTheScreen();
  expect(screen.getAllByText('No severity or sleep recorded')).toHaveLength(10);
});
