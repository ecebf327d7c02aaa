import { COLORS } from "../drawing/colors";
import { drawLine, repeatPart, stackParts, type Svg } from "../drawing/svg";
import {
  drawLeaves,
  type FoliageOptions,
  type LeafPlacement,
} from "../parts/foliage";

import type { PlantDrawing } from "./plantDrawing";

const LEAVES: LeafPlacement[] = [
  { x: 0, y: -8, angle: 68, scale: 0.9, tone: 0 },
  { x: -1, y: -10, angle: -58, scale: 0.8, tone: 1 },
  { x: -12, y: -33, angle: -72, scale: 1.1, tone: 0 },
  { x: 14, y: -40, angle: 72, scale: 1.05, tone: 0 },
  { x: 0, y: -22, angle: 42, scale: 0.95, tone: 2 },
  { x: 0, y: -28, angle: -32, scale: 0.9, tone: 1 },
  { x: 1, y: -46, angle: 48, scale: 1.1, tone: 1 },
  { x: 0, y: -53, angle: -62, scale: 1.05, tone: 2 },
  { x: 0, y: -58, angle: 30, scale: 0.8, tone: 2 },
  { x: 0, y: -59, angle: -16, scale: 0.72, tone: 3 },
];

const FRUIT_POSES = [
  { x: -26, y: -30, angle: 6, scale: 1 },
  { x: 27, y: -36, angle: -8, scale: 1 },
  { x: -12, y: -53, angle: 10, scale: 0.78 },
  { x: 7, y: -24, angle: -4, scale: 0.8 },
  { x: 16, y: -62, angle: -22, scale: 0.72 },
];

type FruitingBushOptions = FoliageOptions & {
  fruit: Svg | Svg[];
  fruitCount: 2 | 3 | 4 | 5;
  fruitScale?: number;
  hasStake?: boolean;
};

/** A branching plant with hanging fruit, such as a tomato or a pepper. */
export function drawFruitingBush({
  fruit,
  fruitCount,
  fruitScale,
  hasStake,
  ...foliage
}: FruitingBushOptions): PlantDrawing {
  const poses = FRUIT_POSES.slice(0, fruitCount);
  const branches = poses.map(
    ({ x, y }) => `M0 ${y + 8}Q${x * 0.8} ${y - 10} ${x} ${y}`
  );
  return {
    back: stackParts(
      hasStake && drawLine("M5 2V-82", COLORS.cane, 2.6),
      drawLine("M0 2C-4 -20 4 -36 0 -60", COLORS.darkStem, 2.6),
      drawLeaves(LEAVES, foliage),
      drawLine(branches.join(""), COLORS.darkStem, 1.6)
    ),
    front: repeatPart(fruit, poses, fruitScale),
  };
}
