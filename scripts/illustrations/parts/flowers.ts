import { COLORS } from "../drawing/colors";
import { scatterPoints } from "../drawing/geometry";
import {
  drawDots,
  drawEdgedShape,
  drawEllipse,
  drawLine,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";

import {
  drawDoubleFlower,
  drawSingleFlower,
  drawWhorl,
  repeatRadially,
} from "./petals";

const {
  white,
  cream,
  yellow,
  gold,
  orange,
  red,
  crimson,
  pink,
  blush,
  magenta,
  violet,
} = COLORS;

/** Radially symmetric flowers, centred on the origin, 10 units in radius. */
export const FLOWERS = {
  squash: drawSingleFlower({
    petal: "spoon",
    count: 5,
    color: yellow,
    throatColor: gold,
    centerColor: orange,
  }),
  whiteBlossom: drawSingleFlower({
    petal: "round",
    count: 5,
    color: white,
    centerRadius: 2.8,
  }),
  almond: drawSingleFlower({
    petal: "notched",
    count: 5,
    color: "#FDDDE6",
    throatColor: pink,
    centerColor: crimson,
  }),
  okra: drawSingleFlower({
    petal: "round",
    count: 5,
    color: "#FBEB9E",
    throatColor: "#8C2443",
    centerRadius: 1.2,
  }),
  mallow: drawSingleFlower({
    petal: "notched",
    count: 5,
    color: "#EBD0F0",
    throatColor: "#B56BC2",
    centerColor: white,
  }),
  sambac: drawDoubleFlower({
    petal: "oval",
    count: 8,
    color: white,
    layerCount: 2,
    centerColor: "#F3DE8A",
  }),
  jasmine: drawSingleFlower({
    petal: "pointed",
    count: 5,
    color: white,
    centerRadius: 1.3,
  }),
  gardenia: drawDoubleFlower({
    petal: "pinwheel",
    count: 6,
    color: "#FFFAE9",
    layerCount: 3,
  }),
  frangipani: drawSingleFlower({
    petal: "pinwheel",
    count: 5,
    color: white,
    throatColor: yellow,
    centerRadius: 1,
  }),
  oleander: drawSingleFlower({
    petal: "pinwheel",
    count: 5,
    color: pink,
    throatColor: magenta,
    centerColor: cream,
    centerRadius: 1,
  }),
  periwinkle: drawSingleFlower({
    petal: "spoon",
    count: 5,
    color: "#F5A3CB",
    centerColor: "#C21F63",
    centerRadius: 2.4,
  }),
  impatiens: drawSingleFlower({
    petal: "spoon",
    count: 5,
    color: "#F4655A",
    centerColor: cream,
    centerRadius: 1.2,
  }),
  petunia: drawSingleFlower({
    petal: "round",
    count: 6,
    color: "#9A55CE",
    throatColor: "#55267F",
    centerColor: cream,
    centerRadius: 1,
  }),
  nasturtium: drawSingleFlower({
    petal: "round",
    count: 5,
    color: orange,
    throatColor: "#D23F26",
    centerColor: yellow,
  }),
  africanViolet: drawSingleFlower({
    petal: "round",
    count: 5,
    color: "#8660D2",
    centerColor: yellow,
    centerRadius: 2,
  }),
  desertRose: drawSingleFlower({
    petal: "spoon",
    count: 5,
    color: "#EB4778",
    throatColor: "#FDE6EC",
    centerRadius: 1.3,
  }),
  mossRoses: [magenta, yellow, "#F7743E", blush].map((color) =>
    drawDoubleFlower({
      petal: "notched",
      count: 5,
      color,
      layerCount: 2,
      centerColor: gold,
    })
  ),
  rose: stackParts(
    drawWhorl({ petal: "notched", count: 5, color: "#F7A3BF", scale: 1.05 }),
    drawWhorl({
      petal: "round",
      count: 5,
      color: "#F283A8",
      scale: 0.76,
      angle: 36,
    }),
    drawWhorl({
      petal: "round",
      count: 4,
      color: "#EA6594",
      scale: 0.52,
      angle: 10,
    }),
    drawWhorl({
      petal: "round",
      count: 3,
      color: "#D9487D",
      scale: 0.3,
      angle: 50,
    })
  ),
  nigella: stackParts(
    repeatRadially(
      drawLine("M0 0V-14M0 -9L-2.5 -13M0 -9L2.5 -13", "#62AB5C", 0.5),
      8,
      22
    ),
    drawWhorl({ petal: "spoon", count: 7, color: "#B4CDF4" }),
    drawEllipse({ rx: 2.6 }, "#78BC60"),
    repeatRadially(drawEllipse({ y: -3.8, rx: 0.6, ry: 0.95 }, "#2B2B33"), 10)
  ),
  passionflower: stackParts(
    drawWhorl({ petal: "oval", count: 10, color: white }),
    repeatRadially(drawLine("M0 -2V-7.4", violet, 0.7), 26),
    drawEllipse({ rx: 2.8 }, COLORS.paleStem),
    repeatRadially(drawLine("M0 0V-2.6", "#55267F", 1.1), 3)
  ),
  lily: stackParts(
    drawSingleFlower({
      petal: "pointed",
      count: 6,
      color: white,
      throatColor: "#EDF2C0",
      centerRadius: 0.8,
    }),
    repeatRadially(
      stackParts(
        drawLine("M0 0V-4", "#B5C86A", 0.35),
        drawEllipse({ y: -4.2, rx: 1, ry: 0.55 }, gold)
      ),
      6,
      30
    )
  ),
  narcissus: stackParts(
    drawWhorl({ petal: "spoon", count: 6, color: white }),
    drawEllipse({ rx: 4 }, gold),
    drawEllipse({ rx: 2.3 }, "#E4801C")
  ),
  hibiscus: stackParts(
    drawSingleFlower({
      petal: "round",
      count: 5,
      color: "#EA4340",
      throatColor: "#9C1B35",
      centerColor: "#7D142C",
    }),
    drawLine("M0 0Q2 -3 6 -5.5", "#FBC3B0", 0.9),
    drawDots(scatterPoints(7, { x: 5.8, y: -5.4, rx: 1.7 }), yellow, 0.6)
  ),
  bougainvillea: stackParts(
    repeatRadially(
      drawEdgedShape("M0 0C-8 -2 -6 -8 0 -11C6 -8 8 -2 0 0Z", "#DE3C9A"),
      3
    ),
    repeatRadially(drawEllipse({ y: -2.2, rx: 1 }, cream), 3)
  ),
  euphorbia: stackParts(
    drawWhorl({ petal: "notched", count: 2, color: red, angle: 90 }),
    drawEllipse({ rx: 1.8 }, yellow)
  ),
} satisfies Record<string, Svg | Svg[]>;

/** Three of `part` in a triangle, for plants that bloom or fruit in bunches. */
export function drawTrio(part: Svg): Svg {
  return repeatPart(
    part,
    [
      { y: -6, angle: 10 },
      { x: -6.5, y: 3.5, angle: 25 },
      { x: 6.5, y: 4, angle: -20 },
    ],
    0.72
  );
}
