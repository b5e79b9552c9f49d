import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { AccountPage } from '../pages/account';
import { expect, expectAccessible, test, type Server } from '../support';

const EMPTY_LIST = 'Add the first person you care for';
const password = 'correct horse battery';

async function resetCodeFor(server: Server, email: string): Promise<string | undefined> {
  const outbox = join(server.dataDir, 'outbox');
  for (const name of await readdir(outbox).catch(() => [])) {
    const mail = await readFile(join(outbox, name), 'utf8');
    if (mail.includes(email))
      return /\b\d{4} ?\d{4}\b/.exec(
        mail
          .split(/\r?\n\r?\n/)
          .slice(1)
          .join('\n'),
      )?.[0];
  }
}

test('the disclaimer comes before anything else, once, and its time goes with the sign-up', async ({ page }) => {
  const app = new AccountPage(page);
  await page.goto('/sign-up');
  await expect(page.getByText('It gives no medical advice, diagnosis or treatment.')).toBeVisible();
  await expect(page.getByText('call emergency services on 911')).toBeVisible();
  await expect(app.field('Email')).toHaveCount(0);
  await expectAccessible(page);

  const before = Date.now();
  await app.button('I understand and accept').click();
  await app.button('Sign in').waitFor();
  const after = Date.now();
  await page.reload();
  await app.button('Sign in').waitFor();
  await expectAccessible(page);

  const reply = page.waitForResponse('**/auth/signup');
  await app.submitSignUp({ email: `${randomUUID()}@example.com`, password });
  const acceptedAt = Date.parse((await (await reply).json()).user.disclaimerAcceptedAt);
  expect(acceptedAt).toBeGreaterThanOrEqual(before);
  expect(acceptedAt).toBeLessThanOrEqual(after);
  await expect(page.getByText(EMPTY_LIST)).toBeVisible();
});

test('sign-up names each fault beside its field and keeps what was typed', async ({ page, account }) => {
  const app = new AccountPage(page);
  await app.acceptDisclaimer();
  await app.submitSignUp({ email: 'mum@example', password: 'short' });
  await expect(page.getByText('Enter an email address, such as name@example.com.')).toBeVisible();
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await expect(app.field('Email')).toHaveValue('mum@example');
  await expectAccessible(page);

  await app.field('Email').fill(account.email);
  await app.field('Password').fill(password);
  await app.field('Password').press('Enter');
  await expect(page.getByText('This email already has an account.')).toBeVisible();

  await app.button('Show password').click();
  await expect(app.field('Password')).not.toHaveAttribute('type', 'password');
  await expect(app.field('Password')).toHaveValue(password);
});

test('capitals and a trailing space in the email are the same account, and every byte of a password counts', async ({
  page,
  account,
}) => {
  const long = 'x'.repeat(72);
  await account.addProfile();
  await account.api.changePassword({ current: account.password, password: `${long}right` });
  const email = `${account.email.toUpperCase()} `;
  const app = new AccountPage(page);
  await app.acceptDisclaimer();

  await app.submitSignIn({ email, password: `${long}wrong` });
  await expect(page.getByText('That email and password do not match.')).toBeVisible();
  await app.submitSignIn({ email, password: `${long}right` });
  await expect(page.getByText('Sam', { exact: true })).toBeVisible();
});

test('sign-in with no server in reach says so, and works when tried again', async ({ page, account }) => {
  const app = new AccountPage(page);
  await app.acceptDisclaimer();
  await page.route('**/health', (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }));
  await app.submitSignIn(account);
  await expect(page.getByText('could not reach the server')).toBeVisible();

  await page.unroute('**/health');
  await app.button('Sign in').click();
  await expect(page.getByText(EMPTY_LIST)).toBeVisible();
});

test('a forgotten password is reset with the code from the outbox', async ({ page, account, server }) => {
  await account.addProfile();
  const app = new AccountPage(page);
  await app.acceptDisclaimer();
  await app.field('Email').fill(`${account.email.toUpperCase()} `);
  await app.button('Forgot your password?').click();
  await app.button('Send code').click();
  await expect(page.getByText('ask whoever runs the server')).toBeVisible();
  await expect.poll(() => resetCodeFor(server, account.email)).toBeDefined();

  await app.field('Code from the email').fill('00000000');
  await app.field('New password').fill('a new password');
  await app.button('Set password and sign in').click();
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await expectAccessible(page);

  await app.field('Code from the email').fill((await resetCodeFor(server, account.email))!);
  await app.button('Set password and sign in').click();
  await expect(page.getByText('Sam', { exact: true })).toBeVisible();
  await expect(account.api.signIn(account)).rejects.toMatchObject({ code: 'wrong_credentials' });
});

test('Acceptance check 12: after the account is deleted, the same email starts empty', async ({
  page,
  account,
  device,
  newDevice,
}) => {
  await account.addProfile();
  const [, other] = await Promise.all([device.signIn(account), newDevice().then((one) => one.signIn(account))]);
  const app = new AccountPage(page);
  await app.button('Settings').click();
  await app.button('Delete account').click();
  await app.field('Password').fill('not my password');
  await expectAccessible(page);
  await app.button('Delete my account').click();
  await app.button('Delete everything').click();
  await expect(page.getByText('That is not your current password.')).toBeVisible();

  await app.field('Password').fill(account.password);
  await app.button('Delete my account').click();
  await app.button('Delete everything').click();
  await expect(page.getByText('This account was deleted.')).toBeVisible();
  await app.submitSignIn(account);
  await expect(page.getByText('That email and password do not match.')).toBeVisible();
  await app.submitSignUp(account);
  await expect(page.getByText(EMPTY_LIST)).toBeVisible();

  await other.page.reload();
  await expect(other.page.getByText('This account was deleted.')).toBeVisible();
  await expect(other.page.getByText('Sam')).toHaveCount(0);
});

test('changing the password can erase a lost phone, and spares this one', async ({
  page,
  account,
  device,
  newDevice,
}) => {
  const sam = await account.addProfile();
  const [, lost] = await Promise.all([device.signIn(account), newDevice().then((one) => one.signIn(account))]);
  const app = new AccountPage(page);
  await app.button('Settings').click();
  await app.button('Change password').click();
  await app.field('Current password').fill(account.password);
  await app.field('New password').fill('a new password');
  await page.getByRole('checkbox', { name: 'Also erase my other devices' }).click();
  await expectAccessible(page);
  await app.button('Save new password').click();
  await expect(page.getByText('Your other devices will be erased.')).toBeVisible();

  await lost.page.reload();
  await expect(lost.page.getByText('This device was signed out and erased')).toBeVisible();
  await lost.page.goto(`/emergency/${sam}`);
  await expect(lost.page.getByRole('button', { name: 'Call 911' })).toBeVisible();
  await expect(lost.page.getByText('Sam')).toHaveCount(0);
  expect(await lost.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('token');

  await device.sync();
  await app.button('Back').click();
  await expect(page.getByText('Sam', { exact: true })).toBeVisible();
});
