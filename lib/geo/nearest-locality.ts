import { geoContains } from 'd3-geo';

import type { Coordinates } from '@/lib/model/stump';

import type { BaseMap } from './base-map';
import { EQUATOR_LENGTH_M } from './viewport';

const KILOMETERS_PER_DEGREE = EQUATOR_LENGTH_M / 360 / 1000;
const COMPASS_DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export interface NearestLocality {
  name: string;
  /** Rounded to a whole number. */
  distanceKm: number;
  /** Where the position lies, seen from the locality. */
  direction: (typeof COMPASS_DIRECTIONS)[number];
}

/** Returns null outside Romania, where the base map has no localities. */
export function findNearestLocality(
  baseMap: BaseMap,
  position: Coordinates,
): NearestLocality | null {
  const isInRomania = baseMap.romania.some(({ geometry }) =>
    geoContains(geometry, [position.longitude, position.latitude]),
  );
  if (!isInRomania) return null;

  // Over tens of kilometres, a plane is exact enough for a result in whole kilometres.
  const longitudeScale = Math.cos((position.latitude * Math.PI) / 180);
  const offsets = [...baseMap.countySeats, ...baseMap.otherLocalities].map(
    ([name, latitude, longitude]) => {
      const northKm = (position.latitude - latitude) * KILOMETERS_PER_DEGREE;
      const eastKm = (position.longitude - longitude) * KILOMETERS_PER_DEGREE * longitudeScale;
      return { name, northKm, eastKm, distanceKm: Math.hypot(northKm, eastKm) };
    },
  );
  const { name, northKm, eastKm, distanceKm } = offsets.reduce((nearest, offset) =>
    offset.distanceKm < nearest.distanceKm ? offset : nearest,
  );
  const octant = Math.round(Math.atan2(eastKm, northKm) / (Math.PI / 4));
  return {
    name,
    distanceKm: Math.round(distanceKm),
    direction: COMPASS_DIRECTIONS.at(octant) ?? 'N',
  };
}
