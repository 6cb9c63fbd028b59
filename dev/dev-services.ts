import { bundledTable } from '@/lib/coefficients/bundled-table';
import { loadBundledBaseMap } from '@/lib/geo/bundled-base-map';
import type { AppServices } from '@/lib/services/app-services';
import { createDeviceServices } from '@/lib/services/device-services';
import { openSqliteConnection } from '@/lib/services/expo/sqlite-connection';
import { Platform } from 'react-native';

import { seedDatabase } from './datasets/seed-database';
import { PERFORMANCE_MARKS } from './performance-marks';
import { parseScenario, type Scenario } from './scenario';
import { createStandInCamera } from './stand-ins/camera';
import { createStandInCoefficientSource, standInTable } from './stand-ins/coefficient-source';
import { BrowserDatePicker } from './stand-ins/date-picker';
import { createBrowserExporter } from './stand-ins/exporter';
import { createStandInLocation } from './stand-ins/location';
import { openBrowserPhotoStorage } from './stand-ins/photo-storage';

export async function createDevServices(): Promise<AppServices> {
  const isBrowser = Platform.OS === 'web';
  const scenario = parseScenario(isBrowser ? window.location.search : '');
  return {
    ...createDeviceServices(),
    bundledTables: scenario.table === 'stand-in' ? [standInTable, bundledTable] : [bundledTable],
    coefficientSource: createStandInCoefficientSource(scenario.update),
    ...(isBrowser && (await createBrowserStandIns(scenario))),
  };
}

async function createBrowserStandIns(scenario: Scenario): Promise<Partial<AppServices>> {
  // Each dataset has its own storage, so it never mixes with records entered by hand.
  const storageName = `stumpage-${scenario.data === 'empty' ? scenario.table : scenario.data}`;
  const isStorageFull = scenario.storage === 'full';
  const photoStorage = await openBrowserPhotoStorage(storageName);
  return {
    async openSqlConnection() {
      if (scenario.database === 'failed') throw new Error('Simulated database failure');
      const connection = await openSqliteConnection(`${storageName}.db`);
      await seedDatabase(connection, photoStorage, scenario);
      performance.mark(PERFORMANCE_MARKS.databaseOpened);
      return connection;
    },
    loadBaseMap() {
      if (scenario.map === 'failed') throw new Error('Simulated base map failure');
      return loadBundledBaseMap();
    },
    photoStorage,
    location: createStandInLocation(scenario.location),
    camera: createStandInCamera({ isGranted: scenario.camera === 'granted', isStorageFull }),
    exporter: createBrowserExporter({ isStorageFull }),
    DatePicker: BrowserDatePicker,
    openSystemSettings: () => Promise.resolve(window.alert('A phone opens its Settings app here.')),
  };
}
