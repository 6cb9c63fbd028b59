import type { Localizer } from '@/lib/i18n/localizer';

import type { StumpCalculation } from './calculate-stump';
import type { StepLine } from './calculation-steps';

/** The multiplication behind each of the two parts of the legal damage. */
export interface LegalDamageFormulas {
  treeDamage: StepLine;
  lostFunctions: StepLine;
}

/** Returns null for a formula table, which gives no legal damage. */
export function buildLegalDamageFormulas(
  { legalDamage, tableVolume, lostFunctionsFactor, parameters }: StumpCalculation,
  { formatAmount, formatDecimal }: Localizer,
): LegalDamageFormulas | null {
  if (!legalDamage || tableVolume.method !== 'diameterClass') return null;
  return {
    treeDamage: [
      'k ',
      { coefficient: formatDecimal(tableVolume.damageFactor) },
      ` × ${formatAmount(parameters.pricePerM3)}`,
    ],
    lostFunctions: [
      `${formatAmount(legalDamage.treeDamageAmount)} × `,
      { coefficient: formatDecimal(lostFunctionsFactor) },
    ],
  };
}
