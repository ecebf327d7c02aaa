import { createTestAchievementsRemote } from "@/test-utils/createTestAchievementsRemote";

import { createSessionStore } from "../createSessionStore";
import { setOutboxCounts } from "../sync/syncSlice";

import { recordPostChange } from "./achievementsSlice";
import { badgesApi } from "./badgesApi";
import { watchAchievements } from "./watchAchievements";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startWatching() {
  const achievementsRemote = createTestAchievementsRemote();
  const store = createSessionStore({
    account: { uid: "salma" },
    services: { backend: { achievementsRemote } },
  });
  await store.dispatch(badgesApi.endpoints.getOwnAchievements.initiate());
  const fetchEarnedBadges = jest.spyOn(achievementsRemote, "fetchEarnedBadges");

  return {
    dispatch: store.dispatch,
    stopWatching: watchAchievements(store),
    async countRefetches() {
      await jest.runAllTimersAsync();
      return fetchEarnedBadges.mock.calls.length;
    },
  };
}

function setPendingCount(pendingCount) {
  return setOutboxCounts({ pendingCount, rejectedCount: 0 });
}

describe("watchAchievements", () => {
  it.each([
    [4, "after a post", [recordPostChange()]],
    [4, "after a sync", [1, 0].map(setPendingCount)],
    [4, "after several syncs in a row", [1, 0, 1, 0].map(setPendingCount)],
    [0, "while a log is still unsent", [setPendingCount(1)]],
  ])("refetches %d times %s", async (expectedCount, _title, actions) => {
    const { dispatch, countRefetches } = await startWatching();

    actions.forEach((action) => dispatch(action));

    expect(await countRefetches()).toBe(expectedCount);
  });

  it("stops with the session", async () => {
    const { dispatch, stopWatching, countRefetches } = await startWatching();
    dispatch(recordPostChange());

    stopWatching();

    expect(await countRefetches()).toBe(0);
  });
});
