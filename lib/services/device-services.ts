import { openSettings } from 'expo-linking';

import { bundledTable } from '@/lib/coefficients/bundled-table';
import { createHttpsCoefficientSource } from '@/lib/coefficients/https-coefficient-source';
import { loadBundledBaseMap } from '@/lib/geo/bundled-base-map';

import type { AppServices } from './app-services';
import { SystemDatePicker } from './date-picker';
import { expoCameraService } from './expo/camera';
import { watchConnectivity } from './expo/connectivity';
import { expoExporter } from './expo/exporter';
import { expoLocationService } from './expo/location';
import { expoPhotoStorage } from './expo/photo-storage';
import { openSqliteConnection } from './expo/sqlite-connection';

export function createDeviceServices(): AppServices {
  return {
    openSqlConnection: () => openSqliteConnection('stumpage.db'),
    bundledTables: [bundledTable],
    coefficientSource: createHttpsCoefficientSource(process.env.EXPO_PUBLIC_COEFFICIENT_TABLE_URL),
    location: expoLocationService,
    loadBaseMap: loadBundledBaseMap,
    watchConnectivity,
    camera: expoCameraService,
    photoStorage: expoPhotoStorage,
    exporter: expoExporter,
    DatePicker: SystemDatePicker,
    openSystemSettings: openSettings,
  };
}
