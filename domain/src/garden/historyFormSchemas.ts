import * as z from "@gharsa/libraries/zod";

import {
  type CalendarDate,
  createPastDateSchema,
  instantSchema,
} from "../calendar/schemas";
import { cleanMultilineText, cleanText } from "../text/cleanText";
import { isAmbiguousDecimal, parseDecimal } from "../text/parseDecimal";
import { convertEmptyToNull, limitTextLength } from "../text/textSchemas";
import type { ValidationMessage } from "../text/validationMessages";

import {
  CARE_TYPES,
  type CareLog,
  type GrowthEntry,
  HARVEST_UNITS,
  type HarvestUnit,
  MAX_HARVEST_QUANTITY,
  MAX_HEIGHT_CM,
  MAX_NOTE_LENGTH,
} from "./schemas";

export type CareLogFormValues = Pick<
  CareLog,
  "type" | "at" | "quantity" | "unit" | "note"
>;
export type CareLogFormInput = Pick<CareLog, "type" | "at"> & {
  quantity: string;
  unit: HarvestUnit;
  note: string;
};

export type GrowthEntryFormValues = Pick<
  GrowthEntry,
  "at" | "heightCm" | "note"
>;
export type GrowthEntryFormInput = Pick<GrowthEntry, "at"> & {
  heightCm: string;
  note: string;
  hasPhoto: boolean;
};

const noteTextSchema = z
  .string()
  .overwrite(cleanMultilineText)
  .check(limitTextLength(MAX_NOTE_LENGTH, "noteTooLong"));

function getNumberFormatError(text: string): ValidationMessage {
  return isAmbiguousDecimal(text) ? "numberAmbiguous" : "numberInvalid";
}

function getQuantityError(
  text: string,
  unit: HarvestUnit
): ValidationMessage | null {
  const quantity = parseDecimal(text);
  if (quantity === null) {
    return getNumberFormatError(text);
  }
  if (quantity === 0 || quantity > MAX_HARVEST_QUANTITY) {
    return "quantityOutOfRange";
  }
  return unit === "pieces" && !Number.isInteger(quantity)
    ? "piecesNotWhole"
    : null;
}

function getHeightError(text: string): ValidationMessage | null {
  const heightCm = parseDecimal(text);
  if (heightCm === null) {
    return getNumberFormatError(text);
  }
  return heightCm > MAX_HEIGHT_CM ? "heightOutOfRange" : null;
}

/** `getNow` is called at each validation, because the form can stay open. */
export function createCareLogFormSchema(
  getNow: () => number
): z.ZodType<CareLogFormValues, CareLogFormInput> {
  return z
    .object({
      type: z.enum(CARE_TYPES),
      at: instantSchema.refine(
        (at) => at <= getNow(),
        "dateInFuture" satisfies ValidationMessage
      ),
      quantity: z.string(),
      unit: z.enum(HARVEST_UNITS),
      note: noteTextSchema,
    })
    .superRefine(({ type, quantity, unit }, context) => {
      const message =
        type === "harvest" ? getQuantityError(quantity, unit) : null;
      if (message) {
        context.addIssue({ code: "custom", path: ["quantity"], message });
      }
    })
    .transform(({ type, at, quantity, unit, note }) => ({
      type,
      at,
      quantity: type === "harvest" ? parseDecimal(quantity) : null,
      unit: type === "harvest" ? unit : null,
      note: convertEmptyToNull(note),
    }));
}

/** An entry without a height, a photo or a note is reported on `heightCm`. */
export function createGrowthEntryFormSchema(
  today: CalendarDate
): z.ZodType<GrowthEntryFormValues, GrowthEntryFormInput> {
  return z
    .object({
      at: createPastDateSchema(today),
      heightCm: z
        .string()
        .overwrite(cleanText)
        .superRefine((text, context) => {
          const message = text === "" ? null : getHeightError(text);
          if (message) {
            context.addIssue({ code: "custom", message });
          }
        }),
      note: noteTextSchema,
      hasPhoto: z.boolean(),
    })
    .refine(
      ({ heightCm, note, hasPhoto }) =>
        heightCm !== "" || note !== "" || hasPhoto,
      {
        path: ["heightCm"],
        error: "growthEntryEmpty" satisfies ValidationMessage,
      }
    )
    .transform(({ at, heightCm, note }) => ({
      at,
      heightCm: parseDecimal(heightCm),
      note: convertEmptyToNull(note),
    }));
}
