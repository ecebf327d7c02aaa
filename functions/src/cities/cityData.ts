import type { AsPlainObject } from "minisearch";

import type { City, Coordinates } from "@gharsa/domain";

/** The build writes this file beside each functions bundle. */
export const CITY_DATA_FILE_NAME = "cities.json";

export interface CityRecord {
  city: City;
  /** Not rounded, unlike the coordinates in `city`. */
  center: Coordinates;
  population: number;
  inArabCountry: boolean;
}

export interface CityData {
  records: CityRecord[];
  /** A serialized MiniSearch index, whose ids are indexes into `records`. */
  searchIndex: AsPlainObject;
}
