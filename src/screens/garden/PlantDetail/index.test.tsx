import { screen } from "@testing-library/react-native";

import {
  bringAppToForeground,
  buildCareLogCreation,
  buildSpaceWithPlants,
  fillField,
  pressBackInSheet,
  pressControl,
  renderApp,
  TEST_ACCOUNT,
} from "@/test-utils";

async function openBasilMenu(garden = buildSpaceWithPlants([{}])) {
  const services = await renderApp({ garden });
  await pressControl("Basil");
  await pressControl("Plant options");
  return services.backend.createGardenRemote(TEST_ACCOUNT.uid);
}

describe("Plant detail", () => {
  it("explains the next watering", async () => {
    await renderApp({
      garden: buildSpaceWithPlants([{}]),
      weather: { maxTempC: 34 },
    });

    await pressControl("Basil");

    expect(
      screen.getByRole("heading", { name: "Water on Tuesday" })
    ).toBeOnTheScreen();
    expect(
      screen.getByText(
        "34° today, so one day sooner. Every 2 days in a medium pot."
      )
    ).toBeOnTheScreen();
    expect(screen.getByText(/−25%/)).toBeOnTheScreen();
  });

  it("shows a factor of 0% without a sign", async () => {
    await renderApp({ garden: buildSpaceWithPlants([{ container: "large" }]) });

    await pressControl("Basil");

    expect(screen.getByText(/0%/)).not.toHaveTextContent(/[+−]/);
  });

  it("applies an override of the base interval", async () => {
    await openBasilMenu(buildSpaceWithPlants([{ container: "large" }]));
    await pressControl("Edit plant");

    await pressControl("Increase");
    await pressControl("Save");

    expect(screen.getByText("Every 4 days in a large pot.")).toBeOnTheScreen();
  });

  it("keeps another phone's edit that arrives while the form is open", async () => {
    const [space, plant] = buildSpaceWithPlants([{}]);
    const remote = await openBasilMenu([space, plant]);
    await pressControl("Edit plant");
    await remote.commitWrites([
      {
        kind: "update",
        collection: "plants",
        id: plant.id,
        fields: { container: "small" },
      },
    ]);
    await bringAppToForeground();

    await fillField("Nickname", " Genovese ");
    await pressControl("Save");

    expect(remote.getDocument("plants", plant.id)).toMatchObject({
      nickname: "Genovese",
      container: "small",
    });
  });

  it("opens the assistant to diagnose the plant", async () => {
    await openBasilMenu();

    await pressControl("Diagnose a problem");

    expect(screen.getByRole("radio", { name: "Diagnose" })).toBeChecked();
  });

  it("moves the plant to another space", async () => {
    await openBasilMenu([
      ...buildSpaceWithPlants([{}]),
      ...buildSpaceWithPlants([], { name: "Kitchen" }),
    ]);

    await pressControl("Move to another space");
    await pressControl("Kitchen");

    expect(screen.getByText("Kitchen")).toBeOnTheScreen();
    expect(screen.queryByText("Balcony")).not.toBeOnTheScreen();
  });

  it.each(["Move to another space", "Delete plant"])(
    'returns to the menu from "%s" on Android back',
    async (stepName) => {
      await openBasilMenu([
        ...buildSpaceWithPlants([{}]),
        ...buildSpaceWithPlants([], { name: "Kitchen" }),
      ]);
      await pressControl(stepName);

      await pressBackInSheet();

      expect(screen.getByText("Diagnose a problem")).toBeOnTheScreen();
    }
  );

  it("keeps the harvests of an archived plant, which is never due", async () => {
    const [space, plant] = buildSpaceWithPlants([{ wateredDaysAgo: 9 }]);
    await openBasilMenu([
      space,
      plant,
      buildCareLogCreation(plant.id, {
        type: "harvest",
        quantity: 40,
        unit: "g",
      }),
    ]);

    await pressControl("Archive");

    expect(screen.getByText("Harvested 40 g")).toBeOnTheScreen();
    expect(screen.queryByText(/Overdue/)).not.toBeOnTheScreen();
  });

  it("shows a plant's total harvest in the archive", async () => {
    const [space, plant] = buildSpaceWithPlants([{ archived: true }]);
    const harvests = [40, 60].map((quantity) =>
      buildCareLogCreation(plant.id, { type: "harvest", quantity, unit: "g" })
    );
    await renderApp({ garden: [space, plant, ...harvests] });

    await pressControl("Archived plants");

    expect(screen.getByRole("button", { name: /^Basil/ })).toHaveTextContent(
      /100 g/
    );
  });

  it("restores a plant from the archive", async () => {
    await renderApp({ garden: buildSpaceWithPlants([{ archived: true }]) });
    await pressControl("Archived plants");

    await pressControl("Restore Basil");
    await pressControl("Back to my garden");

    expect(
      screen.getByRole("button", { name: "Water Basil now" })
    ).toBeOnTheScreen();
  });

  it("deletes the plant after a confirmation", async () => {
    await openBasilMenu();

    await pressControl("Delete plant");
    await pressControl("Delete");

    expect(screen.getByText("Nothing grows here yet")).toBeOnTheScreen();
  });
});
