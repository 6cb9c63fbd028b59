import { createStandInCoefficientSource, standInTable } from '@/dev/stand-ins/coefficient-source';
import { openRepositories } from '@/lib/db/repositories';
import { loadBundledBaseMap } from '@/lib/geo/bundled-base-map';

import { createFakeCamera } from './camera';
import { createFakeDatabase } from './database';
import { FakeDatePicker } from './date-picker';
import { createFakeExporter } from './exporter';
import { createFakeLocation } from './location';
import { createFakePhotoStorage } from './photo-storage';

/** A phone with the app installed: its services, their fakes, and repositories for seeding. */
export async function createFakeDevice(table = standInTable) {
  const database = await createFakeDatabase();
  const fakes = {
    location: createFakeLocation(),
    camera: createFakeCamera(),
    photoStorage: createFakePhotoStorage(),
    exporter: createFakeExporter(),
  };
  const network = { isConnected: true };
  const services = {
    ...fakes,
    openSqlConnection: jest.fn(async () => database.connection),
    bundledTables: [table],
    coefficientSource: createStandInCoefficientSource('newer'),
    loadBaseMap: jest.fn(loadBundledBaseMap),
    watchConnectivity(onChange) {
      onChange(network.isConnected);
      return () => undefined;
    },
    DatePicker: FakeDatePicker,
    openSystemSettings: jest.fn(async () => undefined),
  };
  const repositories = await openRepositories(database.connection, [table]);
  return { table, database, network, services, ...fakes, ...repositories };
}
