import { geoPath } from 'd3-geo';

import type { BaseMap, Bounds, Shape } from './base-map';
import type { MapProjection } from './viewport';

const MIN_DETAIL_ZOOM = 4.5;

/** Returns SVG path data for each layer of `baseMap`, clipped to the view. */
export function buildBaseMapPaths(baseMap: BaseMap, projection: MapProjection) {
  const toPath = geoPath(projection.d3Projection).digits(1);
  const showsDetail = projection.zoom >= MIN_DETAIL_ZOOM;

  function buildLayerPath(shapes: Shape[]): string {
    return shapes
      .filter(({ bounds }) => isVisible(bounds, projection.visibleBounds))
      .map(({ geometry }) => toPath(geometry))
      .join('');
  }

  return {
    land: buildLayerPath(baseMap.land),
    countryBorders: buildLayerPath(baseMap.countryBorders),
    romania: buildLayerPath(baseMap.romania),
    countyBorders: showsDetail ? buildLayerPath(baseMap.countyBorders) : '',
    rivers: showsDetail ? buildLayerPath(baseMap.rivers) : '',
  };
}

function isVisible([west, south, east, north]: Bounds, visibleBounds: Bounds): boolean {
  const [visibleWest, visibleSouth, visibleEast, visibleNorth] = visibleBounds;
  const unwrappedEast = east >= west ? east : east + 360;
  return (
    south <= visibleNorth &&
    north >= visibleSouth &&
    [0, -360, 360].some(
      (offset) => west + offset <= visibleEast && unwrappedEast + offset >= visibleWest,
    )
  );
}
