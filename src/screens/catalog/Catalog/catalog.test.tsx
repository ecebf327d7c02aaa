import { fireEvent, screen } from "@testing-library/react-native";

import {
  bringAppToForeground,
  buildSpaceWithPlants,
  fillField,
  launchApp,
  prepareSignedInPhone,
  openTab,
  TAB_ROLE,
  pressControl,
  renderApp,
  TEST_TODAY,
} from "@/test-utils";
import { dailyTips } from "@gharsa/content";

import { CAIRO_LOCATION } from "../../../../dev/fakes/locations";
import {
  getBundledPlant,
  openCatalog,
  typeCatalogQuery,
  syncPlantEdit,
} from "../test-utils";

function getRenderedNames() {
  return screen
    .queryAllByLabelText(/, Water: /)
    .map((cell) => cell.props.accessibilityLabel.split(",")[0]);
}

describe("the grid", () => {
  it("starts with the popular plants", async () => {
    await openCatalog();

    expect(getRenderedNames().slice(0, 3)).toEqual([
      "Basil",
      "Spearmint",
      "Tomato",
    ]);
  });

  it("renders the same number of cells when the catalogue doubles", async () => {
    const { backend } = await openCatalog();
    const cellCount = getRenderedNames().length;

    for (let index = 0; index < 185; index += 1) {
      const plant = { ...getBundledPlant("basil"), id: `basil-${index}` };
      backend.catalogRemote.setDocument("catalogPlants", plant.id, plant);
    }
    await bringAppToForeground();

    expect(screen.getByText(/^370 plants/)).toBeOnTheScreen();
    expect(getRenderedNames()).toHaveLength(cellCount);
  });
});

describe("search", () => {
  it("finds an Arabic name while the app is in English", async () => {
    await openCatalog();

    await typeCatalogQuery("بندورة");

    expect(getRenderedNames()[0]).toBe("Tomato");
  });

  it("finds an English name while the app is in Arabic", async () => {
    await renderApp({ language: "ar" });
    await openTab("الدليل");

    await fillField("ابحث بالعربية أو English", "watermelon");

    await screen.findByText("نبتة واحدة");
    expect(
      screen.getByText(getBundledPlant("watermelon").nameAr)
    ).toBeOnTheScreen();
  });

  it("names a query that has no matches", async () => {
    await openCatalog();

    await typeCatalogQuery("xyzzy");

    expect(screen.getByText("No plant matches “xyzzy”")).toBeOnTheScreen();
  });

  it("is cleared by Show all plants", async () => {
    await openCatalog();
    await typeCatalogQuery("xyzzy");

    await pressControl("Show all plants");

    expect(getRenderedNames()).toContain("Basil");
  });
});

describe("filters", () => {
  it.each([
    { chip: "Herbs", included: "Basil", excluded: "Tomato" },
    { chip: "Pet-safe", included: "Basil", excluded: "Tomato" },
    { chip: "Low water", included: "Aloe vera", excluded: "Basil" },
  ])(
    "$chip lists $included and not $excluded",
    async ({ chip, included, excluded }) => {
      await openCatalog();

      await pressControl(chip, "checkbox");

      expect(getRenderedNames()).toContain(included);
      expect(getRenderedNames()).not.toContain(excluded);
    }
  );

  it("are combined in the sheet", async () => {
    await openCatalog();
    await pressControl("Filters");

    await pressControl("Full sun", "checkbox");
    fireEvent(
      screen.getByRole("switch", { name: "Pet-safe" }),
      "valueChange",
      true
    );
    await pressControl(/^Show \d+ plants$/);

    expect(screen.getByText("Full sun · Pet-safe")).toBeOnTheScreen();
    expect(getRenderedNames().slice(0, 2)).toEqual([
      "Basil",
      "Arabian jasmine",
    ]);
  });

  it("are all removed by Clear", async () => {
    await openCatalog();
    await pressControl("Herbs", "checkbox");
    await pressControl("Low water", "checkbox");

    await pressControl("Clear");

    expect(getRenderedNames()).toContain("Tomato");
  });

  it("are cleared without the query whose matches they exclude", async () => {
    await openCatalog();
    await typeCatalogQuery("aubergine");
    await pressControl("Succulents", "checkbox");

    await pressControl("Clear filters");

    expect(getRenderedNames()).toEqual(["Eggplant"]);
  });
});

describe("Sow now", () => {
  it("uses the current month and the profile's climate", async () => {
    await openCatalog({ profile: { climate: "temperate" } });

    await pressControl("Sow now", "checkbox");

    expect(screen.getByText("May · Temperate climate")).toBeOnTheScreen();
    expect(getRenderedNames()).toContain("Basil");
  });

  it("is shifted in the southern hemisphere", async () => {
    await openCatalog({
      profile: {
        climate: "temperate",
        location: { ...CAIRO_LOCATION, lat: -42 },
      },
    });

    await pressControl("Sow now", "checkbox");

    expect(screen.getByText(/southern hemisphere$/)).toBeOnTheScreen();
    expect(getRenderedNames()).not.toContain("Basil");
  });
});

describe("stored content", () => {
  it("is readable offline from the first launch", async () => {
    const services = await prepareSignedInPhone();
    services.network.setValue(false);
    await launchApp(services);

    await openTab("Catalogue");
    await pressControl(/^Basil,/);

    expect(
      screen.getByText(getBundledPlant("basil").guideEn.watering)
    ).toBeOnTheScreen();
  });

  it("receives an edited plant at the next sync", async () => {
    const services = await openCatalog();

    await syncPlantEdit(services, "basil", { nameEn: "Kitchen basil" });

    expect(getRenderedNames()[0]).toBe("Kitchen basil");
  });

  it("is searchable by a synonym that a sync added", async () => {
    const services = await openCatalog();
    await typeCatalogQuery("xyzzy");

    await syncPlantEdit(services, "basil", { synonymsEn: ["Xyzzy"] });

    expect(getRenderedNames()).toEqual(["Basil"]);
  });

  it("receives an edited tip at the next sync", async () => {
    const { backend } = await renderApp({ garden: buildSpaceWithPlants([{}]) });
    const tip = {
      ...dailyTips[0],
      date: TEST_TODAY,
      textEn: "Turn your pots.",
    };

    backend.catalogRemote.setDocument("dailyTips", tip.id, tip);
    await bringAppToForeground();

    expect(screen.getByText("Turn your pots.")).toBeOnTheScreen();
  });
});

describe("an unpublished plant", () => {
  it("leaves the grid", async () => {
    const services = await openCatalog();

    await syncPlantEdit(services, "basil", { published: false });

    expect(screen.getByText(/^184 plants/)).toBeOnTheScreen();
    expect(getRenderedNames()).not.toContain("Basil");
  });

  it("leaves the search results", async () => {
    const services = await openCatalog();
    await typeCatalogQuery("aubergine");

    await syncPlantEdit(services, "eggplant", { published: false });

    expect(screen.getByText("No plant matches “aubergine”")).toBeOnTheScreen();
  });

  it("keeps its schedule in a garden that has it", async () => {
    const services = await renderApp({
      garden: buildSpaceWithPlants([{ wateredDaysAgo: 3 }]),
    });
    await syncPlantEdit(services, "basil", { published: false });

    await pressControl("Water Basil now");

    expect(screen.getByText("Wednesday · in 3 days")).toBeOnTheScreen();
  });
});

describe("the identify button", () => {
  it("switches to the Assistant tab", async () => {
    await openCatalog();

    await pressControl("Identify a plant from a photo");

    expect(screen.getByRole(TAB_ROLE, { name: "Assistant" })).toBeSelected();
  });
});
