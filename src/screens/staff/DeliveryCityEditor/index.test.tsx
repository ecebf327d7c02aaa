import { screen } from "@testing-library/react-native";

import { fillField, pressControl } from "@/test-utils";
import {
  CAIRO_DELIVERY,
  createFailingCallable,
  renderShopConsole,
} from "@/test-utils/shopFixtures";

const REPRICED_CAIRO = { ...CAIRO_DELIVERY, feeMinor: 4000 };

async function renderCities() {
  const { callables, data } = await renderShopConsole();
  const saveDeliveryCity = jest.fn().mockResolvedValue(null);
  callables.saveDeliveryCity = saveDeliveryCity;
  await pressControl("Cities", "tab");
  return { data, saveDeliveryCity };
}

describe("a delivery city", () => {
  it("is saved with its new fee and the opened version", async () => {
    const { saveDeliveryCity } = await renderCities();
    await pressControl("Cairo");
    await fillField("Delivery fee", "0");

    await pressControl("Save");

    expect(saveDeliveryCity).toHaveBeenCalledWith({
      ...CAIRO_DELIVERY,
      feeMinor: 0,
      expected: CAIRO_DELIVERY,
    });
  });

  it("previews a typed fee as the checkout shows it", async () => {
    await renderCities();
    await pressControl("Add a city");

    await fillField("Delivery fee", "٢٥٫٥");

    expect(screen.getByText("Delivery: 25.50 EGP")).toBeOnTheScreen();
  });

  it("opens with a fee that changed after the list loaded", async () => {
    const { data } = await renderCities();
    data.cities = [REPRICED_CAIRO];

    await pressControl("Cairo");

    expect(screen.getByLabelText("Delivery fee")).toHaveDisplayValue("40.00");
  });

  it("loads the other operator's fee when a conflicting edit is discarded", async () => {
    const { saveDeliveryCity } = await renderCities();
    saveDeliveryCity.mockImplementationOnce(
      createFailingCallable({ code: "editConflict", current: REPRICED_CAIRO })
    );
    await pressControl("Cairo");
    await fillField("Delivery fee", "0");
    await pressControl("Save");

    await pressControl("Discard my changes");

    expect(screen.getByLabelText("Delivery fee")).toHaveDisplayValue("40.00");
  });
});
