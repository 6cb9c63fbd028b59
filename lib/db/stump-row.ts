/** Converts between a stump's nested fields and its flat columns. */
import type { LegalDamage, StumpFigures } from '@/lib/calculation/calculate-stump';
import type { Stump, StumpLocation } from '@/lib/model/stump';

import type { stumps } from './schema';

type StumpRow = typeof stumps.$inferSelect;
type LocationColumns = Pick<StumpRow, 'latitude' | 'longitude' | 'accuracyM' | 'locationSource'>;

export function toFigureColumns({
  avgDiameterCm,
  volumeM3,
  valueAmount,
  legalDamage,
}: StumpFigures) {
  return {
    avgDiameterCm,
    volumeM3,
    valueAmount,
    treeDamageAmount: legalDamage?.treeDamageAmount ?? null,
    lostFunctionsAmount: legalDamage?.lostFunctionsAmount ?? null,
    legalDamageAmount: legalDamage?.totalAmount ?? null,
  };
}

export function toLocationColumns(location: StumpLocation | null): LocationColumns {
  return {
    latitude: location?.latitude ?? null,
    longitude: location?.longitude ?? null,
    accuracyM: location?.accuracyM ?? null,
    locationSource: location?.source ?? 'none',
  };
}

export function toLocation(columns: LocationColumns): StumpLocation | null {
  const { latitude, longitude, accuracyM, locationSource } = columns;
  if (locationSource === 'none' || latitude === null || longitude === null) return null;
  return { source: locationSource, latitude, longitude, accuracyM };
}

function toLegalDamage(row: StumpRow): LegalDamage | null {
  const { treeDamageAmount, lostFunctionsAmount, legalDamageAmount } = row;
  if (!treeDamageAmount || !lostFunctionsAmount || !legalDamageAmount) return null;
  return { treeDamageAmount, lostFunctionsAmount, totalAmount: legalDamageAmount };
}

export function toStump(row: StumpRow): Stump {
  return {
    id: row.id,
    number: row.number,
    speciesGroup: row.speciesGroup,
    d1Cm: row.d1Cm,
    d2Cm: row.d2Cm,
    overBark: row.overBark,
    qualityClass: row.qualityClass,
    avgDiameterCm: row.avgDiameterCm,
    volumeM3: row.volumeM3,
    valueAmount: row.valueAmount,
    legalDamage: toLegalDamage(row),
    location: toLocation(row),
    notes: row.notes,
  };
}
