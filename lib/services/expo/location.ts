import { delay } from 'es-toolkit/promise';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationFix } from '@/lib/model/stump';
import type { LocationService } from '@/lib/services/location-service';

const MAX_CURRENT_FIX_AGE_MS = 2_000;
const MAX_RECENT_FIX_AGE_MS = 60_000;
const RETRY_DELAY_MS = 500;

const REQUEST_OPTIONS: Location.LocationOptions = {
  // Accuracy.High targets only 10 m on iOS.
  accuracy: Location.Accuracy.Highest,
  mayShowUserSettingsDialog: false,
};

export const expoLocationService: LocationService = {
  async requestAccess() {
    // Checked first, because iOS reports a denied permission while location services are off.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  async getCurrentFix(deadline) {
    const requestedAt = Date.now();
    while (Date.now() < deadline) {
      // iOS rejects on a transient error, which is common under a canopy.
      const position = await Location.getCurrentPositionAsync(REQUEST_OPTIONS).catch(() => null);
      if (position && !isStale(position, requestedAt)) return toFix(position);
      await delay(RETRY_DELAY_MS);
    }
    throw new Error(`Received no current position before deadline ${deadline}`);
  },

  async findRecentFix() {
    // It rejects without the permission.
    const position = await Location.getLastKnownPositionAsync({
      maxAge: MAX_RECENT_FIX_AGE_MS,
    }).catch(() => null);
    return position && toFix(position);
  },

  watchFixes(onFix) {
    let isStopped = false;
    // It rejects while location services are off. Capture reports that.
    const subscriptionPromise = subscribeToFixes((fix) => {
      if (!isStopped) onFix(fix);
    }).catch(() => null);

    return () => {
      isStopped = true;
      void subscriptionPromise.then((subscription) => subscription?.remove());
    };
  },
};

async function subscribeToFixes(onFix: (fix: LocationFix) => void) {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) return null;
  const requestedAt = Date.now();
  // Android otherwise waits for 25 m of movement between fixes.
  return Location.watchPositionAsync({ ...REQUEST_OPTIONS, distanceInterval: 0 }, (position) => {
    if (!isStale(position, requestedAt)) onFix(toFix(position));
  });
}

/**
 * iOS can answer with a cached position of any age. Android limits the age itself, and its
 * timestamps come from the satellites, so they cannot be compared with the device's clock.
 */
function isStale({ timestamp }: Location.LocationObject, requestedAt: number): boolean {
  return Platform.OS === 'ios' && timestamp < requestedAt - MAX_CURRENT_FIX_AGE_MS;
}

function toFix({ coords }: Location.LocationObject): LocationFix {
  const { latitude, longitude, accuracy } = coords;
  return { latitude, longitude, accuracyM: accuracy && accuracy > 0 ? accuracy : null };
}
