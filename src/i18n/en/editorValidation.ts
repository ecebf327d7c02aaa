import {
  catalogPlantSchema,
  MAX_BADGE_THRESHOLD,
  MAX_PLANT_NAME_LENGTH,
  MAX_PLANT_SYNONYMS,
} from "@gharsa/domain";

const {
  baseWaterDays,
  daysToHarvest,
  maxTempC,
  minPotLitres,
  minTempC,
  spacingCm,
} = catalogPlantSchema.shape;

export const editorValidation = {
  contentRequired: "Fill this in.",
  contentTooLong: "Too long. Shorten it to the limit shown above.",
  synonymsTooLong: `Use up to ${MAX_PLANT_SYNONYMS} names of up to ${MAX_PLANT_NAME_LENGTH} characters, with commas between them.`,
  photosTooMany: "There are too many photos. Remove the ones you do not need.",
  waterDaysOutOfRange: `Enter a whole number from ${baseWaterDays.minValue} to ${baseWaterDays.maxValue}.`,
  minTempOutOfRange: `Enter a whole number from ${minTempC.minValue} to ${minTempC.maxValue}.`,
  maxTempOutOfRange: `Enter a whole number from ${maxTempC.minValue} to ${maxTempC.maxValue}.`,
  temperatureRangeReversed: "This must be above the lowest temperature.",
  potSizeOutOfRange: `Enter a number above 0 and up to ${minPotLitres.maxValue}.`,
  spacingOutOfRange: `Enter a whole number from 1 to ${spacingCm.maxValue}.`,
  harvestDaysOutOfRange: `Enter a whole number from 1 to ${daysToHarvest.unwrap().maxValue}, or leave it empty.`,
  thresholdOutOfRange: `Enter a whole number from 1 to ${MAX_BADGE_THRESHOLD}.`,
};
