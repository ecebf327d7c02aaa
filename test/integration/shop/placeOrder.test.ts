import crypto, { randomUUID } from "node:crypto";
import { inspect } from "node:util";

import * as logger from "firebase-functions/logger";

import {
  buildProduct,
  CAIRO_DELIVERY,
} from "../../../domain/src/test-utils/shop";
import { getErrorDetails } from "../../support/createTestServer";

import { setUpShop } from "./setUpShop";

jest.mock("firebase-functions/logger");

const shop = setUpShop();
let seeds;
let uid;

beforeEach(async () => {
  seeds = await shop.saveProduct({ priceMinor: 5000, stock: 50 });
  uid = randomUUID();
});
afterEach(() => jest.restoreAllMocks());

function getRefusal(lines, overrides = {}) {
  return getErrorDetails(shop.placeOrder(lines, { uid, ...overrides }));
}

async function countOrders() {
  const orders = shop.getServer().firestore.collection("orders");
  return (await orders.where("userId", "==", uid).get()).size;
}

async function placeOrders(orderCount) {
  const orders = [];
  while (orders.length < orderCount) {
    orders.push(await shop.placeOrder([[seeds, 1]], { uid }));
  }
  return orders;
}

async function saveCity(overrides) {
  const id = randomUUID();
  const city = { ...CAIRO_DELIVERY, id, nameAr: id, nameEn: id, ...overrides };
  await shop.callAsOperator("saveDeliveryCity", city);
  return id;
}

describe("pricing", () => {
  it("adds the city's fee to the stored prices", async () => {
    expect(await shop.placeOrder([[seeds, 2]])).toMatchObject({
      status: "placed",
      items: [{ productId: seeds.id, qty: 2, priceMinor: 5000 }],
      deliveryFeeMinor: 3000,
      totalMinor: 13_000,
      currency: "EGP",
    });
  });

  it("places no order after a price rose from 50 to 60", async () => {
    await shop.saveProduct({ ...seeds, priceMinor: 6000 });

    expect(await getRefusal([[seeds, 1]])).toEqual({
      code: "totalChanged",
      totalMinor: 9000,
      currency: "EGP",
    });
    expect(await countOrders()).toBe(0);
  });

  it("places the order once the buyer accepts the new total", async () => {
    const orderId = randomUUID();
    const repricedSeeds = await shop.saveProduct({
      ...seeds,
      priceMinor: 6000,
    });
    await getRefusal([[seeds, 1]], { orderId });

    const order = await shop.placeOrder([[repricedSeeds, 1]], { uid, orderId });

    expect(order.totalMinor).toBe(9000);
  });

  it("refuses an equal total in another currency", async () => {
    expect(
      await getRefusal([[seeds, 1]], { expectedCurrency: "JOD" })
    ).toMatchObject({ code: "totalChanged" });
  });

  it("refuses two currencies in one order", async () => {
    const dinarProduct = await shop.saveProduct({ currency: "JOD" });

    expect(
      await getRefusal([
        [seeds, 1],
        [dinarProduct, 1],
      ])
    ).toEqual({ code: "currencyMismatch" });
  });

  it("keeps the names and prices that the order was placed with", async () => {
    const { id } = await shop.placeOrder([[seeds, 1]]);

    await shop.saveProduct({ ...seeds, nameEn: "Renamed", priceMinor: 9900 });

    expect((await shop.readDocument(`orders/${id}`)).items).toMatchObject([
      { nameEn: "Tomato seeds", priceMinor: 5000 },
    ]);
  });
});

describe("a repeated orderId", () => {
  let attempt;
  let firstOrder;

  beforeEach(async () => {
    attempt = { uid, orderId: randomUUID() };
    firstOrder = await shop.placeOrder([[seeds, 1]], attempt);
  });

  it("returns the first order", async () => {
    expect(await shop.placeOrder([[seeds, 1]], attempt)).toEqual(firstOrder);
    expect(await countOrders()).toBe(1);
  });

  it("returns the first order after its product was withdrawn", async () => {
    await shop.saveProduct({ ...seeds, active: false });

    expect(await shop.placeOrder([[seeds, 1]], attempt)).toEqual(firstOrder);
  });

  it.each([
    ["quantity", 2, {}],
    ["address", 1, { address: "7 Tahrir Street" }],
  ])("is refused with another %s", async (_field, qty, overrides) => {
    expect(
      await getRefusal([[seeds, qty]], { ...attempt, ...overrides })
    ).toEqual({ code: "orderIdUsed", orderNumber: firstOrder.number });
  });

  it("is refused once the first order is cancelled", async () => {
    await shop.cancelOrder(firstOrder);

    expect(await getRefusal([[seeds, 1]], attempt)).toMatchObject({
      code: "orderIdUsed",
    });
  });

  it("is refused for another user", async () => {
    expect(
      await getRefusal([[seeds, 1]], { ...attempt, uid: "other" })
    ).toEqual({ code: "forbidden" });
  });
});

describe("lines", () => {
  it("merges two lines of one product", async () => {
    const { items } = await shop.placeOrder([
      [seeds, 2],
      [seeds, 3],
    ]);

    expect(items).toMatchObject([{ productId: seeds.id, qty: 5 }]);
  });

  it.each([[[15, 15]], [[21]], [[0]], [[1.5]], [[5, -1]]])(
    "refuses the quantities %j of one product",
    async (quantities) => {
      const lines = quantities.map((qty) => [seeds, qty]);

      expect(await getRefusal(lines)).toEqual({
        code: "invalidInput",
        field: expect.stringMatching(/^items\.\d\.qty$/),
      });
    }
  );

  it.each([0, 31])("refuses %d lines", async (lineCount) => {
    const lines = Array.from({ length: lineCount }, (_line, index) => [
      buildProduct({ id: `product-${index}` }),
      1,
    ]);

    expect(await getRefusal(lines)).toEqual({
      code: "invalidInput",
      field: "items",
    });
  });

  it("refuses more than the stock", async () => {
    const product = await shop.saveProduct({ stock: 3 });

    expect(await getRefusal([[product, 4]])).toMatchObject({
      code: "stockInsufficient",
      shortages: [{ qty: 4, stock: 3 }],
    });
  });

  it("refuses an inactive product", async () => {
    const product = await shop.saveProduct({ active: false });

    expect(await getRefusal([[product, 1]])).toEqual({
      code: "productUnavailable",
    });
  });

  it("refuses an unknown product", async () => {
    expect(await getRefusal([[buildProduct({ id: "unknown" }), 1]])).toEqual({
      code: "productUnavailable",
    });
  });
});

describe("delivery details", () => {
  it("stores a phone number typed in Arabic digits in ASCII", async () => {
    const order = await shop.placeOrder([[seeds, 1]], { phone: "٠١٠١٢٣٤٥٦٧٨" });

    expect(order.phone).toBe("01012345678");
  });

  it("refuses an unknown city", async () => {
    expect(await getRefusal([[seeds, 1]], { cityId: "aswan" })).toEqual({
      code: "cityNotServed",
    });
  });

  it("refuses a city that is no longer served", async () => {
    const cityId = await saveCity({ active: false });

    expect(await getRefusal([[seeds, 1]], { cityId })).toEqual({
      code: "cityNotServed",
    });
  });

  it("logs no phone number or address from placement to delivery", async () => {
    const logFunctions = [
      ...Object.values(logger).filter(jest.isMockFunction),
      ...["log", "info", "warn", "error"].map((method) =>
        jest.spyOn(console, method)
      ),
    ];

    const order = await shop.placeOrder([[seeds, 1]]);
    await shop.advanceOrder(
      order,
      "confirmed",
      "out_for_delivery",
      "delivered"
    );

    const logText = JSON.stringify(logFunctions.map(({ mock }) => mock.calls));
    expect(logText).not.toMatch(/01012345678|Maadi/);
  });

  it("keeps a refused phone number and its address out of the error", async () => {
    const error = await shop
      .placeOrder([[seeds, 1]], { phone: "0109876", address: "7 Tahrir" })
      .catch((reason) => reason);

    expect(error.details).toEqual({ code: "invalidInput", field: "phone" });
    expect(inspect(error)).not.toMatch(/0109876|Tahrir/);
  });
});

describe("the limit of open orders", () => {
  it("refuses a sixth order", async () => {
    await placeOrders(5);

    expect(await getRefusal([[seeds, 1]])).toEqual({
      code: "tooManyOpenOrders",
    });
  });

  it("does not count a cancelled order", async () => {
    const [firstOrder] = await placeOrders(5);
    await shop.cancelOrder(firstOrder);

    expect(await getRefusal([[seeds, 1]])).toBeNull();
  });

  it("holds when two requests race for the fifth order", async () => {
    await placeOrders(4);

    await Promise.all([getRefusal([[seeds, 1]]), getRefusal([[seeds, 1]])]);

    expect(await countOrders()).toBe(5);
  });
});

it("makes one order of a double tap", async () => {
  const attempt = { uid, orderId: randomUUID() };

  const [firstOrder, secondOrder] = await Promise.all([
    shop.placeOrder([[seeds, 1]], attempt),
    shop.placeOrder([[seeds, 1]], attempt),
  ]);

  expect(secondOrder).toEqual(firstOrder);
  expect(await countOrders()).toBe(1);
});

it("draws another order number when the first is taken", async () => {
  const { number } = await shop.placeOrder([[seeds, 1]]);
  const randomInt = jest
    .spyOn(crypto, "randomInt")
    .mockReturnValueOnce(Number(number));

  const order = await shop.placeOrder([[seeds, 1]]);

  expect(randomInt).toHaveBeenCalledTimes(2);
  expect(order.number).toMatch(/^\d{6}$/);
  expect(order.number).not.toBe(number);
});
