import { COLORS } from "../drawing/colors";
import { scatterPoints } from "../drawing/geometry";
import { traceEllipse } from "../drawing/paths";
import {
  drawDots,
  drawEllipse,
  drawLine,
  drawShape,
  drawSolid,
  repeatPart,
  stackParts,
} from "../drawing/svg";

import type { Emblem } from "./frames";
import { drawBadgeLeaf, drawRays } from "./motifs";

const CARROT = stackParts(
  drawBadgeLeaf("#27784D", { y: -11, angle: -28, scale: 0.55, scaleX: 0.7 }),
  drawBadgeLeaf("#35915C", { y: -11, angle: 28, scale: 0.55, scaleX: 0.7 }),
  drawBadgeLeaf("#55A86B", { y: -11, scale: 0.72, scaleX: 0.6 }),
  drawSolid(
    "M-9-5Q-9-13 0-13T9-5Q7 16 1.5 31Q0 33-1.5 31Q-7 16-9-5Z",
    COLORS.orange
  ),
  drawLine("M-7-2H-2M2 6H6M-4 15H0", "#CC661C", 1.4)
);

export const HARVEST_EMBLEMS = {
  tomato: {
    background: "#FFF1CF",
    scene: stackParts(
      drawRays("#FDE4A8"),
      drawSolid(
        "M0-16C14-23 27-12 27 4S14 28 0 28S-27 20-27 4S-14-23 0-16Z",
        COLORS.red
      ),
      drawLine("M-19 4Q-19-3-15-7", "#F79C8C", 3.4),
      drawShape(
        "M0-19L-13-22L-8-16L-17-10L-5-11L0-3L5-11L17-10L8-16L13-22Z",
        "#35915C"
      ),
      drawLine("M0-16Q-1-25 5-29", COLORS.darkStem, 3.6)
    ),
  },
  carrots: {
    background: "#E2F3FB",
    scene: stackParts(
      drawShape("M-45 22Q0 10 45 22V50H-45Z", "#EAD3A6"),
      repeatPart(CARROT, [
        { x: -15, y: 4, angle: -20, scale: 0.85 },
        { x: 15, y: 4, angle: 20, scale: 0.85 },
        { y: 0, scale: 1.05 },
      ])
    ),
  },
  pomegranate: {
    background: "#FDE6DC",
    scene: stackParts(
      drawBadgeLeaf("#35915C", { x: 6, y: -9, angle: 52, scale: 0.95 }),
      drawSolid(
        "M-11-18L-15-29L-9-26L-6-32L-3-26L3-29L-1-18A22 22 0 1 1-11-18Z",
        "#C9344B"
      ),
      drawLine("M-21 1Q-20-7-14-10", "#EE8C98", 3.2),
      drawEllipse({ x: 14, y: 14, rx: 17 }, "#9E2140"),
      drawEllipse({ x: 14, y: 14, rx: 14.5 }, "#FFF1CF"),
      drawDots(scatterPoints(17, { x: 14, y: 14, rx: 11.5 }), "#D92F4E", 2.4)
    ),
  },
  basket: {
    background: "#1F5F45",
    scene: stackParts(
      drawRays("#287052"),
      drawLine("M-24 4C-26-40 26-40 24 4", "#DDAA62", 3.6),
      drawBadgeLeaf("#7FC07F", { x: -4, y: -2, angle: -16, scale: 0.75 }),
      drawBadgeLeaf("#55A86B", { x: 3, y: -2, angle: 28, scale: 0.75 }),
      drawSolid(traceEllipse({ x: -16, y: -1, rx: 10 }), COLORS.yellow),
      drawSolid(traceEllipse({ x: 17, y: -1, rx: 10 }), COLORS.lilac),
      drawSolid(traceEllipse({ y: -1, rx: 11 }), COLORS.red),
      drawShape("M-27 6H27L22 25Q21 29 16 29H-16Q-21 29-22 25Z", "#DDAA62"),
      drawLine(
        "M-23 15H23M-21 22H21M-12 8L-10 28M0 8V28M12 8L10 28",
        "#B98346",
        1.5
      ),
      drawLine("M-28 6H28", "#EDC588", 6)
    ),
  },
} satisfies Record<string, Emblem>;
