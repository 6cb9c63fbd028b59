import type { Point } from './geometry';
import { formatPoint } from './svg-path';

const HEAD_RADIUS = 15;
/** From the tip up to the centre of the head, in points. */
export const PIN_HEAD_OFFSET = 22;
const TAIL_HALF_WIDTH = 8;
const TAIL_HEIGHT = PIN_HEAD_OFFSET - Math.sqrt(HEAD_RADIUS ** 2 - TAIL_HALF_WIDTH ** 2);
const DIGIT_WIDTH = 8;

/** Returns SVG path data for a pin with its tip at `tip`. The head widens beyond two digits. */
export function buildPinPath(tip: Point, digitCount: number): string {
  const extension = (Math.max(0, digitCount - 2) * DIGIT_WIDTH) / 2;
  const formatOffset = (right: number, up: number) =>
    formatPoint({ x: tip.x + right, y: tip.y - up });
  const arcTo = `A${HEAD_RADIUS},${HEAD_RADIUS} 0 0 1 `;
  const height = PIN_HEAD_OFFSET + HEAD_RADIUS;
  return [
    `M${formatOffset(0, 0)}`,
    `L${formatOffset(-TAIL_HALF_WIDTH, TAIL_HEIGHT)}`,
    `h${-extension}`,
    arcTo + formatOffset(-extension, height),
    `h${2 * extension}`,
    arcTo + formatOffset(extension + TAIL_HALF_WIDTH, TAIL_HEIGHT),
    `h${-extension}Z`,
  ].join('');
}
