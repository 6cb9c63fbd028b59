import type { Point } from './geometry';

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100},${Math.round(y * 100) / 100}`;
}

/** Returns SVG path data for straight segments through `points`. */
export function toPolylinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Returns SVG path data for a smooth closed curve that has `points` as its control points. */
export function toClosedCurvePath(points: Point[]): string {
  const segments = points.map((point, index) => {
    const next = points[(index + 1) % points.length] ?? point;
    const end = formatPoint({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 });
    return { command: `Q${formatPoint(point)} ${end}`, end };
  });
  return `M${segments.at(-1)?.end}${segments.map(({ command }) => command).join('')}Z`;
}
