import type { Locator, Page } from '@playwright/test';

import { FormPage } from './FormPage';

export class BinderPage {
  readonly form: FormPage;

  constructor(readonly page: Page) {
    this.form = new FormPage(page);
  }

  async open(profileId: string): Promise<void> {
    await this.page.goto(`/profiles/${profileId}/binder`);
  }

  /** A row of a list or of the Binder, by how its title starts. */
  row(title: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`) });
  }

  /** Screens behind the one in front stay in the page, hidden. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(...names: string[]): Promise<void> {
    for (const name of names) await this.form.button(name).click();
  }

  async openRows(...titles: string[]): Promise<void> {
    for (const title of titles) await this.row(title).first().click();
  }
}
