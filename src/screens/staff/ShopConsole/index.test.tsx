import {
  screen,
  waitForElementToBeRemoved,
} from "@testing-library/react-native";
import { Linking } from "react-native";

import {
  bringAppToForeground,
  fillField,
  pressControl,
  TEST_NOW,
} from "@/test-utils";
import {
  buildOrder,
  createFailingCallable,
  queryButton,
  renderAppWithShop,
  renderShopConsole,
} from "@/test-utils/shopFixtures";
import { UTC_DAY_MS } from "@gharsa/domain";

const OUT_FOR_DELIVERY = ["placed", "confirmed", "out_for_delivery"];
const ORDER_ACTIONS = [
  "Confirm order",
  "Send out for delivery",
  "Mark as delivered",
  "Refused at the door",
  "Cancel order",
];

async function renderOrder(statuses, overrides = {}) {
  const order = buildOrder(statuses, overrides);
  const shop = await renderShopConsole({ orders: [order] });
  shop.callables.updateOrderStatus = jest.fn(({ status }) =>
    buildOrder([...statuses, status])
  );
  await fillField("Order number or phone", order.number);
  await waitForElementToBeRemoved(() => screen.queryByText(/^Cash collected/));
  await pressControl(/#482913/);
  return shop;
}

describe("access", () => {
  it("is not offered to a gardener", async () => {
    await renderAppWithShop();

    await pressControl("Profile");

    expect(queryButton("Store console")).not.toBeOnTheScreen();
  });

  it("ends at a revoked operator's next call", async () => {
    const { services, callables } = await renderOrder(["placed"]);
    services.backend.auth.refreshRole.mockResolvedValue(null);
    callables.updateOrderStatus = createFailingCallable({ code: "forbidden" });

    await pressControl("Confirm order");

    expect(screen.getByText("For store operators only")).toBeOnTheScreen();
  });
});

describe("the order list", () => {
  it("lists the chosen status", async () => {
    await renderShopConsole({ orders: [buildOrder(["placed", "confirmed"])] });
    await screen.findByText("No orders here");

    await pressControl("Confirmed (1)", "radio");

    expect(screen.getByText("Salma Hassan")).toBeOnTheScreen();
  });

  it("finds an order of any status by its phone number", async () => {
    await renderShopConsole({ orders: [buildOrder(["placed", "cancelled"])] });

    await fillField("Order number or phone", "+٢٠ ١٠١ ٢٣٤ ٥٦٧٨");

    expect(await screen.findByText("Salma Hassan")).toBeOnTheScreen();
  });

  it("sums up an earlier day", async () => {
    const statusChangedAt = TEST_NOW - UTC_DAY_MS;
    await renderShopConsole({
      orders: [
        buildOrder(["delivered"], { statusChangedAt }),
        buildOrder(["delivered"], { statusChangedAt, currency: "JOD" }),
        buildOrder(["refused"], { statusChangedAt }),
        buildOrder(["delivered"]),
      ],
    });

    await pressControl("Previous day");

    for (const text of [
      "130.00 EGP",
      "13.000 JOD",
      "2 delivered",
      "1 refused",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe("an order", () => {
  it.each([
    ["placed", ["Confirm order", "Cancel order"]],
    [
      "out_for_delivery",
      ["Mark as delivered", "Refused at the door", "Cancel order"],
    ],
    ["delivered", []],
  ])("that is %s offers only %j", async (status, expectedActions) => {
    await renderOrder([status]);

    expect(ORDER_ACTIONS.filter(queryButton)).toEqual(expectedActions);
  });

  it("names who made each change, and when", async () => {
    await renderOrder(["placed", "confirmed"]);

    expect(screen.getByText("Today, 8:00 am · Buyer")).toBeOnTheScreen();
    expect(screen.getByText("Today, 8:00 am · Karim")).toBeOnTheScreen();
  });

  it("isolates the phone number as left-to-right text", async () => {
    await renderOrder(["placed"], { phone: "+201012345678" });

    expect(screen.getByText("\u2066+201012345678\u2069")).toBeOnTheScreen();
  });

  it("offers the next action once it is confirmed", async () => {
    await renderOrder(["placed"]);

    await pressControl("Confirm order");

    expect(queryButton("Send out for delivery")).toBeOnTheScreen();
  });

  it("names the shortage that stopped its confirmation", async () => {
    const { callables } = await renderOrder(["placed"]);
    callables.updateOrderStatus = createFailingCallable({
      code: "stockInsufficient",
      shortages: [{ nameAr: "", nameEn: "Tomato seeds", qty: 2, stock: 1 }],
    });

    await pressControl("Confirm order");

    expect(
      screen.getByText("Not enough Tomato seeds: 2 ordered, 1 in stock.")
    ).toBeOnTheScreen();
  });

  it("is delivered with the cash that the operator typed", async () => {
    const { callables } = await renderOrder(OUT_FOR_DELIVERY);
    await pressControl("Mark as delivered");
    await fillField("Cash collected", "١٢٥٫٥");
    await screen.findByText("4.50 EGP less than the total.");

    await pressControl("Record delivery");

    expect(callables.updateOrderStatus.mock.calls).toMatchObject([
      [{ status: "delivered", cashCollectedMinor: 12_550 }],
    ]);
  });

  it("shows its delivery although the refetch fails", async () => {
    const { services } = await renderOrder(OUT_FOR_DELIVERY);
    services.backend.shopRemote.fetchOrder = createFailingCallable({
      code: "unreachable",
    });

    await pressControl("Mark as delivered");
    await pressControl("Record delivery");

    expect(screen.getByLabelText(/^Paid in cash/)).toBeOnTheScreen();
  });

  it("shows another operator's change after its own", async () => {
    const { data } = await renderOrder(["placed"]);
    await pressControl("Confirm order");
    data.orders = [buildOrder(OUT_FOR_DELIVERY)];

    await bringAppToForeground();

    expect(queryButton("Mark as delivered")).toBeOnTheScreen();
  });

  it("is cancelled only from the status that the operator saw", async () => {
    const { callables, data } = await renderOrder(["placed"]);
    await pressControl("Cancel order");
    data.orders = [buildOrder(OUT_FOR_DELIVERY)];
    await bringAppToForeground();

    await pressControl("Yes, cancel it");

    expect(callables.updateOrderStatus.mock.calls).toMatchObject([
      [{ expectedStatus: "placed" }],
    ]);
  });

  it("is refused after a confirmation", async () => {
    const { callables } = await renderOrder(OUT_FOR_DELIVERY);
    await pressControl("Refused at the door");

    await pressControl("Yes, it was refused");

    expect(callables.updateOrderStatus.mock.calls).toMatchObject([
      [{ expectedStatus: "out_for_delivery", status: "refused" }],
    ]);
  });

  it.each([
    ["Call", /^tel:01012345678$/],
    ["Map", /\?q=Villa%20%233%20%26%204%2C%20Cairo$/],
  ])("has a %s link", async (name, expectedUrl) => {
    await renderOrder(["placed"], { address: "Villa #3\n& 4" });

    await pressControl(name);

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringMatching(expectedUrl)
    );
  });
});
