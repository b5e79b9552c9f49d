import { execFileSync } from 'node:child_process';

import { html, pagesAndFoot, paperOf, paragraph } from '@care-binder/core/print';
import { stampFeet } from '@care-binder/core/stamping';

import { EmergencyPage } from '../pages/EmergencyPage';
import { expect, expectAccessible, test } from '../support';
import { pdfOf, printedPdf, readPdf } from '../support/pdf';

const MARKUP = 'if SpO2 <90% & weight <b <script>alert(1)</script> 100%_';
const SCRIPTS = ['Глюкоза', '左乙拉西坦', 'دواء', 'José', '🙂'].filter(hasFont);
const LONG = `${'Flush the tube slowly. '.repeat(217)}Then END`;

/** A PDF holds only what the machine can draw, and a bare Linux has no font for Chinese or emoji. CI installs them. */
function hasFont(word: string): boolean {
  const letters = [...word].map((letter) => letter.codePointAt(0)!.toString(16));
  return process.platform !== 'linux' || execFileSync('fc-list', [`:charset=${letters.join(' ')}`]).length > 0;
}

/** A PDF holds right-to-left words in the order that they are drawn, which a reader may or may not turn round. */
function eitherWay(word: string): RegExp {
  // Some fonts draw 西 and its radical with one glyph, and name the radical in the PDF's text.
  return new RegExp(`${word.replace('西', '[西⻄]')}|${[...word].reverse().join('')}`);
}

function headingsOf(text: string): string[] {
  const all =
    /Profile details|Allergies|Diagnoses|Medications|Care plans|Equipment|Immunizations|Contacts|Escalation steps|Visits|Questions|Insurance|Documents|Journal|Assistant chat/g;
  return [...new Set(text.match(all))];
}

test('Acceptance check 9: an export of Medications and Allergies holds exactly those sections', async ({
  account,
  device,
  page,
}) => {
  const { profileIds } = await account.addFamily();
  await device.signIn(account);
  await device.goOffline();
  const binder = new EmergencyPage(page);
  await binder.open(profileIds[0]!);
  await binder.tap('Export PDF', 'Clear all');
  await expect(binder.form.button('Make PDF')).toBeDisabled();
  await binder.form.fill({ Medications: true, Allergies: true });

  const { text } = await printedPdf(page, () => binder.tap('Make PDF'));

  expect(headingsOf(text)).toEqual(['Allergies', 'Medications']);
  expect(text).toContain('only a selection, not the whole binder');
  expect(text).toMatch(/Penicillin SEVERE[^]*Levetiracetam · CURRENT Strength: 100 mg\/mL Dose: 4 mL/);
  expect(text).not.toMatch(/Epilepsy|555-01|Feeding schedule|Shunt check|Influenza|Member ID|Nothing by mouth/);
});

test('an export holds every section, with the journal between the chosen dates', async ({ account, device, page }) => {
  const sam = await account.addProfile();
  for (const day of ['01', '02', '03']) {
    await account.add(sam, 'journalEntry', {
      category: 'symptom',
      occurredAt: `2026-03-${day}T23:30:00-05:00`,
      note: `Cough ${day}`,
    });
  }
  await device.signIn(account);
  const binder = new EmergencyPage(page);
  await page.goto(`/profiles/${sam}/export`);

  const whole = await printedPdf(page, () => binder.tap('Make PDF'));
  expect(headingsOf(whole.text)).toHaveLength(await page.getByRole('checkbox').count());
  expect(whole.text.match(/Cough \d+/g)).toHaveLength(3);
  expect(whole.text).not.toContain('selection');

  await binder.form.fill({ From: '3/2/2026', To: '1 March 2026' });
  await binder.tap('Make PDF');
  await expect(binder.text('The end can’t be before the start.')).toBeVisible();
  await expectAccessible(page);

  await binder.form.fill({ To: '2 March 2026' });
  const oneDay = await printedPdf(page, () => binder.tap('Make PDF'));
  expect(oneDay.text.match(/Cough \d+/g)).toEqual(['Cough 02']);
  expect(oneDay.text).toContain('Journal (2 March 2026 to 2 March 2026)');
});

test('the usual family’s summary fits two pages, each named and numbered', async ({ account, device, page }) => {
  const { profileIds } = await account.addFamily();
  await device.signIn(account);
  const emergency = new EmergencyPage(page);
  await emergency.openTab(profileIds[0]!);

  const { pages, text, size } = await emergency.share();

  expect(size).toEqual({ width: 612, height: 792 });
  expect(pages).toHaveLength(2);
  pages.forEach((words, index) => {
    expect(words).toMatch(/Maya Okafor \(invented\) · Born \d+ \w+ \d{4} · Printed \d+ \w+ \d{4}/);
    expect(words).toContain(`Page ${index + 1} of 2`);
  });
  for (const words of [
    'Call emergency services: 911',
    'Penicillin',
    'Diazepam',
    '(206) 555-0105 ext. 12',
    'no medical advice',
  ]) {
    expect(text).toContain(words);
  }
});

test('markup, every script and long text reach the screen and both PDFs whole', async ({ account, device, page }) => {
  const sam = await account.addProfile({ name: 'José "</style>', baseline: LONG, avoid: MARKUP });
  for (const name of SCRIPTS) await account.add(sam, 'medication', { name, dose: '2.5 mL', frequency: 'Daily' });
  await account.add(sam, 'carePlan', { title: 'Feeding', body: `${LONG} of the plan` });
  await device.signIn(account);
  const emergency = new EmergencyPage(page);
  await emergency.openTab(sam);

  const onScreen = await emergency.words();
  const summary = await emergency.share();
  await page.goto(`/profiles/${sam}/export`);
  const exported = await printedPdf(page, () => emergency.tap('Make PDF'));

  for (const text of [onScreen, summary.text, exported.text]) {
    for (const words of [MARKUP, 'José "</style>', 'Then END']) expect(text).toContain(words);
    for (const word of SCRIPTS) expect(text).toMatch(eitherWay(word));
  }
  expect(summary.text.match(/Flush/g)).toHaveLength(217);
  expect(exported.text).toContain('END of the plan');
  expect(summary.pages.at(-1)).toContain('José "</style> · Born');
});

for (const { timezoneId, locale, width } of [
  { timezoneId: 'America/Los_Angeles', locale: 'en-US', width: 612 },
  { timezoneId: 'Pacific/Auckland', locale: 'en-NZ', width: 595 },
]) {
  test(`in ${timezoneId} the birth date is still 2 March, on the region’s paper`, async ({ account, newDevice }) => {
    const sam = await account.addProfile({ dateOfBirth: '2019-03-02' });
    const { page } = await (await newDevice({ timezoneId, locale })).signIn(account);
    const emergency = new EmergencyPage(page);
    await emergency.openTab(sam);

    await expect(emergency.text('Born 2 March 2019')).toBeVisible();
    const { text, size } = await emergency.share();
    expect(text).toContain('Born 2 March 2019');
    expect(size.width).toBe(width);
  });
}

test('the pages of a phone’s PDF are stamped with their numbers and a name in any script', async ({ page }) => {
  const name = ['Глеб', '左乙'].filter(hasFont).join(' ');
  const { pages, foot } = pagesAndFoot(
    {
      title: 'Plan',
      profile: { name, dateOfBirth: '2019-03-02' },
      body: html`${[LONG, LONG].map(paragraph)}`,
    },
    { paper: paperOf('GB'), today: '2027-01-06' },
  );

  const stamped = await readPdf(Buffer.from(await stampFeet(await pdfOf(page, pages), await pdfOf(page, foot))));

  expect(stamped.pages).toHaveLength(2);
  stamped.pages.forEach((words, index) => {
    expect(words).toContain(`${name} · Born 2 March 2019 · Printed 6 January 2027`);
    expect(words).toContain(`Page ${index + 1} of 2`);
  });
});
