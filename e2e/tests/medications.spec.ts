import { BinderPage } from '../pages/BinderPage';
import { expect, test as base } from '../support';

const test = base.extend<{ binder: BinderPage }>({
  binder: async ({ account, device, page }, use) => {
    const sam = await account.addProfile();
    await account.add(sam, 'medication', { name: 'Baclofen', dose: '5 mg', frequency: 'Twice a day', use: 'daily' });
    await account.add(sam, 'medication', { name: 'Diazepam', dose: '10 mg', frequency: 'Once', use: 'rescue' });
    const binder = new BinderPage(page);
    await device.signIn(account);
    await binder.openRows('Sam', 'Medications');
    await use(binder);
  },
});

test('after 5 mg is changed to 7.5 mg today, one dose is current and yesterday still reads 5 mg', async ({
  binder,
  page,
}) => {
  await binder.openRows('Baclofen');
  await binder.tap('Change dose');
  await expect(binder.form.box('Dose')).toBeFocused();
  await page.keyboard.type('7.5 mg');
  await binder.form.save();

  await expect(binder.text(/^Current$/)).toBeVisible();
  const given = page.getByTestId('given-on-day');
  await expect(given).toHaveText(/start not recorded5\smg · Twice a day$/);
  await binder.form.fill({ 'What was given on': 'tomorrow' });
  await expect(given).toHaveText(/^From .*7\.5\smg · Twice a day$/);

  await binder.tap('Back');
  await expect(binder.row('Baclofen')).toHaveText([/7\.5\smg/]);
});

test('a change from a later day waits for that day, and cancelling it lets the old dose carry on', async ({
  binder,
}) => {
  await binder.openRows('Baclofen');
  await binder.tap('Change dose');
  await binder.form.fill({ Dose: '2.5 mg', Starting: 'yesterday' });
  await binder.tap('Save');
  await expect(binder.form.errors).toContainText('Choose today or a later day');
  await binder.form.save({ Starting: 'tomorrow' });
  await binder.tap('Back');
  await expect(binder.row('Baclofen')).toHaveText([/5\smg.*This dose through/, /2\.5\smg.*Starts/]);

  await binder.row('Baclofen').last().click();
  await binder.tap('Cancel this change', 'Delete this dose');
  await expect(binder.row('Baclofen')).toHaveCount(1);
  await expect(binder.row('Baclofen')).not.toContainText('This dose through');
});

test('deleting a mistaken new dose asks, and makes the one before current again', async ({ binder }) => {
  await binder.openRows('Baclofen');
  await binder.tap('Change dose');
  await binder.form.save({ Dose: '75 mg' });
  await binder.tap('Delete');
  await expect(binder.text(/Now: 5\smg · Twice a day$/)).toBeVisible();
  await binder.tap('Delete this dose');
  await expect(binder.row('Baclofen')).toHaveText([/^Baclofen5\smg · Twice a day\W*$/]);
});

test('Emergency names a planned dose, and a review edits it without starting it early', async ({ binder, page }) => {
  await binder.tap('Review list', 'Change dose of Baclofen');
  await binder.form.save({ Dose: '7 mg', Starting: '1 March 2091' });
  await binder.tap('Edit planned dose of Baclofen');
  await binder.form.save({ Dose: '7.5 mg' });
  await binder.tap('Back', 'Back');
  await page.getByRole('tab', { name: 'Emergency' }).click();
  await expect(binder.text('This dose through 28 Feb 2091')).toBeVisible();
  await expect(binder.text(/^From 1 Mar 2091: 7\.5\smg/)).toBeVisible();
  await expect(binder.text(/^Dose: 5\smg/)).toBeVisible();
});

test('an edit of a taper shows the gap that it would open, and carries a corrected name on', async ({ binder }) => {
  await binder.tap('Review list', 'Change dose of Baclofen');
  await binder.form.save({ Dose: '2 mg', Starting: '1 March 2091' });
  await binder.tap('Back');
  await binder.openRows('Baclofen 5');
  await binder.tap('Edit');
  await binder.form.fill({ Name: 'Tizanidine' });
  await binder.tap('Save', 'Correct them too');
  await expect(binder.page.getByRole('heading', { name: 'Tizanidine' })).toBeVisible();

  await binder.tap('Edit');
  await binder.form.fill({ 'End date': '20 February 2091' });
  await binder.tap('Save');
  await expect(binder.text(/From 21 Feb 2091: nothing\sFrom 1 Mar 2091: 2\smg/)).toBeVisible();
  await binder.tap('Save these dates', 'Back');
  await expect(binder.row('Tizanidine')).toHaveText([/through 20 Feb 2091/, /Starts 1 Mar 2091/]);
});

test('a stopped medication moves to Past, and can be started again', async ({ binder }) => {
  await binder.openRows('Diazepam');
  await binder.tap('Stop', 'Mark as stopped');
  await expect(binder.form.button('Start again')).toBeVisible();
  await binder.tap('Back');
  await expect(binder.row('Diazepam')).toContainText('Stopped');

  await binder.openRows('Diazepam');
  await binder.tap('Start again');
  await binder.form.save();
  await binder.tap('Back', 'Back');
  await expect(binder.row('Medications')).toContainText('2 current');
});

test('a review takes one tap for each unchanged medication and stamps the day', async ({ binder, account, device }) => {
  await binder.tap('Review list', 'Baclofen is unchanged', 'Change dose of Diazepam');
  await binder.form.save({ Dose: '12.5 mg' });
  await expect(binder.form.button('1 left to check')).toBeDisabled();
  await binder.tap('Diazepam is unchanged', 'Finish review');

  await expect(binder.text(/List reviewed \d/)).toBeVisible();
  await device.sync();
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'America/New_York' });
  expect((await account.records('profile'))[0]?.data.medicationsReviewedOn).toBe(today);
});
