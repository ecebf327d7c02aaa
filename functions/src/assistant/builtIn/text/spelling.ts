import SearchableMap from "minisearch/SearchableMap";

import { vocabulary } from "@gharsa/content";

const { keyboardRows, similarLetters, vowels } = vocabulary.spelling;

// The shorter a word, the more unrelated words are an edit away from it.
const MIN_CORRECTED_LENGTH = 4;
const MIN_ADJACENT_KEY_LENGTH = 5;
const MIN_ANY_OMISSION_LENGTH = 6;
const MIN_TWO_EDIT_LENGTH = 8;
const MAX_EDIT_DISTANCE = 2;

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

/** What remains of two words without their common prefix and suffix. */
function getDifference(first: string, second: string): [string, string] {
  if (first !== "" && first[0] === second[0]) {
    return getDifference(first.slice(1), second.slice(1));
  }
  if (first !== "" && first.at(-1) === second.at(-1)) {
    return getDifference(first.slice(0, -1), second.slice(0, -1));
  }
  return [first, second];
}

function areSimilarLetters(first: string, second: string): boolean {
  return similarLetters.some(
    (group) => group.includes(first) && group.includes(second)
  );
}

function areAdjacentKeys(first: string, second: string): boolean {
  return keyboardRows.some(
    (row) => row.includes(first + second) || row.includes(second + first)
  );
}

/** `wordLength` is the length of the word that `form` was stripped from. */
function isLikelyTypo(
  form: string,
  candidate: string,
  wordLength: number
): boolean {
  if (form.length >= MIN_TWO_EDIT_LENGTH) {
    return true;
  }
  const [typed, intended] = getDifference(form, candidate);
  const changedLetters = typed + intended;
  if (changedLetters.length === 1) {
    return (
      form.length >= MIN_ANY_OMISSION_LENGTH ||
      vowels.includes(changedLetters) ||
      `${form} ${candidate}`.includes(changedLetters.repeat(2))
    );
  }
  if (typed.length === 1 && intended.length === 1) {
    return (
      areSimilarLetters(typed, intended) ||
      (wordLength >= MIN_ADJACENT_KEY_LENGTH &&
        areAdjacentKeys(typed, intended))
    );
  }
  return typed.length === 2 && [...typed].reverse().join("") === intended;
}

/** The nearest indexed word of which one of a word's `forms` is a likely typo. */
export function correctSpelling(
  index: SpellingIndex,
  forms: string[]
): string | undefined {
  const wordLength = Math.max(...forms.map(({ length }) => length));
  return forms
    .filter((form) => form.length >= MIN_CORRECTED_LENGTH)
    .flatMap((form) =>
      [...(index.get(form.charAt(0))?.fuzzyGet(form, MAX_EDIT_DISTANCE) ?? [])]
        .filter(([candidate]) => isLikelyTypo(form, candidate, wordLength))
        .map(([candidate, [, distance]]) => ({ candidate, distance }))
    )
    .sort(
      (first, second) =>
        first.distance - second.distance ||
        second.candidate.length - first.candidate.length
    )[0]?.candidate;
}
