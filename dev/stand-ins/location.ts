import type { LocationFix } from '@/lib/model/stump';
import type { LocationService } from '@/lib/services/location-service';
import { delay } from 'es-toolkit/promise';

import { createRandomGenerator, type RandomGenerator } from '@/dev/random';
import type { Scenario } from '@/dev/scenario';

/** A forest in Suceava county. */
const CENTER = { latitude: 47.4721, longitude: 25.4209 };
const METERS_PER_DEGREE = { latitude: 111_200, longitude: 75_300 };
const FIX_INTERVAL_MS = 900;

export function createRandomFix(random: RandomGenerator, radiusM: number): LocationFix {
  return {
    latitude: CENTER.latitude + random(-radiusM, radiusM) / METERS_PER_DEGREE.latitude,
    longitude: CENTER.longitude + random(-radiusM, radiusM) / METERS_PER_DEGREE.longitude,
    accuracyM: random(3, 8),
  };
}

/** A receiver that moves to a new position after each capture. */
export function createStandInLocation(behavior: Scenario['location']): LocationService {
  const random = createRandomGenerator(Date.now() % 1000);
  const hasSignal = behavior === 'accurate' || behavior === 'inaccurate';
  const access = behavior === 'denied' || behavior === 'servicesOff' ? behavior : 'granted';
  const createFix = () => ({
    ...createRandomFix(random, 40),
    ...(behavior === 'inaccurate' && { accuracyM: 48 }),
  });
  let fix = createFix();
  return {
    requestAccess: () => Promise.resolve(access),
    async getCurrentFix(deadline) {
      await delay(hasSignal ? FIX_INTERVAL_MS : deadline - Date.now() + FIX_INTERVAL_MS);
      fix = createFix();
      return fix;
    },
    findRecentFix: () => Promise.resolve(hasSignal ? fix : null),
    watchFixes(onFix) {
      const timer = setInterval(() => hasSignal && onFix(fix), FIX_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
