import { createStandInCoefficientSource, standInTable } from '@/dev/stand-ins/coefficient-source';
import { openRepositories } from '@/lib/db/repositories';

import { createFakeDatabase } from './database';
import { FakeDatePicker } from './date-picker';

/** A phone with the app installed: its services, their fakes, and repositories for seeding. */
export async function createFakeDevice(table = standInTable) {
  const database = await createFakeDatabase();
  const services = {
    openSqlConnection: jest.fn(async () => database.connection),
    bundledTables: [table],
    coefficientSource: createStandInCoefficientSource('newer'),
    DatePicker: FakeDatePicker,
  };
  const repositories = await openRepositories(database.connection, [table]);
  return { table, database, services, ...repositories };
}
