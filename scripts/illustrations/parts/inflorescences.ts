import {
  type Color,
  COLORS,
  darkenColor,
  lightenColor,
} from "../drawing/colors";
import { createRange } from "../drawing/geometry";
import {
  drawDots,
  drawEdgedShape,
  drawEllipse,
  drawLine,
  type Placement,
  placePart,
  repeatPart,
  scalePart,
  stackParts,
  type Svg,
} from "../drawing/svg";

import {
  drawCluster,
  drawPetal,
  drawSingleFlower,
  drawSpike,
  drawWhorl,
  repeatRadially,
} from "./petals";

function drawFourPetalFloret(color: Color): Svg {
  return drawSingleFlower({
    petal: "round",
    count: 4,
    color,
    centerColor: COLORS.cream,
  });
}

function drawBud(color: Color): Svg {
  return drawPetal("oval", color);
}

function drawSnapdragonFloret(color: Color): Svg {
  return stackParts(
    drawPetal("notched", color),
    drawEdgedShape(
      "M-7 0C-7 -5 7 -5 7 0C8 6 3 6 2.5 5Q0 8 -2.5 5C-3 6 -8 6 -7 0Z",
      lightenColor(color, 0.2)
    ),
    drawEllipse({ y: -1.5, rx: 3, ry: 1.8 }, COLORS.yellow)
  );
}

/** The slender flower spike of the mint family. */
export function drawBudSpike(color: Color, length: number): Svg {
  return drawSpike({
    drawFloret: drawBud,
    color,
    length,
    rowCount: Math.round(length / 4.4) + 1,
    floretScale: 0.55,
    width: 2,
  });
}

/** A tight ball of tiny florets. */
export function drawPompom(color: Color): Svg {
  const floret = [0.1, 0.35].map((amount) =>
    drawWhorl({
      petal: "pointed",
      count: 5,
      color: lightenColor(color, amount),
    })
  );
  return drawCluster({
    floret,
    count: 34,
    floretScale: 0.27,
    backingColor: darkenColor(color, 0.12),
  });
}

function drawFloretBall(color: Color, count: number): Svg {
  return drawCluster({
    floret: [0, 0.3, 0.14].map((amount) =>
      drawFourPetalFloret(lightenColor(color, amount))
    ),
    count,
    floretScale: 1.35 / Math.sqrt(count),
    backingColor: darkenColor(color, 0.2),
  });
}

const STACKED_FLORETS: Placement[] = [
  { x: -1, y: -28, scale: 0.68 },
  { x: 2, y: -14, scale: 0.9 },
  { x: -1, y: 3, scale: 1.05 },
];

const ALTERNATE_FLORETS: Placement[] = createRange(7, 0, 1).map((t, index) => {
  const side = index % 2 ? 1 : -1;
  return {
    x: side * (2 + t * 4),
    y: t * t * 8 + t * 24 - 29,
    angle: side * 22,
    scale: 0.6 + t * 0.45,
  };
});

/** Large florets along a stem that ends in green buds. */
function drawRaceme(floret: Svg, placements: Placement[]): Svg {
  return stackParts(
    drawLine("M0 0V-42", COLORS.stem, 1.8),
    drawDots(
      [
        [2, -35],
        [-2, -38],
        [0.5, -42],
      ],
      "#78BC60",
      2.2
    ),
    repeatPart(floret, placements)
  );
}

function drawHollyhockFloret(color: Color): Svg {
  return drawSingleFlower({
    petal: "notched",
    count: 5,
    color,
    throatColor: darkenColor(color, 0.25),
    centerColor: COLORS.cream,
  });
}

/** A flame-shaped plume of upright tufts. */
function drawPlume(color: Color): Svg {
  const tufts = [1, 2, 3, 4, 5, 4, 3].flatMap((count, row) =>
    createRange(count, 1 - count, count - 1).map((offset, index) =>
      placePart(
        drawPetal("pointed", lightenColor(color, ((index + row) % 3) * 0.16)),
        {
          x: offset * 1.5,
          y: row * 4.6 - 25,
          angle: offset * 6,
          scale: 1.3,
          scaleX: 0.62,
        }
      )
    )
  );
  return stackParts(tufts);
}

/** Flower heads made of many florets. */
export const INFLORESCENCES = {
  hydrangeas: ["#6F95E3", "#9A8BE0", "#7AA9EA"].map((color) =>
    drawFloretBall(color, 26)
  ),
  geranium: drawFloretBall("#E63E3E", 13),
  alyssums: [COLORS.white, COLORS.white, "#C9A2E6"].map((color) =>
    drawFloretBall(color, 14)
  ),
  kalanchoe: drawFloretBall("#F4583A", 17),
  henna: drawSpike({
    drawFloret: drawFourPetalFloret,
    color: "#FBDCCB",
    length: 13,
    rowCount: 3,
    floretScale: 0.42,
    width: 13,
  }),
  lantana: stackParts(
    drawEllipse({ rx: 7 }, "#C9452F"),
    repeatRadially(
      placePart(drawFourPetalFloret("#F0546E"), { y: -7.2, scale: 0.32 }),
      10
    ),
    repeatRadially(
      placePart(drawFourPetalFloret(COLORS.gold), { y: -3.6, scale: 0.27 }),
      6
    ),
    scalePart(drawFourPetalFloret(COLORS.yellow), 0.26)
  ),
  snapdragons: ["#F59A2B", "#EF6A8E", "#DD3448"].map((color) =>
    drawRaceme(scalePart(drawSnapdragonFloret(color), 0.85), ALTERNATE_FLORETS)
  ),
  stocks: ["#F0A6CB", "#C79BE6", "#9559C4"].map((color) =>
    drawSpike({
      drawFloret: drawFourPetalFloret,
      color,
      length: 28,
      rowCount: 5,
      floretScale: 0.64,
      width: 13,
    })
  ),
  hollyhocks: ["#F79CBB", "#CF3555", "#EE6A9C"].map((color) =>
    drawRaceme(drawHollyhockFloret(color), STACKED_FLORETS)
  ),
  celosias: [COLORS.gold, "#F2702E", "#DB2B52"].map(drawPlume),
} satisfies Record<string, Svg | Svg[]>;
