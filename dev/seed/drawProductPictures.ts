import { type IllustrationTint, LIGHT_PALETTE } from "@/theme/colors";

import {
  composeFittedSvg,
  composeSvg,
} from "../../scripts/illustrations/composeIllustration";
import {
  clipPart,
  drawEllipse,
  drawLine,
  drawShape,
  placePart,
  stackParts,
  type Svg,
} from "../../scripts/illustrations/drawing/svg";
import type { Container } from "../../scripts/illustrations/parts/containers";
import { rasterizeSvg } from "../../scripts/illustrations/rasterize";
import { PLANT_RECIPES } from "../../scripts/illustrations/recipes";
import type { Recipe } from "../../scripts/illustrations/recipes/recipe";

const PICTURE_HEIGHT_PIXELS = 780;
const PACKET_GREEN = "#1F6B45";
const PACKET_WINDOW = "M34 60a26 26 0 1 0 52 0a26 26 0 1 0 -52 0Z";
const POT_HALF_WIDTH = 54;
/** The y coordinate at which `composeSvg` draws the ground. */
const GROUND_Y = 112;

/** Returns a 4:3 PNG file with a margin that survives a square crop. */
function renderPicture(drawing: Svg, tint: IllustrationTint): Promise<Buffer> {
  const scene = stackParts(
    drawShape("M0 0H160V120H0Z", LIGHT_PALETTE[`${tint}Tint`]),
    `<svg x="28" y="9" width="104" height="104" viewBox="0 0 120 120">${drawing}</svg>`
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 160 120">${scene}</svg>`;
  return rasterizeSvg(svg, PICTURE_HEIGHT_PIXELS).png().toBuffer();
}

function getRecipe(plantId: string): Recipe {
  const recipe = PLANT_RECIPES[plantId];
  if (!recipe) throw new Error(`plantId "${plantId}" has no recipe.`);
  return recipe;
}

export async function drawPottedPlant(plantId: string): Promise<Buffer> {
  const recipe = getRecipe(plantId);
  return renderPicture(await composeFittedSvg(recipe), recipe.tint);
}

/** `crop` is centred on the origin. Without it, the packet shows the foliage. */
export function drawSeedPacket(plantId: string, crop?: Svg): Promise<Buffer> {
  const { plant, tint } = getRecipe(plantId);
  const motif =
    crop ??
    placePart(stackParts(plant.back, plant.front), { y: 27, scale: 0.7 });
  const packet = stackParts(
    drawEllipse({ x: 60, y: 112, rx: 35, ry: 3 }, "#000000", 0.11),
    drawShape("M26 26H94V105q0 6 -6 6H32q-6 0 -6 -6Z", "#FFFBF1"),
    drawShape("M26 16q0 -6 6 -6H88q6 0 6 6V27H26Z", PACKET_GREEN),
    drawShape(PACKET_WINDOW, LIGHT_PALETTE[`${tint}Tint`]),
    clipPart(placePart(motif, { x: 60, y: 60 }), PACKET_WINDOW),
    drawLine("M44 95H76", PACKET_GREEN, 4),
    drawLine("M51 102H69", "#C9C2B0", 3)
  );
  return renderPicture(packet, tint);
}

export function drawEmptyPot(
  container: Container,
  tint: IllustrationTint
): Promise<Buffer> {
  const scale = POT_HALF_WIDTH / (container.shadowRadius + 4);
  const pot = composeSvg({ container, tint, plant: {} }, scale);
  const centerY = GROUND_Y - (container.height * scale) / 2;
  return renderPicture(placePart(pot, { y: 62 - centerY }), tint);
}
