#!/usr/bin/env node
import { Command } from 'commander';
import dotenv from 'dotenv';

import { backupCommand, restoreCommand } from './commands/backup';
import { demoCommand } from './commands/demo';
import { entitlementCommand } from './commands/entitlement';
import { serveCommand } from './commands/serve';
import { wordsForOperator } from './errors';
import { VERSION } from './release';

dotenv.config({ quiet: true });
// Whatever this process writes holds health data or a secret.
process.umask(0o077);
// A log that cannot be written must not stop the server.
process.stdout.on('error', () => {});

const program = new Command('care-binder')
  .description('The Care Binder server. Settings come from the environment or a .env file.')
  .version(VERSION)
  .addCommand(serveCommand, { isDefault: true })
  .addCommand(demoCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(entitlementCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(wordsForOperator(error) ?? error);
  process.exit(1);
}
