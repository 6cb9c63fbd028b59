import { useState } from 'react';

import { useLiveFix, useLocationCapture } from '@/lib/data/location';
import type { Size } from '@/lib/drawing/geometry';
import { centerViewport, fitViewport, type Viewport } from '@/lib/geo/viewport';
import type { Coordinates } from '@/lib/model/stump';

/**
 * Until the user moves the map, it fits `initialPositions`, else the user's position, else the
 * whole world.
 */
export function useMapViewport(initialPositions: Coordinates[], size: Size) {
  const [chosenViewport, setChosenViewport] = useState<Viewport | null>(null);
  const capture = useLocationCapture((fix) => setChosenViewport(centerViewport(fix)));
  const userFix = useLiveFix(capture.hasCaptured);
  const viewport = chosenViewport ?? fitViewport(initialPositions, size);

  // Only the first fix moves the map, so that it does not drift under the user's finger.
  if (userFix && !chosenViewport && initialPositions.length === 0) {
    setChosenViewport(centerViewport(userFix));
  }

  function setViewport(nextViewport: Viewport) {
    capture.cancel();
    setChosenViewport(nextViewport);
  }

  function goToUserPosition() {
    if (userFix) setViewport(centerViewport(userFix, viewport.zoom));
    else capture.start();
  }

  return { viewport, setViewport, userFix, capture, goToUserPosition };
}
