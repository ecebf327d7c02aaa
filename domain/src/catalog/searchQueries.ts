import type { Query } from "minisearch";

import { tokenizeSearchText } from "../text/searchText";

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

/** `word` and each English singular that it could be the plural of. */
export function getWordForms(word: string): string[] {
  const singulars = PLURAL_ENDINGS.filter(([plural]) => plural.test(word)).map(
    ([plural, singular]) => word.replace(plural, singular)
  );
  return [word, ...singulars];
}

/** MiniSearch counts two swapped letters as two edits, not as one typo. */
function getTranspositions(token: string): string[] {
  return Array.from(
    { length: token.length - 1 },
    (_, index) =>
      token.slice(0, index) +
      token.charAt(index + 1) +
      token.charAt(index) +
      token.slice(index + 2)
  );
}

function getMaxEditDistance(token: string): number {
  if (token.length >= MIN_TWO_TYPOS_LENGTH) {
    return 2;
  }
  return token.length >= MIN_ONE_TYPO_LENGTH ? 1 : 0;
}

function buildTokenQuery(token: string): Query {
  return {
    combineWith: "OR",
    queries: [{ queries: [token], prefix: true }, ...getWordForms(token)],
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
      queries: [
        buildTokenQuery(token),
        { queries: [token], fuzzy: getMaxEditDistance(token) },
        ...getTranspositions(token),
      ],
    })),
  };
}

/** Any specific token matches, so that "roma tomato" finds the tomato. */
export function buildPartialQuery(tokens: string[]): Query {
  const specificTokens = tokens.filter((token) => !GENERIC_TOKENS.has(token));
  return { combineWith: "OR", queries: specificTokens.flatMap(getWordForms) };
}
