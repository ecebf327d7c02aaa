import { writeFile } from "node:fs/promises";
import path from "node:path";

import type { IllustrationTint } from "@/theme/colors";

import { composeFittedSvg } from "./composeIllustration";
import { encodeWebp, type WebpFormat } from "./rasterize";
import type { Recipes } from "./recipes/recipe";

/** An alphaQuality below 20 quantizes the ground shadow to transparent. */
const PLANT_FORMAT: WebpFormat = { size: 480, quality: 45, alphaQuality: 20 };

export type RenderedPlant = {
  id: string;
  tint: IllustrationTint;
  filePath: string;
};

export function renderPlants(
  recipes: Recipes,
  outputDirectory: string,
  filePrefix = ""
): Promise<RenderedPlant[]> {
  return Promise.all(
    Object.entries(recipes).map(async ([id, recipe]) => {
      const filePath = path.join(outputDirectory, `${filePrefix}${id}.webp`);
      const svg = await composeFittedSvg(recipe);
      await writeFile(filePath, await encodeWebp(svg, PLANT_FORMAT));
      return { id, tint: recipe.tint, filePath };
    })
  );
}
