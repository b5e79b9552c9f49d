export type Turns = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Work under one key runs in order, one at a time. Different keys never wait for each other. */
export function createTurns(): Turns {
  const lastByKey = new Map<string, Promise<unknown>>();
  return (key, work) => {
    const result = lastByKey.get(key)?.then(work) ?? work();
    const leave = (): unknown => lastByKey.get(key) === last && lastByKey.delete(key);
    const last: Promise<unknown> = result.then(leave, leave);
    lastByKey.set(key, last);
    return result;
  };
}
