import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';

import fc from 'fast-check';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';

import { requireCleanLog } from '../../e2e/support/leaks';
import { DAY } from '../src/utils/time';
import { allergy, edited, uploadForm } from './support/records';
import { openScene, outcome } from './support/scene';
import { PASSWORD } from './support/server';

const scene = await openScene();

// Taken from the app itself, so that a new route is tested without being listed.
const { paths } = (await scene.call('GET /openapi.json')).json<{ paths: Record<string, object> }>();
const ROUTES = Object.entries(paths).flatMap(([path, methods]) =>
  Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
);
const OPEN = ['GET /health', ...['signup', 'signin', 'reset', 'reset/confirm'].map((path) => `POST /auth/${path}`)];
const GUARDED = ROUTES.filter((route) => !OPEN.includes(route));

/** A valid body for each route that takes one. */
function bodiesFor({
  account: { email },
  sam,
  labs,
}: Awaited<ReturnType<typeof scene.family>>): Record<string, object> {
  return {
    'POST /auth/signup': { email, password: PASSWORD, disclaimerAcceptedAt: sam.updatedAt },
    'POST /auth/signin': { email, password: PASSWORD },
    'POST /auth/reset': { email },
    'POST /auth/reset/confirm': { email, code: '00000000', password: PASSWORD },
    'POST /auth/password': { current: PASSWORD, password: PASSWORD, eraseOthers: true },
    'DELETE /account': { password: PASSWORD },
    'POST /sync': { cursor: null, changes: [edited(labs, null), edited(sam, null)] },
    'PUT /entitlement': { active: true },
    'POST /assistant': {
      message: 'Hello',
      summary: { ageYears: 7, diagnoses: [], medications: [], journalCategories: [] },
    },
  };
}

test.each(GUARDED)(
  "%s refuses a missing, forged, expired or ended token, and another account's changes nothing",
  async (template) => {
    const expired = await scene.signUp();
    scene.pass(90 * DAY);
    const [family, ended, other] = [await scene.family(), await scene.signUp(), await scene.signUp()];
    const { account, labs, bytes } = family;
    await ended.call('POST /auth/signout');
    const claims = decodeJwt(account.token);
    const forged = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32));
    const route = template.replace('{id}', labs.id);
    const content = route === 'POST /documents' ? uploadForm(labs.id, bytes) : { body: bodiesFor(family)[route] };
    const view = async () => [
      (await account.sync()).changes,
      (await account.call('GET /entitlement')).json(),
      await family.hasBytes(),
    ];
    const before = await view();

    for (const token of [undefined, 'nonsense', forged, new UnsecuredJWT(claims).encode(), expired.token, ended.token])
      expect(await outcome(scene.call(route, { token, ...content }))).toBe('401 session_expired');
    const { rawPayload, headers } = await scene.call(route, { token: other.token, ...content });
    expect([bytes, account.email, labs.data.sha256 as string].filter((secret) => rawPayload.includes(secret))).toEqual(
      [],
    );
    expect(headers['cache-control']).toBe('no-store');
    expect(await view()).toEqual(before);
  },
);

const anything = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\0', '\ud800', 'a\0@b.c', '0000-01-01T00:00:00+23:59', 2 ** 53, -1),
);

/** The valid body with one value, at any depth, replaced. */
function damaged(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || !value || Object.keys(value).length === 0) return anything;
  const inside = Object.entries(value).map(([key, each]) =>
    damaged(each).map((bad) => Object.assign(structuredClone(value), { [key]: bad })),
  );
  return fc.oneof(anything, ...inside, ...inside);
}

test.each(ROUTES)('%s answers generated requests without a 500', async (template) => {
  const family = await scene.family();
  await family.account.subscribe();
  const isSync = template === 'POST /sync';
  const valid = isSync ? { cursor: null, changes: [allergy(family.sam)] } : bodiesFor(family)[template];
  const body = fc.oneof(
    { weight: 5, arbitrary: damaged(valid).map((each) => JSON.stringify(each)) },
    { weight: 1, arbitrary: fc.string() },
  );
  const type = fc.constantFrom(
    ...Array(8).fill('application/json'),
    'text/plain',
    'multipart/form-data',
    'multipart/form-data; boundary=a',
  );
  await fc.assert(
    fc.asyncProperty(body, type, fc.webSegment(), async (body, type, id) => {
      const reply = await scene.call(template.replace('{id}', id), {
        token: family.account.token,
        body,
        headers: { 'content-type': type },
      });
      expect(reply.statusCode).toBeLessThan(500);
      if (reply.statusCode >= 400)
        expect(reply.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    }),
    { seed: 1, numRuns: isSync ? 600 : 40 },
  );
});

test('a body with no end is refused at its limit, while it is still being sent', async () => {
  const family = await scene.family();
  const { account, labs, bytes } = family;
  const url = await scene.next().app.listen({ host: '127.0.0.1', port: 0 });
  const form = uploadForm(labs.id, bytes);
  const json = { headers: { 'content-type': 'application/json' }, body: Buffer.from('{"a":"') };
  const starts = [
    ...Object.keys(bodiesFor(family)).map((route) => ({ route, ...json })),
    { route: 'POST /documents', ...form, body: form.body.subarray(0, 1000) },
  ];
  for (const { route, headers, body } of starts) {
    const [method, path] = route.split(' ');
    const call = request(url + path, {
      method,
      headers: { ...headers, 'transfer-encoding': 'chunked', authorization: `Bearer ${account.token}` },
    });
    function* endless() {
      for (yield body; ;) yield Buffer.alloc(64 * 1024, 'a');
    }
    Readable.from(endless()).pipe(call);
    const [reply] = await once(call, 'response');
    call.on('error', () => {}).destroy();
    expect([route, reply.statusCode]).toEqual([route, 413]);
  }
});

test('a proxy or a foreign name is refused until the server is set up for it', async () => {
  expect(await outcome(scene.call('GET /health', { headers: { 'x-forwarded-for': '192.0.2.1' } }))).toBe(
    '403 proxy_not_trusted',
  );
  expect(await outcome(scene.call('GET /health', { headers: { host: 'elsewhere.example' } }))).toBe(
    '403 host_not_allowed',
  );
});

test('a database error that quotes health data is logged without it', async () => {
  const { account, sam } = await scene.family();
  await scene.services.db.script(
    "ALTER TABLE records ADD CONSTRAINT planted CHECK (kind <> 'allergy' OR body::int > 0)",
  );
  expect(await outcome(account.call('POST /sync?Penicillin', { cursor: null, changes: [allergy(sam)] }))).toBe(
    '500 internal',
  );
  await scene.services.db.script('ALTER TABLE records DROP CONSTRAINT planted');
  const log = scene.logLines.join('');
  expect(log).toContain('A call failed');
  expect(() => requireCleanLog(log, {})).not.toThrow();
});

test("the search that ends every server's test finds each kind of health data and secret", async () => {
  const { account, sam, labs, bytes } = await scene.family();
  const { passwordHash } = await scene.services.db.prisma.user.findFirstOrThrow();
  const { TOKEN_SECRET = '' } = scene.services.config;
  const secrets = [account.token, account.password, passwordHash, TOKEN_SECRET, ...(await scene.resetCodes(account))];
  for (const leak of [sam.data.name, allergy(sam).data.substance, labs.data, `${bytes}`, account.email, ...secrets])
    expect(() => requireCleanLog(JSON.stringify({ leak }), { TOKEN_SECRET })).toThrow('health data or a secret');
});
