import { computePublicStreak } from "./publicStreak";

const careDays = ["2027-03-01", "2027-03-02"].map((date) => ({
  date,
  earliestDueDate: null,
}));

describe("the public streak", () => {
  it.each([
    [
      "is first checked after one whole day without care",
      "2027-03-02",
      null,
      2,
      "2027-03-04",
    ],
    [
      "is next checked on the day after a plant is due",
      "2027-03-04",
      "2027-03-09",
      2,
      "2027-03-10",
    ],
    ["ends once a due day was missed", "2027-03-10", "2027-03-09", 0, null],
    [
      "lasts 60 days in a garden without plants",
      "2027-05-01",
      null,
      2,
      "2027-05-01",
    ],
    [
      "ends after 60 days in a garden without plants",
      "2027-05-02",
      null,
      0,
      null,
    ],
    [
      "counts a day that is ahead of the stored time zone",
      "2027-03-01",
      null,
      2,
      "2027-03-04",
    ],
  ])("%s", (_title, today, earliestDueDate, streakDays, streakCheckDate) => {
    expect(computePublicStreak({ careDays, today, earliestDueDate })).toEqual({
      streakDays,
      streakCheckDate,
    });
  });
});
