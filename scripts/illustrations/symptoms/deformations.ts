import type { PlantPart } from "@gharsa/domain";

import { COLORS } from "../drawing/colors";
import {
  drawEdgedShape,
  drawLine,
  drawShape,
  placePart,
  stackParts,
  type Svg,
} from "../drawing/svg";

import {
  drawFlower,
  drawFruit,
  drawInPot,
  drawLeaf,
  drawLeaves,
  LEAF_GREEN,
} from "./plantParts";

type DrawingsByPart = Partial<Record<PlantPart, Svg>>;

const WILTED_GREEN = "#8AA977";

export const WILTED_PARTS: DrawingsByPart = {
  leaves: stackParts(
    drawLine(
      "M-26 52C-30 0 -26 -46 0 -46Q18 -46 20 -30M-27 4Q-36 -10 -42 2",
      WILTED_GREEN,
      4
    ),
    drawLeaves(
      [{ x: 20, y: -32, angle: 176, scaleX: 0.7 }],
      0.76,
      WILTED_GREEN
    ),
    drawLeaves([{ x: -42, y: 0, angle: 184, scaleX: 0.7 }], 0.4, WILTED_GREEN)
  ),
  wholePlant: drawInPot(
    stackParts(
      drawLine(
        "M0 22C-4 -44 24 -54 32 -28M0 10C-6 -38 -30 -38 -35 -18M0 20Q-8 -12 -16 -10M0 16Q8 -18 15 -14",
        WILTED_GREEN,
        3
      ),
      drawLeaves(
        [
          { x: 32, y: -29, angle: 170, scaleX: 0.7 },
          { x: -35, y: -19, angle: 188, scaleX: 0.7 },
          { x: -16, y: -11, angle: 190, scale: 0.65, scaleX: 0.7 },
          { x: 15, y: -15, angle: 172, scale: 0.7, scaleX: 0.7 },
        ],
        0.44,
        WILTED_GREEN
      )
    )
  ),
};

export const DISTORTED_PARTS: DrawingsByPart = {
  leaves: stackParts(
    drawLeaf(
      LEAF_GREEN,
      "M0 42Q-30 40 -24 20Q-40 6 -24 -8Q-30 -28 -10 -32Q0 -56 24 -44Q34 -32 20 -24Q36 -10 24 4Q36 34 0 42Z"
    ),
    drawShape(
      "M-24 20Q-40 6 -24 -8Q-8 4 -24 20ZM24 4Q36 34 0 42Q8 16 24 4ZM24 -44Q34 -32 20 -24Q2 -26 4 -38Q12 -46 24 -44Z",
      COLORS.paleStem
    )
  ),
  flowers: drawFlower(
    drawEdgedShape(
      "M0 0Q-14 -10 -7 -19Q-16 -30 -2 -36Q12 -46 16 -32Q4 -32 9 -22Q14 -10 0 0Z",
      COLORS.pink
    )
  ),
  fruit: stackParts(
    drawFruit(
      "M0 -28C24 -42 50 -20 38 2Q48 26 24 26Q20 52 0 38Q-20 46 -22 22C-54 18 -44 -42 0 -28Z"
    ),
    drawLine(
      "M38 2Q28 0 22 5M24 26Q20 16 10 14M0 38Q-3 28 1 22M-22 22Q-20 12 -12 8",
      "#A52D24",
      2.4
    )
  ),
};

export const WEAK_PARTS: DrawingsByPart = {
  stem: stackParts(
    drawLine("M-18 48C-26 10 0 -6 14 -36", "#A0CF66", 2.6),
    drawLeaves(
      [
        { x: 14, y: -36, angle: -30 },
        { x: 14, y: -36, angle: 80 },
        { x: -10, y: 4, angle: -50 },
      ],
      0.2,
      "#A0CF66"
    ),
    drawShape("M-44 54Q-38 42 -18 42T8 54Z", COLORS.bark)
  ),
  wholePlant: drawInPot(
    stackParts(
      drawLine("M0 22Q-4 4 3 -6", "#A0CF66", 2.2),
      drawLeaves(
        [
          { x: 3, y: -6, angle: -40 },
          { x: 3, y: -6, angle: 70 },
        ],
        0.2,
        "#A0CF66"
      )
    )
  ),
};

export function drawFallingPart(part: Svg): Svg {
  return stackParts(
    drawLine("M-50 -34Q-10 -50 48 -44M4 -45V-35", COLORS.bark, 4.5),
    drawLeaves([{ x: -34, y: -39, angle: 195 }], 0.32),
    drawLine("M-6 -22V-12M6 -26V-14M18 -22V-12", "#8A968D", 2),
    placePart(part, { x: 8, y: 22, angle: 40, scale: 0.62 })
  );
}
