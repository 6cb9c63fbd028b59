import type { LineString, Polygon } from 'geojson';

/** Degrees. `west` is greater than `east` when the box crosses the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

export interface Shape {
  bounds: Bounds;
  geometry: Polygon | LineString;
}

export type NamedPoint = [name: string, latitude: number, longitude: number];

/** The format of assets/base-map.json, which scripts/generate-base-map.ts writes. */
export interface BaseMap {
  land: Shape[];
  /** Coasts and borders, except Romania's. */
  countryBorders: Shape[];
  romania: Shape[];
  countyBorders: Shape[];
  rivers: Shape[];
  counties: NamedPoint[];
  /** Ordered by descending population, as is `otherLocalities`. */
  countySeats: NamedPoint[];
  otherLocalities: NamedPoint[];
}
