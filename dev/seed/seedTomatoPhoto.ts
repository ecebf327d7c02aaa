import type { Firestore } from "firebase-admin/firestore";

import { encodePhoto } from "../../functions/src/media/encodePhoto";
import { saveMedia } from "../../functions/src/media/mediaStorage";
import { composeSvg } from "../../scripts/illustrations/composeIllustration";
import {
  drawEllipse,
  drawLine,
  drawShape,
  scalePart,
  stackParts,
} from "../../scripts/illustrations/drawing/svg";
import {
  CANVAS_SIZE,
  rasterizeSvg,
} from "../../scripts/illustrations/rasterize";
import { FRUITING_VEGETABLE_RECIPES } from "../../scripts/illustrations/recipes/fruitingVegetables";
import type { Recipe } from "../../scripts/illustrations/recipes/recipe";

const PHOTO_SIDE_PIXELS = 960;
const MATURE_HEIGHT_CM = 58;
const FRUITING_HEIGHT_CM = 45;
const SEEDLING_SCALE = 0.25;
const SCENE_SCALE = 0.85;

const BALCONY_BACKGROUND = stackParts(
  drawShape("M0 0H120V120H0Z", "#D5EAF4"),
  drawEllipse({ x: 98, y: 22, rx: 9 }, "#FBE6A8"),
  drawShape("M0 62H14V50H30V66H48V58H76V68H90V54H108V64H120V120H0Z", "#E6E0D2"),
  drawLine("M0 76H120M10 76V104M30 76V104M90 76V104M110 76V104", "#FFFDF7", 2),
  drawShape("M0 102H120V120H0Z", "#DDB592")
);

function drawTomatoOnBalcony(heightCm: number): string {
  const recipe = FRUITING_VEGETABLE_RECIPES.tomato as Recipe;
  const { back: foliage = "", front: fruit = "" } = recipe.plant;
  const scale =
    SEEDLING_SCALE + (1 - SEEDLING_SCALE) * (heightCm / MATURE_HEIGHT_CM);
  const plant = {
    back: scalePart(foliage, scale),
    front: heightCm >= FRUITING_HEIGHT_CM ? scalePart(fruit, scale) : "",
  };
  const tomato = composeSvg({ ...recipe, plant }, SCENE_SCALE);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${BALCONY_BACKGROUND}${tomato}</svg>`;
}

/** Stores a picture of the tomato at `heightCm` as an upload; returns its URL. */
export async function seedTomatoPhoto(
  firestore: Firestore,
  ownerUid: string,
  heightCm: number
): Promise<string> {
  const svg = drawTomatoOnBalcony(heightCm);
  const file = await rasterizeSvg(svg, PHOTO_SIDE_PIXELS).png().toBuffer();

  return saveMedia(firestore, await encodePhoto(file), {
    ownerUid,
    documentPath: null,
    unreferencedSince: Date.now(),
  });
}
