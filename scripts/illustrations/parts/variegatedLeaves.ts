import { createRange, scatterPoints } from "../drawing/geometry";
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

import { createLeaf, type Leaf } from "./leaves";

/** Repeats `mark` up both sides of the midrib, smaller toward the tip. */
function repeatAlongMidrib(mark: Svg, count: number): Svg {
  const placements = createRange(count, 0, 1).map((t) => ({
    y: -5 - t * 17,
    angle: -32,
    scale: 1.05 - t * t * 0.4,
  }));
  return mirrorPart(repeatPart(mark, placements));
}

const CENTER_FLAME = "M0 -2L4 -6L3 -8L6 -12L3.5 -13L5 -18L2.4 -18L0 -26Z";

export const VARIEGATED_LEAVES = {
  pothos: createLeaf("heart", {
    markings: drawShape(
      "M1 -7Q5 -15 14 -19L15 -11Q8 -7 1 -7M-1 -12Q-9 -12 -13 -19L-7 -25Q-3 -19 -1 -12M1 -18Q2 -25 6 -28Q6 -20 1 -18M-2 -5Q-9 -3 -15 -9Q-6 -9 -2 -5",
      "#E9E27C",
      0.85
    ),
  }),
  aglaonema: createLeaf("elliptic", {
    markings: repeatAlongMidrib(
      drawEllipse({ x: 2.6, rx: 3.2, ry: 1.4 }, "#C9E0CB"),
      5
    ),
    veinWidth: 0.4,
  }),
  dieffenbachia: createLeaf("veined", {
    markings: stackParts(
      mirrorPart(drawShape(CENTER_FLAME, "#E9F0B4")),
      drawDots(scatterPoints(22, { y: -13, rx: 8, ry: 11 }), "#E9F0B4", 0.55)
    ),
    veinColor: "#8DBF76",
    veinWidth: 0.45,
  }),
  syngonium: createLeaf("arrow", {
    markings: mirrorPart(
      drawShape("M0 -4L8 0L5 -9Q5 -17 0 -26Z", "#E4F1C4", 0.6)
    ),
    veinColor: "#F4F8DF",
  }),
  croton: createLeaf("veinedElliptic", {
    veinColor: "#F9D040",
    veinWidth: 1.2,
    marginColor: "#F2B134",
    marginWidth: 0.5,
  }),
  maranta: createLeaf("spade", {
    markings: stackParts(
      repeatAlongMidrib(
        drawEllipse({ x: 6, y: 1, rx: 2.6, ry: 1.6 }, "#17492F"),
        4
      ),
      drawEllipse({ y: -14, rx: 2.6, ry: 12 }, "#B5D96F")
    ),
    veinColor: "#EE5570",
    veinWidth: 0.9,
  }),
  calathea: createLeaf("oval", {
    markings: stackParts(
      drawEllipse({ y: -15, rx: 7.8, ry: 13 }, "#DDEBBF"),
      repeatAlongMidrib(drawEllipse({ x: 3.8, rx: 3.4, ry: 1.3 }, "#226E48"), 4)
    ),
    veinColor: "#226E48",
  }),
  tradescantia: createLeaf("ovate", {
    markings: mirrorPart(
      drawShape("M1 -3C9 -8 8 -17 1 -26C3.5 -17 3.5 -10 1 -3Z", "#C5DDD0")
    ),
    veinWidth: 0,
  }),
  ivy: createLeaf("ivy", {
    marginColor: "#E9EDBE",
    marginWidth: 1.4,
    veinColor: "#CFE5C2",
  }),
  coleus: createLeaf("scalloped", {
    markings: mirrorPart(drawShape(CENTER_FLAME, "#F2709A")),
    marginColor: "#9CCB52",
    marginWidth: 1.8,
    veinWidth: 0.4,
  }),
  pilea: createLeaf("round", {
    markings: drawEllipse({ y: -8, rx: 1.6 }, "#E3F2C2"),
    veinWidth: 0,
  }),
  peperomia: createLeaf("spoon", {
    marginColor: "#CFE096",
    marginWidth: 1.3,
    markings: drawLine("M-6.5 -19Q-6.5 -25 -2 -26.5", "#C4E5BC", 1.3),
  }),
  jade: createLeaf("spoon", {
    markings: drawLine("M-10 -20C-10 -33 10 -33 10 -20", "#D2694F", 3),
  }),
  geranium: createLeaf("kidney", {
    markings: mirrorPart(drawLine("M0 -17C9 -17 11 -7 5 -5", "#6B7538", 3)),
  }),
  rubber: createLeaf("oval", {
    veinColor: "#E58A84",
    veinWidth: 0.9,
    markings: drawLine("M-6 -12Q-6.5 -20 -3.5 -24", "#8FC7A2", 1.1),
  }),
} satisfies Record<string, Leaf>;

/** The red stipule that wraps a rubber plant's newest leaf. */
export const RUBBER_SHEATH = drawShape(
  "M-1.5 1Q-4 -10 0 -24Q4 -10 1.5 1Z",
  "#D9505C"
);
