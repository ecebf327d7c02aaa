import MiniSearch, { type Query } from "minisearch";

import { tokenizeSearchText } from "../text/searchText";

import type { CatalogPlant } from "./schemas";
import {
  buildFuzzyQuery,
  buildPartialQuery,
  buildStrictQuery,
  getWordForms,
} from "./searchQueries";

/** Text past either limit is ignored, which bounds the cost of a search. */
const MAX_CATALOG_QUERY_LENGTH = 80;
const MAX_QUERY_TOKEN_COUNT = 5;

const FIELD_BOOSTS = { names: 3, synonyms: 2, scientificName: 1 };

type SearchDocument = Record<"id" | keyof typeof FIELD_BOOSTS, string>;

interface NameEntry {
  tokens: string[];
  /** The joined `tokens`, so that "egg plant" equals "eggplant". */
  key: string;
  plant: CatalogPlant;
}

export interface CatalogIndex {
  plantsById: Map<string, CatalogPlant>;
  /** Arabic and English names, shortest first. */
  names: NameEntry[];
  /** Synonyms and scientific names. */
  synonyms: NameEntry[];
  wordIndex: MiniSearch<SearchDocument>;
}

function listNameEntries(
  plants: CatalogPlant[],
  getNames: (plant: CatalogPlant) => string[]
): NameEntry[] {
  return plants.flatMap((plant) =>
    getNames(plant)
      .map(tokenizeSearchText)
      .map((tokens) => ({ tokens, key: tokens.join(""), plant }))
  );
}

function getMainNames(plant: CatalogPlant): string[] {
  return [plant.nameAr, plant.nameEn];
}

function getSynonyms(plant: CatalogPlant): string[] {
  return [...plant.synonymsAr, ...plant.synonymsEn];
}

/** Indexes `plants` in both languages; by default only the published ones. */
export function createCatalogIndex(
  plants: readonly CatalogPlant[],
  { includesUnpublished = false } = {}
): CatalogIndex {
  const indexedPlants = plants.filter(
    ({ published }) => published || includesUnpublished
  );
  const wordIndex = new MiniSearch<SearchDocument>({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: tokenizeSearchText,
    // Queries are built from tokens, which need no second pass.
    searchOptions: { boost: FIELD_BOOSTS, tokenize: (token) => [token] },
  });
  wordIndex.addAll(
    indexedPlants.map((plant) => ({
      id: plant.id,
      names: getMainNames(plant).join(" "),
      synonyms: getSynonyms(plant).join(" "),
      scientificName: plant.scientificName,
    }))
  );

  return {
    plantsById: new Map(indexedPlants.map((plant) => [plant.id, plant])),
    names: listNameEntries(indexedPlants, getMainNames).sort(
      (first, second) => first.key.length - second.key.length
    ),
    synonyms: listNameEntries(indexedPlants, (plant) => [
      ...getSynonyms(plant),
      plant.scientificName,
    ]),
    wordIndex,
  };
}

/**
 * Exact names, exact synonyms, names with the query as a word, then names that
 * start with it. MiniSearch's score alone favors rare words over exact ones.
 */
function findByName(
  { names, synonyms }: CatalogIndex,
  tokens: string[]
): CatalogPlant[] {
  const queryKey = tokens.join("");
  const exactKeys = getWordForms(queryKey);
  return [
    ...names.filter(({ key }) => exactKeys.includes(key)),
    ...synonyms.filter(({ key }) => exactKeys.includes(key)),
    ...names.filter((name) => name.tokens.includes(queryKey)),
    ...names.filter(({ key }) => key.startsWith(queryKey)),
  ].map(({ plant }) => plant);
}

function findByWords(
  { wordIndex, plantsById }: CatalogIndex,
  query: Query
): CatalogPlant[] {
  return wordIndex.search(query).flatMap(({ id }) => plantsById.get(id) ?? []);
}

function tokenizeQuery(query: string): string[] {
  const queryText = query.trimStart().slice(0, MAX_CATALOG_QUERY_LENGTH);
  const tokens = tokenizeSearchText(queryText).slice(0, MAX_QUERY_TOKEN_COUNT);
  // A final lone alef is usually the first letter of the article ال.
  return tokens.at(-1) === "ا" ? tokens.slice(0, -1) : tokens;
}

/** The matching plants, best first. A query without words matches them all. */
export function searchCatalog(
  index: CatalogIndex,
  query: string
): CatalogPlant[] {
  const tokens = tokenizeQuery(query);
  if (tokens.length === 0) {
    return [...index.plantsById.values()];
  }

  const strictMatches = new Set([
    ...findByName(index, tokens),
    ...findByWords(index, buildStrictQuery(tokens)),
  ]);
  if (strictMatches.size > 0) {
    return [...strictMatches];
  }

  // Typos are a fallback because many short Arabic names are one edit apart.
  const fuzzyMatches = findByWords(index, buildFuzzyQuery(tokens));
  return fuzzyMatches.length > 0
    ? fuzzyMatches
    : findByWords(index, buildPartialQuery(tokens));
}
