import { batched } from '../utils/batches';
import type { Sql } from './database';

/**
 * Makes a reader of at most one row, whose concurrent calls share a statement. So the statement gets each value as an
 * array, and numbers its rows from 1 in an integer `place`.
 */
export function lookUp<Row>(statement: string): (sql: Sql, values: string[]) => Promise<Row | undefined> {
  return batched(async (sql: Sql, calls: string[][]) => {
    const columns = calls[0]!.map((_, column) => calls.map((values) => values[column]));
    const rows = await sql.query<Row & { place: number }>(statement, columns);
    return calls.map((_, index) => rows.find(({ place }) => place === index + 1));
  });
}
