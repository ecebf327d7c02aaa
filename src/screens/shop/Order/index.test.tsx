import { screen } from "@testing-library/react-native";

import { pressControl } from "@/test-utils";
import {
  buildOrder,
  createFailingCallable,
  queryButton,
  renderShop,
  TOMATO_SEEDS,
} from "@/test-utils/shopFixtures";

describe("an order", () => {
  const OUT_FOR_DELIVERY = ["placed", "confirmed", "out_for_delivery"];
  const DELIVERED = [...OUT_FOR_DELIVERY, "delivered"];

  async function renderOrder(statuses, data = {}) {
    const shop = await renderShop({ orders: [buildOrder(statuses)], ...data });
    await pressControl("My orders");
    await pressControl(/#482913/);
    return shop;
  }

  it("shows on the Store tab while it is active", async () => {
    await renderShop({ orders: [buildOrder(OUT_FOR_DELIVERY)] });

    expect(queryButton("Your order is on its way")).toHaveTextContent(
      /Have 130.00 EGP ready/
    );
  });

  it("shows the time of each status that it has reached", async () => {
    await renderOrder(["placed", "confirmed"]);

    expect(screen.getAllByText("Today, 8:00 am")).toHaveLength(2);
  });

  it.each([
    [["placed", "confirmed"], "Step 2 of 4: Confirmed"],
    [["placed", "cancelled"], "Step 2 of 2: Cancelled"],
  ])("with the history %j is at %j", async (statuses, expectedLabel) => {
    await renderOrder(statuses);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it("shows the cash to have ready while it is open", async () => {
    await renderOrder(OUT_FOR_DELIVERY);

    expect(
      screen.getByLabelText("Cash to have ready: 130.00 EGP")
    ).toBeOnTheScreen();
  });

  it("asks for no cash once it is refused", async () => {
    await renderOrder([...OUT_FOR_DELIVERY, "refused"]);

    expect(screen.queryByText("Cash to have ready")).not.toBeOnTheScreen();
  });

  it("says why a cancellation lost to a confirmation", async () => {
    const { callables, data } = await renderOrder(["placed"]);
    data.orders = [buildOrder(["placed", "confirmed"])];
    callables.cancelOrder = createFailingCallable({
      code: "orderStatusChanged",
    });

    await pressControl("Cancel order");
    await pressControl("Yes, cancel it");

    expect(screen.getByText(/moved to another status/)).toBeOnTheScreen();
  });

  it("shows its cancellation although the refetch fails", async () => {
    const { services, callables } = await renderOrder(["placed"]);
    callables.cancelOrder = () => buildOrder(["placed", "cancelled"]);
    services.backend.shopRemote.fetchOrder = createFailingCallable({
      code: "unreachable",
    });

    await pressControl("Cancel order");
    await pressControl("Yes, cancel it");

    expect(screen.getByText("This order was cancelled")).toBeOnTheScreen();
  });

  it("offers no Add to garden before its delivery", async () => {
    await renderOrder(OUT_FOR_DELIVERY);

    expect(queryButton(/^Add to garden/)).not.toBeOnTheScreen();
  });

  it("starts adding a delivered seed packet's plant to the garden", async () => {
    await renderOrder(DELIVERED);

    await pressControl("Add to garden: Tomato seeds");
    await pressControl("Add your first space");
    await pressControl("Save");

    expect(screen.getByText(/Solanum lycopersicum/)).toBeOnTheScreen();
  });

  it("is ordered again at today's prices", async () => {
    await renderOrder(DELIVERED, {
      products: [{ ...TOMATO_SEEDS, priceMinor: 6000 }],
    });

    await pressControl("Order again");

    expect(screen.getByLabelText("Subtotal: 120.00 EGP")).toBeOnTheScreen();
  });

  it("says when it cannot be ordered again in full", async () => {
    await renderOrder(DELIVERED, { products: [{ ...TOMATO_SEEDS, stock: 1 }] });

    await pressControl("Order again");

    expect(
      screen.getByText(/Not everything from that order/)
    ).toBeOnTheScreen();
  });
});
