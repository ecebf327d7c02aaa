import { getFieldErrors } from "../test-utils/getFieldErrors";

import {
  challengeFormSchema,
  getChallengeDates,
  getChallengePeriod,
  getChallengePhase,
} from "./challenges";

const INPUT = {
  titleAr: "أول زهرة",
  titleEn: "First bloom",
  descriptionAr: "صوّر زهرتك.",
  descriptionEn: "Photograph your flower.",
  cover: "sunflower",
  points: "50",
  firstDate: "2027-03-10",
  lastDate: "2027-03-16",
};

it.each([
  [99, "upcoming"],
  [100, "active"],
  [199, "active"],
  [200, "finished"],
])("at %d, a challenge from 100 to 200 is %s", (instant, expectedPhase) => {
  expect(getChallengePhase({ startsAt: 100, endsAt: 200 }, instant)).toBe(
    expectedPhase
  );
});

describe("a challenge's period", () => {
  const period = getChallengePeriod(INPUT, "Africa/Cairo");

  it("runs from the first local midnight to the end of the last day", () => {
    expect(period).toEqual({
      startsAt: Date.parse("2027-03-10T00:00+02:00"),
      endsAt: Date.parse("2027-03-17T00:00+02:00"),
    });
  });

  it("is unchanged by an edit of the text from another time zone", () => {
    const dates = getChallengeDates(period, "Asia/Dubai");

    expect(getChallengePeriod(dates, "Asia/Dubai", period)).toEqual(period);
  });
});

describe("the challenge form", () => {
  it("reads Arabic digits as points", () => {
    expect(challengeFormSchema.parse({ ...INPUT, points: " ٧٥ " }).points).toBe(
      75
    );
  });

  it.each([
    ["titleAr", "  ", "challengeTitleRequired"],
    ["titleEn", "a".repeat(61), "challengeTitleTooLong"],
    ["descriptionEn", "\n", "challengeDescriptionRequired"],
    ["points", "", "challengePointsOutOfRange"],
    ["points", "0", "challengePointsOutOfRange"],
    ["points", "1.5", "challengePointsOutOfRange"],
    ["points", "501", "challengePointsOutOfRange"],
    ["lastDate", "2027-03-09", "dateRangeReversed"],
  ])("refuses %s %j with %s", (field, value, expectedMessage) => {
    expect(
      getFieldErrors(challengeFormSchema, { ...INPUT, [field]: value })
    ).toEqual({ [field]: expectedMessage });
  });
});
