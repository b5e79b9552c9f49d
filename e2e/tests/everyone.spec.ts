import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { BinderPage } from '../pages/BinderPage';
import { Account, expect, expectAccessible, test } from '../support';
import { phone } from '../support/chromium';
import { findClipping, withLargeText } from '../support/clipping';
import { tourEmptyBinder, tourFullBinder, tourSignedOut, tourSyncTrouble, type Look } from '../support/tour';

const SMALL_PHONE = { width: 320, height: 568 };

/** The path of every route that the app declares, as a pattern. */
function declaredRoutes(): RegExp[] {
  const screens = resolve(import.meta.dirname, '../../mobile/src/screens');
  return readdirSync(screens, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('routes.ts'))
    .flatMap((file) => [...readFileSync(resolve(screens, file), 'utf8').matchAll(/path: '(.*?)'/g)])
    .map(([, path = '']) => new RegExp(`^/${path.replace(/\/:\w+\?/g, '(/[^/]+)?').replace(/:\w+/g, '[^/]+')}$`));
}

test('every screen and sheet passes axe, and clips nothing at 320 wide or in 200% text', async ({
  account,
  newDevice,
  server,
}) => {
  test.slow();
  const visited: string[] = [];
  const inspect =
    (page: Page): Look =>
    (name) =>
      test.step(name, async () => {
        visited.push(new URL(page.url()).pathname);
        await expectAccessible(page);
        expect.soft(await withLargeText(page, () => findClipping(page)), `${name} in 200% text`).toEqual([]);
        await page.setViewportSize(SMALL_PHONE);
        expect.soft(await findClipping(page), `${name} at 320 wide`).toEqual([]);
        await page.setViewportSize(phone.viewport);
      });

  const first = await newDevice();
  await tourSignedOut(first.page, inspect(first.page));
  await tourEmptyBinder(first, account, inspect(first.page));
  for (const tour of [tourFullBinder, tourSyncTrouble]) {
    const device = await newDevice();
    await tour(device, await new Account(server).signUp(), inspect(device.page));
  }

  expect(declaredRoutes().filter((route) => !visited.some((path) => route.test(path)))).toEqual([]);
});

/** Presses Tab until `control` has the focus, which must be drawn at every step. */
async function tabTo(control: Locator): Promise<void> {
  const page = control.page();
  await control.waitFor();
  for (let presses = 0; presses < 40; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
    const unmarked = await page.evaluate(() => {
      const focused = document.activeElement!;
      const { outlineStyle, outlineWidth } = getComputedStyle(focused);
      const isMarked = (outlineStyle !== 'none' && outlineWidth !== '0px') || focused.matches('body, input, textarea'); // A box shows its caret, and the body stands for the browser's own bar.
      return isMarked ? undefined : focused.outerHTML.slice(0, 200);
    });
    expect(unmarked).toBeUndefined();
  }
  await expect(control).toBeFocused();
}

test('the app works by keyboard alone, with focus following and Back retracing the way', async ({
  account,
  device,
  page,
}) => {
  await account.addProfile();
  await device.signIn(account);
  const binder = new BinderPage(page);
  const { form } = binder;
  const focusedScreen = (name: string) => page.locator(':focus').getByRole('heading', { name, level: 1, exact: true });
  async function press(control: Locator, key = 'Enter'): Promise<void> {
    await tabTo(control);
    await page.keyboard.press(key);
  }

  await press(binder.row('Sam').first());
  await expect(focusedScreen('Binder')).toBeVisible();
  await press(binder.row('Allergies').first(), 'Space');
  await expect(focusedScreen('Allergies')).toBeVisible();

  await press(form.button('Add allergy'));
  await expect(form.box('Allergic to')).toBeFocused();
  await press(form.button('Save'));
  await expect(form.errors.first()).toBeVisible();
  await expect(form.box('Allergic to')).toBeFocused();
  await expect(form.box('Allergic to')).toHaveAttribute('aria-invalid', 'true');
  await page.keyboard.type('Latex');
  await press(page.getByRole('radio', { name: 'Severe' }), 'Space');
  await expect(page.getByRole('radio', { name: 'Severe' })).toBeChecked();

  // A sheet takes the focus, keeps it, and hands it back.
  await press(form.button('Cancel'));
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await tabTo(form.button('Keep editing'));
  await tabTo(form.button('Close'));
  await page.keyboard.press('Escape');
  await expect(form.button('Cancel')).toBeFocused();

  await press(form.button('Save'));
  await expect(binder.row('Latex')).toBeVisible();
  await page.goBack();
  await expect(binder.row('Allergies').first()).toBeFocused();
  await page.goForward();
  await expect(binder.row('Latex')).toBeVisible();
  await press(form.button('Back'));

  await press(page.getByRole('tab', { name: 'Emergency' }));
  await expect(binder.text('Call emergency services')).toBeVisible();
  await page.goBack();
  await expect(form.button('Settings')).toBeVisible();
});
