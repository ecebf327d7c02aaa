import {
  type Placement,
  placePart,
  repeatPart,
  scalePart,
  stackParts,
  type Svg,
} from "../drawing/svg";

import type { PlantDrawing } from "./plantDrawing";

const ROWS = {
  1: [{}],
  2: [
    { x: -17, angle: -7 },
    { x: 18, y: 2, angle: 8, scale: 0.92 },
  ],
  3: [
    { x: -25, y: 2, angle: -10, scale: 0.82 },
    { x: 25, y: 2, angle: 10, scale: 0.82 },
    {},
  ],
} satisfies Record<number, Placement[]>;

type RootCropOptions = {
  root: Svg;
  rootScale?: number;
  /** The height of the crown above the soil. */
  crownHeight: number;
  foliage: PlantDrawing;
  count?: keyof typeof ROWS;
};

/** Roots or bulbs shown whole, over a cross-section of the soil. */
export function drawRootCrop({
  root,
  rootScale = 1,
  crownHeight,
  foliage,
  count = 1,
}: RootCropOptions): PlantDrawing {
  const plant = stackParts(foliage.back, scalePart(root, rootScale));
  return {
    front: repeatPart(placePart(plant, { y: -crownHeight }), ROWS[count]),
  };
}
