import type { ComponentType } from 'react';

import type { CoefficientSource } from '@/lib/coefficients/coefficient-source';
import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';
import type { SqlConnection } from '@/lib/db/sql-connection';

import type { DatePickerProps } from './date-picker';

/** Everything that touches the device. The entry point hands it to `App`. */
export interface AppServices {
  openSqlConnection: () => Promise<SqlConnection>;
  /** Installed at launch, in order. On a first launch the first one becomes active. */
  bundledTables: CoefficientTable[];
  coefficientSource: CoefficientSource;
  DatePicker: ComponentType<DatePickerProps>;
}
