import type { CatalogPlant, DailyTip, PlantGuide } from "../catalog/schemas";

const GUIDE: PlantGuide = {
  summary: "Summary",
  watering: "Watering",
  light: "Light",
  soil: "Soil",
  feeding: "Feeding",
  pruning: "Pruning",
  propagation: "Propagation",
  problems: "Problems",
};

export function buildCatalogPlant(
  overrides: Partial<CatalogPlant> = {}
): CatalogPlant {
  return {
    id: "fixture",
    nameAr: "عينة",
    nameEn: "Fixture",
    scientificName: "Exemplum",
    synonymsAr: [],
    synonymsEn: [],
    category: "vegetable",
    difficulty: "easy",
    baseWaterDays: 3,
    sun: "full",
    minTempC: 10,
    maxTempC: 30,
    heatTolerance: "medium",
    saltTolerance: "medium",
    minPotLitres: 5,
    spacingCm: 30,
    daysToHarvest: null,
    humanToxicity: "unknown",
    petToxicity: "unknown",
    sowingMonths: { hotArid: [], mediterranean: [], temperate: [] },
    photos: [],
    guideAr: GUIDE,
    guideEn: GUIDE,
    companions: [],
    antagonists: [],
    pairReasons: {},
    published: true,
    ...overrides,
  };
}

/** An undated tip without conditions. */
export function buildDailyTip(overrides: Partial<DailyTip> = {}): DailyTip {
  return {
    id: "fixture",
    date: null,
    textAr: "نصيحة",
    textEn: "Tip",
    seasons: [],
    weatherConditions: [],
    categories: [],
    plantIds: [],
    ...overrides,
  };
}
