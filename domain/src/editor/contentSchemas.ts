import * as z from "@gharsa/libraries/zod";

import { badgeSchema, MAX_BADGE_TITLE_LENGTH } from "../achievements/badges";
import {
  catalogIdSchema,
  catalogPlantSchema,
  dailyTipSchema,
  GUIDE_SECTIONS,
  MAX_PARAGRAPH_LENGTH,
  MAX_PLANT_NAME_LENGTH,
  MAX_TIP_LENGTH,
} from "../catalog/schemas";
import { cleanMultilineText, cleanText } from "../text/cleanText";
import { limitTextLength } from "../text/textSchemas";
import type { ValidationMessage } from "../text/validationMessages";

// What an editor may save: the stored schemas, with cleaned text and bounded lists.

export const MAX_PLANT_PHOTOS = 6;
export const MAX_PLANT_SYNONYMS = 30;
export const MAX_PHOTO_CREDIT_LENGTH = 160;
/** Of a plant's neighbours, and of the plants that a tip is for. */
export const MAX_LINKED_PLANTS = 100;
const MAX_PHOTO_SOURCE_LENGTH = 2000;

function createTextSchema(
  maxLength: number,
  normalizeText = cleanText
): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .min(1, "contentRequired" satisfies ValidationMessage)
    .check(limitTextLength(maxLength, "contentTooLong"));
}

function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

const plantNameSchema = createTextSchema(MAX_PLANT_NAME_LENGTH);
const paragraphSchema = createTextSchema(
  MAX_PARAGRAPH_LENGTH,
  cleanMultilineText
);
const guideSchema = z.record(
  z.enum(["summary", ...GUIDE_SECTIONS]),
  paragraphSchema
);
const synonymsSchema = z
  .array(
    z
      .string()
      .overwrite(cleanText)
      .min(1)
      .check(limitTextLength(MAX_PLANT_NAME_LENGTH, "synonymsTooLong"))
  )
  .overwrite(removeDuplicates)
  .max(MAX_PLANT_SYNONYMS, "synonymsTooLong" satisfies ValidationMessage);
const linkedPlantIdsSchema = z.array(catalogIdSchema).max(MAX_LINKED_PLANTS);
const { sowingMonths } = catalogPlantSchema.shape;

export const editedPairReasonSchema = z.strictObject({
  reasonAr: paragraphSchema,
  reasonEn: paragraphSchema,
});

export const editedPlantSchema = catalogPlantSchema.extend({
  nameAr: plantNameSchema,
  nameEn: plantNameSchema,
  scientificName: plantNameSchema,
  synonymsAr: synonymsSchema,
  synonymsEn: synonymsSchema,
  sowingMonths: z.record(
    sowingMonths.keyType,
    sowingMonths.valueType.overwrite(removeDuplicates)
  ),
  photos: z
    .array(
      z.strictObject({
        fileName: z.string().min(1).max(MAX_PHOTO_SOURCE_LENGTH),
        author: createTextSchema(MAX_PHOTO_CREDIT_LENGTH),
        license: createTextSchema(MAX_PHOTO_CREDIT_LENGTH),
        url: z.string().max(MAX_PHOTO_SOURCE_LENGTH).optional(),
      })
    )
    .max(MAX_PLANT_PHOTOS, "photosTooMany" satisfies ValidationMessage),
  guideAr: guideSchema,
  guideEn: guideSchema,
  companions: linkedPlantIdsSchema,
  antagonists: linkedPlantIdsSchema,
  pairReasons: z.record(catalogIdSchema, editedPairReasonSchema),
});

export const temperatureRangeCheck = z.refine<{
  minTempC: number;
  maxTempC: number;
}>(({ minTempC, maxTempC }) => minTempC < maxTempC, {
  path: ["maxTempC"],
  error: "temperatureRangeReversed" satisfies ValidationMessage,
});

const { seasons, weatherConditions, categories } = dailyTipSchema.shape;

export const editedTipSchema = dailyTipSchema.extend({
  textAr: createTextSchema(MAX_TIP_LENGTH),
  textEn: createTextSchema(MAX_TIP_LENGTH),
  seasons: seasons.overwrite(removeDuplicates),
  weatherConditions: weatherConditions.overwrite(removeDuplicates),
  categories: categories.overwrite(removeDuplicates),
  plantIds: linkedPlantIdsSchema,
});

export const editedBadgeSchema = badgeSchema.extend({
  titleAr: createTextSchema(MAX_BADGE_TITLE_LENGTH),
  titleEn: createTextSchema(MAX_BADGE_TITLE_LENGTH),
});
