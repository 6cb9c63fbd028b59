/** The end-grain drawing of a stump, centred on the origin. D1 is horizontal and D2 vertical. */
import { clamp } from 'es-toolkit/math';

import type { Point } from './geometry';
import { toClosedCurvePath } from './svg-path';

export const CROSS_SECTION_VIEW_BOX = '-50 -50 100 100';

const MAX_RADIUS = 46;
/** Keeps the drawing legible when one diameter is many times the other. */
const MIN_ASPECT_RATIO = 0.35;
const OUTLINE_POINT_COUNT = 28;
const PITH_OFFSET: Point = { x: 0.1, y: -0.1 };

/** A unit circle with sine irregularities, which are close to zero on both axes. */
const UNIT_OUTLINE = Array.from({ length: OUTLINE_POINT_COUNT }, (_, index): Point => {
  const angle = (index / OUTLINE_POINT_COUNT) * 2 * Math.PI;
  const radius =
    1 + 0.016 * Math.sin(2 * angle) + 0.02 * Math.sin(5 * angle) + 0.02 * Math.sin(7 * angle);
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
});

/** `aspectRatio` is D1 / D2. */
export function getCrossSectionRadii(aspectRatio: number) {
  return {
    radiusX: MAX_RADIUS * clamp(aspectRatio, MIN_ASPECT_RATIO, 1),
    radiusY: MAX_RADIUS * clamp(1 / aspectRatio, MIN_ASPECT_RATIO, 1),
  };
}

export function buildCrossSection(aspectRatio: number, ringCount: number) {
  const { radiusX, radiusY } = getCrossSectionRadii(aspectRatio);

  /** `scale` runs from 0 at the pith to 1 at the bark. */
  function buildRingPath(scale: number): string {
    return toClosedCurvePath(
      UNIT_OUTLINE.map(({ x, y }) => ({
        x: radiusX * (x * scale + PITH_OFFSET.x * (1 - scale)),
        y: radiusY * (y * scale + PITH_OFFSET.y * (1 - scale)),
      })),
    );
  }

  const ringPaths = Array.from({ length: ringCount }, (_, index) =>
    buildRingPath(((index + 0.8) / (ringCount + 0.8)) ** 0.92),
  );
  return { outlinePath: buildRingPath(1), growthRingsPath: ringPaths.join('') };
}
