/** Validates a coefficient table file with the app's parser and prints sample results. */
import { readFileSync } from 'node:fs';

import { calculateStump } from '@/lib/calculation/calculate-stump';
import { SAMPLE_PRICE_PER_M3 } from '@/lib/calculation/sample-stump';
import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';
import { parseCoefficientTableFile } from '@/lib/coefficients/table-file';
import { resolveFunctionalType } from '@/lib/coefficients/table-lookup';
import { DEFAULT_SETTINGS } from '@/lib/model/settings';

const SAMPLE_DIAMETERS_CM = ['10', '20', '40', '60', '80', '100'];

function printSamples(table: CoefficientTable): void {
  const parameters = {
    coefficientTable: table,
    pricePerM3: SAMPLE_PRICE_PER_M3,
    functionalType: resolveFunctionalType(table, null),
    volumeDecimalPlaces: DEFAULT_SETTINGS.rounding,
  };
  console.log(`Valid: version "${table.version}", in effect from ${table.effectiveFrom}`);
  console.log(
    `Samples over bark at price ${parameters.pricePerM3}, functional type ${parameters.functionalType}`,
  );

  for (const { code, label } of table.speciesGroups) {
    const rows = SAMPLE_DIAMETERS_CM.map((diameterCm) => {
      const measurement = {
        speciesGroup: code,
        d1Cm: diameterCm,
        d2Cm: diameterCm,
        overBark: true,
        qualityClass: null,
      };
      const { volumeM3, valueAmount, legalDamage } = calculateStump(measurement, parameters);
      return {
        diameterCm,
        volumeM3,
        valueAmount,
        ...(legalDamage && { legalDamage: legalDamage.totalAmount }),
      };
    });
    console.log(`\n${code}: ${label}`);
    console.table(rows);
  }
}

try {
  const filePath = process.argv[2];
  if (!filePath) throw new Error('Usage: npm run validate-coefficient-table -- FILE');
  printSamples(parseCoefficientTableFile(readFileSync(filePath)));
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
