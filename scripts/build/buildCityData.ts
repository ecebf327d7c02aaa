import { roundCoordinates } from "@gharsa/domain";

import type { CityData, CityRecord } from "../../functions/src/cities/cityData";
import {
  buildCitySearchIndex,
  type CitySearchNames,
} from "../../functions/src/cities/citySearch";

import {
  type CityNames,
  deriveCityNames,
  getSearchableAlternateNames,
  readListedCityNames,
} from "./cityNames";
import { disambiguateCities } from "./disambiguateCities";
import { type GeoNamesPlace, readGeoNamesPlaces } from "./readGeoNamesPlaces";

const ARAB_COUNTRY_CODES = new Set(
  "AE BH DJ DZ EG EH IQ JO KM KW LB LY MA MR OM PS QA SA SD SO SY TN YE".split(
    " "
  )
);
const MIN_WORLD_CITY_POPULATION = 100_000;
/** The dump's threshold. It lists an unknown population as 0. */
const MIN_POPULATION = 500;

// The short style gives "Palestine" and "Hong Kong", but also "US" and "UK".
const COUNTRY_NAMES = {
  ar: new Intl.DisplayNames("ar", { type: "region", style: "short" }),
  en: new Intl.DisplayNames("en", { type: "region", style: "short" }),
  enLong: new Intl.DisplayNames("en", { type: "region" }),
};

function createCityEntry(
  place: GeoNamesPlace,
  listedNames: CityNames | undefined
): CityRecord & CitySearchNames {
  const { id, center, countryCode } = place;
  const inArabCountry = ARAB_COUNTRY_CODES.has(countryCode);
  const { nameAr, nameEn, aliases } =
    listedNames ?? deriveCityNames(place, inArabCountry);
  // Some districts have a greater population in GeoNames than their city.
  const population = place.isDistrict && !listedNames ? 0 : place.population;

  function getCountryName(style: keyof typeof COUNTRY_NAMES): string {
    return COUNTRY_NAMES[style].of(countryCode) ?? countryCode;
  }
  const countryAr = getCountryName("ar");
  const countryEn = getCountryName("en");

  return {
    city: {
      id,
      nameAr,
      nameEn,
      countryAr,
      countryEn,
      ...roundCoordinates(center),
    },
    center,
    population: Math.max(population, MIN_POPULATION),
    inArabCountry,
    names: [nameAr, nameEn, place.name, ...aliases],
    alternateNames: getSearchableAlternateNames(place),
    countryNames: [countryAr, countryEn, getCountryName("enLong")],
  };
}

/** Every place in an Arab country, and the world's larger cities. */
export function buildCityData(): CityData {
  const listedNames = readListedCityNames();
  const places = readGeoNamesPlaces(
    ({ id, countryCode, population }) =>
      ARAB_COUNTRY_CODES.has(countryCode) ||
      population > MIN_WORLD_CITY_POPULATION ||
      listedNames.has(id)
  );
  const entries = disambiguateCities(
    places.map((place) => createCityEntry(place, listedNames.get(place.id)))
  );

  return {
    records: entries.map(({ city, center, population, inArabCountry }) => ({
      city,
      center,
      population,
      inArabCountry,
    })),
    searchIndex: buildCitySearchIndex(entries),
  };
}
