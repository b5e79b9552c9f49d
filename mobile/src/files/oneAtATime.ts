/** Never runs `work` twice at once. Calls made during a run share one more run after it. */
export function oneAtATime<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let latest: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | undefined;
  const begin = (): Promise<Result> => {
    waiting = undefined;
    return work();
  };
  return () => (latest = waiting ??= latest.then(begin, begin));
}
