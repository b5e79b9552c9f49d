import { BinderPage } from '../pages/BinderPage';
import { EmergencyPage } from '../pages/EmergencyPage';
import { expect, expectAccessible, test as base } from '../support';

type Act = (binder: BinderPage) => Promise<void>;

const changeDose =
  (entries: Record<string, string>): Act =>
  async (binder) => {
    await binder.tap('Change dose');
    await binder.form.save(entries);
  };

const test = base.extend<{
  sam: string;
  melatonin: string;
  whileApart: (one: Act, other: Act) => Promise<EmergencyPage>;
}>({
  sam: async ({ account }, use) => use(await account.addProfile()),
  melatonin: async ({ account, sam }, use) =>
    use(await account.add(sam, 'medication', { name: 'Melatonin', dose: '5 mg', frequency: 'At night' })),
  /** Two offline devices act on the medication's page, one after the other. It ends on the first one's Binder, synced. */
  whileApart: ({ account, device, newDevice, sam, melatonin }, use) =>
    use(async (...acts) => {
      const devices = await Promise.all([device.signIn(account), newDevice().then((one) => one.signIn(account))]);
      for (const [index, one] of devices.entries()) {
        await one.goOffline();
        await one.page.goto(`/profiles/${sam}/view/medication/${melatonin}`);
        await acts[index]!(new BinderPage(one.page));
      }
      for (const one of [...devices, device]) await one.goOnline().then(() => one.sync());
      const screen = new EmergencyPage(device.page);
      await screen.open(sam);
      return screen;
    }),
});

test('after two dose changes, both doses show until the wrong one is stopped, and the other stays', async ({
  whileApart,
  sam,
  page,
}) => {
  const screen = await whileApart(changeDose({ Dose: '6 mg' }), changeDose({ Dose: '9 mg' }));
  await screen.openRows('Changed on two devices');
  for (const dose of [/6\smg/, /9\smg/]) await expect(screen.row('Melatonin').filter({ hasText: dose })).toBeVisible();
  await expectAccessible(page);
  await screen.tap('Dismiss and keep current');

  await expect(screen.row('Melatonin')).toHaveText([/Listed twice/]);
  await screen.openRows('Melatonin', 'Melatonin 9');
  await screen.tap('Stop');
  await expect(screen.text(/Stops: 9\smg[^]*Now: 6\smg/)).toBeVisible();
  await screen.tap('Mark as stopped');
  await expect(screen.text('One entry for Melatonin stopped')).toBeVisible();

  await screen.openTab(sam);
  await expect(screen.text(/^Dose: /)).toHaveText([/6\smg/]);
});

test('a dose planned on one device shows in its conflict with a stop on the other, and can be stopped too', async ({
  whileApart,
}) => {
  const screen = await whileApart(changeDose({ Dose: '9 mg', Starting: 'tomorrow' }), async (binder) => {
    await binder.tap('Stop', 'Mark as stopped');
    await expect(binder.form.button('Start again')).toBeVisible();
  });
  await screen.openRows('Medications');
  await expect(screen.text('Changed on two devices, not yet reviewed')).toBeVisible();
  await screen.openRows('Changed on two devices');
  await expect(screen.text(/^Neither choice below changes these/)).toBeVisible();
  await screen.openRows('Melatonin 9');
  await screen.tap('Stop', 'Mark as stopped');
  await expect(screen.form.button('Start again')).toBeVisible();
});

test('a dose form that is open while another device stops the medication asks before it saves', async ({
  account,
  device,
  page,
  sam,
  melatonin,
}) => {
  const binder = new BinderPage(page);
  await device.signIn(account);
  await page.goto(`/profiles/${sam}/change-dose/${melatonin}`);
  await binder.form.fill({ Dose: '6 mg' });
  await account.edit(melatonin, { stoppedAt: new Date().toISOString() });
  await device.sync();

  await binder.tap('Save');
  await expect(binder.text(/it has been stopped or deleted/)).toBeVisible();
  await binder.tap('Save my dose anyway');
  await expect.poll(() => account.records('medication')).toHaveLength(2);
});

test('lists, search, the front desk and the profile card show an open conflict', async ({
  account,
  device,
  page,
  sam,
}) => {
  const lost = { lostDeleted: false, lostAt: new Date().toISOString() };
  const plan = await account.add(sam, 'insurance', { carrier: 'Evergreen', memberId: 'A1' });
  await account.add(sam, 'conflict', {
    ...lost,
    recordId: plan,
    recordKind: 'insurance',
    lostData: { carrier: 'Evergreen', memberId: 'B2' },
  });
  await account.add(sam, 'conflict', {
    ...lost,
    recordId: crypto.randomUUID(),
    recordKind: 'allergy',
    lostData: { substance: 'Penicillin', severity: 'severe' },
  });
  const binder = new BinderPage(page);
  await device.signIn(account);
  await expect(binder.row('Sam')).toContainText('Allergy to check');

  await binder.openRows('Sam', 'Allergies');
  await expect(binder.row('Changed on two devices')).toHaveText([/Penicillin/]);
  await binder.tap('Back');
  await binder.openRows('Insurance', 'Show at the front desk');
  await expect(binder.form.button('Member ID A1. Copy')).toBeVisible();
  await expect(binder.row('Changed on two devices')).toHaveText([/Evergreen/]);
  await page.goto(`/profiles/${sam}/search`);
  await page.getByRole('searchbox').fill('evergreen');
  await expect(binder.text('Changed on two devices, not yet reviewed')).toBeVisible();
});
