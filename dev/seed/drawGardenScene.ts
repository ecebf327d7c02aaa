import sharp from "sharp";

import { composeFittedSvg } from "../../scripts/illustrations/composeIllustration";
import {
  drawEllipse,
  drawLine,
  drawShape,
  placePart,
  stackParts,
} from "../../scripts/illustrations/drawing/svg";
import { PLANT_RECIPES } from "../../scripts/illustrations/recipes";
import type { Recipe } from "../../scripts/illustrations/recipes/recipe";

const SCENE_ATTRIBUTES = 'width="960" height="720" viewBox="0 0 160 120"';
const SCENE_WIDTH = 160;
const FLOOR_Y = 111;
/** Where a plant's own drawing has its ground, as a share of its height. */
const BASELINE_RATIO = 112 / 120;
/** The side of each plant's drawing, by the number of plants. */
const PLANT_SIZES = [[104], [90, 74], [56, 92, 64], [48, 84, 66, 46]];

function drawSky(topColor: string, bottomColor: string): string {
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="0.85" stop-color="${bottomColor}"/></linearGradient><path d="M0 0H160V120H0Z" fill="url(#sky)"/>`;
}

function drawCloud(x: number, y: number, scale: number): string {
  const outline = "M0 0H26A5 5 0 0 0 23 -9A8 8 0 0 0 8 -10A5.5 5.5 0 0 0 0 0Z";
  return placePart(drawShape(outline, "#FFFFFF", 0.8), { x, y, scale });
}

const FLOOR = "M0 101H160V120H0Z";
const SKYLINE =
  "M0 66H12V54H28V70H44V60H62V72H84V58H100V68H116V50H132V64H146V57H160V101H0Z";
const RAILING = `M0 74H160${Array.from({ length: 13 }, (_, index) => `M${index * 12 + 8} 74V101`).join("")}`;

const BACKDROPS = {
  terrace: stackParts(
    drawSky("#CFE6F1", "#F6ECD2"),
    drawEllipse({ x: 132, y: 22, rx: 11 }, "#FBD771"),
    drawCloud(12, 26, 1),
    drawShape(FLOOR, "#E2CBA4")
  ),
  balcony: stackParts(
    drawSky("#C6E3F3", "#EEF4EA"),
    drawCloud(118, 22, 1.1),
    drawCloud(10, 34, 0.7),
    drawShape(SKYLINE, "#D9DFD8"),
    drawLine(RAILING, "#FFFDF7", 2),
    drawShape(FLOOR, "#DDB592")
  ),
  rooftop: stackParts(
    drawSky("#DCD3EE", "#FCD9AE"),
    drawEllipse({ x: 30, y: 46, rx: 14 }, "#FFF0BE"),
    drawShape(SKYLINE, "#E6BFAE"),
    drawShape("M0 82H160V101H0Z", "#F5E6D0"),
    drawLine("M0 82H160", "#FFF8EA", 3),
    drawShape(FLOOR, "#D6B79A")
  ),
  window: stackParts(
    drawSky("#F5EBD8", "#EADCC2"),
    drawShape("M44 88V44A36 36 0 0 1 116 44V88Z", "#D5EAF4"),
    drawCloud(84, 34, 0.8),
    drawLine(
      "M44 88V44A36 36 0 0 1 116 44V88ZM80 8V88M44 48H116",
      "#FFFDF7",
      3
    ),
    drawShape(FLOOR, "#C9A17A")
  ),
};

/** A backdrop, and the catalogue ids of one to four plants. */
export type GardenScene = [keyof typeof BACKDROPS, ...string[]];

async function drawPlant(
  plantId: string,
  index: number,
  plantIds: string[]
): Promise<string> {
  const size = PLANT_SIZES[plantIds.length - 1]?.[index] as number;
  const centerX = (SCENE_WIDTH * (index + 0.65)) / (plantIds.length + 0.3);
  const plant = await composeFittedSvg(PLANT_RECIPES[plantId] as Recipe);
  return `<svg x="${centerX - size / 2}" y="${FLOOR_Y - size * BASELINE_RATIO}" width="${size}" height="${size}">${plant}</svg>`;
}

/** Returns a 4:3 JPEG. */
export async function drawGardenScene([
  backdrop,
  ...plantIds
]: GardenScene): Promise<Buffer> {
  const content = stackParts(
    BACKDROPS[backdrop],
    await Promise.all(plantIds.map(drawPlant))
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${SCENE_ATTRIBUTES}>${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
