import { withProvidersLine } from '@care-binder/core/assistant';
import { create } from '@care-binder/core/records';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';

import { binder } from '@/db';
import { useSubscription } from '@/stores/subscription';
import { api } from '@/sync';
import { renderApp } from '@jest-support/renderApp';

const sam = randomUUID();
const reply = { text: withProvidersLine('### Ask\n1. **Who** do we call?'), emergency: false };
let ask;

beforeEach(async () => {
  ask = jest.spyOn(api, 'askAssistant').mockResolvedValue(reply);
  await renderApp({
    changes: [create('profile', sam, sam, { name: 'Sam', dateOfBirth: '2019-03-02' })],
    path: `/profiles/${sam}/assistant`,
  });
  await screen.findByText('The assistant needs a subscription');
  act(() => useSubscription.setState({ active: true }));
  await screen.findByText('Get ready for what’s next');
});

afterEach(() => ask.mockRestore());

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function send(message) {
  fireEvent.changeText(screen.getByLabelText('Message'), message);
  await press('Send');
}

function holdReply() {
  const held = {};
  ask.mockReturnValueOnce(new Promise((resolve) => (held.answer = () => act(async () => resolve(reply)))));
  return held;
}

test('emergency words make no call, keep the draft and offer the dial button', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await send('he is not breathing');
  await press(/Call 911/);

  expect(openURL).toHaveBeenCalledWith('tel:911');
  expect(screen.getByText('Call emergency services')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('he is not breathing');
  expect(ask).not.toHaveBeenCalled();
});

test('Send tapped three times asks once, and the reply is drawn from its markdown', async () => {
  const held = holdReply();
  await send('What should I ask?');
  await press('Send');
  await press('Send');
  await held.answer();

  expect(await screen.findByRole('heading', { name: 'Ask' })).toBeOnTheScreen();
  expect(screen.getByText('Who do we call?')).toBeOnTheScreen();
  expect(ask).toHaveBeenCalledTimes(1);
});

test('a reply that arrives late leaves the emergency text on the screen', async () => {
  const held = holdReply();
  await send('What should I ask?');
  await send('now she is choking');
  await held.answer();

  await screen.findByRole('heading', { name: 'Ask' });
  expect(screen.getByText('Call emergency services')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('now she is choking');
});

test('a slow call offers a retry, and the two answers are stored once', async () => {
  const held = holdReply();
  const timers = jest.spyOn(globalThis, 'setTimeout');
  await send('What should I ask?');
  const [turnSlow] = timers.mock.calls.find(([, delay]) => delay === 20_000);
  timers.mockRestore();
  act(turnSlow);
  expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();

  await press('Try again');
  await screen.findByRole('heading', { name: 'Ask' });
  await held.answer();
  expect(ask).toHaveBeenCalledTimes(2);
  expect((await binder.list(sam, 'assistantMessage')).records).toHaveLength(2);
});

test('a message past the limit is refused with its cause, and kept', async () => {
  await send('a '.repeat(25_001));

  expect(screen.getByText(/Too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message').props.value).toHaveLength(50_002);
  expect(ask).not.toHaveBeenCalled();
});
