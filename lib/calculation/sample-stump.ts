import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';
import { getFirstSpeciesCode, resolveFunctionalType } from '@/lib/coefficients/table-lookup';
import type { Settings } from '@/lib/model/settings';

import { calculateStump, type StumpCalculation } from './calculate-stump';

/** A round figure for illustrations while Settings has no price. No inventory ever uses it. */
export const SAMPLE_PRICE_PER_M3 = '100';

/** Calculates the example stump that Settings shows and that table practice starts from. */
export function calculateSampleStump(
  table: CoefficientTable,
  settings: Pick<Settings, 'defaultPricePerM3' | 'defaultFunctionalType' | 'rounding'>,
): StumpCalculation {
  return calculateStump(
    {
      speciesGroup: getFirstSpeciesCode(table),
      d1Cm: '40',
      d2Cm: '44',
      overBark: true,
      qualityClass: null,
    },
    {
      coefficientTable: table,
      pricePerM3: settings.defaultPricePerM3 ?? SAMPLE_PRICE_PER_M3,
      functionalType: resolveFunctionalType(table, settings.defaultFunctionalType),
      volumeDecimalPlaces: settings.rounding,
    },
  );
}
