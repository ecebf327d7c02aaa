import { COLORS } from "../drawing/colors";
import { createRange, type Curve, getCurvePose } from "../drawing/geometry";
import { traceCurve } from "../drawing/paths";
import { drawLine, stackParts, type Svg } from "../drawing/svg";
import {
  drawLeaves,
  drawPetioles,
  type FoliageOptions,
  type LeafPlacement,
} from "../parts/foliage";

import type { PlantDrawing } from "./plantDrawing";

type Vine = { curve: Curve; leafCount: number };

const TRAILING_VINES: Vine[] = [
  {
    curve: [
      [-8, 0],
      [-26, -26],
      [-40, -14],
      [-36, 10],
    ],
    leafCount: 4,
  },
  {
    curve: [
      [8, 0],
      [28, -30],
      [42, -16],
      [39, 4],
    ],
    leafCount: 4,
  },
];

const CLIMBING_VINE: Vine = {
  curve: [
    [0, -20],
    [-8, -40],
    [8, -50],
    [0, -68],
  ],
  leafCount: 4,
};

const CROWN_LEAVES: LeafPlacement[] = [
  { x: -14, y: -30, angle: -40, scale: 0.82, tone: 0 },
  { x: 15, y: -32, angle: 42, scale: 0.82, tone: 1 },
  { x: -1, y: -42, angle: -4, scale: 0.8, tone: 2 },
  { x: -5, y: -8, angle: -48, scale: 0.8, tone: 1 },
  { x: 5, y: -9, angle: 50, scale: 0.8, tone: 0 },
  { x: 0, y: -14, angle: 2, scale: 0.84, tone: 3 },
];

const RIM_LEAF: LeafPlacement = {
  x: 1,
  y: -11,
  angle: 162,
  scale: 0.76,
  tone: 2,
};

function drawVine({ curve, leafCount }: Vine, foliage: FoliageOptions): Svg {
  const leaves = createRange(leafCount, 0.5, 1).map(
    (t, index): LeafPlacement => {
      const pose = getCurvePose(curve, t);
      const side = (index % 2 ? 1 : -1) * (curve[0][0] < 0 ? -1 : 1);
      return {
        ...pose,
        angle: pose.angle + side * (110 - t * 90),
        scale: 0.82 - t * 0.32,
        tone: index % 2 ? 2 : 1,
      };
    }
  );
  return stackParts(
    drawLine(traceCurve(curve), COLORS.stem, 1.3),
    drawLeaves(leaves, foliage)
  );
}

/** A crown of leaves with vines that hang over the rim, such as a pothos. */
export function drawTrailer({
  hasPole,
  ...foliage
}: FoliageOptions & { hasPole?: boolean }): PlantDrawing {
  return {
    back: stackParts(
      hasPole && [
        drawLine("M0 0V-78", COLORS.bark, 7),
        drawVine(CLIMBING_VINE, foliage),
      ],
      drawPetioles(CROWN_LEAVES, COLORS.stem),
      TRAILING_VINES.map((vine) => drawVine(vine, foliage)),
      drawLeaves(CROWN_LEAVES, foliage)
    ),
    front: drawLeaves([RIM_LEAF], foliage),
  };
}
