import SearchableMap from "minisearch/SearchableMap";

import { getWordForms } from "./wordForms";
import { isArabicWord } from "./words";

/** Shorter words are one edit away from too many others. */
const MIN_ARABIC_LENGTH = 4;
const MIN_LATIN_LENGTH = 5;
const MIN_TRANSPOSITION_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 8;

/** Words by first letter, which a misspelling rarely changes. */
export type SpellingIndex = Map<string, SearchableMap<null>>;

export function createSpellingIndex(words: string[]): SpellingIndex {
  const index: SpellingIndex = new Map();
  for (const word of words) {
    const bucket = index.get(word.charAt(0)) ?? new SearchableMap<null>();
    index.set(word.charAt(0), bucket.set(word, null));
  }
  return index;
}

function getMaxEditDistance(word: string): number {
  if (word.length >= MIN_TWO_EDIT_LENGTH) {
    return 2;
  }
  const minLength = isArabicWord(word) ? MIN_ARABIC_LENGTH : MIN_LATIN_LENGTH;
  return word.length >= minLength ? 1 : 0;
}

function sortLetters(word: string): string {
  return [...word].sort().join("");
}

interface Correction {
  word: string;
  distance: number;
}

function findCorrections(index: SpellingIndex, form: string): Correction[] {
  if (form.length < MIN_TRANSPOSITION_LENGTH) {
    return [];
  }
  const matches = index.get(form.charAt(0))?.fuzzyGet(form, 2) ?? [];
  return [...matches].flatMap(([word, [, distance]]) => {
    // Levenshtein distance counts a transposition as two edits.
    if (sortLetters(word) === sortLetters(form)) {
      return { word, distance: 0 };
    }
    return distance <= getMaxEditDistance(form) ? { word, distance } : [];
  });
}

/** The indexed word nearest to a form of `word`, if one is near enough. */
export function correctSpelling(
  index: SpellingIndex,
  word: string
): string | undefined {
  return getWordForms(word)
    .nounForms.flatMap((form) => findCorrections(index, form))
    .sort(
      (first, second) =>
        first.distance - second.distance ||
        second.word.length - first.word.length
    )[0]?.word;
}
