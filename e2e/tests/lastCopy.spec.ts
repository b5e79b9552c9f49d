import { rm } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { AccountPage } from '../pages/account';
import { addAllergy } from '../pages/allergies';
import { Account, expect, expectAccessible, test } from '../support';

const EMPTY_LIST = 'Add the first person you care for';
const newPassword = 'a new password';

/** As when the other parent changes the password. */
async function expireSession(account: Account, page: Page): Promise<void> {
  await account.api.changePassword({ current: account.password, password: newPassword });
  await page.context().setOffline(false);
  await page.goto('/');
  await expect(page.getByText('Your binder is still on this device.')).toBeVisible();
}

test('a 401 keeps the binder and its unsent edit, and Emergency opens from the sign-in screen', async ({
  page,
  account,
  device,
}) => {
  const sam = await account.addProfile();
  await device.signIn(account);
  await device.goOffline();
  await addAllergy(page, sam, 'Latex');
  await expireSession(account, page);
  await expectAccessible(page);

  const app = new AccountPage(page);
  await device.goOffline();
  await page.reload();
  await app.button('Emergency for Sam').click();
  await expect(page.getByText('Latex')).toBeVisible();
  await app.button('Back').click();

  await device.goOnline();
  await expect(app.field('Email')).toHaveValue(account.email);
  await app.submitSignIn({ email: account.email, password: newPassword });
  await expect.poll(() => account.records('allergy')).toMatchObject([{ data: { substance: 'Latex' } }]);
});

test('removing the binder after a 401 counts every record as unsent', async ({ page, account, device }) => {
  await account.add(await account.addProfile(), 'diagnosis', { name: 'Epilepsy' });
  await device.signIn(account);
  await expireSession(account, page);

  const app = new AccountPage(page);
  await app.button('Remove this binder from this device').click();
  await expect(page.getByText('may have the only copy of 2 records')).toBeVisible();
  await app.button('Remove anyway').click();
  await expect(app.button('Emergency for Sam')).toHaveCount(0);
  await page.reload();
  await expect(app.field('Email')).toHaveValue('');
  await expect(page.getByText('Sam')).toHaveCount(0);
});

test('signing out warns while an edit is unsent, and otherwise sends it first and wipes', async ({
  page,
  account,
  device,
}) => {
  const sam = await account.addProfile();
  await device.signIn(account);
  await page.route('**/sync', (route) => (route.request().method() === 'POST' ? route.abort() : route.fallback()));
  await addAllergy(page, sam, 'Latex');

  const app = new AccountPage(page);
  await app.openSettings();
  await app.button('Sign out').click();
  await expect(page.getByText('may have the only copy of 2 records')).toBeVisible();
  await expectAccessible(page);
  await app.button('Cancel').click();

  await page.unroute('**/sync');
  await app.button('Sign out').click();
  await expect(page.getByText('Everything is on the server.')).toBeVisible();
  expect(await account.records('allergy')).toHaveLength(1);
  const ended = page.waitForResponse('**/auth/signout');
  await app.button('Sign out and remove').click();
  expect((await ended).status()).toBe(200);
  await app.button('Sign in').waitFor();
  await expect(page.getByText('Sam')).toHaveCount(0);
});

test('signing in as someone else asks first, and never hands them the binder', async ({
  page,
  account,
  device,
  server,
}) => {
  await account.subscribe();
  await account.addProfile();
  const stranger = await new Account(server).signUp();
  await device.signIn(account);
  await expireSession(account, page);

  const app = new AccountPage(page);
  await app.submitSignIn(stranger);
  await expect(page.getByText(`belongs to ${account.email}`)).toBeVisible();
  await expect(app.button('Move this binder into this account')).toHaveCount(0);
  await app.button('Cancel').click();
  await expect(app.button('Emergency for Sam')).toBeVisible();

  await app.button('Sign in').click();
  await app.button('Remove it and continue').click();
  await expect(page.getByText(EMPTY_LIST)).toBeVisible();
  await device.sync();
  expect(await stranger.records()).toEqual([]);
  await app.button('Settings').click();
  await expect(page.getByText('Not subscribed')).toBeVisible();
});

test.describe('when the server is lost for good', () => {
  test.use({ serverSettings: {} });

  test('a device refills the new one, but only when asked to', async ({ page, account, device, server }) => {
    const family = await account.addFamily();
    await device.signIn(account);
    await server.kill();
    await rm(server.dataDir, { recursive: true });
    await server.start();

    const app = new AccountPage(page);
    await page.reload();
    await app.submitSignUp(account);
    await expect(page.getByText('so this may be the only copy')).toBeVisible();
    await expectAccessible(page);
    account.token = (await account.api.signIn(account)).token;
    await app.button('Cancel').click();
    await app.button('Back').click();
    await app.submitSignIn(account);
    await app.button('Move this binder into this account').waitFor();
    expect(await account.records()).toEqual([]);

    await app.button('Move this binder into this account').click();
    await app.button('Settings').waitFor();
    await device.sync();
    const contentOf = (records: readonly { id: string; data: object }[]) =>
      Object.fromEntries(records.map(({ id, data }) => [id, data]));
    expect(contentOf(await account.records())).toEqual(contentOf(family.records));
  });
});
