import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { afterAll, expect, test } from 'vitest';

import { createApi, OfflineError, refusalMessage, TooLargeError } from '..';

let answer: [status: number, body: string] | undefined;
const server = createServer((request, response) =>
  answer ? response.writeHead(answer[0]).end(answer[1]) : request.destroy(),
).listen(0, '127.0.0.1');
await once(server, 'listening');
afterAll(() => void server.close());
const api = createApi({ baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}` });

function failureOf(given: typeof answer) {
  answer = given;
  return api.sync({ cursor: null, changes: [] }).catch((error) => error);
}

test.each<[string, typeof answer]>([
  ['a dropped connection', undefined],
  ["a portal's page", [200, '<html>Accept the terms']],
  ["a portal's 401", [401, 'Log in to the Wi-Fi']],
  ["another service's JSON", [200, '{"captive":true}']],
  ["a proxy's error page", [502, '<h1>Bad Gateway</h1>']],
])('%s counts as being offline', async (_name, given) => {
  expect(await failureOf(given)).toBeInstanceOf(OfflineError);
});

test("a 413 is too large, even as a proxy's page", async () => {
  expect(await failureOf([413, '<h1>Too large</h1>'])).toBeInstanceOf(TooLargeError);
});

test('a refusal keeps its status, code and fields', async () => {
  const refusal = { code: 'invalid', message: 'No', fields: { email: 'Needed' } };
  expect(await failureOf([400, JSON.stringify(refusal)])).toMatchObject({ status: 400, ...refusal });
});

test('a code from a newer server still has words', () => {
  expect(refusalMessage('something_new')).toBe(refusalMessage('invalid'));
});
