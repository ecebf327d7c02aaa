import { type Color, COLORS, type Tone } from "../drawing/colors";
import { createRange, movePoint, type Point } from "../drawing/geometry";
import { tracePolyline } from "../drawing/paths";
import {
  drawLine,
  placePart,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";
import {
  drawLeaves,
  type FoliageOptions,
  type LeafPlacement,
} from "../parts/foliage";

import type { PlantDrawing } from "./plantDrawing";

type UprightStalkOptions = FoliageOptions & {
  height: number;
  leafCount: number;
  /** The fraction of the stalk, from the soil, that bears leaves. */
  leafyRatio?: number;
  /** The length of the stalk that holds each leaf away from the stem. */
  petioleLength?: number;
  stemColor?: Color;
  /** Pods or flowers on alternate sides of the stem; they point down. */
  axilPart?: Svg | Svg[];
  axilCount?: number;
  /** The flower or bud on top of the stem. */
  apex?: Svg;
};

/** One stem with alternate leaves, such as okra or a rubber plant. */
export function drawUprightStalk({
  height,
  leafCount,
  leafyRatio = 1,
  petioleLength = 2,
  stemColor = COLORS.stem,
  axilPart = "",
  axilCount = 0,
  apex = "",
  ...foliage
}: UprightStalkOptions): PlantDrawing {
  const nodes = createRange(leafCount, 0, 1).map((t, index) => {
    const isRight = index % 2 === 1;
    const base: Point = [0, -10 - t * (height * leafyRatio - 10)];
    const angle = (isRight ? 1 : -1) * (76 - 48 * (t * leafyRatio) ** 1.5);
    const [x, y] = movePoint(base, angle, petioleLength);
    const tones: [Tone, Tone] = t < 0.5 ? [0, 1] : [2, 3];
    const leaf: LeafPlacement = {
      x,
      y,
      angle,
      scale: 1 - 0.28 * t * t,
      tone: tones[index % 4 < 2 ? 0 : 1],
    };
    return {
      leaf,
      petiole: tracePolyline([base, movePoint(base, angle, petioleLength + 5)]),
    };
  });
  const axils = createRange(axilCount, 0.76, 0.26).map((t, index) => {
    const side = index % 2 ? -1 : 1;
    return { x: side, y: -height * t, angle: 180 + side * (66 - t * 22) };
  });
  return {
    back: stackParts(
      drawLine(nodes.map(({ petiole }) => petiole).join(""), stemColor, 1.4),
      drawLine(`M0 2V${-height}`, stemColor, 3),
      drawLeaves(
        nodes.map(({ leaf }) => leaf),
        foliage
      ),
      repeatPart(axilPart, axils),
      placePart(apex, { y: -height })
    ),
  };
}
