import initSqlJs, { type SqlValue, type Statement } from 'sql.js';

function prepared(statement: Statement): object {
  let failure: unknown;
  // As in SQLite itself, a statement that failed raises its error again when it is reset or finalized.
  const raiseFailure = (): void => {
    const error = failure;
    failure = undefined;
    if (error) throw error;
  };
  return {
    async executeAsync(parameters: SqlValue[]) {
      raiseFailure();
      const rows: object[] = [];
      try {
        statement.bind(parameters);
        while (statement.step()) rows.push(statement.getAsObject());
      } catch (error) {
        throw (failure = error);
      }
      return { getAllAsync: async () => rows };
    },
    async finalizeAsync() {
      statement.free();
      raiseFailure();
    },
  };
}

export async function openDatabaseAsync(): Promise<object> {
  const database = new (await initSqlJs()).Database();
  return {
    execAsync: async (script: string) => void database.exec(script),
    prepareAsync: async (sql: string) => prepared(database.prepare(sql)),
  };
}
