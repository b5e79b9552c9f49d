import type { Services } from '../services';
import { backUp } from '../services/backup/backUp';
import { addDemoAccount } from '../services/demo';
import { setSubscriptionByEmail } from '../services/entitlement';

/**
 * A command's work on the data. It runs in whichever process holds the database, so its input and output must be
 * JSON, and its paths absolute. An `OperatorError` reaches the person who typed the command.
 */
export type Task = (services: Services, input: never) => Promise<unknown>;

export const TASKS = {
  backUp,
  addDemoAccount,
  setSubscriptionByEmail,
} satisfies Record<string, Task>;

export type TaskName = keyof typeof TASKS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[1];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;
