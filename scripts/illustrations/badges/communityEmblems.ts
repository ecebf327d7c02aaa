import { COLORS } from "../drawing/colors";
import { createRange, movePoint, scatterPoints } from "../drawing/geometry";
import {
  drawDots,
  drawEllipse,
  drawLine,
  drawShape,
  drawSolid,
  mirrorPart,
  placePart,
  stackParts,
} from "../drawing/svg";
import { repeatRadially } from "../parts/petals";

import type { Emblem } from "./frames";
import { drawBadgeLeaf, drawRays, drawSparkles, drawSprout } from "./motifs";

const STAR_OUTLINE =
  "M0-15L4.5-5.5L15-4L7.3 3L9.3 13.5L0 8.4L-9.3 13.5L-7.3 3L-15-4L-4.5-5.5Z";
const PETAL_OUTLINE = "M0-10C-8-16-6-26 0-33C6-26 8-16 0-10Z";

const LAUREL_BRANCH = stackParts(
  drawLine("M-4 27A24 24 0 0 0 20-12", "#27784D", 1.8),
  createRange(5, 158, 62).flatMap((angle) => {
    const [x, y] = movePoint([0, 2], angle, 24);
    return [
      drawBadgeLeaf("#35915C", { x, y, angle: angle - 58, scale: 0.42 }),
      drawBadgeLeaf("#6DB672", { x, y, angle: angle - 122, scale: 0.38 }),
    ];
  })
);

export const POST_EMBLEMS = {
  camera: {
    background: "#FFF1CF",
    scene: stackParts(
      drawRays("#FDE4A8"),
      drawLine("M-22-17H-17", COLORS.red, 4),
      drawSolid(
        "M-23-16H-13L-9-23H9L13-16H23Q30-16 30-9V16Q30 23 23 23H-23Q-30 23-30 16V-9Q-30-16-23-16Z",
        "#3E8C9B"
      ),
      drawEllipse({ y: 3, rx: 17 }, "#255D69"),
      drawEllipse({ y: 3, rx: 13.5 }, COLORS.white),
      drawSprout({ y: 13, scale: 0.7 }),
      drawDots([[22, -9]], COLORS.yellow, 2.6)
    ),
  },
  sunflower: {
    background: "#BFE3F5",
    scene: stackParts(
      drawBadgeLeaf("#35915C", { y: 42, angle: -56 }),
      drawBadgeLeaf("#55A86B", { y: 42, angle: 56 }),
      drawLine("M0 0V44", COLORS.darkStem, 4),
      placePart(
        stackParts(
          repeatRadially(drawShape(PETAL_OUTLINE, "#F09E22"), 12, 15),
          repeatRadially(drawShape(PETAL_OUTLINE, COLORS.yellow), 12),
          drawEllipse({ rx: 14 }, COLORS.seed),
          drawDots(scatterPoints(24, { rx: 11.5 }), "#A8733F", 1.2)
        ),
        { y: -4, scale: 0.95 }
      )
    ),
  },
  butterfly: {
    background: "#E4F3DD",
    scene: placePart(
      stackParts(
        mirrorPart(
          stackParts(
            drawShape("M1 1C26-3 30 18 19 25C9 30 2 17 1 1Z", COLORS.lilac),
            drawShape("M1 3C3-17 21-29 30-21C36-12 25 7 1 3Z", COLORS.violet),
            drawDots([[20, -12]], COLORS.yellow, 5),
            drawDots(
              [
                [11, -3],
                [16, 15],
              ],
              COLORS.white,
              2.8
            ),
            drawLine("M0-10Q2-21 8-25", "#43305F", 1.5)
          )
        ),
        drawLine("M0-10V16", "#43305F", 5)
      ),
      { y: 1, angle: -12 }
    ),
  },
  bee: {
    background: "#6FBBD9",
    scene: stackParts(
      drawRays("#82C6E0"),
      drawShape("M-2-6C-26-10-24-33-12-30C-4-28 0-16-2-6Z", "#E2F3FB"),
      drawShape("M0-6C-8-26 4-37 12-30C18-23 10-10 0-6Z", COLORS.white),
      drawShape("M-24 3L-34 9L-24 13Z", "#4A3325"),
      drawSolid(
        "M-27 8C-27-16 28-19 28 6S-27 32-27 8Z",
        COLORS.yellow,
        drawLine("M-14-14Q-19 7-13 28M0-14Q-5 7 1 28", "#4A3325", 6.5)
      ),
      drawDots([[18, 2]], "#4A3325", 2.4),
      drawDots([[13, 9]], "#F5946F", 2.8),
      drawLine("M18 11Q22 13 24 9", "#4A3325", 1.5)
    ),
  },
} satisfies Record<string, Emblem>;

export const CHALLENGE_EMBLEMS = {
  flag: {
    background: "#D9EEF9",
    scene: stackParts(
      drawLine("M-30-8H-20M19 6H30", COLORS.white, 6),
      drawShape("M-45 36Q-8 0 45 36V50H-45Z", "#55A86B"),
      drawShape("M-45 46Q5 14 45 42V50H-45Z", "#35915C"),
      drawSolid("M-9-27Q0-31 8-26T27-24L20-14L27-3Q16 0 8-5T-9-6Z", COLORS.red),
      drawLine("M-10-28V20", COLORS.bark, 3.4),
      drawDots([[-10, -30]], COLORS.gold, 3.4)
    ),
  },
  laurel: {
    background: "#FFF1CF",
    scene: stackParts(
      mirrorPart(LAUREL_BRANCH),
      placePart(drawSolid(STAR_OUTLINE, COLORS.gold), { y: -1 }),
      drawSparkles([{ y: -28 }], COLORS.orange)
    ),
  },
  trophy: {
    background: "#45306E",
    scene: stackParts(
      drawRays("#553D83"),
      mirrorPart(drawLine("M15-10H26Q26 6 11 7", "#E09A1F", 3.6)),
      drawSprout({ y: -13, scale: 0.85 }),
      drawShape("M-3 10H3L6 25H-6Z", "#E09A1F"),
      drawSolid("M-18-15H18C18 6 10 15 0 15S-18 6-18-15Z", COLORS.yellow),
      placePart(drawShape(STAR_OUTLINE, COLORS.white), { y: -2, scale: 0.5 }),
      drawLine("M-10 27H10", COLORS.yellow, 5.5)
    ),
  },
} satisfies Record<string, Emblem>;
