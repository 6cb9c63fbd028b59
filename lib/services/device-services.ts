import { bundledTable } from '@/lib/coefficients/bundled-table';
import { createHttpsCoefficientSource } from '@/lib/coefficients/https-coefficient-source';

import type { AppServices } from './app-services';
import { SystemDatePicker } from './date-picker';
import { openSqliteConnection } from './sqlite-connection';

export function createDeviceServices(): AppServices {
  return {
    openSqlConnection: () => openSqliteConnection('stumpage.db'),
    bundledTables: [bundledTable],
    coefficientSource: createHttpsCoefficientSource(process.env.EXPO_PUBLIC_COEFFICIENT_TABLE_URL),
    DatePicker: SystemDatePicker,
  };
}
