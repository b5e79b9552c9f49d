export type SqlValue = string | number | null;

/** All that the store needs of SQLite. The store makes one call at a time. */
export interface SqlConnection {
  /** Runs a script that takes no parameters. */
  exec(script: string): Promise<void>;
  /** Runs one statement to its end. */
  all<Row>(statement: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** A bare `LIMIT ?` makes SQLite compile its statement again on every run. */
export const LIMIT = 'LIMIT +?';

/** Follows `IN`, and takes a JSON array as its one parameter, so that lists of any length share a statement. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';
