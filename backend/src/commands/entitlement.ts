import { Argument, Command, InvalidArgumentError } from 'commander';
import * as z from 'zod';

import { runTask } from '../control/runTask';
import { OperatorError } from '../errors';
import { configOfExistingData } from './existingData';

function dayOf(typed: string): string {
  if (!z.iso.date().safeParse(typed).success) throw new InvalidArgumentError('Write it as YYYY-MM-DD.');
  if (new Date(typed) <= new Date()) throw new InvalidArgumentError('That day has begun in UTC. Choose a later one.');
  return typed;
}

export const entitlementCommand = new Command('entitlement')
  .description("Start or end an account's subscription")
  .addArgument(new Argument('<action>').choices(['grant', 'revoke']))
  .argument('<email>')
  .option('--until <date>', 'the day on which a granted subscription ends, as YYYY-MM-DD', dayOf)
  .action(async (action: string, email: string, { until }: { until?: string }) => {
    const active = action === 'grant';
    if (until && !active) throw new OperatorError('A revoke is immediate. To end on a later day, use grant --until.');
    await runTask(configOfExistingData(), 'setSubscriptionByEmail', { email, active, until });
    console.log(
      active ? `${email} has a subscription${until ? ` until ${until}` : ''}.` : `${email} has no subscription.`,
    );
  });
