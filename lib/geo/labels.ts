import type { Point } from '@/lib/drawing/geometry';

import type { BaseMap } from './base-map';
import type { MapProjection } from './viewport';

const MAX_LABEL_COUNT = 30;
// Upper estimates of a label's extent with its margin, in points.
const CHARACTER_WIDTH = 9;
const LABEL_HEIGHT = 34;

/** In order of priority. */
const LABEL_LAYERS = [
  { layer: 'countySeats', minZoom: 5, maxZoom: Infinity },
  { layer: 'counties', minZoom: 7, maxZoom: 9.5 },
  { layer: 'otherLocalities', minZoom: 9, maxZoom: Infinity },
] as const;

interface MapLabel {
  layer: (typeof LABEL_LAYERS)[number]['layer'];
  name: string;
  point: Point;
  width: number;
}

/** Returns the names in view. A label that would overlap one of higher priority is omitted. */
export function listVisibleLabels(baseMap: BaseMap, projection: MapProjection): MapLabel[] {
  const { zoom, visibleBounds, toPoint } = projection;
  const [west, south, east, north] = visibleBounds;
  const labels: MapLabel[] = [];

  for (const { layer, minZoom, maxZoom } of LABEL_LAYERS) {
    if (zoom < minZoom || zoom > maxZoom) continue;
    for (const [name, latitude, longitude] of baseMap[layer]) {
      if (latitude < south || latitude > north || longitude < west || longitude > east) continue;
      const point = toPoint({ latitude, longitude });
      const label = { layer, name, point, width: (name.length + 2) * CHARACTER_WIDTH };
      if (!labels.some((other) => areOverlapping(label, other))) labels.push(label);
    }
  }
  return labels.slice(0, MAX_LABEL_COUNT);
}

function areOverlapping(first: MapLabel, second: MapLabel): boolean {
  return (
    Math.abs(first.point.x - second.point.x) < (first.width + second.width) / 2 &&
    Math.abs(first.point.y - second.point.y) < LABEL_HEIGHT
  );
}
