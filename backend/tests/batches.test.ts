import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { batched } from '../src/utils/batches';

test('a batch that never answers does not stop the calls after it', async () => {
  const ask = batched((_context: object, questions: string[]) =>
    questions.includes('silent') ? new Promise<string[]>(() => {}) : Promise.resolve(questions),
  );
  const context = {};
  void ask(context, 'silent');
  await setImmediate();

  expect(await Promise.all([ask(context, 'one'), ask(context, 'two')])).toEqual(['one', 'two']);
});
