import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';

import { faultOf, Refusal, wordsForOperator } from '../errors';
import type { Services } from '../services';
import { TASKS, type Task } from './tasks';

// One line of JSON goes each way over the lock's socket.

export interface Call {
  task: string;
  input: unknown;
}

export type Answer = { output: unknown } | { problem: string };

function firstLine(socket: Socket): Promise<string | undefined> {
  return new Promise((resolve) => {
    createInterface(socket)
      .once('line', resolve)
      .on('error', () => resolve(undefined));
    socket.once('close', () => resolve(undefined));
  });
}

export async function perform(services: Services, { task, input }: Call): Promise<Answer> {
  if (!Object.hasOwn(TASKS, task)) return { problem: 'The running server is an older release. Restart it first.' };
  try {
    return { output: (await (TASKS as Record<string, Task>)[task]!(services, input as never)) ?? null };
  } catch (err) {
    const problem = wordsForOperator(err);
    if (problem) return { problem };
    services.log.error({ err, task }, 'A command failed');
    return { problem: `${new Refusal(faultOf(err)).message} The server's log has the details.` };
  }
}

/** A caller that comes while the database is still opening waits for it. */
export async function answerCaller(socket: Socket, opening: Promise<Services>): Promise<void> {
  const line = await firstLine(socket);
  if (!line) return;
  const services = await opening;
  await services.background.run('answer a command', async () => {
    socket.end(`${JSON.stringify(await perform(services, JSON.parse(line) as Call))}\n`);
  });
}

export async function callHolder(socket: Socket, call: Call): Promise<Answer> {
  socket.write(`${JSON.stringify(call)}\n`);
  const line = await firstLine(socket);
  socket.destroy();
  return line ? (JSON.parse(line) as Answer) : { problem: 'The server stopped before it answered. Try again.' };
}
