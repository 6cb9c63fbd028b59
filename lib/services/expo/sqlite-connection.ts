import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/lib/db/sql-connection';

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);

  async function executeStatement(source: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const statement = await database.prepareAsync(source);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return await result.getAllAsync();
    } finally {
      // sqlite3_finalize frees the statement, then only repeats the error of a failed step.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    executeStatement,
    executeScript: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
  };
}
