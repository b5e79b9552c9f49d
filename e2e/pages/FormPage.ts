import { expect, type Locator, type Page } from '@playwright/test';

/** By label: text for a box, `true` for a checkbox, or `{ choose }` for a chip. */
export type Entries = Record<string, string | boolean | { choose: string }>;

/** Whichever form is open. */
export class FormPage {
  constructor(readonly page: Page) {}

  box(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  button(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  get errors(): Locator {
    return this.page.getByRole('alert');
  }

  async fill(entries: Entries): Promise<void> {
    for (const [label, entry] of Object.entries(entries)) {
      if (typeof entry === 'string') await this.box(label).fill(entry);
      else if (typeof entry === 'boolean') await this.page.getByRole('checkbox', { name: label }).setChecked(entry);
      else
        await this.page
          .getByRole('radiogroup', { name: label })
          .getByRole('radio', { name: entry.choose, exact: true })
          .click();
    }
  }

  /** Ends once the form has closed. */
  async save(entries: Entries = {}): Promise<void> {
    await this.fill(entries);
    await this.button('Save').click();
    await expect(this.button('Save')).toBeHidden();
  }

  /** Ends on a new form. */
  async saveAndAddAnother(entries: Entries): Promise<void> {
    await this.fill(entries);
    const pressed = (await this.button('Save and add another').elementHandle())!;
    await pressed.click();
    await pressed.waitForElementState('hidden');
  }

  /** Enters every record without leaving the form, then closes it. */
  async saveAll(records: Entries[]): Promise<void> {
    for (const entries of records.slice(0, -1)) await this.saveAndAddAnother(entries);
    await this.save(records.at(-1));
  }
}
