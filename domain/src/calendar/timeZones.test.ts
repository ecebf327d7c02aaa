import { HOUR_MS } from "./dates";
import {
  createLocalDateConverter,
  getInstant,
  getLocalDate,
  getLocalTime,
} from "./timeZones";

describe("getLocalDate", () => {
  it.each([
    ["2027-05-16T20:50Z", "2027-05-16"],
    ["2027-05-16T21:10Z", "2027-05-17"],
  ])("puts %s on %s in Riyadh", (utcTime, expected) => {
    expect(getLocalDate(Date.parse(utcTime), "Asia/Riyadh")).toBe(expected);
  });

  it("names an unknown time zone in its error", () => {
    expect(() => getLocalDate(0, "Mars/Olympus")).toThrow("Mars/Olympus");
  });
});

describe("getLocalTime", () => {
  it("applies an offset that is not a whole hour", () => {
    const instant = Date.parse("2027-05-16T18:45Z");
    expect(getLocalTime(instant, "Asia/Kolkata")).toEqual({
      hour: 0,
      minute: 15,
    });
  });
});

describe("getInstant", () => {
  const timeZone = "Africa/Cairo";

  it("converts a local time", () => {
    expect(
      getInstant({ date: "2027-04-27", hour: 23, minute: 30, timeZone })
    ).toBe(Date.parse("2027-04-27T21:30Z"));
  });

  it("keeps a skipped midnight on its own date", () => {
    expect(
      getInstant({ date: "2027-04-30", hour: 0, minute: 0, timeZone })
    ).toBe(Date.parse("2027-04-30T01:00+03:00"));
  });
});

describe("createLocalDateConverter", () => {
  it.each([
    ["Africa/Cairo", "2027-04-28"],
    ["Africa/Cairo", "2027-10-27"],
    ["America/New_York", "2027-11-05"],
    ["Australia/Lord_Howe", "2027-10-01"],
  ])(
    "agrees with getLocalDate across the clock change in %s after %s",
    (timeZone, startDate) => {
      const instants = Array.from(
        { length: 4 * 48 },
        (_, index) => Date.parse(startDate) + (index * HOUR_MS) / 2
      );
      expect(instants.map(createLocalDateConverter(timeZone))).toEqual(
        instants.map((instant) => getLocalDate(instant, timeZone))
      );
    }
  );
});
