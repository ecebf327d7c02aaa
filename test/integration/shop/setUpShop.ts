import { randomUUID } from "node:crypto";

import type { Order, Product } from "@gharsa/domain";

import {
  buildProduct,
  CAIRO_DELIVERY,
  DELIVERY_DETAILS,
} from "../../../domain/src/test-utils/shop";
import { createShopFunctions } from "../../../functions/src/shop/createShopFunctions";
import {
  createTestServer,
  runCallable,
  type TestServer,
} from "../../support/createTestServer";

export const OPERATOR_UID = "karim";

type Lines = [product: Product, qty: number][];

/** A request for delivery to Cairo, with the total that `lines` add up to. */
function buildOrderRequest(lines: Lines, overrides = {}) {
  return {
    ...DELIVERY_DETAILS,
    orderId: randomUUID(),
    items: lines.map(([{ id }, qty]) => ({ productId: id, qty })),
    expectedTotalMinor: lines.reduce(
      (total, [{ priceMinor }, qty]) => total + priceMinor * qty,
      CAIRO_DELIVERY.feeMinor
    ),
    expectedCurrency: "EGP",
    ...overrides,
  };
}

/** One in-process server for a test file, with an operator and a served city. */
export function setUpShop() {
  let server: TestServer;

  function callAsUser(uid: string, name: string, request: unknown) {
    return runCallable(createShopFunctions(server)[name], request, { uid });
  }

  function callAsOperator(name: string, request: unknown) {
    return callAsUser(OPERATOR_UID, name, request);
  }

  const readDocument = (path: string) => server.readDocument(path);

  async function saveProduct(overrides: Partial<Product> = {}) {
    const product = buildProduct({ id: randomUUID(), ...overrides });
    const expected = await readDocument(`products/${product.id}`);
    const request = { ...product, initialStock: product.stock, expected };
    await callAsOperator("saveProduct", request);
    return product;
  }

  /** Applies `statuses` in sequence, starting from the status in `order`. */
  async function advanceOrder(order: Order, ...statuses: string[]) {
    let currentOrder = order;
    for (const status of statuses) {
      currentOrder = await callAsOperator("updateOrderStatus", {
        orderId: order.id,
        expectedStatus: currentOrder.status,
        status,
        cashCollectedMinor: status === "delivered" ? order.totalMinor : null,
      });
    }
    return currentOrder;
  }

  beforeAll(async () => {
    server = createTestServer();
    await server.createUser("store", OPERATOR_UID);
    await server.firestore
      .doc(`users/${OPERATOR_UID}`)
      .set({ displayName: "Karim" });
    await callAsOperator("saveDeliveryCity", CAIRO_DELIVERY);
  });
  afterAll(() => server.closeConnections());

  return {
    getServer: () => server,
    callAsUser,
    callAsOperator,
    createUser: (role: string | null) => server.createUser(role),
    readDocument,
    saveProduct,
    advanceOrder,
    readStock: async ({ id }: Product) =>
      (await readDocument(`products/${id}`)).stock,
    readStatus: async ({ id }: Order) =>
      (await readDocument(`orders/${id}`)).status,
    /** Without `uid`, the buyer is a new user. */
    placeOrder: (
      lines: Lines,
      { uid = randomUUID(), ...overrides }: Record<string, unknown> = {}
    ) => callAsUser(uid, "placeOrder", buildOrderRequest(lines, overrides)),
    cancelOrder: ({ id, userId }: Order, uid = userId) =>
      callAsUser(uid, "cancelOrder", { orderId: id, expectedStatus: "placed" }),
  };
}
