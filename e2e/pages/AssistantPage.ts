import type { Locator, Page } from '@playwright/test';

export class AssistantPage {
  /** The body of every call that the page has made to the assistant. */
  readonly requests: unknown[] = [];
  readonly box: Locator;
  /** The line that ends each reply. */
  readonly replies: Locator;

  constructor(readonly page: Page) {
    this.box = page.getByRole('textbox', { name: 'Message' });
    this.replies = page.getByText('licensed providers');
    page.on('request', (request) => {
      if (request.method() === 'POST' && request.url().endsWith('/assistant'))
        this.requests.push(request.postDataJSON());
    });
  }

  async open(profileId: string): Promise<this> {
    await this.page.goto(`/profiles/${profileId}/assistant`);
    await this.box.waitFor();
    return this;
  }

  async send(message: string): Promise<void> {
    await this.box.fill(message);
    await this.press('Send');
  }

  press(button: string | RegExp): Promise<void> {
    return this.page.getByRole('button', { name: button }).click();
  }
}
