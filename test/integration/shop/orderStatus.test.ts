import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { HOUR_MS, NEXT_ORDER_STATUSES } from "@gharsa/domain";

import { getErrorDetails } from "../../support/createTestServer";

import { OPERATOR_UID, setUpShop } from "./setUpShop";

const shop = setUpShop();

describe("an order of 2 from a stock of 5", () => {
  let product;
  let order;

  beforeEach(async () => {
    product = await shop.saveProduct({ stock: 5 });
    order = await shop.placeOrder([[product, 2]]);
  });

  it.each([
    [[], 5],
    [["cancelled"], 5],
    [["confirmed"], 3],
    [["confirmed", "cancelled"], 5],
    [["confirmed", "out_for_delivery", "delivered"], 3],
    [["confirmed", "out_for_delivery", "refused"], 5],
    [["confirmed", "out_for_delivery", "cancelled"], 5],
  ])("after %j leaves a stock of %d", async (statuses, expectedStock) => {
    await shop.advanceOrder(order, ...statuses);

    expect(await shop.readStock(product)).toBe(expectedStock);
  });

  it("returns its stock once when it is refused twice", async () => {
    order = await shop.advanceOrder(order, "confirmed", "out_for_delivery");

    const refusedOrder = await shop.advanceOrder(order, "refused");

    expect(await shop.advanceOrder(order, "refused")).toEqual(refusedOrder);
    expect(await shop.readStock(product)).toBe(5);
  });

  it("cannot skip a status", async () => {
    expect(
      await getErrorDetails(shop.advanceOrder(order, "delivered"))
    ).toEqual({ code: "invalidInput", field: "status" });
  });

  it("cannot be cancelled once it is delivered", async () => {
    order = await shop.advanceOrder(
      order,
      "confirmed",
      "out_for_delivery",
      "delivered"
    );

    expect(
      await getErrorDetails(shop.advanceOrder(order, "cancelled"))
    ).toEqual({ code: "invalidInput", field: "status" });
  });

  it("refuses a change whose expectedStatus is stale", async () => {
    await shop.advanceOrder(order, "confirmed");

    expect(
      await getErrorDetails(shop.advanceOrder(order, "cancelled"))
    ).toEqual({ code: "orderStatusChanged" });
  });

  it("records who made each change and when", async () => {
    shop.getServer().advanceClock(HOUR_MS);

    const { history } = await shop.advanceOrder(order, "confirmed");

    expect(history).toEqual([
      { status: "placed", at: order.createdAt, operator: null },
      {
        status: "confirmed",
        at: order.createdAt + HOUR_MS,
        operator: { uid: OPERATOR_UID, name: "Karim" },
      },
    ]);
  });

  describe("at the door", () => {
    beforeEach(() => shop.advanceOrder(order, "confirmed", "out_for_delivery"));

    function deliverOrder(cashCollectedMinor) {
      return shop.callAsOperator("updateOrderStatus", {
        orderId: order.id,
        expectedStatus: "out_for_delivery",
        status: "delivered",
        cashCollectedMinor,
      });
    }

    it("records the cash collected beside the total", async () => {
      await deliverOrder(12_500);

      expect(await shop.readDocument(`orders/${order.id}`)).toMatchObject({
        totalMinor: 13_000,
        cashCollectedMinor: 12_500,
      });
    });

    it("cannot be delivered without the cash collected", async () => {
      expect(await getErrorDetails(deliverOrder(null))).toEqual({
        code: "invalidInput",
        field: "cashCollectedMinor",
      });
    });

    it("refuses a second delivery with another amount", async () => {
      await deliverOrder(13_000);

      expect(await getErrorDetails(deliverOrder(100))).toEqual({
        code: "orderStatusChanged",
      });
    });
  });

  it("can be cancelled by its buyer, and the retry succeeds", async () => {
    await shop.cancelOrder(order);

    expect((await shop.cancelOrder(order)).history).toMatchObject([
      { status: "placed" },
      { status: "cancelled", operator: null },
    ]);
  });

  it("cannot be cancelled by its buyer once it is confirmed", async () => {
    await shop.advanceOrder(order, "confirmed");

    expect(await getErrorDetails(shop.cancelOrder(order))).toEqual({
      code: "orderStatusChanged",
    });
  });

  it("cannot be cancelled by another user", async () => {
    expect(await getErrorDetails(shop.cancelOrder(order, "other"))).toEqual({
      code: "orderNotFound",
    });
  });

  it("has one winner when a cancellation races a confirmation", async () => {
    const results = await Promise.allSettled([
      shop.cancelOrder(order),
      shop.advanceOrder(order, "confirmed"),
    ]);

    expect([
      ["fulfilled", "rejected", "cancelled", 5],
      ["rejected", "fulfilled", "confirmed", 3],
    ]).toContainEqual([
      ...results.map(({ status }) => status),
      await shop.readStatus(order),
      await shop.readStock(product),
    ]);
  });
});

describe("a confirmation without enough stock for one line", () => {
  let pot;
  let order;
  let refusal;

  beforeAll(async () => {
    const tree = await shop.saveProduct({ nameEn: "Lemon tree", stock: 1 });
    pot = await shop.saveProduct({ stock: 10 });
    const firstOrder = await shop.placeOrder([[tree, 1]]);
    order = await shop.placeOrder([
      [pot, 1],
      [tree, 1],
    ]);
    await shop.advanceOrder(firstOrder, "confirmed");
    refusal = await getErrorDetails(shop.advanceOrder(order, "confirmed"));
  });

  it("names the shortage", () => {
    expect(refusal).toMatchObject({
      code: "stockInsufficient",
      shortages: [{ nameEn: "Lemon tree", qty: 1, stock: 0 }],
    });
  });

  it("leaves the order placed", async () => {
    expect(await shop.readStatus(order)).toBe("placed");
  });

  it("takes no stock for the other lines", async () => {
    expect(await shop.readStock(pot)).toBe(10);
  });
});

it("confirms exactly 5 of 20 concurrent orders from a stock of 5", async () => {
  const product = await shop.saveProduct({ stock: 5 });
  const orders = [];
  while (orders.length < 20) orders.push(await shop.placeOrder([[product, 1]]));

  const refusals = await Promise.all(
    orders.map((order) =>
      getErrorDetails(shop.advanceOrder(order, "confirmed"))
    )
  );

  const statuses = await Promise.all(orders.map(shop.readStatus));
  expect(statuses.filter((status) => status === "confirmed")).toHaveLength(5);
  expect(
    refusals.filter((refusal) => refusal?.code === "stockInsufficient")
  ).toHaveLength(15);
  expect(await shop.readStock(product)).toBe(0);
});

describe("over random order histories", () => {
  const INITIAL_STOCK = 6;
  const STOCK_HOLDING_STATUSES = ["confirmed", "out_for_delivery", "delivered"];

  const stepArbitrary = fc.record({
    action: fc.oneof(
      { arbitrary: fc.constant("advance"), weight: 5 },
      { arbitrary: fc.constant("place"), weight: 2 },
      { arbitrary: fc.constantFrom("cancel", "replay", "adjust"), weight: 3 }
    ),
    orderIndex: fc.nat(),
    statusIndex: fc.constantFrom(0, 0, 0, 1, 2),
    quantities: fc.tuple(fc.integer({ min: 1, max: 4 }), fc.nat({ max: 3 })),
    delta: fc.integer({ min: -4, max: 4 }),
  });

  /** Runs one step, and records in `state` only what the server accepted. */
  async function applyStep(state, step) {
    const { products, orders } = state;
    const orderIndex = step.orderIndex % orders.length;
    const order = orders[orderIndex];

    if (step.action === "adjust") {
      await shop.callAsOperator("adjustStock", {
        adjustmentId: randomUUID(),
        productId: products[0].id,
        delta: step.delta,
      });
      state.receivedUnits[0] += step.delta;
    } else if (step.action === "place" || !order) {
      const lines = products
        .map((product, index) => [product, step.quantities[index]])
        .filter(([, qty]) => qty > 0);
      orders.push(await shop.placeOrder(lines));
    } else if (step.action === "cancel") {
      orders[orderIndex] = await shop.cancelOrder(order);
    } else {
      // A replay starts from the previous status, as a stale screen does.
      const { status } =
        (step.action === "replay" && order.history.at(-2)) || order;
      const nextStatuses = NEXT_ORDER_STATUSES[status];
      orders[orderIndex] = await shop.advanceOrder(
        { ...order, status },
        nextStatuses[step.statusIndex % nextStatuses.length] ?? "cancelled"
      );
    }
  }

  async function countUnits(product, orders) {
    const statuses = await Promise.all(orders.map(shop.readStatus));
    const heldUnits = orders
      .filter((_order, index) =>
        STOCK_HOLDING_STATUSES.includes(statuses[index])
      )
      .flatMap(({ items }) => items)
      .filter(({ productId }) => productId === product.id)
      .reduce((unitCount, { qty }) => unitCount + qty, 0);
    return { heldUnits, stock: await shop.readStock(product) };
  }

  it("every unit is in stock or held by exactly one order", async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 25, maxLength: 25 }),
      async (steps) => {
        const state = {
          products: [
            await shop.saveProduct({ stock: INITIAL_STOCK }),
            await shop.saveProduct({ stock: INITIAL_STOCK }),
          ],
          receivedUnits: [INITIAL_STOCK, INITIAL_STOCK],
          orders: [],
        };
        for (const step of steps) await getErrorDetails(applyStep(state, step));

        for (const [index, product] of state.products.entries()) {
          const { stock, heldUnits } = await countUnits(product, state.orders);
          expect(stock).toBeGreaterThanOrEqual(0);
          expect(stock + heldUnits).toBe(state.receivedUnits[index]);
        }
      }
    );

    await fc.assert(property, { seed: 2027, numRuns: 6, endOnFailure: true });
  });
});
