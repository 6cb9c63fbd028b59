import pTimeout from 'p-timeout';

import { LOCATION_TIMEOUT_MS } from '@/constants/limits';
import type { LocationFix } from '@/lib/model/stump';

type LocationAccess = 'granted' | 'denied' | 'servicesOff';

export interface LocationService {
  /** The only method that can show the system's permission prompt. */
  requestAccess: () => Promise<LocationAccess>;
  /** Waits for a new fix. It can settle after `deadline`, a timestamp, or never. */
  getCurrentFix: (deadline: number) => Promise<LocationFix>;
  /** Returns a fix from the last minute without starting the receiver, or null. */
  findRecentFix: () => Promise<LocationFix | null>;
  /** Reports fixes until the returned function is called. Without access it reports none. */
  watchFixes: (onFix: (fix: LocationFix) => void) => () => void;
}

export type CaptureFailure = 'denied' | 'servicesOff' | 'noFix';

type CaptureResult = { ok: true; fix: LocationFix } | { ok: false; reason: CaptureFailure };

/** Requests access, then waits up to LOCATION_TIMEOUT_MS for a fix. It never rejects. */
export async function captureFix(service: LocationService): Promise<CaptureResult> {
  try {
    const access = await service.requestAccess();
    if (access !== 'granted') return { ok: false, reason: access };

    const deadline = Date.now() + LOCATION_TIMEOUT_MS;
    const fix = await pTimeout(service.getCurrentFix(deadline), {
      milliseconds: LOCATION_TIMEOUT_MS,
    });
    // Timers stop in the background, so a fix can precede the timer and still be late.
    return Date.now() <= deadline ? { ok: true, fix } : { ok: false, reason: 'noFix' };
  } catch {
    return { ok: false, reason: 'noFix' };
  }
}
