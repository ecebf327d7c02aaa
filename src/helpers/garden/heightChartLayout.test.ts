import { addDays } from "@gharsa/domain";

import {
  computeHeightChartLayout,
  findNearestPoint,
} from "./heightChartLayout";

/** Inside its padding, the plot spans 10 to 110 on both axes. */
const PLOT_SIZE = { width: 120, height: 120 };

function computeLayout(heightsByDay: Record<number, number>, isRtl = false) {
  const measurements = Object.entries(heightsByDay).map(([day, heightCm]) => ({
    date: addDays("2027-01-01", Number(day)),
    heightCm,
  }));
  return computeHeightChartLayout(measurements, PLOT_SIZE, isRtl);
}

describe("computeHeightChartLayout", () => {
  it("spaces points by elapsed time", () => {
    const { points } = computeLayout({ 0: 5, 1: 6, 10: 7 });

    expect(points.map(({ x }) => x)).toEqual([10, 20, 110]);
  });

  it("mirrors the time axis in a right-to-left layout", () => {
    const { points } = computeLayout({ 0: 5, 1: 6, 10: 7 }, true);

    expect(points.map(({ x }) => x)).toEqual([110, 100, 10]);
  });

  it("has round ticks from 0 to above the greatest height", () => {
    const { ticks } = computeLayout({ 0: 6, 9: 58 });

    expect(ticks.map(({ heightCm }) => heightCm)).toEqual([0, 20, 40, 60]);
  });

  it("has no line without measurements", () => {
    expect(computeLayout({}).linePath).toBe("");
  });

  it("centres a single point", () => {
    expect(computeLayout({ 0: 12 }).points[0].x).toBe(60);
  });

  it.each([
    [0, "M10,110L110,110"],
    [30, "M10,35L110,35"],
  ])("draws equal heights of %i as a level line", (heightCm, expected) => {
    expect(computeLayout({ 0: heightCm, 5: heightCm }).linePath).toBe(expected);
  });

  it("keeps the curve of 500 points inside the plot", () => {
    const heightsCm = Array.from(
      { length: 500 },
      (_, day) => (day * 37) % 1001
    );

    const coordinates = computeLayout(heightsCm)
      .linePath.split(/[MC,]/)
      .slice(1)
      .map(Number);

    expect(Math.min(...coordinates)).toBe(10);
    expect(Math.max(...coordinates)).toBe(110);
  });
});

describe("findNearestPoint", () => {
  it("selects the point closest in time", () => {
    const { points } = computeLayout({ 0: 5, 1: 6, 10: 7 });

    expect(findNearestPoint(points, 60).heightCm).toBe(6);
  });
});
