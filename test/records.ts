import { randomUUID } from 'node:crypto';

import { resolveFunctionalType } from '@/lib/coefficients/table-lookup';

export function buildStump(overrides = {}) {
  return {
    id: randomUUID(),
    number: 1,
    speciesGroup: 'RA',
    d1Cm: '40',
    d2Cm: '44',
    overBark: true,
    qualityClass: null,
    location: null,
    notes: null,
    ...overrides,
  };
}

export function buildInventory(table, overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Parcel 12A',
    locationLabel: null,
    parcelCode: null,
    date: '2027-01-07',
    notes: null,
    pricePerM3: '300.00',
    currency: 'RON',
    functionalType: resolveFunctionalType(table, null),
    volumeDecimalPlaces: 3,
    coefficientTableVersion: table.version,
    ...overrides,
  };
}
