import type { Locator, Page } from '@playwright/test';

export class JournalPage {
  constructor(readonly page: Page) {}

  async open(profileId: string): Promise<this> {
    await this.page.goto(`/profiles/${profileId}/journal`);
    await this.page.getByRole('heading', { name: 'Journal' }).waitFor();
    return this;
  }

  /** The rows whose words match. */
  entry(words: string | RegExp): Locator {
    return this.page.getByRole('button', { name: words });
  }

  field(label: string): Locator {
    return this.page.getByRole('textbox', { name: label });
  }

  async filterBy(category: string): Promise<void> {
    await this.page.getByRole('radiogroup', { name: 'Show entries' }).getByRole('radio', { name: category }).click();
  }

  async chooseCategory(category: string): Promise<void> {
    await this.page.getByRole('radiogroup', { name: 'Category' }).getByRole('radio', { name: category }).click();
  }

  /** Opens the form and fills it, by field label. */
  async start(category: string, fields: Record<string, string>): Promise<void> {
    await this.page.getByRole('button', { name: 'Add entry' }).click();
    await this.chooseCategory(category);
    for (const [label, text] of Object.entries(fields)) await this.field(label).fill(text);
  }

  async save(): Promise<void> {
    await this.page.getByRole('button', { name: 'Save', exact: true }).click();
  }

  async add(category: string, fields: Record<string, string>): Promise<void> {
    await this.start(category, fields);
    await this.save();
    await this.page.getByRole('heading', { name: 'Journal' }).waitFor();
  }

  async openTrends(): Promise<void> {
    await this.page.getByRole('button', { name: 'Last 14 days' }).click();
  }

  chart(title: string): Locator {
    return this.page.getByRole('img', { name: `Chart: ${title}` });
  }

  /** The chart's text equivalent: one line a day, newest first. */
  get days(): Locator {
    return this.page.getByRole('list', { name: 'Day by day' }).getByRole('listitem');
  }
}
