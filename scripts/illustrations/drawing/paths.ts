import type { Curve, Ellipse, Point } from "./geometry";

/** The `d` attribute of an SVG path. */
export type PathData = string;

export function formatPoints(...points: Point[]): string {
  return points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join(" ");
}

export function tracePolyline(points: Point[]): PathData {
  return `M${formatPoints(...points)}`;
}

export function traceCurve([start, ...controls]: Curve): PathData {
  return `M${formatPoints(start)}C${formatPoints(...controls)}`;
}

export function traceEllipse({ x = 0, y = 0, rx, ry = rx }: Ellipse): PathData {
  const top = formatPoints([x, y - ry]);
  const arc = `A${rx} ${ry} 0 0 1 `;
  return `M${top}${arc}${formatPoints([x, y + ry])}${arc}${top}Z`;
}

/**
 * Joins `half` with its reflection in the y axis. Every command of `half` must
 * take only x y pairs (M, L, Q, C).
 */
export function traceSymmetric(half: PathData): PathData {
  const reflection = half.replace(
    /(-?[\d.]+) (-?[\d.]+)/g,
    (_, x: string, y: string) => `${-Number(x)} ${y}`
  );
  return half + reflection;
}
