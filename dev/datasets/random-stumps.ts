import type { NewInventory } from '@/lib/model/inventory';
import type { StumpFields } from '@/lib/model/stump';

import type { RandomGenerator } from '@/dev/random';
import { createRandomFix } from '@/dev/stand-ins/location';

export interface DatasetStump extends Omit<StumpFields, 'id'> {
  /** One entry per photo. */
  photoCaptions: (string | null)[];
}

/** Fields that are left out take the Forest Code table at 164 RON. */
export interface DatasetInventory extends Partial<NewInventory> {
  name: string;
  stumps: DatasetStump[];
}

/** Returns `count` stumps in a stand of realistic density. Every seventh has no location. */
export function createRandomStumps(random: RandomGenerator, count: number): DatasetStump[] {
  const pickItem = <Item>(items: [Item, ...Item[]]) =>
    items[Math.floor(random(0, items.length))] ?? items[0];
  const radiusM = 12 * Math.sqrt(count);
  return Array.from({ length: count }, (_, index) => {
    const d1Cm = Math.round(random(18, 78));
    return {
      number: index + 1,
      speciesGroup: pickItem(['RA', 'RA', 'CV', 'AF']),
      d1Cm: String(d1Cm),
      d2Cm: String(d1Cm + Math.round(random(0, 14)) / 2),
      overBark: random(0, 1) < 0.85,
      qualityClass: pickItem([null, null, 'I', 'II', 'III']),
      location: index % 7 === 6 ? null : { ...createRandomFix(random, radiusM), source: 'gps' },
      notes: index % 9 === 1 ? 'Fresh cut, no hammer mark' : null,
      photoCaptions: [],
    };
  });
}
