import * as z from "@gharsa/libraries/zod";

import { instantSchema } from "../calendar/schemas";
import { mediaUrlSchema } from "../media/schemas";
import { cleanMultilineText } from "../text/cleanText";
import { parsePhoneNumber } from "../text/parsePhoneNumber";
import { limitTextLength } from "../text/textSchemas";
import type { ValidationMessage } from "../text/validationMessages";

import { currencySchema } from "./money";
import { ORDER_STATUSES } from "./orderStatus";
import { productSchema, shopIdSchema, shopNameSchema } from "./productSchemas";

export const MAX_LINE_QUANTITY = 20;
export const MAX_ORDER_LINES = 30;
export const MAX_OPEN_ORDERS = 5;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_ORDER_NOTES_LENGTH = 300;

export const orderStatusSchema = z.enum(ORDER_STATUSES);

export const deliveryDetailsSchema = z.object({
  name: shopNameSchema,
  phone: z
    .string()
    .overwrite((phone) => parsePhoneNumber(phone) ?? "")
    .min(1, "phoneInvalid" satisfies ValidationMessage),
  cityId: shopIdSchema,
  address: z
    .string()
    .overwrite(cleanMultilineText)
    .min(1, "addressRequired" satisfies ValidationMessage)
    .check(limitTextLength(MAX_ADDRESS_LENGTH, "addressTooLong")),
  notes: z
    .string()
    .overwrite(cleanMultilineText)
    .check(limitTextLength(MAX_ORDER_NOTES_LENGTH, "orderNotesTooLong")),
});
export type DeliveryDetails = z.infer<typeof deliveryDetailsSchema>;

/** A product as it was when the order was placed. */
const orderItemSchema = productSchema
  .pick({
    nameAr: true,
    nameEn: true,
    category: true,
    catalogPlantId: true,
    priceMinor: true,
  })
  .extend({
    productId: shopIdSchema,
    qty: z.int(),
    photoUrl: mediaUrlSchema.nullable(),
  });
export type OrderItem = z.infer<typeof orderItemSchema>;

const statusChangeSchema = z.object({
  status: orderStatusSchema,
  at: instantSchema,
  /** Null if the buyer made the change. */
  operator: z
    .object({ uid: z.string().nullable(), name: z.string().nullable() })
    .nullable(),
});
export type OrderStatusChange = z.infer<typeof statusChangeSchema>;

export const orderSchema = z.object({
  id: z.string(),
  /** Six digits, for the buyer to quote on the phone. */
  number: z.string(),
  /** Null, with empty contact fields, once the buyer's account is deleted. */
  userId: z.string().nullable(),
  name: z.string(),
  phone: z.string(),
  address: z.string(),
  notes: z.string(),
  cityId: shopIdSchema,
  cityAr: z.string(),
  cityEn: z.string(),
  items: z.array(orderItemSchema),
  currency: currencySchema,
  deliveryFeeMinor: z.int(),
  /** The items and the delivery fee. */
  totalMinor: z.int(),
  cashCollectedMinor: z.int().nullable(),
  status: orderStatusSchema,
  /** Oldest first, starting with `placed`. */
  history: z.array(statusChangeSchema),
  createdAt: instantSchema,
  statusChangedAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;
