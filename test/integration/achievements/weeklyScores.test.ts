import { getWeeklyScoresPath, getWeekStart, UTC_DAY_MS } from "@gharsa/domain";

import { buildLog, buildLogs, NOW, setUpScoring } from "./setUpScoring";

const scoring = setUpScoring();
const { syncLogs } = scoring;

function readWeeklyScore(instant = NOW) {
  return scoring.readDocument(
    `${getWeeklyScoresPath(getWeekStart(instant))}/${scoring.uid}`
  );
}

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
