import initSqlJs, { type Database, type SqlValue } from 'sql.js';

const files = new Map<string, Database>();

/** Like the real one, it takes parameters as one list or as further arguments. */
function rows(database: Database, sql: string, parameters: (SqlValue | SqlValue[])[]): object[] {
  const statement = database.prepare(sql, parameters.flat());
  try {
    const found = [];
    while (statement.step()) found.push(statement.getAsObject());
    return found;
  } finally {
    statement.free();
  }
}

export async function openDatabaseAsync(name: string): Promise<object> {
  const database = files.get(name) ?? new (await initSqlJs()).Database();
  files.set(name, database);
  return {
    execAsync: async (sql: string) => void database.exec(sql),
    getAllAsync: async (sql: string, ...parameters: SqlValue[]) => rows(database, sql, parameters),
    getFirstAsync: async (sql: string, ...parameters: SqlValue[]) => rows(database, sql, parameters)[0] ?? null,
    runAsync: async (sql: string, ...parameters: SqlValue[]) => {
      rows(database, sql, parameters);
      return { changes: database.getRowsModified() };
    },
  };
}
