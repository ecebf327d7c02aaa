/** SVG coordinates: y grows downward, so a plant rises into negative y. */
export type Point = readonly [x: number, y: number];

/** The control points of a cubic Bézier curve. */
export type Curve = readonly [Point, Point, Point, Point];

/** Every angle is in degrees, clockwise from straight up. */
export type Pose = { x: number; y: number; angle: number };

export type Ellipse = { x?: number; y?: number; rx: number; ry?: number };

const RADIANS_PER_DEGREE = Math.PI / 180;
const GOLDEN_ANGLE = 137.508;
const TANGENT_STEP = 0.001;

export function movePoint(
  [x, y]: Point,
  angle: number,
  distance: number
): Point {
  const radians = angle * RADIANS_PER_DEGREE;
  return [x + Math.sin(radians) * distance, y - Math.cos(radians) * distance];
}

export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to[0] - from[0], from[1] - to[1]) / RADIANS_PER_DEGREE;
}

/** The cubic form of the quadratic curve with one `control` point. */
export function createCurve(start: Point, control: Point, end: Point): Curve {
  const getHandle = ([x, y]: Point): Point => [
    (x + 2 * control[0]) / 3,
    (y + 2 * control[1]) / 3,
  ];
  return [start, getHandle(start), getHandle(end), end];
}

/** A curve that leaves the soil steeply and leans out to `tip`. */
export function createStemCurve(tip: Point): Curve {
  const [x, y] = tip;
  return createCurve([x * 0.22, 3], [x * 0.4, y * 0.6], tip);
}

function getCurvePoint([a, b, c, d]: Curve, t: number): Point {
  const u = 1 - t;
  const getCoordinate = (axis: 0 | 1): number =>
    u ** 3 * a[axis] +
    3 * u * t * (u * b[axis] + t * c[axis]) +
    t ** 3 * d[axis];
  return [getCoordinate(0), getCoordinate(1)];
}

/** The position and tangent direction of `curve` at `t` in [0, 1]. */
export function getCurvePose(curve: Curve, t: number): Pose {
  const [x, y] = getCurvePoint(curve, t);
  return {
    x,
    y,
    angle: getAngle([x, y], getCurvePoint(curve, t + TANGENT_STEP)),
  };
}

/** The point `offset` units along the right-hand normal of `curve` at `t`. */
export function getOffsetPoint(curve: Curve, t: number, offset: number): Point {
  const { x, y, angle } = getCurvePose(curve, t);
  return movePoint([x, y], angle + 90, offset);
}

/** `count` evenly spaced values, both bounds included. */
export function createRange(
  count: number,
  first: number,
  last: number
): number[] {
  const step = (last - first) / Math.max(count - 1, 1);
  return Array.from({ length: count }, (_, index) => first + step * index);
}

/** `count` points that cover an ellipse evenly, outermost first. */
export function scatterPoints(
  count: number,
  { x = 0, y = 0, rx, ry = rx }: Ellipse
): Point[] {
  return createRange(count, count - 1, 0).map((rank) => {
    const [unitX, unitY] = movePoint(
      [0, 0],
      rank * GOLDEN_ANGLE,
      Math.sqrt((rank + 0.3) / count)
    );
    return [x + unitX * rx, y + unitY * ry];
  });
}

/** Deterministic noise in [-1, 1], so that renders are reproducible. */
export function getJitter(seed: number): number {
  return Math.sin(seed * seed * 1.7 + seed * 12.9898);
}
