import { setImmediate, setTimeout } from 'node:timers/promises';

const LARGEST_BATCH = 128;
/** A batch on a connection that has gone silent holds up the next for no longer than this. */
const LONGEST_WAIT_MS = 250;

/** Does one job for many callers at once. Its answers are in the order of its questions. */
export type BatchJob<Context, Question, Answer> = (context: Context, questions: Question[]) => Promise<Answer[]>;

interface Batch<Question, Answer> {
  questions: Question[];
  answers: Promise<Answer[]>;
}

/**
 * Lets calls share a round trip and a flush, which are most of what a small call costs. A context runs one batch at a
 * time, and calls made meanwhile gather for the next. So a lone call does not wait, and batches grow with the load.
 */
export function batched<Context extends object, Question, Answer>(
  job: BatchJob<Context, Question, Answer>,
): (context: Context, question: Question) => Promise<Answer> {
  const gathering = new WeakMap<Context, Batch<Question, Answer>>();
  const lastEnded = new WeakMap<Context, Promise<unknown>>();

  function gather(context: Context): Batch<Question, Answer> {
    const questions: Question[] = [];
    const answers = setImmediate(lastEnded.get(context)).then(() => {
      if (gathering.get(context)?.questions === questions) gathering.delete(context);
      return job(context, questions);
    });
    const batch = { questions, answers };
    gathering.set(context, batch);
    lastEnded.set(
      context,
      Promise.race([answers.then(nothing, nothing), setTimeout(LONGEST_WAIT_MS, null, { ref: false })]),
    );
    return batch;
  }

  return async (context, question) => {
    const { questions, answers } = gathering.get(context) ?? gather(context);
    const count = questions.push(question);
    if (count === LARGEST_BATCH) gathering.delete(context);
    return (await answers)[count - 1]!;
  };
}

function nothing(): void {}
