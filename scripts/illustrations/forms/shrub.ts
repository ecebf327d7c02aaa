import { COLORS } from "../drawing/colors";
import { drawLine, stackParts } from "../drawing/svg";
import { type CanopyOptions, drawCanopy } from "../parts/foliage";

import type { PlantDrawing } from "./plantDrawing";

const STEMS = "M0 2V-30M-4 2Q-6 -12 -18 -28M4 2Q6 -12 18 -28";

/** A rounded woody bush on several short stems. */
export function drawShrub(options: CanopyOptions): PlantDrawing {
  return {
    back: stackParts(
      drawLine(STEMS, COLORS.bark, 2.2),
      drawCanopy({ y: -40, rx: 43, ry: 35 }, options)
    ),
  };
}
