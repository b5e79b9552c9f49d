import { AccountPage } from '../pages/account';
import { BinderPage } from '../pages/BinderPage';
import { Account, expect, test } from '../support';

test('Acceptance check 1: a new account accepts the disclaimer, adds Sam and sees one card', async ({
  page,
  server,
}) => {
  const binder = new BinderPage(page);
  await new AccountPage(page).signUp(new Account(server));
  await expect(binder.text('Add the first person you care for')).toBeVisible();

  await binder.tap('Add profile');
  await binder.form.save({ Name: 'Sam', 'Date of birth': '2019-03-02' });
  await binder.tap('Skip for now');
  await expect(binder.form.button('Continue set-up')).toBeVisible();
  await binder.tap('Back');

  await expect(page.getByRole('button', { name: /^Emergency summary for/ })).toHaveCount(1);
  await expect(binder.row('Sam')).toContainText(/\d+ years · 2 March 2019Allergies not recorded/);
});

test('a child born this morning in Auckland is accepted and synced, and one born tomorrow is not', async ({
  account,
  newDevice,
}) => {
  const device = await newDevice({ timezoneId: 'Pacific/Auckland', locale: 'en-NZ' });
  const binder = new BinderPage(device.page);
  const todayThere = new Date().toLocaleDateString('en-CA', { timeZone: 'Pacific/Auckland' });
  await device.page.clock.setSystemTime(new Date(`${todayThere}T08:00+13:00`));
  await device.signIn(account);

  await binder.tap('Add profile');
  await binder.form.fill({ Name: 'Aroha', 'Date of birth': 'tomorrow', Weight: '3500' });
  await binder.tap('Save');
  await expect(binder.form.errors).toHaveText([/can’t be in the future/, /Check the unit/]);

  await binder.form.save({ 'Date of birth': todayThere.split('-').reverse().join('/'), Weight: '3,5' });
  await device.sync();
  expect((await account.records('profile')).map(({ data }) => data)).toEqual([
    {
      name: 'Aroha',
      dateOfBirth: todayThere,
      weightKg: 3.5,
      weighedOn: todayThere,
      noKnownAllergies: false,
      noMedications: false,
    },
  ]);
});

test('a weight typed in pounds is stored in kilograms, and looking at it in another unit changes nothing', async ({
  account,
  device,
  page,
}) => {
  const sam = await account.addProfile();
  const binder = new BinderPage(page);
  await device.signIn(account);

  await binder.tap('Edit Sam');
  await binder.form.save({ Unit: { choose: 'kg' }, Weight: '44' });
  await binder.tap('Edit Sam');
  await binder.form.fill({ Weight: '44.0', Unit: { choose: 'lb' } });
  await expect(binder.text('20 kg (44 lb)')).toBeVisible();
  await binder.form.save();
  await device.sync();
  const stored = await account.record(sam);
  expect(stored.data.weightKg).toBeCloseTo(19.958, 3);

  await binder.tap('Edit Sam');
  await binder.form.fill({ Unit: { choose: 'kg' } });
  await expect(binder.form.box('Weight')).toHaveValue('20');
  await binder.form.save();
  await device.sync();
  expect(await account.record(sam)).toEqual(stored);
});

test('a profile goes, with its records, only when its name is typed', async ({ account, device, page }) => {
  await account.add(await account.addProfile(), 'allergy', { substance: 'Latex', severity: 'severe' });
  const binder = new BinderPage(page);
  await device.signIn(account);
  await expect(binder.row('Sam')).toContainText('1 allergy · 1 severe');

  await binder.tap('Edit Sam', 'Delete profile');
  await binder.form.fill({ 'Type Sam to confirm': 'Pam' });
  await binder.tap('Delete for good');
  await expect(binder.form.errors).toContainText('That isn’t the name');

  await binder.form.fill({ 'Type Sam to confirm': 'sam ' });
  await binder.tap('Delete for good');
  await expect(binder.text('Add the first person you care for')).toBeVisible();
  await device.sync();
  expect(await account.records()).toEqual([]);
});

test('a sibling’s binder is two taps away and shows nothing of the first', async ({ account, device, page }) => {
  await account.subscribe();
  const sam = await account.addProfile();
  const ada = await account.addProfile({ name: 'Ada' });
  await account.add(sam, 'allergy', { substance: 'Penicillin', severity: 'severe' });
  const binder = new BinderPage(page);
  await device.signIn(account);
  await binder.openRows('Sam');
  await expect(binder.text('Penicillin')).toBeVisible();

  await binder.tap('Switch binder');
  await page.getByRole('dialog').getByRole('button', { name: /^Ada/ }).click();
  await expect(page).toHaveURL(`/profiles/${ada}/binder`);
  await expect(binder.row('Allergies')).toContainText('Allergies not recorded');
  await expect(binder.text('Penicillin')).toBeHidden();
});

test("a new weight shows today's date, and a corrected one can keep its own", async ({ account, device, page }) => {
  const sam = await account.addProfile({ weightKg: 2, weighedOn: '2020-06-01' });
  const { form } = new BinderPage(page);
  await device.signIn(account);
  await form.button('Edit Sam').click();
  await form.fill({ Weight: '20 kg' });
  await expect(form.box('Weighed on')).toHaveValue(/^\d+ \w+ (?!2020)\d+$/);
  await form.save({ 'Weighed on': '1 June 2020' });
  await expect
    .poll(async () => (await account.record(sam)).data)
    .toMatchObject({ weightKg: 20, weighedOn: '2020-06-01' });
});
