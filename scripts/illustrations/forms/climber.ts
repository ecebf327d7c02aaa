import { type Color, COLORS } from "../drawing/colors";
import { createRange, getJitter, movePoint } from "../drawing/geometry";
import { type PathData, traceEllipse } from "../drawing/paths";
import {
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

type Support = {
  frame: PathData;
  vine: PathData;
  leaves: LeafPlacement[];
  fruits: Placement[];
  flowers: Placement[];
};

const TWINING_VINE =
  "M0 2C-12 -14 10 -22 0 -38S8 -56 0 -68M0 -38Q-16 -54 -25 -44M2 -54Q18 -66 25 -54";

const TWINING_LEAVES: LeafPlacement[] = [
  { x: -4, y: -6, angle: -58, scale: 0.72, tone: 0 },
  { x: -2, y: -8, angle: 66, scale: 0.85, tone: 1 },
  { x: -14, y: -46, angle: -48, scale: 0.85, tone: 0 },
  { x: 14, y: -59, angle: 52, scale: 0.8, tone: 1 },
  { x: 2, y: -28, angle: 38, scale: 0.7, tone: 0 },
  { x: 2, y: -20, angle: -28, scale: 0.78, tone: 2 },
  { x: 2, y: -60, angle: -48, scale: 0.78, tone: 2 },
  { x: -1, y: -42, angle: 12, scale: 0.7, tone: 3 },
  { x: 0, y: -66, angle: 18, scale: 0.55, tone: 3 },
];

const TWINING_PLANT = {
  vine: TWINING_VINE,
  leaves: TWINING_LEAVES,
  fruits: [
    { x: -26, y: -43, angle: 6 },
    { x: 26, y: -52, angle: -6 },
  ],
  flowers: [
    { x: -20, y: -68 },
    { x: 24, y: -12, scale: 0.9 },
    { x: 3, y: -40, scale: 0.85 },
  ],
};

const HOOP_POSES = createRange(15, -155, 155).map((angle) => {
  const [x, y] = movePoint([0, -37], angle, 29);
  return { x, y, angle };
});

const SUPPORTS = {
  lattice: {
    ...TWINING_PLANT,
    frame:
      "M-12 2L-27 -78M0 2V-80M12 2L27 -78M-33 -68H33M-29 -46H29M-24 -24H24",
  },
  tripod: { ...TWINING_PLANT, frame: "M-18 2L4 -84M18 2L-4 -84M0 2V-84" },
  pergola: {
    frame: "M-30 2L-42 -66M30 2L42 -66M-48 -62H48",
    vine: "M0 2C-7 -16 6 -34 0 -56M0 -50Q-8 -62 -36 -60M0 -50Q8 -62 36 -60M-19 -60V-50M20 -60V-46",
    leaves: [
      { x: -30, y: -62, angle: -100, scale: 0.72, tone: 0 },
      { x: 30, y: -62, angle: 104, scale: 0.72, tone: 0 },
      { x: -8, y: -59, angle: -18, scale: 0.8, tone: 1 },
      { x: 24, y: -58, angle: 36, scale: 0.78, tone: 1 },
      { x: -23, y: -57, angle: -36, scale: 0.78, tone: 2 },
      { x: 7, y: -56, angle: 16, scale: 0.8, tone: 3 },
      { x: -1, y: -62, angle: 186, scale: 0.6, tone: 2 },
    ],
    fruits: [
      { x: -19, y: -52 },
      { x: 20, y: -47 },
    ],
    flowers: [
      { x: -36, y: -68 },
      { x: 20, y: -73 },
    ],
  },
  hoop: {
    frame: traceEllipse({ y: -37, rx: 29 }),
    vine: "M-2 2Q-2 -8 -16 -13M2 2Q2 -8 16 -13",
    leaves: HOOP_POSES.flatMap(({ x, y, angle }, index): LeafPlacement[] => [
      {
        x,
        y,
        angle: angle * 0.75 + getJitter(index) * 25,
        scale: 0.68,
        tone: index % 2 ? 0 : 1,
      },
      { x, y, angle: angle + 130, scale: 0.6, tone: index % 2 ? 1 : 2 },
      { x, y, angle: angle - 70, scale: 0.6, tone: 1 },
    ]),
    fruits: [{ y: -48 }],
    flowers: HOOP_POSES.filter((_, index) => index % 2 === 1),
  },
} satisfies Record<string, Support>;

type ClimberOptions = FoliageOptions & {
  support: keyof typeof SUPPORTS;
  vineColor?: Color;
  fruit?: Svg | Svg[];
  fruitScale?: number;
  flower?: Svg | Svg[];
  flowerScale?: number;
};

/** A vine trained on a support of canes. */
export function drawClimber({
  support,
  vineColor = COLORS.stem,
  fruit = "",
  fruitScale,
  flower = "",
  flowerScale = 0.65,
  ...foliage
}: ClimberOptions): PlantDrawing {
  const { frame, vine, leaves, fruits, flowers } = SUPPORTS[support];
  return {
    back: stackParts(
      drawLine(frame, COLORS.cane, 2.2),
      drawLine(vine, vineColor, 2),
      drawLeaves(leaves, foliage)
    ),
    front: stackParts(
      repeatPart(fruit, fruits, fruitScale),
      repeatPart(flower, flowers, flowerScale)
    ),
  };
}
