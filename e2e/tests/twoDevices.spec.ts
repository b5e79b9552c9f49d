import type { Page } from '@playwright/test';

import { AccountPage } from '../pages/account';
import { addAllergy } from '../pages/allergies';
import { FormPage } from '../pages/FormPage';
import { expect, expectAccessible, test } from '../support';

const button = (page: Page, name: string | RegExp) => new AccountPage(page).button(name);

test('a record added offline in one browser appears in a second', async ({ page, account, device, newDevice }) => {
  const sam = await account.addProfile();
  const [, second] = await Promise.all([device.signIn(account), newDevice().then((one) => one.signIn(account))]);
  await second.page.goto(`/profiles/${sam}/list/allergy`);

  await device.goOffline();
  await addAllergy(page, sam, 'Latex');
  await button(page, 'Offline. Open sync').click();
  await expect(page.getByText('Allergy: Latex')).toBeVisible();
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await expectAccessible(page);

  await device.goOnline();
  await expect(page.getByText('Up to date')).toBeVisible();
  await expect(page.getByText('Allergy: Latex')).toHaveCount(0);
  await second.sync();
  await expect(second.page.getByText('Latex')).toBeVisible();
});

test('the app opens and edits with the server stopped', async ({ page, account, device, server }) => {
  const sam = await account.addProfile();
  await device.signIn(account);
  await device.installed();
  await server.stop();

  await addAllergy(page, sam, 'Latex');
  await page.goto(`/profiles/${sam}/list/allergy`);
  await expect(page.getByText('Latex')).toBeVisible();
  await button(page, 'Offline. Open sync').click();

  await server.start();
  await button(page, 'Sync now').click();
  await expect(page.getByText('Up to date')).toBeVisible();
  expect(await account.records('allergy')).toMatchObject([{ data: { substance: 'Latex' } }]);
});

test('two offline devices edit one medication, and the losing edit is restored', async ({
  page,
  account,
  device,
  newDevice,
}) => {
  const sam = await account.addProfile();
  const id = await account.add(sam, 'medication', { name: 'Baclofen', dose: '5 mg', frequency: 'Twice a day' });
  const [, second] = await Promise.all([device.signIn(account), newDevice().then((one) => one.signIn(account))]);
  const notesOnServer = async () => (await account.record(id)).data.notes;
  for (const [one, notes] of [
    [device, 'Give with food'],
    [second, 'Give before food'],
  ] as const) {
    await one.goOffline();
    await one.page.goto(`/profiles/${sam}/form/medication/${id}`);
    await new FormPage(one.page).save({ Notes: notes });
  }
  for (const one of [second, device]) {
    await one.goOnline();
    await one.sync();
  }
  expect(await notesOnServer()).toBe('Give before food');

  const conflict = button(page, /Changed on two devices\s*Medication: Baclofen/);
  await conflict.click();
  await expect(page.getByText('Give before food')).toBeVisible();
  await expect(page.getByText('Give with food')).toBeVisible();
  await expect(page.getByText('with', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Dismiss and keep current').click();
  await expect(conflict).toHaveCount(0);
  await button(page, 'Undo').click();
  await conflict.click();
  await button(page, 'Restore other version').click();
  await expect.poll(notesOnServer).toBe('Give with food');
  await button(page, 'Undo').click();
  await expect.poll(notesOnServer).toBe('Give before food');
  await conflict.click();
  await button(page, 'Restore other version').click();
  await expect.poll(notesOnServer).toBe('Give with food');

  await second.sync();
  await expect(second.page.getByText('Changed on two devices')).toHaveCount(0);
  await second.page.goto(`/profiles/${sam}/view/medication/${id}`);
  await expect(second.page.getByText('Give with food')).toBeVisible();
});

test('a refused profile says why, counts as unsent, and goes once the cause is fixed', async ({
  page,
  account,
  device,
}) => {
  await device.signIn(account);
  await device.goOffline();
  await account.addProfile();
  const app = new AccountPage(page);
  await app.button('Add profile').click();
  await new FormPage(page).save({ Name: 'Ada', 'Date of birth': '2021-06-01' });
  await device.goOnline();

  await app.openSettings();
  await app.button('Sign out').click();
  await expect(page.getByText('The server does not have 1 change from this device.')).toBeVisible();
  await app.button('Cancel').click();

  await app.button('Back').click();
  await page.getByText('Ada', { exact: true }).click();
  await app.button(/Only on this device/).click();
  await expect(page.getByText('This needs a subscription.')).toBeVisible();
  await expectAccessible(page);
  await app.button('See subscription: Profile: Ada').click();
  await app.button('Turn on subscription').click();
  await expect(page.getByText('Up to date')).toBeVisible();
  expect(await account.records('profile')).toHaveLength(2);
});

test('the app calls no host but its server', async ({ page, context, account, device, server }) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  // A content security policy would stop a call before it became a request.
  const blocked: string[] = [];
  page.on(
    'console',
    (message) => void (/Content.Security.Policy/i.test(message.text()) && blocked.push(message.text())),
  );
  await account.subscribe();
  const { profileIds } = await account.addFamily({ files: 3 });
  await device.signIn(account);

  await page.goto(`/profiles/${profileIds[0]}/binder`);
  for (const name of ['Journal', 'Emergency', 'Documents', 'Assistant', 'Binder']) {
    await page.getByRole('tab', { name }).click();
    await device.sync();
  }
  await device.goOffline();
  await device.goOnline();
  await new AccountPage(page).openSettings();
  await device.sync();

  origins.delete('null');
  expect([...origins]).toEqual([server.url]);
  expect(blocked).toEqual([]);
});
