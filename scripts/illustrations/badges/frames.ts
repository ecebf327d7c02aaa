import type { BadgeRule } from "@gharsa/domain";

import { type Color, darkenColor, lightenColor } from "../drawing/colors";
import { createRange, movePoint } from "../drawing/geometry";
import { type PathData, traceEllipse, tracePolyline } from "../drawing/paths";
import {
  clipPart,
  drawLine,
  drawShape,
  placePart,
  scalePart,
  stackParts,
  type Svg,
} from "../drawing/svg";
import { CANVAS_SIZE } from "../rasterize";

/** A scene around the origin, which a frame crops to a radius of about 42. */
export type Emblem = { background: Color; scene: Svg };

type Frame = { outline: PathData; opening: PathData; color: Color };

const OUTLINE_POINT_COUNT = 361;
const ROUND_OPENING = traceEllipse({ rx: 42 });

/** A circle whose radius swells by `amplitude` at each of `lobeCount` lobes. */
function traceLobes(
  lobeCount: number,
  radius: number,
  amplitude: number
): PathData {
  const points = createRange(OUTLINE_POINT_COUNT, 0, 360).map((angle) => {
    const swell = Math.cos((lobeCount * angle * Math.PI) / 180);
    return movePoint([0, 0], angle, radius + amplitude * swell);
  });
  return `${tracePolyline(points)}Z`;
}

export const FRAMES: Record<BadgeRule, Frame> = {
  streak: {
    outline: traceLobes(14, 53, 2.4),
    opening: ROUND_OPENING,
    color: "#F5B02A",
  },
  logs: {
    outline: traceEllipse({ rx: 53 }),
    opening: ROUND_OPENING,
    color: "#4FA8DC",
  },
  harvests: {
    outline:
      "M-7-54Q0-58 7-54L43-33Q50-29 50-21V21Q50 29 43 33L7 54Q0 58-7 54L-43 33Q-50 29-50 21V-21Q-50-29-43-33Z",
    opening:
      "M-4-44Q0-46 4-44L36-25Q40-23 40-18V18Q40 23 36 25L4 44Q0 46-4 44L-36 25Q-40 23-40 18V-18Q-40-23-36-25Z",
    color: "#55A86B",
  },
  posts: {
    outline: traceLobes(8, 52.5, 3.4),
    opening: ROUND_OPENING,
    color: "#EE8467",
  },
  challenge: {
    outline:
      "M0-56Q20-45 42-45Q49-45 49-38V4C49 30 26 47 0 56C-26 47-49 30-49 4V-38Q-49-45-42-45Q-20-45 0-56Z",
    opening:
      "M0-45Q19-36 39-35V4C39 24 21 38 0 45C-21 38-39 24-39 4V-35Q-19-36 0-45Z",
    color: "#9474CF",
  },
};

export function composeBadgeSvg(
  { outline, opening, color }: Frame,
  { background, scene }: Emblem
): string {
  const highlight = drawShape("M-60-60H60L-60 60Z", lightenColor(color, 0.25));
  const badge = stackParts(
    placePart(drawShape(outline, darkenColor(color, 0.28)), { y: 3.5 }),
    drawShape(outline, color),
    clipPart(highlight, outline),
    scalePart(drawLine(opening, "#FFFDF6", 3), 1.03),
    drawShape(opening, background),
    clipPart(scene, opening)
  );
  const center = CANVAS_SIZE / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${placePart(badge, { x: center, y: center - 2 })}</svg>`;
}
