import type { Query } from "minisearch";

import { getTranspositions, tokenizeSearchText } from "../text/searchText";

const MIN_ONE_TYPO_LENGTH = 3;
const MIN_TWO_TYPOS_LENGTH = 7;

const PLURAL_ENDINGS: [plural: RegExp, singular: string][] = [
  [/s$/, ""],
  [/(o|s|x|ch|sh|i)es$/, "$1"],
  [/ies$/, "y"],
  [/ves$/, "f"],
  [/cacti$/, "cactus"],
];

/** Words that are part of many names but identify no plant. */
const GENERIC_TOKENS = new Set(
  tokenizeSearchText(
    "plant plants tree trees flower flowers seed seeds of the نبات نبتة شجرة زهرة بذور"
  )
);

/** Each English singular that `word` could be the plural of. */
function getSingulars(word: string): string[] {
  return PLURAL_ENDINGS.filter(([plural]) => plural.test(word)).map(
    ([plural, singular]) => word.replace(plural, singular)
  );
}

export function getWordForms(word: string): string[] {
  return [word, ...getSingulars(word)];
}

function buildTypoQueries(token: string): Query[] {
  if (token.length >= MIN_TWO_TYPOS_LENGTH) {
    return [{ queries: [token], fuzzy: 2 }];
  }
  return token.length >= MIN_ONE_TYPO_LENGTH
    ? [{ queries: [token], fuzzy: 1 }, ...getTranspositions(token)]
    : [];
}

function buildTokenQuery(token: string): Query {
  return {
    combineWith: "OR",
    queries: [{ queries: [token], prefix: true }, ...getSingulars(token)],
  };
}

/** Every token matches as a word, a plural or a prefix. */
export function buildStrictQuery(tokens: string[]): Query {
  return { combineWith: "AND", queries: tokens.map(buildTokenQuery) };
}

/** Every token matches, with or without a typo. */
export function buildFuzzyQuery(tokens: string[]): Query {
  return {
    combineWith: "AND",
    queries: tokens.map((token) => ({
      combineWith: "OR",
      queries: [buildTokenQuery(token), ...buildTypoQueries(token)],
    })),
  };
}

/** Any specific token matches, so that "roma tomato" finds the tomato. */
export function buildPartialQuery(tokens: string[]): Query {
  const specificTokens = tokens.filter((token) => !GENERIC_TOKENS.has(token));
  return { combineWith: "OR", queries: specificTokens.flatMap(getWordForms) };
}
