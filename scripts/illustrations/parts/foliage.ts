import {
  type Color,
  type Palette,
  PALETTES,
  type Tone,
} from "../drawing/colors";
import {
  createCurve,
  createRange,
  createStemCurve,
  getAngle,
  getJitter,
  movePoint,
  type Point,
  type Pose,
  scatterPoints,
} from "../drawing/geometry";
import { formatPoints, traceCurve } from "../drawing/paths";
import {
  drawEllipse,
  drawLine,
  placePart,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";

import type { Leaf } from "./leaves";
import type { Shoot } from "./shoots";

export type FoliageOptions = {
  leaf: Leaf;
  leafScale?: number;
  palette?: Palette;
};

export type LeafPlacement = Pose & { scale: number; tone: Tone };

export function drawLeaves(
  placements: LeafPlacement[],
  { leaf, leafScale = 1, palette = PALETTES.green }: FoliageOptions
): Svg {
  return stackParts(
    placements.map(({ tone, scale, ...pose }) =>
      placePart(leaf(palette[tone]), { ...pose, scale: scale * leafScale })
    )
  );
}

export type FanOptions = {
  shoot: Shoot;
  palette?: Palette;
  /** An odd count gives a balanced fan. */
  count: number;
  length: number;
  /** The angle of the outermost shoots. */
  spread: number;
  /** How far the outermost tips sag. */
  droop?: number;
  /** The length of the outermost shoots relative to the central ones. */
  sideRatio?: number;
  /** The length of the front row relative to the back row. */
  frontRatio?: number;
  baseWidth?: number;
};

const FAN_TONES = {
  back: { outer: 0, inner: 1 },
  front: { outer: 2, inner: 3 },
} as const;

/** Shoots that radiate from the origin, alternating between two rows. */
export function drawFan({
  shoot,
  palette = PALETTES.green,
  count,
  length,
  spread,
  droop = 0,
  sideRatio = 0.8,
  frontRatio = 0.76,
  baseWidth = 0,
}: FanOptions): Svg {
  const shoots = createRange(count, -1, 1).map((side, index) => {
    const isFront = index % 2 === 1;
    const offset = Math.abs(side);
    const reach =
      length *
      (isFront ? frontRatio : 1) *
      (1 - (1 - sideRatio) * offset) *
      (1 + getJitter(index) * 0.05);
    const base: Point = [(side * baseWidth) / 2, 2];
    const [tipX, tipY] = movePoint(base, side * spread, reach);
    const sag = droop * offset;
    const control = movePoint(
      base,
      side * spread * 0.66,
      reach * 0.55 + sag * 0.7
    );
    const tone =
      FAN_TONES[isFront ? "front" : "back"][offset > 0.55 ? "outer" : "inner"];
    return {
      depth: tone - offset,
      svg: shoot(createCurve(base, control, [tipX, tipY + sag]), palette[tone]),
    };
  });
  return stackParts(
    shoots.sort((a, b) => a.depth - b.depth).map(({ svg }) => svg)
  );
}

/** Fruit and flower positions in a unit circle, by how many there are. */
const ORNAMENT_LAYOUTS = {
  2: [
    [0.5, -0.42],
    [-0.45, 0.22],
  ],
  3: [
    [0.05, -0.62],
    [-0.66, 0.25],
    [0.62, 0.36],
  ],
  4: [
    [-0.34, -0.62],
    [0.62, -0.3],
    [-0.72, 0.36],
    [0.22, 0.52],
  ],
  5: [
    [-0.42, -0.66],
    [0.42, -0.72],
    [-0.84, 0.32],
    [0.86, 0.24],
    [0.02, 0.32],
  ],
  7: [
    [-0.4, -0.8],
    [0.4, -0.86],
    [-0.95, -0.05],
    [0.95, -0.12],
    [0, -0.1],
    [-0.48, 0.64],
    [0.5, 0.6],
  ],
  10: [
    [0, -1],
    [-0.6, -0.72],
    [0.62, -0.7],
    [-1, 0],
    [1, 0.04],
    [-0.3, -0.16],
    [0.34, -0.14],
    [-0.62, 0.62],
    [0.64, 0.64],
    [0, 0.6],
  ],
} satisfies Record<number, Point[]>;

export type CanopyOptions = FoliageOptions & {
  leafCount?: number;
  /** Leaves hang instead of pointing outward. */
  isWeeping?: boolean;
  /** Fruits or flowers; an array is cycled through. */
  ornament?: Svg | Svg[];
  ornamentCount?: keyof typeof ORNAMENT_LAYOUTS;
  ornamentScale?: number;
};

export type CanopyBounds = { y: number; rx: number; ry: number };

function getCanopyTone(index: number, leafCount: number): Tone {
  const isOdd = index % 2 === 1;
  if (index < leafCount * 0.42) return isOdd ? 0 : 1;
  if (index < leafCount * 0.72) return isOdd ? 1 : 2;
  return isOdd ? 2 : 3;
}

/** A mass of leaves that fills an ellipse, with fruits or flowers on it. */
export function drawCanopy(
  { y, rx, ry }: CanopyBounds,
  options: CanopyOptions
): Svg {
  const {
    leafScale = 0.7,
    leafCount = 44,
    palette = PALETTES.green,
    isWeeping,
    ornament = "",
    ornamentCount = 5,
    ornamentScale,
  } = options;
  const inset = leafScale * 21;
  const core = { rx: rx - inset, ry: ry - inset };
  const leaves = scatterPoints(leafCount, core).map(
    ([leafX, leafY], index): LeafPlacement => ({
      x: leafX,
      y: isWeeping ? leafY - inset * 0.6 : leafY,
      angle:
        getAngle(
          [0, isWeeping ? -core.ry * 1.1 : core.ry * 0.25],
          [leafX, leafY]
        ) +
        getJitter(index) * 16,
      scale: 1 + getJitter(index + 5) * 0.08,
      tone: getCanopyTone(index, leafCount),
    })
  );
  const ornaments = ORNAMENT_LAYOUTS[ornamentCount].map(
    ([unitX, unitY], index) => ({
      x: unitX * rx * 0.74,
      y: unitY * ry * 0.72,
      angle: getJitter(index + 2) * 14,
      scale: 1 + unitY * 0.08,
    })
  );
  return placePart(
    stackParts(
      drawEllipse(core, palette[0]),
      drawLeaves(leaves, { ...options, leafScale }),
      repeatPart(ornament, ornaments, ornamentScale)
    ),
    { y }
  );
}

/** A stalk from the soil into the base of each leaf. */
export function drawPetioles(leaves: Pose[], color: Color): Svg {
  const stalks = leaves.map(
    ({ x, y, angle }) =>
      `${traceCurve(createStemCurve([x, y]))}L${formatPoints(movePoint([x, y], angle, 6))}`
  );
  return drawLine(stalks.join(""), color, 1.7);
}
