import { screen } from "@testing-library/react-native";

import {
  DEFAULT_USER_SETTINGS,
  writeUserSettings,
} from "@/helpers/settings/userSettings";
import {
  openTab,
  pressControl,
  pullToRefresh,
  restartApp,
  runExternalEvent,
} from "@/test-utils";
import {
  CLAY_POT,
  createFailingCallable,
  queryButton,
  renderShop,
  TOMATO_SEEDS,
} from "@/test-utils/shopFixtures";

describe("the cart", () => {
  async function renderWithPotInCart() {
    const shop = await renderShop();
    await pressControl("Add Clay pot to cart");
    return shop;
  }

  it("survives a restart", async () => {
    const { services } = await renderWithPotInCart();

    await restartApp(services);
    await openTab("Store");

    expect(queryButton("Cart, 1 item")).toBeOnTheScreen();
  });

  it("is not shown to another account", async () => {
    const { services } = await renderWithPotInCart();
    await writeUserSettings("omar", {
      ...DEFAULT_USER_SETTINGS,
      onboardingStep: "done",
    });

    await runExternalEvent(() => services.backend.auth.signIn("omar"));
    await openTab("Store");

    expect(queryButton("Cart, 0 items")).toBeOnTheScreen();
  });

  it("shows the delivery fee before the checkout", async () => {
    await renderWithPotInCart();

    await pressControl(/^Cart/);

    expect(screen.getByText("Delivery to Cairo: 30.00 EGP")).toBeOnTheScreen();
  });

  it("caps a line at the stock, and says why", async () => {
    await renderWithPotInCart();
    await pressControl(/^Cart/);

    await pressControl("Increase");

    expect(queryButton("Increase")).toBeDisabled();
    expect(screen.getByText("We have only 2 in stock.")).toBeOnTheScreen();
  });

  it.each([
    [{ priceMinor: 12_000 }, "Now 120.00 EGP, was 95.00 EGP"],
    [{ active: false }, "No longer sold, so it will be removed."],
  ])("points out %j before the checkout", async (change, expectedText) => {
    const { data } = await renderWithPotInCart();
    data.products = [{ ...CLAY_POT, ...change }];

    await pressControl(/^Cart/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(queryButton("Check out")).not.toBeOnTheScreen();
  });

  it("keeps a changed price in view after another line is removed", async () => {
    const { services, data } = await renderWithPotInCart();
    await pressControl("Add Tomato seeds to cart");
    data.products = [TOMATO_SEEDS, { ...CLAY_POT, priceMinor: 12_000 }];
    await pressControl(/^Cart/);
    services.backend.shopRemote.fetchProductsById = createFailingCallable({
      code: "unreachable",
    });

    await pressControl("Remove Tomato seeds");

    expect(screen.getByLabelText("Subtotal: 120.00 EGP")).toBeOnTheScreen();
  });

  it("drops a sold-out product once the change is accepted", async () => {
    const { data } = await renderWithPotInCart();
    await pressControl(/^Cart/);
    data.products = [{ ...CLAY_POT, stock: 0 }];
    await pullToRefresh();

    await pressControl("Accept changes");

    expect(screen.getByText("Your cart is empty")).toBeOnTheScreen();
  });

  it("restores a removed line with Undo", async () => {
    await renderWithPotInCart();
    await pressControl(/^Cart/);
    await pressControl("Remove Clay pot");

    await pressControl("Undo");

    expect(screen.getByLabelText("Subtotal: 95.00 EGP")).toBeOnTheScreen();
  });

  it("is kept offline, with the checkout disabled", async () => {
    const { services } = await renderWithPotInCart();
    services.backend.shopRemote.fetchProductsById = createFailingCallable({
      code: "unreachable",
    });
    await runExternalEvent(() => services.network.setValue(false));

    await pressControl(/^Cart/);

    expect(screen.getByText("Clay pot")).toBeOnTheScreen();
    expect(queryButton("Check out")).toBeDisabled();
  });
});
