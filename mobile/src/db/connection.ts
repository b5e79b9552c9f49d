import type { SqlConnection, SqlValue } from '@care-binder/core/store';
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import { databaseTurn } from '@/platform/databaseTurn';

const DATABASE_NAME = 'care-binder.db';

export async function openConnection(): Promise<SqlConnection> {
  await databaseTurn();
  const database = await openDatabaseAsync(DATABASE_NAME);
  // Preparing and finalizing are each a trip to another thread, and the store has only a few dozen statements.
  // Reads overlap, so a statement is taken off this shelf while it runs.
  const idle = new Map<string, SQLiteStatement[]>();

  return {
    exec: (script) => database.execAsync(script),
    async all<Row>(text: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      const statement = idle.get(text)?.pop() ?? (await database.prepareAsync(text));
      try {
        const rows = await (await statement.executeAsync<Row>([...parameters])).getAllAsync();
        idle.set(text, [...(idle.get(text) ?? []), statement]);
        return rows;
      } catch (error) {
        // A failed statement raises its error again when it is next reset, or finalized.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
  };
}
