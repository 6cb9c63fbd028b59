import { useEffect, useRef, useState } from 'react';

import { useIsScreenVisible } from '@/lib/hooks/use-is-screen-visible';
import type { LocationFix } from '@/lib/model/stump';
import { captureFix, type CaptureFailure } from '@/lib/services/location-service';
import { useServices } from '@/lib/services/services-context';

/**
 * Returns the latest fix while the screen is visible. It never prompts for the permission, so it
 * subscribes again when `hasCaptured` shows that a capture has obtained it.
 */
export function useLiveFix(hasCaptured: boolean): LocationFix | null {
  const { location } = useServices();
  const isVisible = useIsScreenVisible();
  const [fix, setFix] = useState<LocationFix | null>(null);

  useEffect(() => {
    if (!isVisible) return;
    const stopWatching = location.watchFixes(setFix);
    return () => {
      stopWatching();
      setFix(null);
    };
  }, [location, isVisible, hasCaptured]);

  return fix;
}

export interface LocationCapture {
  isCapturing: boolean;
  /** True once any capture has succeeded. */
  hasCaptured: boolean;
  failure: CaptureFailure | null;
  start: () => void;
  /** Clears the failure and ignores the result of the capture in progress. */
  cancel: () => void;
  /** Waits for the latest capture to end. Resolves with null if it delivered no fix. */
  waitForFix: () => Promise<LocationFix | null>;
}

export function useLocationCapture(onFix: (fix: LocationFix) => void): LocationCapture {
  const { location } = useServices();
  const [status, setStatus] = useState<'idle' | 'capturing' | CaptureFailure>('idle');
  const [hasCaptured, setHasCaptured] = useState(false);
  const cancelRef = useRef<(() => void) | null>(null);
  const completionRef = useRef<Promise<LocationFix | null> | null>(null);

  useEffect(() => () => cancelRef.current?.(), []);

  async function runCapture(): Promise<LocationFix | null> {
    cancelRef.current?.();
    const cancellation = new Promise<null>((resolve) => {
      cancelRef.current = () => resolve(null);
    });
    setStatus('capturing');
    const result = await Promise.race([cancellation, captureFix(location)]);
    if (result === null) return null;
    setStatus(result.ok ? 'idle' : result.reason);
    if (!result.ok) return null;
    setHasCaptured(true);
    onFix(result.fix);
    return result.fix;
  }

  return {
    isCapturing: status === 'capturing',
    hasCaptured,
    failure: status === 'idle' || status === 'capturing' ? null : status,
    start: () => {
      completionRef.current = runCapture();
    },
    cancel: () => {
      cancelRef.current?.();
      setStatus('idle');
    },
    waitForFix: () => Promise.resolve(completionRef.current),
  };
}
