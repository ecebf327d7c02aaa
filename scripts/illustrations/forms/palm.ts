import { type Color, darkenColor } from "../drawing/colors";
import { createRange } from "../drawing/geometry";
import {
  drawLine,
  drawSolid,
  placePart,
  stackParts,
  type Svg,
} from "../drawing/svg";
import { drawFan, type FanOptions } from "../parts/foliage";
import type { Shoot } from "../parts/shoots";

import type { PlantDrawing } from "./plantDrawing";

const TRUNK_HEIGHT = 46;
const TRUNK_OUTLINE = `M-6.5 2L-4 ${-TRUNK_HEIGHT}H4L6.5 2Z`;

type PalmOptions = Partial<FanOptions> & {
  shoot: Shoot;
  trunkColor: Color;
  fruit: Svg;
};

/** An unbranched trunk with fruit under a crown of large leaves. */
export function drawPalm({
  trunkColor,
  fruit,
  ...crown
}: PalmOptions): PlantDrawing {
  const leafScars = createRange(8, -4, -42).map((y) => `M-7 ${y}l7 3l7 -3`);
  const leaves = drawFan({
    count: 11,
    length: 38,
    spread: 84,
    droop: 10,
    sideRatio: 1.2,
    frontRatio: 0.9,
    ...crown,
  });
  return {
    back: stackParts(
      drawSolid(
        TRUNK_OUTLINE,
        trunkColor,
        drawLine(leafScars.join(""), darkenColor(trunkColor, 0.25), 0.8)
      ),
      placePart(stackParts(leaves, fruit), { y: -TRUNK_HEIGHT })
    ),
  };
}
