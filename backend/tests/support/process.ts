import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

import { Server, type Settings } from '../../../e2e/support/server';
import { createPostgresDatabase, POSTGRES_URL } from './databases';

export function buildIfStale() {
  execFileSync('npm run build --silent server', {
    cwd: fileURLToPath(new URL('../../..', import.meta.url)),
    shell: true,
  });
}

/** The built command, not yet started. It is killed when the test ends. */
export function newServer(settings: Settings = {}) {
  const server = new Server({ NODE_OPTIONS: `--import=${new URL('disk.js', import.meta.url)}`, ...settings });
  onTestFinished(() => server.dispose());
  return server;
}

/** The settings for a database of this test's own, of the kind that this run is for. */
export async function newDatabase(): Promise<Settings> {
  if (!POSTGRES_URL) return {};
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(async () => void (await drop()));
  return { DATABASE_URL: url, TOKEN_SECRET: 'a secret for tests, and for nothing else' };
}

/** A way to the test database that can be cut and mended. */
export async function openLine(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  const relay = createServer((near) => {
    const far = connect(target);
    sockets.push(near, far);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const)
      from.on('error', () => to.destroy()).pipe(to);
  });
  const listen = (port: number) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  function cut() {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(cut);
  return { url: url.href, cut, mend: () => listen(Number(url.port)) };
}
