import { readFile } from 'node:fs/promises';

import { AccountPage } from '../pages/account';
import { expect, expectAccessible, test } from '../support';

test('the emergency number starts from the region, and changes only when asked to', async ({ account, newDevice }) => {
  const { page } = await (await newDevice({ locale: 'en-AU' })).signIn(account);
  const app = new AccountPage(page);
  await app.button('Settings').click();
  await expect(app.button(/Emergency number\s*000/)).toBeVisible();
  await expectAccessible(page);

  await app.button(/Home country\s*Australia/).click();
  await page.getByRole('searchbox').fill('united k');
  await expectAccessible(page);
  await app.button('United Kingdom').click();
  await app.button('Use 999').click();

  await app.button(/Emergency number\s*999/).click();
  await app.field('Number to dial').fill('ambulance');
  await app.button('Save').click();
  await expect(page.getByText('Enter the digits to dial')).toBeVisible();
  await app.field('Number to dial').fill(' 1 1 2');
  await app.button('Save').click();
  await expect(app.button(/Emergency number\s*112/)).toBeVisible();

  await page.goto('/subscription');
  await expect(app.button('Call 112')).toBeVisible();
  await app.openSettings();
  await expect(app.button(/Home country\s*United Kingdom/)).toBeVisible();
});

test('"Download all my data" saves the server’s ZIP, and says so when it cannot', async ({ page, account, device }) => {
  await account.addProfile();
  await device.signIn(account);
  const app = new AccountPage(page);
  await app.button('Settings').click();
  const downloading = page.waitForEvent('download');
  await app.button(/Download all my data/).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^care-binder-\d{4}-\d\d-\d\d\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*records\.json/s);

  await device.goOffline();
  await app.button(/Download all my data/).click();
  await expect(page.getByText('could not reach the server')).toBeVisible();
});

test('Acceptance check 11: without a subscription the assistant is locked, and so is a second profile', async ({
  page,
  account,
  device,
}) => {
  const sam = await account.addProfile();
  await device.signIn(account);
  const app = new AccountPage(page);
  await page.goto(`/profiles/${sam}/binder`);
  await page.getByRole('tab', { name: 'Assistant' }).click();
  await expect(page.getByText('The assistant needs a subscription')).toBeVisible();
  await expect(app.button('Call 911')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expectAccessible(page);

  await page.goto('/');
  await app.button('Add profile').click();
  await expect(page.getByText('Another profile needs a subscription')).toBeVisible();
  await expect(app.field('Name')).toHaveCount(0);
  await expect(account.addProfile({ name: 'Ada' })).rejects.toThrow('subscription_required');

  await app.button('Turn on subscription').click();
  await app.button('Add profile').click();
  await expect(app.field('Name')).toBeVisible();
  expect((await account.api.getEntitlement()).active).toBe(true);
});

test('a lapse locks nothing that exists, and the gate holds offline', async ({ page, account, device }) => {
  await account.subscribe();
  await account.addProfile();
  const ada = await account.addProfile({ name: 'Ada' });
  await device.signIn(account);
  const app = new AccountPage(page);
  await app.button('Settings').click();
  await page.getByRole('checkbox', { name: 'Debug switch', checked: true }).click();
  await expect(page.getByText('Not subscribed')).toBeVisible();

  await page.goto(`/profiles/${ada}/form/profile/${ada}`);
  await app.field('Blood type').fill('AB-');
  await app.button('Save').click();
  await expect.poll(async () => (await account.record(ada)).data.bloodType).toBe('AB-');
  await page.goto(`/emergency/${ada}`);
  await expect(page.getByText('AB-')).toBeVisible();

  await device.goOffline();
  await page.goto('/');
  await app.button('Add profile').click();
  await expect(page.getByText('Another profile needs a subscription')).toBeVisible();
});

test.describe('where the operator sets subscriptions', () => {
  test.use({ serverSettings: { BILLING: 'operator' } });

  test('the app offers no purchase, and restores what was granted', async ({ page, account, device, server }) => {
    await device.signIn(account);
    const app = new AccountPage(page);
    await page.goto('/subscription');
    await expect(page.getByText('set by whoever runs it')).toBeVisible();
    await expect(app.button('Turn on subscription')).toHaveCount(0);

    await app.openSettings();
    await app.button('Restore subscription').click();
    await expect(page.getByText('This account has no subscription')).toBeVisible();
    await server.command('entitlement', 'grant', account.email);
    await app.button('Restore subscription').click();
    await expect(page.getByText('Subscribed', { exact: true })).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Debug switch' })).toHaveCount(0);
  });
});
