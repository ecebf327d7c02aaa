import { getDateParts } from "../calendar/dates";
import type { CalendarDate } from "../calendar/schemas";
import type { Coordinates } from "../weather/schemas";

import type { CatalogPlant, Climate, Season } from "./schemas";

type DegreeRange = [min: number, max: number];

interface ClimateRegion {
  climate: Climate;
  lat: DegreeRange;
  lon: DegreeRange;
}

/** Coarse boxes. The first match wins, and anywhere else is temperate. */
const CLIMATE_REGIONS: ClimateRegion[] = [
  // The desert belts, and the tropics, which also sow in the cooler months.
  { climate: "hotArid", lat: [-31, 31], lon: [-180, 180] },
  // The northern Sahara.
  { climate: "hotArid", lat: [31, 35], lon: [-1.5, 10] },
  // From the Syrian Desert to the Punjab.
  { climate: "hotArid", lat: [31, 35.5], lon: [37.5, 76] },
  // The deserts of the south-western United States.
  { climate: "hotArid", lat: [31, 37], lon: [-116.7, -104] },
  // From Madeira to the Caspian Sea.
  { climate: "mediterranean", lat: [31, 44], lon: [-18, 54] },
  // California.
  { climate: "mediterranean", lat: [31, 41], lon: [-125, -116.7] },
  // The latitudes of central Chile, the Cape and southern Australia.
  { climate: "mediterranean", lat: [-37, -31], lon: [-180, 180] },
];

function isInRange(degrees: number, [min, max]: DegreeRange): boolean {
  return degrees >= min && degrees <= max;
}

/** The sowing calendar that best fits a location. The gardener can change it. */
export function suggestClimate(coordinates: Coordinates | null): Climate {
  if (coordinates === null) {
    return "hotArid";
  }
  const region = CLIMATE_REGIONS.find(
    ({ lat, lon }) =>
      isInRange(coordinates.lat, lat) && isInRange(coordinates.lon, lon)
  );
  return region?.climate ?? "temperate";
}

/** Converts a month (1-12) to or from its northern-hemisphere equivalent. */
function shiftMonth(month: number, isSouthernHemisphere: boolean): number {
  return isSouthernHemisphere ? ((month + 5) % 12) + 1 : month;
}

/** The local sowing months (1-12), in ascending order. */
export function getSowingMonths(
  plant: CatalogPlant,
  climate: Climate,
  isSouthernHemisphere: boolean
): number[] {
  return plant.sowingMonths[climate]
    .map((month) => shiftMonth(month, isSouthernHemisphere))
    .sort((first, second) => first - second);
}

/** The meteorological season: northern spring is March to May. */
export function getSeason(
  date: CalendarDate,
  isSouthernHemisphere: boolean
): Season {
  const month = shiftMonth(getDateParts(date).month, isSouthernHemisphere);
  if (month <= 2 || month === 12) {
    return "winter";
  }
  if (month <= 5) {
    return "spring";
  }
  return month <= 8 ? "summer" : "autumn";
}
