import {
  type Color,
  darkenColor,
  lightenColor,
  type Palette,
} from "../drawing/colors";
import {
  createRange,
  type Curve,
  getCurvePose,
  scatterPoints,
} from "../drawing/geometry";
import { traceCurve, traceEllipse } from "../drawing/paths";
import {
  drawDots,
  drawEdgedShape,
  drawEllipse,
  drawLine,
  drawSolid,
  type Placement,
  placePart,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";
import { FLOWERS } from "../parts/flowers";
import { drawFan, drawLeaves, type LeafPlacement } from "../parts/foliage";
import type { Leaf } from "../parts/leaves";
import { repeatRadially } from "../parts/petals";
import type { Shoot } from "../parts/shoots";

import type { PlantDrawing } from "./plantDrawing";

export function drawBarrelCactus({
  color,
  spineColor,
}: {
  color: Color;
  spineColor: Color;
}): PlantDrawing {
  const createRib = (x: number): Curve => [
    [x * 0.1, -56],
    [x * 1.1, -56],
    [x * 1.3, -12],
    [x * 0.6, 2],
  ];
  const grooves = createRange(6, -28, 28).map(createRib).map(traceCurve);
  const areoles = createRange(7, -34, 34).flatMap((x) =>
    createRange(6, 0.24, 0.88).map((t) => getCurvePose(createRib(x), t))
  );
  const spines = repeatRadially(drawLine("M0 0V-3.4", spineColor, 0.75), 7);
  return {
    back: stackParts(
      drawSolid(
        traceEllipse({ y: -25, rx: 34, ry: 32 }),
        color,
        drawLine(grooves.join(""), darkenColor(color, 0.22), 2.2)
      ),
      repeatPart(spines, areoles),
      drawEllipse({ y: -55, rx: 11, ry: 4 }, spineColor),
      repeatPart(
        FLOWERS.squash,
        [
          { x: -6, y: -58 },
          { x: 6, y: -59 },
        ],
        0.62
      )
    ),
  };
}

const PAD_OUTLINE =
  "M0 2C-9 1 -15 -12 -14 -21C-13 -37 13 -37 14 -21C15 -12 9 1 0 2Z";

const PAD_LAYOUTS = {
  ears: [
    { x: -9, y: -38, angle: -20, scale: 1.02, tone: 2 },
    { x: 9, y: -38, angle: 22, scale: 1.08, tone: 3 },
    { x: 14, y: 0, angle: 48, scale: 0.7, tone: 0 },
    { x: 0, y: 4, angle: 0, scale: 1.42, tone: 1 },
  ],
  branching: [
    { x: -7, y: -25, angle: -42, scale: 1, tone: 2 },
    { x: 10, y: -12, angle: 66, scale: 0.85, tone: 0 },
    { x: 5, y: -32, angle: 18, scale: 1.05, tone: 3 },
    { x: 0, y: 4, angle: 0, scale: 1.2, tone: 1 },
  ],
} satisfies Record<string, LeafPlacement[]>;

/** On the rims of the pads of the branching layout. */
const FRUIT_PLACEMENTS: Placement[] = [
  { x: -33, y: -43, angle: -66 },
  { x: -23, y: -52, angle: -20 },
  { x: 9, y: -65, angle: -8 },
  { x: 22, y: -61, angle: 38 },
  { x: 33, y: -27, angle: 46 },
];

type PadCactusOptions = {
  layout: keyof typeof PAD_LAYOUTS;
  palette: Palette;
  areoleColor: Color;
  areoleCount: number;
  fruit?: Svg;
};

export function drawPadCactus({
  layout,
  palette,
  areoleColor,
  areoleCount,
  fruit = "",
}: PadCactusOptions): PlantDrawing {
  const areoles = drawDots(
    scatterPoints(areoleCount, { y: -17, rx: 12, ry: 15 }),
    areoleColor,
    1
  );
  const drawPad: Leaf = (color) => drawSolid(PAD_OUTLINE, color, areoles);
  return {
    back: stackParts(
      repeatPart(fruit, FRUIT_PLACEMENTS, 1.15),
      drawLeaves(PAD_LAYOUTS[layout], { leaf: drawPad, palette })
    ),
  };
}

const SEGMENT_OUTLINE =
  "M0 7Q-5 5 -5 0L-6 -2L-4.4 -2L-5 -6L-2.5 -5L0 -7L2.5 -5L5 -6L4.4 -2L6 -2L5 0Q5 5 0 7Z";

/** Arching chains of flat segments that each end in `flower`. */
export function drawSegmentedCactus({ flower }: { flower: Svg }): PlantDrawing {
  const drawChain: Shoot = (curve, color) => {
    const segment = stackParts(
      drawEdgedShape(SEGMENT_OUTLINE, color),
      drawLine("M0 5V-5", lightenColor(color, 0.3), 0.7)
    );
    const poses = [0.94, 0.73, 0.5, 0.29, 0.1].map((t) =>
      getCurvePose(curve, t)
    );
    return stackParts(
      drawLine(traceCurve(curve), color, 2),
      repeatPart(segment, poses),
      placePart(placePart(flower, { y: -3 }), getCurvePose(curve, 1))
    );
  };
  return {
    back: drawFan({
      shoot: drawChain,
      count: 7,
      length: 58,
      spread: 56,
      droop: 16,
      sideRatio: 0.72,
      frontRatio: 0.95,
      baseWidth: 14,
    }),
  };
}
