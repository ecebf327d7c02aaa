import { readFileSync } from "node:fs";
import path from "node:path";

import type { GeoNamesPlace } from "./readGeoNamesPlaces";

export interface CityNames {
  nameEn: string;
  nameAr: string;
  aliases: string[];
}

/** Excludes the letters that Persian, Urdu, Kurdish and Uyghur add. */
const ARABIC_NAME = /^[\u0621-\u063A\u0641-\u064A ]+$/;
/** The article and the letters that those languages do not use. */
const ARABIC_ONLY_SPELLING = /(?:^| )ال|[ةأإ]/;
const ARABIC_DIACRITICS_AND_DIRECTION_MARKS =
  /[\u0640\u064B-\u0652\u0670\p{Cf}]/gu;
/** Excludes airport codes and GeoNames' lower-case automatic romanizations. */
const LATIN_NAME = /^\P{L}?(?=\p{Lu})\p{Script=Latin}.*\p{Ll}/u;

/** Returns the rows of cityNames.tsv by GeoNames id. */
export function readListedCityNames(): Map<number, CityNames> {
  const rows = readFileSync(path.join(__dirname, "cityNames.tsv"), "utf8")
    .split(/\r?\n/)
    .filter((line) => line !== "" && !line.startsWith("#"))
    .map((line) => line.split("\t"));

  return new Map(
    rows.map(([id, nameEn, nameAr, aliases]) => {
      if (!nameEn || !nameAr) {
        throw new Error(`Row ${id} of cityNames.tsv lacks a name.`);
      }
      return [
        Number(id),
        { nameEn, nameAr, aliases: aliases?.split(",") ?? [] },
      ];
    })
  );
}

function getArabicNames({ alternateNames }: GeoNamesPlace): string[] {
  return alternateNames
    .map((name) =>
      name.replace(ARABIC_DIACRITICS_AND_DIRECTION_MARKS, "").trim()
    )
    .filter((name) => ARABIC_NAME.test(name));
}

export function getSearchableAlternateNames(place: GeoNamesPlace): string[] {
  return [
    ...getArabicNames(place),
    ...place.alternateNames.filter((name) => LATIN_NAME.test(name)),
  ];
}

/** Chooses display names for a place that cityNames.tsv does not list. */
export function deriveCityNames(
  place: GeoNamesPlace,
  inArabCountry: boolean
): CityNames {
  // GeoNames romanizes Arabic with scholarly diacritics, as in "Al ‘Ayyāţ".
  const nameEn = inArabCountry
    ? place.asciiName.replaceAll("`", "")
    : place.name;
  const arabicNames = getArabicNames(place);
  const nameAr =
    arabicNames.find((name) => ARABIC_ONLY_SPELLING.test(name)) ??
    arabicNames[0] ??
    nameEn;
  return { nameEn, nameAr, aliases: [] };
}
