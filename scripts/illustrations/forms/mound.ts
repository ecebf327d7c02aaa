import { type CanopyOptions, drawCanopy } from "../parts/foliage";

import type { PlantDrawing } from "./plantDrawing";

/** A low cushion of leaves and flowers that spills over the rim. */
export function drawMound(options: CanopyOptions): PlantDrawing {
  return {
    front: drawCanopy(
      { y: -25, rx: 45, ry: 30 },
      { leafScale: 0.6, leafCount: 56, ...options }
    ),
  };
}
