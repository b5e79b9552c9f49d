import { Argument, Command, InvalidArgumentError } from 'commander';
import * as z from 'zod';

import { parseConfig } from '../config';
import { runTask } from '../control/runTask';

function dayOf(typed: string): string {
  if (!z.iso.date().safeParse(typed).success) throw new InvalidArgumentError('Write it as YYYY-MM-DD.');
  return typed;
}

export const entitlementCommand = new Command('entitlement')
  .description("Start or end an account's subscription")
  .addArgument(new Argument('<action>').choices(['grant', 'revoke']))
  .argument('<email>')
  .option('--until <date>', 'the day on which a granted subscription ends, as YYYY-MM-DD', dayOf)
  .action(async (action: string, email: string, { until }: { until?: string }) => {
    const active = action === 'grant';
    await runTask(parseConfig(process.env), 'setSubscriptionByEmail', { email, active, until });
    console.log(
      active ? `${email} has a subscription${until ? ` until ${until}` : ''}.` : `${email} has no subscription.`,
    );
  });
