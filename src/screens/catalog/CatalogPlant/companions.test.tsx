import { screen } from "@testing-library/react-native";

import { buildSpaceWithPlants, pressControl, renderApp } from "@/test-utils";

import { getBundledPlant, openPlantPage, syncPlantEdit } from "../test-utils";

const BASIL = getBundledPlant("basil");
const ADVICE_PATTERN = /neighbour here/;

function buildSpaceGrowing(catalogPlantIds: string[]) {
  return buildSpaceWithPlants(
    catalogPlantIds.map((catalogPlantId) => ({ catalogPlantId }))
  );
}

async function openNewBasilForm(garden) {
  await openPlantPage("Basil", { garden });
  await pressControl("Add to garden");
}

function getAdviceTitles() {
  return screen
    .queryAllByText(ADVICE_PATTERN)
    .map(({ props: { children } }) => children);
}

describe("the companion list", () => {
  it("gives the reason for every pair", async () => {
    await openPlantPage("Basil");

    for (const { reasonEn } of Object.values(BASIL.pairReasons)) {
      expect(screen.getByText(reasonEn)).toBeOnTheScreen();
    }
  });

  it("pushes a companion's page over the current page", async () => {
    await openPlantPage("Basil");

    await pressControl("Parsley");
    expect(screen.getByRole("heading", { name: "Parsley" })).toBeOnTheScreen();

    await pressControl("Back");
    expect(screen.getByRole("heading", { name: "Basil" })).toBeOnTheScreen();
  });

  it("omits an unpublished plant", async () => {
    const services = await openPlantPage("Basil");

    await syncPlantEdit(services, "parsley", { published: false });

    expect(screen.queryByText("Parsley")).not.toBeOnTheScreen();
  });

  it("has an empty state when no listed plant is stored", async () => {
    const services = await openPlantPage("Basil");

    await syncPlantEdit(services, "basil", {
      companions: ["not-stored"],
      antagonists: [],
    });

    expect(screen.getByText("No companions listed yet")).toBeOnTheScreen();
  });
});

describe("neighbour advice in Add plant", () => {
  it("names each species once, antagonists first", async () => {
    await openNewBasilForm(
      buildSpaceGrowing(["tomato", "tomato", "spearmint", "pothos"])
    );

    expect(getAdviceTitles()).toEqual([
      "Bad neighbour here: Spearmint",
      "Good neighbour here: Tomato",
    ]);
  });

  it("gives the reason", async () => {
    await openNewBasilForm(buildSpaceGrowing(["spearmint"]));

    expect(
      screen.getByText(BASIL.pairReasons.spearmint.reasonEn)
    ).toBeOnTheScreen();
  });

  it("follows the selected space", async () => {
    await openNewBasilForm([
      ...buildSpaceGrowing(["spearmint"]),
      ...buildSpaceWithPlants([{ catalogPlantId: "parsley" }], {
        name: "Kitchen",
        outdoor: false,
      }),
    ]);

    await pressControl("Kitchen", "radio");

    expect(getAdviceTitles()).toEqual(["Good neighbour here: Parsley"]);
  });

  it("ignores archived plants", async () => {
    await openNewBasilForm(
      buildSpaceWithPlants([{ catalogPlantId: "spearmint", archived: true }])
    );

    expect(getAdviceTitles()).toEqual([]);
  });

  it("expands a long list on request", async () => {
    await openNewBasilForm(
      buildSpaceGrowing(["tomato", "parsley", "sage", "melon"])
    );

    await pressControl("Show all 4 neighbours");

    expect(getAdviceTitles()).toHaveLength(4);
  });

  it("does not block saving next to an antagonist", async () => {
    await openNewBasilForm(buildSpaceGrowing(["spearmint"]));

    await pressControl("Add to garden");

    expect(screen.getByText("1 in your garden")).toBeOnTheScreen();
  });
});

describe("Plant detail", () => {
  it("names the neighbours in the plant's space", async () => {
    await renderApp({ garden: buildSpaceGrowing(["basil", "tomato"]) });
    await pressControl("Basil");

    await pressControl("Companions", "tab");

    expect(getAdviceTitles()).toEqual(["Good neighbour here: Tomato"]);
  });

  it("shows the guide of an unpublished plant", async () => {
    const services = await renderApp({ garden: buildSpaceGrowing(["basil"]) });
    await syncPlantEdit(services, "basil", { published: false });
    await pressControl("Basil");

    await pressControl("Guide", "tab");

    expect(screen.getByText(BASIL.guideEn.summary)).toBeOnTheScreen();
  });
});
