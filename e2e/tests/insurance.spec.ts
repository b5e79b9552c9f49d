import { calendarDateOf, shiftDate } from '@care-binder/core/dates';

import { DocumentsPage } from '../pages/DocumentsPage';
import { expect, expectAccessible } from '../support';
import { test } from '../support/documentsTab';
import { makeCameraPhoto, makePdf } from '../support/files';

test('a plan and its card reach a second device, whose front desk needs no network or session', async ({
  documents,
  account,
  page,
  newDevice,
  sam,
}) => {
  await page.getByRole('tab', { name: 'Binder' }).click();
  await documents.tap('Add insurance');
  await documents.pick(documents.form.button('Front of card: Camera'), { 'image.jpg': await makeCameraPhoto(page) });
  await documents.pick(documents.form.button('Back of card: Files'), { 'card.pdf': await makePdf() });
  await expect(page.getByTestId('card')).toHaveCount(2);
  await expectAccessible(page);
  await documents.form.save({
    Insurer: 'Evergreen Mutual',
    'Member ID': 'EVM 4402 1187',
    'Group number': '77120',
    'Rx BIN': '003858',
    Phone: '206-555-0142 x12',
  });
  await page.getByRole('tab', { name: 'Documents' }).click();
  await documents.chip('Insurance 2').click();
  await expect(documents.row('Evergreen Mutual card, front')).toContainText('Uploaded');
  await expect(documents.row('Evergreen Mutual card, back')).toContainText('Uploaded');

  const second = await (await newDevice({ permissions: ['clipboard-read', 'clipboard-write'] })).signIn(account);
  const desk = new DocumentsPage(second.page);
  await expect.poll(() => desk.storedNames()).toHaveLength(2);
  await second.goOffline();
  await second.page.goto(`/profiles/${sam}/binder`);
  await desk.openRows('Insurance', 'Show at the front desk');
  await desk.tap('Rx BIN 003858. Copy');
  await expect(desk.text('Rx BIN copied')).toBeVisible();
  expect(await second.page.evaluate(() => navigator.clipboard.readText())).toBe('003858');
  await expect(desk.row('Call the insurer')).toContainText('(206) 555-0142 ext. 12');
  await expect(second.page.getByTestId('card').locator('canvas')).toBeVisible();
  await expectAccessible(second.page);

  await account.api.changePassword({ current: account.password, password: 'another long password' });
  await second.goOnline();
  await second.page.goto('/');
  await expect(desk.form.button('Sign in')).toBeVisible();
  await second.goOffline();
  await second.page.goto(`/emergency/${sam}`);
  await desk.openRows('Show at the front desk');
  await expect(desk.form.button('Member ID EVM 4402 1187. Copy')).toBeVisible();
  await desk.openRows('Front of card');
  expect(await desk.redEdge()).toBe('top');
  await desk.chip('Back of card').click();
  await expect(second.page.getByRole('region', { name: 'Pages' })).toContainText('Sheet 1');
  await expectAccessible(second.page);
});

test('plans are grouped by their dates, and the front desk leaves out those that have ended', async ({
  documents,
  device,
  account,
  page,
  sam,
}) => {
  const inDays = (days: number): string => shiftDate(calendarDateOf(new Date()), days);
  await account.add(sam, 'insurance', { carrier: 'Ended', memberId: 'E1', rank: 'primary', endsOn: inDays(-3) });
  await account.add(sam, 'insurance', { carrier: 'Coming', memberId: 'C1', rank: 'primary', startsOn: inDays(3) });
  await account.add(sam, 'insurance', { carrier: 'A waiver', memberId: 'W1', rank: 'secondary' });
  await account.add(sam, 'insurance', { carrier: 'Work plan', memberId: 'P1', rank: 'primary', endsOn: inDays(2) });
  await device.sync();

  await page.goto(`/profiles/${sam}/list/insurance`);
  const labelsAndPlans = page.getByRole('heading', { level: 2 }).or(page.getByRole('button', { name: /Member ID/ }));
  await expect(labelsAndPlans).toContainText([
    'Current',
    'Work plan',
    'A waiver',
    'Starts later',
    'Coming',
    'Past',
    'Ended',
  ]);
  await expectAccessible(page);
  await documents.openRows('Show at the front desk');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Work plan', 'A waiver', 'Starts later', 'Coming']);

  await documents.tap('Back');
  await documents.openRows('Work plan');
  await documents.tap('Edit');
  await documents.form.fill({ 'Coverage starts': inDays(9) });
  await documents.tap('Save');
  await expect(documents.form.errors).toHaveCount(1);
});

test('a plan that starts after the primary one ends is primary too', async ({
  account,
  device,
  documents,
  page,
  sam,
}) => {
  await account.add(sam, 'insurance', { carrier: 'Evergreen', memberId: '1', rank: 'primary', endsOn: '2090-12-31' });
  await device.sync();
  await page.goto(`/profiles/${sam}/form/insurance`);
  await expect(page.getByRole('radio', { name: 'Secondary' })).toBeChecked();
  await documents.form.fill({ 'Coverage starts': '1 January 2091' });
  await expect(page.getByRole('radio', { name: 'Primary' })).toBeChecked();
});
