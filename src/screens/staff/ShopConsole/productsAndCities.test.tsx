import { fireEvent, screen } from "@testing-library/react-native";

import {
  bringAppToForeground,
  fillField,
  pressControl,
  runExternalEvent,
} from "@/test-utils";
import {
  CAIRO_DELIVERY,
  CLAY_POT,
  createFailingCallable,
  renderShopConsole,
} from "@/test-utils/shopFixtures";

describe("products", () => {
  async function renderProducts() {
    const shop = await renderShopConsole();
    shop.callables.saveProduct = jest.fn(() => null);
    await pressControl("Products", "tab");
    return shop;
  }

  it("can be filtered by low stock", async () => {
    await renderProducts();

    await pressControl("Low stock", "radio");

    expect(screen.getByText("Clay pot")).toBeOnTheScreen();
    expect(screen.queryByText("Tomato seeds")).not.toBeOnTheScreen();
  });

  it("are created in both languages, with a photo and a plant", async () => {
    const { services, callables } = await renderProducts();
    await pressControl("Add a product");
    await pressControl("Add a photo");
    await pressControl("Choose from gallery");
    await fillField("Name in English", "Basil seeds");
    await fillField("Name in Arabic", "بذور ريحان");
    await fillField("Price", "25,5");
    await fillField("Units in stock", "١٢");
    await fillField("Search the catalogue", "basil");
    await pressControl("Basil", "radio");

    await pressControl("Save");

    expect(callables.saveProduct.mock.lastCall[0]).toMatchObject({
      nameEn: "Basil seeds",
      nameAr: "بذور ريحان",
      priceMinor: 2550,
      currency: "EGP",
      initialStock: 12,
      catalogPlantId: "basil",
      photos: [services.media.listUrls()[0]],
    });
  });

  it("can be taken off sale", async () => {
    const { callables } = await renderProducts();
    await pressControl("Clay pot");

    fireEvent(screen.getByLabelText("On sale"), "valueChange", false);
    await pressControl("Save");

    expect(callables.saveProduct.mock.lastCall[0]).toMatchObject({
      id: "clay-pot",
      priceMinor: 9500,
      active: false,
    });
  });

  it("keep a price that changed after the list loaded", async () => {
    const { callables, data } = await renderProducts();
    data.products = [{ ...CLAY_POT, priceMinor: 12_000 }];
    await pressControl("Clay pot");

    await pressControl("Save");

    expect(callables.saveProduct.mock.lastCall[0].priceMinor).toBe(12_000);
  });

  describe("that change while their form is open", () => {
    async function renameDuringPriceChange() {
      const shop = await renderProducts();
      await pressControl("Clay pot");
      await fillField("Name in English", "Terracotta pot");
      shop.data.products = [{ ...CLAY_POT, priceMinor: 12_000 }];
      await bringAppToForeground();
      return shop;
    }

    it("are saved with both edits", async () => {
      const { callables } = await renameDuringPriceChange();

      await pressControl("Save");

      expect(callables.saveProduct.mock.lastCall[0]).toMatchObject({
        nameEn: "Terracotta pot",
        priceMinor: 12_000,
      });
    });

    it("still ask before the edit is discarded", async () => {
      await renameDuringPriceChange();

      await pressControl("Close");

      expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
    });
  });

  it("say offline that saving needs a connection", async () => {
    const { services } = await renderProducts();
    await pressControl("Clay pot");

    await runExternalEvent(() => services.network.setValue(false));

    expect(screen.getByText(/Saving needs a connection/)).toBeOnTheScreen();
  });

  it("preview the stock after an adjustment", async () => {
    await renderProducts();
    await pressControl(/^Adjust the stock of Clay pot/);

    await pressControl("10", "radio");

    expect(screen.getByLabelText("After saving: 12")).toBeOnTheScreen();
  });

  it("warn of a removal that exceeds the stock", async () => {
    await renderProducts();
    await pressControl(/^Adjust the stock of Clay pot/);
    await pressControl("Remove", "radio");

    await fillField("Number of units", "٣");

    expect(screen.getByText(/more than is in stock/)).toBeOnTheScreen();
  });

  it("retry a stock adjustment with the same id and delta", async () => {
    const { callables } = await renderProducts();
    callables.adjustStock = createFailingCallable({ code: "timeout" });
    await pressControl(/^Adjust the stock of Tomato seeds/);
    await pressControl("Remove", "radio");
    await fillField("Number of units", "5");

    await pressControl("Save");
    await pressControl("Save");

    const [[firstRequest], [secondRequest]] = callables.adjustStock.mock.calls;
    expect(secondRequest).toEqual({ ...firstRequest, delta: -5 });
  });
});

it("changes a delivery city's fee", async () => {
  const { callables } = await renderShopConsole();
  callables.saveDeliveryCity = jest.fn(() => null);
  await pressControl("Cities", "tab");
  await pressControl("Cairo");
  await fillField("Delivery fee", "0");

  await pressControl("Save");

  expect(callables.saveDeliveryCity).toHaveBeenCalledWith({
    ...CAIRO_DELIVERY,
    feeMinor: 0,
  });
});

it("keeps a delivery fee that changed after the list loaded", async () => {
  const { callables, data } = await renderShopConsole();
  callables.saveDeliveryCity = jest.fn(() => null);
  await pressControl("Cities", "tab");
  data.cities = [{ ...CAIRO_DELIVERY, feeMinor: 4000 }];
  await pressControl("Cairo");

  await pressControl("Save");

  expect(callables.saveDeliveryCity.mock.lastCall[0].feeMinor).toBe(4000);
});
