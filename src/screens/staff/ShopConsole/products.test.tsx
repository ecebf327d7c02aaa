import { fireEvent, screen } from "@testing-library/react-native";

import {
  bringAppToForeground,
  fillField,
  pressControl,
  runExternalEvent,
} from "@/test-utils";
import {
  CLAY_POT,
  createFailingCallable,
  renderShopConsole,
} from "@/test-utils/shopFixtures";
import { MAX_PRODUCT_PHOTOS, productFieldsSchema } from "@gharsa/domain";

async function addPhoto() {
  await pressControl("Add a photo");
  await pressControl("Choose from gallery");
}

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
    await addPhoto();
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

    fireEvent(screen.getByLabelText("For sale"), "valueChange", false);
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

  describe("that another operator saves first", () => {
    async function saveIntoConflict(
      remoteChange,
      editForm = () => fillField("Price", "100")
    ) {
      const { callables } = await renderProducts();
      const current = productFieldsSchema.parse({
        ...CLAY_POT,
        ...remoteChange,
      });
      callables.saveProduct.mockImplementationOnce(
        createFailingCallable({ code: "editConflict", current })
      );
      await pressControl("Clay pot");
      await editForm();
      await pressControl("Save");
      return { callables, current };
    }

    it("expect the opened version, even after a refetch", async () => {
      const { callables, data } = await renderProducts();
      await pressControl("Clay pot");
      await fillField("Price", "100");
      data.products = [{ ...CLAY_POT, priceMinor: 12_000 }];
      await bringAppToForeground();

      await pressControl("Save");

      expect(callables.saveProduct.mock.lastCall[0]).toMatchObject({
        priceMinor: 10_000,
        expected: productFieldsSchema.parse(CLAY_POT),
      });
    });

    it("show the other value of a field that both changed", async () => {
      await saveIntoConflict({ priceMinor: 12_000 });

      expect(screen.getByText("Theirs: 120.00")).toBeOnTheScreen();
    });

    it("are saved with both edits once combined", async () => {
      const { callables, current } = await saveIntoConflict({
        nameEn: "Terracotta pot",
      });
      await pressControl("Combine and review");

      await pressControl("Save");

      expect(callables.saveProduct.mock.lastCall[0]).toMatchObject({
        nameEn: "Terracotta pot",
        priceMinor: 10_000,
        expected: current,
      });
    });

    it("say so when the combined photos exceed the limit", async () => {
      const photos = Array.from(
        { length: MAX_PRODUCT_PHOTOS },
        (_url, index) => `/serveMedia/${String(index).repeat(32)}`
      );
      await saveIntoConflict({ photos }, addPhoto);
      await pressControl("Combine and review");

      await pressControl("Save");

      expect(screen.getByText(/^There are too many photos/)).toBeOnTheScreen();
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
