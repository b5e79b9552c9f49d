import type { Page } from '@playwright/test';

export class SignInPage {
  constructor(private readonly page: Page) {}

  /** From a first launch to the profile list. */
  async signIn({ email, password }: { email: string; password: string }): Promise<void> {
    await this.page.goto('/');
    await this.page.getByRole('button', { name: /accept|understand/i }).click();
    await this.page.getByLabel('Email').fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await this.page.getByRole('button', { name: 'Settings' }).waitFor();
  }
}
