import type { TFunction } from "i18next";

import {
  type GardenLocation,
  getLocalizedField,
  type Language,
} from "@gharsa/domain";

import { isolateLeftToRight } from "../text/isolateLeftToRight";

/** The city's name or, for a location without one, its coordinates. */
export function formatLocation(
  t: TFunction,
  location: GardenLocation,
  language: Language
): string {
  const coordinates = isolateLeftToRight(`${location.lat}°, ${location.lon}°`);
  return (
    getLocalizedField(location, "cityName", language) ??
    t("profile.location.coordinates", { coordinates })
  );
}
