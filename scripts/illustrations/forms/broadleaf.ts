import { type Color, COLORS } from "../drawing/colors";
import { stackParts } from "../drawing/svg";
import {
  drawLeaves,
  drawPetioles,
  type FoliageOptions,
  type LeafPlacement,
} from "../parts/foliage";

import type { PlantDrawing } from "./plantDrawing";

const HABITS = {
  bold: [
    { x: 2, y: -42, angle: 6, scale: 1.2, tone: 0 },
    { x: -19, y: -27, angle: -54, scale: 1.08, tone: 1 },
    { x: 20, y: -24, angle: 58, scale: 1.05, tone: 2 },
    { x: -2, y: -10, angle: -8, scale: 0.7, tone: 3 },
  ],
  full: [
    { x: -13, y: -46, angle: -24, scale: 1, tone: 0 },
    { x: 12, y: -49, angle: 20, scale: 1, tone: 1 },
    { x: -23, y: -29, angle: -58, scale: 0.95, tone: 1 },
    { x: 24, y: -31, angle: 56, scale: 0.95, tone: 0 },
    { x: -18, y: -11, angle: -88, scale: 0.85, tone: 2 },
    { x: 18, y: -12, angle: 86, scale: 0.85, tone: 2 },
    { x: 0, y: -19, angle: -3, scale: 1, tone: 3 },
  ],
  upright: [
    { x: -16, y: -22, angle: -42, scale: 1, tone: 0 },
    { x: 17, y: -20, angle: 46, scale: 1, tone: 0 },
    { x: -6, y: -34, angle: -14, scale: 1.1, tone: 1 },
    { x: 8, y: -30, angle: 18, scale: 1.1, tone: 2 },
    { x: -1, y: -12, angle: -4, scale: 0.9, tone: 3 },
  ],
  low: [
    { x: -9, y: -22, angle: -24, scale: 0.9, tone: 0 },
    { x: 10, y: -22, angle: 26, scale: 0.9, tone: 1 },
    { x: -17, y: -11, angle: -80, scale: 0.9, tone: 1 },
    { x: 17, y: -11, angle: 82, scale: 0.9, tone: 2 },
    { x: 0, y: -5, angle: -4, scale: 0.8, tone: 3 },
  ],
} satisfies Record<string, LeafPlacement[]>;

type BroadleafOptions = FoliageOptions & {
  habit: keyof typeof HABITS;
  stalkColor?: Color;
};

/** Large leaves tilted on thin stalks, as in the aroids. */
export function drawBroadleaf({
  habit,
  stalkColor = COLORS.stem,
  ...foliage
}: BroadleafOptions): PlantDrawing {
  return {
    back: stackParts(
      drawPetioles(HABITS[habit], stalkColor),
      drawLeaves(HABITS[habit], foliage)
    ),
  };
}
