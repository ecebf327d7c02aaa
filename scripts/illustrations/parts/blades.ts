import { type Color, darkenColor, lightenColor } from "../drawing/colors";
import {
  createRange,
  getJitter,
  getOffsetPoint,
  type Point,
} from "../drawing/geometry";
import { type PathData, tracePolyline } from "../drawing/paths";
import {
  drawDots,
  drawLine,
  drawShape,
  stackParts,
  type Svg,
} from "../drawing/svg";

import type { Shoot } from "./shoots";

/** `t` runs from base (0) to tip (1), `side` from left (-1) to right (1). */
type BladeSurface = (t: number, side: number) => Point;

const WIDEST_AT = 0.35;
const OUTLINE_SAMPLES = createRange(28, 0, 1);

function getWidthRatio(t: number, baseRatio: number): number {
  return t < WIDEST_AT
    ? 1 - (1 - baseRatio) * (1 - t / WIDEST_AT) ** 2
    : 1 - ((t - WIDEST_AT) / (1 - WIDEST_AT)) ** (3.4 - 1.9 * baseRatio);
}

function traceStrip(
  getPoint: BladeSurface,
  left: number,
  right: number
): PathData {
  return tracePolyline([
    ...OUTLINE_SAMPLES.map((t) => getPoint(t, left)),
    ...OUTLINE_SAMPLES.map((t) => getPoint(1 - t, right)),
  ]);
}

const TEXTURES = {
  banded: (getPoint, color) => {
    const bands = createRange(9, 0.1, 0.86).map((t) =>
      tracePolyline(
        createRange(5, -0.7, 0.7).map((side, index) =>
          getPoint(t + (index % 2) * 0.022, side)
        )
      )
    );
    return drawLine(bands.join(""), lightenColor(color, 0.42), 1.4);
  },
  spotted: (getPoint, color) => {
    const spots = createRange(13, 0.15, 0.8).map((t, index) =>
      getPoint(t, getJitter(index) * 0.55)
    );
    return drawDots(spots, lightenColor(color, 0.7), 0.65);
  },
  ribbed: (getPoint, color) => {
    const ribs = createRange(7, 0.2, 0.82).map((t) =>
      tracePolyline([
        getPoint(t + 0.05, -0.9),
        getPoint(t, 0),
        getPoint(t + 0.05, 0.9),
      ])
    );
    return drawLine(ribs.join(""), lightenColor(color, 0.3), 0.5);
  },
} satisfies Record<string, (getPoint: BladeSurface, color: Color) => Svg>;

function traceTeeth(getPoint: BladeSurface): PathData {
  return createRange(9, 0.18, 0.88)
    .flatMap((t) =>
      [-1, 1].map((side) =>
        tracePolyline([
          getPoint(t - 0.025, side * 0.9),
          getPoint(t + 0.015, side * (1.2 + t * t * 0.7)),
          getPoint(t + 0.025, side * 0.9),
        ])
      )
    )
    .join("");
}

export type BladeOptions = {
  width: number;
  /** The width at the base, as a fraction of `width`. */
  baseRatio?: number;
  marginColor?: Color;
  stripeColor?: Color;
  toothColor?: Color;
  texture?: keyof typeof TEXTURES;
};

/** A strap-shaped or sword-shaped leaf that bends with its curve. */
export function createBlade({
  width,
  baseRatio = 0.6,
  marginColor,
  stripeColor,
  toothColor,
  texture,
}: BladeOptions): Shoot {
  return (curve, color) => {
    const getPoint: BladeSurface = (t, side) =>
      getOffsetPoint(
        curve,
        t,
        (side * width * getWidthRatio(t, baseRatio)) / 2
      );
    const outline = traceStrip(getPoint, -1, 1);
    return stackParts(
      toothColor && drawShape(traceTeeth(getPoint), toothColor),
      drawShape(outline, color),
      drawShape(traceStrip(getPoint, 0, 1), darkenColor(color, 0.07)),
      stripeColor && drawShape(traceStrip(getPoint, -0.36, 0.36), stripeColor),
      texture && TEXTURES[texture](getPoint, color),
      marginColor && drawLine(outline, marginColor, 0.3 + width * 0.09)
    );
  };
}
