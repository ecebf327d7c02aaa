import { PALETTES, type Tone } from "../drawing/colors";
import { createCurve, type Curve } from "../drawing/geometry";
import { drawLine, repeatPart, stackParts, type Svg } from "../drawing/svg";
import type { Shoot } from "../parts/shoots";

import type { PlantDrawing } from "./plantDrawing";

const LEAF_CURVES: { curve: Curve; tone: Tone }[] = [
  { curve: createCurve([0, -2], [-26, -34], [-46, -10]), tone: 0 },
  { curve: createCurve([0, -4], [28, -28], [46, -6]), tone: 1 },
  { curve: createCurve([0, -44], [24, -80], [46, -56]), tone: 1 },
  { curve: createCurve([0, -52], [-22, -84], [-42, -66]), tone: 2 },
];

const TASSEL =
  "M0 -70V-92M0 -74Q-3 -85 -10 -88M0 -74Q3 -85 10 -88M0 -72Q-6 -80 -13 -80M0 -72Q6 -80 13 -80";

/** A tall stalk with arching leaves, a tassel and two ears. */
export function drawCereal({
  shoot,
  ear,
}: {
  shoot: Shoot;
  ear: Svg;
}): PlantDrawing {
  return {
    back: stackParts(
      LEAF_CURVES.map(({ curve, tone }) => shoot(curve, PALETTES.green[tone])),
      drawLine(TASSEL, "#DDB04E", 1.8),
      drawLine("M0 2V-70", "#55A753", 4),
      repeatPart(
        ear,
        [
          { x: -2, y: -24, angle: -34 },
          { x: 2, y: -16, angle: 30, scale: 1.12 },
        ],
        1.2
      )
    ),
  };
}
