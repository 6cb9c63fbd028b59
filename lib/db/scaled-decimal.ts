/** Decimals stored as scaled INTEGER columns, which SQLite sums exactly: 76.20 is stored as 7620. */
import Big from 'big.js';
import { sql, type SQL } from 'drizzle-orm';
import { customType, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { AMOUNT_DECIMAL_PLACES, MAX_VOLUME_DECIMAL_PLACES } from '@/constants/limits';
import type { Decimal } from '@/lib/calculation/decimal';

function defineScaledDecimal(decimalPlaces: number) {
  return customType<{ data: Decimal; driverData: number | string }>({
    dataType: () => 'integer',
    toDriver(value) {
      const scaledValue = new Big(value).times(10 ** decimalPlaces).toNumber();
      if (!Number.isSafeInteger(scaledValue)) {
        throw new RangeError(`Cannot store ${value} exactly with ${decimalPlaces} decimal places`);
      }
      return scaledValue;
    },
    // Stored values are never negative, so inserting the point is enough.
    fromDriver(scaledValue) {
      const digits = String(scaledValue).padStart(decimalPlaces + 1, '0');
      return `${digits.slice(0, -decimalPlaces)}.${digits.slice(-decimalPlaces)}`;
    },
  });
}

export const amountColumn = defineScaledDecimal(AMOUNT_DECIMAL_PLACES);
export const volumeColumn = defineScaledDecimal(MAX_VOLUME_DECIMAL_PLACES);

/** Sums a scaled column. The sum is read as text because it may exceed 2^53. */
export function sumColumn(column: SQLiteColumn): SQL<Decimal> {
  return sql`cast(coalesce(sum(${column}), 0) as text)`.mapWith(
    (scaledSum: string) => column.mapFromDriverValue(scaledSum) as Decimal,
  );
}
