import { fetchLeaderboard } from "@/helpers/achievements/fetchLeaderboard";
import { getWeeklyScoresPath } from "@gharsa/domain";

import { createEmulatorAccount } from "../../support/createEmulatorAccount";
import { createIsolatedProject } from "../../support/createIsolatedProject";
import { createTestServer } from "../../support/createTestServer";

import { buildChallenge, NOW } from "./setUpScoring";

let server;
let account;
let remote;

beforeAll(async () => {
  server = createTestServer();
  const { projectId } = await createIsolatedProject(server.projectId);
  account = await createEmulatorAccount({ projectId });
  remote = account.backend.achievementsRemote;
});
afterAll(() =>
  Promise.all([server.closeConnections(), account.closeConnections()])
);

describe.each([
  ["weekly", "2027-03-08", getWeeklyScoresPath("2027-03-08")],
  ["all-time", null, "profiles"],
])("the %s leaderboard", (_title, period, collectionPath) => {
  beforeAll(() =>
    server.storeDocuments(collectionPath, [
      ...Array.from({ length: 61 }, (_, points) => ({
        id: `user-${points}`,
        points,
      })),
      { id: "tied", points: 5 },
    ])
  );

  it("has the 50 highest scores", async () => {
    const { topScores } = await fetchLeaderboard(remote, period, "tied");

    expect([topScores[0], topScores.at(-1)]).toMatchObject([
      { rank: 1, points: 60 },
      { rank: 50, points: 11 },
    ]);
  });

  it.each([
    ["user-5", 56],
    ["tied", 56],
    ["user-4", 58],
    ["user-0", null],
  ])("gives %s the rank %s", async (uid, rank) => {
    expect(
      (await fetchLeaderboard(remote, period, uid)).ownStanding
    ).toMatchObject({ rank });
  });
});

it("pages through finished challenges that end at the same instant", async () => {
  const challenges = Array.from({ length: 21 }, () =>
    buildChallenge({ endsAt: NOW })
  );
  await server.storeDocuments("challenges", [...challenges, buildChallenge()]);

  const firstPage = await remote.fetchFinishedChallenges(NOW, null);
  const secondPage = await remote.fetchFinishedChallenges(
    NOW,
    firstPage.at(-1)
  );

  expect(new Set([...firstPage, ...secondPage])).toEqual(new Set(challenges));
});
