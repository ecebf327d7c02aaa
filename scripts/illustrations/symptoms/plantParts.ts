import type { PlantPart } from "@gharsa/domain";

import {
  type Color,
  COLORS,
  darkenColor,
  lightenColor,
} from "../drawing/colors";
import { type Point, scatterPoints } from "../drawing/geometry";
import { type PathData, traceEllipse } from "../drawing/paths";
import {
  clipPart,
  drawDots,
  drawEdgedShape,
  drawEllipse,
  drawLine,
  drawShape,
  drawSolid,
  type Placement,
  placePart,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";
import { createPot } from "../parts/containers";
import { repeatRadially } from "../parts/petals";

// Every drawing is centred on the origin, and fits within ±56.

export const LEAF_GREEN = "#55A86B";
export const LEAF_OUTLINE = "M0 42C-46 32 -40 -22 0 -52C40 -22 46 32 0 42Z";
export const LEAF_VEINS =
  "M0 42V-42M0 28L-24 8M0 28L24 8M0 8L-22 -12M0 8L22 -12M0 -12L-13 -27M0 -12L13 -27";
export const FRUIT_OUTLINE =
  "M0 -28C22 -40 45 -22 44 6C43 32 22 45 0 45S-43 32 -44 6C-45 -22 -22 -40 0 -28Z";
export const PETAL_OUTLINE = "M0 0C-21 -14 -20 -40 0 -41C20 -40 21 -14 0 0Z";
export const ROOT_LINES =
  "M0 -18Q3 12 -1 42M0 -10Q-22 -8 -33 12M1 -4Q22 -2 33 16M1 8Q-16 16 -20 36M1 14Q16 20 19 38";
const STEM_OUTLINE = "M-12 -48Q0 -56 12 -48L14 48Q0 56 -14 48Z";
const SOIL_OUTLINE =
  "M-48 -12Q-48 -19 -40 -20Q0 -25 40 -20Q48 -19 48 -12V38Q48 50 36 50H-36Q-48 50 -48 38Z";
const POT_PLACEMENT = { y: 20, scale: 1.15 };

export function drawLeaf(
  color: Color = LEAF_GREEN,
  outline: PathData = LEAF_OUTLINE
): Svg {
  return stackParts(
    drawLine("M0 40V53", darkenColor(color, 0.15), 3.5),
    drawShape(outline, color),
    clipPart(
      stackParts(
        drawShape("M0 -60H60V60H0Z", darkenColor(color, 0.08)),
        drawLine(LEAF_VEINS, lightenColor(color, 0.45), 1.6)
      ),
      outline
    )
  );
}

/** Each placement positions the base of one leaf's stalk. */
export function drawLeaves(
  placements: Placement[],
  scale: number,
  color?: Color
): Svg {
  return repeatPart(placePart(drawLeaf(color), { y: -53 }), placements, scale);
}

export function drawFlower(
  petal: Svg = drawEdgedShape(PETAL_OUTLINE, COLORS.pink)
): Svg {
  const head = stackParts(
    repeatRadially(petal, 6, 30),
    drawEllipse({ rx: 11 }, COLORS.yellow),
    drawDots(scatterPoints(9, { rx: 8 }), COLORS.gold, 1.3)
  );
  return stackParts(
    drawLine("M0 0V53", COLORS.stem, 4.5),
    placePart(head, { y: -8 })
  );
}

export function drawFruit(outline: PathData = FRUIT_OUTLINE): Svg {
  return stackParts(
    drawSolid(
      outline,
      COLORS.red,
      drawLine("M-33 2Q-32 -12 -22 -18", "#F28B7D", 4)
    ),
    drawShape(
      "M0 -34L20 -38L12 -29L25 -20L7 -22L0 -11L-7 -22L-25 -20L-12 -29L-20 -38Z",
      COLORS.stem
    ),
    drawLine("M0 -30Q-1 -42 6 -47", COLORS.stem, 4.5)
  );
}

export function drawInPot(plant: Svg): Svg {
  return stackParts(
    plant,
    placePart(createPot("classic", "terracotta").svg, POT_PLACEMENT)
  );
}

export function drawWholePlant(color: Color = LEAF_GREEN): Svg {
  const lowerLeaves = [
    { y: 10, angle: -72 },
    { y: 10, angle: 72 },
  ];
  const upperLeaves = [{ y: -8, angle: -48 }, { y: -8, angle: 48 }, { y: -14 }];
  return drawInPot(
    stackParts(
      drawLine("M0 22V-16", darkenColor(color, 0.15), 3.5),
      drawLeaves(lowerLeaves, 0.46, darkenColor(color, 0.1)),
      drawLeaves(upperLeaves, 0.4, color)
    )
  );
}

const STEM = stackParts(
  drawLeaves(
    [
      { x: -10, y: -8, angle: -52 },
      { x: 11, y: 24, angle: 52 },
    ],
    0.48
  ),
  drawSolid(
    STEM_OUTLINE,
    "#78BC60",
    drawLine("M-14 -9Q0 -4 14 -9M-14 23Q0 28 14 23", COLORS.stem, 1.6)
  )
);

const ROOTS = stackParts(
  drawLine("M0 -20V-32", COLORS.stem, 4),
  drawLeaves(
    [
      { y: -30, angle: -52 },
      { y: -30, angle: 52 },
    ],
    0.32
  ),
  drawSolid(SOIL_OUTLINE, "#8A5D3E"),
  drawLine(ROOT_LINES, COLORS.cream, 3.2)
);

export interface PartDrawing {
  svg: Svg;
  /** The surface to which markings are clipped. */
  outline: PathData;
  /** Where separate marks, such as spots or insects, are drawn. */
  anchors: Point[];
}

export const PART_DRAWINGS: Record<PlantPart, PartDrawing> = {
  leaves: {
    svg: drawLeaf(),
    outline: LEAF_OUTLINE,
    anchors: [
      [-15, 14],
      [14, -6],
      [-9, -20],
      [13, 23],
    ],
  },
  stem: {
    svg: STEM,
    outline: STEM_OUTLINE,
    anchors: [
      [-2, 10],
      [3, -18],
      [-3, -37],
      [3, 36],
    ],
  },
  flowers: {
    svg: drawFlower(),
    outline: traceEllipse({ y: -8, rx: 35 }),
    anchors: [
      [-25, -8],
      [14, -31],
      [26, -6],
      [-12, 15],
    ],
  },
  fruit: {
    svg: drawFruit(),
    outline: FRUIT_OUTLINE,
    anchors: [
      [-18, 16],
      [20, 2],
      [-5, -1],
      [11, 28],
    ],
  },
  roots: {
    svg: ROOTS,
    outline: SOIL_OUTLINE,
    anchors: [
      [-24, 0],
      [24, 4],
      [-16, 25],
      [14, 26],
    ],
  },
  wholePlant: {
    svg: drawWholePlant(),
    outline: traceEllipse({ y: -16, rx: 44, ry: 36 }),
    anchors: [
      [-26, 2],
      [19, -25],
      [-17, -25],
      [27, 1],
    ],
  },
};
