import { placePart } from "../drawing/svg";
import { type BladeOptions, createBlade } from "../parts/blades";
import { drawFan, type FanOptions } from "../parts/foliage";

import type { PlantDrawing } from "./plantDrawing";

type SwordRosetteOptions = BladeOptions &
  Pick<FanOptions, "palette" | "count" | "spread" | "droop">;

/** Thick, stiff leaves, such as an aloe or a snake plant. */
export function drawSwordRosette(options: SwordRosetteOptions): PlantDrawing {
  const leaves = drawFan({
    ...options,
    shoot: createBlade(options),
    length: 82,
    sideRatio: 0.62,
    frontRatio: 0.8,
    baseWidth: 17,
  });
  return { back: placePart(leaves, { y: 2 }) };
}
