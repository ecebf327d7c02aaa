import type { DailyTip } from "@gharsa/domain";

import flowerPairs from "../pairs/flower.json";
import fruitPairs from "../pairs/fruit.json";
import herbPairs from "../pairs/herb.json";
import houseplantPairs from "../pairs/houseplant.json";
import succulentPairs from "../pairs/succulent.json";
import vegetablePairs from "../pairs/vegetable.json";
import categoryTips from "../tips/category.json";
import generalTips from "../tips/general.json";
import plantTips from "../tips/plant.json";
import seasonTips from "../tips/season.json";
import weatherTips from "../tips/weather.json";

import { flowerFiles } from "./plants/flower";
import { fruitFiles } from "./plants/fruit";
import { herbFiles } from "./plants/herb";
import { houseplantFiles } from "./plants/houseplant";
import { succulentFiles } from "./plants/succulent";
import { vegetableFiles } from "./plants/vegetable";
import type { PlantFile, PlantPair } from "./schemas";

interface ContentFiles {
  plantFiles: PlantFile[];
  plantPairs: PlantPair[];
  dailyTips: DailyTip[];
}

// TypeScript widens the enums of a JSON import to `string`. Parsing would delay
// every app start, so the type is asserted and the tests parse the files.
export const { plantFiles, plantPairs, dailyTips } = {
  plantFiles: [
    ...vegetableFiles,
    ...herbFiles,
    ...fruitFiles,
    ...flowerFiles,
    ...houseplantFiles,
    ...succulentFiles,
  ],
  plantPairs: [
    ...vegetablePairs,
    ...herbPairs,
    ...fruitPairs,
    ...flowerPairs,
    ...houseplantPairs,
    ...succulentPairs,
  ],
  dailyTips: [
    ...generalTips,
    ...seasonTips,
    ...weatherTips,
    ...categoryTips,
    ...plantTips,
  ],
} as ContentFiles;
