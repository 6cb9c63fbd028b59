import { sql } from 'drizzle-orm';

import { createFakeDatabase } from '@/test/fakes/database';

import { openDatabase } from './database';
import { isDiskFullError, NewerDatabaseError } from './errors';
import { migrateDatabase } from './migrate';

describe('migrateDatabase', () => {
  const CREATE_TABLE = 'create table items (name text)';

  test('applies only the pending migrations', async () => {
    const { connection, selectRows } = await createFakeDatabase();
    await migrateDatabase(connection, [CREATE_TABLE]);

    await migrateDatabase(connection, [CREATE_TABLE, "insert into items values ('a')"]);

    expect(selectRows('select name from items')).toEqual([['a']]);
    expect(selectRows('pragma user_version')).toEqual([[2]]);
  });

  test('rolls a failed migration back together with user_version', async () => {
    const { connection, selectRows } = await createFakeDatabase();

    await expect(migrateDatabase(connection, [`${CREATE_TABLE}; invalid`])).rejects.toThrow(
      'syntax error',
    );

    expect(selectRows('select name from sqlite_master')).toEqual([]);
    expect(selectRows('pragma user_version')).toEqual([[0]]);
  });

  test('rejects a user_version from a newer release', async () => {
    const { connection, selectRows } = await createFakeDatabase();
    selectRows('pragma user_version = 99');
    await expect(migrateDatabase(connection)).rejects.toThrow(NewerDatabaseError);
  });
});

describe('runTransaction', () => {
  async function openItemDatabase() {
    const fake = await createFakeDatabase();
    const { runTransaction } = await openDatabase(fake.connection);
    fake.selectRows('create table items (name text)');
    return { fake, runTransaction };
  }

  const insertItem = (orm, name) => orm.run(sql`insert into items values (${name})`);

  test('commits one of two concurrent transactions when the other fails', async () => {
    const { fake, runTransaction } = await openItemDatabase();

    await Promise.allSettled([
      runTransaction(async (orm) => {
        await insertItem(orm, 'rolled back');
        throw new Error('Simulated failure');
      }),
      runTransaction((orm) => insertItem(orm, 'committed')),
    ]);

    expect(fake.selectRows('select name from items')).toEqual([['committed']]);
  });

  test('keeps the disk-full error when SQLite has already rolled back', async () => {
    const { fake, runTransaction } = await openItemDatabase();
    fake.shouldFailWrite = () => {
      fake.selectRows('rollback');
      return true;
    };

    const error = await runTransaction((orm) => insertItem(orm, 'a')).catch((reason) => reason);

    expect(isDiskFullError(error)).toBe(true);
  });
});
