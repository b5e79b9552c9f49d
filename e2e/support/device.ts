import type { BrowserContext, Page } from '@playwright/test';

import { AccountPage } from '../pages/account';

/** One browser with its own storage. */
export class Device {
  readonly context: BrowserContext;

  constructor(readonly page: Page) {
    this.context = page.context();
  }

  /** Ends on the profile list, with the first sync stored. */
  async signIn(account: { email: string; password: string }): Promise<this> {
    await new AccountPage(this.page).signIn(account);
    await this.sync();
    return this;
  }

  /** Resolves once the device has sent its edits and stored what the server had. */
  async sync(): Promise<void> {
    await this.exchange();
    // One sync runs at a time, so the start of another proves that the reply to the first was stored.
    await this.exchange();
  }

  /** Resolves once the app could start with no network. */
  async installed(): Promise<void> {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  }

  async goOffline(): Promise<void> {
    await this.installed();
    await this.context.setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.context.setOffline(false);
  }

  private async exchange(): Promise<void> {
    const lastPage = this.page.waitForRequest(
      async (request) => {
        if (!request.url().endsWith('/sync') || request.method() !== 'POST') return false;
        const response = await request.response();
        return response?.ok() === true && !((await response.json()) as { more: boolean }).more;
      },
      { timeout: 0 },
    );
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
    await lastPage;
  }
}
