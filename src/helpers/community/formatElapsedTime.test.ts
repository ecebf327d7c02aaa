import { i18n } from "@/i18n";

import { formatElapsedTime } from "./formatElapsedTime";

const CLOCK = {
  now: Date.parse("2027-05-16T09:00:00+03:00"),
  timeZone: "Africa/Cairo",
};

it.each([
  [-10, "en", "Just now"],
  [59, "en", "59 minutes ago"],
  [60, "en", "1 hour ago"],
  [25 * 60, "en", "Yesterday"],
  [34 * 60, "en", "14 May"],
  [120, "ar", "قبل ساعتين"],
  [5, "ar", "قبل 5 دقائق"],
])("formats %d minutes in %s as %s", (minuteCount, language, expectedText) => {
  const instant = CLOCK.now - minuteCount * 60_000;

  expect(formatElapsedTime(i18n.getFixedT(language), instant, CLOCK)).toBe(
    expectedText
  );
});
