import { expect, type Locator } from '@playwright/test';

import { BinderPage } from './BinderPage';

/** The visit list, a visit's page and the questions. */
export class VisitsPage extends BinderPage {
  async openList(profileId: string, kind: 'visit' | 'question' = 'visit'): Promise<void> {
    await this.page.goto(`/profiles/${profileId}/list/${kind}`);
  }

  async openVisit(profileId: string, id: string): Promise<void> {
    await this.page.goto(`/profiles/${profileId}/view/visit/${id}`);
    await expect(this.notes).toBeVisible();
  }

  get notes(): Locator {
    return this.form.box('Notes');
  }

  /** The labels that the screen is divided by, in order. */
  get headings(): Locator {
    return this.page.getByRole('heading', { level: 2 });
  }

  visit(text: string | RegExp): Locator {
    return this.page.getByRole('button', { name: text });
  }

  question(text: string): Locator {
    return this.page.getByRole('checkbox', { name: text });
  }

  answerTo(question: string): Locator {
    return this.form.box(`Answer to: ${question}`);
  }

  /** Types key by key at the end of a box, and ends when the box says that it is saved. */
  async write(box: Locator, text: string): Promise<void> {
    await box.press('ControlOrMeta+End');
    await box.pressSequentially(text);
    await expect(box.locator('../..').getByText('Saved', { exact: true })).toBeVisible();
  }
}
