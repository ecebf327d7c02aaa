import * as z from "@gharsa/libraries/zod";

import { calendarDateSchema } from "../calendar/schemas";

export const PLANT_CATEGORIES = [
  "vegetable",
  "herb",
  "fruit",
  "flower",
  "houseplant",
  "succulent",
] as const;
export type PlantCategory = (typeof PLANT_CATEGORIES)[number];

export const SUN_NEEDS = ["full", "partial", "shade"] as const;
export type SunNeed = (typeof SUN_NEEDS)[number];

export const CLIMATES = ["hotArid", "mediterranean", "temperate"] as const;
export type Climate = (typeof CLIMATES)[number];

export const SEASONS = ["spring", "summer", "autumn", "winter"] as const;
export type Season = (typeof SEASONS)[number];

export const WEATHER_CONDITIONS = ["hot", "cold", "humid", "rainy"] as const;
export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];

/** In display order. `pruning` covers the harvest of an edible plant. */
export const GUIDE_SECTIONS = [
  "watering",
  "light",
  "soil",
  "feeding",
  "pruning",
  "propagation",
  "problems",
] as const;
export type GuideSection = (typeof GUIDE_SECTIONS)[number];

export const MIN_BASE_WATER_DAYS = 1;
export const MAX_BASE_WATER_DAYS = 30;
export const MAX_PLANT_NAME_LENGTH = 80;
export const MAX_PARAGRAPH_LENGTH = 1000;
export const MAX_TIP_LENGTH = 160;

export const baseWaterDaysSchema = z
  .int()
  .min(MIN_BASE_WATER_DAYS)
  .max(MAX_BASE_WATER_DAYS);

/** A slug, such as `sweet-pepper`, or a UUID. */
export const catalogIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);

const nameSchema = z.string().min(1).max(MAX_PLANT_NAME_LENGTH);
const paragraphSchema = z.string().min(1).max(MAX_PARAGRAPH_LENGTH);
const toleranceSchema = z.enum(["low", "medium", "high"]);
const toxicitySchema = z.enum(["toxic", "nonToxic", "unknown"]);
export type Toxicity = z.infer<typeof toxicitySchema>;

const plantGuideSchema = z.record(
  z.enum(["summary", ...GUIDE_SECTIONS]),
  paragraphSchema
);
export type PlantGuide = z.infer<typeof plantGuideSchema>;

const catalogPhotoSchema = z.strictObject({
  /** The file's name on Wikimedia Commons, or the URL of an editor's upload. */
  fileName: z.string().min(1),
  author: z.string().min(1),
  license: z.string().min(1),
  /** Absent until the photo has been copied into the app's media storage. */
  url: z.string().optional(),
});
export type CatalogPhoto = z.infer<typeof catalogPhotoSchema>;

export const pairReasonSchema = z.strictObject({
  reasonAr: paragraphSchema,
  reasonEn: paragraphSchema,
});

export const catalogPlantSchema = z.strictObject({
  id: catalogIdSchema,
  nameAr: nameSchema,
  nameEn: nameSchema,
  scientificName: nameSchema,
  synonymsAr: z.array(nameSchema),
  synonymsEn: z.array(nameSchema),
  category: z.enum(PLANT_CATEGORIES),
  difficulty: z.enum(["easy", "moderate", "hard"]),
  /** Days between waterings in a large pot and mild weather. */
  baseWaterDays: baseWaterDaysSchema,
  sun: z.enum(SUN_NEEDS),
  /** The range in which the plant grows well. */
  minTempC: z.int().min(-10).max(30),
  maxTempC: z.int().min(15).max(50),
  heatTolerance: toleranceSchema,
  saltTolerance: toleranceSchema,
  minPotLitres: z.number().positive().max(500),
  spacingCm: z.int().positive().max(1500),
  /** From sowing or planting out. Null for ornamentals and for trees. */
  daysToHarvest: z.int().positive().max(1000).nullable(),
  humanToxicity: toxicitySchema,
  petToxicity: toxicitySchema,
  /** Months (1-12) to sow or plant in the northern hemisphere. */
  sowingMonths: z.record(z.enum(CLIMATES), z.array(z.int().min(1).max(12))),
  photos: z.array(catalogPhotoSchema),
  guideAr: plantGuideSchema,
  guideEn: plantGuideSchema,
  companions: z.array(catalogIdSchema),
  antagonists: z.array(catalogIdSchema),
  /** One entry for each id in `companions` and `antagonists`. */
  pairReasons: z.record(catalogIdSchema, pairReasonSchema),
  /** An unpublished plant is not listed, but gardens that have it still work. */
  published: z.boolean(),
});
export type CatalogPlant = z.infer<typeof catalogPlantSchema>;

/** Drops `updatedAt`, and any field that a later release has added. */
export const storedCatalogPlantSchema = catalogPlantSchema.strip();

/** An empty list sets no condition. */
export const dailyTipSchema = z.strictObject({
  id: catalogIdSchema,
  /** Null for a tip in the rotation. */
  date: calendarDateSchema.nullable(),
  textAr: z.string().min(1).max(MAX_TIP_LENGTH),
  textEn: z.string().min(1).max(MAX_TIP_LENGTH),
  seasons: z.array(z.enum(SEASONS)),
  weatherConditions: z.array(z.enum(WEATHER_CONDITIONS)),
  categories: z.array(z.enum(PLANT_CATEGORIES)),
  plantIds: z.array(catalogIdSchema),
});
export type DailyTip = z.infer<typeof dailyTipSchema>;
