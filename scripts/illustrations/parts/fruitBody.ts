import { type Color, COLORS, darkenColor } from "../drawing/colors";
import type { Point } from "../drawing/geometry";
import type { PathData } from "../drawing/paths";
import {
  drawEllipse,
  drawLine,
  drawSolid,
  placePart,
  stackParts,
  type Svg,
} from "../drawing/svg";

type FruitOptions = {
  outline: PathData;
  color: Color;
  /** Stripes or speckles, clipped to the outline. */
  markings?: Svg;
  /** The centre of the highlight; matte fruits have none. */
  highlight?: Point;
  /** The stalk or calyx, drawn over the body. */
  cap?: Svg;
};

export function drawFruit({
  outline,
  color,
  markings,
  highlight,
  cap,
}: FruitOptions): Svg {
  const gloss = drawEllipse({ rx: 1.2, ry: 2.3 }, "#FFFFFF", 0.5);
  return stackParts(
    drawLine(outline, darkenColor(color, 0.24), 0.6),
    drawSolid(outline, color, markings),
    highlight &&
      placePart(gloss, { x: highlight[0], y: highlight[1], angle: 22 }),
    cap
  );
}

/** A short stalk whose base is at `y`. */
export function drawStalk(y: number, color: Color = COLORS.seed): Svg {
  return drawLine(`M0 ${y}q0 -2.5 1.2 -4`, color, 1.3);
}
