import { resolve } from 'node:path';

import { expect, test } from '../support';

/** Each picture's address, and words that show once it is whole. */
const PICTURES = {
  binder: ['binder', '12 current'],
  emergency: ['emergency', 'last synced'],
  visits: ['list/visit', '3 open questions'],
  documents: ['documents', 'Pinned'],
  'front-desk': ['front-desk', 'Invented for the Care Binder demo'],
} as const;

// The invented family lives in Seattle.
test.use({ timezoneId: 'America/Los_Angeles', deviceScaleFactor: 1.5 });

test('draws the pictures in docs/screenshots', async ({ account, device, page }) => {
  const { profileIds } = await account.addFamily({ files: Infinity });
  await device.signIn(account);
  for (const [name, [path, shows]] of Object.entries(PICTURES)) {
    await page.goto(`/profiles/${profileIds[0]}/${path}`);
    await expect(page.getByText(shows).first()).toBeAttached();
    await device.sync();
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({ path: resolve(import.meta.dirname, `../../docs/screenshots/${name}.png`) });
  }
});
