import { EmergencyPage } from '../pages/EmergencyPage';
import { expect, expectAccessible, test } from '../support';

test('steps are added, reordered, edited, deleted and brought back, and Emergency follows', async ({
  account,
  device,
  page,
}) => {
  const sam = await account.addProfile();
  await device.signIn(account);
  const emergency = new EmergencyPage(page);
  const { form } = emergency;
  await emergency.openTab(sam);

  await emergency.tap('Add escalation steps');
  await form.saveAll([
    { Step: 'Lay him on his side', Situation: 'Seizure' },
    { Step: 'Note the time' },
    { Step: 'Cover the stoma', Situation: 'Tube out' },
  ]);
  await expect
    .poll(() => emergency.words())
    .toMatch(/Seizure\s+1\.\s+Lay him on his side\s+2\.\s+Note the time\s+Tube out\s+1\.\s+Cover/);

  await emergency.tap('Edit escalation steps', 'Move step 2 of Seizure up');
  await expect(emergency.row('1. Note the time')).toBeVisible();
  await emergency.tap('Move Tube out up');
  await expect(form.button('Move Tube out up')).toBeDisabled();
  await expectAccessible(page);

  await emergency.openRows('1. Cover the stoma');
  await form.save({ Step: 'Put in the spare' });
  await emergency.openRows('1. Note the time');
  await emergency.tap('Delete');
  await expect(emergency.row('1. Lay him')).toBeVisible();
  await emergency.tap('Undo');
  await expect(emergency.row('2. Lay him')).toBeVisible();

  await emergency.openRows('2. Lay him');
  await form.fill({ Situation: 'Long seizure' });
  await expect(page.getByRole('checkbox', { name: 'Rename it for all 2 steps' })).toBeChecked();
  await form.save();

  await emergency.tap('Back');
  await expect
    .poll(() => emergency.words())
    .toMatch(/Tube out\s+1\.\s+Put in the spare\s+Long seizure\s+1\.\s+Note the time\s+2\.\s+Lay him/);
});

test('a step of 301 characters is refused with its text kept, and one of 300 is printed whole', async ({
  account,
  device,
  page,
}) => {
  const sam = await account.addProfile();
  await device.signIn(account);
  const emergency = new EmergencyPage(page);
  const { form } = emergency;
  const longest = `${'step '.repeat(59)}..END`;
  await emergency.openTab(sam);
  await emergency.tap('Add escalation steps');

  await form.fill({ Step: `${longest}!` });
  await emergency.tap('Save');
  await expect(emergency.text('the limit is 300 characters')).toBeVisible();
  await expect(form.box('Step')).toHaveValue(`${longest}!`);

  await form.save({ Step: longest });
  await expect(emergency.text(longest)).toBeVisible();
  expect((await emergency.share()).text).toContain(longest);
});

test('once set-up is hidden, the Binder lists what the summary lacks, each leading to its form', async ({
  account,
  device,
  page,
}) => {
  const sam = await account.addProfile({ noKnownAllergies: true, noMedications: true });
  await device.signIn(account);
  const binder = new EmergencyPage(page);
  await binder.open(sam);

  await expect(binder.form.button('Hide set-up')).toBeVisible();
  await expect(binder.text('still lacks')).toBeHidden();
  await binder.tap('Hide set-up');
  await expect(binder.row('An emergency contact')).toBeVisible();
  await expect(binder.row('Allergies, or')).toBeHidden();

  await binder.openRows('A weight with its date');
  await binder.form.save({ Weight: '44' });
  await expect(binder.row('An emergency contact')).toBeVisible();
  await expect(binder.row('A weight with its date')).toBeHidden();
});
