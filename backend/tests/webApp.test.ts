import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

import { afterAll, expect, test } from 'vitest';

import { openTestServer } from './support/server';

const folder = mkdtempSync(join(tmpdir(), 'care-binder-web-'));
mkdirSync(join(folder, '_expo'));
const files = {
  'index.html': '<p>app',
  'sw.js': 'worker',
  '_expo/a1.js': 'code',
  '_expo/a1.js.br': brotliCompressSync('code'),
};
for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
const server = await openTestServer({ settings: { WEB_DIR: folder } });
afterAll(() => server.close().then(() => rmSync(folder, { recursive: true })));

test.each(['/', '/settings', '/sync', '/profiles/1/binder?q=a.b'])(
  '%s gives the app, checked again at each visit',
  async (path) => {
    const { statusCode, body, headers } = await server.call(`GET ${path}`, {
      headers: { 'accept-encoding': 'br, gzip' },
    });
    expect([statusCode, body, headers['cache-control']]).toEqual([200, '<p>app', 'no-cache']);
    expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  },
);

test('a hashed file is precompressed and cached for good, and the service worker is not', async () => {
  const { rawPayload, headers } = await server.call('GET /_expo/a1.js', { headers: { 'accept-encoding': 'br' } });
  expect(brotliDecompressSync(rawPayload).toString()).toBe('code');
  expect(headers).toMatchObject({
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await server.call('GET /sw.js')).headers['cache-control']).toBe('no-cache');
});

test.each(['GET /_expo/old.js', 'GET /assets/old', 'GET /missing.png', 'POST /nothing'])(
  '%s is a coded 404 that is not cached',
  async (route) => {
    const reply = await server.call(route);
    expect([reply.statusCode, reply.json().code, reply.headers['cache-control']]).toEqual([
      404,
      'not_found',
      'no-store',
    ]);
  },
);
