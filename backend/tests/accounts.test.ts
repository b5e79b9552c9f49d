import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, test } from 'vitest';

import { DAY, MINUTE } from '../src/utils/time';
import { document, uploadForm } from './support/records';
import { openScene, outcome } from './support/scene';
import { openTestServer, PASSWORD } from './support/server';

const scene = await openScene();
const post = (path: string, body: object, remoteAddress?: string) =>
  scene.call(`POST /auth/${path}`, { body, remoteAddress });
const signIn = (email: string, password = PASSWORD, address?: string) => post('signin', { email, password }, address);
const confirm = (email: string, code: string, address?: string) =>
  outcome(post('reset/confirm', { email, code, password: 'a new password' }, address));
const stateOf = (token: string) => outcome(scene.call('GET /entitlement', { token }));
const newToken = async (email: string, password?: string) => (await signIn(email, password)).json().token as string;
const beside = (settings: Record<string, string>) => openTestServer({ db: scene.services.db, settings });

test('capitals and spaces make no second account, and a password counts past its 72nd byte', async () => {
  const long = 'x'.repeat(72);
  await scene.signUp({ email: 'mum@example.com', password: `${long}a` });
  expect(await outcome(signIn('Mum@Example.com ', `${long}a`))).toBe('200');
  expect(await outcome(signIn('mum@example.com', `${long}b`))).toBe('401 wrong_credentials');
  await expect(scene.signUp({ email: 'MUM@example.com' })).rejects.toThrow('email_taken');
  expect(Object.keys((await post('signup', { email: 'mum', password: 'short' })).json().fields).sort()).toEqual([
    'disclaimerAcceptedAt',
    'email',
    'password',
  ]);
});

test('use renews a session, and 90 idle days end it', async () => {
  const { token } = await scene.signUp();
  for (const [days, state] of [
    [89, '200'],
    [89, '200'],
    [90, '401 session_expired'],
  ] as const) {
    scene.pass(days * DAY);
    expect(await stateOf(token)).toBe(state);
  }
});

test('a new password ends the other sessions, and can erase even one that had already ended', async () => {
  const account = await scene.signUp();
  const lost = await newToken(account.email);
  const change = (more: object) =>
    outcome(account.call('POST /auth/password', { current: PASSWORD, password: PASSWORD, ...more }));
  expect(await change({ current: 'wrong' })).toBe('403 wrong_password');
  await change({});
  expect(await stateOf(lost)).toBe('401 session_expired');
  await change({ eraseOthers: true });
  expect([await stateOf(lost), await stateOf(account.token)]).toEqual(['401 device_erased', '200']);
});

test('a reset code works once, ends every session, and does not erase the device that used it', async () => {
  const account = await scene.signUp();
  const { email, token } = account;
  const [lost, [code]] = [await newToken(email), await scene.resetCodes(account)];
  await account.call('POST /auth/reset/confirm', { email, code, password: 'my new password', eraseOthers: true });
  expect([await stateOf(token), await stateOf(lost)]).toEqual(['401 session_expired', '401 device_erased']);
  expect(await confirm(email, code!)).toBe('400 reset_code_invalid');
  expect(await stateOf(await newToken(email, 'my new password'))).toBe('200');
});

test('a reset code dies with time or with tries from many addresses', async () => {
  const [slow, hunted] = [await scene.signUp(), await scene.signUp()];
  const [[slowCode], [huntedCode]] = [await scene.resetCodes(slow), await scene.resetCodes(hunted)];
  await Promise.all(Array.from({ length: 20 }, (_, at) => confirm(hunted.email, '00000000', `192.0.2.${at}`)));
  expect(await confirm(hunted.email, huntedCode!)).toBe('400 reset_code_invalid');
  scene.pass(31 * MINUTE);
  expect(await confirm(slow.email, slowCode!)).toBe('400 reset_code_invalid');
});

test('a stranger meets the same limits with or without an account, and never locks its owner out', async () => {
  const account = await scene.signUp();
  const [code] = await scene.resetCodes(account);
  const tries = async (length: number, guess: () => Promise<string>) =>
    (await Promise.all(Array.from({ length }, guess))).sort();
  const pester = (email: string) =>
    Promise.all([
      tries(12, () => outcome(signIn(email, 'a guess', '192.0.2.1'))),
      tries(12, () => outcome(post('reset', { email }, '192.0.2.1'))),
      tries(7, () => confirm(email, '00000000', '192.0.2.1')),
    ]);
  const answers = await pester(account.email);
  expect(await pester('nobody@example.com')).toEqual(answers);
  expect(answers.map((each) => each.filter((answer) => answer === '429 too_many_tries').length)).toEqual([2, 2, 2]);
  expect(await outcome(signIn(account.email))).toBe('200');
  expect(await scene.resetCodes(account)).toHaveLength(3);
  expect(await confirm(account.email, code!)).toBe('200');
});

test('a family behind one address meets no limit by signing in, syncing or moving files', async () => {
  const { account, sam, bytes } = await scene.family();
  const atHome = { token: account.token, remoteAddress: '192.0.2.9' };
  const signIns = Array.from({ length: 120 }, () => outcome(signIn(account.email, PASSWORD, atHome.remoteAddress)));
  const outcomes = new Set(await Promise.all(signIns));
  for (const scan of Array.from({ length: 120 }, () => document(sam, bytes))) {
    outcomes.add(await outcome(scene.call('POST /sync', { ...atHome, body: { cursor: null, changes: [scan] } })));
    outcomes.add(await outcome(scene.call('POST /documents', { ...atHome, ...uploadForm(scan.id, bytes) })));
    outcomes.add(await outcome(scene.call(`GET /documents/${scan.id}/file`, atHome)));
  }
  expect([...outcomes].filter((each) => !each.startsWith('2'))).toEqual([]);
});

test('after account deletion only its id remains, and the email starts empty', async () => {
  const { account, hasBytes } = await scene.family();
  await scene.resetCodes(account);
  expect(await outcome(account.call('DELETE /account', { password: 'wrong' }))).toBe('403 wrong_password');
  expect(await outcome(account.call('DELETE /account', { password: PASSWORD }))).toBe('200');
  const { server, deleted_users, attempts, ...tables } = await scene.snapshot();
  expect(new Set(Object.values(tables))).toEqual(new Set(['[]']));
  expect(attempts).not.toContain(scene.services.tokens.digest(account.email));
  expect(await hasBytes()).toBe(false);
  // Only its jobs can clear the outbox of another instance.
  if (scene.instances.length > 1) await scene.runJobs();
  expect(scene.pathsIn('outbox').join()).not.toContain(account.id);
  expect(await stateOf(account.token)).toBe('401 account_deleted');
  expect((await (await scene.signUp({ email: account.email })).sync()).changes).toEqual([]);
});

test('an account that a restore lost is not taken for a deleted one', async () => {
  const { token } = await scene.signUp();
  await scene.reset();
  expect(await stateOf(token)).toBe('401 session_expired');
});

test('a public server takes only listed emails, and leaves subscriptions to its operator', async () => {
  const open = await beside({ PUBLIC_URL: 'https://binder.example.com', SIGNUP: 'Mum@example.com, dad@example.com' });
  await expect(open.signUp()).rejects.toThrow('signup_closed');
  const account = await open.signUp({ email: 'mum@example.com' });
  expect(await outcome(account.call('PUT /entitlement', { active: true }))).toBe('403 billing_by_operator');
  const local = await scene.call('PUT /entitlement', { token: account.token, body: { active: true } });
  expect(local.json()).toEqual({ active: true, expiresAt: null, source: 'local' });
  await open.close();
});

test('with SMTP_URL the code goes by mail', async () => {
  const mails: string[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => void text(stream).then((mail) => mails.push(mail) && done()),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mailing = await beside({
    SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    MAIL_FROM: 'binder@example.com',
  });
  const { email } = await mailing.signUp();
  await mailing.call('POST /auth/reset', { body: { email } });
  await mailing.close();
  smtp.close();
  expect(mails[0]).toContain('From: binder@example.com');
  expect(await confirm(email, /code is (\d+)/.exec(mails[0]!)![1]!)).toBe('200');
});
