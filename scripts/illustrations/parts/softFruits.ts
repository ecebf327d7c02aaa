import { COLORS } from "../drawing/colors";
import { createRange, scatterPoints } from "../drawing/geometry";
import { traceEllipse } from "../drawing/paths";
import {
  drawDots,
  drawEllipse,
  drawLine,
  drawShape,
  mirrorPart,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";

import { drawFruit, drawStalk } from "./fruitBody";
import { drawPetal } from "./petals";

const GRAPE_ROWS = [1, 2, 3, 4, 3].flatMap((count, row) =>
  createRange(count, -(count - 1) * 2.8, (count - 1) * 2.8).map((x) => ({
    x,
    y: 25 - row * 4.8,
  }))
);

/** Fruits that hang from the origin. */
export const HANGING_FRUITS = {
  grapes: stackParts(
    drawLine("M0 -4V6", COLORS.bark, 1.3),
    repeatPart(
      drawFruit({
        outline: traceEllipse({ rx: 6.4 }),
        color: "#8A55B0",
        highlight: [-2.4, -1],
      }),
      GRAPE_ROWS,
      0.52
    )
  ),
  passionFruit: drawFruit({
    outline: traceEllipse({ y: 10, rx: 8, ry: 9 }),
    color: "#7C3769",
    markings: drawDots(scatterPoints(18, { y: 10, rx: 7 }), "#B67BA3", 0.4),
    highlight: [-3.6, 7],
    cap: drawStalk(1.5, COLORS.stem),
  }),
  strawberry: drawFruit({
    outline: "M0 1C12 -2 9 13 0 18C-9 13 -12 -2 0 1Z",
    color: "#E83E42",
    markings: drawDots(
      scatterPoints(15, { y: 9, rx: 6.4, ry: 7 }),
      "#FCE49A",
      0.55
    ),
    cap: drawShape(
      "M0 -2L7 -1L4 1.5L5 4.5L1.6 3L0 5.5L-1.6 3L-5 4.5L-4 1.5L-7 -1Z",
      "#6DB65C"
    ),
  }),
  physalis: [
    stackParts(
      drawFruit({
        outline: traceEllipse({ y: 10, rx: 7 }),
        color: "#FBA01E",
        highlight: [-3, 10],
      }),
      repeatPart(
        drawPetal("pointed", "#EDCB84"),
        [
          { angle: 128 },
          { angle: 232 },
          { angle: 180, scale: 0.5, scaleX: 1.6 },
        ],
        1.45
      )
    ),
    drawFruit({
      outline: "M0 1C13 -2 12 12 0 21C-12 12 -13 -2 0 1Z",
      color: "#EDC878",
      markings: mirrorPart(drawLine("M0 1V21M0 1Q10 6 0 21", "#C59A4E", 0.6)),
      cap: drawStalk(1.5, COLORS.stem),
    }),
  ],
} satisfies Record<string, Svg | Svg[]>;

export const PRICKLY_PEAR_FRUIT = drawFruit({
  outline: "M0 1C-6 0 -6 -9 -3 -11H3C6 -9 6 0 0 1Z",
  color: "#E5495F",
  markings: drawDots(
    scatterPoints(6, { y: -5, rx: 3.2, ry: 4 }),
    COLORS.cream,
    0.45
  ),
  cap: drawEllipse({ y: -11, rx: 3, ry: 1 }, "#F2A65A"),
});
