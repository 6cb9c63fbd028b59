import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { migrateDatabase } from './migrate';
import { runInTransaction, type SqlConnection, type SqlValue } from './sql-connection';

export type Orm = SqliteRemoteDatabase;

type OperationRunner = <Result>(operation: (orm: Orm) => Promise<Result>) => Promise<Result>;

/**
 * Runs operations one at a time on a single connection, so a query never sees an uncommitted
 * write. An operation must use its `orm` argument: calling the Database from inside it deadlocks.
 */
export interface Database {
  runQuery: OperationRunner;
  runTransaction: OperationRunner;
}

/** Migrates and configures `connection`. On failure it is closed and its data is left intact. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await connection.executeScript('PRAGMA journal_mode = WAL');
    // Foreign keys stay off during migrations: rebuilding a table would cascade its deletion.
    await migrateDatabase(connection);
    await connection.executeScript('PRAGMA foreign_keys = ON');
  } catch (error) {
    await connection.close();
    throw error;
  }

  const orm = drizzle(async (statement, parameters: SqlValue[]) => ({
    rows: await connection.executeStatement(statement, parameters),
  }));

  let queueTail: Promise<unknown> = Promise.resolve();
  const runQuery: OperationRunner = (operation) => {
    const result = queueTail.then(() => operation(orm));
    queueTail = result.catch(() => undefined);
    return result;
  };
  const runTransaction: OperationRunner = (operation) =>
    runQuery(() => runInTransaction(connection, () => operation(orm)));

  return { runQuery, runTransaction };
}

/** Returns the first row, or throws an error that names `description`. */
export function requireRow<Row>([row]: Row[], description: string): Row {
  if (row === undefined) throw new Error(`No row found for ${description}`);
  return row;
}
