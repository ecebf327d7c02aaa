import { stackParts, type Svg } from "../drawing/svg";
import {
  drawLeaves,
  type FoliageOptions,
  type LeafPlacement,
} from "../parts/foliage";

import type { PlantDrawing } from "./plantDrawing";

const OUTER_LEAVES: LeafPlacement[] = [
  { x: 0, y: -12, angle: 0, scale: 1.85, tone: 0 },
  { x: -4, y: -8, angle: -30, scale: 1.8, tone: 1 },
  { x: 4, y: -8, angle: 32, scale: 1.8, tone: 1 },
  { x: -3, y: -2, angle: -58, scale: 1.55, tone: 0 },
  { x: 3, y: -2, angle: 60, scale: 1.55, tone: 0 },
];

const WRAPPER_LEAVES: LeafPlacement[] = [
  { x: 0, y: 4, angle: -72, scale: 1.15, tone: 2 },
  { x: 0, y: 4, angle: 74, scale: 1.15, tone: 2 },
];

/** A dense head cupped by broad leaves, such as a cabbage. */
export function drawHead({
  head,
  ...foliage
}: FoliageOptions & { head: Svg }): PlantDrawing {
  return {
    back: drawLeaves(OUTER_LEAVES, foliage),
    front: stackParts(head, drawLeaves(WRAPPER_LEAVES, foliage)),
  };
}
