import type { IllustrationTint } from "@/theme/colors";

import type { PlantDrawing } from "../forms/plantDrawing";
import type { Container } from "../parts/containers";

export type Recipe = {
  tint: IllustrationTint;
  container: Container;
  plant: PlantDrawing;
};

/** Recipes by plant id. */
export type Recipes = Record<string, Recipe>;
