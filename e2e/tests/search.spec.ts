import { BinderPage } from '../pages/BinderPage';
import { expect, test } from '../support';

test('one search finds every kind, ignores case and accents, and shows the match', async ({
  account,
  device,
  page,
}) => {
  await account.subscribe();
  const sam = await account.addProfile();
  await account.add(await account.addProfile({ name: 'Ada' }), 'diagnosis', { name: 'José’s sibling note' });
  await account.add(sam, 'contact', { name: 'Dr José Ruiz', role: 'doctor', phone: '+12065550142' });
  await account.add(sam, 'medication', {
    name: 'Baclofen',
    dose: '5 mg',
    frequency: 'Daily',
    prescriber: 'JOSÉ Ruiz',
    endDate: '2020-01-31',
  });
  const clobazam = { name: 'Clobazam', frequency: 'Daily' };
  for (const year of [2020, 2021, 2022])
    await account.add(sam, 'medication', {
      ...clobazam,
      dose: '1 mL',
      startDate: `${year}-01-01`,
      endDate: `${year}-12-31`,
    });
  await account.add(sam, 'medication', { ...clobazam, dose: '2 mL', startDate: '2023-01-01' });
  await account.add(sam, 'carePlan', { title: 'Oxygen', body: 'Aim for 100%_ on the monitor' });
  for (const day of [1, 2, 3, 4, 5])
    await account.add(sam, 'journalEntry', {
      category: 'symptom',
      occurredAt: `2026-05-0${day}T12:00:00Z`,
      note: 'Cough',
    });
  const binder = new BinderPage(page);
  await device.signIn(account);
  await binder.openRows('Sam');
  await binder.tap('Search this binder');
  const search = page.getByRole('searchbox');
  const matches = page.getByTestId('match');

  await search.fill('jose');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Medications', 'Contacts']);
  await expect(matches).toHaveText(['JOSÉ', 'José']);
  await expect(binder.row('Baclofen')).toContainText('Ended 31 Jan 2020');

  await search.fill('clobazam');
  await expect(binder.row('Clobazam').first()).toContainText('2 mL');

  await search.fill('%_');
  await expect(matches).toHaveText(['%_']);

  await search.fill('cough');
  await expect(matches).toHaveCount(3);
  await binder.tap('More in Journal');
  await expect(matches).toHaveCount(5);

  await search.fill('<b>zebra');
  await expect(binder.text('Nothing matches “<b>zebra”')).toBeVisible();
});
