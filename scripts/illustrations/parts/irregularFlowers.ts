import {
  type Color,
  COLORS,
  darkenColor,
  lightenColor,
} from "../drawing/colors";
import { createRange, scatterPoints } from "../drawing/geometry";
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

import { drawPetal, drawWhorl } from "./petals";

const { white, yellow, gold, orange, red, pink, magenta, lilac } = COLORS;

function drawTulip(color: Color): Svg {
  return stackParts(
    drawShape("M-5 -4Q-4 -11 0 -13Q4 -11 5 -4Z", darkenColor(color, 0.2)),
    drawShape("M0 5C9 5 9 -5 7 -12C0 -9 -4 -2 0 5Z", darkenColor(color, 0.07)),
    drawShape("M1 5C-9 6 -9 -5 -7 -12C0 -9 5 -1 1 5Z", lightenColor(color, 0.1))
  );
}

function drawPansy(upperColor: Color, lowerColor: Color): Svg {
  const lowerPetals = [
    { angle: -92 },
    { angle: 92 },
    { angle: 180, scaleX: 1.35 },
  ];
  return stackParts(
    repeatPart(
      drawPetal("round", upperColor),
      [{ angle: -26 }, { angle: 26 }],
      1.14
    ),
    repeatPart(drawPetal("round", lowerColor), lowerPetals),
    repeatPart(drawPetal("notched", "#3E1F5E"), lowerPetals, 0.55),
    drawEllipse({ rx: 1.3 }, gold)
  );
}

function drawCarnation(color: Color): Svg {
  const rows = [1.35, 1.05, 0.72].map((scale, index) =>
    repeatPart(
      drawPetal("fringed", lightenColor(color, index * 0.17)),
      createRange(6 - index, -72, 72).map((angle) => ({ angle })),
      scale
    )
  );
  return stackParts(
    rows,
    drawShape(
      "M-3.4 -2L-1.5 -0.5L0 -2.5L1.5 -0.5L3.4 -2Q3 7 0 7Q-3 7 -3.4 -2Z",
      "#68B494"
    )
  );
}

/** A ruffled banner petal behind two wings, seen from the side. */
function drawPeaFlower(color: Color): Svg {
  return stackParts(
    drawEdgedShape(
      "M-3 6C-12 5 -13 -2 -10 -4C-11 -10 -5 -12 -2 -9C2 -13 8 -9 7 -5C10 -1 4 5 -3 6Z",
      color
    ),
    repeatPart(drawPetal("round", lightenColor(color, 0.55)), [
      { x: -3, y: 5, angle: 42 },
      { x: -3, y: 5, angle: 86, scale: 1.1, scaleX: 0.75 },
    ]),
    drawShape("M-6 8L-6.5 2L-4 3.5L-1.5 2L-1.5 5L1 7Z", "#78BC60")
  );
}

/** Flowers with one axis of symmetry or none, attached at the origin. */
export const IRREGULAR_FLOWERS = {
  tulips: [yellow, pink, red].map(drawTulip),
  pansies: [
    drawPansy("#7445B5", yellow),
    drawPansy("#6238A3", lilac),
    drawPansy("#8E4FC0", white),
  ],
  carnations: ["#F2789F", "#F2789F", "#DE3550"].map(drawCarnation),
  sweetPeas: [pink, "#A377DB", magenta].map(drawPeaFlower),
  pea: drawPeaFlower(white),
  bean: drawPeaFlower("#E4C2F0"),
  canna: stackParts(
    repeatPart(drawPetal("pointed", "#C72F32"), [
      { y: -6, angle: -14 },
      { y: -6, angle: 20, scale: 0.8 },
    ]),
    repeatPart(drawPetal("pinwheel", "#EC4630"), [
      { angle: -55 },
      { angle: 45 },
      { angle: -125 },
      { angle: 110 },
    ]),
    placePart(drawPetal("round", gold), { y: -2, angle: 172, scale: 0.95 }),
    drawDots(scatterPoints(8, { x: 0.6, y: 3.5, rx: 2.8 }), red, 0.5)
  ),
  strelitzia: stackParts(
    repeatPart(drawEdgedShape("M0 0Q-4.5 -9 0 -19Q4 -9 0 0Z", orange), [
      { angle: -32 },
      { x: 1, angle: -4 },
      { x: 2, angle: 24, scale: 0.9 },
    ]),
    drawShape("M2 0L7 -9L16 -14L10 -6Z", "#4560CC"),
    drawShape("M-2.5 4Q-4 -2 1 -2.5L22 -3Q11 5 -2.5 4Z", "#4A997C"),
    drawLine("M-1 -2.2L21 -3", "#C9486A", 1.1)
  ),
  peaceLily: stackParts(
    drawEdgedShape("M0 4C-10 0 -8 -11 1 -18C7 -10 10 0 0 4Z", white),
    drawLine("M0 1L0.3 -7", "#EBCB62", 2.4)
  ),
  anthurium: stackParts(
    drawSolid(
      "M0 3C-8 10 -18 -4 0 -16C18 -4 8 10 0 3Z",
      "#E5383F",
      drawLine("M-7 0Q-8 -5 -4 -8", "#F79A94", 1.1)
    ),
    drawLine("M0 1Q1 -5 5 -9", yellow, 2.3)
  ),
  orchid: stackParts(
    drawWhorl({ petal: "oval", count: 3, color: "#FBE9F3" }),
    repeatPart(
      drawPetal("round", white),
      [{ angle: -78 }, { angle: 78 }],
      1.08
    ),
    repeatPart(
      drawPetal("oval", magenta),
      [{ angle: -115, scale: 0.7 }, { angle: 115, scale: 0.7 }, { angle: 180 }],
      0.55
    ),
    drawEllipse({ rx: 1.3 }, yellow)
  ),
  schlumbergera: stackParts(
    drawLine("M0 0V-16", COLORS.blush, 1.2),
    repeatPart(
      drawPetal("pointed", magenta),
      [{ angle: -62 }, { angle: 62 }, {}],
      0.8
    ),
    repeatPart(
      drawPetal("pointed", "#F268A8"),
      [{ y: -5, angle: -42 }, { y: -5, angle: 42 }, { y: -5 }],
      0.9
    )
  ),
} satisfies Record<string, Svg | Svg[]>;
