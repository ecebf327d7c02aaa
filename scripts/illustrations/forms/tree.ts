import { COLORS } from "../drawing/colors";
import { drawLine, drawSolid, stackParts, type Svg } from "../drawing/svg";
import {
  type CanopyBounds,
  type CanopyOptions,
  drawCanopy,
} from "../parts/foliage";

import type { PlantDrawing } from "./plantDrawing";

const CROWNS = {
  round: { y: -49, rx: 41, ry: 33 },
  spreading: { y: -49, rx: 49, ry: 30 },
  upright: { y: -49, rx: 34, ry: 36 },
} satisfies Record<string, CanopyBounds>;

const TRUNKS = {
  straight: drawSolid("M-3.2 2L-2 -44H2L3.2 2Z", COLORS.bark),
  forked: drawSolid(
    "M-4 2L-3 -11L-19 -38L-15 -40L0 -17L14 -40L18 -38L3.5 -11L4 2Z",
    COLORS.bark
  ),
  gnarled: drawSolid(
    "M-9 2C-1 -8 -9 -14 -8 -20L-20 -38L-15 -40L-1 -23L12 -40L17 -38L4 -18C3 -10 6 -4 10 2Z",
    "#9C8263",
    drawLine("M-2 1C2 -8 -4 -13 -3 -19", "#75593E", 0.9)
  ),
  braided: stackParts(
    drawLine("M-3 2Q6 -4 0 -9T0 -19T0 -29T0 -39", COLORS.bark, 3),
    drawLine("M3 2Q-6 -4 0 -9T0 -19T0 -29T0 -39", COLORS.paleBark, 3)
  ),
} satisfies Record<string, Svg>;

type TreeOptions = CanopyOptions & {
  crown: keyof typeof CROWNS;
  trunk?: keyof typeof TRUNKS;
};

export function drawTree({
  crown,
  trunk = "straight",
  ...canopy
}: TreeOptions): PlantDrawing {
  return { back: stackParts(TRUNKS[trunk], drawCanopy(CROWNS[crown], canopy)) };
}
