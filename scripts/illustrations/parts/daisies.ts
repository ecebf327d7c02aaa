import { COLORS } from "../drawing/colors";
import { drawEllipse, drawShape, stackParts, type Svg } from "../drawing/svg";

import {
  drawDoubleFlower,
  drawSingleFlower,
  drawWhorl,
  repeatRadially,
} from "./petals";

const { white, yellow, gold, orange, red, magenta, seed } = COLORS;

/** Flower heads of the daisy family, 10 units in radius. */
export const DAISIES = {
  chamomile: drawSingleFlower({
    petal: "ray",
    count: 13,
    color: white,
    centerRadius: 3.8,
  }),
  cosmos: drawSingleFlower({
    petal: "fringed",
    count: 8,
    color: "#F291C0",
    throatColor: magenta,
    centerRadius: 2.4,
  }),
  sunflower: stackParts(
    drawWhorl({ petal: "pointed", count: 14, color: "#EE9F22", angle: 13 }),
    drawSingleFlower({
      petal: "pointed",
      count: 14,
      color: "#F9C632",
      scale: 0.95,
      centerColor: seed,
      centerRadius: 4.7,
    })
  ),
  gerbera: stackParts(
    drawWhorl({ petal: "ray", count: 20, color: "#EC4D55" }),
    drawSingleFlower({
      petal: "ray",
      count: 18,
      color: "#F9A58E",
      scale: 0.5,
      centerColor: seed,
      centerRadius: 2.2,
    })
  ),
  gazania: stackParts(
    drawWhorl({ petal: "pointed", count: 12, color: yellow }),
    repeatRadially(drawShape("M-1 -3L0 -9.5L1 -3Z", "#D5402B"), 12),
    drawEllipse({ rx: 3.8 }, seed),
    drawEllipse({ rx: 2.4 }, gold)
  ),
  calendula: drawDoubleFlower({
    petal: "ray",
    count: 18,
    color: "#F5861F",
    layerCount: 2,
    centerColor: "#9A5420",
  }),
  marigold: drawDoubleFlower({
    petal: "fringed",
    count: 12,
    color: "#F7A11B",
    layerCount: 5,
  }),
  zinnias: [magenta, orange, red].map((color) =>
    drawDoubleFlower({
      petal: "oval",
      count: 12,
      color,
      layerCount: 3,
      centerColor: yellow,
    })
  ),
  chrysanthemum: drawDoubleFlower({
    petal: "ray",
    count: 15,
    color: "#F6BE26",
    layerCount: 3,
  }),
  dahlia: drawDoubleFlower({
    petal: "pointed",
    count: 12,
    color: "#DE3566",
    layerCount: 5,
  }),
} satisfies Record<string, Svg | Svg[]>;
