import Big from 'big.js';

import type {
  DiameterClassGroup,
  FormulaGroup,
  SpeciesGroup,
} from '@/lib/coefficients/coefficient-table';

import { toDecimal, type Decimal } from './decimal';

export interface FormulaVolume {
  method: 'formula';
  a: Decimal;
  b: Decimal;
  c: Decimal;
  diameterSquared: Decimal;
  quadraticTerm: Decimal;
  linearTerm: Decimal;
  /** The sum of the three terms. It may be negative. */
  formulaResult: Decimal;
  isClamped: boolean;
  unroundedVolumeM3: Decimal;
}

export interface DiameterClassVolume {
  method: 'diameterClass';
  /** Exclusive. Null for the first class. */
  lowerBoundCm: Decimal | null;
  /** Inclusive. Null for the last class. */
  upperBoundCm: Decimal | null;
  damageFactor: Decimal;
  unroundedVolumeM3: Decimal;
}

export type TableVolume = FormulaVolume | DiameterClassVolume;

/** Returns the unrounded volume that `group` gives for an over-bark diameter. */
export function calculateVolume(group: SpeciesGroup, diameterCm: Decimal): TableVolume {
  const diameter = new Big(diameterCm);
  return 'diameterClasses' in group
    ? findClassVolume(group, diameter)
    : evaluateFormula(group, diameter);
}

function evaluateFormula({ a, b, c }: FormulaGroup, diameter: Big): FormulaVolume {
  const diameterSquared = diameter.times(diameter);
  const quadraticTerm = diameterSquared.times(a);
  const linearTerm = diameter.times(b);
  const formulaResult = quadraticTerm.plus(linearTerm).plus(c);
  const isClamped = formulaResult.lt(0);
  return {
    method: 'formula',
    a: toDecimal(a),
    b: toDecimal(b),
    c: toDecimal(c),
    diameterSquared: toDecimal(diameterSquared),
    quadraticTerm: toDecimal(quadraticTerm),
    linearTerm: toDecimal(linearTerm),
    formulaResult: toDecimal(formulaResult),
    isClamped,
    unroundedVolumeM3: isClamped ? '0' : toDecimal(formulaResult),
  };
}

function findClassVolume(group: DiameterClassGroup, diameter: Big): DiameterClassVolume {
  let lowerBoundCm: number | null = null;
  for (const { maxDiameterCm, volumeM3, damageFactor } of group.diameterClasses) {
    if (maxDiameterCm === null || diameter.lte(maxDiameterCm)) {
      return {
        method: 'diameterClass',
        lowerBoundCm: lowerBoundCm === null ? null : toDecimal(lowerBoundCm),
        upperBoundCm: maxDiameterCm === null ? null : toDecimal(maxDiameterCm),
        damageFactor: toDecimal(damageFactor),
        unroundedVolumeM3: toDecimal(volumeM3),
      };
    }
    lowerBoundCm = maxDiameterCm;
  }
  throw new Error(`speciesGroup "${group.code}" has no class for ${toDecimal(diameter)} cm`);
}
