import {
  type Color,
  COLORS,
  darkenColor,
  lightenColor,
} from "../drawing/colors";
import { createRange, type Ellipse, scatterPoints } from "../drawing/geometry";
import { traceEllipse } from "../drawing/paths";
import {
  drawDots,
  drawEdgedShape,
  drawEllipse,
  drawLine,
  drawShape,
  drawSolid,
  placePart,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";

import { FLOWERS } from "./flowers";
import { drawFan } from "./foliage";
import { drawFruit } from "./fruitBody";
import { createLeaf } from "./leaves";
import { createStalkedLeaf } from "./shoots";

function drawCurd(color: Color, bounds: Ellipse): Svg {
  const floret = stackParts(
    drawDots(
      scatterPoints(7, { x: 0.5, y: 0.9, rx: 4.6 }),
      darkenColor(color, 0.17),
      3.5
    ),
    drawDots(scatterPoints(7, { rx: 4.2 }), color, 3.2),
    drawDots(
      scatterPoints(6, { x: -1, y: -1, rx: 4 }),
      lightenColor(color, 0.35),
      0.7
    )
  );
  const centers = scatterPoints(21, bounds).sort((a, b) => a[1] - b[1]);
  return stackParts(
    drawEllipse(bounds, darkenColor(color, 0.17)),
    repeatPart(
      floret,
      centers.map(([x, y]) => ({ x, y }))
    )
  );
}

const ZUCCHINI = drawFruit({
  outline:
    "M-24 -5C-10 -6 6 -9 20 -8C29 -7 29 5 20 6C6 7 -10 5 -24 3Q-27 -1 -24 -5Z",
  color: "#2C7440",
  markings: drawLine(
    "M-22 -3Q0 -5 23 -5M-22 -0.5H25M-22 2Q0 3.5 22 3.4",
    "#7DB866",
    0.8
  ),
  cap: drawLine("M-25 -1H-29", COLORS.paleStem, 5),
});

/** Large fruits and heads that rest on the soil at the origin. */
export const GROUND_CROPS = {
  pumpkin: stackParts(
    drawLine("M0 -32Q0 -40 5 -42", "#6E7F3A", 5),
    [
      { x: -16, color: "#E67A22" },
      { x: 16, color: "#E67A22" },
      { x: -8, color: "#F28C28" },
      { x: 8, color: "#F28C28" },
    ].map(({ x, color }) =>
      drawSolid(
        traceEllipse({ x, y: -13, rx: 14, ry: 23 - Math.abs(x) / 4 }),
        color
      )
    ),
    drawSolid(traceEllipse({ y: -12.5, rx: 9.5, ry: 21.5 }), "#F9A23C")
  ),
  butternut: placePart(
    drawFruit({
      outline:
        "M0 -50C12 -50 10 -38 11 -28C12 -22 18 -19 18 -9C18 9 -18 9 -18 -9C-18 -19 -12 -22 -11 -28C-10 -38 -12 -50 0 -50Z",
      color: "#F0BE7C",
      markings: drawLine(
        "M-4 -47C-7 -28 -4 -28 -10 -14Q-12 -5 -7 1M4 -47C6 -28 4 -28 9 -14Q11 -5 6 1",
        "#F8D8A6",
        1.2
      ),
      cap: drawLine("M0 -50Q0 -54 2 -56", "#6E7F3A", 3.6),
    }),
    { x: -3, y: 5, angle: 12 }
  ),
  zucchinis: stackParts(
    repeatPart(ZUCCHINI, [
      { x: 6, y: -13, angle: -24 },
      { x: -2, y: 2, angle: -4, scale: 1.1 },
    ]),
    placePart(FLOWERS.squash, { x: 33, y: -27, scale: 1.05 })
  ),
  watermelon: stackParts(
    drawSolid(
      traceEllipse({ x: -7, y: -14, rx: 29, ry: 22 }),
      "#9ED072",
      drawLine(
        "M-36 -14H22M-36 -14C-24 -29 10 -29 22 -14M-36 -14C-24 1 10 1 22 -14M-36 -16C-28 -41 14 -41 22 -16M-36 -12C-28 13 14 13 22 -12",
        "#2A7443",
        4.6
      )
    ),
    placePart(
      stackParts(
        drawShape("M-21 0A21 21 0 0 0 21 0Z", "#3B904E"),
        drawShape("M-19 0A19 19 0 0 0 19 0Z", "#EEF5CF"),
        drawShape("M-16.5 0A16.5 16.5 0 0 0 16.5 0Z", "#F04E56"),
        drawDots(
          [
            [-10, 4],
            [-5, 9],
            [0, 4.5],
            [5, 9],
            [10, 4],
          ],
          "#3A2622",
          1.1
        )
      ),
      { x: 21, y: -9, angle: -20 }
    )
  ),
  melon: stackParts(
    drawSolid(
      traceEllipse({ x: -8, y: -15, rx: 24, ry: 23 }),
      "#D6C884",
      stackParts(
        createRange(12, -58, 19).map((x) =>
          drawLine(
            `M${x} -40q22 20 26 50M${x + 26} -40q-22 20 -26 50`,
            "#F5EFCB",
            0.8
          )
        )
      )
    ),
    placePart(
      stackParts(
        drawShape("M-21 0A21 19 0 0 0 21 0Q0 12 -21 0Z", "#A9CC6E"),
        drawShape("M-18.5 0.5A19 17 0 0 0 18.5 0.5Q0 8 -18.5 0.5Z", "#FAA04E")
      ),
      { x: 20, y: -7, angle: -20 }
    )
  ),
  cabbage: stackParts(
    drawSolid(traceEllipse({ y: -24, rx: 24 }), "#CFE8AE"),
    drawEdgedShape(
      "M-10 -46C14 -52 30 -30 21 -12L0 -4C8 -20 4 -38 -10 -46Z",
      "#B5DB98"
    ),
    drawEdgedShape(
      "M-17 -41C-32 -26 -22 0 0 0L10 -3C10 -22 -2 -36 -17 -41Z",
      "#9FD08C"
    ),
    drawEdgedShape("M24 -29C26 -10 14 1 -4 0C0 -16 10 -26 24 -29Z", "#86C384"),
    drawLine(
      "M-5 -4Q-9 -20 -16 -33M-8 -14L-18 -19M-10 -21L-5 -26M2 -3Q10 -12 20 -23M9 -11L18 -11M11 -13L11 -20",
      "#E4F3CF",
      1
    )
  ),
  cauliflower: drawCurd("#FBF3DA", { y: -24, rx: 21, ry: 17 }),
  broccoli: stackParts(
    drawLine("M0 0V-30", "#A9D47E", 12),
    drawLine("M-2 -14L-16 -36M2 -14L16 -36", "#A9D47E", 6),
    drawCurd("#4BA34E", { y: -46, rx: 25, ry: 13 })
  ),
  lettuceHeart: drawFan({
    shoot: createStalkedLeaf({ leaf: createLeaf("ruffled"), leafScale: 1.25 }),
    palette: ["#A0CF66", "#B2D977", "#C6E48E", "#DDF0AC"],
    count: 7,
    length: 12,
    spread: 30,
    frontRatio: 0.1,
  }),
} satisfies Record<string, Svg>;
