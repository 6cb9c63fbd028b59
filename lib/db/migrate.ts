import { NewerDatabaseError } from './errors';
import initialMigration from './migrations/0000_initial.sql';
import { runInTransaction, type SqlConnection } from './sql-connection';

/** Append only: a database's user_version is the number of these that it has applied. */
const MIGRATIONS = [initialMigration];

/** Applies each pending migration in one transaction with its user_version. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [versionRow] = await connection.executeStatement('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(connection, async () => {
      await connection.executeScript(script);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
