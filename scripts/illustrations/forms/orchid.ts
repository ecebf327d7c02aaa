import { COLORS } from "../drawing/colors";
import {
  drawDots,
  drawLine,
  type Placement,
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

const LEAVES: LeafPlacement[] = [
  { x: 0, y: 1, angle: -52, scale: 1.1, tone: 0 },
  { x: 0, y: 1, angle: 54, scale: 1, tone: 1 },
  { x: 1, y: 0, angle: -84, scale: 1.3, tone: 2 },
  { x: -1, y: 0, angle: 86, scale: 1.35, tone: 2 },
];

const FLOWER_PLACEMENTS: Placement[] = [
  { x: 33, y: -46, angle: 20, scale: 0.85 },
  { x: 20, y: -65, angle: 12, scale: 0.95 },
  { x: -5, y: -68, angle: -8 },
  { x: -22, y: -48, angle: -16 },
  { x: 4, y: -44, angle: 4 },
];

/** An arching, staked spray of flowers above flat basal leaves. */
export function drawOrchid({
  flower,
  ...foliage
}: FoliageOptions & { flower: Svg }): PlantDrawing {
  return {
    back: stackParts(
      drawLine("M-7 2V-56", COLORS.cane, 1.5),
      drawLine(
        "M-2 2C-10 -30 -22 -68 4 -70C24 -70 38 -54 41 -30",
        COLORS.stem,
        1.8
      ),
      drawDots([[41, -29]], "#9DD078", 3),
      repeatPart(flower, FLOWER_PLACEMENTS, 1.25)
    ),
    front: drawLeaves(LEAVES, foliage),
  };
}
