import { dialledBy, EmergencyPage, watchWakeLocks } from '../pages/EmergencyPage';
import { expect, expectAccessible, test } from '../support';

const PEANUT = { substance: 'Peanut', reaction: 'Anaphylaxis', severity: 'severe' } as const;
const DANA = { name: 'Dana', role: 'family', phone: '+12065550142', extension: '12', emergency: true } as const;

test('Acceptance check 5: offline, Emergency shows the allergy and the contact, dials, and stays awake', async ({
  account,
  device,
  page,
}) => {
  const sam = await account.addProfile();
  await account.add(sam, 'allergy', PEANUT);
  await account.add(sam, 'contact', DANA);
  await device.signIn(account);
  await device.goOffline();
  await page.reload();
  const emergency = new EmergencyPage(page);
  const wakeLocks = await watchWakeLocks(page);

  await emergency.tap('Emergency summary for Sam');

  expect(await emergency.words()).toMatch(/Peanut\s+Severe\s+Anaphylaxis[^]*Dana\s+\(206\) 555-0142 ext\. 12/);
  expect(await dialledBy(page, () => emergency.tap('Call Dana'))).toBe('tel:+12065550142,,12');
  expect(await dialledBy(page, () => emergency.tap('Call 911'))).toBe('tel:911');
  await expect.poll(wakeLocks).toBe(1);
  await emergency.tap('Back');
  await expect.poll(wakeLocks).toBe(0);
});

test('Acceptance check 6: with no emergency contacts, Emergency shows the add link and the banner', async ({
  account,
  device,
  page,
}) => {
  const sam = await account.addProfile();
  await account.add(sam, 'contact', { ...DANA, name: 'Neighbor', emergency: false });
  await device.signIn(account);
  const emergency = new EmergencyPage(page);
  await emergency.open(sam);
  await page.getByRole('tab', { name: 'Emergency' }).click();

  await expect(emergency.banner).toBeInViewport();
  await expect(emergency.text('Allergies not recorded')).toBeVisible();
  await expect(emergency.text('Medications not recorded')).toBeVisible();
  await expect(emergency.form.button('Add escalation steps')).toBeVisible();
  await expect(emergency.text('Neighbor')).toBeHidden();
  await expectAccessible(page);

  await emergency.tap('Add emergency contacts');
  await emergency.form.save({ Name: 'Dana', Role: { choose: 'Family' }, Phone: '206-555-0142' });
  await expect(emergency.form.button('Call Dana')).toBeVisible();
  await expect(emergency.form.button('Add emergency contacts')).toBeHidden();
});

test('Emergency opens from a cold start with the session expired and the server stopped', async ({
  account,
  device,
  page,
  server,
}) => {
  const sam = await account.addProfile();
  await account.add(sam, 'allergy', PEANUT);
  await account.add(sam, 'insurance', { carrier: 'Evergreen Health', memberId: 'EV-1234' });
  await device.signIn(account);
  await device.installed();
  const emergency = new EmergencyPage(page);
  await emergency.tap('Emergency summary for Sam');

  await account.api.changePassword({ current: account.password, password: 'another long password' });
  const refusal = page.waitForResponse((response) => response.status() === 401);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await refusal;
  // The session ends under the reader without taking the summary away.
  await expect(emergency.form.button('Add emergency contacts')).toBeHidden();
  await expect(emergency.text('Peanut')).toBeVisible();

  await server.stop();
  await page.close();
  const cold = new EmergencyPage(await device.context.newPage());
  for (const path of ['/emergency', `/profiles/${sam}/emergency`]) {
    await cold.page.goto(path);
    await expect(cold.text('Peanut')).toBeVisible();
    await expect(cold.banner).toBeVisible();
  }
  expect((await cold.share()).text).toContain('Peanut');
  await cold.tap('Show at the front desk');
  await expect(cold.text('EV-1234')).toBeVisible();

  await cold.page.goto('/');
  await cold.tap('Emergency for Sam');
  await expect(cold.text('Peanut')).toBeVisible();
});

test('the usual family’s essentials show without scrolling, and the rest follows in a responder’s order', async ({
  account,
  device,
  page,
}) => {
  const { profileIds } = await account.addFamily();
  await device.signIn(account);
  const emergency = new EmergencyPage(page);
  await emergency.openTab(profileIds[0]!);

  await expect(emergency.heading('Maya Okafor (invented)')).toBeInViewport({ ratio: 1 });
  for (const text of [
    /^Born .*\syears$/,
    /kg \(.*\slb\)/,
    /^Weighed/,
    'O+',
    'Penicillin',
    /^Latex/,
    'Adhesive tape',
    /^Epilepsy/,
    /^Hydrocephalus/,
  ]) {
    await expect(emergency.text(text)).toBeInViewport({ ratio: 1 });
  }

  const words = await emergency.words();
  expect(words).toMatch(
    /G-tube button[^]*Normal for my child[^]*Avoid[^]*communicate[^]*last reviewed[^]*Rescue\s+Diazepam[^]*Regular[^]*As needed[^]*Seizure\s+1\.[^]*Family[^]*Doctor[^]*Preferred hospital[^]*INSURANCE[^]*last synced/,
  );
  expect(words).toMatch(/Levetiracetam\s+Strength: 100 mg\/mL\s+Dose: 4 mL · G-tube · Twice a day/);
  expect(words).not.toMatch(/3\.5 mL|Azithromycin|Melatonin|Cerebral palsy/);
  await expectAccessible(page);

  await emergency.tap('4 other diagnoses');
  await expect(emergency.text('Cerebral palsy')).toBeVisible();
  await emergency.tap('Jump to Escalation steps');
  await expect(emergency.text('Note the time.')).toBeInViewport({ ratio: 1 });
  await expect(emergency.banner).toBeInViewport({ ratio: 1 });
});

test('with several children, the link asks whose summary, and shows only theirs', async ({ account, device, page }) => {
  await account.subscribe();
  const sam = await account.addProfile();
  await account.addProfile({ name: 'Ada', noKnownAllergies: true });
  await account.add(sam, 'allergy', PEANUT);
  const emergency = new EmergencyPage(page);

  await page.goto('/emergency');
  await expect(emergency.text('There is no binder on this device yet')).toBeVisible();
  await expect(emergency.banner).toBeVisible();

  await device.signIn(account);
  await page.goto('/emergency');
  await expect(emergency.heading('Whose summary?')).toBeVisible();
  await expect(emergency.banner).toBeVisible();
  await emergency.openRows('Ada');
  await expect(emergency.text('No known allergies')).toBeVisible();
  await expect(emergency.text('Peanut')).toBeHidden();
});

test('an unreadable record, a doubled medication and a conflict are flagged, on screen and on paper', async ({
  account,
  device,
  page,
}) => {
  const sam = await account.addProfile();
  const peanut = await account.add(sam, 'allergy', PEANUT);
  const latex = await account.add(sam, 'allergy', { substance: 'Latex', severity: 'mild' });
  for (const dose of ['5 mg', '7.5 mg'])
    await account.add(sam, 'medication', { name: 'Clobazam', dose, frequency: 'Daily' });
  const stored = await account.record(peanut);
  const rival = { updatedAt: '2020-01-01T00:00:00.000Z', clock: { other: 1 }, edit: ['other', 1] as [string, number] };
  await account.push([{ ...stored, ...rival, data: { ...PEANUT, severity: 'mild' } }]);
  // A newer release's server hands over a severity that this release does not know.
  await device.context.route('**/sync', async (route) => {
    const response = await route.fetch();
    const reply = await response.json();
    for (const { id, data } of reply.changes) if (id === latex) data.severity = 'lifeThreatening';
    await route.fulfill({ response, json: reply });
  });
  await device.signIn(account);
  await device.context.unrouteAll({ behavior: 'wait' });
  const emergency = new EmergencyPage(page);
  await emergency.openTab(sam);

  for (const words of [await emergency.words(), (await emergency.share()).text]) {
    expect(words).toContain('1 record here can’t be read');
    expect(words).toMatch(/Peanut\s+Severe\s+Anaphylaxis\W+Changed on two devices, not yet reviewed/i);
    expect(words.match(/Listed more than once/g)).toHaveLength(2);
  }
  await expectAccessible(page);
});

test('the Emergency tab opens at its top, wherever it was left', async ({ account, device, page }) => {
  const { profileIds } = await account.addFamily();
  await device.signIn(account);
  const emergency = new EmergencyPage(page);
  await emergency.openTab(profileIds[0]!);
  await emergency.text(/^This copy last synced/).scrollIntoViewIfNeeded();
  await expect(emergency.text('Blood type')).not.toBeInViewport();
  for (const name of ['Binder', 'Emergency']) await page.getByRole('tab', { name }).click();
  await expect(emergency.text('Blood type')).toBeInViewport();
});
