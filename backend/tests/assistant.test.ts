import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { t } from '@care-binder/core/i18n';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { chatModel } from '../src/services/assistant/chatModel';
import { DAY, later } from '../src/utils/time';
import { openTestServer, type TestAccount, type TestServer } from './support/server';

const summary = {
  ageYears: 7,
  diagnoses: ['Epilepsy'],
  medications: ['Clobazam'],
  journalCategories: ['sleep' as const],
};
const completion = (content: string) => JSON.stringify({ choices: [{ message: { content } }] });

let now = new Date();
let received: { url?: string; authorization?: string; body: { messages: { content: string }[] } }[];
let answer: (response: ServerResponse) => unknown;
const mock = createServer(async (request, response) => {
  received.push({
    url: request.url,
    authorization: request.headers.authorization,
    body: (await json(request)) as never,
  });
  answer(response);
});

let url: string;
let canned: TestServer;
/** A second instance on the same database, with the mock as its model. */
let chat: TestServer;
let account: TestAccount;

beforeAll(async () => {
  await once(mock.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${(mock.address() as AddressInfo).port}/v1`;
  canned = await openTestServer({ now: () => now });
  const settings = { ASSISTANT_URL: url, ASSISTANT_MODEL: 'small', ASSISTANT_KEY: 'secret-key' };
  chat = await openTestServer({ now: () => now, db: canned.services.db, settings });
});

afterAll(async () => {
  mock.closeAllConnections();
  mock.close();
  await chat.close();
  await canned.close();
});

beforeEach(async () => {
  await canned.reset();
  received = [];
  answer = (response) => response.end(completion('A list.'));
  account = await canned.signUp({ subscribed: true });
});

const ask = (server: TestServer, message: string, more = {}) =>
  server.call('POST /assistant', { token: account.token, body: { message, summary, ...more } });
const counted = () => canned.services.db.prisma.assistantCall.count();

describe('the assistant', () => {
  it.each([
    ['What should I track?', /What to track.*Epilepsy.*Clobazam.*Sleep: 1 entry/s],
    ['Prepare for my next visit', /Bring.*Clobazam.*plan for Epilepsy\?/s],
    ['Where do insurance papers go?', /Keeping papers in order/],
    ['Hello', /I can help you decide what to track/],
  ])('answers “%s” from the summary, and ends with the providers line', async (message, expected) => {
    const { text, emergency } = (await ask(canned, message)).json();
    expect(text).toMatch(expected);
    expect([text.endsWith(t('assistant.providersLine')), emergency]).toEqual([true, false]);
  });

  it('refuses any field beyond the message and the four of the summary', async () => {
    for (const more of [{ name: 'Sam' }, { summary: { ...summary, documents: [] } }, { message: ' ' }]) {
      expect((await ask(chat, 'Hello', more)).statusCode).toBe(400);
    }
    expect(received).toEqual([]);
  });

  it('needs a subscription, except for emergency words, which reach no model', async () => {
    await account.subscribe(false);
    expect((await ask(chat, 'Hello')).statusCode).toBe(403);
    expect((await ask(chat, 'He is NOT BREATHING')).json()).toMatchObject({ emergency: true });
    expect([received, await counted()]).toEqual([[], 0]);
  });

  it('declines a dosing question before any model sees it', async () => {
    for (const server of [canned, chat]) {
      expect((await ask(server, 'How much Tylenol can I give?')).json().text).toContain('save it to Questions');
    }
    expect(received).toEqual([]);
  });

  it('answers exactly 30 of 40 calls made at once on two instances, and more a day later', async () => {
    const replies = await Promise.all(
      Array.from({ length: 40 }, (_, index) => ask(index % 2 ? canned : chat, 'Hello')),
    );
    expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([
      ...Array(30).fill(200),
      ...Array(10).fill(429),
    ]);
    expect((await ask(canned, 'seizure')).json()).toMatchObject({ emergency: true });
    const other = await canned.signUp({ subscribed: true });
    expect((await other.call('POST /assistant', { message: 'Hello', summary })).statusCode).toBe(200);

    now = later(now, DAY - 1);
    expect((await ask(canned, 'Hello')).statusCode).toBe(429);
    now = later(now, 1);
    expect((await ask(canned, 'Hello')).statusCode).toBe(200);
  });
});

describe('a chat-completions server', () => {
  it('is sent the rules, the summary and the message, and its reply gains the providers line', async () => {
    expect((await ask(chat, 'Hello')).json().text).toBe(`A list.\n\n${t('assistant.providersLine')}`);
    const rules = expect.stringMatching(/Never give a diagnosis.*dosing.*treatment advice.*"Clobazam"/s);
    const messages = [
      { role: 'system', content: rules },
      { role: 'user', content: 'Hello' },
    ];
    expect(received).toEqual([
      { url: '/v1/chat/completions', authorization: 'Bearer secret-key', body: { model: 'small', messages } },
    ]);
  });

  it.each<[string, typeof answer]>([
    ['refuses', (response) => response.writeHead(500).end('Clobazam')],
    ['sends something else', (response) => response.end('Clobazam')],
    ['sends an empty reply', (response) => response.end(completion(' '))],
    ['redirects', (response) => response.writeHead(307, { location: '/elsewhere' }).end()],
    ['hangs up', (response) => response.destroy()],
  ])('that %s gives a 502, which is not counted', async (_how, failure) => {
    answer = failure;
    const reply = await ask(chat, 'Hello');
    expect([reply.statusCode, reply.json().code, await counted(), received.length]).toEqual([
      502,
      'assistant_unavailable',
      0,
      1,
    ]);
  });

  it('that never answers is given up on', async () => {
    answer = () => {};
    await expect(chatModel({ url, timeoutMs: 50 }).reply('Hello', summary)).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });
});
