import { tokenizeSearchText } from "../text/searchText";

const MAX_TERM_LENGTH = 16;
const MAX_QUERY_TERMS = 6;
const LATIN_WORD = /^[a-z]+$/;

/** Over-generates: a form that is not English is never searched for. */
function listPluralForms(word: string): string[] {
  return LATIN_WORD.test(word)
    ? [`${word}s`, `${word}es`, word.replace(/y$/, "ies")]
    : [];
}

/** Splits by code point, because Firestore rejects half a surrogate pair. */
function listPrefixes(word: string): string[] {
  const letters = [...word].slice(0, MAX_TERM_LENGTH);
  return letters.map((_letter, index) => letters.slice(0, index + 1).join(""));
}

/**
 * Every prefix of every word in `names`. It is a map because Firestore allows
 * one `array-contains` filter in a query, but any number of equality filters.
 */
export function buildProductSearchTerms(names: string[]): Record<string, true> {
  const terms = tokenizeSearchText(names.join(" "))
    .flatMap((word) => [word, ...listPluralForms(word)])
    .flatMap(listPrefixes);
  return Object.fromEntries(terms.map((term) => [term, true]));
}

/** The terms that a product must all have to match `query`. */
export function getProductQueryTerms(query: string): string[] {
  return (
    tokenizeSearchText(query)
      // A lone alef is the first letter of the article ال, which is not indexed.
      .filter((word) => word !== "ا")
      .slice(0, MAX_QUERY_TERMS)
      .flatMap((word) => listPrefixes(word).slice(-1))
  );
}
