import MiniSearch, {
  type AsPlainObject,
  type Options,
  type SearchOptions,
} from "minisearch";

import type { City } from "@gharsa/domain";

import type { CityData, CityRecord } from "./cityData";
import {
  getNameKeys,
  getPhoneticKeys,
  getSignificantWords,
  getTransposedKeys,
} from "./searchKeys";

const MAX_RESULT_COUNT = 10;
const ARAB_COUNTRY_SCORE = 1;

const INDEX_OPTIONS: Options = {
  fields: ["nameKeys", "phoneticKeys", "words"],
  // Fields and queries are normalized beforehand, each in its own way.
  tokenize: (text) => text.split(" "),
};

interface MatchRule {
  /** One point is worth a tenfold population. */
  score: number;
  /** Applies only if no earlier rule found any city. */
  isFallback?: boolean;
  getTerms(query: string): string[];
  options: SearchOptions;
}

/** Best first. A city gets the score of the first rule that finds it. */
const MATCH_RULES: Record<string, MatchRule> = {
  exactName: {
    score: 7,
    getTerms: getNameKeys,
    options: { fields: ["nameKeys"] },
  },
  otherSpelling: {
    score: 5.5,
    getTerms: getPhoneticKeys,
    options: { fields: ["phoneticKeys"] },
  },
  namePrefix: {
    score: 5,
    getTerms: getNameKeys,
    options: { fields: ["nameKeys"], prefix: true },
  },
  everyWord: {
    score: 4.5,
    getTerms: getSignificantWords,
    options: {
      fields: ["words"],
      prefix: (_term, index, terms) => index === terms.length - 1,
      combineWith: "AND",
    },
  },
  otherSpellingPrefix: {
    score: 3,
    getTerms: getPhoneticKeys,
    options: { fields: ["phoneticKeys"], prefix: (term) => term.length >= 3 },
  },
  transposedLetters: {
    score: 3,
    getTerms: getTransposedKeys,
    options: { fields: ["nameKeys"] },
  },
  oneTypo: {
    score: 2,
    getTerms: getNameKeys,
    options: { fields: ["nameKeys"], fuzzy: (term) => term.length >= 4 && 1 },
  },
  otherSpellingWithTypo: {
    score: 0,
    isFallback: true,
    getTerms: getPhoneticKeys,
    options: {
      fields: ["phoneticKeys"],
      fuzzy: (term) => term.length >= 4 && 1,
    },
  },
  twoTypos: {
    score: 0,
    isFallback: true,
    getTerms: getPhoneticKeys,
    options: {
      fields: ["phoneticKeys"],
      fuzzy: (term) => term.length >= 6 && 2,
    },
  },
  // For a name with its district or province, as in "Smouha, Alexandria".
  oneWord: {
    score: 0,
    isFallback: true,
    getTerms: (query) => getSignificantWords(query).flatMap(getPhoneticKeys),
    options: { fields: ["phoneticKeys"] },
  },
};

export interface CitySearchNames {
  /** The names that people call the city by. */
  names: string[];
  /** Spellings in other languages, and historical names. */
  alternateNames: string[];
  countryNames: string[];
}

/** Runs in the build, so that a cold start only has to load the result. */
export function buildCitySearchIndex(cities: CitySearchNames[]): AsPlainObject {
  const index = new MiniSearch(INDEX_OPTIONS);
  index.addAll(
    cities.map(({ names, alternateNames, countryNames }, id) => ({
      id,
      nameKeys: names.flatMap(getNameKeys).join(" "),
      phoneticKeys: [...names, ...alternateNames]
        .flatMap(getPhoneticKeys)
        .join(" "),
      words: [...names, ...countryNames].flatMap(getSignificantWords).join(" "),
    }))
  );
  return index.toJSON();
}

function getProminenceScore({ population, inArabCountry }: CityRecord): number {
  return Math.log10(population) + (inArabCountry ? ARAB_COUNTRY_SCORE : 0);
}

export type CitySearch = (query: string) => City[];

/** The returned function lists the best matches first. */
export function createCitySearch({
  records,
  searchIndex,
}: CityData): CitySearch {
  const index = MiniSearch.loadJS(searchIndex, INDEX_OPTIONS);

  return (query) => {
    // MiniSearch's own score favours rare words and short fields, which would
    // rank villages above the capitals that have many names.
    const scores = new Map<City, number>();
    for (const rule of Object.values(MATCH_RULES)) {
      const { score, isFallback, getTerms, options } = rule;
      if (isFallback && scores.size > 0) {
        break;
      }
      for (const { id } of index.search(getTerms(query).join(" "), options)) {
        const record = records[id];
        if (record && !scores.has(record.city)) {
          scores.set(record.city, score + getProminenceScore(record));
        }
      }
    }
    return [...scores]
      .sort(([, firstScore], [, secondScore]) => secondScore - firstScore)
      .slice(0, MAX_RESULT_COUNT)
      .map(([city]) => city);
  };
}
