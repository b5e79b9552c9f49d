import type { Log } from '../log';

/** Work that no reply waits for, but that a shutdown does. */
export interface Background {
  /** Never rejects: a failure is logged under `name`. */
  run(name: string, work: () => Promise<unknown>): Promise<void>;
  idle(): Promise<void>;
}

export function createBackground(log: Log): Background {
  const running = new Set<Promise<void>>();
  return {
    run(name, work) {
      const finished: Promise<void> = work()
        .catch((err: unknown) => log.error({ err }, `Could not ${name}`))
        .then(() => void running.delete(finished));
      running.add(finished);
      return finished;
    },
    async idle() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
