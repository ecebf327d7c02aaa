import { screen } from "@testing-library/react-native";

import {
  buildSpaceWithPlants,
  fillField,
  pickDateTime,
  pressControl,
  renderApp,
} from "@/test-utils";

async function openPlantPicker() {
  await renderApp({ garden: buildSpaceWithPlants([]) });
  await pressControl("Add a plant to Balcony");
}

async function openBasilForm() {
  await openPlantPicker();
  await pressControl("Basil");
}

describe("Add plant", () => {
  it("takes three taps and a search", async () => {
    await openPlantPicker();

    await fillField("Search in English or العربية", "aubergine");
    await pressControl("Eggplant");
    await pressControl("Add to garden");

    expect(
      screen.getByRole("button", { name: "Water Eggplant now" })
    ).toBeOnTheScreen();
  });

  it("names a query that matches nothing", async () => {
    await openPlantPicker();

    await fillField("Search in English or العربية", "xyzzy");

    expect(
      await screen.findByText("No plant matches “xyzzy”")
    ).toBeOnTheScreen();
  });

  it("makes a plant that was never watered due today, whenever it was planted", async () => {
    await openBasilForm();
    await pickDateTime(/^Planted on/, "2027-03-01T12:00:00Z");

    await pressControl("Add to garden");

    expect(screen.getByText("Today")).toBeOnTheScreen();
  });

  it("selects a space that is added from the form", async () => {
    await openBasilForm();

    await pressControl("Add a space");
    await fillField("Name", "East side");
    await pressControl("Save");

    expect(screen.getByRole("radio", { name: "East side" })).toBeChecked();
  });

  it("previews the interval of the chosen container", async () => {
    await openBasilForm();

    await pressControl("Small", "radio");
    await pressControl("Yesterday", "radio");

    expect(
      screen.getByText("Every 2 days. Next watering tomorrow.")
    ).toBeOnTheScreen();
  });

  it("accepts an earlier date for the last watering", async () => {
    await openBasilForm();
    await pressControl("Earlier", "radio");
    await pickDateTime(/^Date of the last watering/, "2027-05-10T12:00:00Z");

    await pressControl("Add to garden");

    expect(screen.getByText("Overdue by 3 days")).toBeOnTheScreen();
  });

  it("does not count the last watering toward the streak", async () => {
    await openBasilForm();
    await pressControl("Today", "radio");

    await pressControl("Add to garden");

    expect(screen.getByLabelText("0-day care streak")).toBeOnTheScreen();
  });

  it("refuses a planting date in the future", async () => {
    await openBasilForm();
    await pickDateTime(/^Planted on/, "2027-05-20T12:00:00Z");

    await pressControl("Add to garden");

    expect(screen.getByText("This cannot be in the future.")).toBeOnTheScreen();
  });
});
