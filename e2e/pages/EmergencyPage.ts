import type { Locator, Page } from '@playwright/test';

import { printedPdf, type PdfText } from '../support/pdf';
import { BinderPage } from './BinderPage';

export class EmergencyPage extends BinderPage {
  async openTab(profileId: string): Promise<void> {
    await this.page.goto(`/profiles/${profileId}/emergency`);
  }

  get banner(): Locator {
    return this.text('Call emergency services');
  }

  heading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** The sync line is the last thing drawn. */
  async words(): Promise<string> {
    await this.text(/^This copy/).waitFor();
    return (await this.page.getByRole('main').innerText()).replaceAll('\u00a0', ' ');
  }

  share(): Promise<PdfText> {
    return printedPdf(this.page, () => this.tap('Share the emergency summary as a PDF'));
  }
}

/** Resolves to the `tel:` address that `action` sends the browser to. */
export async function dialledBy(page: Page, action: () => Promise<unknown>): Promise<string> {
  const dialling = await page.evaluateHandle(() => ({
    url: new Promise<string>((resolve) => {
      const { navigation } = window as unknown as { navigation: EventTarget };
      const intercept = (event: Event): void => {
        event.preventDefault();
        resolve((event as Event & { destination: { url: string } }).destination.url);
      };
      navigation.addEventListener('navigate', intercept, { once: true });
    }),
  }));
  await action();
  return dialling.evaluate(({ url }) => url);
}

/** A headless browser has no display to keep on, so this counts the locks that the page asks for and still holds. */
export async function watchWakeLocks(page: Page): Promise<() => Promise<number>> {
  const held = await page.evaluateHandle(() => {
    const locks = new Set<object>();
    navigator.wakeLock.request = async () => {
      const lock = { release: async () => void locks.delete(lock) };
      locks.add(lock);
      return lock as WakeLockSentinel;
    };
    return locks;
  });
  return () => held.evaluate((locks) => locks.size);
}
