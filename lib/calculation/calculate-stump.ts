/**
 * Calculates one stump in exact decimals.
 *
 *   average = (D1 + D2) / 2
 *   d       = average, times the group's barkFactor when measured under bark
 *   volume  = max(0, a·d² + b·d + c), or the volume of the diameter class of d; then rounded
 *   value   = rounded volume × price × functional type × quality, rounded to 2 places
 *
 * A diameter-class table also gives the legal damage, which is never added to the value:
 *
 *   tree damage    = damageFactor × price, rounded to 2 places
 *   total          = tree damage × functional type, rounded to 2 places
 *   lost functions = total − tree damage
 *
 * A half rounds up. Each step uses the rounded result of the step before it, so every printed
 * figure can be reproduced from the figures printed above it.
 */
import Big from 'big.js';

import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';
import {
  getFunctionalType,
  getQualityClass,
  getSpeciesGroup,
} from '@/lib/coefficients/table-lookup';

import { calculateVolume, type TableVolume } from './calculate-volume';
import { roundAmount, roundDecimal, toDecimal, type Decimal } from './decimal';

export interface Diameters {
  d1Cm: Decimal;
  d2Cm: Decimal;
}

export interface StumpMeasurement extends Diameters {
  speciesGroup: string;
  overBark: boolean;
  qualityClass: string | null;
}

export interface CalculationParameters {
  coefficientTable: CoefficientTable;
  pricePerM3: Decimal;
  functionalType: string;
  volumeDecimalPlaces: number;
}

export interface LegalDamage {
  treeDamageAmount: Decimal;
  lostFunctionsAmount: Decimal;
  totalAmount: Decimal;
}

/** The results that are stored with a stump. */
export interface StumpFigures {
  avgDiameterCm: Decimal;
  volumeM3: Decimal;
  valueAmount: Decimal;
  /** Null for a formula table. */
  legalDamage: LegalDamage | null;
}

/** The results with their inputs and every intermediate value. */
export interface StumpCalculation extends StumpFigures {
  measurement: StumpMeasurement;
  parameters: CalculationParameters;
  barkFactor: Decimal;
  overBarkDiameterCm: Decimal;
  tableVolume: TableVolume;
  functionalTypeMultiplier: Decimal;
  /** K in the Forest Code: functionalTypeMultiplier − 1. */
  lostFunctionsFactor: Decimal;
  qualityMultiplier: Decimal;
  unroundedValueAmount: Decimal;
}

export function calculateStump(
  measurement: StumpMeasurement,
  parameters: CalculationParameters,
): StumpCalculation {
  const { speciesGroup, d1Cm, d2Cm, overBark, qualityClass } = measurement;
  const { coefficientTable, pricePerM3, functionalType, volumeDecimalPlaces } = parameters;
  const group = getSpeciesGroup(coefficientTable, speciesGroup);
  const typeMultiplier = getFunctionalType(coefficientTable, functionalType).valueMultiplier;
  const qualityMultiplier = qualityClass
    ? getQualityClass(coefficientTable, qualityClass).valueMultiplier
    : 1;

  const average = new Big(d1Cm).plus(d2Cm).div(2);
  const overBarkDiameterCm = toDecimal(overBark ? average : average.times(group.barkFactor));
  const tableVolume = calculateVolume(group, overBarkDiameterCm);
  const volumeM3 = roundDecimal(tableVolume.unroundedVolumeM3, volumeDecimalPlaces);
  const value = new Big(volumeM3).times(pricePerM3).times(typeMultiplier).times(qualityMultiplier);

  return {
    measurement,
    parameters,
    avgDiameterCm: toDecimal(average),
    barkFactor: toDecimal(group.barkFactor),
    overBarkDiameterCm,
    tableVolume,
    volumeM3,
    functionalTypeMultiplier: toDecimal(typeMultiplier),
    lostFunctionsFactor: toDecimal(new Big(typeMultiplier).minus(1)),
    qualityMultiplier: toDecimal(qualityMultiplier),
    unroundedValueAmount: toDecimal(value),
    valueAmount: roundAmount(value),
    legalDamage:
      tableVolume.method === 'diameterClass'
        ? calculateLegalDamage(tableVolume.damageFactor, pricePerM3, typeMultiplier)
        : null,
  };
}

function calculateLegalDamage(
  damageFactor: Decimal,
  pricePerM3: Decimal,
  typeMultiplier: number,
): LegalDamage {
  const treeDamageAmount = roundAmount(new Big(damageFactor).times(pricePerM3));
  const totalAmount = roundAmount(new Big(treeDamageAmount).times(typeMultiplier));
  const lostFunctionsAmount = roundAmount(new Big(totalAmount).minus(treeDamageAmount));
  return { treeDamageAmount, lostFunctionsAmount, totalAmount };
}
