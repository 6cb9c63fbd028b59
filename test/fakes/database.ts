import initSqlJs from 'sql.js';

const WRITE_STATEMENT = /^\s*(insert|update|delete|commit)/i;

/** An in-memory SQLite database. Its data outlives `close`, as a file does. */
export async function createFakeDatabase() {
  const { Database } = await initSqlJs();
  const sqlite = new Database();

  function recordStatement(statement) {
    database.statements.push(statement);
    if (WRITE_STATEMENT.test(statement) && database.shouldFailWrite(statement)) {
      throw new Error('Error code 13: database or disk is full');
    }
  }

  const database = {
    /** Every statement that the app has run. */
    statements: [],
    /** Replace it to simulate a full disk. */
    shouldFailWrite: (_statement) => false,
    selectRows: (statement, parameters = []) => sqlite.exec(statement, parameters)[0]?.values ?? [],
    connection: {
      async executeScript(script) {
        recordStatement(script);
        sqlite.run(script);
      },
      async executeStatement(statement, parameters) {
        recordStatement(statement);
        return database.selectRows(statement, parameters);
      },
      close: jest.fn(async () => undefined),
    },
  };
  return database;
}
