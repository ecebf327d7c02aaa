import * as z from "@gharsa/libraries/zod";

import { cleanText } from "../text/cleanText";
import { normalizeDigits } from "../text/normalizeDigits";
import type { ValidationMessage } from "../text/validationMessages";

import { type Currency, currencySchema, parseAmount } from "./money";
import { type DeliveryDetails, deliveryDetailsSchema } from "./orderSchemas";
import {
  deliveryCitySchema,
  MAX_STOCK_DELTA,
  productFieldsSchema,
} from "./productSchemas";

interface AmountFields {
  amount: string;
  currency: Currency;
}

/** A refinement, so that its error shows together with those of other fields. */
function checkAmount(
  { amount, currency }: AmountFields,
  context: z.RefinementCtx
): void {
  const result = parseAmount(amount, currency);
  if (typeof result === "string") {
    context.addIssue({ code: "custom", path: ["amount"], message: result });
  }
}

/** Only for fields that have passed `checkAmount`. */
function getAmountMinor({ amount, currency }: AmountFields): number {
  return Number(parseAmount(amount, currency));
}

/** Digits only: `1.000` could mean one unit or a thousand. */
const unitCountSchema = z
  .string()
  .overwrite((text) => normalizeDigits(cleanText(text)))
  .refine(
    (text) => /^\d+$/.test(text) && Number(text) <= MAX_STOCK_DELTA,
    "unitCountInvalid" satisfies ValidationMessage
  );

export function createCheckoutFormSchema(
  servedCityIds: string[]
): z.ZodType<DeliveryDetails, DeliveryDetails> {
  return deliveryDetailsSchema.extend({
    cityId: z
      .string()
      .refine(
        (cityId) => servedCityIds.includes(cityId),
        "deliveryCityRequired" satisfies ValidationMessage
      ),
  });
}

export const productFormSchema = productFieldsSchema
  .omit({ id: true, priceMinor: true })
  .extend({ amount: z.string(), initialStock: unitCountSchema })
  .superRefine(checkAmount)
  .refine(({ amount, currency }) => parseAmount(amount, currency) !== 0, {
    path: ["amount"],
    error: "priceZero" satisfies ValidationMessage,
  })
  .transform(({ amount, ...fields }) => ({
    ...fields,
    priceMinor: getAmountMinor({ ...fields, amount }),
    initialStock: Number(fields.initialStock),
    catalogPlantId: fields.category === "pots" ? null : fields.catalogPlantId,
  }));
export type ProductFormInput = z.input<typeof productFormSchema>;

export const deliveryCityFormSchema = deliveryCitySchema
  .omit({ id: true, feeMinor: true })
  .extend({ amount: z.string() })
  .superRefine(checkAmount)
  .transform(({ amount, ...fields }) => ({
    ...fields,
    feeMinor: getAmountMinor({ ...fields, amount }),
  }));
export type DeliveryCityFormInput = z.input<typeof deliveryCityFormSchema>;

export const cashFormSchema = z
  .object({ amount: z.string(), currency: currencySchema })
  .superRefine(checkAmount)
  .transform((fields) => ({ cashCollectedMinor: getAmountMinor(fields) }));

export const stockFormSchema = z
  .object({ direction: z.enum(["add", "remove"]), unitCount: unitCountSchema })
  .transform(({ direction, unitCount }) => ({
    delta: direction === "add" ? Number(unitCount) : -Number(unitCount),
  }));
