import * as z from "@gharsa/libraries/zod";

import { catalogIdSchema } from "../catalog/schemas";
import { cleanText } from "../text/cleanText";
import { isAmbiguousDecimal, parseDecimal } from "../text/parseDecimal";
import type { ValidationMessage } from "../text/validationMessages";

import {
  editedBadgeSchema,
  editedPairReasonSchema,
  editedPlantSchema,
  editedTipSchema,
  temperatureRangeCheck,
} from "./contentSchemas";
import { buildPairFields, PAIR_RELATIONS } from "./plantPairs";

/** A hyphen, an en dash or a minus sign. */
const MINUS_PREFIX = /^[-\u2013\u2212]/;
/** Latin and Arabic commas and semicolons, and line breaks. */
const LIST_SEPARATOR = /[,;\u060C\u061B\n]/;

/** Null if `text` is empty, and NaN if it is not a number. */
function parseSignedNumber(text: string): number | null {
  if (text === "") return null;
  const magnitude = parseDecimal(text.replace(MINUS_PREFIX, "")) ?? NaN;
  return MINUS_PREFIX.test(text) && magnitude !== 0 ? -magnitude : magnitude;
}

function createNumberFieldSchema<Value extends number | null>(
  valueSchema: z.ZodType<Value>,
  rangeMessage: ValidationMessage
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = valueSchema.safeParse(parseSignedNumber(cleanText(text)));
    if (result.success) return result.data;

    const message: ValidationMessage = isAmbiguousDecimal(text)
      ? "numberAmbiguous"
      : rangeMessage;
    context.addIssue({ code: "custom", message });
    return z.NEVER;
  });
}

const plantShape = editedPlantSchema.shape;

const synonymsFieldSchema = z
  .string()
  .transform((text) => [
    ...new Set(text.split(LIST_SEPARATOR).map(cleanText).filter(Boolean)),
  ])
  // Not a pipe, which would report an item's path instead of the field's.
  .refine(
    (names) => plantShape.synonymsEn.safeParse(names).success,
    "synonymsTooLong" satisfies ValidationMessage
  );

export const catalogPlantFormSchema = editedPlantSchema
  .omit({ id: true, companions: true, antagonists: true, pairReasons: true })
  .extend({
    synonymsAr: synonymsFieldSchema,
    synonymsEn: synonymsFieldSchema,
    baseWaterDays: createNumberFieldSchema(
      plantShape.baseWaterDays,
      "waterDaysOutOfRange"
    ),
    minTempC: createNumberFieldSchema(plantShape.minTempC, "minTempOutOfRange"),
    maxTempC: createNumberFieldSchema(plantShape.maxTempC, "maxTempOutOfRange"),
    minPotLitres: createNumberFieldSchema(
      plantShape.minPotLitres,
      "potSizeOutOfRange"
    ),
    spacingCm: createNumberFieldSchema(
      plantShape.spacingCm,
      "spacingOutOfRange"
    ),
    daysToHarvest: createNumberFieldSchema(
      plantShape.daysToHarvest,
      "harvestDaysOutOfRange"
    ),
    pairs: z.array(
      editedPairReasonSchema.extend({
        plantId: catalogIdSchema,
        relation: z.enum(PAIR_RELATIONS),
      })
    ),
  })
  .check(temperatureRangeCheck)
  .transform(({ pairs, ...fields }) => ({
    ...fields,
    ...buildPairFields(pairs),
  }));
export type CatalogPlantFormInput = z.input<typeof catalogPlantFormSchema>;

export const tipFormSchema = editedTipSchema.omit({ id: true });
export type TipFormInput = z.input<typeof tipFormSchema>;

export const badgeFormSchema = editedBadgeSchema.omit({ id: true }).extend({
  threshold: createNumberFieldSchema(
    editedBadgeSchema.shape.threshold,
    "thresholdOutOfRange"
  ),
});
export type BadgeFormInput = z.input<typeof badgeFormSchema>;
