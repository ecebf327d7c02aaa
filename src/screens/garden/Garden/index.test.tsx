import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  bringAppToForeground,
  buildCareLogCreation,
  buildSpaceWithPlants,
  fillField,
  pressControl,
  pullToRefresh,
  renderApp,
  runExternalEvent,
  setTestWeather,
  TEST_ACCOUNT,
  TEST_NOW,
} from "@/test-utils";
import { dailyTips } from "@gharsa/content";
import { HOUR_MS } from "@gharsa/domain";

const TEN_PLANTS = [
  { catalogPlantId: "tomato", wateredDaysAgo: 3 },
  { nickname: "Kitchen pot" },
  ...Array.from({ length: 8 }, (_, index) => ({
    catalogPlantId: "lemon",
    nickname: `Tree ${index}`,
  })),
];

function queryPlantRow(name) {
  return screen.queryByRole("button", { name: `Water ${name} now` });
}

function getVisibleTipId() {
  return dailyTips.find(({ textEn }) => screen.queryByText(textEn))?.id;
}

describe("the overview", () => {
  it("shows the city's weather", async () => {
    await renderApp({
      garden: buildSpaceWithPlants([{}]),
      weather: { maxTempC: 34.4 },
    });

    expect(screen.getByText("Cairo 34° · hot")).toBeOnTheScreen();
  });

  it("counts each day's plants in the week strip", async () => {
    await renderApp({
      garden: buildSpaceWithPlants([
        { wateredDaysAgo: 3 },
        { wateredDaysAgo: 0 },
      ]),
    });

    expect(screen.getByLabelText("Today: 1 plant")).toBeOnTheScreen();
    expect(screen.getByLabelText("Wednesday: 2 plants")).toBeOnTheScreen();
  });

  it("shows the streak of consecutive care days", async () => {
    const [space, plant] = buildSpaceWithPlants([{}]);
    const logs = [1, 2].map((daysAgo) =>
      buildCareLogCreation(plant.id, { at: TEST_NOW - daysAgo * 24 * HOUR_MS })
    );
    await renderApp({ garden: [space, plant, ...logs] });

    await pressControl("Water Basil now");

    expect(screen.getByLabelText("3-day care streak")).toBeOnTheScreen();
  });

  it("keeps the day's tip when the weather changes", async () => {
    const services = await renderApp({ garden: buildSpaceWithPlants([{}]) });
    const morningTipId = getVisibleTipId();

    setTestWeather(services, {
      maxTempC: 44,
      meanHumidity: 90,
      rainNext24mm: 20,
    });
    services.clock.setNow(TEST_NOW + 4 * HOUR_MS);
    await bringAppToForeground();

    expect(morningTipId).toBeDefined();
    expect(getVisibleTipId()).toBe(morningTipId);
  });

  it("totals the garden's harvests, with pieces apart", async () => {
    const [space, plant] = buildSpaceWithPlants([{}]);
    const harvests = [
      [500, "g"],
      [1.25, "kg"],
      [3, "pieces"],
    ].map(([quantity, unit]) =>
      buildCareLogCreation(plant.id, { type: "harvest", quantity, unit })
    );

    await renderApp({ garden: [space, plant, ...harvests] });

    expect(await screen.findByText("1.75 kg · 3 pieces")).toBeOnTheScreen();
  });
});

describe("the weather", () => {
  it("asks for a city, and uses the base interval, without a location", async () => {
    await renderApp({
      garden: buildSpaceWithPlants([{ baseWaterDaysOverride: 4 }]),
      profile: { location: null },
      weather: { maxTempC: 40 },
    });

    expect(
      screen.getByRole("button", { name: "Choose city" })
    ).toBeOnTheScreen();
    expect(screen.getByText("Wednesday · in 3 days")).toBeOnTheScreen();
  });

  it("falls back to plant defaults once it is over 24 hours old", async () => {
    const services = await renderApp({
      garden: buildSpaceWithPlants([
        { baseWaterDaysOverride: 8, container: "large" },
      ]),
      weather: { maxTempC: 35 },
    });

    delete services.backend.callables.getWeather;
    services.clock.setNow(TEST_NOW + 25 * HOUR_MS);
    await bringAppToForeground();

    expect(
      screen.getByText("Weather unavailable, using plant defaults")
    ).toBeOnTheScreen();
    expect(screen.getByText("24 May · in 7 days")).toBeOnTheScreen();
  });

  it.each([
    [2.9, 1],
    [3, 2],
  ])(
    "after %d hours has been requested %d times",
    async (elapsedHours, expectedCount) => {
      const services = await renderApp({ garden: buildSpaceWithPlants([{}]) });

      services.clock.setNow(TEST_NOW + elapsedHours * HOUR_MS);
      await pullToRefresh();

      expect(services.backend.callables.getWeather).toHaveBeenCalledTimes(
        expectedCount
      );
    }
  );

  it("adds advice in extreme heat", async () => {
    await renderApp({
      garden: buildSpaceWithPlants([{}]),
      weather: { maxTempC: 42 },
    });

    expect(screen.getByText(/check the soil this evening/)).toBeOnTheScreen();
  });
});

it("follows midnight while it is open", async () => {
  const setIntervalSpy = jest.spyOn(globalThis, "setInterval");
  const services = await renderApp({
    garden: buildSpaceWithPlants([{ wateredDaysAgo: 2 }]),
  });
  const [runMinuteTimer] = setIntervalSpy.mock.calls.find(
    ([, intervalMs]) => intervalMs === 60_000
  );

  services.clock.setNow(Date.parse("2027-05-17T00:01:00+03:00"));
  await runExternalEvent(runMinuteTimer);

  expect(screen.getByText("Today")).toBeOnTheScreen();
});

it("pulls another phone's changes on pull to refresh", async () => {
  const [space, plant] = buildSpaceWithPlants([{}]);
  const { backend } = await renderApp({ garden: [space, plant] });
  await backend.createGardenRemote(TEST_ACCOUNT.uid).commitWrites([
    {
      kind: "update",
      collection: "plants",
      id: plant.id,
      fields: { nickname: "Renamed" },
    },
  ]);

  await pullToRefresh();

  expect(screen.getByText("Renamed")).toBeOnTheScreen();
});

describe("a large garden", () => {
  it.each([
    ["a nickname", "  KITCHEN", "Kitchen pot"],
    ["a dialect name of the species", "بندورة", "Tomato"],
  ])("is searched by %s", async (_kind, query, expectedName) => {
    await renderApp({ garden: buildSpaceWithPlants(TEN_PLANTS) });

    await fillField("Search my plants", query);

    await waitFor(() => expect(queryPlantRow("Tree 0")).not.toBeOnTheScreen());
    expect(queryPlantRow(expectedName)).toBeOnTheScreen();
  });

  it("is filtered to the plants that are due", async () => {
    await renderApp({ garden: buildSpaceWithPlants(TEN_PLANTS) });

    await pressControl("Due", "checkbox");

    expect(screen.getAllByRole("button", { name: /^Water .+ now$/ })).toEqual([
      queryPlantRow("Tomato"),
    ]);
  });

  it("hides the overview as soon as the search field has the focus", async () => {
    await renderApp({ garden: buildSpaceWithPlants(TEN_PLANTS) });

    fireEvent(screen.getByLabelText("Search my plants"), "focus");

    expect(screen.queryByText("Water all")).not.toBeOnTheScreen();
  });

  it("offers to clear a search without results", async () => {
    await renderApp({ garden: buildSpaceWithPlants(TEN_PLANTS) });
    await fillField("Search my plants", "xyzzy");

    await pressControl("Show all plants");

    expect(queryPlantRow("Tomato")).toBeOnTheScreen();
  });
});
