import { VisitsPage } from '../pages/VisitsPage';
import { expect, expectAccessible, test } from '../support';

let sam: string;
let visitId: string;

test.beforeEach(async ({ account }) => {
  sam = await account.addProfile();
  visitId = await account.add(sam, 'visit', {
    provider: 'Dr. Patel',
    startsAt: new Date().toISOString(),
    notes: 'Bring the log\n',
  });
});

async function inTheRoom(device, account) {
  await device.signIn(account);
  const app = new VisitsPage(device.page);
  await app.openVisit(sam, visitId);
  return app;
}

test('notes typed offline survive the page being killed with the cursor still in them', async ({ account, device }) => {
  const app = await inTheRoom(device, account);
  await device.goOffline();
  await app.write(app.notes, 'Weight is up');

  // A crash gives the page no chance to blur, hide or unload.
  const session = await device.context.newCDPSession(device.page);
  await Promise.all([device.page.waitForEvent('crash'), void session.send('Page.crash').catch(() => undefined)]);
  await device.page.close();

  const again = new VisitsPage(await device.context.newPage());
  await again.openVisit(sam, visitId);
  await expect(again.notes).toHaveValue('Bring the log\nWeight is up');
});

test('a sync moves neither the text nor the cursor, and what it brought is offered', async ({ account, device }) => {
  const app = await inTheRoom(device, account);
  await app.write(app.notes, 'Weight up');
  for (let step = 0; step < 'up'.length; step++) await device.page.keyboard.press('ArrowLeft');
  await device.sync();

  await account.edit(visitId, { notes: 'Bring the log\nLabs in May' });
  await device.sync();
  await expect(app.text('Also written on another device')).toBeVisible();
  await device.page.keyboard.type('is ');
  await expect(app.notes).toHaveValue('Bring the log\nWeight is up');
  await expectAccessible(device.page);

  await app.tap('Keep both');
  await expect(app.notes).toHaveValue('Bring the log\nWeight is up\n\nLabs in May');
  await expect(app.text('Changed on two devices')).toHaveCount(0);
});

test('when two devices write notes offline, each shows the other’s, and one tap keeps both on both', async ({
  account,
  device,
  newDevice,
}) => {
  const second = await newDevice();
  const [mum, dad] = await Promise.all([inTheRoom(device, account), inTheRoom(second, account)]);
  await Promise.all([device.goOffline(), second.goOffline()]);
  await mum.write(mum.notes, 'Weight is up');
  await dad.write(dad.notes, 'Labs in May');

  for (const each of [device, second, device]) {
    await each.goOnline();
    await each.sync();
  }
  await expect(mum.text('Labs in May')).toBeVisible();
  await expect(dad.text('Weight is up')).toBeVisible();

  await dad.tap('Keep both');
  await expect(dad.text(/on (two|another) device/)).toHaveCount(0);
  await second.sync();
  await device.sync();
  await mum.notes.blur();
  for (const app of [mum, dad]) await expect(app.notes).toHaveValue('Bring the log\nLabs in May\n\nWeight is up');
  expect(await account.records('conflict')).toEqual([]);
});

test('notes past the limit stay in the box, say why they are not saved, and ask before leaving', async ({
  account,
  device,
}) => {
  const app = await inTheRoom(device, account);
  const tooLong = 'word '.repeat(10_001);
  await app.notes.fill(tooLong);
  await expect(app.form.errors).toContainText(['Not saved. Too long: the limit is 50000 characters.']);
  await app.tap('Back', 'Keep editing');
  await expect(app.notes).toHaveValue(tooLong);
});
