import {
  type Color,
  COLORS,
  darkenColor,
  lightenColor,
} from "../drawing/colors";
import { createRange, scatterPoints } from "../drawing/geometry";
import { traceEllipse } from "../drawing/paths";
import {
  drawDots,
  drawEdgedShape,
  drawEllipse,
  drawLine,
  drawShape,
  drawSolid,
  mirrorPart,
  placePart,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";

import { drawFruit } from "./fruitBody";
import { drawPetal } from "./petals";

const GREEN_STALK = drawLine("M0 1Q0 -3 1.5 -4.5", COLORS.darkStem, 1.8);

function drawTomato(color: Color): Svg {
  const calyx = drawShape(
    "M0 -1L6 -1.5L3.2 1.2L5.5 4.5L1.5 3L0 6L-1.5 3L-5.5 4.5L-3.2 1.2L-6 -1.5Z",
    "#62B05A"
  );
  return drawFruit({
    outline: traceEllipse({ y: 8.5, rx: 9.8, ry: 8.8 }),
    color,
    highlight: [-5.4, 7.5],
    cap: calyx,
  });
}

function drawSweetPepper(color: Color): Svg {
  return drawFruit({
    outline:
      "M0 2C4 -1 10 0 10 7C10 13 9 20 5.5 21Q3.5 21.5 2.8 20.3Q0 23.5 -2.8 20.3Q-3.5 21.5 -5.5 21C-9 20 -10 13 -10 7C-10 0 -4 -1 0 2Z",
    color,
    markings: mirrorPart(
      drawLine("M2.5 4Q5 11 2.8 20", darkenColor(color, 0.22), 0.8)
    ),
    highlight: [-6.6, 7],
    cap: stackParts(
      drawEllipse({ y: 1.6, rx: 4, ry: 1.7 }, COLORS.darkStem),
      GREEN_STALK
    ),
  });
}

function drawChilli(color: Color): Svg {
  return drawFruit({
    outline: "M-3.6 2C-3 -1 3 -1 3.8 2C5 12 3 22 -7 28C-2 20 -3.8 11 -3.6 2Z",
    color,
    markings: drawLine("M-1.4 5V12", lightenColor(color, 0.6), 1),
    cap: stackParts(
      drawShape("M-4.2 3Q-4 -1.5 0 -1.5T4.4 3Q0 1.5 -4.2 3Z", COLORS.darkStem),
      GREEN_STALK
    ),
  });
}

/** Vegetables that hang from the origin, 20 to 35 units long. */
export const HANGING_VEGETABLES = {
  tomatoes: [COLORS.red, COLORS.red, "#F3983A", "#EC5F3E"].map(drawTomato),
  sweetPeppers: [COLORS.red, "#F9C22E", "#F38B2B"].map(drawSweetPepper),
  chillies: ["#DF2F2F", "#DF2F2F", "#F2762B"].map(drawChilli),
  eggplant: drawFruit({
    outline:
      "M-3.5 2C-3 -1 3 -1 4 2C5 9 10 14 9 22C8 31 -7 32 -8 22C-8.5 15 -4 10 -3.5 2Z",
    color: "#70409A",
    highlight: [-4, 19],
    cap: stackParts(
      drawShape(
        "M0 -1.5Q5 -1 6 7L2.4 4.5L0 9L-2 4.5L-5.5 7Q-5 -1 0 -1.5Z",
        "#78BC60"
      ),
      GREEN_STALK
    ),
  }),
  cucumber: drawFruit({
    outline:
      "M0 0C6 0 6.5 10 6 18C5.5 27 3 33 -1.5 32C-6 31 -4 25 -4 17C-4 9 -6 0 0 0Z",
    color: "#348A45",
    markings: stackParts(
      drawLine("M-1.5 3Q0 16 -1.8 29M2.4 3Q4 16 1.4 29", "#7DC067", 0.8),
      drawDots(
        scatterPoints(14, { x: 1, y: 16, rx: 4, ry: 14 }),
        "#D3EBA6",
        0.5
      )
    ),
    cap: GREEN_STALK,
  }),
  bottleGourd: drawFruit({
    outline:
      "M0 0C6 0 7 7 4.4 11C3.4 14 11 16 11 24C11 36 -11 36 -11 24C-11 16 -3.4 14 -4.4 11C-7 7 -6 0 0 0Z",
    color: "#B9DA82",
    highlight: [-6, 22],
    cap: GREEN_STALK,
  }),
  luffa: drawFruit({
    outline: "M0 0C4 0 4 8 6 22C8 40 -8 40 -6 22C-4 8 -4 0 0 0Z",
    color: "#8DBE4E",
    markings: drawLine(
      "M0 1V36M-1.4 1Q-5 28 -3 35M1.4 1Q5 28 3 35",
      "#477F38",
      0.7
    ),
    cap: GREEN_STALK,
  }),
  greenBeans: repeatPart(
    drawFruit({
      outline: "M-1 0H1C6 9 0 18 4 31C-6 24 -1 10 -1 0Z",
      color: "#86C550",
    }),
    [
      { angle: 18, scale: 0.9 },
      { angle: -15, scale: 0.92 },
      { angle: 2, scale: 1.05 },
    ]
  ),
  peaPod: drawFruit({
    outline: "M0 0C8 5 8 22 -1 30C-7 22 -7 6 0 0Z",
    color: "#79BD50",
    markings: stackParts(
      drawShape("M0 3C5.5 8 5.5 20 -0.6 27C-5 20 -5 8 0 3Z", "#2C7340"),
      drawDots(
        createRange(4, 7.6, 22).map((y) => [0, y]),
        "#C8EA84",
        2.5
      )
    ),
    cap: GREEN_STALK,
  }),
  broadBeanPod: drawFruit({
    outline:
      "M0 0Q5 2 4 7Q6 11 4.4 14Q6 18 4 21Q4.5 26 -1 30Q-5 25 -3.6 21Q-5.5 18 -4 14Q-5.5 10 -3.6 7Q-4 2 0 0Z",
    color: "#A9D56A",
    markings: drawDots(
      createRange(4, 5.5, 23.5).map((y) => [-0.3, y]),
      "#CDE99A",
      2.1
    ),
  }),
  okraPod: drawFruit({
    outline: "M-4.2 8H4.2C4.6 18 4 26 -2.5 35C-2 27 -4.6 18 -4.2 8Z",
    color: "#6FB648",
    markings: drawLine(
      "M-1.6 8Q-1 22 -1.6 32M1.6 8Q2.4 22 -1.4 32",
      "#C2E288",
      0.7
    ),
    cap: stackParts(
      drawLine("M0 0V5", COLORS.stem, 2),
      drawEdgedShape("M-1.4 3.5H1.4L4.6 7.5V9Q0 10.5 -4.6 9V7.5Z", "#C2E288")
    ),
  }),
  chickpeaPod: drawFruit({
    outline: "M0 -7C8 -7 8 4 1 7L-1 9.5L-2 6.5C-8 3 -7 -7 0 -7Z",
    color: "#E8D596",
    markings: drawLine("M0 -6Q2 0 -1 7", "#BFA45E", 0.7),
  }),
  roselleCalyx: drawFruit({
    outline: "M0 2C9 2 8 12 4 19L2 15L0 21L-2 15L-4 19C-8 12 -9 2 0 2Z",
    color: "#D92F52",
    markings: mirrorPart(drawLine("M1.5 4Q3.5 9 2 15", "#8A1633", 0.7)),
    cap: drawShape("M0 0L8 2L4 3.5L6 7L0 4.5L-6 7L-4 3.5L-8 2Z", "#8A1633"),
  }),
} satisfies Record<string, Svg | Svg[]>;

/** Rows of overlapping bracts, listed from the tip down. */
function drawBracts(rowCounts: number[], color: Color, tipColor: Color): Svg {
  const rows = rowCounts.map((count, row) => {
    const halfWidth = (count - 1) * 1.7;
    const placements = createRange(count, -halfWidth, halfWidth).map((x) => ({
      x,
      y: row * 2.8 - 7,
      angle: x * 5,
    }));
    return repeatPart(
      drawPetal(
        "spoon",
        row < 2 ? tipColor : lightenColor(color, (row % 2) * 0.18)
      ),
      placements,
      0.8
    );
  });
  return stackParts(rows);
}

/** Vegetables that rise from the origin. */
export const UPRIGHT_VEGETABLES = {
  artichoke: drawBracts([2, 3, 4, 4, 3], "#7FB277", "#9A68B0"),
  asparagusSpear: stackParts(
    drawSolid("M-4 6L-3 -58H3L4 6Z", "#8CC463"),
    repeatPart(
      drawShape("M-2 0L0 -5L2 0Z", "#8A6BA0"),
      createRange(5, -8, -48).map((y, index) => ({
        x: index % 2 ? 1.4 : -1.4,
        y,
      }))
    ),
    placePart(drawBracts([1, 2, 2, 2], "#62A552", "#8A6BA0"), {
      y: -57,
      scale: 1.1,
      scaleX: 0.75,
    })
  ),
  cornCob: stackParts(
    drawSolid(
      "M-6 -4C-8 -18 -5 -32 0 -32S8 -18 6 -4Z",
      COLORS.yellow,
      stackParts(
        drawLine(
          "M0 -32V0M-2.5 -32Q-5 -16 -3 0M2.5 -32Q5 -16 3 0",
          "#DB9F24",
          0.5
        ),
        createRange(9, -29, -6).map((y) =>
          drawLine(`M-8 ${y}q8 2 16 0`, "#DB9F24", 0.5)
        )
      )
    ),
    drawShape("M0 3C10 1 8 -12 11 -21C3 -16 -1 -8 0 3Z", "#80BC50"),
    drawShape("M2 3C-9 3 -8 -10 -11 -19C-3 -15 3 -7 2 3Z", "#A9D472")
  ),
} satisfies Record<string, Svg>;
