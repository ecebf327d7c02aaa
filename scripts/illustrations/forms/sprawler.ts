import { COLORS } from "../drawing/colors";
import { drawLine, placePart, stackParts, type Svg } from "../drawing/svg";
import {
  drawLeaves,
  drawPetioles,
  type FoliageOptions,
  type LeafPlacement,
} from "../parts/foliage";

import type { PlantDrawing } from "./plantDrawing";

const LEAVES: LeafPlacement[] = [
  { x: -27, y: -10, angle: -62, scale: 0.9, tone: 1 },
  { x: 27, y: -12, angle: 60, scale: 0.9, tone: 0 },
  { x: -21, y: -38, angle: -40, scale: 1.15, tone: 0 },
  { x: 22, y: -40, angle: 42, scale: 1.1, tone: 1 },
  { x: -1, y: -52, angle: -4, scale: 1.15, tone: 2 },
];

const TENDRIL =
  "M8 -30C14 -50 18 -66 26 -74C33 -80 39 -72 34 -69C30 -67 28 -73 32 -73";

type SprawlerOptions = FoliageOptions & { fruit: Svg; flower?: Svg };

/** A cucurbit whose fruit lies on the ground in front of its leaves. */
export function drawSprawler({
  fruit,
  flower = "",
  ...foliage
}: SprawlerOptions): PlantDrawing {
  return {
    back: stackParts(
      drawLine(TENDRIL, "#78BC60", 1.2),
      drawPetioles(LEAVES, COLORS.stem),
      drawLeaves(LEAVES, foliage),
      placePart(flower, { x: -35, y: -35, scale: 0.9 })
    ),
    front: fruit,
  };
}
