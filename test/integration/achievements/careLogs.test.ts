import { getWeeklyScoresPath, getWeekStart, UTC_DAY_MS } from "@gharsa/domain";

import { MILD_WEATHER } from "../../../dev/fakes/createFakeWeatherProvider";
import { buildCatalogPlant } from "../../../domain/src/test-utils/catalog";
import { checkPublicStreaks } from "../../../functions/src/achievements/publicStreak";
import { writeContent } from "../../../scripts/admin/writeContent";
import {
  buildPlantCreation,
  buildSpaceCreation,
} from "../../support/gardenMutations";

import {
  buildLog,
  buildTombstone,
  getPastDate,
  NOW,
  setUpScoring,
} from "./setUpScoring";

const scoring = setUpScoring();
const { commitLogs, deliverLogEvents, readProfile, syncLogs } = scoring;

function buildLogs(...ages) {
  return ages.map((ageDays) => buildLog(ageDays));
}

function readWeeklyScore(instant = NOW) {
  return scoring.readDocument(
    `${getWeeklyScoresPath(getWeekStart(instant))}/${scoring.uid}`
  );
}

describe("care points", () => {
  it("are 20 for 60 logs synced at once", async () => {
    await syncLogs(buildLogs(...Array(60).fill(0)));

    expect(await readProfile()).toMatchObject({ points: 20 });
  });

  it("take one transaction for 60 logs of six dates", async () => {
    const runTransaction = jest.spyOn(
      scoring.server.firestore,
      "runTransaction"
    );

    await syncLogs(
      Array.from({ length: 60 }, (_, index) => buildLog(index % 6))
    );

    expect(runTransaction).toHaveBeenCalledTimes(1);
    expect(await readProfile()).toMatchObject({ points: 120 });
  });

  it("stay at 20 when one of eleven logs is undone", async () => {
    const logs = buildLogs(...Array(11).fill(0));
    await syncLogs(logs);

    await syncLogs([buildTombstone(logs[0])]);

    expect(await readProfile()).toMatchObject({ points: 20 });
  });

  it("are kept when a log is edited", async () => {
    const log = buildLog();
    await syncLogs([log]);

    await syncLogs([buildLog(), buildTombstone(log, "replaced")]);

    expect(await readProfile()).toMatchObject({ points: 2, streakDays: 1 });
  });

  it("move with a log that is rewritten under its id with another date", async () => {
    const log = buildLog(1);
    await syncLogs([log]);

    await syncLogs([buildLog(0, { id: log.id })]);

    expect(await readProfile()).toMatchObject({ points: 2, streakDays: 1 });
  });

  it("are kept when the plant is deleted, even before they were awarded", async () => {
    const logs = buildLogs(0, 1);
    const delayedEvents = await commitLogs(logs);

    await syncLogs(logs.map((log) => buildTombstone(log, "parentDeleted")));
    await deliverLogEvents(delayedEvents);

    expect(await readProfile()).toMatchObject({ points: 4, streakDays: 2 });
  });

  it("are not given for a date before the account existed", async () => {
    scoring.uid = await scoring.createAccount({ ageDays: 1 });

    await syncLogs(buildLogs(0, 1, 2));

    expect(await readProfile()).toMatchObject({ points: 4, streakDays: 3 });
  });

  it.each([
    ["next week", -7],
    ["31 days ago", 31],
  ])("are not given for a log dated %s", async (_title, ageDays) => {
    await syncLogs([buildLog(ageDays)]);

    expect(await scoring.readScoredDocuments()).toEqual([]);
  });

  it("are given despite a time zone that the server does not know", async () => {
    await scoring.writeDocument(`users/${scoring.uid}`, {
      timeZone: "Mars/Olympus",
    });

    await syncLogs([buildLog()]);

    expect(await readProfile()).toMatchObject({ points: 2 });
  });
});

describe("a weekly score", () => {
  it("gets the points of its own week only", async () => {
    await syncLogs(buildLogs(0, 7, 7));

    expect(await readWeeklyScore()).toMatchObject({ points: 2 });
    expect(await readWeeklyScore(NOW - 7 * UTC_DAY_MS)).toMatchObject({
      points: 4,
    });
  });

  it("gets no points from an old date whose log claims the current instant", async () => {
    await syncLogs([buildLog(20, { at: NOW })]);

    expect(await readWeeklyScore()).toBeUndefined();
  });

  it("holds nothing private", async () => {
    await scoring.writeDocument(`users/${scoring.uid}`, {
      location: { lat: 30, lon: 31.2 },
    });

    await syncLogs([buildLog()]);

    expect(await readWeeklyScore()).toEqual({
      userId: scoring.uid,
      displayName: "Salma",
      avatarUrl: null,
      points: 2,
    });
  });

  it("follows a change of name", async () => {
    await syncLogs([buildLog()]);

    await scoring.functions.onProfileWritten.run(
      await scoring.writeDocument(`users/${scoring.uid}`, {
        displayName: "Mona",
      })
    );

    expect(await readWeeklyScore()).toMatchObject({ displayName: "Mona" });
  });
});

describe("the server's streak and badges", () => {
  it("count three consecutive dates synced together", async () => {
    await syncLogs(buildLogs(0, 1, 2));

    expect(await readProfile()).toEqual({
      points: 6,
      streakDays: 3,
      badgeIds: ["logs-1", "streak-3"],
    });
  });

  it.each([
    ["nothing was due", 0, 2],
    ["a plant was due", 1, 1],
  ])(
    "judge a missed day on which %s",
    async (_title, dueAgeDays, expectedStreak) => {
      await syncLogs([
        buildLog(2),
        buildLog(0, { earliestDueDate: getPastDate(dueAgeDays) }),
      ]);

      expect(await readProfile()).toMatchObject({ streakDays: expectedStreak });
    }
  );

  it("let a back-dated log close a gap", async () => {
    await syncLogs([
      buildLog(2),
      buildLog(0, { earliestDueDate: getPastDate(1) }),
    ]);

    await syncLogs([buildLog(1)]);

    expect(await readProfile()).toMatchObject({ streakDays: 3 });
  });

  it("lose the day and its points on undo, but keep the badge", async () => {
    const logs = buildLogs(0, 1, 2);
    await syncLogs(logs);

    await syncLogs([buildTombstone(logs[0])]);

    expect(await readProfile()).toEqual({
      points: 4,
      streakDays: 2,
      badgeIds: ["logs-1", "streak-3"],
    });
  });

  it("award a streak that had ended by the time it synced", async () => {
    await syncLogs([
      ...buildLogs(5, 6, 7),
      buildLog(0, { earliestDueDate: getPastDate(2) }),
    ]);

    expect(await readProfile()).toMatchObject({
      streakDays: 1,
      badgeIds: ["logs-1", "streak-3"],
    });
  });

  it("award the badges that Firestore defines", async () => {
    await scoring.writeDocument("badges/added", {
      ...(await scoring.readDocument("badges/harvests-1")),
      threshold: 2,
    });

    await syncLogs(
      [0, 0].map((ageDays) => buildLog(ageDays, { type: "harvest" }))
    );

    expect((await readProfile()).badgeIds).toEqual([
      "added",
      "harvests-1",
      "logs-1",
    ]);
  });
});

describe("a care log's event", () => {
  it("changes nothing when it is repeated, even after a later one", async () => {
    const logs = buildLogs(0, 1, 2);
    const creationEvents = await commitLogs(logs);
    await deliverLogEvents(creationEvents);
    const undoEvents = await commitLogs([buildTombstone(logs[0])]);
    await deliverLogEvents(undoEvents);
    const expectedDocuments = await scoring.readScoredDocuments();

    scoring.now += 1;
    await deliverLogEvents(undoEvents);
    await deliverLogEvents(creationEvents);

    expect(await scoring.readScoredDocuments()).toEqual(expectedDocuments);
  });

  it("does not read the logs of later commits when it is delayed", async () => {
    const delayedEvents = await commitLogs([buildLog(0)]);
    await commitLogs([buildLog(1)]);

    await deliverLogEvents(delayedEvents);

    expect(await readProfile()).toMatchObject({ points: 2 });
  });

  it("scores once when it is delivered twice in parallel", async () => {
    const [event] = await commitLogs([buildLog()]);

    await deliverLogEvents([event, event]);

    expect(await readProfile()).toMatchObject({ points: 2 });
  });

  it("writes nothing for a deleted account", async () => {
    await scoring.writeDocument(`deletedUsers/${scoring.uid}`, {});

    await syncLogs([buildLog()]);

    expect(await scoring.readScoredDocuments()).toEqual([]);
  });
});

describe("the scheduled streak check", () => {
  const STORED_PLANT = buildCatalogPlant({ baseWaterDays: 4 });

  beforeAll(() =>
    writeContent(scoring.server.firestore, { catalogPlants: [STORED_PLANT] })
  );

  /** Waters an outdoor plant that is then due after its `baseWaterDays`. */
  async function waterPlant(catalogPlantId = STORED_PLANT.id) {
    const space = buildSpaceCreation();
    const plant = buildPlantCreation(space.id, {
      catalogPlantId,
      container: "large",
      addedDate: getPastDate(10),
    });
    for (const { collection, id, record } of [space, plant]) {
      await scoring.writeDocument(
        `users/${scoring.uid}/${collection}/${id}`,
        record
      );
    }
    await syncLogs([buildLog(0, { userPlantId: plant.id })]);
  }

  async function checkStreakAfter(dayCount) {
    scoring.now = NOW + dayCount * UTC_DAY_MS;
    await checkPublicStreaks(scoring.server);
    return (await readProfile()).streakDays;
  }

  it("keeps a streak through the due date, and ends it on the next day", async () => {
    await waterPlant();

    expect(await checkStreakAfter(4)).toBe(1);
    expect(await checkStreakAfter(5)).toBe(0);
  });

  it("ends the streak of a bundled plant that is not imported yet", async () => {
    await waterPlant("basil");

    expect(await checkStreakAfter(31)).toBe(0);
  });

  it("keeps a streak while rain does the watering", async () => {
    const location = { lat: 30, lon: 31.2 };
    const rain = {
      ...MILD_WEATHER,
      ...location,
      rainLast24mm: 8,
      fetchedAt: NOW + 3 * UTC_DAY_MS,
    };
    await scoring.writeDocument(`users/${scoring.uid}`, { location });
    await scoring.writeDocument("weatherCells/30.0_31.2", {
      snapshots: [rain],
    });
    await waterPlant();

    expect(await checkStreakAfter(5)).toBe(1);
  });
});
