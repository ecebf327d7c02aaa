import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { fillField, openTab, pressControl, pullToRefresh } from "@/test-utils";
import {
  buildProduct,
  CAIRO_DELIVERY,
  queryButton,
} from "@/test-utils/shopFixtures";

import { DELIVERY_DETAILS } from "../../domain/src/test-utils/shop";
import { createEmulatorOperator } from "../support/createEmulatorOperator";
import { launchOnEmulators } from "../support/launchOnEmulators";

const product = {
  ...buildProduct({
    id: randomUUID(),
    nameAr: "بذور بامية",
    nameEn: "Okra seeds",
    catalogPlantId: "okra",
  }),
  initialStock: 100,
};
let operator;

beforeAll(async () => {
  operator = await createEmulatorOperator();
  await operator.backend.callFunction("saveDeliveryCity", CAIRO_DELIVERY);
  await operator.backend.callFunction("saveProduct", product);
});

afterAll(async () => {
  await operator.backend.callFunction("saveProduct", {
    ...product,
    active: false,
    expected: product,
  });
  await operator.closeConnections();
});

async function launchShop() {
  const account = await launchOnEmulators();
  await openTab("Store");
  return account;
}

async function openCheckout() {
  await pressControl("Add Okra seeds to cart");
  await pressControl(/^Cart/);
  await pressControl("Check out");
}

async function placeOrder() {
  await openCheckout();
  await fillField("Phone", "+20 (101) 234-5678");
  await fillField("Address", "12 Road 9, Maadi");
  await pressControl("Place order");
  await screen.findByText("Cash to have ready");
}

it("caps 25 of one product at 20", async () => {
  await launchShop();
  await pressControl("Okra seeds");
  for (let qty = 1; qty < 5; qty += 1) await pressControl("Increase");

  for (let qty = 0; qty < 25; qty += 5) await pressControl("Add to cart");

  expect(screen.getByText("20 in your cart")).toBeOnTheScreen();
  expect(
    screen.getByText("One order takes at most 20 of each product.")
  ).toBeOnTheScreen();
});

it("shows cash on delivery as the only payment", async () => {
  await launchShop();

  await openCheckout();

  expect(await screen.findByText("Cash on delivery")).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).not.toBeOnTheScreen();
});

it("lists a new order as placed in My orders", async () => {
  await launchShop();
  await placeOrder();

  await pressControl("Close");
  await pressControl("My orders");

  expect(await screen.findByText("Placed")).toBeOnTheScreen();
});

it("cancels a placed order", async () => {
  await launchShop();
  await placeOrder();
  await pressControl("Track order");

  await pressControl("Cancel order");
  await pressControl("Yes, cancel it");

  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
});

it("offers no Cancel once the order is confirmed", async () => {
  const { uid, backend } = await launchShop();
  await placeOrder();
  await pressControl("Track order");
  const [order] = await backend.shopRemote.fetchOpenOrders(uid);

  await operator.backend.callFunction("updateOrderStatus", {
    orderId: order.id,
    expectedStatus: "placed",
    status: "confirmed",
  });
  await pullToRefresh();

  expect(
    await screen.findByText("We are packing your order")
  ).toBeOnTheScreen();
  expect(queryButton("Cancel order")).not.toBeOnTheScreen();
});

it("lists finished orders newest first for the operator", async () => {
  const orderIds = [randomUUID(), randomUUID()];
  const { callFunction, shopRemote } = operator.backend;
  for (const orderId of orderIds) {
    await callFunction("placeOrder", {
      ...DELIVERY_DETAILS,
      orderId,
      items: [{ productId: product.id, qty: 1 }],
      expectedTotalMinor: product.priceMinor + CAIRO_DELIVERY.feeMinor,
      expectedCurrency: product.currency,
    });
    await callFunction("cancelOrder", { orderId, expectedStatus: "placed" });
  }

  const orders = await shopRemote.fetchOrderPage({ status: "cancelled" }, null);

  expect(
    orders.map(({ id }) => id).filter((id) => orderIds.includes(id))
  ).toEqual([orderIds[1], orderIds[0]]);
});
