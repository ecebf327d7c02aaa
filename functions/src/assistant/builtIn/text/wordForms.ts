import { vocabulary } from "@gharsa/content";

const { articles, conjunctions, noun, verb } = vocabulary.affixes;

/** Shorter stems match unrelated words, except after `UNAMBIGUOUS_PREFIXES`. */
const MIN_STEM_LENGTH = 3;

/** Maps a suffix to the endings that can replace it, such as "ies" to "y". */
type SuffixRules = [suffix: string, endings: string[]][];

function addConjunctions(prefixes: string[]): string[] {
  return ["", ...conjunctions].flatMap((conjunction) =>
    prefixes.map((prefix) => conjunction + prefix)
  );
}

const ARTICLE_PREFIXES = addConjunctions(articles);
const UNAMBIGUOUS_PREFIXES = [...ARTICLE_PREFIXES, ...conjunctions];
const NOUN_PREFIXES = addConjunctions(["", ...noun.prefixes, ...articles]);
const VERB_PREFIXES = addConjunctions(["", ...verb.prefixes]);
const NOUN_SUFFIXES = Object.entries(noun.suffixes);
const VERB_SUFFIXES = Object.entries(verb.suffixes);

function stripPrefixes(word: string, prefixes: string[]): string[] {
  return prefixes
    .filter((prefix) => word.startsWith(prefix))
    .filter(
      (prefix) =>
        word.length - prefix.length >= MIN_STEM_LENGTH ||
        UNAMBIGUOUS_PREFIXES.includes(prefix)
    )
    .map((prefix) => word.slice(prefix.length));
}

function stripSuffixes(word: string, suffixRules: SuffixRules): string[] {
  return suffixRules
    .filter(([suffix]) => word.endsWith(suffix))
    .flatMap(([suffix, endings]) =>
      endings.map((ending) => word.slice(0, -suffix.length) + ending)
    )
    .filter((stem) => stem.length >= MIN_STEM_LENGTH);
}

function stripAffixes(
  word: string,
  prefixes: string[],
  suffixRules: SuffixRules
): string[] {
  return stripPrefixes(word, prefixes).flatMap((stem) => [
    stem,
    ...stripSuffixes(stem, suffixRules),
  ]);
}

/** A word and the base forms that it could have, most likely first. */
export interface WordForms {
  word: string;
  nounForms: string[];
  allForms: string[];
}

export function getWordForms(word: string): WordForms {
  const likeliestForms = [word, ...stripPrefixes(word, ARTICLE_PREFIXES)];
  const nounForms = stripAffixes(word, NOUN_PREFIXES, NOUN_SUFFIXES);
  const verbForms = stripAffixes(word, VERB_PREFIXES, VERB_SUFFIXES);

  function rankForms(forms: string[]): string[] {
    const longestFirst = forms.sort(
      (first, second) => second.length - first.length
    );
    return [...new Set([...likeliestForms, ...longestFirst])];
  }

  return {
    word,
    nounForms: rankForms(nounForms),
    allForms: rankForms([...nounForms, ...verbForms]),
  };
}

export function hasArticle(word: string): boolean {
  return ARTICLE_PREFIXES.some((prefix) => word.startsWith(prefix));
}

/** The verbs that `word` could negate with a circumfix, as in مطلعتش. */
export function stripNegation(word: string): string[] {
  const { prefixes, suffix } = vocabulary.affixes.negation;
  return word.endsWith(suffix)
    ? stripPrefixes(word.slice(0, -suffix.length), addConjunctions(prefixes))
    : [];
}
