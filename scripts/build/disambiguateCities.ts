import { type City, normalizeSearchText } from "@gharsa/domain";

import type { CityRecord } from "../../functions/src/cities/cityData";
import { getDistanceKm } from "../../functions/src/cities/findNearestCity";

/** Same-named places this close are one city, listed twice by GeoNames. */
const DUPLICATE_DISTANCE_KM = 20;
const MIN_REFERENCE_CITY_POPULATION = 100_000;

/** What a list of results shows for `city`, in each language. */
function getLabels(city: City): string[] {
  return [
    `${city.nameEn} ${city.countryEn}`,
    `${city.nameAr} ${city.countryAr}`,
  ].map(normalizeSearchText);
}

function addReferenceCity(record: CityRecord, records: CityRecord[]): City {
  const { city, center, population } = record;
  const [reference] = records
    .filter(
      (other) =>
        other.city.countryEn === city.countryEn &&
        other.city.nameEn !== city.nameEn &&
        other.city.nameAr !== city.nameAr &&
        other.population > Math.max(population, MIN_REFERENCE_CITY_POPULATION)
    )
    .sort(
      (first, second) =>
        getDistanceKm(center, first.center) -
        getDistanceKm(center, second.center)
    );
  if (!reference) {
    return city;
  }
  return {
    ...city,
    countryEn: `Near ${reference.city.nameEn}, ${city.countryEn}`,
    countryAr: `قرب ${reference.city.nameAr}، ${city.countryAr}`,
  };
}

/**
 * Makes every name and country pair unique. The biggest of several same-named
 * cities is unchanged; each other one names a bigger city near it, or is
 * dropped as a duplicate.
 */
export function disambiguateCities<Entry extends CityRecord>(
  records: Entry[]
): Entry[] {
  const recordsByLabel = new Map<string, Entry>();
  const biggestFirst = [...records].sort(
    (first, second) => second.population - first.population
  );

  function findSameLabel(city: City): Entry | undefined {
    return getLabels(city)
      .map((label) => recordsByLabel.get(label))
      .find(Boolean);
  }

  const uniqueRecords: Entry[] = [];
  for (const record of biggestFirst) {
    const conflict = findSameLabel(record.city);
    const city =
      conflict &&
      getDistanceKm(conflict.center, record.center) > DUPLICATE_DISTANCE_KM
        ? addReferenceCity(record, records)
        : record.city;
    if (!findSameLabel(city)) {
      getLabels(city).forEach((label) => recordsByLabel.set(label, record));
      uniqueRecords.push({ ...record, city });
    }
  }
  return uniqueRecords;
}
