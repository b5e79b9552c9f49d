import type { Config } from '../config';
import { OperatorError } from '../errors';
import { callHolder, perform, type Answer, type Call } from './calls';
import { reachHolder } from './folderLock';
import { holdData } from './hold';
import type { TaskInput, TaskName, TaskOutput } from './tasks';

async function answerTo(config: Config, call: Call): Promise<Answer> {
  const held = await holdData(config);
  if (held) return perform(held.services, call).finally(held.release);
  const holder = await reachHolder(config.DATA_DIR);
  return holder ? callHolder(holder, call) : answerTo(config, call);
}

/** Runs a task here, or in the server if one holds the database. */
export async function runTask<Name extends TaskName>(
  config: Config,
  task: Name,
  input: TaskInput<Name>,
): Promise<TaskOutput<Name>> {
  const answer = await answerTo(config, { task, input });
  if ('problem' in answer) throw new OperatorError(answer.problem);
  return answer.output as TaskOutput<Name>;
}
