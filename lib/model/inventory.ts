import type { LegalDamage } from '@/lib/calculation/calculate-stump';
import type { Decimal } from '@/lib/calculation/decimal';
import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';

import type { IsoDate } from './iso-date';

/** The frozen parameters that can be edited. Changing one recalculates every stump. */
export interface Valuation {
  pricePerM3: Decimal;
  currency: string;
  functionalType: string;
  volumeDecimalPlaces: number;
}

export interface InventoryFields extends Valuation {
  name: string;
  locationLabel: string | null;
  parcelCode: string | null;
  date: IsoDate;
  notes: string | null;
}

export interface NewInventory extends InventoryFields {
  id: string;
  coefficientTableVersion: string;
}

export interface Inventory extends NewInventory {
  createdAt: number;
  updatedAt: number;
}

/** An inventory with its frozen table. It is a valid `CalculationParameters`. */
export interface InventoryWithTable extends Inventory {
  coefficientTable: CoefficientTable;
}

/** Sums of the stored, rounded figures of a set of stumps. */
export interface Totals {
  stumpCount: number;
  volumeM3: Decimal;
  valueAmount: Decimal;
}

interface SpeciesTotals extends Totals {
  speciesGroup: string;
}

export interface InventorySummary {
  inventory: Inventory;
  totals: Totals;
}

export interface InventoryDetail {
  inventory: InventoryWithTable;
  totals: Totals;
  /** The groups that have stumps, in the coefficient table's order. */
  speciesTotals: SpeciesTotals[];
  /** Null for a formula table. */
  legalDamage: LegalDamage | null;
}

const VALUATION_FIELDS = [
  'pricePerM3',
  'currency',
  'functionalType',
  'volumeDecimalPlaces',
] as const;

/** Both prices must have two decimal places, as stored and parsed prices do. */
export function hasValuationChanged(before: Valuation, after: Valuation): boolean {
  return VALUATION_FIELDS.some((field) => before[field] !== after[field]);
}
