import { createHash } from "node:crypto";

import { type Color, darkenColor } from "./colors";
import type { Ellipse, Point, Pose } from "./geometry";
import { type PathData, traceEllipse } from "./paths";

/** A fragment of SVG markup. */
export type Svg = string;

export type Placement = Partial<Pose> & {
  scale?: number;
  /** An extra horizontal factor; -1 mirrors the part. */
  scaleX?: number;
};

/** Concatenates `parts` back to front, skipping the absent ones. */
export function stackParts(...parts: (Svg | Svg[] | undefined | false)[]): Svg {
  return parts.flat().filter(Boolean).join("");
}

export function placePart(
  part: Svg,
  { x = 0, y = 0, angle = 0, scale = 1, scaleX = 1 }: Placement
): Svg {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale * scaleX} ${scale})">${part}</g>`;
}

export function scalePart(part: Svg, scale: number): Svg {
  return placePart(part, { scale });
}

/** Draws one part at each placement, cycling through `variants`. */
export function repeatPart(
  variants: Svg | Svg[],
  placements: Placement[],
  scale = 1
): Svg {
  const parts = [variants].flat();
  return stackParts(
    placements.map((placement, index) =>
      placePart(scalePart(parts[index % parts.length] ?? "", scale), placement)
    )
  );
}

/** `part` and its reflection in the y axis. */
export function mirrorPart(part: Svg): Svg {
  return repeatPart(part, [{}, { scaleX: -1 }]);
}

export function clipPart(part: Svg, outline: PathData): Svg {
  const id = `clip-${createHash("sha1").update(outline).digest("hex")}`;
  return `<clipPath id="${id}"><path d="${outline}"/></clipPath><g clip-path="url(#${id})">${part}</g>`;
}

export function drawShape(outline: PathData, color: Color, opacity = 1): Svg {
  return `<path d="${outline}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function drawLine(path: PathData, color: Color, width: number): Svg {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawEllipse(ellipse: Ellipse, color: Color, opacity = 1): Svg {
  return drawShape(traceEllipse(ellipse), color, opacity);
}

export function drawDots(centers: Point[], color: Color, radius: number): Svg {
  return drawShape(
    centers.map(([x, y]) => traceEllipse({ x, y, rx: radius })).join(""),
    color
  );
}

/** A shape with a darker edge, which separates it from same-colour shapes. */
export function drawEdgedShape(outline: PathData, color: Color): Svg {
  return stackParts(
    drawLine(outline, darkenColor(color, 0.27), 0.6),
    drawShape(outline, color)
  );
}

/** A rounded body lit from the upper left, with `markings` clipped to it. */
export function drawSolid(
  outline: PathData,
  color: Color,
  markings?: Svg
): Svg {
  const litSide = placePart(drawShape(outline, color), { x: -1.7, y: -1.2 });
  return stackParts(
    drawShape(outline, darkenColor(color, 0.15)),
    clipPart(stackParts(litSide, markings), outline)
  );
}
