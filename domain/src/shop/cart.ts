import * as z from "@gharsa/libraries/zod";

import { MAX_LINE_QUANTITY, MAX_ORDER_LINES } from "./orderSchemas";
import { type Product, productSchema } from "./productSchemas";

export const cartLineSchema = z.object({
  /** As the buyer last accepted it. It also draws the line offline. */
  product: productSchema,
  qty: z.int(),
});
export type CartLine = z.infer<typeof cartLineSchema>;

export type CartLimit = "quantity" | "stock" | "lineCount" | "currency";

export interface CartUpdate {
  lines: CartLine[];
  /** Why fewer units were added than requested, or null if all were. */
  limit: CartLimit | null;
}

export type CartChange =
  | { kind: "unavailable" | "soldOut" | "stockReduced"; product: Product }
  | { kind: "priceChanged"; product: Product; previousPriceMinor: number };

export interface CartReview {
  /** What can be ordered now, at the current prices. */
  lines: CartLine[];
  changes: CartChange[];
}

export function getMaxQuantity({ active, stock }: Product): number {
  return active ? Math.min(stock, MAX_LINE_QUANTITY) : 0;
}

/** The limit that `getMaxQuantity` applies to `product`. */
export function getQuantityLimit({ stock }: Product): "quantity" | "stock" {
  return stock < MAX_LINE_QUANTITY ? "stock" : "quantity";
}

export function getSubtotalMinor(lines: CartLine[]): number {
  return lines.reduce(
    (subtotal, { product, qty }) => subtotal + product.priceMinor * qty,
    0
  );
}

export function countUnits(lines: { qty: number }[]): number {
  return lines.reduce((unitCount, { qty }) => unitCount + qty, 0);
}

/** Adds as many of `qty` units as the limits of one order allow. */
export function addCartLine(
  lines: CartLine[],
  { product, qty }: CartLine
): CartUpdate {
  const existingLine = lines.find((line) => line.product.id === product.id);
  const otherLines = lines.filter((line) => line !== existingLine);
  const maxQuantity = getMaxQuantity(product);
  if (maxQuantity === 0) {
    return { lines, limit: "stock" };
  }
  if (otherLines.some((line) => line.product.currency !== product.currency)) {
    return { lines, limit: "currency" };
  }
  if (otherLines.length >= MAX_ORDER_LINES) {
    return { lines, limit: "lineCount" };
  }

  const requestedQuantity = (existingLine?.qty ?? 0) + qty;
  const newLine = { product, qty: Math.min(requestedQuantity, maxQuantity) };
  return {
    lines: existingLine
      ? lines.map((line) => (line === existingLine ? newLine : line))
      : [...lines, newLine],
    limit: requestedQuantity > maxQuantity ? getQuantityLimit(product) : null,
  };
}

/** Compares `savedLines` with the products as the server has them now. */
export function reviewCart(
  savedLines: CartLine[],
  currentProducts: Product[]
): CartReview {
  const lines: CartLine[] = [];
  const changes: CartChange[] = [];

  for (const { product: savedProduct, qty } of savedLines) {
    const product = currentProducts.find(({ id }) => id === savedProduct.id);
    // In another currency, it cannot share an order with the other lines.
    if (!product?.active || product.currency !== savedProduct.currency) {
      changes.push({ kind: "unavailable", product: savedProduct });
      continue;
    }
    if (product.stock === 0) {
      changes.push({ kind: "soldOut", product });
      continue;
    }
    if (product.stock < qty) {
      changes.push({ kind: "stockReduced", product });
    }
    if (product.priceMinor !== savedProduct.priceMinor) {
      const previousPriceMinor = savedProduct.priceMinor;
      changes.push({ kind: "priceChanged", product, previousPriceMinor });
    }
    lines.push({ product, qty: Math.min(qty, product.stock) });
  }
  return { lines, changes };
}
