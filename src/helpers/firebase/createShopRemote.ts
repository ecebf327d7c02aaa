import {
  collection,
  documentId,
  FieldPath,
  orderBy,
  query,
  type QueryConstraint,
  where,
} from "firebase/firestore/lite";

import {
  COLLECTION_PATHS,
  type DeliveryCity,
  deliveryCitySchema,
  type InstantRange,
  isOrderOpen,
  LOW_STOCK_THRESHOLD,
  OPEN_ORDER_STATUSES,
  type Order,
  orderSchema,
  type OrderStatus,
  type Product,
  productSchema,
} from "@gharsa/domain";

import {
  type OrderFilter,
  type ProductFilter,
  SHOP_PAGE_SIZE,
} from "../shop/filters";

import { buildPageConstraints } from "./buildPageConstraints";
import type { FirebaseClient } from "./createFirebaseClient";
import {
  readDocument,
  readDocumentCount,
  readDocuments,
} from "./readDocuments";

export interface ShopRemote {
  /** `cursor` is the last item of the previous page. */
  fetchProductPage(
    filter: ProductFilter,
    cursor: Product | null
  ): Promise<Product[]>;
  /** Takes 1 to 30 ids, and omits those that do not exist. */
  fetchProductsById(productIds: string[]): Promise<Product[]>;
  /** Includes the cities that are no longer served. */
  fetchDeliveryCities(): Promise<DeliveryCity[]>;
  fetchOrderPage(filter: OrderFilter, cursor: Order | null): Promise<Order[]>;
  fetchOrder(orderId: string): Promise<Order | null>;
  /** Newest first. */
  fetchOpenOrders(userId: string): Promise<Order[]>;
  /** The orders that were delivered or refused during `range`. */
  fetchDeliveryAttempts(range: InstantRange): Promise<Order[]>;
  countOrders(status: OrderStatus): Promise<number>;
}

function buildProductConstraints(
  { searchTerms = [], isLowStock, ...fields }: ProductFilter,
  cursor: Product | null
): QueryConstraint[] {
  const page = { cursor, pageSize: SHOP_PAGE_SIZE };
  const equalities = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => where(field, "==", value));

  if (searchTerms.length > 0) {
    // Any order other than by id would need a composite index for each term.
    return [
      ...equalities,
      ...searchTerms.map((term) =>
        where(new FieldPath("searchTerms", term), "==", true)
      ),
      ...buildPageConstraints([], "asc", page),
    ];
  }
  if (isLowStock) {
    return [
      ...equalities,
      where("stock", "<=", LOW_STOCK_THRESHOLD),
      ...buildPageConstraints(["stock"], "asc", page),
    ];
  }
  return [...equalities, ...buildPageConstraints(["createdAt"], "desc", page)];
}

function buildOrderConstraints(
  filter: OrderFilter,
  cursor: Order | null
): QueryConstraint[] {
  const page = { cursor, pageSize: SHOP_PAGE_SIZE };
  if ("status" in filter) {
    // Open orders are a queue, and finished ones a history.
    const direction = isOrderOpen(filter.status) ? "asc" : "desc";
    return [
      where("status", "==", filter.status),
      ...buildPageConstraints(["createdAt"], direction, page),
    ];
  }
  return [
    "userId" in filter
      ? where("userId", "==", filter.userId)
      : where("searchKeys", "array-contains", filter.searchKey),
    ...buildPageConstraints(["createdAt"], "desc", page),
  ];
}

export function createShopRemote({
  firestore,
}: Pick<FirebaseClient, "firestore">): ShopRemote {
  const products = collection(firestore, COLLECTION_PATHS.products);
  const orders = collection(firestore, COLLECTION_PATHS.orders);
  const cities = collection(firestore, COLLECTION_PATHS.deliveryCities);

  function readProducts(constraints: QueryConstraint[]): Promise<Product[]> {
    return readDocuments(query(products, ...constraints), productSchema);
  }

  function readOrders(constraints: QueryConstraint[]): Promise<Order[]> {
    return readDocuments(query(orders, ...constraints), orderSchema);
  }

  return {
    fetchProductPage: (filter, cursor) =>
      readProducts(buildProductConstraints(filter, cursor)),
    fetchProductsById: (productIds) =>
      readProducts([where(documentId(), "in", productIds)]),
    fetchDeliveryCities: () => readDocuments(cities, deliveryCitySchema),
    fetchOrderPage: (filter, cursor) =>
      readOrders(buildOrderConstraints(filter, cursor)),
    fetchOrder: (orderId) =>
      readDocument(firestore, `${orders.path}/${orderId}`, orderSchema),
    fetchOpenOrders: (userId) =>
      readOrders([
        where("userId", "==", userId),
        where("status", "in", OPEN_ORDER_STATUSES),
        orderBy("createdAt", "desc"),
      ]),
    fetchDeliveryAttempts: ({ start, end }) =>
      readOrders([
        where("status", "in", ["delivered", "refused"]),
        where("statusChangedAt", ">=", start),
        where("statusChangedAt", "<", end),
      ]),
    countOrders: (status) =>
      readDocumentCount(query(orders, where("status", "==", status))),
  };
}
