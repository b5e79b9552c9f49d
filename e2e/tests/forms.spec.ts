import { BinderPage } from '../pages/BinderPage';
import { expect, test as base } from '../support';

const test = base.extend<{ sam: string; binder: BinderPage }>({
  sam: async ({ account }, use) => use(await account.addProfile()),
  binder: async ({ account, device, page, sam: _sam }, use) => {
    const binder = new BinderPage(page);
    await device.signIn(account);
    await binder.openRows('Sam');
    await use(binder);
  },
});

test('Acceptance check 2: an end date before the start date blocks saving with an inline message', async ({
  binder,
  account,
  device,
}) => {
  await binder.tap('Add medication');
  await binder.form.fill({
    Name: 'Baclofen',
    Dose: '5 mg',
    Frequency: 'Twice a day',
    'Start date': '3/2/2026',
    'End date': '1 March 2026',
  });
  await expect(binder.text('Mon 2 March 2026')).toBeVisible();
  await binder.tap('Save');

  await expect(binder.form.errors).toContainText('The end can’t be before the start.');
  await expect(binder.form.box('Name')).toHaveValue('Baclofen');
  await device.sync();
  expect(await account.records('medication')).toEqual([]);
});

test('Save tapped three times makes one record', async ({ binder, account, device }) => {
  await binder.tap('Add diagnosis');
  await binder.form.fill({ Diagnosis: 'Epilepsy' });
  await binder.form.button('Save').evaluate((save: HTMLElement) => [1, 2, 3].forEach(() => save.click()));
  await expect(binder.row('Diagnoses')).toContainText('1 record');
  await device.sync();
  expect(await account.records('diagnosis')).toHaveLength(1);
});

test('a form writes only what was changed, so another device’s edits stay', async ({
  binder,
  account,
  device,
  sam,
}) => {
  const id = await account.add(sam, 'allergy', { substance: 'Latex', reaction: 'Rash', severity: 'mild' });
  await device.sync();
  await binder.openRows('Allergies', 'Latex');

  await binder.tap('Edit');
  await account.edit(id, { reaction: 'Hives' });
  await binder.form.save();
  await device.sync();
  await expect(binder.text('Hives')).toBeVisible();

  await binder.tap('Edit');
  await binder.form.fill({ Notes: 'Gloves too' });
  await account.edit(id, { severity: 'severe' });
  await device.sync();
  await binder.form.save();
  await device.sync();
  expect((await account.record(id)).data).toEqual({
    substance: 'Latex',
    reaction: 'Hives',
    severity: 'severe',
    notes: 'Gloves too',
  });
  expect(await account.records('conflict')).toEqual([]);
});

test('leaving a changed form asks first, by Cancel or by the browser’s Back', async ({ binder, page, sam }) => {
  await binder.tap('Add diagnosis');
  await binder.form.fill({ Diagnosis: 'Epilepsy' });
  await binder.tap('Cancel', 'Keep editing');
  await page.goBack();
  await binder.tap('Keep editing');
  await expect(binder.form.box('Diagnosis')).toHaveValue('Epilepsy');

  await binder.tap('Cancel', 'Discard');
  await expect(binder.row('Diagnoses')).toContainText('Nothing yet');
  await expect(page).toHaveURL(`/profiles/${sam}/binder`);
});

test('a phone number is stored in E.164 with its extension, and a short one is refused', async ({
  binder,
  account,
  device,
}) => {
  await binder.tap('Add contact');
  await binder.form.fill({ Name: 'Dr Ruiz', Phone: '555-0142', Role: { choose: 'Specialist' } });
  await binder.tap('Save');
  await expect(binder.form.errors).toContainText('Enter a full phone number');

  await binder.form.save({ Phone: '206-555-0142 x12' });
  await binder.openRows('Contacts');
  await expect(binder.row('Dr Ruiz')).toContainText('(206) 555-0142 ext. 12');
  await device.sync();
  expect((await account.records('contact'))[0]?.data).toMatchObject({ phone: '+12065550142', extension: '12' });
});

test('a long plan in many scripts, with markup in it, is shown whole and as plain text', async ({ binder }) => {
  const opening =
    'if SpO2 <90% & weight <b <script>alert(1)</script> {{name}} $t(common.save) Глюкоза 左乙拉西坦 دواء 🙂';
  await binder.tap('Add care plan');
  await binder.form.save({ Title: 'Seizure plan', Plan: `${opening}\n\n${'Stay with them. '.repeat(320)}\n\nEND` });
  await binder.openRows('Care plans', 'Seizure plan');

  await expect(binder.text(opening)).toBeVisible();
  await binder.text(/^END$/).scrollIntoViewIfNeeded();
  await expect(binder.text(/^END$/)).toBeInViewport();
});

test('a delete can be undone', async ({ binder, account, device, sam }) => {
  await account.add(sam, 'equipment', { name: 'G-tube button', details: '14 Fr' });
  await device.sync();
  await binder.openRows('Equipment', 'G-tube button');
  await binder.tap('Delete');
  await expect(binder.text('No equipment recorded')).toBeVisible();

  await binder.tap('Undo');
  await expect(binder.row('G-tube button')).toContainText('14 Fr');
});

test('"No known allergies" needs confirming, and adding an allergy withdraws it for good', async ({ binder, page }) => {
  await binder.openRows('Allergies');
  await expect(page.getByRole('heading', { name: 'Allergies not recorded' })).toBeVisible();
  await binder.tap('No known allergies');
  await expect(page.getByRole('heading', { name: 'No known allergies' })).toBeVisible();

  await binder.tap('Add allergy');
  await binder.form.save({ 'Allergic to': 'Latex', Severity: { choose: 'Mild' } });
  await binder.openRows('Latex');
  await binder.tap('Edit', 'Delete');
  await expect(page.getByRole('heading', { name: 'Allergies not recorded' })).toBeVisible();
});

test('a form can be filled and saved by keyboard alone', async ({ binder, page, account, device }) => {
  await binder.form.button('Add diagnosis').press('Enter');
  await expect(binder.form.box('Diagnosis')).toBeFocused();
  await page.keyboard.type('Epilepsy');
  for (const key of ['Tab', 'Space', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab', 'Enter']) await page.keyboard.press(key);

  await expect(binder.row('Diagnoses')).toContainText('1 record');
  await device.sync();
  expect((await account.records('diagnosis'))[0]?.data).toEqual({ name: 'Epilepsy', critical: true });
});

test('Enter moves down a form, and the saved dose cannot wrap but is stored as typed', async ({
  binder,
  account,
  device,
  page,
}) => {
  await binder.tap('Add medication');
  await expect(binder.form.box('Name')).toBeFocused();
  await binder.form.box('Notes').waitFor();
  for (const text of ['Baclofen', '5 mg', 'Twice a day']) await page.keyboard.type(`${text}\n`);
  await expect(binder.form.box('Route')).toBeFocused();
  await binder.form.save();

  await binder.openRows('Medications');
  expect(await binder.row('Baclofen').textContent()).toContain('5\u00a0mg');
  await device.sync();
  expect(await account.records('medication')).toMatchObject([{ data: { dose: '5 mg', frequency: 'Twice a day' } }]);
});
