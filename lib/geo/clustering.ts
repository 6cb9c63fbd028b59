import Supercluster from 'supercluster';

import type { Point, Size } from '@/lib/drawing/geometry';
import type { LocationFix } from '@/lib/model/stump';

import {
  createViewport,
  fitViewport,
  MAX_ZOOM,
  WORLD_SIZE_AT_ZOOM_0,
  type MapProjection,
  type Viewport,
} from './viewport';

/** In points. It also bounds the number of markers in a view. */
const CLUSTER_RADIUS = 40;

export interface MapPin {
  id: string;
  /** A string for a stump whose number is still being edited. */
  number: number | string;
  location: LocationFix;
}

export interface PinMarker {
  pin: MapPin;
  point: Point;
}

export interface ClusterMarker {
  clusterId: number;
  pinCount: number;
  center: Viewport['center'];
  point: Point;
}

export type PinIndex = Supercluster<{ pin: MapPin }, object>;

/** Narrows a stump to one that can be drawn as a pin. */
export function isLocated<Stump extends { location: LocationFix | null }>(
  stump: Stump,
): stump is Stump & Pick<MapPin, 'location'> {
  return stump.location !== null;
}

export function createPinIndex(pins: MapPin[]): PinIndex {
  const index: PinIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: WORLD_SIZE_AT_ZOOM_0,
    maxZoom: MAX_ZOOM,
  });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.location.longitude, pin.location.latitude] },
    })),
  );
}

export function listVisibleMarkers(index: PinIndex, projection: MapProjection) {
  const { visibleBounds, zoom, toPoint } = projection;
  const pinMarkers: PinMarker[] = [];
  const clusterMarkers: ClusterMarker[] = [];
  for (const { properties, geometry } of index.getClusters(visibleBounds, Math.floor(zoom))) {
    if ('pin' in properties) {
      pinMarkers.push({ pin: properties.pin, point: toPoint(properties.pin.location) });
    } else {
      const [longitude = 0, latitude = 0] = geometry.coordinates;
      const center = { latitude, longitude };
      const { cluster_id: clusterId, point_count: pinCount } = properties;
      clusterMarkers.push({ clusterId, pinCount, center, point: toPoint(center) });
    }
  }
  return { pinMarkers, clusterMarkers };
}

interface ClusterExpansion {
  pins: MapPin[];
  /** A viewport in which the cluster splits. Null if its pins are too close for any zoom. */
  viewport: Viewport | null;
}

export function expandCluster(
  index: PinIndex,
  { clusterId, center }: ClusterMarker,
  size: Size,
): ClusterExpansion {
  const pins = index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.pin);
  const expansionZoom = index.getClusterExpansionZoom(clusterId);
  if (expansionZoom > MAX_ZOOM) return { pins, viewport: null };
  const locations = pins.map((pin) => pin.location);
  const fitted = fitViewport(locations, size);
  return {
    pins,
    viewport: fitted.zoom >= expansionZoom ? fitted : createViewport(center, expansionZoom),
  };
}
