export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs any number of statements that have no parameters. */
  executeScript: (script: string) => Promise<void>;
  /** Runs one statement and returns each result row as an array of column values. */
  executeStatement: (statement: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite may have rolled back already. ROLLBACK then fails, and its error must
    // not replace the original one.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
