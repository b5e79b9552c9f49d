import { readFile } from 'node:fs/promises';

import { VisitsPage } from '../pages/VisitsPage';
import { expect, expectAccessible, test } from '../support';
import { printedPdf } from '../support/pdf';

const BOSTON = 'America/New_York';
/** A Tuesday. The browsers' clocks are set, so that no test depends on the day that it runs. */
const MORNING = '2031-02-04T09:00:00-05:00';

function booked(start, fields = {}) {
  return { provider: 'Dr. Patel', startsAt: `${start}:00-05:00`, timeZone: BOSTON, ...fields };
}

function asked(text, fields = {}) {
  return { text, status: 'open', source: 'manual', ...fields } as const;
}

async function signedIn(device, account, now = MORNING) {
  await device.page.clock.setSystemTime(now);
  await device.signIn(account);
  return new VisitsPage(device.page);
}

test('one visit goes through before, in the room offline and after, and a second device shows all of it', async ({
  account,
  device,
  newDevice,
  page,
}) => {
  const sam = await account.addProfile();
  const keppra = { name: 'Keppra', frequency: 'Twice a day' };
  const contactId = await account.add(sam, 'contact', { name: 'Dr. Patel', role: 'specialist', phone: '+16175550142' });
  const place = { contactId, location: '300 Longwood Ave' };
  await account.add(sam, 'visit', booked('2030-11-12T10:00', { ...place, nextSteps: 'Keep a sleep log' }));
  const replacesId = await account.add(sam, 'medication', { ...keppra, dose: '3 mL', endDate: '2030-12-09' });
  await account.add(sam, 'medication', { ...keppra, dose: '4 mL', startDate: '2030-12-10', replacesId });
  await account.add(sam, 'allergy', { substance: 'Penicillin', severity: 'severe' });
  await account.add(sam, 'journalEntry', { category: 'sleep', occurredAt: '2031-01-20T12:00:00Z' });
  const letter = { category: 'letter', docDate: '2031-02-01', mimeType: 'application/pdf', sizeBytes: 9 } as const;
  const letterId = await account.add(sam, 'document', { ...letter, title: 'School letter' });
  const app = await signedIn(device, account);

  await test.step('before', async () => {
    await app.open(sam);
    await app.tap('Add visit', 'Choose from Contacts');
    await page.getByRole('dialog').getByRole('button', { name: 'Dr. Patel' }).click();
    await expect(app.form.box('Location')).toHaveValue('300 Longwood Ave');
    await expectAccessible(page);
    await app.form.save({ 'Date and time: Date': '5 Feb 2031', 'Date and time: Time': '10am', Reason: 'Seizures' });
    await expect(app.text('Next steps: Keep a sleep log')).toBeVisible();
    await app.form.fill({ 'Type a question': 'Is an EEG due?' });
    await app.tap('Add this question');
    await expect(app.question('Is an EEG due?')).toBeVisible();

    await app.tap('Back', 'New question');
    await page.keyboard.type('Can he swim?');
    await app.form.save();
    await app.openRows('1 question waiting');
    await expectAccessible(page);
    await app.tap('Ask at next visit: Can he swim?', 'Back');
    await expect(app.visit(/Dr. Patel.*Tomorrow, 10:00 AM.*2 open questions/)).toBeVisible();

    await app.tap('Visit sheet for Dr. Patel');
    await expect(app.text('Changed to: 4 mL · Twice a day')).toBeVisible();
    await expectAccessible(page);
    const { text } = await printedPdf(page, () => app.tap('Print or share PDF'));
    for (const fact of ['12 Nov 2030', 'Was: 3 mL', 'School letter', 'Sleep: 1', '1. Can he swim?', 'Penicillin'])
      expect(text).toContain(fact);
  });

  await test.step('in the room', async () => {
    await device.goOffline();
    await page.clock.setSystemTime('2031-02-05T10:05:00-05:00');
    await app.open(sam);
    await app.visit(/Dr. Patel.*Today, 10:00 AM/).click();
    await expect(app.text('Done')).toBeVisible();
    await expect(app.form.button('Call Dr. Patel')).toBeVisible();
    await app.question('Can he swim?').click();
    await app.write(app.answerTo('Can he swim?'), 'Yes, with an adult');
    await app.write(app.notes, 'Exam was steady');
    await expectAccessible(page);
  });

  await test.step('after', async () => {
    await app.write(app.form.box('Next steps'), 'Labs in May');
    await app.tap('From Documents');
    await app.openRows('School letter');
    await expect(app.form.button('Detach School letter')).toBeVisible();
    await app.openRows('Update medications');
    await expect(app.row('Keppra').first()).toBeVisible();
    await app.tap('Back');
    await app.openRows('Schedule follow-up');
    await expect(page.getByRole('checkbox', { name: 'Bring 1 open question along' })).toBeChecked();
    await app.form.save({ 'Date and time: Date': '6 May 2031', 'Date and time: Time': '9:30' });
    await expect(app.question('Is an EEG due?')).toBeVisible();
    await device.goOnline();
    await device.sync();
  });

  await test.step('on a second device', async () => {
    const other = await signedIn(await newDevice(), account, '2031-02-06T09:00:00-05:00');
    await other.page.goto(`/profiles/${sam}/view/contact/${contactId}`);
    await other.visit(/Yesterday, 10:00 AM.*Seizures/).click();
    await expect(other.notes).toHaveValue('Exam was steady');
    await expect(other.form.box('Next steps')).toHaveValue('Labs in May');
    await expect(other.question('Can he swim?')).toBeChecked();
    await expect(other.answerTo('Can he swim?')).toHaveValue('Yes, with an adult');
    await expect(other.form.button('Detach School letter')).toBeVisible();
    await other.visit(/Tue 6 May, 9:30 AM/).click();
    await expect(other.question('Is an EEG due?')).not.toBeChecked();
    await expect(other.text('300 Longwood Ave')).toBeVisible();

    await other.page.goto(`/profiles/${sam}/view/document/${letterId}`);
    await expect(other.visit(/Dr. Patel/)).toBeVisible();
  });
});

test('Acceptance check 4: a question entry appears as an open question and is attached to the next visit', async ({
  account,
  device,
  page,
}) => {
  const sam = await account.addProfile();
  await account.add(sam, 'visit', booked('2031-02-05T10:00', { provider: 'Dr. Gone', status: 'cancelled' }));
  const next = await account.add(sam, 'visit', booked('2031-02-10T10:00'));
  await account.add(sam, 'visit', booked('2031-03-10T10:00', { provider: 'Dr. Later' }));
  const app = await signedIn(device, account);

  await page.goto(`/profiles/${sam}/journal`);
  await app.tap('Add entry');
  await app.form.save({ Category: { choose: 'Question' }, Question: 'Why so sleepy?' });
  await page.getByRole('tab', { name: 'Binder' }).click();
  await app.openRows('Questions');
  await expect(app.row('Why so sleepy?')).toContainText('From the journal');
  await app.tap('Ask at next visit: Why so sleepy?');
  await expect(app.headings).toHaveText(['Dr. Patel · Mon 10 Feb, 10:00 AM']);

  await device.sync();
  expect(await account.records('question')).toMatchObject([
    { data: { text: 'Why so sleepy?', status: 'open', source: 'journal', visitId: next } },
  ]);
});

test('the history is grouped, filtered by type and provider, searched, and scrolls to its oldest visit', async ({
  account,
  device,
  page,
}) => {
  const sam = await account.addProfile();
  const visits = [
    booked('2031-03-01T09:00'),
    booked('2031-02-04T15:00', { provider: 'Ana Ruiz', type: 'therapy' }),
    booked('2031-01-20T09:00', { notes: 'José said: if SpO2 <90% call' }),
    ...Array.from({ length: 25 }, (_, index) => booked(`${2029 - index}-12-01T09:00`, { provider: `Clinic ${index}` })),
  ];
  await Promise.all(visits.map((visit) => account.add(sam, 'visit', visit)));
  const app = await signedIn(device, account);
  const rows = app.visit(/\d:00 [AP]M/);

  await app.openList(sam);
  await expect(app.headings).toContainText(['Today', 'Upcoming', 'January 2031', 'December 2029']);
  await expectAccessible(page);

  await app.form.fill({ 'Type of visit': { choose: 'Therapy' } });
  await expect(rows).toHaveText([/Ana Ruiz/]);
  await app.tap('Filter by provider');
  await app.openRows('Dr. Patel');
  await expect(app.text('No visits match')).toBeVisible();
  await app.form.fill({ 'Type of visit': { choose: 'All' } });
  await expect(rows).toHaveText([/1 Mar/, /20 Jan/]);
  await page.getByRole('searchbox').fill('jose <90%');
  await expect(rows).toHaveText([/José said: if SpO2 <90% call/]);

  await app.tap('Clear search', 'Stop filtering by Dr. Patel');
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    await expect(app.visit('Clinic 24')).toBeVisible({ timeout: 250 });
  }).toPass();
});

test('a cancelled or deleted visit gives its question back, and rescheduling takes it again', async ({
  account,
  device,
}) => {
  const sam = await account.addProfile();
  const visitId = await account.add(sam, 'visit', booked('2031-02-10T10:00'));
  const questionId = await account.add(sam, 'question', asked('Can he swim?', { visitId }));
  const unwritten = await account.record(questionId);
  const app = await signedIn(device, account);

  await app.open(sam);
  await app.visit(/Dr. Patel.*1 open question/).click();
  await app.tap('Cancel visit', 'Back');
  await expect(app.row('1 question waiting')).toBeVisible();

  await app.openRows('Visits');
  await app.visit(/Dr. Patel.*Cancelled/).click();
  await app.tap('Reschedule');
  await app.form.save({ 'Date and time: Date': '17 Feb 2031' });
  await app.tap('Back');
  await app.visit(/Mon 17 Feb, 10:00 AM.*1 open question/).click();

  await app.tap('Delete');
  await expect(app.text('No visits yet')).toBeVisible();
  await app.tap('Back');
  await expect(app.row('1 question waiting')).toBeVisible();
  await device.sync();
  expect(await account.record(questionId)).toEqual(unwritten);
});

test('an open page turns a visit to done and returns its question by the clock, with no write', async ({
  account,
  device,
  page,
}) => {
  const sam = await account.addProfile();
  const visitId = await account.add(sam, 'visit', booked('2031-02-04T10:00'));
  await account.add(sam, 'question', asked('Can he swim?', { visitId }));
  const unwritten = await account.records();
  const app = await signedIn(device, account);

  await app.openVisit(sam, visitId);
  await expect(app.text('Upcoming')).toBeVisible();
  await page.clock.fastForward('01:01:00');
  await expect(app.text('Done')).toBeVisible();
  await page.clock.fastForward('15:00:00');
  await expect(app.text('Questions left open are back in your list')).toBeVisible();
  await device.sync();
  expect(await account.records()).toEqual(unwritten);
});

test('a 10:00 visit in Boston, booked from Denver, is 10:00 with its zone named, and the calendar gets that moment', async ({
  account,
  newDevice,
}) => {
  const sam = await account.addProfile();
  const denver = await newDevice({ timezoneId: 'America/Denver', permissions: ['clipboard-read', 'clipboard-write'] });
  // On the real clock: Playwright's stand-in for Date cannot be extended, and the time zone library extends it.
  const { page } = await denver.signIn(account);
  const app = new VisitsPage(page);

  await app.openList(sam);
  await app.tap('Add visit');
  const when = { 'Date and time: Date': '2/10/2091', 'Date and time: Time': '10:00' };
  await app.form.fill({ Provider: 'Dr. <b>Patel', ...when, Location: '300 Longwood Ave, Boston' });
  await app.tap('Change the clinic’s time zone');
  await app.openRows('Eastern Time');
  await app.form.save();
  await expect(app.text('10 Feb 2091, 10:00 AM EST')).toBeVisible();

  await app.tap('Copy address');
  await expect(app.text('Address copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('300 Longwood Ave, Boston');

  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Add to calendar')]);
  expect(download.suggestedFilename()).toMatch(/^10 Feb 2091 Dr.*\.ics$/);
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20910210T150000Z');

  await app.tap('Visit sheet');
  const { text } = await printedPdf(page, () => app.tap('Print or share PDF'));
  expect(text).toContain('Dr. <b>Patel · 10 Feb 2091, 10:00 AM EST');
  expect(text).toContain('Allergies not recorded');
});

test('an emergency visit at 01:06 on the night the clocks go back is saved, and cannot end before it starts', async ({
  account,
  device,
}) => {
  const sam = await account.addProfile();
  const app = new VisitsPage((await device.signIn(account)).page);

  await app.openList(sam);
  await app.tap('Add visit');
  await app.form.fill({ Provider: 'Children’s', Type: { choose: 'Emergency visit' } });
  await app.form.fill({ 'Date and time: Date': '2 Nov 2025', 'Date and time: Time': '01:06' });
  await app.form.fill({ 'Ends: Date': '1 Nov 2025', 'Ends: Time': '6am' });
  await app.tap('Save');
  await expect(app.form.errors).toContainText(['The end can’t be before the start.']);
  await app.form.save({ 'Ends: Date': '2 Nov 2025' });
  await app.tap('Back');
  await expect(app.visit(/Sun 2 Nov 2025, 1:06 AM.*Until 6:00 AM.*Emergency visit/)).toBeVisible();
});
