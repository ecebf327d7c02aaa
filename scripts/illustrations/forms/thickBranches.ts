import { type Color, COLORS, type Palette } from "../drawing/colors";
import {
  drawLine,
  drawSolid,
  type Placement,
  placePart,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";
import { drawFan } from "../parts/foliage";
import { createStalkedLeaf, type StalkedLeafOptions } from "../parts/shoots";

import type { PlantDrawing } from "./plantDrawing";

const BRANCHES =
  "M0 -12Q-4 -24 -26 -33M0 -12Q6 -24 27 -35M0 -12Q-2 -36 -13 -56M-3 -32Q10 -40 15 -58";
const TRUNK = "M-6 3Q-4 -8 -3.5 -18H3.5Q4 -8 6 3Z";
const CAUDEX = "M-15 3C-21 -12 -7 -14 -5 -24H5C7 -14 21 -12 15 3Z";

const THORNS =
  "M-9 -22l-3 4M-15 -28l1 -5M-19 -30l-3 4M9 -23l4 3M15 -29l-1 -5M20 -31l3 4M-5 -38l-5 1M-8 -45l4 -3M7 -41l5 2M11 -48l-4 -3M-4 -6l-5 -2M4 -10l5 -2";

const BRANCH_TIPS: Placement[] = [
  { x: -13, y: -57, angle: -18 },
  { x: 15, y: -59, angle: 16 },
  { x: -27, y: -34, angle: -42 },
  { x: 28, y: -36, angle: 42 },
];

type ThickBranchesOptions = StalkedLeafOptions & {
  palette?: Palette;
  /** Leaves at the tip of each branch. */
  leafCount: number;
  /** The angle of the outermost leaves of a tip. */
  spread?: number;
  barkColor?: Color;
  hasCaudex?: boolean;
  hasThorns?: boolean;
  flower?: Svg;
};

/** Bare fleshy branches that end in leaves, such as a jade plant. */
export function drawThickBranches({
  palette,
  leafCount,
  spread = 100,
  barkColor = COLORS.paleBark,
  hasCaudex,
  hasThorns,
  flower = "",
  ...leaf
}: ThickBranchesOptions): PlantDrawing {
  const leaves = drawFan({
    shoot: createStalkedLeaf(leaf),
    palette,
    count: leafCount,
    length: 2,
    spread,
  });
  return {
    back: stackParts(
      hasThorns && drawLine(THORNS, barkColor, 1),
      drawSolid(hasCaudex ? CAUDEX : TRUNK, barkColor),
      drawLine(BRANCHES, barkColor, 5),
      repeatPart(leaves, BRANCH_TIPS),
      repeatPart(placePart(flower, { y: -5 }), BRANCH_TIPS)
    ),
  };
}
