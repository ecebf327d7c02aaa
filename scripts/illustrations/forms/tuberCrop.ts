import {
  drawLine,
  type Placement,
  repeatPart,
  scalePart,
  stackParts,
  type Svg,
} from "../drawing/svg";

import type { PlantDrawing } from "./plantDrawing";

const STOLONS = "M0 -1Q-6 8 -22 13M0 -1Q8 8 23 12M0 -1V24";

const TUBER_PLACEMENTS: Placement[] = [
  { x: -24, y: 15, angle: -22 },
  { x: 24, y: 14, angle: 26 },
  { y: 23, angle: -6, scale: 1.1 },
];

/** Foliage above the soil and three tubers below it. */
export function drawTuberCrop({
  tuber,
  foliage,
}: {
  tuber: Svg;
  foliage: PlantDrawing;
}): PlantDrawing {
  return {
    back: scalePart(stackParts(foliage.back), 0.88),
    front: stackParts(
      drawLine(STOLONS, "#EBD9B4", 1.2),
      repeatPart(tuber, TUBER_PLACEMENTS, 1.08)
    ),
  };
}
