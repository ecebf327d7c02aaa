import { type Color, darkenColor, lightenColor } from "../drawing/colors";
import { createRange } from "../drawing/geometry";
import { traceSymmetric } from "../drawing/paths";
import {
  clipPart,
  drawLine,
  drawShape,
  mirrorPart,
  placePart,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";

import { LEAF_SHAPES } from "./leafShapes";

/** Draws a leaf that points up from the origin, about 30 units long. */
export type Leaf = (color: Color) => Svg;

type LeafStyle = {
  veinColor?: Color;
  veinWidth?: number;
  marginColor?: Color;
  marginWidth?: number;
  /** Variegation, clipped to the leaf. */
  markings?: Svg;
};

export function createLeaf(
  shape: keyof typeof LEAF_SHAPES,
  {
    veinColor,
    veinWidth = 0.7,
    marginColor,
    marginWidth = 1.6,
    markings,
  }: LeafStyle = {}
): Leaf {
  const { half, veins } = LEAF_SHAPES[shape];
  const outline = traceSymmetric(half);
  return (color) =>
    stackParts(
      drawShape(outline, color),
      drawShape(half, darkenColor(color, 0.06)),
      markings && clipPart(markings, outline),
      marginColor && drawLine(outline, marginColor, marginWidth),
      drawLine(
        traceSymmetric(veins),
        veinColor ?? lightenColor(color, 0.36),
        veinWidth
      )
    );
}

/** Leaflets in pairs along a stalk, with one at its tip. */
export function createPinnateLeaf(
  leaflet: Leaf,
  { pairCount, leafletScale }: { pairCount: number; leafletScale: number }
): Leaf {
  const tipY = -30 * (1 - leafletScale);
  const side = createRange(pairCount, -7, tipY + 1).map((y, index) => ({
    y,
    angle: 68 - index * 5,
    scale: 1 - index * 0.06,
  }));
  return (color) =>
    stackParts(
      drawLine(`M0 0V${tipY}`, color, 0.8),
      mirrorPart(repeatPart(leaflet(color), side, leafletScale)),
      placePart(leaflet(color), { y: tipY, scale: leafletScale })
    );
}

/** Leaflets that radiate from one point, up to `spread` degrees each way. */
export function createDigitateLeaf(
  leaflet: Leaf,
  { count, spread }: { count: number; spread: number }
): Leaf {
  const placements = createRange(count, -spread, spread).map((angle) => ({
    y: -9,
    angle,
  }));
  return (color) =>
    stackParts(
      drawLine("M0 0V-9", color, 1.2),
      repeatPart(leaflet(color), placements, 0.66)
    );
}

/** The thread-like leaf of dill, fennel and their relatives. */
export function createThreadLeaf(threadWidth = 1): Leaf {
  const threads = traceSymmetric(
    "M0 0L0 -30M0 -7Q7 -10 12 -17M5 -9.7L12 -10.5M6 -10.5L7 -18M0 -15Q5 -18 8 -25M4 -18.3L9.5 -20.5M0 -21Q3 -24 4 -29"
  );
  return (color) => drawLine(threads, color, threadWidth);
}
