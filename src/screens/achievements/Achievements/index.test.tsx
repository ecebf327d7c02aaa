import { setTimeout as waitForTimeout } from "node:timers/promises";

import { screen, waitFor } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import {
  bringAppToForeground,
  buildCareLogCreation,
  buildSpaceWithPlants,
  pressControl,
  renderApp,
  restartApp,
  runExternalEvent,
  TEST_ACCOUNT,
  TEST_NOW,
} from "@/test-utils";
import {
  createAchievementsServices,
  openAchievements,
} from "@/test-utils/achievementsFixtures";
import { renderCommunity } from "@/test-utils/communityFixtures";
import { publicProfileSchema, UTC_DAY_MS } from "@gharsa/domain";

function buildEarnedBadge(id, isCelebrated) {
  return { id, isCelebrated, earnedAt: TEST_NOW - UTC_DAY_MS };
}

describe("Achievements", () => {
  async function openWithCareDays(
    ages,
    services = createAchievementsServices()
  ) {
    const [space, plant] = buildSpaceWithPlants([{}]);
    const logs = ages.map((ageDays) =>
      buildCareLogCreation(plant.id, { at: TEST_NOW - ageDays * UTC_DAY_MS })
    );
    await renderApp({ services, garden: [space, plant, ...logs] });
    await pressControl(/care streak/);
  }

  it("says when an earned badge was earned", async () => {
    const earnedBadges = [buildEarnedBadge("streak-3", true)];

    await openAchievements(
      createAchievementsServices({ earnedBadges }),
      "First spark"
    );

    expect(screen.getByText("Earned on 15 May")).toBeOnTheScreen();
  });

  it("shows the progress of a locked badge", async () => {
    await openAchievements(
      createAchievementsServices({ progress: { harvests: 2 } })
    );

    expect(
      screen.getByLabelText("Home grown, Log 5 harvests, 2 of 5")
    ).toBeOnTheScreen();
  });

  it("measures a locked streak badge by the current streak", async () => {
    await openWithCareDays(
      [0, 1],
      createAchievementsServices({ progress: { streak: 6 } })
    );

    expect(screen.getByLabelText(/^Seven sunrises.*2 of 7$/)).toBeOnTheScreen();
  });

  it("marks care days, and the days between them that kept the streak", async () => {
    await openWithCareDays([1, 3]);

    expect(screen.getByLabelText("12 May")).toBeOnTheScreen();
    expect(screen.getByLabelText("13 May: Care day")).toBeOnTheScreen();
    expect(screen.getByLabelText("14 May: Streak kept")).toBeOnTheScreen();
  });

  it("goes back as far as the first month with care", async () => {
    await openWithCareDays([20]);

    await pressControl("Previous month");

    expect(screen.getByLabelText("26 April: Care day")).toBeOnTheScreen();
    expect(screen.getByLabelText("Previous month")).toBeDisabled();
  });

  it("shows the streak while the badges fail to load, and retries them", async () => {
    const services = createAchievementsServices();
    jest
      .spyOn(services.backend.achievementsRemote, "fetchEarnedBadges")
      .mockRejectedValueOnce(new BackendError({ code: "unreachable" }));
    await openWithCareDays([0, 1], services);
    expect(screen.getByText("2-day care streak")).toBeOnTheScreen();

    await pressControl("Retry");

    expect(await screen.findByText("No badges yet")).toBeOnTheScreen();
  });

  it("leads a gardener without badges to the garden", async () => {
    await openAchievements(createAchievementsServices(), "Go to my garden");

    expect(
      screen.getByRole("heading", { name: "My garden" })
    ).toBeOnTheScreen();
  });
});

it("explains a badge on a public profile", async () => {
  const services = createAchievementsServices();
  services.backend.communityRemote.data.profiles = [
    publicProfileSchema.parse({
      id: TEST_ACCOUNT.uid,
      badgeIds: ["harvests-5"],
    }),
  ];
  await renderCommunity(services);
  await pressControl("My public profile");

  await pressControl("Home grown");

  expect(screen.getByText("Log 5 harvests")).toBeOnTheScreen();
});

describe("the badge celebration", () => {
  /** Outlasts the delay with which the dialog opens. */
  function waitForDialogDelay() {
    return runExternalEvent(() => waitForTimeout(800));
  }

  /** Launches the app, and then awards `badgeIds` on its server. */
  async function launchAndAward(...badgeIds) {
    const services = await renderApp({
      services: createAchievementsServices(),
      garden: buildSpaceWithPlants([{ wateredDaysAgo: 3 }]),
    });
    services.backend.achievementsRemote.data.earnedBadges = badgeIds.map((id) =>
      buildEarnedBadge(id, false)
    );
    return services;
  }

  async function reopenApp() {
    await bringAppToForeground();
    await waitForDialogDelay();
  }

  it("appears soon after the watering that earned it", async () => {
    await launchAndAward("logs-1");

    await pressControl("Water Basil now");
    await pressControl("Dismiss");

    expect(await screen.findByText("First drop")).toBeOnTheScreen();
  });

  it("does not cover Undo", async () => {
    await launchAndAward("logs-1");
    await pressControl("Water Basil now");

    await reopenApp();

    expect(screen.queryByText("First drop")).not.toBeOnTheScreen();
  });

  it("shows several badges one after another", async () => {
    await launchAndAward("streak-3", "logs-1");
    await reopenApp();
    expect(screen.getByText("First drop")).toBeOnTheScreen();

    await pressControl("Thanks, Rayhan");

    expect(screen.getByText("First spark")).toBeOnTheScreen();
  });

  it("tells the server, so that another phone does not repeat it", async () => {
    const { backend } = await launchAndAward("logs-1");
    backend.callables.markBadgeCelebrated = jest.fn(() => null);
    await reopenApp();

    await pressControl("Thanks, Rayhan");

    await waitFor(() =>
      expect(backend.callables.markBadgeCelebrated).toHaveBeenCalledWith({
        badgeId: "logs-1",
      })
    );
  });

  it("is not repeated after a restart, even if the server was never told", async () => {
    const services = await launchAndAward("logs-1");
    await reopenApp();
    await pressControl("Thanks, Rayhan");

    await restartApp(services);
    await waitForDialogDelay();

    expect(screen.queryByText("New badge!")).not.toBeOnTheScreen();
  });

  it.each([
    ["sheet", /^Options for Balcony/],
    ["form", "Add a plant to Balcony"],
  ])("waits until an open %s has closed", async (_title, controlName) => {
    await launchAndAward("logs-1");
    await pressControl(controlName);
    await reopenApp();
    expect(
      screen.queryByText("New badge!", { includeHiddenElements: true })
    ).not.toBeOnTheScreen();

    await pressControl("Close");

    expect(await screen.findByText("New badge!")).toBeOnTheScreen();
  });
});
