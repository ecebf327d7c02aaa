import { drawFan, type FanOptions } from "../parts/foliage";
import { createSprig, type SprigOptions } from "../parts/shoots";

import type { PlantDrawing } from "./plantDrawing";

type FernOptions = SprigOptions & Partial<Omit<FanOptions, "shoot">>;

/** Pinnate fronds from the soil: a fern or a trunkless palm. */
export function drawFern(options: FernOptions): PlantDrawing {
  const frond = createSprig({ stemWidth: 1.1, tipRatio: 0.4, ...options });
  return {
    back: drawFan({
      count: 7,
      length: 74,
      spread: 42,
      droop: 14,
      baseWidth: 12,
      ...options,
      shoot: frond,
    }),
  };
}
