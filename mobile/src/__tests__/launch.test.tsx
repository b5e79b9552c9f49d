import { create } from '@care-binder/core/records';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { renderApp } from '@jest-support/renderApp';

function profile(name, id = randomUUID()) {
  return create('profile', id, id, { name, dateOfBirth: '2019-03-02' });
}

test('the app opens on its profiles with no network', async () => {
  await renderApp({ changes: [profile('Sam')] });

  expect(await screen.findByText('Sam')).toBeOnTheScreen();
});

test('a carebinder link opens that binder, and not the list', async () => {
  const id = randomUUID();
  await renderApp({ changes: [profile('Sam'), profile('Ada', id)], path: `/profiles/${id}/binder` });

  expect(await screen.findByRole('tab', { name: /Binder/ })).toBeOnTheScreen();
  expect(await screen.findAllByText(/Ada/)).not.toHaveLength(0);
  expect(screen.queryByText('Sam')).toBeNull();
});
