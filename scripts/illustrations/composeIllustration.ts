import { drawEllipse, placePart, stackParts } from "./drawing/svg";
import { CANVAS_SIZE, rasterizeSvg } from "./rasterize";
import type { Recipe } from "./recipes/recipe";

/** The y coordinate of the ground on the canvas. */
const BASELINE = 112;
const MARGIN = 6;
/** Keeps the pots of low plants close to the size of the others. */
const MAX_SCALE = 1.18;
/** Small enough that every drawing fits the canvas while it is measured. */
const MEASURING_SCALE = 0.5;
const MEASURING_PIXELS_PER_UNIT = 3;

/** The SVG document of `recipe`, scaled about the base of its container. */
export function composeSvg({ plant, container }: Recipe, scale = 1): string {
  const scene = stackParts(
    drawEllipse({ rx: container.shadowRadius, ry: 3 }, "#000000", 0.11),
    placePart(stackParts(plant.back, container.svg, plant.front), {
      y: -container.height,
    })
  );
  const content = placePart(scene, { x: CANVAS_SIZE / 2, y: BASELINE, scale });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`;
}

/** The SVG document of `recipe` at the largest scale that keeps the margin. */
export async function composeFittedSvg(recipe: Recipe): Promise<string> {
  const { info } = await rasterizeSvg(
    composeSvg(recipe, MEASURING_SCALE),
    CANVAS_SIZE * MEASURING_PIXELS_PER_UNIT
  )
    .trim({ lineArt: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  // sharp reports the trimmed margins as negative offsets.
  const { trimOffsetLeft = 0, trimOffsetTop = 0, width } = info;
  const left = -trimOffsetLeft / MEASURING_PIXELS_PER_UNIT;
  const top = -trimOffsetTop / MEASURING_PIXELS_PER_UNIT;
  const right = left + width / MEASURING_PIXELS_PER_UNIT;
  const center = CANVAS_SIZE / 2;
  const fitRatio = Math.min(
    (center - MARGIN) / Math.max(center - left, right - center),
    (BASELINE - MARGIN) / (BASELINE - top)
  );
  return composeSvg(recipe, Math.min(MEASURING_SCALE * fitRatio, MAX_SCALE));
}
