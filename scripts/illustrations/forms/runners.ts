import { drawLine, repeatPart, stackParts, type Svg } from "../drawing/svg";

import type { PlantDrawing } from "./plantDrawing";

const RUNNER_TIPS = [
  { x: -38, y: 2, angle: 10 },
  { x: 39, y: -2, angle: -12 },
  { x: 7, y: -6, angle: -4, scale: 0.92 },
];

/** Fruits or plantlets that hang over the rim on arching stalks. */
export function drawRunners({
  foliage,
  pendant,
}: {
  foliage: PlantDrawing;
  pendant: Svg | Svg[];
}): PlantDrawing {
  const stalks = RUNNER_TIPS.map(
    ({ x, y }) => `M0 0Q${x * 0.8} ${y - 26} ${x} ${y}`
  );
  return {
    back: stackParts(foliage.back, drawLine(stalks.join(""), "#9DC96C", 1.2)),
    front: repeatPart(pendant, RUNNER_TIPS, 1.15),
  };
}
