import { JournalPage } from '../pages/JournalPage';
import { expect, expectAccessible, test } from '../support';

const hoursAgo = (hours: number) => new Date(Date.now() - hours * 3_600_000).toISOString();

test('Acceptance check 3: a sleep entry made offline shows at once, and then on a second device', async ({
  account,
  device,
  newDevice,
  page,
}) => {
  const sam = await account.addProfile();
  await device.signIn(account);
  const journal = await new JournalPage(page).open(sam);
  await expect(page.getByText('No entries yet')).toBeVisible();
  await device.goOffline();

  await journal.add('Sleep', { 'Hours of sleep': '9,5' });
  await expect(journal.entry(/Sleep.*9\.5 h/)).toBeVisible();
  await journal.openTrends();
  await expect(journal.chart('Hours of sleep')).toBeVisible();
  expect(await account.records('journalEntry')).toEqual([]);

  await device.goOnline();
  await expect.poll(() => account.records('journalEntry')).toMatchObject([{ data: { sleepHours: 9.5 } }]);
  const second = await (await newDevice()).signIn(account);
  const there = await new JournalPage(second.page).open(sam);
  await expect(there.entry(/Sleep.*9\.5 h/)).toBeVisible();
});

test('an entry is refused with the cause, then saved, edited and deleted', async ({ account, device, page }) => {
  const sam = await account.addProfile();
  await device.signIn(account);
  const journal = await new JournalPage(page).open(sam);
  const note = 'if SpO2 <90% & weight <b';

  await journal.start('Sleep', { 'Hours of sleep': '25', Severity: '3.5', Note: note, Tags: 'cough, José' });
  await journal.save();
  await expect(page.getByText('Enter a number from 0 to 24.')).toBeVisible();
  await expect(page.getByText('Enter a whole number from 0 to 10.')).toBeVisible();
  await expectAccessible(page);

  await journal.chooseCategory('Symptom');
  await expect(journal.field('Hours of sleep')).toBeHidden();
  await journal.field('Severity').fill('0');
  await journal.save();
  await expect(journal.entry(note)).toContainText(/Severity 0 of 10.*cough.*José/);

  await journal.entry(note).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await journal.field('Severity').fill('6');
  await journal.save();
  await expect(page.getByRole('heading', { name: 'Journal entry' })).toBeVisible();
  await device.sync();
  const [stored] = await account.records('journalEntry');
  expect(stored?.data).toEqual({
    category: 'symptom',
    occurredAt: expect.any(String),
    severity: 6,
    note,
    tags: ['cough', 'José'],
  });

  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No entries yet')).toBeVisible();
});

test('a question entry makes one open Question, which follows a correction', async ({ account, device, page }) => {
  const sam = await account.addProfile();
  await device.signIn(account);
  const journal = await new JournalPage(page).open(sam);

  await journal.add('Question', { Question: 'Can he swin?' });
  await journal.entry('Can he swin?').click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await journal.field('Question').fill('Can he swim?');
  await journal.save();
  await expect(page.getByRole('heading', { name: 'Journal entry' })).toBeVisible();

  await device.sync();
  expect(await account.records('question')).toMatchObject([
    { data: { text: 'Can he swim?', status: 'open', source: 'journal' } },
  ]);
});

test('the list is newest first, filters by category and reads on past its first page', async ({
  account,
  device,
  page,
}) => {
  const sam = await account.addProfile();
  for (let age = 0; age < 45; age++) {
    const category = age === 44 ? 'trigger' : 'symptom';
    await account.add(sam, 'journalEntry', { category, occurredAt: hoursAgo(age * 7), note: `Entry ${age}.` });
  }
  await device.signIn(account);
  const journal = await new JournalPage(page).open(sam);
  await expect(journal.entry(/Entry/).first()).toContainText('Entry 0.');
  await expectAccessible(page);

  await expect(async () => {
    await journal.entry(/Entry/).last().scrollIntoViewIfNeeded();
    await expect(journal.entry('Entry 44.')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await journal.filterBy('Trigger');
  await expect(journal.entry(/Entry/)).toHaveText([/Entry 44\./]);
  await journal.filterBy('Sleep');
  await expect(page.getByText('No sleep entries yet')).toBeVisible();
});

test('an entry at 01:06 on the night the clocks go back is saved, in a chart of 14 distinct days', async ({
  account,
  device,
  page,
}) => {
  const sam = await account.addProfile();
  await account.add(sam, 'journalEntry', { category: 'symptom', occurredAt: '2025-11-03T17:00:00Z', severity: 0 });
  await page.clock.setFixedTime('2025-11-05T12:00:00-05:00');
  await device.signIn(account);
  const journal = await new JournalPage(page).open(sam);

  await journal.add('Symptom', { Severity: '7', 'When: Date': '2025-11-02', 'When: Time': '01:06' });
  await expect(journal.entry(/1:06 AM.*Severity 7/)).toBeVisible();
  await journal.openTrends();

  await expect(journal.chart('Severity')).toBeVisible();
  await expect(journal.days).toHaveCount(14);
  const days = await journal.days.allInnerTexts();
  expect(new Set(days).size).toBe(14);
  expect(days.slice(1, 4)).toEqual([
    expect.stringMatching(/Yesterday\s+No severity or sleep recorded/),
    expect.stringMatching(/Mon 3 Nov\s+Symptom 0 of 10/),
    expect.stringMatching(/Sun 2 Nov\s+Symptom 7 of 10/),
  ]);
  await expect(page.getByText('No sleep was recorded')).toBeVisible();
  await expectAccessible(page);
});
