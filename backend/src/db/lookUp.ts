import type { Sql } from './database';

const LARGEST_BATCH = 16;

/**
 * Reads at most one row. Look-ups made in the same turn of the event loop share a round trip, which is most of what a
 * small call costs. So the statement gets each value as an array, and numbers its rows from 1 in an integer `place`.
 */
export type LookUp = <Row>(statement: string, values: string[]) => Promise<Row | undefined>;

interface Batch {
  columns: string[][];
  rows: Promise<{ place: number }[]>;
}

export function createLookUp(sql: Sql): LookUp {
  const gathering = new Map<string, Batch>();

  function gather(statement: string, width: number): Batch {
    const columns = Array.from({ length: width }, (): string[] => []);
    const rows = new Promise((resume) => setImmediate(resume)).then(() => {
      gathering.delete(statement);
      return sql.query<{ place: number }>(statement, columns);
    });
    const batch = { columns, rows };
    gathering.set(statement, batch);
    return batch;
  }

  return async <Row>(statement: string, values: string[]) => {
    const { columns, rows } = gathering.get(statement) ?? gather(statement, values.length);
    values.forEach((value, index) => columns[index]!.push(value));
    const place = columns[0]!.length;
    if (place === LARGEST_BATCH) gathering.delete(statement);
    return (await rows).find((row) => row.place === place) as Row | undefined;
  };
}
