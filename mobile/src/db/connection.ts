import type { SqlConnection, SqlValue } from '@care-binder/core/store';
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import { databaseTurn } from '@/platform/databaseTurn';

const DATABASE_NAME = 'care-binder.db';

export async function openConnection(): Promise<SqlConnection> {
  await databaseTurn();
  const database = await openDatabaseAsync(DATABASE_NAME);
  // Preparing and finalizing are each a trip to another thread, and the store has only a few dozen statements.
  const prepared = new Map<string, SQLiteStatement>();

  return {
    exec: (script) => database.execAsync(script),
    async all<Row>(text: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      const statement = prepared.get(text) ?? (await database.prepareAsync(text));
      prepared.set(text, statement);
      try {
        return await (await statement.executeAsync<Row>([...parameters])).getAllAsync();
      } catch (error) {
        // A failed statement raises its error again when it is next reset, or finalized.
        prepared.delete(text);
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
  };
}
