import { expect, expectAccessible, test } from '../support';
import { makeRelease, scriptsOf } from '../support/release';
import { builtApp } from '../support/server';

const peanut = { substance: 'Peanut', severity: 'severe' } as const;
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const statusesOf = (page, paths) =>
  page.evaluate((paths) => Promise.all(paths.map(async (path) => (await fetch(path)).status)), paths);

async function startTypingAnAllergy(page, profileId) {
  await page.goto(`/profiles/${profileId}/form/allergy`);
  const field = page.getByRole('textbox').first();
  await field.click();
  await field.pressSequentially('Latex');
  return field;
}

test('with the server stopped the app starts at any address, and has every lazy chunk', async ({
  account,
  device,
  page,
  server,
}) => {
  const sam = await account.addProfile();
  await account.add(sam, 'allergy', peanut);
  await device.signIn(account);
  await device.installed();
  await server.stop();
  await (await device.context.newCDPSession(page)).send('Network.clearBrowserCache');

  await page.goto(`/profiles/${sam}/list/allergy`);

  await expect(shown(page, 'Peanut')).toBeVisible();
  const scripts = scriptsOf(builtApp);
  expect(await statusesOf(page, scripts)).toEqual(scripts.map(() => 200));
});

test('the installed app leaves the server’s own pages to the server', async ({ device, page }) => {
  await page.goto('/');
  await device.installed();

  const response = await page.goto('/health');

  expect(await response.json()).toHaveProperty('serverId');
});

test('Emergency opens in a second tab even while the first has a form open, and the typed text is kept', async ({
  account,
  device,
  page,
}) => {
  const sam = await account.addProfile();
  await account.add(sam, 'allergy', peanut);
  await device.signIn(account);
  await device.goOffline();
  await startTypingAnAllergy(page, sam);
  const questions = [];
  page.on('dialog', (dialog) => questions.push(dialog.type()));

  const second = await device.context.newPage();
  await second.goto('/emergency');

  await expect(shown(second, 'Peanut')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Care Binder is open in another tab' })).toBeVisible();
  await expect(page.getByText('Latex')).toBeVisible();
  expect(questions).toEqual([]);
  await expectAccessible(page);
});

test('two tabs hand the binder back and forth', async ({ account, device, page }) => {
  await account.addProfile();
  await device.signIn(account);
  const second = await device.context.newPage();
  await second.goto('/');
  await expect(shown(second, 'Sam')).toBeVisible();

  for (const tab of [page, second, page]) {
    await tab.getByRole('button', { name: 'Use it here' }).click();
    await expect(shown(tab, 'Sam')).toBeVisible();
  }
  expect(new URL(page.url()).search).toBe('');
});

test('a tab that does not answer, as a frozen one cannot, is parked by the service worker', async ({
  account,
  device,
  page,
}) => {
  const sam = await account.addProfile();
  await device.signIn(account);
  await device.installed();
  // Playwright keeps its pages from freezing, so this one gets the same events and never hears of the newer tab.
  await page.addInitScript(() => {
    const request = navigator.locks.request.bind(navigator.locks);
    navigator.locks.request = (...args) => request(...args).catch(() => {});
  });
  await startTypingAnAllergy(page, sam);
  await page.evaluate(() => ['visibilitychange', 'freeze'].forEach((type) => document.dispatchEvent(new Event(type))));
  page.on('dialog', () => {});

  const second = await device.context.newPage();
  await second.goto('/');

  await expect(shown(second, 'Sam')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Use it here' })).toBeVisible();
  await expect(page.getByText('Latex')).toBeVisible();
});

test.describe('on a server that is upgraded', () => {
  test.use({ serverSettings: {} });

  test('an open tab keeps working, and the next launch is the new release', async ({
    account,
    device,
    page,
    server,
  }) => {
    const sam = await account.addProfile();
    await device.signIn(account);
    await device.installed();
    const field = await startTypingAnAllergy(page, sam);

    await server.stop();
    await server.start({ WEB_DIR: await makeRelease(test.info().outputPath('app'), 'next') });
    await (await device.context.newCDPSession(page)).send('Network.clearBrowserCache');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(page.getByText('A new version is ready.')).toBeVisible({ timeout: 60_000 });
    await expect(field).toHaveValue('Latex');
    const earlier = scriptsOf(builtApp);
    expect((await fetch(server.url + earlier[0])).status).toBe(404);
    expect(await statusesOf(page, earlier)).toEqual(earlier.map(() => 200));

    await server.stop();
    await page.close();
    const later = await device.context.newPage();
    await later.goto('/');

    await expect(shown(later, 'Sam')).toBeVisible();
    await expect(later.locator('script[src*="/index-"]').first()).toHaveAttribute('src', /-next\.js$/);
    const releasesKept = () =>
      later.evaluate(async () => (await caches.keys()).filter((name) => name.includes('release')));
    await expect.poll(releasesKept).toHaveLength(1);
  });
});

test('the browser is asked to keep the binder once there is one', async ({ account, device, page }) => {
  await account.addProfile();
  let asked = 0;
  await page.exposeFunction('noteAsked', () => asked++);
  await page.addInitScript(() => (navigator.storage.persist = () => window.noteAsked()));

  await device.signIn(account);

  await expect.poll(() => asked).toBe(1);
});

test('over plain http from another machine it says that it needs https', async ({ page, server }) => {
  // The name is answered here and never looked up.
  await page.route('http://binder.test/**', async (route) => {
    const url = server.url + new URL(route.request().url()).pathname;
    await route.fulfill({
      response: await route.fetch({ url, headers: { accept: route.request().headers().accept ?? '*/*' } }),
    });
  });

  await page.goto('http://binder.test/');

  await expect(page.getByRole('heading', { name: 'Care Binder needs https' })).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('the manifest is valid, has its icons, and offers Emergency as a shortcut', async ({ device, page }) => {
  await page.goto('/');

  const { errors, data } = await (await device.context.newCDPSession(page)).send('Page.getAppManifest');

  expect(errors).toEqual([]);
  const { shortcuts, icons } = JSON.parse(data);
  expect(shortcuts).toMatchObject([{ name: 'Emergency', url: '/emergency' }]);
  for (const { src } of icons) expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
});
