import {
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PHOTOS_PER_STUMP,
  MAX_PRICE_PER_M3,
  MAX_STUMP_NUMBER,
  MAX_VOLUME_DECIMAL_PLACES,
} from '@/constants/limits';

import type { RandomGenerator } from '@/dev/random';
import { standInTable } from '@/dev/stand-ins/coefficient-source';

import { createRandomStumps, type DatasetInventory } from './random-stumps';

const STAND_IN_VALUATION = {
  coefficientTableVersion: standInTable.version,
  functionalType: 'PRODUCTION',
  pricePerM3: '300',
};
const SAMPLE_CAPTIONS = [
  ['Cut face, from the uphill side', null, null],
  [null, 'Saw marks'],
  [],
  [null],
  [null, null, null],
];

export function createSampleDataset(random: RandomGenerator): DatasetInventory[] {
  return [
    {
      name: 'Parcel 12A',
      locationLabel: 'Valea Putnei',
      parcelCode: 'U.P. III, u.a. 12A',
      functionalType: 'T4',
      stumps: createRandomStumps(random, 12).map((stump, index) => ({
        ...stump,
        photoCaptions: SAMPLE_CAPTIONS[index] ?? [],
      })),
    },
    {
      name: 'u.a. 47B',
      locationLabel: 'Pojorâta',
      date: '2026-12-18',
      stumps: createRandomStumps(random, 40),
    },
    {
      name: 'Practice plot',
      locationLabel: 'Giumalău',
      date: '2026-12-02',
      ...STAND_IN_VALUATION,
      stumps: createRandomStumps(random, 7),
    },
  ];
}

/** One inventory with the longest texts and the largest numbers that the forms accept. */
export function createLimitsDataset(random: RandomGenerator): DatasetInventory[] {
  const createText = (length: number) => ''.padEnd(length, 'Ocolul Silvic Câmpulung Moldovenesc, ');
  const stumps = createRandomStumps(random, 30).map((stump, index) => ({
    ...stump,
    number: MAX_STUMP_NUMBER - 29 + index,
    d1Cm: '999.99',
    d2Cm: '1000',
    notes: index < 5 ? createText(MAX_NOTES_LENGTH) : null,
    photoCaptions: Array<string>(index === 0 ? MAX_PHOTOS_PER_STUMP : 0).fill(
      createText(MAX_LABEL_LENGTH),
    ),
  }));
  return [
    {
      name: createText(MAX_NAME_LENGTH),
      locationLabel: createText(MAX_LABEL_LENGTH),
      parcelCode: 'W'.repeat(MAX_LABEL_LENGTH),
      notes: createText(MAX_NOTES_LENGTH),
      pricePerM3: String(MAX_PRICE_PER_M3),
      functionalType: 'T1',
      volumeDecimalPlaces: MAX_VOLUME_DECIMAL_PLACES,
      stumps,
    },
  ];
}

/** 200 inventories, of which the first two have 5,000 and 100 stumps. A stump has 0 to 3 photos. */
export function createBenchmarkDataset(random: RandomGenerator): DatasetInventory[] {
  function createStumpsWithPhotos(stumpCount: number) {
    return createRandomStumps(random, stumpCount).map((stump) => ({
      ...stump,
      photoCaptions: Array<null>(Math.floor(random(0, 4))).fill(null),
    }));
  }

  const otherInventories = Array.from({ length: 198 }, (_, index) => ({
    name: `Parcel ${index + 1}`,
    date: '2026-06-01',
    stumps: createStumpsWithPhotos(5),
  }));
  return [
    ...otherInventories,
    { name: 'Small', stumps: createStumpsWithPhotos(100) },
    { name: 'Large', stumps: createStumpsWithPhotos(5000) },
  ];
}
