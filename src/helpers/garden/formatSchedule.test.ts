import { i18n } from "@/i18n";
import { buildWeatherDays, computeWateringSchedule } from "@gharsa/domain";

import { formatDueStatus, formatWateringReason } from "./formatSchedule";

const TUESDAY = "2027-05-18";
const NOW = Date.parse(`${TUESDAY}T07:00:00Z`);
const MILD_SNAPSHOT = {
  lat: 0,
  lon: 0,
  fetchedAt: NOW,
  maxTempC: 25,
  meanHumidity: 40,
  rainLast24mm: 0,
  rainNext24mm: 0,
};
const t = i18n.getFixedT("en");

function buildSchedule({ weather, ...input }) {
  return computeWateringSchedule({
    baseWaterDays: 3,
    container: "large",
    outdoor: true,
    hasRainCover: false,
    addedDate: TUESDAY,
    lastWateredDate: "2027-05-16",
    postponedUntilDate: null,
    weatherDays: buildWeatherDays({
      snapshots: [{ ...MILD_SNAPSHOT, ...weather }],
      timeZone: "UTC",
      now: NOW,
    }),
    today: TUESDAY,
    ...input,
  });
}

describe("formatWateringReason", () => {
  it.each([
    ["the container", { container: "ground" }, "Every 4 days in the ground."],
    ["a first watering", { lastWateredDate: null }, "Not watered yet."],
    [
      "rain",
      { weather: { rainLast24mm: 6 } },
      "Rain of 6 mm yesterday, moved to Thursday.",
    ],
    [
      "a forecast",
      { weather: { rainNext24mm: 8 } },
      "Rain of 8 mm expected, moved to Thursday.",
    ],
    [
      "wet soil",
      { postponedUntilDate: "2027-05-21" },
      "The soil was still wet, moved to Friday.",
    ],
    [
      "heat",
      { baseWaterDays: 8, weather: { maxTempC: 35 } },
      "35° today, so 2 days sooner.",
    ],
    [
      "humidity",
      { weather: { meanHumidity: 85 } },
      "85% humidity today, so one day later.",
    ],
    [
      "heat with humidity",
      { baseWaterDays: 10, weather: { maxTempC: 35, meanHumidity: 85 } },
      "35° and 85% humidity today, so one day sooner.",
    ],
  ])("names %s", (_factor, input, expectedSentence) => {
    expect(formatWateringReason(t, buildSchedule(input), TUESDAY)).toContain(
      expectedSentence
    );
  });

  it("claims no move for heat that rounding absorbs", () => {
    const schedule = buildSchedule({
      baseWaterDays: 4,
      container: "medium",
      weather: { maxTempC: 42 },
    });

    expect(formatWateringReason(t, schedule, TUESDAY)).toBe(
      "42° today, which leaves the date as it is. Every 3 days in a medium pot."
    );
  });

  it("uses the noun for tomorrow after an Arabic preposition", () => {
    const schedule = buildSchedule({
      baseWaterDays: 2,
      weather: { rainNext24mm: 8 },
    });

    expect(
      formatWateringReason(i18n.getFixedT("ar"), schedule, TUESDAY)
    ).toContain("فتأجل الري إلى الغد.");
  });
});

describe("formatDueStatus", () => {
  it.each([
    [{ baseWaterDays: 1 }, "Overdue by 1 day"],
    [{ baseWaterDays: 2 }, "Today"],
    [{ baseWaterDays: 3 }, "Tomorrow"],
    [{ baseWaterDays: 8 }, "Monday · in 6 days"],
    [{ baseWaterDays: 9 }, "25 May · in 7 days"],
    [{ weather: { maxTempC: 35 } }, "Today · sooner in the heat"],
    [{ weather: { meanHumidity: 85 } }, "Thursday · later in humid air"],
    [{ weather: { rainLast24mm: 6 } }, "Thursday · after the rain"],
  ])("describes %j as %j", (input, expectedStatus) => {
    expect(formatDueStatus(t, buildSchedule(input), TUESDAY)).toBe(
      expectedStatus
    );
  });
});
