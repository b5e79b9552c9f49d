import initSqlJs, { type SqlJsStatic, type Statement } from 'sql.js';

import type { SqlConnection, SqlValue } from '../store';

export interface SqlJsConnection extends SqlConnection {
  /** The database as a file. */
  export(): Uint8Array;
  close(): void;
}

let sqlJs: Promise<SqlJsStatic> | undefined;

/** Real SQLite, in memory, for tests. */
export async function sqlJsConnection(file?: Uint8Array): Promise<SqlJsConnection> {
  const database = new (await (sqlJs ??= initSqlJs())).Database(file);
  // Otherwise a write-ahead log maps shared memory that sql.js never frees, and a long simulation runs out.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  const prepared = new Map<string, Statement>();
  return {
    exec: async (script) => void database.exec(script),
    async all<Row>(text: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      const statement = prepared.get(text) ?? database.prepare(text);
      prepared.set(text, statement);
      statement.bind([...parameters]);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.reset();
      return rows;
    },
    export() {
      // Exporting closes every statement.
      prepared.clear();
      return database.export();
    },
    close: () => database.close(),
  };
}
