import * as z from "@gharsa/libraries/zod";

import { currencySchema } from "./money";
import {
  deliveryDetailsSchema,
  MAX_LINE_QUANTITY,
  MAX_ORDER_LINES,
  type Order,
  orderStatusSchema,
} from "./orderSchemas";
import { NEXT_ORDER_STATUSES } from "./orderStatus";
import {
  deliveryCitySchema,
  MAX_STOCK_DELTA,
  productFieldsSchema,
  shopIdSchema,
} from "./productSchemas";

const requestLineSchema = z.object({
  productId: shopIdSchema,
  qty: z.int().min(1).max(MAX_LINE_QUANTITY),
});
type RequestLine = z.infer<typeof requestLineSchema>;

function mergeDuplicateLines(lines: RequestLine[]): RequestLine[] {
  const quantities = new Map<string, number>();
  for (const { productId, qty } of lines) {
    quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  }
  return [...quantities].map(([productId, qty]) => ({ productId, qty }));
}

export const shopRequestSchemas = {
  placeOrder: deliveryDetailsSchema.extend({
    /** Made by the client, and repeated by each retry. */
    orderId: z.uuid(),
    items: z
      .array(requestLineSchema)
      .transform(mergeDuplicateLines)
      .pipe(z.array(requestLineSchema).min(1).max(MAX_ORDER_LINES)),
    /** The total that the buyer saw, with the delivery fee. */
    expectedTotalMinor: z.int(),
    expectedCurrency: currencySchema,
  }),
  cancelOrder: z.object({
    orderId: z.uuid(),
    expectedStatus: z.literal("placed"),
  }),
  updateOrderStatus: z
    .object({
      orderId: z.uuid(),
      expectedStatus: orderStatusSchema,
      status: orderStatusSchema.exclude(["placed"]),
      cashCollectedMinor: z.int().min(0).nullable().default(null),
    })
    .refine(
      ({ expectedStatus, status }) =>
        NEXT_ORDER_STATUSES[expectedStatus].includes(status),
      { path: ["status"], error: "status cannot follow expectedStatus." }
    )
    .refine(
      ({ status, cashCollectedMinor }) =>
        (status === "delivered") === (cashCollectedMinor !== null),
      {
        path: ["cashCollectedMinor"],
        error: 'Required if status is "delivered", and forbidden otherwise.',
      }
    ),
  saveProduct: productFieldsSchema.extend({
    /** Ignored if the product exists. */
    initialStock: z.int().min(0).max(MAX_STOCK_DELTA),
    /** As in `ContentSaveRequest`. */
    expected: productFieldsSchema.nullable().default(null),
  }),
  adjustStock: z.object({
    /** Made by the client, and repeated by each retry. */
    adjustmentId: z.uuid(),
    productId: shopIdSchema,
    delta: z.int().min(-MAX_STOCK_DELTA).max(MAX_STOCK_DELTA),
  }),
  saveDeliveryCity: deliveryCitySchema.extend({
    /** As in `saveProduct`. */
    expected: deliveryCitySchema.nullable().default(null),
  }),
};

/** A request as its handler receives it. */
export type ShopRequest<Name extends keyof typeof shopRequestSchemas> =
  z.output<(typeof shopRequestSchemas)[Name]>;

export interface ShopResponses {
  placeOrder: Order;
  cancelOrder: Order;
  updateOrderStatus: Order;
  saveProduct: null;
  adjustStock: { stock: number };
  saveDeliveryCity: null;
}

const stockShortageSchema = z.object({
  nameAr: z.string(),
  nameEn: z.string(),
  qty: z.number(),
  stock: z.number(),
});

/** Each `code` has a text in src/i18n/<language>/shopErrors.ts. */
export const shopErrorSchemas = [
  z.object({
    code: z.literal("totalChanged"),
    totalMinor: z.number(),
    currency: currencySchema,
  }),
  z.object({
    code: z.literal("stockInsufficient"),
    shortages: z.array(stockShortageSchema),
  }),
  z.object({ code: z.literal("orderIdUsed"), orderNumber: z.string() }),
  z.object({
    code: z.enum([
      "productUnavailable",
      "cityNotServed",
      "currencyMismatch",
      "tooManyOpenOrders",
      "orderNotFound",
      "orderStatusChanged",
      "productPhotoMissing",
      "stockBelowZero",
      "adjustmentIdUsed",
      "cityNameTaken",
    ]),
  }),
] as const satisfies z.ZodObject[];
