/** A phone runs one copy of the app, so the database is always its to open. */
export function databaseTurn(): Promise<void> {
  return Promise.resolve();
}
