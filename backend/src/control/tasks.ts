import { addDemoAccount } from '../services/demo';
import { backUp } from '../services/backup/backUp';
import { setSubscriptionByEmail } from '../services/entitlement';
import type { Task } from './task';

export const TASKS = {
  backUp,
  addDemoAccount,
  setSubscriptionByEmail,
} satisfies Record<string, Task>;

export type TaskName = keyof typeof TASKS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[1];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;
