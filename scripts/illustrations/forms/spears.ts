import {
  type Placement,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";

import type { PlantDrawing } from "./plantDrawing";

const SPEAR_PLACEMENTS: Placement[] = [
  { x: -23, angle: -7, scale: 0.72, scaleX: 1.3 },
  { x: 23, angle: 7, scale: 0.8, scaleX: 1.2 },
  { x: -12, angle: -3, scale: 0.98 },
  { x: 12, angle: 4, scale: 0.92 },
  { scale: 1.1 },
];

/** Young shoots that stand in a row in front of the mature `foliage`. */
export function drawSpears({
  spear,
  foliage,
}: {
  spear: Svg;
  foliage: PlantDrawing;
}): PlantDrawing {
  return {
    back: stackParts(foliage.back, repeatPart(spear, SPEAR_PLACEMENTS)),
  };
}
