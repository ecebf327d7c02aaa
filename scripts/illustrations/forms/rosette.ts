import { drawFan, type FanOptions } from "../parts/foliage";
import { createStalkedLeaf, type StalkedLeafOptions } from "../parts/shoots";

import type { PlantDrawing } from "./plantDrawing";

type RosetteOptions = StalkedLeafOptions &
  Partial<Omit<FanOptions, "shoot" | "length">> & { stalkLength: number };

/** Leaves that each rise from the crown on their own stalk, such as chard. */
export function drawRosette({
  stalkLength,
  ...options
}: RosetteOptions): PlantDrawing {
  return {
    back: drawFan({
      count: 9,
      spread: 50,
      frontRatio: 0.45,
      sideRatio: 0.62,
      baseWidth: 12,
      ...options,
      shoot: createStalkedLeaf(options),
      length: stalkLength,
    }),
  };
}
