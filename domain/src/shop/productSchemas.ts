import * as z from "@gharsa/libraries/zod";

import { instantSchema } from "../calendar/schemas";
import { catalogIdSchema } from "../catalog/schemas";
import { mediaUrlSchema } from "../media/schemas";
import { cleanMultilineText, cleanText } from "../text/cleanText";
import { limitTextLength } from "../text/textSchemas";
import type { ValidationMessage } from "../text/validationMessages";

import { amountMinorSchema, currencySchema } from "./money";

export const PRODUCT_CATEGORIES = ["seeds", "plants", "pots"] as const;
export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

export const MAX_SHOP_NAME_LENGTH = 60;
export const MAX_PRODUCT_DESCRIPTION_LENGTH = 1000;
export const MAX_PRODUCT_PHOTOS = 5;
export const MAX_STOCK_DELTA = 100_000;
/** A stock of this many units or fewer is low. */
export const LOW_STOCK_THRESHOLD = 5;

/** The id of a product or a delivery city: a slug or a UUID. */
export const shopIdSchema = catalogIdSchema;

/** The name of a product, a delivery city or a recipient. */
export const shopNameSchema = z
  .string()
  .overwrite(cleanText)
  .min(1, "shopNameRequired" satisfies ValidationMessage)
  .check(limitTextLength(MAX_SHOP_NAME_LENGTH, "shopNameTooLong"));

const descriptionSchema = z
  .string()
  .overwrite(cleanMultilineText)
  .check(
    limitTextLength(MAX_PRODUCT_DESCRIPTION_LENGTH, "productDescriptionTooLong")
  );

/** What an operator edits. The stock changes only by a delta. */
export const productFieldsSchema = z.object({
  id: shopIdSchema,
  nameAr: shopNameSchema,
  nameEn: shopNameSchema,
  descriptionAr: descriptionSchema,
  descriptionEn: descriptionSchema,
  category: z.enum(PRODUCT_CATEGORIES),
  catalogPlantId: catalogIdSchema.nullable(),
  priceMinor: amountMinorSchema.positive(),
  currency: currencySchema,
  photos: z
    .array(mediaUrlSchema)
    .max(MAX_PRODUCT_PHOTOS, "photosTooMany" satisfies ValidationMessage)
    .overwrite((urls) => [...new Set(urls)]),
  active: z.boolean(),
});
export type ProductFields = z.infer<typeof productFieldsSchema>;

export const productSchema = productFieldsSchema.extend({
  stock: z.int().min(0),
  createdAt: instantSchema,
});
export type Product = z.infer<typeof productSchema>;

export const deliveryCitySchema = z.object({
  id: shopIdSchema,
  nameAr: shopNameSchema,
  nameEn: shopNameSchema,
  feeMinor: amountMinorSchema,
  currency: currencySchema,
  active: z.boolean(),
});
export type DeliveryCity = z.infer<typeof deliveryCitySchema>;
