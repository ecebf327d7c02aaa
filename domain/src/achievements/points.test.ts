import { getWeekEnd, getWeekStart, rankScores } from "./points";

describe("the leaderboard's week", () => {
  it.each([
    ["2027-01-10T23:59:59Z", "2027-01-04"],
    ["2027-01-11T00:00:00Z", "2027-01-11"],
    ["2027-01-01T12:00:00Z", "2026-12-28"],
  ])("of %s starts on %s", (instant, expectedDate) => {
    expect(getWeekStart(Date.parse(instant))).toBe(expectedDate);
  });

  it("ends on the next Monday at 00:00 UTC", () => {
    expect(getWeekEnd(Date.parse("2027-01-11T00:00Z"))).toBe(
      Date.parse("2027-01-18T00:00Z")
    );
  });
});

it("gives tied scores one rank, and skips the next", () => {
  const scores = [30, 20, 20, 10].map((points) => ({ points }));

  expect(rankScores(scores).map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
});
