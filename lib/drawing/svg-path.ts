import type { Point } from './geometry';

export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100},${Math.round(y * 100) / 100}`;
}

/** Returns SVG path data for straight segments through `points`. */
export function toPolylinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function toCirclePath({ x, y }: Point, radius: number): string {
  const halfArc = `a${radius},${radius} 0 1 0`;
  return `M${formatPoint({ x: x - radius, y })}${halfArc} ${2 * radius},0${halfArc} ${-2 * radius},0Z`;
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
