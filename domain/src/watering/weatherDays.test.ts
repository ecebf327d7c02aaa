import {
  buildSnapshotAt,
  CAIRO_TIME_ZONE,
  FRIDAY,
  getCairoInstant,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from "../test-utils/weather";
import type { WeatherSnapshot } from "../weather/schemas";

import { buildWeatherDays } from "./weatherDays";

function buildCairoDays(
  snapshots: WeatherSnapshot[],
  now = getCairoInstant(FRIDAY, 9)
) {
  return buildWeatherDays({ snapshots, timeZone: CAIRO_TIME_ZONE, now });
}

describe("the current snapshot", () => {
  const snapshot = buildSnapshotAt(MONDAY, 9);

  it("is the newest, whatever the input order", () => {
    const { currentSnapshot } = buildCairoDays(
      [snapshot, buildSnapshotAt(MONDAY, 6)],
      getCairoInstant(MONDAY, 10)
    );
    expect(currentSnapshot).toBe(snapshot);
  });

  it("can be exactly 24 hours old", () => {
    const now = getCairoInstant(TUESDAY, 9);
    expect(buildCairoDays([snapshot], now).currentSnapshot).toBe(snapshot);
  });

  it("expires after 24 hours", () => {
    const now = getCairoInstant(TUESDAY, 9, 1);
    expect(buildCairoDays([snapshot], now).currentSnapshot).toBeNull();
  });

  it("is available to a phone whose clock is 10 minutes slow", () => {
    const now = getCairoInstant(MONDAY, 8, 50);
    expect(buildCairoDays([snapshot], now).currentSnapshot).toBe(snapshot);
  });

  it("is never one fetched a day after now", () => {
    const { currentSnapshot } = buildCairoDays(
      [snapshot, buildSnapshotAt(TUESDAY, 9)],
      snapshot.fetchedAt
    );
    expect(currentSnapshot).toBe(snapshot);
  });
});

describe("rain events", () => {
  it.each([
    [11, MONDAY],
    [12, TUESDAY],
  ])("date a report on Tuesday at %i:00 12 hours earlier", (hour, date) => {
    const snapshots = [buildSnapshotAt(TUESDAY, hour, { rainLast24mm: 5 })];
    expect(buildCairoDays(snapshots).rainEvents).toEqual([{ date, mm: 5 }]);
  });

  it("omit rain under 5 mm", () => {
    const snapshots = [buildSnapshotAt(TUESDAY, 7, { rainLast24mm: 4.9 })];
    expect(buildCairoDays(snapshots).rainEvents).toEqual([]);
  });

  it("merge the detections of the next 24 hours, at the highest amount", () => {
    const { rainEvents } = buildCairoDays([
      buildSnapshotAt(TUESDAY, 7, { rainLast24mm: 6 }),
      buildSnapshotAt(TUESDAY, 19, { rainLast24mm: 9 }),
      buildSnapshotAt(WEDNESDAY, 4, { rainLast24mm: 7 }),
    ]);
    expect(rainEvents).toEqual([{ date: MONDAY, mm: 9 }]);
  });

  it("count continuous rain again after 24 hours", () => {
    const { rainEvents } = buildCairoDays([
      buildSnapshotAt(TUESDAY, 7, { rainLast24mm: 6 }),
      buildSnapshotAt(TUESDAY, 19, { rainLast24mm: 6 }),
      buildSnapshotAt(WEDNESDAY, 7, { rainLast24mm: 6 }),
    ]);
    expect(rainEvents.map(({ date }) => date)).toEqual([MONDAY, TUESDAY]);
  });
});
