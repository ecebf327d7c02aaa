import type { Color } from "../drawing/colors";
import {
  drawLine,
  drawShape,
  placePart,
  type Placement,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";
import { repeatRadially } from "../parts/petals";

export const DROP_OUTLINE = "M0-10C3-5 7-1 7 3A7 7 0 0 1-7 3C-7-1-3-5 0-10Z";

export function drawRays(color: Color): Svg {
  return repeatRadially(drawShape("M0 0L-9-66H9Z", color), 12);
}

export function drawSparkles(placements: Placement[], color: Color): Svg {
  const sparkle = drawShape("M0-5Q1-1 5 0Q1 1 0 5Q-1 1-5 0Q-1-1 0-5Z", color);
  return repeatPart(sparkle, placements);
}

/** 30 units long, growing up from its placement. */
export function drawBadgeLeaf(color: Color, placement: Placement): Svg {
  return placePart(
    stackParts(
      drawShape("M0 0C-11-4-13-19 0-30C13-19 11-4 0 0Z", color),
      drawShape("M0 0C-11-4-13-19 0-30Z", "#FFFFFF", 0.18)
    ),
    placement
  );
}

export function drawSprout(placement: Placement): Svg {
  return placePart(
    stackParts(
      drawLine("M0 0V-13", "#27784D", 2.4),
      drawBadgeLeaf("#35915C", { y: -9, angle: -58, scale: 0.5 }),
      drawBadgeLeaf("#55A86B", { y: -12, angle: 46, scale: 0.6 })
    ),
    placement
  );
}
