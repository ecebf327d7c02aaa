import { cartLineSchema } from "@gharsa/domain";
import * as z from "@gharsa/libraries/zod";

import { readSetting, writeSetting } from "../settings/storage";

const draftTextSchema = z.string().default("");

const storedCartSchema = z
  .object({
    // Lines that this release cannot parse must not stop the app from opening.
    lines: z.array(cartLineSchema).catch([]),
    /** The checkout form as it was left, valid or not. */
    deliveryDetails: z
      .object({
        name: draftTextSchema,
        phone: draftTextSchema,
        cityId: draftTextSchema,
        address: draftTextSchema,
        notes: draftTextSchema,
      })
      .prefault({}),
    /** The id of a `placeOrder` request that has not been seen to succeed. */
    pendingOrderId: z.string().nullable().default(null),
  })
  .prefault({ lines: [] });

export type StoredCart = z.infer<typeof storedCartSchema>;

export const EMPTY_CART = storedCartSchema.parse(undefined);

export function readCart(uid: string): Promise<StoredCart> {
  return readSetting(`cart/${uid}`, storedCartSchema);
}

export function writeCart(uid: string, cart: StoredCart): Promise<void> {
  return writeSetting(`cart/${uid}`, cart);
}
