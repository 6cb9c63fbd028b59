/** The Web Mercator view of the map. At zoom z the equator is 256 × 2^z points long. */
import { geoBounds, geoMercator, type GeoProjection } from 'd3-geo';
import { clamp } from 'es-toolkit/math';

import type { Point, Size } from '@/lib/drawing/geometry';
import type { Coordinates } from '@/lib/model/stump';

import type { Bounds } from './base-map';

export const WORLD_SIZE_AT_ZOOM_0 = 256;
export const MIN_ZOOM = 0;
/** One metre is at least 53 points long, so stumps a metre apart get separate pins. */
export const MAX_ZOOM = 23;
export const EQUATOR_LENGTH_M = 40_075_017;

/** About 100 m across a phone. */
const SINGLE_POSITION_ZOOM = 18.5;
const MAX_FIT_ZOOM = 21;
const MAX_LATITUDE = 85;
/** The height of the bottom edge that a card can cover, in points. */
export const CARD_CLEARANCE = 104;
/** On a lower map, fitted pins also use the area of the card. */
const MIN_HEIGHT_FOR_CARD_CLEARANCE = 420;
/** Keeps fitted pins clear of the scale bar and the controls, in points. */
const FIT_INSETS = { top: 96, right: 84, bottom: 28, left: 36 };
const MIN_FIT_EXTENT = 48;

export interface Viewport {
  center: Coordinates;
  zoom: number;
}

/** A viewport on a view of a known size. Points are measured from the view's top left corner. */
export interface MapProjection extends Viewport {
  size: Size;
  d3Projection: GeoProjection;
  /** The longitudes are not wrapped, so they can exceed ±180. */
  visibleBounds: Bounds;
  toPoint: (coordinates: Coordinates) => Point;
  toCoordinates: (point: Point) => Coordinates;
}

export function createProjection(viewport: Viewport, size: Size): MapProjection {
  const { center, zoom } = viewport;
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  // The rotation keeps the seam of the projection opposite the centre, wherever that is.
  const d3Projection = geoMercator()
    .rotate([-center.longitude, 0])
    .center([0, center.latitude])
    .scale(worldSize / (2 * Math.PI))
    .translate([size.width / 2, size.height / 2])
    .precision(0)
    .clipExtent([
      [-4, -4],
      [size.width + 4, size.height + 4],
    ]);

  function toPoint({ latitude, longitude }: Coordinates): Point {
    const [x, y] = d3Projection([longitude, latitude]) ?? [NaN, NaN];
    return { x, y };
  }

  function toCoordinates({ x, y }: Point): Coordinates {
    const [longitude, latitude] = d3Projection.invert?.([x, y]) ?? [NaN, NaN];
    return { latitude, longitude };
  }

  const halfWidthDegrees = (180 * size.width) / worldSize;
  const visibleBounds: Bounds = [
    center.longitude - halfWidthDegrees,
    toCoordinates({ x: 0, y: size.height }).latitude,
    center.longitude + halfWidthDegrees,
    toCoordinates({ x: 0, y: 0 }).latitude,
  ];
  return { center, zoom, size, d3Projection, visibleBounds, toPoint, toCoordinates };
}

/** Clamps `center` and `zoom` to what the projection can show. */
export function createViewport({ latitude, longitude }: Coordinates, zoom: number): Viewport {
  return {
    center: { latitude: clamp(latitude, -MAX_LATITUDE, MAX_LATITUDE), longitude },
    zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

/** Centres on `position`, at stand scale or at `currentZoom` if that is closer. */
export function centerViewport(position: Coordinates, currentZoom = MIN_ZOOM): Viewport {
  return createViewport(position, Math.max(currentZoom, SINGLE_POSITION_ZOOM));
}

/** A scale about the centre of the view, followed by a translation in points. */
export interface ViewTransform extends Point {
  scale: number;
}

export function transformViewport(projection: MapProjection, transform: ViewTransform): Viewport {
  const { size, zoom, toCoordinates } = projection;
  const center = toCoordinates({
    x: size.width / 2 - transform.x / transform.scale,
    y: size.height / 2 - transform.y / transform.scale,
  });
  return createViewport(center, zoom + Math.log2(transform.scale));
}

/** Returns the viewport that shows all of `positions`, or the whole world if there are none. */
export function fitViewport(positions: Coordinates[], size: Size): Viewport {
  if (positions.length === 0) {
    const zoom = Math.log2(size.width / WORLD_SIZE_AT_ZOOM_0);
    return createViewport({ latitude: 30, longitude: 11 }, zoom);
  }

  const [[west, south], [east, north]] = geoBounds({
    type: 'MultiPoint',
    coordinates: positions.map(({ latitude, longitude }) => [longitude, latitude]),
  });
  if (west === east && south === north) return centerViewport({ latitude: south, longitude: west });

  const widthDegrees = east >= west ? east - west : east - west + 360;
  const longitude = west + widthDegrees / 2;
  const unzoomed = createProjection({ center: { latitude: 0, longitude }, zoom: 0 }, size);
  const top = unzoomed.toPoint({ latitude: north, longitude }).y;
  const bottom = unzoomed.toPoint({ latitude: south, longitude }).y;
  const bottomInset =
    size.height < MIN_HEIGHT_FOR_CARD_CLEARANCE ? FIT_INSETS.bottom : CARD_CLEARANCE;
  const scale = Math.min(
    Math.max(size.width - FIT_INSETS.left - FIT_INSETS.right, MIN_FIT_EXTENT) /
      ((widthDegrees / 360) * WORLD_SIZE_AT_ZOOM_0),
    Math.max(size.height - FIT_INSETS.top - bottomInset, MIN_FIT_EXTENT) / (bottom - top),
  );

  const center = unzoomed.toCoordinates({ x: size.width / 2, y: (top + bottom) / 2 });
  const centered = createViewport(center, Math.min(Math.log2(scale), MAX_FIT_ZOOM));
  return transformViewport(createProjection(centered, size), {
    x: (FIT_INSETS.left - FIT_INSETS.right) / 2,
    y: (FIT_INSETS.top - bottomInset) / 2,
    scale: 1,
  });
}

export function getMetersPerPoint(latitude: number, zoom: number): number {
  const parallelLengthM = EQUATOR_LENGTH_M * Math.cos((latitude * Math.PI) / 180);
  return parallelLengthM / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom);
}
