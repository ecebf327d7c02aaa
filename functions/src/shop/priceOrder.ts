import {
  type CartLine,
  type DeliveryCity,
  getSubtotalMinor,
  type Order,
  type OrderItem,
  type ShopRequest,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";

import { enforceStock } from "./orderLines";

type PricedOrder = Pick<
  Order,
  "items" | "currency" | "deliveryFeeMinor" | "totalMinor" | "cityAr" | "cityEn"
>;

function createOrderItem({ product, qty }: CartLine): OrderItem {
  if (!product.active) {
    throw createCallableError(
      { code: "productUnavailable" },
      `Product ${product.id} is not active.`
    );
  }
  return {
    productId: product.id,
    qty,
    priceMinor: product.priceMinor,
    nameAr: product.nameAr,
    nameEn: product.nameEn,
    category: product.category,
    catalogPlantId: product.catalogPlantId,
    photoUrl: product.photos[0] ?? null,
  };
}

/** Prices the stored products, and throws unless the buyer saw that total. */
export function priceOrder(
  { cityId, expectedTotalMinor, expectedCurrency }: ShopRequest<"placeOrder">,
  lines: CartLine[],
  city: DeliveryCity | null
): PricedOrder {
  if (!city?.active) {
    throw createCallableError(
      { code: "cityNotServed" },
      `cityId ${cityId} is not an active delivery city.`
    );
  }
  const items = lines.map(createOrderItem);
  enforceStock(lines);

  const { currency, feeMinor } = city;
  if (lines.some(({ product }) => product.currency !== currency)) {
    throw createCallableError(
      { code: "currencyMismatch" },
      `Every product must be priced in ${currency}, the currency of cityId.`
    );
  }
  const totalMinor = getSubtotalMinor(lines) + feeMinor;
  if (totalMinor !== expectedTotalMinor || currency !== expectedCurrency) {
    throw createCallableError(
      { code: "totalChanged", totalMinor, currency },
      `totalMinor is ${totalMinor} ${currency}; expected ${expectedTotalMinor} ${expectedCurrency}.`
    );
  }
  return {
    items,
    currency,
    deliveryFeeMinor: feeMinor,
    totalMinor,
    cityAr: city.nameAr,
    cityEn: city.nameEn,
  };
}
