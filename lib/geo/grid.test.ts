import { geoDistance } from 'd3-geo';

import { getScaleBar } from './grid';
import { createProjection } from './viewport';

const EARTH_RADIUS_M = 6_378_137;

test.each([0, 47, -70])('the scale bar spans its stated distance at latitude %d', (latitude) => {
  const projection = createProjection(
    { center: { latitude, longitude: 25 }, zoom: 18.3 },
    { width: 400, height: 400 },
  );
  const { distanceM, length } = getScaleBar(projection);
  const end = projection.toCoordinates({ x: 200 + length, y: 200 });
  const angle = geoDistance([25, latitude], [end.longitude, end.latitude]);
  expect(angle * EARTH_RADIUS_M).toBeCloseTo(distanceM, 2);
});
