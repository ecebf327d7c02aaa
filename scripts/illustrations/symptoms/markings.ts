import { COLORS } from "../drawing/colors";
import {
  createRange,
  getJitter,
  movePoint,
  scatterPoints,
} from "../drawing/geometry";
import { tracePolyline } from "../drawing/paths";
import {
  clipPart,
  drawDots,
  drawEllipse,
  drawLine,
  drawShape,
  drawSolid,
  mirrorPart,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";
import { repeatRadially } from "../parts/petals";

import type { PartDrawing } from "./plantParts";

export const DARK_BROWN = "#4A2E1E";
const BLOB = "M-8 -3Q-7 -9 0 -8Q8 -9 8 -1Q10 7 1 8Q-10 8 -8 -3Z";

const INSECT_LEGS = "M0 -2L7 -5M0 1H8M0 3L7 8M1 -7L4 -11";

export const MARKS = {
  darkSpot: stackParts(
    drawShape(BLOB, "#E2C34A", 0.8),
    drawEllipse({ rx: 5.8, ry: 5.2 }, DARK_BROWN)
  ),
  palePatch: repeatPart(
    drawShape(BLOB, COLORS.cream),
    [{}, { x: 4, y: 5 }],
    1.1
  ),
  powder: stackParts(
    drawEllipse({ rx: 12 }, COLORS.white, 0.55),
    drawDots(scatterPoints(18, { rx: 12 }), COLORS.white, 1.6)
  ),
  fuzz: stackParts(
    repeatRadially(drawLine("M0 0V-12", "#C9CBC6", 1.6), 18),
    drawEllipse({ rx: 8 }, "#A9ACA8"),
    drawDots(scatterPoints(6, { rx: 6 }), "#747875", 1.1)
  ),
  insect: stackParts(
    drawEllipse({ rx: 11 }, COLORS.cream, 0.75),
    mirrorPart(drawLine(INSECT_LEGS, "#2B2A28", 1.2)),
    drawEllipse({ y: 1.5, rx: 4.2, ry: 5.6 }, "#2B2A28"),
    drawEllipse({ y: -5, rx: 2.6 }, "#2B2A28")
  ),
  droplet: stackParts(
    drawShape("M0 -11Q8 0 7 4A7 7 0 0 1 -7 4Q-8 0 0 -11Z", COLORS.gold),
    drawLine("M-3.5 2Q-4 6 -1 7", COLORS.white, 1.6)
  ),
  bump: stackParts(
    drawSolid(BLOB, "#C08A52"),
    drawEllipse({ x: -2, y: -2, rx: 3, ry: 2.4 }, "#E8C797")
  ),
  borehole: stackParts(
    drawEllipse({ rx: 7.5 }, COLORS.cream),
    drawEllipse({ y: 0.6, rx: 5.4 }, "#2B1A12")
  ),
};

/** Draws `mark` at each anchor of the part, in slightly varied sizes. */
export function addMarks({ svg, anchors }: PartDrawing, mark: Svg): Svg {
  const placements = anchors.map(([x, y], index) => ({
    x,
    y,
    angle: 25 * getJitter(index + 1),
    scale: 1.1 - 0.1 * index,
  }));
  return stackParts(svg, repeatPart(mark, placements));
}

export function addSurfacePattern(
  { svg, outline }: PartDrawing,
  ...layers: Svg[]
): Svg {
  return stackParts(svg, clipPart(stackParts(layers), outline));
}

export function cutHoles(part: PartDrawing): Svg {
  const canvas = drawShape("M-60 -60H60V60H-60Z", "#FFFFFF");
  const mask = addMarks({ ...part, svg: canvas }, drawShape(BLOB, "#000000"));
  const rimmedPart = addMarks(part, drawLine(BLOB, COLORS.bark, 2.4));
  return `<mask id="holes">${mask}</mask><g mask="url(#holes)">${rimmedPart}</g>`;
}

export function addWeb(part: PartDrawing): Svg {
  const angles = createRange(9, 10, 370);
  const spokes = angles.map((angle) =>
    tracePolyline([[4, 6], movePoint([4, 6], angle, 60)])
  );
  const rings = [9, 19, 29, 39].map((radius) =>
    tracePolyline(angles.map((angle) => movePoint([4, 6], angle, radius)))
  );
  return addSurfacePattern(
    part,
    drawLine([...spokes, ...rings].join(""), COLORS.white, 1.3)
  );
}
