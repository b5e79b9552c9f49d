import { register } from 'node:module';

import { defineConfig } from '@playwright/test';

import { launchOptions, phone } from './support/chromium';

register('./support/jsonImports.js', import.meta.url);

export default defineConfig({
  testDir: 'tests',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Limits for a hang, not for speed: the benchmarks judge that.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...phone, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
