import { type Color, COLORS } from "../drawing/colors";
import { createStemCurve, type Point } from "../drawing/geometry";
import { traceCurve } from "../drawing/paths";
import { drawLine, repeatPart, stackParts, type Svg } from "../drawing/svg";

import type { PlantDrawing } from "./plantDrawing";

/** Flower positions from back to front. */
const ARRANGEMENTS = {
  pair: [
    [20, -42],
    [-13, -60],
  ],
  trio: [
    [-27, -44],
    [28, -48],
    [0, -65],
  ],
  five: [
    [-36, -38],
    [37, -41],
    [-20, -62],
    [17, -67],
    [1, -42],
  ],
  seven: [
    [-40, -36],
    [40, -38],
    [-27, -60],
    [28, -61],
    [0, -71],
    [-14, -41],
    [14, -44],
  ],
  spikeTrio: [
    [-22, -31],
    [23, -33],
    [0, -43],
  ],
  spikeFan: [
    [-32, -36],
    [33, -37],
    [-20, -49],
    [21, -50],
    [-7, -55],
    [7, -57],
  ],
} satisfies Record<string, Point[]>;

type FlowerStemsOptions = {
  arrangement: keyof typeof ARRANGEMENTS;
  /** A daisy, umbel or spike; an array is cycled through. */
  flower: Svg | Svg[];
  flowerScale?: number;
  stemColor?: Color;
  foliage: PlantDrawing;
};

/** Flowers held on long stems above the `foliage`. */
export function drawFlowerStems({
  arrangement,
  flower,
  flowerScale,
  stemColor = COLORS.stem,
  foliage,
}: FlowerStemsOptions): PlantDrawing {
  const stems = ARRANGEMENTS[arrangement].map(createStemCurve);
  // Flowers turn back toward the vertical at the end of a leaning stem.
  const heads = ARRANGEMENTS[arrangement].map(([x, y]) => ({
    x,
    y,
    angle: x * 0.65,
  }));
  const stemWidth = stems.length > 3 ? 1.3 : 2;
  return {
    back: stackParts(
      drawLine(stems.map(traceCurve).join(""), stemColor, stemWidth),
      foliage.back,
      repeatPart(flower, heads, flowerScale)
    ),
  };
}
