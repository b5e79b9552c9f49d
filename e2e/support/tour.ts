import { randomUUID } from 'node:crypto';

import type { InventedFamily } from '@care-binder/core/demo';
import { kindLabel } from '@care-binder/core/format';
import type { Kind } from '@care-binder/core/records';
import { expect, type Page } from '@playwright/test';

import { AccountPage } from '../pages/account';
import { DocumentsPage } from '../pages/DocumentsPage';
import { Account } from './account';
import type { Device } from './device';
import { makePdf } from './files';

/** Called on each screen and sheet, once it shows its content. */
export type Look = (name: string) => Promise<void>;

/** An address or, without a leading slash, the name of a button that opens a sheet; then words that it shows. */
type Stop = [where: string, shows: string];

/** Each section of the Binder, with words from a record that the invented family has in it. */
const SECTIONS = {
  medication: 'Baclofen',
  allergy: 'Penicillin',
  diagnosis: 'Epilepsy',
  visit: 'Raman',
  question: 'morning sleepiness',
  carePlan: 'Feeding schedule',
  insurance: 'Evergreen Mutual',
  contact: 'Marsh',
  equipment: 'G-tube button',
  immunization: 'Influenza',
  escalationStep: 'Note the time',
} satisfies Partial<Record<Kind, string>>;
const SECTION_KINDS = Object.keys(SECTIONS) as (keyof typeof SECTIONS)[];

/** Follows an address without the cost of a launch. */
function jumpTo(page: Page, path: string): Promise<void> {
  return page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function walk(page: Page, stops: Stop[], look: Look): Promise<void> {
  for (const [where, shows] of stops) {
    const isSheet = !where.startsWith('/');
    const front = isSheet ? page.getByRole('dialog') : page;
    await (isSheet ? page.getByRole('button', { name: where }).first().click() : jumpTo(page, where));
    await expect(front.getByText(shows).filter({ visible: true }).first(), where).toBeVisible();
    await look(where.replace(/^\/profiles|\/[\da-f-]{36}/g, ''));
    if (isSheet) await page.keyboard.press('Escape');
  }
}

export async function tourSignedOut(page: Page, look: Look): Promise<void> {
  const app = new AccountPage(page);
  await page.goto('/');
  await app.button('I understand and accept').waitFor();
  await look('/welcome');
  await app.button('I understand and accept').click();
  await app.button('Sign in').click();
  await page.getByRole('alert').first().waitFor();
  await look('/sign-in');
  await walk(
    page,
    [
      ['/sign-up', 'Create account'],
      ['/reset-password', 'code'],
    ],
    look,
  );

  // Only a phone starts with no server.
  await page.evaluate(() => {
    const key = 'care-binder.settings';
    localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key)!), serverUrl: '' }));
  });
  await page.goto('/');
  await app.button('Connect').waitFor();
  await look('/server');
  await page.evaluate(() => localStorage.clear());
}

export async function tourEmptyBinder(device: Device, account: Account, look: Look): Promise<void> {
  await device.signIn(account);
  await walk(
    device.page,
    [
      ['/', 'Add the first person'],
      ['/new-profile', 'Date of birth'],
    ],
    look,
  );
  const at = `/profiles/${await account.addProfile()}`;
  await device.sync();
  const stops: Stop[] = [
    [`${at}/setup`, '0 of 6'],
    [`${at}/binder`, 'Allergies not recorded'],
    [`${at}/journal`, 'No '],
    [`${at}/emergency`, 'Add escalation steps'],
    [`${at}/documents`, 'No documents'],
    [`${at}/assistant`, 'Turn on subscription'],
    [`${at}/trends`, '14 days'],
    [`${at}/front-desk`, 'insurance'],
    ['/subscription', 'Turn on subscription'],
    ...SECTION_KINDS.map((kind): Stop => [`${at}/list/${kind}`, kindLabel(kind, 'add')]),
  ];
  await walk(device.page, stops, look);
}

/** The id of the first record of a kind that holds some words. */
function idIn({ records }: InventedFamily, kind: Kind, words = ''): string {
  return records.find((record) => record.kind === kind && JSON.stringify(record.data).includes(words))!.id;
}

export async function tourFullBinder(device: Device, account: Account, look: Look): Promise<void> {
  const { page } = device;
  const family = await account.addFamily({ files: 3 });
  await account.subscribe();
  await account.addProfile();
  const maya = family.profileIds[0]!;
  const at = `/profiles/${maya}`;
  const [baclofen, plan] = [idIn(family, 'medication', 'Baclofen'), idIn(family, 'insurance')];
  const [lastVisit, nextVisit] = [idIn(family, 'visit'), idIn(family, 'visit', 'followsId')];
  const conflict = await account.add(maya, 'conflict', {
    recordId: baclofen,
    recordKind: 'medication',
    lostData: { ...(await account.record(baclofen)).data, dose: '7.5 mL' },
    lostDeleted: false,
    lostAt: new Date().toISOString(),
  });
  await device.signIn(account);

  const stops: Stop[] = [
    ['/', 'Maya'],
    [`${at}/binder`, '12 current'],
    ['Switch', 'Sam'],
    [`${at}/journal`, '14 days'],
    [`${at}/emergency`, 'last synced'],
    [`${at}/documents`, 'Pinned'],
    [`${at}/assistant`, 'What should I track?'],
    ['/emergency', 'Sam'],
    ...SECTION_KINDS.flatMap((kind): Stop[] => [
      [`${at}/list/${kind}`, SECTIONS[kind]],
      [`${at}/form/${kind}`, 'Save and add another'],
      [`${at}/view/${kind}/${idIn(family, kind, SECTIONS[kind])}`, SECTIONS[kind]],
    ]),
    [`${at}/form/profile/${maya}`, 'Blood type'],
    [`${at}/form/journalEntry`, 'Category'],
    [`${at}/view/journalEntry/${idIn(family, 'journalEntry', 'tags')}`, 'Tags'],
    [`${at}/form/document/${idIn(family, 'document', 'pinned')}`, 'Category'],
    [`${at}/view/document/${idIn(family, 'document', 'pinned')}`, 'Bring to every visit'],
    [`${at}/add-documents`, 'Files'],
    [`${at}/scan`, 'page'],
    [`${at}/change-dose/${baclofen}`, 'Baclofen'],
    [`${at}/review-medications`, 'Baclofen'],
    [`${at}/conflicts/${conflict}`, 'What differs'],
    [`${at}/list/visit`, 'Raman'],
    ['Filter by provider', 'Raman'],
    [`${at}/form/visit`, 'Choose from Contacts'],
    ['Choose from Contacts', 'Raman'],
    ['Change the clinic’s time zone', 'This device’s time zone'],
    [`${at}/view/visit/${nextVisit}`, 'morning sleepiness'],
    ['From Documents', 'Attached to another visit'],
    [`${at}/visit-sheet/${nextVisit}`, 'Since the last visit'],
    [`${at}/reschedule/${lastVisit}`, 'Booked for'],
    [`${at}/form/question`, 'No visit yet'],
    ['No visit yet', 'Raman'],
    [`${at}/front-desk`, 'EVM 4402'],
    [`${at}/card/${plan}/front`, 'Evergreen'],
    [`${at}/search`, 'Search'],
    [`${at}/trends`, 'Sleep'],
    [`${at}/export`, 'Medications'],
    [`${at}/delete`, 'Maya'],
    [`${at}/view/allergy/${randomUUID()}`, 'deleted'],
    ['/settings', account.email],
    ['Emergency number', 'Save'],
    ['Sign out', 'Everything is on the server'],
    ['/settings/password', 'Also erase'],
    ['/settings/country', 'United States'],
    ['/settings/disclaimer', 'emergency'],
    ['/settings/delete-account', 'Password'],
    ['/settings/sync', 'Up to date'],
  ];
  await walk(page, stops, look);

  await jumpTo(page, `${at}/search`);
  await page.getByRole('searchbox').fill('seizure');
  await expect(page.getByText('Seizure follow-up').first()).toBeVisible();
  await look('search results');
  await jumpTo(page, `${at}/assistant`);
  await page.getByRole('button', { name: 'Prepare for my next visit' }).click();
  await expect(page.getByRole('button', { name: /Questions/ }).first()).toBeVisible();
  await look('a reply');
}

/** A first sync, a failed one, a refused profile with a file, and a sign-in to another account. */
export async function tourSyncTrouble(device: Device, account: Account, look: Look): Promise<void> {
  const { page } = device;
  const [app, documents] = [new AccountPage(page), new DocumentsPage(page)];
  const see = async (name: string, words: string): Promise<void> => {
    await expect(documents.text(words).first()).toBeVisible();
    await look(name);
  };

  const held = page.waitForRequest('**/sync');
  await page.route('**/sync', () => {});
  await app.signIn(account);
  await held;
  await expect(app.button('Loading. Open sync')).toBeVisible();
  await look('first sync');
  await page.unroute('**/sync');
  await device.sync();
  await expect(app.button('Loading. Open sync')).toBeHidden();

  await page.route('**/sync', (route) => route.fulfill({ status: 500, json: { code: 'internal', message: '' } }));
  await account.addProfile();
  await documents.tap('Add profile');
  await documents.form.save({ Name: 'Ada', 'Date of birth': '2021-06-01' });
  await documents.tap('Skip for now');
  await expect(app.button('Not synced. Open sync')).toBeVisible();
  await see('failed sync', 'Continue set-up');
  await page.getByRole('tab', { name: 'Documents' }).click();
  await documents.choose({ 'Letter.pdf': await makePdf() });
  await look('chosen file');
  await documents.form.save();
  await documents.tap('Not synced. Open sync');
  await see('failed sync, opened', 'The last sync failed');

  await page.unroute('**/sync');
  await documents.tap('Sync now');
  await see('refused profile', 'This needs a subscription.');
  await walk(
    page,
    [
      ['/settings', account.email],
      ['Sign out', '2 changes and 1 file'],
    ],
    look,
  );
  await jumpTo(page, '/settings/sync');
  await documents.tap('Discard change: Profile: Ada');
  await see('discard', 'A profile that the server never accepted is removed');
  await documents.tap('Discard for good');
  await expect(documents.text('Up to date')).toBeVisible();
  await expect(documents.text(/Ada|1 file/)).toHaveCount(0);

  await account.api.changePassword({ current: account.password, password: 'a new password' });
  await page.goto('/');
  await see('expired session', 'Your binder is still on this device.');
  await app.submitSignIn(await new Account(account.server).signUp());
  await page.getByRole('dialog').waitFor();
  await look('another account');
}
