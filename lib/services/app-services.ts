import type { ComponentType } from 'react';

import type { CoefficientSource } from '@/lib/coefficients/coefficient-source';
import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';
import type { SqlConnection } from '@/lib/db/sql-connection';
import type { BaseMap } from '@/lib/geo/base-map';

import type { DatePickerProps } from './date-picker';
import type { Exporter } from './exporter';
import type { LocationService } from './location-service';
import type { CameraService, PhotoStorage } from './photo-services';

/** The device services that an entry point can replace. It hands them to `App`. */
export interface AppServices {
  openSqlConnection: () => Promise<SqlConnection>;
  /** Installed at launch, in order. On a first launch the first one becomes active. */
  bundledTables: CoefficientTable[];
  coefficientSource: CoefficientSource;
  location: LocationService;
  loadBaseMap: () => BaseMap;
  /** Reports the current state and each change, until the returned function is called. */
  watchConnectivity: (onChange: (isConnected: boolean) => void) => () => void;
  camera: CameraService;
  photoStorage: PhotoStorage;
  exporter: Exporter;
  DatePicker: ComponentType<DatePickerProps>;
  openSystemSettings: () => Promise<void>;
}
