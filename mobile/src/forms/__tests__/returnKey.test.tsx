import { create } from '@care-binder/core/records';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';

import { renderApp } from '@jest-support/renderApp';

import { expireSession } from '@/stores/session';
import { api } from '@/sync';

const [PRECEDING, FOLLOWING] = [2, 4];
const sam = randomUUID();
const changes = [create('profile', sam, sam, { name: 'Sam', dateOfBirth: '2019-03-02' })];

let focused: string | undefined;

// React Native's stand-in for a text box has no focus and no place in the layout.
Object.assign(TextInput.prototype, {
  focus() {
    focused = this.props['aria-label'];
  },
  blur() {
    focused = undefined;
  },
  compareDocumentPosition(other) {
    if (other === this) return 0;
    const inOrder = screen.UNSAFE_getAllByType(TextInput).map(({ instance }) => instance);
    return inOrder.indexOf(other) > inOrder.indexOf(this) ? FOLLOWING : PRECEDING;
  },
});

/** Answers the label of the box that has the cursor afterwards. */
async function pressReturn(label: string): Promise<string | undefined> {
  const box = await screen.findByLabelText(label);
  focused = label;
  await fireEventAsync(box, 'submitEditing');
  return focused;
}

test('Return walks down a form with the keyboard up, and makes a new line in the notes', async () => {
  await renderApp({ changes, path: `/profiles/${sam}/form/medication` });

  expect(await pressReturn('Name')).toBe('Dose');
  expect(await pressReturn('Dose')).toBe('Frequency');
  expect(await pressReturn('Start date')).toBe('End date');
  expect(await pressReturn('Prescriber')).toBe('Notes');
  expect(await pressReturn('Notes')).toBe('Notes');
  expect(screen.getByLabelText('Dose').props).toMatchObject({ enterKeyHint: 'next', submitBehavior: 'submit' });
  expect(screen.getByLabelText('Notes').props.submitBehavior).toBeUndefined();
});

test('Return stays within the new form after “Save and add another”', async () => {
  await renderApp({ changes, path: `/profiles/${sam}/form/immunization` });
  await fireEventAsync.changeText(await screen.findByLabelText('Vaccine'), 'MMR');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save and add another' }));
  await screen.findByText(/MMR saved/);

  expect(await pressReturn('Vaccine')).toBe('Given on');
});

test('at sign-in Return moves from the email to the password, and sends the form from there', async () => {
  jest.spyOn(api, 'health').mockRejectedValue(new Error('Out of reach'));
  await renderApp({ changes });
  await act(expireSession);
  await fireEventAsync.changeText(await screen.findByLabelText('Password'), 'a long password');

  expect(await pressReturn('Email')).toBe('Password');
  expect(screen.queryByText('Out of reach')).toBeNull();
  await pressReturn('Password');
  expect(await screen.findByText('Out of reach')).toBeOnTheScreen();
});
