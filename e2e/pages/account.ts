import type { Locator, Page } from '@playwright/test';

export interface Credentials {
  email: string;
  password: string;
}

/** The way in and the way out: disclaimer, sign-up, sign-in and Settings. */
export class AccountPage {
  constructor(private readonly page: Page) {}

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** A first launch, which ends on the sign-in screen. */
  async acceptDisclaimer(): Promise<void> {
    await this.page.goto('/');
    await this.button('I understand and accept').click();
  }

  /** From a first launch to the profile list. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.acceptDisclaimer();
    await this.submitSignIn(credentials);
    await this.button('Settings').waitFor();
  }

  /** From a first launch to the empty profile list. */
  async signUp(credentials: Credentials): Promise<void> {
    await this.acceptDisclaimer();
    await this.submitSignUp(credentials);
    await this.button('Settings').waitFor();
  }

  async submitSignIn(credentials: Credentials): Promise<void> {
    await this.fill(credentials);
    await this.button('Sign in').click();
  }

  /** From the sign-in screen. */
  async submitSignUp(credentials: Credentials): Promise<void> {
    await this.button('Create an account').click();
    await this.button('Create account').waitFor();
    await this.fill(credentials);
    await this.button('Create account').click();
  }

  async openSettings(): Promise<void> {
    await this.page.goto('/settings');
    await this.page.getByRole('heading', { name: 'Settings' }).waitFor();
  }

  private async fill({ email, password }: Credentials): Promise<void> {
    await this.field('Email').fill(email);
    await this.field('Password').fill(password);
  }
}
