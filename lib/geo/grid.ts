import { toPolylinePath } from '@/lib/drawing/svg-path';

import { getMetersPerPoint, type MapProjection, type Viewport } from './viewport';

/** From this zoom on, the base map has too little detail to orient by. */
export const MIN_GRID_ZOOM = 12;
const MAX_SCALE_BAR_LENGTH = 120;

interface ScaleBar {
  distanceM: number;
  /** In points. */
  length: number;
}

/** Returns the longest distance of 1, 2 or 5 times a power of ten that fits the scale bar. */
export function getScaleBar({ center, zoom }: Viewport): ScaleBar {
  const metersPerPoint = getMetersPerPoint(center.latitude, zoom);
  const maxDistanceM = MAX_SCALE_BAR_LENGTH * metersPerPoint;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxDistanceM));
  const factor = [5, 2].find((candidate) => candidate * powerOfTen <= maxDistanceM) ?? 1;
  const distanceM = factor * powerOfTen;
  return { distanceM, length: distanceM / metersPerPoint };
}

/** Returns SVG path data for square cells as wide as the scale bar. */
export function buildGridPath(projection: MapProjection): string {
  const { center, zoom, size, toPoint } = projection;
  // A nearby fixed origin makes the grid move with the ground during a pan.
  const origin = {
    latitude: Number(center.latitude.toFixed(1)),
    longitude: Number(center.longitude.toFixed(1)),
  };
  const cellSize = getScaleBar(projection).distanceM / getMetersPerPoint(origin.latitude, zoom);
  const originPoint = toPoint(origin);

  const verticalLines = listLineOffsets(originPoint.x, cellSize, size.width).map((x) => [
    { x, y: 0 },
    { x, y: size.height },
  ]);
  const horizontalLines = listLineOffsets(originPoint.y, cellSize, size.height).map((y) => [
    { x: 0, y },
    { x: size.width, y },
  ]);
  return [...verticalLines, ...horizontalLines].map(toPolylinePath).join('');
}

function listLineOffsets(originOffset: number, cellSize: number, extent: number): number[] {
  const firstOffset = originOffset - Math.floor(originOffset / cellSize) * cellSize;
  const lineCount = Math.ceil((extent - firstOffset) / cellSize);
  return Array.from({ length: lineCount }, (_, index) => firstOffset + index * cellSize);
}
