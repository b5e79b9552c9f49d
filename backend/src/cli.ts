#!/usr/bin/env node
import { Command } from 'commander';
import dotenv from 'dotenv';

import { demoCommand } from './commands/demo';
import { entitlementCommand } from './commands/entitlement';
import { backupCommand, restoreCommand } from './commands/backup';
import { serveCommand } from './commands/serve';
import { OperatorError } from './errors';
import { VERSION } from './release';

dotenv.config({ quiet: true });
// Whatever this process writes holds health data or a secret.
process.umask(0o077);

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
  // An error of the system, such as a folder that cannot be written, already names its cause.
  const isPlain = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  console.error(isPlain ? error.message : error);
  process.exit(1);
}
