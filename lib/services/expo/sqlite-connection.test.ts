import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteConnection } from './sqlite-connection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openMockedConnection() {
  const statement = {
    executeForRawResultAsync: jest.fn(async (parameters) => ({
      getAllAsync: async () => [parameters],
    })),
    finalizeAsync: jest.fn(async () => undefined),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return { statement, connection: await openSqliteConnection('test.db') };
}

test('binds the parameters and returns rows as arrays', async () => {
  const { connection } = await openMockedConnection();
  await expect(connection.executeStatement('select ?, ?', [1, 'a'])).resolves.toEqual([[1, 'a']]);
});

test('finalizes a failed statement without replacing its error', async () => {
  const { connection, statement } = await openMockedConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  statement.finalizeAsync.mockRejectedValue(new Error('finalizeAsync has been rejected'));

  await expect(connection.executeStatement('insert', [])).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
