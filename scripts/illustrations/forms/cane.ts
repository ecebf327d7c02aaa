import { type Color, COLORS, lightenColor } from "../drawing/colors";
import { createRange } from "../drawing/geometry";
import {
  drawLine,
  drawSolid,
  type Placement,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";
import { drawFan, type FanOptions } from "../parts/foliage";

import type { PlantDrawing } from "./plantDrawing";

type Stand = { trunks: Svg; tufts: Placement[] };

function drawCane({
  x,
  height,
  width,
  color,
}: {
  x: number;
  height: number;
  width: number;
  color: Color;
}): Svg {
  const rings = createRange(Math.round(height / 9), -5, 4 - height).map(
    (y) => `M${x - width} ${y}h${width * 2}`
  );
  return drawSolid(
    `M${x - width / 2} 3V${-height}q${width / 2} -2 ${width} 0V3Z`,
    color,
    drawLine(rings.join(""), lightenColor(color, 0.5), 1)
  );
}

const STANDS = {
  stout: {
    trunks: stackParts(
      drawCane({ x: 7, height: 48, width: 8, color: COLORS.paleBark }),
      drawCane({ x: -9, height: 20, width: 8, color: COLORS.paleBark })
    ),
    tufts: [
      { x: 7, y: -49, angle: 8 },
      { x: -10, y: -21, angle: -26, scale: 0.85 },
    ],
  },
  single: {
    trunks: drawCane({ x: 0, height: 36, width: 12, color: COLORS.paleBark }),
    tufts: [
      { x: 6, y: -20, angle: 52, scale: 0.62 },
      { x: -1, y: -37, angle: -6 },
    ],
  },
  slender: {
    trunks: drawLine(
      "M0 2Q-4 -26 1 -52M-3 2Q-8 -18 -22 -30M3 2Q10 -10 23 -22",
      COLORS.paleBark,
      3.2
    ),
    tufts: [
      { x: 1, y: -54 },
      { x: -23, y: -32, angle: -24, scale: 0.82 },
      { x: 24, y: -24, angle: 26, scale: 0.8 },
    ],
  },
  bamboo: {
    trunks: stackParts(
      drawLine(
        "M0 -44C0 -52 13 -50 12 -57C11 -64 -8 -56 -7 -63Q-6 -67 1 -68",
        "#78BC60",
        5
      ),
      drawCane({ x: 0, height: 45, width: 6.5, color: "#78BC60" }),
      drawCane({ x: -8, height: 34, width: 6.5, color: "#55A753" }),
      drawCane({ x: 8, height: 24, width: 6.5, color: "#55A753" }),
      drawLine("M-11 -9H11", COLORS.red, 3)
    ),
    tufts: [
      { x: 2, y: -69, angle: 40, scale: 0.7 },
      { x: -11, y: -32, angle: -42 },
      { x: 11, y: -22, angle: 44 },
    ],
  },
  swollen: {
    trunks: drawSolid(
      "M-15 3C-21 -14 -5 -16 -3 -32L-2.5 -52H2.5L3 -32C5 -16 21 -14 15 3Z",
      COLORS.paleBark,
      drawLine(
        "M-12 -6q5 2 9 1M2 -10q4 0 8 -2M-5 -17h6M-2 -26h4",
        COLORS.bark,
        0.7
      )
    ),
    tufts: [{ y: -53 }],
  },
} satisfies Record<string, Stand>;

/** Woody canes that each end in a tuft of blades, such as a dracaena. */
export function drawCanePlant({
  stand,
  ...tuft
}: FanOptions & { stand: keyof typeof STANDS }): PlantDrawing {
  const { trunks, tufts } = STANDS[stand];
  return {
    back: stackParts(
      trunks,
      repeatPart(drawFan({ sideRatio: 1, frontRatio: 0.85, ...tuft }), tufts)
    ),
  };
}
