import type { Page } from '@playwright/test';

import { FormPage } from './FormPage';

/** The shortest way to make an edit through the app, for tests that are about what happens to it afterwards. */
export async function addAllergy(page: Page, profileId: string, substance: string): Promise<void> {
  await page.goto(`/profiles/${profileId}/form/allergy`);
  await new FormPage(page).save({ 'Allergic to': substance, Reaction: 'Hives', Severity: { choose: 'Severe' } });
}
