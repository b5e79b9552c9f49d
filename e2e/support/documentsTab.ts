import { DocumentsPage } from '../pages/DocumentsPage';
import { test as base } from '.';

/** Adds a profile, and a signed-in browser on its Documents tab. */
export const test = base.extend<{ sam: string; documents: DocumentsPage }>({
  sam: async ({ account }, use) => use(await account.addProfile()),

  documents: async ({ account, device, page, sam }, use) => {
    await device.signIn(account);
    const documents = new DocumentsPage(page);
    await documents.openRows('Sam');
    await page.getByRole('tab', { name: 'Documents' }).click();
    await page.waitForURL(`**/profiles/${sam}/documents`);
    await use(documents);
  },
});
