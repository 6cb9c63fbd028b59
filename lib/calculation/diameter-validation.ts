import Big from 'big.js';

import type { Diameters } from './calculate-stump';
import type { Decimal } from './decimal';
import { parseDecimalInput, type DecimalInputError } from './decimal-input';

export interface DiameterLimits {
  minDiameterCm: Decimal;
  maxDiameterCm: Decimal;
  maxDiameterRatio: Decimal;
}

export type DiameterName = keyof Diameters;
export type DiameterTexts = Record<DiameterName, string>;
export type DiameterError = DecimalInputError | 'outOfRange';

export interface DiameterValidation {
  /** Null unless both diameters are valid. */
  diameters: Diameters | null;
  errors: Record<DiameterName, DiameterError | null>;
  exceedsRatio: boolean;
}

/**
 * Validates typed diameters. The range is not applied while both equal `savedDiameters`, so a
 * later change of the limits never blocks editing a saved stump.
 */
export function validateDiameters(
  texts: DiameterTexts,
  limits: DiameterLimits,
  savedDiameters: Diameters | null = null,
): DiameterValidation {
  const d1 = parseDecimalInput(texts.d1Cm);
  const d2 = parseDecimalInput(texts.d2Cm);
  const isUnchanged =
    d1.ok && d2.ok && d1.value === savedDiameters?.d1Cm && d2.value === savedDiameters.d2Cm;

  function getRangeError(diameterCm: Decimal): DiameterError | null {
    return isUnchanged || isInRange(diameterCm, limits) ? null : 'outOfRange';
  }

  const errors = {
    d1Cm: d1.ok ? getRangeError(d1.value) : d1.reason,
    d2Cm: d2.ok ? getRangeError(d2.value) : d2.reason,
  };
  if (!d1.ok || !d2.ok || errors.d1Cm || errors.d2Cm) {
    return { diameters: null, errors, exceedsRatio: false };
  }

  const diameters = { d1Cm: d1.value, d2Cm: d2.value };
  return { diameters, errors, exceedsRatio: isRatioExceeded(diameters, limits) };
}

function isInRange(diameterCm: Decimal, limits: DiameterLimits): boolean {
  const diameter = new Big(diameterCm);
  return diameter.gte(limits.minDiameterCm) && diameter.lte(limits.maxDiameterCm);
}

function isRatioExceeded({ d1Cm, d2Cm }: Diameters, limits: DiameterLimits): boolean {
  const maxRatio = new Big(limits.maxDiameterRatio);
  return maxRatio.times(d2Cm).lt(d1Cm) || maxRatio.times(d1Cm).lt(d2Cm);
}
