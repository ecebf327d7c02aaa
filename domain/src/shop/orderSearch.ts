import { normalizeDigits } from "../text/normalizeDigits";

import type { Order } from "./orderSchemas";

/**
 * A phone number ends the same way with a trunk prefix and with a country
 * code. The shortest such ending, in Lebanon, has seven digits.
 */
const MAX_PHONE_SUFFIX_LENGTH = 7;
const PHONE_SUFFIX_LENGTHS = [4, 5, 6, MAX_PHONE_SUFFIX_LENGTH];

export function buildOrderSearchKeys({
  number,
  phone,
}: Pick<Order, "number" | "phone">): string[] {
  return [
    number,
    ...PHONE_SUFFIX_LENGTHS.map((length) => phone.slice(-length)),
  ];
}

/** The key of the orders that `query`, an order or phone number, refers to. */
export function getOrderQueryKey(query: string): string {
  return normalizeDigits(query)
    .replace(/\D/g, "")
    .slice(-MAX_PHONE_SUFFIX_LENGTH);
}
