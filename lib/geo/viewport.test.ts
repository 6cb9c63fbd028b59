import * as fastCheck from 'fast-check';

import { createProjection, fitViewport, MAX_ZOOM, MIN_ZOOM } from './viewport';

const SIZE = { width: 390, height: 480 };
const createRange = (min, max) =>
  fastCheck.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
const coordinatesArbitrary = fastCheck.record({
  latitude: createRange(-80, 80),
  longitude: createRange(-179, 179),
});

function expectInView(positions) {
  const { toPoint } = createProjection(fitViewport(positions, SIZE), SIZE);
  for (const { x, y } of positions.map(toPoint)) {
    expect(Math.abs(x - SIZE.width / 2)).toBeLessThan(SIZE.width / 2);
    expect(Math.abs(y - SIZE.height / 2)).toBeLessThan(SIZE.height / 2);
  }
}

test('a tap converts to coordinates and back within a point at every zoom', () => {
  // At zoom 0 the world is 256 points wide, so x stays within 128 points of the centre.
  const pointArbitrary = fastCheck.record({ x: createRange(70, 320), y: createRange(0, 480) });
  fastCheck.assert(
    fastCheck.property(coordinatesArbitrary, pointArbitrary, (center, point) => {
      for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom += 1) {
        const { toPoint, toCoordinates } = createProjection({ center, zoom }, SIZE);
        const { x, y } = toPoint(toCoordinates(point));
        expect(Math.hypot(x - point.x, y - point.y)).toBeLessThan(1);
      }
    }),
  );
});

test('fitViewport shows every position of a stand anywhere on Earth', () => {
  const offsets = fastCheck.array(fastCheck.tuple(createRange(0, 0.5), createRange(0, 0.5)), {
    minLength: 1,
  });
  fastCheck.assert(
    fastCheck.property(coordinatesArbitrary, offsets, ({ latitude, longitude }, degrees) =>
      expectInView(
        degrees.map(([north, east]) => ({
          latitude: latitude + north,
          longitude: longitude + east,
        })),
      ),
    ),
  );
});

test('fitViewport keeps stand scale across the antimeridian', () => {
  const positions = [179.9995, -179.9995].map((longitude) => ({ latitude: -16.8, longitude }));
  expectInView(positions);
  expect(fitViewport(positions, SIZE).zoom).toBeGreaterThan(17);
});
