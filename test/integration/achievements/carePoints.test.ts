import {
  buildLog,
  buildLogs,
  buildTombstone,
  setUpScoring,
} from "./setUpScoring";

const scoring = setUpScoring();
const { commitLogs, deliverLogEvents, readProfile, syncLogs } = scoring;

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
