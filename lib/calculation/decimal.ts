import Big, { type BigSource } from 'big.js';

import { AMOUNT_DECIMAL_PLACES } from '@/constants/limits';

/** An exact decimal in plain notation, with a point and no digit grouping: "1610.07". */
export type Decimal = string;

/** Converts `value` without rounding and without trailing zeros. */
export function toDecimal(value: BigSource): Decimal {
  return new Big(value).toFixed();
}

/** Rounds `value` half up and pads it to `decimalPlaces`. */
export function roundDecimal(value: BigSource, decimalPlaces: number): Decimal {
  return new Big(value).toFixed(decimalPlaces, Big.roundHalfUp);
}

export function roundAmount(value: BigSource): Decimal {
  return roundDecimal(value, AMOUNT_DECIMAL_PLACES);
}

export function sumDecimals(values: readonly Decimal[]): Decimal {
  return toDecimal(values.reduce((sum, value) => sum.plus(value), new Big(0)));
}
