import {
  createRange,
  type Curve,
  getOffsetPoint,
  movePoint,
  type Point,
} from "../drawing/geometry";
import { formatPoints, type PathData, tracePolyline } from "../drawing/paths";

/** The right half of a leaf that points up from the origin, 30 units long. */
type LeafShape = { half: PathData; veins: PathData };

type Margin = { count: number; depth: number };

const MIDRIB = "M0 -1L0 -25";
const NARROW_VEINS = `${MIDRIB}M0 -6L3.2 -10M0 -12L3.2 -16M0 -18L2.2 -21.5`;
const BROAD_VEINS = `${MIDRIB}M0 -6Q3 -8 5.5 -11.5M0 -12Q3 -14 5.2 -17.5M0 -18L3 -22`;
const HEART_VEINS =
  "M0 -3L0 -26M0 -5Q5 -5 9 -8M0 -11Q4 -12 7.5 -15.5M0 -17L4 -21.5";

const OVATE_EDGE: Curve = [
  [0, 0],
  [12, -3],
  [11, -19],
  [0, -30],
];
const LANCE_EDGE: Curve = [
  [0, 0],
  [7, -5],
  [6, -19],
  [0, -30],
];
const OBOVATE_EDGE: Curve = [
  [0, 0],
  [11, -6],
  [17, -29],
  [0, -29],
];
const STRAP_EDGE: Curve = [
  [0, 0],
  [3, -9],
  [5.5, -21],
  [0, -30],
];

function traceToothedEdge(edge: Curve, { count, depth }: Margin): PathData {
  const teeth = createRange(count, 0.22, 0.88).flatMap((t) => [
    getOffsetPoint(edge, t, depth / 2),
    getOffsetPoint(edge, t + 0.015, -depth / 2),
  ]);
  return tracePolyline([
    edge[0],
    getOffsetPoint(edge, 0.1, 0),
    ...teeth,
    edge[3],
  ]);
}

function traceScallopedEdge(edge: Curve, { count, depth }: Margin): PathData {
  const step = 1 / count;
  const scallops = createRange(count, step, 1).map((t) =>
    formatPoints(
      getOffsetPoint(edge, t - step * 0.8, depth),
      getOffsetPoint(edge, t - step * 0.05, depth),
      getOffsetPoint(edge, t, 0)
    )
  );
  return `M${formatPoints(edge[0])}C${scallops.join(" ")}`;
}

type PalmateOptions = {
  /** Lobes on each side of the terminal lobe. */
  sideLobeCount: number;
  /** The angle between adjacent lobes. */
  lobeAngle: number;
  /** The radius at a sinus, as a fraction of the lobe's length. */
  sinusRatio: number;
  /** The radius at a lobe's shoulder: 0.7 is pointed, 1 is blunt. */
  shoulderRatio: number;
};

function createPalmateShape({
  sideLobeCount,
  lobeAngle,
  sinusRatio,
  shoulderRatio,
}: PalmateOptions): LeafShape {
  const center: Point = [0, -9];
  let half = "M0 -30";
  let veins = MIDRIB;
  for (let index = 0; index <= sideLobeCount; index += 1) {
    const length = 21 - (7 * index) / sideLobeCount;
    const getLobePoint = (lobeOffset: number, ratio: number): Point =>
      movePoint(center, (index + lobeOffset) * lobeAngle, length * ratio);
    if (index > 0) {
      half += `Q${formatPoints(getLobePoint(-0.4, shoulderRatio), getLobePoint(0, 1))}`;
      veins += tracePolyline([center, getLobePoint(0, 0.75)]);
    }
    half += `Q${formatPoints(getLobePoint(0.4, shoulderRatio), getLobePoint(0.5, sinusRatio))}`;
  }
  return { half: `${half}L0 -1`, veins };
}

export const LEAF_SHAPES = {
  ovate: { half: "M0 0C11 -4 13 -19 0 -30", veins: MIDRIB },
  veined: { half: "M0 0C12 -3 13 -19 0 -30", veins: BROAD_VEINS },
  elliptic: { half: "M0 0C9 -6 9 -21 0 -30", veins: MIDRIB },
  veinedElliptic: { half: "M0 0C9 -6 9 -21 0 -30", veins: NARROW_VEINS },
  lance: { half: "M0 0C6 -7 5 -20 0 -30", veins: MIDRIB },
  linear: { half: "M0 0C3.4 -7 3 -20 0 -30", veins: "" },
  needle: { half: "M0 0C3.6 -6 4.4 -29 0 -30", veins: MIDRIB },
  oval: { half: "M0 0C12 -2 13 -28 0 -30", veins: MIDRIB },
  oblong: { half: "M0 0C8 -3 8.5 -27 0 -30", veins: NARROW_VEINS },
  spade: { half: "M0 0C16 1 13 -28 0 -30", veins: BROAD_VEINS },
  spoon: { half: "M0 0C3 -6 10 -12 10 -20C10 -27 5 -30 0 -30", veins: "" },
  heart: { half: "M0 -3C9 5 25 -12 0 -32", veins: HEART_VEINS },
  arrow: {
    half: "M0 -4Q4 -2 9 5C13 1 12 -5 9 -9C10 -16 5 -24 0 -31",
    veins: `M0 -5L8 0M0 -5L0 -25M0 -8L6 -13M0 -15L4 -20`,
  },
  fiddle: {
    half: "M0 0C7 0 8 -6 7 -11C7 -15 13 -17 12 -24C11 -30 4 -31 0 -30",
    veins: `${MIDRIB}M0 -5L4.5 -8M0 -12L8 -19M0 -19L6.5 -26`,
  },
  round: {
    half: "M0 2C17 2 17 -24 0 -24",
    veins: "M0 -1L0 -21M0 -11L8.5 -16M0 -11L8.5 -6",
  },
  kidney: {
    half: traceScallopedEdge(
      [
        [0, -3],
        [17, 7],
        [20, -25],
        [0, -24],
      ],
      { count: 6, depth: 2 }
    ),
    veins: "M0 -3L0 -20M0 -4L8 -17M0 -4L11 -8",
  },
  split: {
    half: "M0 -3C5 2 13 1 16 -5L7 -7.5Q5 -9 7.5 -9.3L17 -8Q18 -11 17.3 -14.5L7 -13.5Q4.5 -14.3 7 -15.4L16.3 -17.5Q15.3 -21 13 -23.5L5.5 -19.5Q3 -19.3 4.8 -21.3L10.8 -26Q6 -31 0 -33",
    veins:
      "M0 -3L0 -28M0 -5L10 -3.5M0 -10L13 -11.5M0 -15.5L11.5 -19.5M0 -22L5 -26.5",
  },
  serrated: {
    half: traceToothedEdge(OVATE_EDGE, { count: 7, depth: 1.4 }),
    veins: BROAD_VEINS,
  },
  serratedLance: {
    half: traceToothedEdge(LANCE_EDGE, { count: 8, depth: 1 }),
    veins: NARROW_VEINS,
  },
  jagged: {
    half: traceToothedEdge(OVATE_EDGE, { count: 4, depth: 3.6 }),
    veins: MIDRIB,
  },
  thistle: {
    half: traceToothedEdge(LANCE_EDGE, { count: 5, depth: 4.4 }),
    veins: MIDRIB,
  },
  scalloped: {
    half: traceScallopedEdge(OVATE_EDGE, { count: 8, depth: 1.5 }),
    veins: BROAD_VEINS,
  },
  ruffled: {
    half: traceScallopedEdge(OBOVATE_EDGE, { count: 8, depth: 1.8 }),
    veins: BROAD_VEINS,
  },
  curly: {
    half: traceScallopedEdge(
      [
        [0, 0],
        [8, -3],
        [9, -28],
        [0, -29],
      ],
      { count: 12, depth: 2.4 }
    ),
    veins: BROAD_VEINS,
  },
  wavy: {
    half: traceScallopedEdge(STRAP_EDGE, { count: 8, depth: 1 }),
    veins: MIDRIB,
  },
  lobed: {
    half: "M0 0L0.8 -4C5 -4 7 -9 1.3 -8L1.4 -10C7 -10 9 -16 1.7 -14.5L1.8 -16.5C7 -17 8 -22.5 2.4 -21C5 -24 3 -30 0 -30",
    veins: MIDRIB,
  },
  maple: createPalmateShape({
    sideLobeCount: 2,
    lobeAngle: 58,
    sinusRatio: 0.62,
    shoulderRatio: 0.88,
  }),
  gourd: createPalmateShape({
    sideLobeCount: 2,
    lobeAngle: 60,
    sinusRatio: 0.7,
    shoulderRatio: 1.04,
  }),
  ivy: createPalmateShape({
    sideLobeCount: 2,
    lobeAngle: 62,
    sinusRatio: 0.48,
    shoulderRatio: 0.62,
  }),
  fig: createPalmateShape({
    sideLobeCount: 2,
    lobeAngle: 54,
    sinusRatio: 0.36,
    shoulderRatio: 1.06,
  }),
  papaya: createPalmateShape({
    sideLobeCount: 3,
    lobeAngle: 44,
    sinusRatio: 0.42,
    shoulderRatio: 0.98,
  }),
  parsley: createPalmateShape({
    sideLobeCount: 2,
    lobeAngle: 36,
    sinusRatio: 0.6,
    shoulderRatio: 0.9,
  }),
  coriander: createPalmateShape({
    sideLobeCount: 2,
    lobeAngle: 34,
    sinusRatio: 0.74,
    shoulderRatio: 1.06,
  }),
} satisfies Record<string, LeafShape>;
