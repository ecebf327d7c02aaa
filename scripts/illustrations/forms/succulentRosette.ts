import { type Color, darkenColor, lightenColor } from "../drawing/colors";
import {
  drawEllipse,
  drawLine,
  drawSolid,
  type Placement,
  repeatPart,
  scalePart,
  stackParts,
} from "../drawing/svg";
import { repeatRadially } from "../parts/petals";

import type { PlantDrawing } from "./plantDrawing";

const FLESHY_LEAVES = {
  blunt: "M0 0C-8 -10 -12 -25 -3 -31L0 -34.5L3 -31C12 -25 8 -10 0 0Z",
  pointed: "M0 0C-9 -10 -9 -24 0 -34C9 -24 9 -10 0 0Z",
};

const SOLITARY: Placement[] = [{ y: -24, scale: 1.05, scaleX: 1.12 }];

const WITH_OFFSETS: Placement[] = [
  { x: -2, y: -30, scale: 0.88, scaleX: 1.1 },
  { x: -28, y: -6, scale: 0.46 },
  { x: 27, y: -8, scale: 0.52 },
  { x: -1, y: 0, scale: 0.34 },
];

type SucculentRosetteOptions = {
  leafShape: keyof typeof FLESHY_LEAVES;
  leavesPerWhorl: number;
  color: Color;
  tipColor: Color;
  hasOffsets?: boolean;
};

/** Concentric whorls of fleshy leaves, tilted toward the viewer. */
export function drawSucculentRosette({
  leafShape,
  leavesPerWhorl,
  color,
  tipColor,
  hasOffsets,
}: SucculentRosetteOptions): PlantDrawing {
  const outline = FLESHY_LEAVES[leafShape];
  const whorls = [1, 0.8, 0.6, 0.4, 0.22].map((scale, index) => {
    const leaf = stackParts(
      drawLine(outline, darkenColor(color, 0.2), 1.2),
      drawSolid(
        outline,
        lightenColor(color, index * 0.14),
        drawEllipse({ y: -35, rx: 9, ry: 7.5 }, tipColor)
      )
    );
    return repeatRadially(
      scalePart(leaf, scale),
      leavesPerWhorl,
      (index * 180) / leavesPerWhorl
    );
  });
  return {
    front: repeatPart(stackParts(whorls), hasOffsets ? WITH_OFFSETS : SOLITARY),
  };
}
