import { getCalendars } from "expo-localization";

import { phoneClock } from "./clock";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

function readTimeZone(phoneTimeZone: string | null) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: phoneTimeZone }]);
  return phoneClock.getTimeZone();
}

it("follows a change of the phone's time zone", () => {
  const timeZones = ["Africa/Cairo", "Europe/London"];

  expect(timeZones.map(readTimeZone)).toEqual(timeZones);
});

it("uses UTC if the phone reports no time zone", () => {
  expect(readTimeZone(null)).toBe("UTC");
});
