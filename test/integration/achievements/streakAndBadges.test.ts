import {
  buildLog,
  buildLogs,
  buildTombstone,
  getPastDate,
  setUpScoring,
} from "./setUpScoring";

const scoring = setUpScoring();
const { readProfile, syncLogs } = scoring;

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

  describe("after an undo of the third day's only log", () => {
    beforeEach(async () => {
      const logs = buildLogs(0, 1, 2);
      await syncLogs(logs);
      await syncLogs([buildTombstone(logs[0])]);
    });

    it("lose that day and its points", async () => {
      expect(await readProfile()).toMatchObject({ points: 4, streakDays: 2 });
    });

    it("keep the badge", async () => {
      expect((await readProfile()).badgeIds).toContain("streak-3");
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
