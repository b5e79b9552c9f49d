import { afterAll, beforeAll } from 'vitest';

import { openTestServer } from '../support/server';

/** The real app on a loopback port, for the tests of the enclosing file or group. */
export function sharedServer() {
  const shared = { url: '' };
  let server;
  beforeAll(async () => {
    server = await openTestServer();
    shared.url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  });
  afterAll(() => server.close());
  return shared;
}
