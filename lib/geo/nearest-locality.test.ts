import { loadBundledBaseMap } from './bundled-base-map';
import { findNearestLocality } from './nearest-locality';

test('gives the distance and the direction from the nearest locality', () => {
  expect(
    findNearestLocality(loadBundledBaseMap(), { latitude: 47.47213, longitude: 25.42086 }),
  ).toEqual({
    name: 'Pojorâta',
    distanceKm: 5,
    direction: 'SW',
  });
});

test('returns null outside Romania', () => {
  expect(findNearestLocality(loadBundledBaseMap(), { latitude: 47.5, longitude: 19 })).toBeNull();
});
