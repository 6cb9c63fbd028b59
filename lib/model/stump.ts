import { MAX_GOOD_ACCURACY_M } from '@/constants/limits';
import type { StumpFigures, StumpMeasurement } from '@/lib/calculation/calculate-stump';

/** WGS 84 degrees. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationFix extends Coordinates {
  /** Null when the position was set on the map or the receiver reported no accuracy. */
  accuracyM: number | null;
}

export function isInaccurateFix({ accuracyM }: LocationFix): boolean {
  return accuracyM !== null && accuracyM > MAX_GOOD_ACCURACY_M;
}

export interface StumpLocation extends LocationFix {
  source: 'gps' | 'map';
}

/** What the user records. The figures are calculated from it when it is saved. */
export interface StumpFields extends StumpMeasurement {
  id: string;
  number: number;
  location: StumpLocation | null;
  notes: string | null;
}

export interface Stump extends StumpFields, StumpFigures {}

/** The part of a stump that the list and the map show. */
export interface StumpSummary extends Omit<Stump, 'qualityClass' | 'legalDamage' | 'notes'> {
  /** The thumbnail of the stump's first photo. */
  thumbnailPath: string | null;
}
