import type { OrderStatus, ProductCategory } from "@gharsa/domain";

export const SHOP_PAGE_SIZE = 20;
/** Longer than for a local search, because each query costs document reads. */
export const SERVER_SEARCH_DELAY_MS = 300;

export interface ProductFilter {
  active?: true;
  category?: ProductCategory;
  catalogPlantId?: string;
  /** From `getProductQueryTerms`. */
  searchTerms?: string[];
  /** Lowest stock first. A search ignores it. */
  isLowStock?: boolean;
}

/** A status lists the oldest order first, and the others the newest. */
export type OrderFilter =
  { status: OrderStatus } | { userId: string } | { searchKey: string };
