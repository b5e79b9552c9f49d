import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterAll, beforeAll } from 'vitest';

import { openTestServer } from '../support/server';

/** The real app on a loopback port, for the tests of the enclosing file or group. */
export function sharedServer() {
  const shared = { url: '' };
  let server;
  const balancer = createServer((request, response) => server.next().app.routing(request, response));
  // A test that is busy for a while must not find its connection closed under it.
  balancer.keepAliveTimeout = 0;
  beforeAll(async () => {
    server = await openTestServer();
    await once(balancer.listen(0, '127.0.0.1'), 'listening');
    shared.url = `http://127.0.0.1:${balancer.address().port}`;
  });
  afterAll(() => {
    balancer.close().closeAllConnections();
    return server.close();
  });
  return shared;
}
