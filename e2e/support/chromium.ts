import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const commands = ['chromium', 'chromium-browser', 'google-chrome'];

/** The CHROMIUM setting, else one on the path. Undefined leaves Playwright to use its own. */
export function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return (
    process.env.CHROMIUM ??
    commands.flatMap((command) => folders.map((folder) => join(folder, command))).find((path) => existsSync(path))
  );
}

export const launchOptions: LaunchOptions = { executablePath: findChromium(), args: ['--disable-gpu'] };

export const phone = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
};
