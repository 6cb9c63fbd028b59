import { bundledTable } from '@/lib/coefficients/bundled-table';
import type { AppServices } from '@/lib/services/app-services';
import { createDeviceServices } from '@/lib/services/device-services';
import { Platform } from 'react-native';

import { parseScenario } from './scenario';
import { createStandInCoefficientSource, standInTable } from './stand-ins/coefficient-source';
import { BrowserDatePicker } from './stand-ins/date-picker';

export async function createDevServices(): Promise<AppServices> {
  const isBrowser = Platform.OS === 'web';
  const scenario = parseScenario(isBrowser ? window.location.search : '');
  const phoneServices: AppServices = {
    ...createDeviceServices(),
    bundledTables: scenario.table === 'stand-in' ? [standInTable, bundledTable] : [bundledTable],
    coefficientSource: createStandInCoefficientSource(scenario.update),
  };
  if (!isBrowser) return phoneServices;
  return Promise.resolve({ ...phoneServices, DatePicker: BrowserDatePicker });
}
