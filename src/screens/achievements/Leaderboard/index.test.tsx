import { screen } from "@testing-library/react-native";

import { i18n } from "@/i18n";
import { bringAppToForeground, pressControl, TEST_ACCOUNT } from "@/test-utils";
import {
  createAchievementsServices,
  openAchievements,
} from "@/test-utils/achievementsFixtures";
import { renderCommunity } from "@/test-utils/communityFixtures";

function buildScore(displayName, points, id = displayName) {
  return { id, displayName, points, avatarUrl: null };
}

const OTHER_SCORES = [
  buildScore("Huda", 40),
  buildScore("Omar", 30),
  buildScore("Lina", 30),
  buildScore("Nour", 10),
];

async function openLeaderboard(serverData) {
  const services = createAchievementsServices(serverData);
  await openAchievements(services, "Leaderboard");
  return services;
}

describe("the leaderboard", () => {
  it("gives tied gardeners one rank", async () => {
    await openLeaderboard({ weeklyScores: OTHER_SCORES });

    expect(await screen.findAllByLabelText(/^Rank 2, /)).toHaveLength(2);
    expect(screen.getByLabelText("Rank 4, Nour, 10 points")).toBeOnTheScreen();
  });

  it("pins the user's rank from beyond the top page", async () => {
    const services = createAchievementsServices({
      weeklyScores: [...OTHER_SCORES, buildScore("Salma", 2, TEST_ACCOUNT.uid)],
    });
    services.backend.achievementsRemote.fetchTopScores = async () =>
      OTHER_SCORES.slice(0, 3);

    await openAchievements(services, "Leaderboard");

    expect(
      await screen.findByLabelText("Rank 5, You, 2 points")
    ).toBeOnTheScreen();
  });

  it("leads a user without points to the garden", async () => {
    await openLeaderboard({ weeklyScores: OTHER_SCORES });

    await pressControl("Water a plant to get a rank");

    expect(
      screen.getByRole("heading", { name: "My garden" })
    ).toBeOnTheScreen();
  });

  it("keeps a blocked gardener's rank without their name", async () => {
    const services = createAchievementsServices({ weeklyScores: OTHER_SCORES });
    services.backend.communityRemote.data.blockedIds = ["Huda"];

    await openAchievements(services, "Leaderboard");

    expect(
      await screen.findByLabelText("Rank 1, Gardener, 40 points")
    ).toBeOnTheScreen();
  });

  it("switches to all time", async () => {
    await openLeaderboard({ allTimeScores: [buildScore("Omar", 900)] });

    await pressControl("All time", "tab");

    expect(
      await screen.findByLabelText("Rank 1, Omar, 900 points")
    ).toBeOnTheScreen();
  });

  it("puts the weekly rank in the Community tab's caption", async () => {
    const weeklyScores = [
      ...OTHER_SCORES,
      buildScore("Salma", 30, TEST_ACCOUNT.uid),
    ];

    await renderCommunity(createAchievementsServices({ weeklyScores }));

    expect(await screen.findByText("You are 2nd this week")).toBeOnTheScreen();
  });

  it("counts down to Monday 00:00 UTC", async () => {
    await openLeaderboard();

    expect(screen.getByText("Resets in 18 hours")).toBeOnTheScreen();
  });

  it("moves to the new week while it is open", async () => {
    const { backend, clock } = await openLeaderboard({
      weeklyScores: OTHER_SCORES,
    });
    backend.achievementsRemote.fetchTopScores = async (weekStart) =>
      weekStart === "2027-05-17" ? [] : OTHER_SCORES;

    clock.setNow(Date.parse("2027-05-17T00:00Z"));
    await bringAppToForeground();

    expect(await screen.findByText("First place is open")).toBeOnTheScreen();
  });
});

it.each([
  ["en", 1, "You are 1st this week"],
  ["en", 12, "You are 12th this week"],
  ["en", 23, "You are 23rd this week"],
  ["ar", 2, "أنت في المركز 2 هذا الأسبوع"],
])("in %s, captions rank %d as %s", (lng, count, expectedCaption) => {
  expect(
    i18n.t("achievements.leaderboard.weeklyRank", { lng, count, ordinal: true })
  ).toBe(expectedCaption);
});
