import type { Badge } from "../achievements/badges";
import type { CatalogPlant, DailyTip, PlantGuide } from "../catalog/schemas";

import type {
  BadgeFormInput,
  CatalogPlantFormInput,
  TipFormInput,
} from "./formSchemas";
import { listPairEntries } from "./plantPairs";

const EMPTY_GUIDE: PlantGuide = {
  summary: "",
  watering: "",
  light: "",
  soil: "",
  feeding: "",
  pruning: "",
  propagation: "",
  problems: "",
};

const NEW_PLANT_INPUT: CatalogPlantFormInput = {
  nameAr: "",
  nameEn: "",
  scientificName: "",
  synonymsAr: "",
  synonymsEn: "",
  category: "vegetable",
  difficulty: "easy",
  baseWaterDays: "",
  sun: "full",
  minTempC: "",
  maxTempC: "",
  heatTolerance: "medium",
  saltTolerance: "medium",
  minPotLitres: "",
  spacingCm: "",
  daysToHarvest: "",
  humanToxicity: "unknown",
  petToxicity: "unknown",
  sowingMonths: { hotArid: [], mediterranean: [], temperate: [] },
  photos: [],
  guideAr: EMPTY_GUIDE,
  guideEn: EMPTY_GUIDE,
  pairs: [],
  published: false,
};

const NEW_TIP_INPUT: TipFormInput = {
  date: null,
  textAr: "",
  textEn: "",
  seasons: [],
  weatherConditions: [],
  categories: [],
  plantIds: [],
};

const NEW_BADGE_INPUT: BadgeFormInput = {
  titleAr: "",
  titleEn: "",
  rule: "streak",
  threshold: "",
  artwork: "flame",
};

export function getCatalogPlantFormInput(
  plant: CatalogPlant | null
): CatalogPlantFormInput {
  if (!plant) return NEW_PLANT_INPUT;

  const { id, companions, antagonists, pairReasons, ...fields } = plant;
  return {
    ...fields,
    synonymsAr: plant.synonymsAr.join("، "),
    synonymsEn: plant.synonymsEn.join(", "),
    baseWaterDays: String(plant.baseWaterDays),
    minTempC: String(plant.minTempC),
    maxTempC: String(plant.maxTempC),
    minPotLitres: String(plant.minPotLitres),
    spacingCm: String(plant.spacingCm),
    daysToHarvest: String(plant.daysToHarvest ?? ""),
    pairs: listPairEntries({ companions, antagonists, pairReasons }),
  };
}

export function getTipFormInput(tip: DailyTip | null): TipFormInput {
  if (!tip) return NEW_TIP_INPUT;

  const { id, ...fields } = tip;
  return fields;
}

export function getBadgeFormInput(badge: Badge | null): BadgeFormInput {
  if (!badge) return NEW_BADGE_INPUT;

  const { id, ...fields } = badge;
  return { ...fields, threshold: String(badge.threshold) };
}
