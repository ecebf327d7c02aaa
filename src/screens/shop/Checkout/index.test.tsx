import { screen } from "@testing-library/react-native";

import {
  bringAppToForeground,
  fillField,
  openTab,
  pressControl,
  restartApp,
  runExternalEvent,
} from "@/test-utils";
import {
  buildOrder,
  CAIRO_DELIVERY,
  createFailingCallable,
  GIZA_DELIVERY,
  queryButton,
  renderShop,
  TOMATO_SEEDS,
} from "@/test-utils/shopFixtures";

async function openCheckout() {
  await pressControl(/^Cart/);
  await pressControl("Check out");
}

async function addSeedsAndOpenCheckout() {
  await pressControl("Add Tomato seeds to cart");
  await openCheckout();
}

async function renderFilledCheckout(data = {}) {
  const shop = await renderShop(data);
  const placeOrder = jest.fn().mockResolvedValue(buildOrder());
  shop.callables.placeOrder = placeOrder;
  await addSeedsAndOpenCheckout();
  await fillField("Phone", "٠١٠١٢٣٤٥٦٧٨");
  await fillField("Address", "12 Road 9");

  return {
    ...shop,
    placeOrder,
    submitWithFailure(details) {
      placeOrder.mockImplementationOnce(createFailingCallable(details));
      return pressControl("Place order");
    },
    listOrderIds: () => placeOrder.mock.calls.map(([{ orderId }]) => orderId),
  };
}

describe("the checkout", () => {
  it("sends the cart and the total with the chosen city's fee", async () => {
    const { placeOrder } = await renderFilledCheckout();
    await pressControl("City: Cairo");
    await pressControl("Giza", "radio");

    await pressControl("Place order");

    expect(placeOrder).toHaveBeenCalledWith({
      orderId: expect.any(String),
      items: [{ productId: "tomato-seeds", qty: 1 }],
      name: "Salma",
      phone: "01012345678",
      cityId: "giza",
      address: "12 Road 9",
      notes: "",
      expectedTotalMinor: 9500,
      expectedCurrency: "EGP",
    });
  });

  it("confirms with the order number and the cash to have ready", async () => {
    await renderFilledCheckout();

    await pressControl("Place order");

    expect(screen.getByText(/#482913/)).toBeOnTheScreen();
    expect(screen.getByText("130.00 EGP")).toBeOnTheScreen();
  });

  it("remembers the details after a restart", async () => {
    const { services } = await renderFilledCheckout();
    await pressControl("Place order");

    await restartApp(services);
    await openTab("Store");
    await addSeedsAndOpenCheckout();

    expect(screen.getByLabelText("Phone")).toHaveDisplayValue("٠١٠١٢٣٤٥٦٧٨");
  });

  it("keeps a draft when the buyer goes back", async () => {
    await renderFilledCheckout();

    await pressControl("Back");
    await pressControl("Check out");

    expect(screen.getByLabelText("Address")).toHaveDisplayValue("12 Road 9");
  });

  it("blocks an unserved city, and lists the served ones", async () => {
    const { placeOrder } = await renderFilledCheckout({
      cities: [{ ...CAIRO_DELIVERY, active: false }, GIZA_DELIVERY],
    });

    await pressControl("Place order");

    expect(
      screen.getByText("We do not deliver to Cairo. We deliver to: Giza.")
    ).toBeOnTheScreen();
    expect(placeOrder).not.toHaveBeenCalled();
  });

  it("says beside its button that the city is missing", async () => {
    await renderFilledCheckout({ cities: [GIZA_DELIVERY] });

    await pressControl("Place order");

    expect(
      screen.getByText("Choose your city above to place the order.")
    ).toBeOnTheScreen();
  });

  it("itemizes the total", async () => {
    await renderFilledCheckout();

    expect(screen.getByLabelText("1 item: 50.00 EGP")).toBeOnTheScreen();
    expect(screen.getByLabelText("Delivery: 30.00 EGP")).toBeOnTheScreen();
    expect(screen.getByLabelText("Total: 80.00 EGP")).toBeOnTheScreen();
  });

  it("says after a timeout that a retry cannot order twice", async () => {
    const { submitWithFailure } = await renderFilledCheckout();

    await submitWithFailure({ code: "timeout" });

    expect(screen.getByText(/will not be ordered twice/)).toBeOnTheScreen();
  });

  it("is disabled offline", async () => {
    const { services } = await renderFilledCheckout();

    await runExternalEvent(() => services.network.setValue(false));

    expect(queryButton("Place order")).toBeDisabled();
  });

  it("has the buyer accept a price that changed meanwhile", async () => {
    const { data, submitWithFailure } = await renderFilledCheckout();
    data.products = [{ ...TOMATO_SEEDS, priceMinor: 6000 }];
    await submitWithFailure({
      code: "totalChanged",
      totalMinor: 9000,
      currency: "EGP",
    });

    await pressControl("Review your cart");
    await pressControl("Accept changes");
    await pressControl("Check out");

    expect(screen.getByLabelText("Total: 90.00 EGP")).toBeOnTheScreen();
  });

  it("has the buyer accept a fee that changed meanwhile", async () => {
    const { data, placeOrder, submitWithFailure } =
      await renderFilledCheckout();
    data.cities = [{ ...CAIRO_DELIVERY, feeMinor: 4000 }];
    await submitWithFailure({
      code: "totalChanged",
      totalMinor: 9000,
      currency: "EGP",
    });

    await pressControl("Accept new total and order");

    expect(placeOrder.mock.lastCall[0].expectedTotalMinor).toBe(9000);
  });
});

describe("the order id", () => {
  it("is repeated after a timeout and a restart", async () => {
    const { services, submitWithFailure, listOrderIds } =
      await renderFilledCheckout();
    await submitWithFailure({ code: "timeout" });

    await restartApp(services);
    await openTab("Store");
    await openCheckout();
    await pressControl("Place order");

    const [firstId] = listOrderIds();
    expect(listOrderIds()).toEqual([firstId, firstId]);
  });

  it("is new for the same cart after a placed order", async () => {
    const { placeOrder } = await renderFilledCheckout();
    await pressControl("Place order");
    await pressControl("Close");

    await addSeedsAndOpenCheckout();
    await pressControl("Place order");

    const [[firstRequest], [secondRequest]] = placeOrder.mock.calls;
    expect(secondRequest.items).toEqual(firstRequest.items);
    expect(secondRequest.orderId).not.toBe(firstRequest.orderId);
  });

  it("is replaced once the buyer is told that it made an order", async () => {
    const { submitWithFailure, listOrderIds } = await renderFilledCheckout();
    await submitWithFailure({ code: "orderIdUsed", orderNumber: "111222" });
    await screen.findByText(/An earlier attempt went through.*#111222/);

    await pressControl("Place order");

    expect(new Set(listOrderIds()).size).toBe(2);
  });

  it("lets the cart point out an order whose response was lost", async () => {
    const { data, submitWithFailure, listOrderIds } =
      await renderFilledCheckout();
    await submitWithFailure({ code: "timeout" });
    data.orders = [buildOrder(["placed"], { id: listOrderIds()[0] })];

    await pressControl("Back");
    await bringAppToForeground();

    expect(
      screen.getByText(/went through as order.*#482913/)
    ).toBeOnTheScreen();
  });
});
