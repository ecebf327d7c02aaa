import { drawFan, type FanOptions } from "../parts/foliage";
import type { Shoot } from "../parts/shoots";

import type { PlantDrawing } from "./plantDrawing";

type GrassOptions = Partial<FanOptions> & { shoot: Shoot };

/** A fountain of arching blades, such as lemongrass or a spider plant. */
export function drawGrass(options: GrassOptions): PlantDrawing {
  return {
    back: drawFan({
      count: 17,
      length: 80,
      spread: 48,
      droop: 24,
      baseWidth: 16,
      ...options,
    }),
  };
}
