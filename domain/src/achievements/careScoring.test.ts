import { UTC_DAY_MS } from "../calendar/dates";

import { type ReceivedCareLog, scoreCareDate } from "./careScoring";

const NOW = Date.parse("2027-03-10T10:00Z");

function buildLog(fields: Partial<ReceivedCareLog> = {}): ReceivedCareLog {
  return {
    id: "log",
    type: "water",
    at: NOW,
    localDate: "2027-03-10",
    earliestDueDate: null,
    deletionReason: null,
    receivedAt: NOW,
    updatedAt: NOW,
    ...fields,
  };
}

function scoreLogs(logs, accountCreationDate = "2027-01-01") {
  const score = scoreCareDate(logs, accountCreationDate);
  const points = Object.values(score.pointsByWeek).reduce(
    (total, value) => total + value,
    0
  );
  return { ...score, points };
}

describe("care points", () => {
  it.each([
    [1, 2],
    [10, 20],
    [60, 20],
  ])("give %d logs of one date %d points", (logCount, expectedPoints) => {
    expect(scoreLogs(Array(logCount).fill(buildLog())).points).toBe(
      expectedPoints
    );
  });

  it("stay at 20 when one of eleven logs is undone", () => {
    const logs = [
      buildLog({ deletionReason: "user" }),
      ...Array(10).fill(buildLog()),
    ];

    expect(scoreLogs(logs).points).toBe(20);
  });

  it("are not given before the account existed, though the day counts", () => {
    expect(scoreLogs([buildLog()], "2027-03-11")).toMatchObject({
      points: 0,
      careDay: { logCount: 1 },
    });
  });

  it("of Monday in Cairo go to the previous week until 00:00 UTC", () => {
    const logs = ["01:30", "09:00", "10:00"].map((time) =>
      buildLog({
        at: Date.parse(`2027-01-11T${time}+02:00`),
        localDate: "2027-01-11",
        receivedAt: Date.parse("2027-01-11T12:00Z"),
      })
    );

    expect(scoreLogs(logs).pointsByWeek).toEqual({
      "2027-01-04": 2,
      "2027-01-11": 4,
    });
  });

  it("never go to a week that has not begun", () => {
    const log = buildLog({ at: NOW + 7 * UTC_DAY_MS });

    expect(scoreLogs([log]).pointsByWeek).toEqual({ "2027-03-08": 2 });
  });
});

describe("a log that arrives on 2027-03-10", () => {
  it.each(["2027-02-08", "2027-03-11"])("counts if dated %s", (localDate) => {
    expect(scoreLogs([buildLog({ localDate })]).points).toBe(2);
  });

  it.each(["2027-02-07", "2027-03-12"])(
    "counts for nothing if dated %s",
    (localDate) => {
      expect(scoreLogs([buildLog({ localDate })])).toMatchObject({
        points: 0,
        careDay: null,
      });
    }
  );
});

describe("an edited log", () => {
  const later = NOW + 40 * UTC_DAY_MS;
  const lateLog = buildLog({ receivedAt: later, updatedAt: later });
  const lateTombstone = buildLog({
    deletionReason: "replaced",
    updatedAt: later,
  });

  it("keeps its points, even when the edit is too late to count as a new log", () => {
    expect(scoreLogs([lateTombstone, lateLog]).points).toBe(2);
  });

  it("admits no other late log", () => {
    expect(scoreLogs([lateTombstone, lateLog, lateLog]).points).toBe(2);
  });

  it("admits no late log if the edit itself was in time", () => {
    const logs = [
      buildLog({ deletionReason: "replaced" }),
      buildLog(),
      lateLog,
    ];

    expect(scoreLogs(logs).points).toBe(2);
  });

  it("loses its points when the edit is undone", () => {
    expect(
      scoreLogs([lateTombstone, { ...lateLog, deletionReason: "user" }]).points
    ).toBe(0);
  });
});

describe("a care day", () => {
  it("takes the due date of its earliest log", () => {
    const logs = [
      buildLog({ earliestDueDate: "2027-03-12" }),
      buildLog({ at: NOW - 1, earliestDueDate: "2027-03-09" }),
    ];

    expect(scoreLogs(logs).careDay.earliestDueDate).toBe("2027-03-09");
  });

  it("counts harvests among its logs", () => {
    expect(
      scoreLogs([buildLog(), buildLog({ type: "harvest" })]).careDay
    ).toMatchObject({ logCount: 2, harvestCount: 1 });
  });
});
