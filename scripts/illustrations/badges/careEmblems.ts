import { COLORS } from "../drawing/colors";
import {
  drawDots,
  drawEllipse,
  drawLine,
  drawShape,
  drawSolid,
  mirrorPart,
  placePart,
  repeatPart,
  stackParts,
} from "../drawing/svg";

import type { Emblem } from "./frames";
import { drawRays, drawSparkles, drawSprout, DROP_OUTLINE } from "./motifs";

const WATER_DROP = drawShape(DROP_OUTLINE, "#4FA8DC");

const PALM = stackParts(
  drawLine("M0 0Q5 18 2 38", COLORS.bark, 4.5),
  mirrorPart(drawShape("M0 0Q15-3 18 14Q11 4 0 2Z", "#226E48")),
  mirrorPart(drawShape("M0 1Q12-14 23-1Q12-4 0 2Z", "#35915C")),
  mirrorPart(drawShape("M0 1Q0-17 14-15Q6-9 1 2Z", "#55A86B")),
  drawDots(
    [
      [-2, 4],
      [3, 4],
    ],
    COLORS.orange,
    2.4
  )
);

const TROWEL = stackParts(
  drawLine("M0-4V12", "#7D929B", 3),
  drawShape("M0-34C10-25 11-12 9-4H-9C-11-12-10-25 0-34Z", "#A9BDC4"),
  drawShape("M0-34C10-25 11-12 9-4H0Z", "#879FA8"),
  drawLine("M0 12V29", "#D97A55", 7.5)
);

const HAND_FORK = stackParts(
  drawLine("M0-31V12M-8-29V-14Q-8-7 0-7T8-14V-29", "#7D929B", 3.6),
  drawLine("M0 12V29", "#35915C", 7.5)
);

export const STREAK_EMBLEMS = {
  flame: {
    background: "#FFF1CF",
    scene: stackParts(
      drawRays("#FDE4A8"),
      drawSolid(
        "M2-33C4-18 23-11 23 8A23 22 0 0 1-23 8Q-23-5-15-14Q-14-7-10-5Q-11-23 2-33Z",
        "#EE6337"
      ),
      drawShape(
        "M1-12C4-3 15 3 15 14A15 15 0 0 1-15 14C-15 4-3 0 1-12Z",
        "#F9A62E"
      ),
      placePart(drawShape(DROP_OUTLINE, "#FFE9A0"), { y: 17, scale: 1.15 })
    ),
  },
  sunrise: {
    background: "#FFD9B3",
    scene: stackParts(
      placePart(drawRays("#FFE9CB"), { y: 4 }),
      drawEllipse({ y: 0, rx: 21 }, COLORS.orange),
      drawEllipse({ y: 0, rx: 16.5 }, COLORS.yellow),
      drawShape("M-45 4Q-20 0 10 20V45H-45Z", "#7FC07F"),
      drawShape("M45 2Q10 6-30 30V45H45Z", "#55A86B"),
      drawShape("M-45 26Q0 14 45 34V45H-45Z", "#27784D"),
      drawLine("M-29-17q4-3 6 1q3-4 7-2", COLORS.bark, 1.5)
    ),
  },
  crescent: {
    background: "#2D4479",
    scene: stackParts(
      drawEllipse({ x: -2, y: -7, rx: 30 }, "#38528C"),
      drawSolid("M1-29A22 22 0 1 0 20 1A18 18 0 0 1 1-29Z", "#FFE28A"),
      drawSparkles(
        [
          { x: 16, y: -16, scale: 1.3 },
          { x: -31, y: -9, scale: 0.6 },
          { x: 30, y: 2, scale: 0.7 },
        ],
        COLORS.white
      ),
      drawShape("M-45 32Q0 20 45 32V45H-45Z", "#226E48"),
      drawSprout({ x: -17, y: 29, scale: 0.7 }),
      drawSprout({ x: 17, y: 29, scale: 0.8 })
    ),
  },
  lantern: {
    background: "#5B3577",
    scene: stackParts(
      drawEllipse({ y: 4, rx: 31 }, "#734587"),
      drawEllipse({ y: 4, rx: 23 }, "#955C8E"),
      drawLine("M0-44V-28", COLORS.gold, 2),
      drawShape("M0-31C2-23 14-22 14-12H-14C-14-22-2-23 0-31Z", COLORS.gold),
      drawShape("M-17-10H17L11 21H-11Z", "#FFE9A0"),
      mirrorPart(drawShape("M7-10H17L11 21H5Z", "#FBC55A")),
      placePart(drawShape(DROP_OUTLINE, "#EE6337"), { y: 9, scale: 0.6 }),
      drawLine("M-17-10H17L11 21H-11ZM-8-10L-6 21M8-10L6 21", "#D98A1F", 2.2),
      drawShape("M-10 22H10L16 31H-16Z", COLORS.gold),
      drawSparkles(
        [
          { x: -27, y: -14 },
          { x: 28, y: 12, scale: 0.8 },
        ],
        "#FFE9A0"
      )
    ),
  },
  oasis: {
    background: "#CDEBF2",
    scene: stackParts(
      drawEllipse({ x: 20, y: -21, rx: 9 }, COLORS.yellow),
      drawShape("M-45 14Q-20 2 5 12Q26 2 45 8V45H-45Z", "#F0CD8B"),
      drawEllipse({ x: 2, y: 29, rx: 25, ry: 8 }, "#4FA8DC"),
      drawLine("M-8 28H4M6 32H13", "#CDEBF2", 1.5),
      placePart(PALM, { x: -11, y: -17 }),
      placePart(PALM, { x: 20, y: -3, scale: 0.6, scaleX: -1 })
    ),
  },
} satisfies Record<string, Emblem>;

export const LOG_EMBLEMS = {
  droplet: {
    background: "#E2F3FB",
    scene: stackParts(
      drawEllipse({ y: 26, rx: 34, ry: 10 }, "#C1E4F6"),
      drawEllipse({ y: 26, rx: 20, ry: 5.5 }, "#9BD2F0"),
      drawSolid(
        "M0-33C8-19 20-9 20 4A20 20 0 0 1-20 4C-20-9-8-19 0-33Z",
        "#3F9BD4"
      ),
      drawLine("M-12 3Q-12 13-4 16", "#D5EEFB", 3.5),
      drawSparkles(
        [
          { x: 24, y: -17 },
          { x: -25, y: -13, scale: 0.7 },
        ],
        COLORS.gold
      )
    ),
  },
  "watering-can": {
    background: "#FFF1CF",
    scene: stackParts(
      drawShape("M-45 33Q0 23 45 33V45H-45Z", "#7FC07F"),
      placePart(
        stackParts(
          drawLine(
            "M13-7C31-9 30 14 14 14M-8-11C-8-26 11-26 11-11",
            "#27784D",
            4
          ),
          drawShape("M-11 17L-29-7L-25-10L-10 3Z", "#27784D"),
          drawLine("M-33-6L-24-15", COLORS.gold, 5),
          drawSolid(
            "M-12-11H15L18 17Q18 21 14 21H-11Q-15 21-15 17Z",
            "#45A068"
          ),
          drawLine("M-12-11H15", "#7FC07F", 4.5),
          placePart(drawShape(DROP_OUTLINE, COLORS.white), {
            x: 1,
            y: 6,
            scale: 0.75,
          })
        ),
        { x: 5, y: -3, angle: -20 }
      ),
      repeatPart(
        WATER_DROP,
        [
          { x: -31, y: 11 },
          { x: -22, y: 14 },
          { x: -26, y: 22 },
        ],
        0.36
      )
    ),
  },
  tools: {
    background: "#E4F3DD",
    scene: stackParts(
      drawRays("#D1E9C8"),
      placePart(HAND_FORK, { y: 2, angle: 36 }),
      placePart(TROWEL, { y: 2, angle: -36 })
    ),
  },
  fountain: {
    background: "#1F5F73",
    scene: stackParts(
      drawRays("#276E83"),
      mirrorPart(
        drawLine("M0-6C0-36 17-33 19-14M16-2Q27 0 28 13", "#9BDDF7", 3)
      ),
      placePart(drawShape(DROP_OUTLINE, "#D5EEFB"), { y: -33, scale: 0.45 }),
      drawShape("M-3 2H3L6 20H-6Z", "#DDC79B"),
      drawSolid("M-17-6H17Q15 6 0 6T-17-6Z", COLORS.cream),
      drawSolid("M-31 18H31L26 33H-26Z", COLORS.cream),
      repeatPart(
        ["#D97A55", "#3F9BD4"].map((color) =>
          drawShape("M0-4L4 0L0 4L-4 0Z", color)
        ),
        [-20, -10, 0, 10, 20].map((x) => ({ x, y: 25 }))
      )
    ),
  },
} satisfies Record<string, Emblem>;
