import { mkdir } from "node:fs/promises";
import path from "node:path";

import { RECIPES_BY_CATEGORY } from "./recipes";
import { CATEGORY_RECIPES } from "./recipes/categories";
import { renderAppIcons, renderArtwork } from "./renderArtwork";
import { renderBadges } from "./renderBadges";
import { type RenderedPlant, renderPlants } from "./renderPlants";
import { renderSymptoms } from "./renderSymptoms";
import { writeContactSheets } from "./writeContactSheets";
import { writePlantIndex } from "./writePlantIndex";

const PLANT_DIRECTORY = "assets/plants";
const SHEET_DIRECTORY = "dist/illustrations";

async function renderIllustrations(): Promise<void> {
  await renderAppIcons("assets/app");
  await renderArtwork("assets/artwork");
  await renderSymptoms("assets/symptoms");
  await renderBadges("assets/badges");

  await mkdir(PLANT_DIRECTORY, { recursive: true });
  await mkdir(SHEET_DIRECTORY, { recursive: true });
  const plants: RenderedPlant[] = [];
  for (const [category, recipes] of Object.entries(RECIPES_BY_CATEGORY)) {
    const rendered = await renderPlants(recipes, PLANT_DIRECTORY);
    await writeContactSheets(
      path.join(SHEET_DIRECTORY, category),
      rendered,
      "large"
    );
    plants.push(...rendered);
  }
  const categories = await renderPlants(
    CATEGORY_RECIPES,
    PLANT_DIRECTORY,
    "category-"
  );
  await writeContactSheets(
    path.join(SHEET_DIRECTORY, "categories"),
    categories,
    "large"
  );
  await writeContactSheets(
    path.join(SHEET_DIRECTORY, "all-64px"),
    [...plants, ...categories],
    "small"
  );
  await writePlantIndex(
    path.join(PLANT_DIRECTORY, "index.ts"),
    plants,
    categories
  );
  console.log(
    `Rendered ${plants.length} plants. Contact sheets: ${SHEET_DIRECTORY}`
  );
}

void renderIllustrations();
